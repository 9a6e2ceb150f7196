import { Text } from '@contact-center/contract/fields';

/** A setting that names a server: a host name or an IP address, with no scheme or port. */
export function HostName() {
  return Text({
    max: 253,
    normalize: (text) => text.toLowerCase(),
    format: {
      pattern: /^([a-z0-9_][a-z0-9_.-]*|[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*)$/,
      code: 'hostName',
      message: 'Enter only the name of the server, like mail.example.com',
    },
  });
}

/** Where to connect once the host guard has passed a name. */
export type ResolveHost = (host: string) => Promise<string>;
