import { isIP } from 'node:net';
import type { ImapFlow, ImapFlowError, MailboxObject } from 'imapflow';
import { rootCause } from '../../../platform/errors';
import { ChannelError } from '../../adapter/channel-error';
import type { ResolveHost } from '../../adapter/host-name';
import { withLogin, type MailContext } from './mail-login';

const CONNECT_MS = 20_000;

export interface OpenFolder {
  client: ImapFlow;
  folder: MailboxObject;
}

export function explainImapError(error: unknown): ChannelError {
  if (error instanceof ChannelError) return error;
  // A failed query's own message holds the mail that was being stored.
  const failure = rootCause(error) as ImapFlowError;
  const detail = `IMAP: ${failure.responseText ?? failure.message}`;
  if (failure.mailboxMissing) return new ChannelError('account', 'unavailable', detail);
  return failure.authenticationFailed && failure.serverResponseCode !== 'UNAVAILABLE'
    ? new ChannelError('account', 'credentials', detail)
    : new ChannelError('retry', 'unavailable', detail);
}

/** Signs in and opens the channel's folder read-only. */
export function openFolder(context: MailContext, resolveHost: ResolveHost): Promise<OpenFolder> {
  const { imapHost, imapPort, imapSecurity, folder } = context.settings;
  return withLogin(context, async (auth) => {
    // Loaded on demand: it costs start-up time and memory.
    const { ImapFlow } = await import('imapflow');
    const client = new ImapFlow({
      host: await resolveHost(imapHost),
      servername: isIP(imapHost) ? undefined : imapHost,
      port: imapPort,
      secure: imapSecurity === 'tls',
      doSTARTTLS: imapSecurity === 'tls' ? undefined : imapSecurity === 'starttls',
      auth,
      logger: false,
      autoIdleDelay: 1,
      connectionTimeout: CONNECT_MS,
      greetingTimeout: CONNECT_MS,
    });
    // Each error also fails the command under way or closes the client, which is where we act.
    client.on('error', () => undefined);
    try {
      await client.connect();
      return { client, folder: await client.mailboxOpen(folder, { readOnly: true }) };
    } catch (error) {
      client.close();
      throw explainImapError(error);
    }
  });
}
