import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { fetch } from 'undici';
import { eventually } from '../../../testing/eventually';
import { contextFor } from '../../testing/adapter-fixtures';
import { emailSetup } from '../email-setup';
import { MAIL_PASSWORD, startDovecot, type Dovecot } from '../testing/dovecot';
import { mailSettings } from '../testing/mail-settings';
import { mailOf } from '../testing/mails';
import { startSmtp, type SmtpStandIn } from '../testing/smtp-stand-in';
import { openFolder } from './imap-client';
import { MailboxReader } from './mailbox-reader';
import { SmtpSender } from './smtp-sender';

let dovecot: Dovecot;
let smtp: SmtpStandIn;
beforeAll(async () => ([dovecot, smtp] = await Promise.all([startDovecot(), startSmtp()])));
afterAll(() => Promise.all([dovecot.stop(), smtp.stop()]));

const asGiven = async (host: string) => host;
const mailContext = (settings: object): any =>
  contextFor({ setup: emailSetup } as any, { settings } as any);
const newContext = (changes = {}) =>
  mailContext({
    ...mailSettings(`${randomUUID()}@example.com`, dovecot.port, smtp.port),
    ...changes,
  });

describe('reading a mailbox', () => {
  async function read(context, store = async (_body: string) => {}) {
    const seen = { bodies: [] as string[], losses: [] as unknown[] };
    const reader = await MailboxReader.start(
      await openFolder(context, asGiven),
      context,
      new Date(),
      {
        async mail(source) {
          const body = source.toString().split('\r\n\r\n')[1];
          await store(body);
          seen.bodies.push(body);
        },
        lost: (error) => seen.losses.push(error),
      },
    );
    return { ...seen, reader };
  }
  const deliver = (context, ...bodies: string[]) =>
    dovecot.deliver(context.settings.address, ...bodies.map((body) => mailOf({}, body)));

  it('leaves old mail, takes new mail in order, and goes on where it stopped', async () => {
    const context = newContext();
    await dovecot.as(context.settings.address, (imap) =>
      imap.append('INBOX', mailOf({}, 'old'), [], new Date(Date.now() - 60_000)),
    );
    const first = await read(context);
    await deliver(context, 'one', 'two');
    await eventually(() => expect(first.bodies).toEqual(['one', 'two']));
    await first.reader.close();

    await deliver(context, 'three');
    const second = await read(context);
    await eventually(() => expect(second.bodies).toEqual(['three']));
    await second.reader.close();
    const status = await dovecot.as(context.settings.address, (imap) =>
      imap.status('INBOX', { unseen: true }),
    );
    expect(status).toMatchObject({ unseen: 4 });
  });

  it('reads a mail again if it could not be stored', async () => {
    const context = newContext();
    const failing = await read(context, () => Promise.reject(new Error('The database is away')));
    await deliver(context, 'one');
    await eventually(() => expect(failing.losses).toHaveLength(1));
    await failing.reader.close();

    const next = await read(context);
    await eventually(() => expect(next.bodies).toEqual(['one']));
    await next.reader.close();
  });

  it('finds new mail, and no old mail, after the server renumbers the folder', async () => {
    const context = newContext({ folder: 'Help' });
    const asOwner = (use) => dovecot.as(context.settings.address, use);
    await asOwner((imap) => imap.mailboxCreate('Help'));
    await (await read(context)).reader.close();
    await asOwner(async (imap) => {
      await imap.mailboxDelete('Help');
      await imap.mailboxCreate('Help');
      await imap.append('Help', mailOf({}, 'old'), [], new Date('2020-01-01'));
      await imap.append('Help', mailOf({}, 'new'));
    });
    const { bodies, reader } = await read(context);
    await eventually(() => expect(bodies).toEqual(['new']));
    await reader.close();
  });

  it.each([
    [{ folder: 'Missing' }, { kind: 'account' }],
    [{ imapSecurity: 'starttls' }, { kind: 'retry', detail: expect.stringContaining('STARTTLS') }],
  ])('explains %j', async (changes, error) => {
    await expect(openFolder(newContext(changes), asGiven)).rejects.toMatchObject(error);
  });
});

describe('sending', () => {
  const send = (to: string, changes = {}, cc?: string) =>
    new SmtpSender(newContext(changes), asGiven).send({
      from: 'help@example.com',
      to,
      cc,
      text: 'Hi',
    });

  it('names the recipients that were refused while others were taken', async () => {
    expect(await send('ana@example.org', {}, 'nobody@example.org')).toEqual(['nobody@example.org']);
    expect(smtp.to('ana@example.org')).toHaveLength(1);
  });

  it.each([
    ['nobody@example.org', {}, { kind: 'permanent', reason: 'unreachable' }],
    ['later@example.org', {}, { kind: 'retry' }],
    ['cut@example.org', {}, { kind: 'unknown' }],
    ['bo@example.org', { password: 'wrong' }, { kind: 'account', reason: 'credentials' }],
    ['bo@example.org', { smtpSecurity: 'starttls' }, { reason: expect.any(String) }],
  ])('tells what to do about %s with %j', async (to, changes, error) => {
    await expect(send(to, changes)).rejects.toMatchObject(error);
    expect(smtp.to('bo@example.org')).toEqual([]);
  });
});

describe.each([
  ['IMAP', (context) => openFolder(context, asGiven)],
  ['SMTP', (context) => new SmtpSender(context, asGiven).verify()],
])('signing in over %s', (_, signIn) => {
  it('reports dead credentials without repeating a secret', async () => {
    const error = await signIn(newContext({ password: 'hunter2' })).catch((error) => error);
    expect(error).toMatchObject({ kind: 'account', reason: 'credentials' });
    expect(error.message).not.toContain('hunter2');
  });

  it('tries again when the server refuses the connection', async () => {
    const stopped = await startSmtp();
    await stopped.stop();
    const context = newContext({ imapPort: stopped.port, smtpPort: stopped.port });
    await expect(signIn(context)).rejects.toMatchObject({ kind: 'retry', reason: 'unavailable' });
  });
});

describe('OAuth', () => {
  const asked: string[] = [];
  let accessTokens: string[];
  const server = createServer(async (request, response) => {
    const refreshToken = new URLSearchParams(await text(request)).get('refresh_token');
    asked.push(refreshToken);
    const token = { access_token: accessTokens.shift(), refresh_token: `${refreshToken}+` };
    response.statusCode = token.access_token ? 200 : 400;
    response.end(JSON.stringify(token.access_token ? token : { error: 'invalid_grant' }));
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());
  beforeEach(() => asked.splice(0));

  const oauthContext = () => ({
    ...newContext({
      signIn: 'oauth',
      password: undefined,
      tokenUrl: `http://127.0.0.1:${(server.address() as any).port}/token`,
      clientId: 'app',
      refreshToken: 'r',
    }),
    guardedFetch: fetch,
  });

  it('shares one token, and renews it with the rotated refresh token', async () => {
    accessTokens = [MAIL_PASSWORD, MAIL_PASSWORD];
    const context = oauthContext();
    (await openFolder(context, asGiven)).client.close();
    await new SmtpSender(context, asGiven).verify();
    expect(asked).toEqual(['r']);
    context.now = () => new Date(Date.now() + 3600_000);
    await new SmtpSender(context, asGiven).verify();
    expect(asked).toEqual(['r', 'r+']);
  });

  it('replaces a token that is refused before its time', async () => {
    accessTokens = ['revoked', MAIL_PASSWORD];
    await new SmtpSender(oauthContext(), asGiven).verify();
    expect(asked).toEqual(['r', 'r+']);
  });

  it('reports a dead refresh token', async () => {
    accessTokens = [];
    await expect(openFolder(oauthContext(), asGiven)).rejects.toMatchObject({
      kind: 'account',
      detail: 'OAuth: invalid_grant',
    });
  });
});
