import { rootCause } from '../platform/errors';
import type { AddressGuard } from '../platform/outbound/address-guard';
import { ChannelError } from './adapter/channel-error';
import type { ResolveHost } from './adapter/host-name';

/** The address guard, failing as an adapter must. */
export function guardedHosts(guard: AddressGuard): ResolveHost {
  return (host) =>
    guard.resolve(host).catch((error: unknown) => {
      throw new ChannelError('retry', 'unavailable', rootCause(error).message);
    });
}
