import { Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns/promises';
import { Settings } from '../config/settings';
import { invalid, OperatorError } from '../errors';

@Injectable()
export class HostResolver {
  async addressesOf(host: string): Promise<string[]> {
    return (await lookup(host, { all: true, order: 'ipv4first' })).map(({ address }) => address);
  }
}

/** Keeps hosts that users or payloads supply away from the operator's own network. */
@Injectable()
export class AddressGuard {
  private readonly allowed: ReturnType<typeof ipaddr.parseCIDR>[];

  constructor(
    settings: Settings,
    private readonly resolver: HostResolver,
  ) {
    const networks = settings.ALLOWED_PRIVATE_NETWORKS.split(/[\s,]+/).filter(Boolean);
    this.allowed = networks.map((network) => {
      if (ipaddr.isValidCIDR(network)) return ipaddr.parseCIDR(network);
      throw new OperatorError(
        `Bad setting ALLOWED_PRIVATE_NETWORKS: ${network} is not a CIDR range`,
      );
    });
  }

  /** Connect to the address returned, not to the name, which could resolve differently next time. */
  async resolve(host: string): Promise<string> {
    const addresses = ipaddr.isValid(host) ? [host] : await this.resolver.addressesOf(host);
    const [first] = addresses;
    if (first && addresses.every((address) => this.permits(address))) {
      return ipaddr.process(first).toString();
    }
    throw invalid(
      'private_address',
      `${host} is a private address; the operator can allow it with ALLOWED_PRIVATE_NETWORKS`,
      { host },
    );
  }

  private permits(text: string): boolean {
    const address = ipaddr.process(text);
    return (
      address.range() === 'unicast' ||
      this.allowed.some((network) => network[0].kind() === address.kind() && address.match(network))
    );
  }
}
