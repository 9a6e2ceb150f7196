import { WEBHOOK_ADAPTERS } from './webhook-adapters';

/** Settings under which a call to any provider fails without opening a socket. */
export const NO_PROVIDERS = Object.fromEntries(
  WEBHOOK_ADAPTERS.flatMap(({ endpoints = {} }) =>
    Object.keys(endpoints).map((name) => [name, 'about:blank']),
  ),
);
