import { MAX_MESSAGE_LENGTH } from '@contact-center/contract/messages';
import { VISITOR_SOCKET_PATH } from '@contact-center/contract/visitor-chat';
import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '../../platform/clock';
import { TestServer, useServer } from '../../testing/test-server';

const server = useServer();

async function activeChat() {
  const company = await server.company();
  const visitor = await company.visitor();
  const { conversationId: id } = await visitor.say('Hello');
  await company.admin.post(`/conversations/${id}/accept`);
  return { ...company, newVisitor: company.visitor, visitor, id };
}

describe('what a visitor gets', () => {
  it('holds no note, event or internal field, by socket or by request', async () => {
    const { admin, visitor, id } = await activeChat();
    const socket = await visitor.connect(VISITOR_SOCKET_PATH);
    await admin.reply(id, 'secret-note', { private: true });
    await admin.patch(`/conversations/${id}`, { labels: ['secret-label'] });
    await admin.reply(id, 'How can I help?');
    await socket.next('message', ({ body }) => body === 'How can I help?');

    const messages = await visitor.list('/widget/messages');
    expect(messages.map(({ body }) => body)).toEqual(['Hello', 'How can I help?']);
    const everything = JSON.stringify([socket.frames, messages, await visitor.get('/widget/chat')]);
    for (const hidden of ['secret', 'Assigned', admin.id]) expect(everything).not.toContain(hidden);
  });

  it("holds nothing of another visitor's", async () => {
    const { admin, newVisitor, id } = await activeChat();
    const other = await newVisitor();
    await other.say('Mine');
    const socket = await other.connect(VISITOR_SOCKET_PATH);
    await admin.reply(id, 'For the first');
    await socket.flush();
    expect(socket.all('message')).toEqual([]);
    await other.request('get', `/widget/messages?conversationId=${id}`).expect(404);
    await other.request('get', `/widget/messages?cursor=${id}.after-0`).expect(404);
    await other.request('post', '/widget/read', { conversationId: id, seq: 9 }).expect(404);
  });

  it('comes on a socket that was opened before the first message', async () => {
    const { admin, visitor: newVisitor } = await server.company();
    const visitor = await newVisitor();
    const socket = await visitor.connect(VISITOR_SOCKET_PATH);
    const { conversationId: id } = await visitor.say('Hello');
    await socket.next('changed');
    await admin.post(`/conversations/${id}/accept`);
    await admin.reply(id, 'Hi');
    await socket.next('message', ({ body }) => body === 'Hi');
  });

  it('pages both ways across their conversations', async () => {
    const { admin, visitor: newVisitor } = await server.company();
    const visitor = await newVisitor();
    const first = await visitor.say('1');
    await visitor.say('2');
    await admin.post(`/conversations/${first.conversationId}/close`);
    await server.advance(3 * DAY);
    for (const body of ['3', '4']) await visitor.say(body);

    const follow = async (query: string) => {
      const { items, nextCursor } = await visitor.get(`/widget/messages?limit=1&${query}`);
      return (
        items.map(({ body }) => body).join('') +
        (nextCursor ? await follow(`cursor=${nextCursor}`) : '')
      );
    };
    expect(await follow('latest=true')).toBe('4321');
    expect(await follow(`conversationId=${first.conversationId}&after=${first.seq}`)).toBe('234');
  });
});

it('typing and reading show on the other side', async () => {
  const { admin, visitor, id } = await activeChat();
  const [own, teams] = [await visitor.connect(VISITOR_SOCKET_PATH), await admin.connect()];
  own.send('typing');
  await teams.next('conversation.typing');
  teams.send('conversation.presence', { conversationId: id, state: 'replying' });
  await own.next('typing');

  const { seq } = await admin.reply(id, 'Hi');
  await visitor.post('/widget/read', { conversationId: id, seq });
  await teams.next('message.updated', ({ deliveryState }) => deliveryState === 'read');
  expect((await visitor.get('/widget/chat')).conversation).toMatchObject({
    ...{ agentName: 'Admin', teamReadSeq: seq, visitorReadSeq: seq },
  });
});

it('a file can be sent alone, by its uploader only', async () => {
  const { visitor, newVisitor } = await activeChat();
  const upload = visitor.request('post', '/widget/files?name=a.txt').type('text/plain');
  const attachmentIds = [(await upload.send('receipt')).body.id];
  const stolen = { clientId: randomUUID(), attachmentIds };
  await (await newVisitor()).request('post', '/widget/messages', stolen).expect(422);
  const { attachments } = await visitor.say('', { attachmentIds });
  expect(await (await fetch(server.url + attachments[0].url)).text()).toBe('receipt');
});

describe('bad input', () => {
  it('is refused when empty or too long, and otherwise stays text', async () => {
    const { visitor } = await activeChat();
    for (const body of [' \n', '\0', 'x'.repeat(MAX_MESSAGE_LENGTH + 1)]) {
      const refusal = await visitor
        .request('post', '/widget/messages', { clientId: randomUUID(), body })
        .expect(422);
      expect(refusal.body.fields.body).toBeTruthy();
    }
    expect((await visitor.say('<b>a\0\ud800</b>')).body).toBe('<b>a\uFFFD</b>');
  });

  it("stops one visitor's flood, and nobody else", async () => {
    const { visitor, newVisitor } = await activeChat();
    const strict = new TestServer({
      environment: { ...server.environment, RATE_LIMIT_SCALE: '0.025' },
    });
    await strict.start();
    const statuses = [];
    for (const { token } of [visitor, visitor, visitor, visitor, await newVisitor()]) {
      const message = { clientId: randomUUID(), body: 'Hi' };
      statuses.push(
        (await strict.client(token).request('post', '/widget/messages', message)).status,
      );
    }
    await strict.stop();
    expect(statuses).toEqual([201, 201, 201, 429, 201]);
  });
});

describe('typed details', () => {
  it('name the customer, match nobody, and never overwrite what an agent entered', async () => {
    const { admin, visitor, id } = await activeChat();
    const known = await admin.post('/customers', { name: 'Ana', email: 'ana@example.com' });
    await visitor.put('/widget/profile', { name: 'Zelda', email: 'ANA@example.com' });
    const { customerId, customerName } = await admin.get(`/conversations/${id}`);
    expect([customerName, customerId === known.id]).toEqual(['Zelda', false]);
    expect(await admin.list('/customers?q=zelda')).toHaveLength(1);

    await admin.patch(`/customers/${customerId}`, { name: 'Difficult caller' });
    expect((await visitor.put('/widget/profile', { name: 'Z' })).name).toBe('Z');
    expect((await admin.get(`/customers/${customerId}`)).name).toBe('Difficult caller');
  });

  it('a left message opens one ticket, however often it is sent', async () => {
    const { admin, visitor: newVisitor } = await server.company();
    const visitor = await newVisitor();
    const left = { clientId: randomUUID(), name: 'Ana', email: 'ana@example.com', body: 'Call me' };
    const { ticketNumber } = await visitor.post('/widget/tickets', left);
    await visitor.post('/widget/tickets', left);
    expect(await admin.list('/tickets')).toMatchObject([{ number: ticketNumber }]);
  });
});

describe('replies by e-mail', () => {
  const mailsTo = (email: string) => server.printed.filter((text) => text.includes(`to ${email}`));

  async function askForCode() {
    const chat = await activeChat();
    const email = `${randomUUID()}@example.com`;
    await chat.visitor.post('/widget/email/code', { email });
    await server.settle();
    return { ...chat, email, code: /(\d{6}) is your code/.exec(mailsTo(email)[0])[1] };
  }

  it('carry what stayed unread, once, and no note', async () => {
    const { admin, visitor, id, email, code } = await askForCode();
    await visitor.post('/widget/email/confirm', { code });
    const { seq } = await admin.reply(id, 'already-seen');
    await visitor.post('/widget/read', { conversationId: id, seq });
    await admin.reply(id, 'secret-note', { private: true });
    await admin.reply(id, 'first-missed');
    await server.advance(4 * MINUTE);
    await admin.reply(id, 'second-missed');
    await server.advance(4 * MINUTE);
    const words = mailsTo(email)
      .slice(1)
      .map((mail) => mail.match(/\w+-(seen|note|missed)/g));
    expect(words).toEqual([['first-missed'], ['second-missed']]);
  });

  it('never go to an address that was not confirmed, and five wrong codes end the code', async () => {
    const { admin, visitor, id, email, code } = await askForCode();
    await visitor.put('/widget/profile', { email });
    for (const tried of [...'abcde', code]) {
      await visitor.request('post', '/widget/email/confirm', { code: tried }).expect(422);
    }
    await admin.reply(id, 'Missed');
    await server.advance(4 * MINUTE);
    expect(mailsTo(email)).toHaveLength(1);
  });

  it('stop when another address is typed', async () => {
    const { visitor, code } = await askForCode();
    await visitor.post('/widget/email/confirm', { code });
    const profile = await visitor.put('/widget/profile', { email: 'other@example.com' });
    expect(profile.emailConfirmed).toBe(false);
  });
});
