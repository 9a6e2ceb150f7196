import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Agent, buildConnector, fetch } from 'undici';
import { SECOND } from '../clock';
import { AddressGuard } from './address-guard';

export interface HttpClient {
  fetch: typeof fetch;
}

const TIMEOUTS = { headersTimeout: 60 * SECOND, bodyTimeout: 60 * SECOND };

const clientOn = (dispatcher: Agent): HttpClient => ({
  fetch: (input, init) => fetch(input, { ...init, dispatcher }),
});

@Injectable()
export class OutboundHttp implements OnApplicationShutdown {
  /** For base URLs that the operator sets. */
  readonly provider: HttpClient;
  /** For addresses from users or payloads. Every connection is checked, redirects included. */
  readonly guarded: HttpClient;
  private readonly agents: Agent[];

  constructor(guard: AddressGuard) {
    const connect = buildConnector({});
    const open = new Agent(TIMEOUTS);
    const guarded = new Agent({
      ...TIMEOUTS,
      connect: (options, callback) =>
        void guard.resolve(options.hostname).then(
          (hostname) => connect({ ...options, hostname }, callback),
          (error: Error) => callback(error, null),
        ),
    });
    this.agents = [open, guarded];
    this.provider = clientOn(open);
    this.guarded = clientOn(guarded);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.agents.map((agent) => agent.destroy()));
  }
}
