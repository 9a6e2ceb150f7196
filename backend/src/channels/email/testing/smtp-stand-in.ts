import { once } from 'node:events';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { MAIL_PASSWORD } from './dovecot';

export interface ReceivedMail extends ParsedMail {
  envelopeTo: string[];
  source: Buffer;
}

const refusal = (responseCode: number, text: string) =>
  Object.assign(new Error(text), { responseCode });

/** A loopback SMTP server. It refuses `nobody@…`, defers `later@…` and hangs up on `cut@…`. */
export async function startSmtp() {
  const received: ReceivedMail[] = [];
  const server = new SMTPServer({
    authMethods: ['PLAIN', 'XOAUTH2'],
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ password, accessToken, username }, _session, done) {
      if ((password ?? accessToken) === MAIL_PASSWORD) done(null, { user: username });
      else done(refusal(535, 'Wrong password'));
    },
    onRcptTo({ address }, _session, done) {
      if (address.startsWith('nobody@')) return done(refusal(550, 'No such user'));
      done(address.startsWith('later@') ? refusal(451, 'Try later') : undefined);
    },
    async onData(stream, session, done) {
      const source = Buffer.concat(await stream.toArray());
      const envelopeTo = session.envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(source)), envelopeTo, source });
      if (!envelopeTo[0].startsWith('cut@')) return done();
      [...server.connections].find(({ id }) => id === session.id).close();
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.server.address().port as number,
    received,
    to: (address: string) => received.filter((mail) => mail.envelopeTo.includes(address)),
    stop: () => new Promise((done) => server.close(done)),
  };
}

export type SmtpStandIn = Awaited<ReturnType<typeof startSmtp>>;
