import { randomUUID } from 'node:crypto';
import { MailRequested } from '../../conversations/customer-mail.events';
import { Events } from '../../platform/events/events';
import { eventually } from '../../testing/eventually';
import { useServer } from '../../testing/test-server';
import { afterTakeover } from '../testing/takeover';
import { MAIL_PASSWORD, startDovecot, type Dovecot } from './testing/dovecot';
import { mailSettings } from './testing/mail-settings';
import { mailOf, multipartOf, reportOf } from './testing/mails';
import { startSmtp, type SmtpStandIn } from './testing/smtp-stand-in';

const server = useServer({ environment: { ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32' } });
const ANA = 'ana@example.org';
let dovecot: Dovecot;
let smtp: SmtpStandIn;
let company, admin, address: string, channelId: string;
beforeAll(async () => ([dovecot, smtp] = await Promise.all([startDovecot(), startSmtp()])));
afterAll(() => Promise.all([dovecot.stop(), smtp.stop()]));
afterEach(() => admin.patch(`/channels/${channelId}`, { enabled: false }));

async function connect(more = {}) {
  smtp.received.splice(0);
  company = await server.company();
  admin = company.admin;
  address = `${randomUUID()}@example.com`;
  const settings = mailSettings(address, dovecot.port, smtp.port);
  ({ id: channelId } = await admin.post('/channels', {
    type: 'email',
    name: 'Mail',
    ...settings,
    ...more,
  }));
}
const from = (headers: object, body?: string) => mailOf({ To: address, ...headers }, body);
const arrive = (...mails: Buffer[]) => dovecot.deliver(address, ...mails);
const listed = (path: string, count: number, keep = (_item: any) => true) =>
  eventually(async () => {
    const items = (await admin.list(path)).filter(keep);
    expect(items).toHaveLength(count);
    return items;
  });
const queue = (count: number) => listed('/conversations?view=queue', count);
const thread = (id: string, count: number) =>
  listed(`/conversations/${id}/messages`, count, (message) => !message.private);
const sent = (count: number) =>
  eventually(() => {
    expect(smtp.received).toHaveLength(count);
    return smtp.received.at(-1);
  });

async function answered(email?: object) {
  await arrive(from({ 'Message-ID': '<first@example.org>', Subject: 'RE: Re: My order' }));
  const [{ id }] = await queue(1);
  await admin.post(`/conversations/${id}/accept`);
  await admin.reply(id, 'On its way', { email });
  return { id, reply: await sent(1) };
}

describe('conversations', () => {
  beforeEach(() => connect({ senderName: 'Shop' }));

  it('stores a mail once, with its subject, quote and files', async () => {
    const mail = multipartOf('multipart/mixed', { To: address, Cc: 'bo@example.org' }, [
      ['text/plain', 'Here it is.\r\n\r\n> Send the invoice'],
      ['application/pdf; name=invoice.pdf', 'pdf'],
    ]);
    await arrive(mail, mail, from({}, 'Thanks'));
    const [{ id, customerName }] = await queue(1);
    expect(customerName).toBe('Ana Lima');
    expect(await thread(id, 2)).toMatchObject([
      {
        body: 'Here it is.',
        attachments: [{ name: 'invoice.pdf' }],
        email: { subject: 'My order', cc: ['bo@example.org'], quotedText: '> Send the invoice' },
      },
      { body: 'Thanks' },
    ]);
    expect(await admin.post(`/channels/${channelId}/test`)).toMatchObject({ ok: true });
  });

  it('threads a reply, and takes answers from those who were in it and nobody else', async () => {
    const { id, reply } = await answered({ cc: ['bo@example.org'] });
    expect(reply).toMatchObject({
      subject: 'Re: My order',
      inReplyTo: '<first@example.org>',
      envelopeTo: [ANA, 'bo@example.org'],
      from: { value: [{ address, name: 'Shop' }] },
    });
    expect(reply.headers.has('auto-submitted')).toBe(false);

    const answer = (From: string) => from({ From, Cc: ANA, 'In-Reply-To': reply.messageId });
    await arrive(reply.source, answer('bo@example.org'), answer('stranger@example.org'));
    expect(await queue(1)).toMatchObject([{ customerName: 'stranger@example.org' }]);
    expect((await thread(id, 3))[2].email).toMatchObject({
      from: 'bo@example.org',
      cc: ['bo@example.org'],
    });
  });

  it('fails a reply on a bounce, but not on a delay or on a copy that bounced', async () => {
    const { id, reply } = await answered({ cc: ['bo@example.org'] });
    await arrive(
      reportOf(reply.messageId, ANA, 'delayed'),
      reportOf(reply.messageId, 'bo@example.org'),
    );
    await listed(`/conversations/${id}/messages`, 1, ({ event }) => event?.kind === 'cc_failed');
    expect((await thread(id, 2))[1].deliveryState).not.toBe('failed');
    await arrive(reportOf(reply.messageId, ANA));
    const [failed] = await listed(
      `/conversations/${id}/messages`,
      1,
      (one) => one.deliveryState === 'failed',
    );
    expect(failed.deliveryError).toBe('The message bounced (550 No such user)');
    expect(await admin.list('/conversations?view=queue')).toEqual([]);
  });

  it('lets no auto-reply open or reopen a conversation', async () => {
    const { id } = await answered();
    await admin.post(`/conversations/${id}/close`);
    const away = (From: string) => from({ From, 'Auto-Submitted': 'auto-replied' }, 'Away');
    await arrive(away('other@example.org'), away(ANA));
    await listed(`/conversations/${id}/messages`, 1, ({ automatic }) => automatic);
    expect(await admin.list('/conversations?view=queue')).toEqual([]);
  });

  it('gives each writer of a contact form a conversation of their own', async () => {
    const form = { From: 'site@example.com', 'Auto-Submitted': 'auto-generated' };
    await arrive(
      from({ ...form, 'Reply-To': ANA }),
      from({ ...form, 'Reply-To': 'bo@example.org' }),
    );
    expect((await queue(2)).map(({ customerName }) => customerName).sort()).toEqual([
      ANA,
      'bo@example.org',
    ]);
  });

  it('keeps a mail that cannot be parsed or is too long, and reads on', async () => {
    const parts = Array.from({ length: 1100 }, (): [string, string] => ['text/plain', 'x']);
    await arrive(multipartOf('multipart/mixed', {}, parts), from({}, 'word\r\n'.repeat(20_000)));
    expect(await thread((await queue(1))[0].id, 2)).toMatchObject([
      { attachments: [{ name: 'original.eml' }] },
      { attachments: [{ name: 'whole-text.txt' }] },
    ]);
  });

  it('returns a web visitor’s answer by mail to their chat, and caps automatic mail', async () => {
    const { conversationId: id } = await (await company.visitor()).say('Hello');
    const request = (ref: string) =>
      server.database.transaction((tx) => {
        const mail = { orgId: company.id, to: ANA, subject: 'Chat', text: 'Hi', automatic: true };
        const event = new MailRequested({ ...mail, ref, thread: { kind: 'conversation', id } });
        return server.app.get(Events).emit(tx, event);
      });
    const ref = randomUUID();
    await Promise.all([request(ref), request(ref)]);
    await server.settle();
    const digest = await sent(1);
    expect(digest.headers.get('auto-submitted')).toBe('auto-replied');
    await arrive(from({ References: digest.references as string }, 'Back by mail'));
    await listed(`/conversations/${id}/messages`, 1, ({ body }) => body === 'Back by mail');

    for (let count = 0; count < 11; count++)
      await request(randomUUID()).then(() => server.settle());
    expect(smtp.received).toHaveLength(10);
  });
});

it('reads a mailbox from one server, and from another once that one stops', async () => {
  await connect();
  await afterTakeover(server, channelId, async () => {
    admin = await server.signIn(admin.id);
    await arrive(from({}));
    expect(await queue(1)).toMatchObject([{ unreadCount: 1 }]);
  });
});

it('tells admins of a wrong password, and then reads what came meanwhile', async () => {
  await connect({ password: 'wrong' });
  await listed('/notifications', 1, ({ kind }) => kind === 'channel_down');
  await arrive(from({}));
  await admin.patch(`/channels/${channelId}`, { password: MAIL_PASSWORD });
  await queue(1);
});

it('lets an agent write first, send a file, and be answered in the same conversation', async () => {
  await connect();
  const { id: customerId } = await admin.post('/customers', { name: 'Ana', email: ANA });
  const first = { channelId, customerId, clientId: randomUUID(), subject: '发票', body: 'Hello' };
  const { id } = await admin.post('/conversations', first);
  const { messageId, subject } = await sent(1);
  expect(subject).toBe('发票');

  const upload = admin.request('post', '/files?name=a.txt').type('text/plain');
  await admin.reply(id, 'Attached', { attachmentIds: [(await upload.send('one')).body.id] });
  expect(await sent(2)).toMatchObject({
    subject: 'Re: 发票',
    inReplyTo: messageId,
    attachments: [{ filename: 'a.txt', content: Buffer.from('one') }],
  });
  await arrive(from({ 'In-Reply-To': messageId }));
  await thread(id, 3);
});

describe('a channel that opens tickets', () => {
  beforeEach(() => connect({ opensTickets: true }));
  const timeline = (id: string, matches: (event: any) => boolean) =>
    listed(`/tickets/${id}/events`, 1, matches);

  it('opens one, acknowledges it, and carries replies, answers and bounces', async () => {
    const first = from({ 'Message-ID': '<first@example.org>' }, 'It broke');
    await arrive(from({ 'Auto-Submitted': 'auto-replied' }), first, first);
    const [{ id, number, title }] = await listed('/tickets', 1);
    expect(title).toBe('My order');
    expect((await sent(1)).inReplyTo).toBe('<first@example.org>');

    await admin.post(`/tickets/${id}/comments`, { text: 'We will mend it', public: true });
    const reply = await sent(2);
    const answer = { 'In-Reply-To': reply.messageId, Subject: reply.subject };
    await arrive(from(answer, 'Thank you'), reportOf(reply.messageId, ANA));
    await timeline(id, ({ text }) => text === 'Thank you');
    await timeline(id, (event) => JSON.stringify(event).includes('bounced'));

    await arrive(from({ ...answer, From: 'stranger@example.org', Subject: `[#${number}] Mine` }));
    await listed('/tickets', 2);
    expect(await admin.list('/conversations?view=queue')).toEqual([]);
  });
});
