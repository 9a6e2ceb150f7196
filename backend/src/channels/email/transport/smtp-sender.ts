import { isIP } from 'node:net';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import type { NodemailerError, SendMailOptions } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import XOAuth2 from 'nodemailer/lib/xoauth2';
import { ChannelError } from '../../adapter/channel-error';
import type { ResolveHost } from '../../adapter/host-name';
import { withLogin, type MailContext, type MailLogin } from './mail-login';

const CONNECT_MS = 20_000;
const SILENCE_MS = 60_000;

export function explainSmtpError(error: NodemailerError, mayHaveGone: boolean): ChannelError {
  const { code, responseCode, command } = error;
  const detail = `SMTP: ${(error.response ?? error.message).slice(0, 300)}`;
  if (responseCode === undefined && mayHaveGone) return new ChannelError('unknown', 'timedOut');
  const isFinal = responseCode === undefined ? code === 'EMESSAGE' : responseCode >= 500;
  if (!isFinal) return new ChannelError('retry', 'unavailable', detail);
  if (code === 'EAUTH' || responseCode === 530) {
    return new ChannelError('account', 'credentials', detail);
  }
  return new ChannelError('permanent', command === 'RCPT TO' ? 'unreachable' : 'refused', detail);
}

/** Sends one mail through a channel's own server. */
export class SmtpSender {
  private handedOver = false;

  constructor(
    private readonly context: MailContext,
    private readonly resolveHost: ResolveHost,
  ) {}

  verify(): Promise<void> {
    return this.signedIn(() => Promise.resolve());
  }

  /** Gives the recipients that the server refused while it took the mail for others. */
  async send(mail: SendMailOptions): Promise<string[]> {
    const node = new MailComposer(mail).compile();
    const source = await node.build();
    // The body is read only once the server has accepted the envelope.
    const body: Readable = new Readable({
      read: () => {
        this.handedOver = true;
        body.push(source);
        body.push(null);
      },
    });
    const envelope = { ...node.getEnvelope(), size: source.length };
    const info = await this.signedIn((connection) =>
      promisify(connection.send.bind(connection))(envelope, body),
    );
    return info?.rejected ?? [];
  }

  private signedIn<Result>(use: (connection: SMTPConnection) => Promise<Result>): Promise<Result> {
    return withLogin(this.context, async (login) => {
      const connection = await this.connection();
      const broken = new Promise<never>((_, reject) => connection.on('error', reject));
      const work = async () => {
        await promisify(connection.connect.bind(connection))();
        if (connection.allowsAuth) await promisify(connection.login.bind(connection))(auth(login));
        return use(connection);
      };
      try {
        const result = await Promise.race([work(), broken]);
        connection.quit();
        return result;
      } catch (error) {
        connection.close();
        throw explainSmtpError(error as NodemailerError, this.handedOver);
      }
    });
  }

  private async connection(): Promise<SMTPConnection> {
    const { smtpHost, smtpPort, smtpSecurity } = this.context.settings;
    return new SMTPConnection({
      host: await this.resolveHost(smtpHost),
      servername: isIP(smtpHost) ? undefined : smtpHost,
      port: smtpPort,
      secure: smtpSecurity === 'tls',
      requireTLS: smtpSecurity === 'starttls',
      ignoreTLS: smtpSecurity === 'none',
      connectionTimeout: CONNECT_MS,
      greetingTimeout: CONNECT_MS,
      socketTimeout: SILENCE_MS,
    });
  }
}

function auth({ user, pass, accessToken }: MailLogin) {
  return accessToken ? { user, oauth2: new XOAuth2({ user, accessToken }) } : { user, pass };
}
