import { MINUTE } from '../../platform/clock';
import { eventually } from '../../testing/eventually';
import { useProviders } from '../testing/connected-channel';
import { PHOTO } from '../testing/stand-in';

const TYPES = ['whatsapp', 'telegram', 'line', 'wechat', 'kakao', 'x', 'instagram'];
// WhatsApp comes last, so that Meta's shared address is its stand-in's.
const { server, providers, connect } = useProviders(...TYPES.toReversed());
const { whatsapp, instagram } = providers;

describe.each(TYPES.filter((type) => type !== 'instagram'))('on %s', (type) => {
  it('stores concurrent copies once, copies a photo, answers, and refuses a forgery', async () => {
    const { admin, customer, post, says, accept } = await connect(type);
    const provider = providers[type];
    const request = provider.writes({ from: customer, text: 'Olá 你好' });
    const forged = { ...request, headers: {}, query: new URLSearchParams() };
    expect((await post(forged)).status).toBe(403);
    expect(await admin.list('/conversations?view=queue')).toEqual([]);

    const answers = await Promise.all([1, 2, 3, 4].map(() => post(request)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    await says('', { photo: true });
    await server.settle();
    const { thread, reply, becomes } = await accept();
    const [text, photo, ...others] = await thread();
    expect([text.body, photo.media, others]).toEqual(['Olá 你好', undefined, []]);
    const copy = await fetch(server.url + photo.attachmentUrl);
    expect(Buffer.from(await copy.arrayBuffer())).toEqual(PHOTO);

    await becomes(await reply('Bom dia'), { deliveryState: 'sent' });
    expect(provider.textsTo(customer)).toEqual(['Bom dia']);
  });
});

const text = (from: string, id: string, body: string, more = {}) => ({
  ...{ from, id, type: 'text', text: { body } },
  ...more,
});

it('opens one conversation for an album', async () => {
  const { admin, says } = await connect('telegram');
  await Promise.all([1, 2, 3, 4, 5, 6].map(() => says('', { photo: true })));
  expect(await admin.list('/conversations?view=queue')).toMatchObject([{ unreadCount: 6 }]);
});

it('stores a batch in the order of writing, whatever odd items it holds', async () => {
  const { hook, accept } = await connect('whatsapp');
  const at = (seconds: number) => ({ timestamp: Math.floor(Date.now() / 1000) + seconds });
  const messages = [
    text('1555', 'b', 'second\0', at(1)),
    7,
    text('1555', 'a\0'.repeat(4000), 'first', at(0)),
    { from: '1555', id: 'c', type: 'hologram', ...at(2) },
  ];
  await hook(whatsapp.envelope({ messages }));
  expect(await (await accept()).thread()).toMatchObject([
    { body: 'first' },
    { body: 'second' },
    { unsupported: 'hologram' },
  ]);
});

it('applies quotes, reactions, edits and deletions, also ahead of their message', async () => {
  const { admin, hook, accept } = await connect('whatsapp');
  const send = (...messages: object[]) =>
    hook(whatsapp.envelope({ messages: messages.map((one) => ({ from: '1555', ...one })) }));
  await send({
    edit: { original_message_id: 'a', message: { text: { body: 'My card is 4111' } } },
  });
  await send(text('1555', 'a', 'My crad'));
  await server.advance(1000);
  await send(text('1555', 'b', 'This one', { context: { id: 'a' } }));
  const { id, thread } = await accept();
  await send({ reaction: { message_id: 'b', emoji: '👍' } });
  expect(await thread()).toMatchObject([
    { body: 'My card is 4111', edited: true },
    { quote: { excerpt: 'My card is 4111' }, reaction: '👍' },
  ]);

  await send({ revoke: { original_message_id: 'a' } });
  expect(JSON.stringify(await thread())).not.toContain('4111');
  await send({ revoke: { original_message_id: 'b' } });
  expect((await admin.get(`/conversations/${id}`)).lastMessage.excerpt).toBe('');
});

it('keeps one customer over a user id, both Brazilian spellings and a new number', async () => {
  const { admin, hook, accept } = await connect('whatsapp');
  const send = (message: object) => hook(whatsapp.envelope({ messages: [message] }));
  await send(text('551188887777', '1', 'one', { from_user_id: 'BR.1' }));
  await send(text(undefined, '2', 'two', { from_user_id: 'BR.1' }));
  await send(text('5511988887777', '3', 'three'));
  await send({ from: '551188887777', system: { wa_id: '14155550100' } });
  await send(text('14155550100', '4', 'four'));
  expect(await admin.list('/conversations?view=queue')).toMatchObject([{ unreadCount: 4 }]);
  const { reply, becomes } = await accept();
  await becomes(await reply('Hi'), { deliveryState: 'sent' });
  expect(whatsapp.textsTo('14155550100')).toEqual(['Hi']);
});

it("routes a shared webhook by account, and says so when an account is nobody's", async () => {
  const { admin, hook, post, health } = await connect('whatsapp');
  const settings = { ...whatsapp.settings, type: 'whatsapp', name: 'Other' };
  const sibling = await admin.post('/channels', { ...settings, phoneNumberId: '222' });
  await admin.post('/channels', { ...settings, phoneNumberId: '333', appSecret: 'another-app' });
  for (const account of ['222', '333']) {
    await hook(whatsapp.envelope({ messages: [text('1555', account, 'Hi')] }, account));
  }
  expect(await admin.list('/conversations?view=queue')).toMatchObject([{ channelId: sibling.id }]);
  expect((await health()).lastError).toMatch(/no channel here has \(333\)/);

  await admin.patch(`/channels/${sibling.id}`, { enabled: false });
  const whileOff = whatsapp.envelope({ messages: [text('1555', 'later', 'Hi')] }, '222');
  expect((await post(whatsapp.sign(whileOff))).status).toBe(403);
});

it('keeps the messages of an account that has no channel until it gets one', async () => {
  const { admin, channel, hook } = await connect('whatsapp');
  const write = (account, id) =>
    hook(whatsapp.envelope({ messages: [text(`1555${account}`, id, id)] }, account));
  for (const id of ['one', 'two', 'one']) await write('444', id);
  await write('555', 'three');
  await write('666', 'forged');
  await server.advance(MINUTE);
  expect(await admin.list('/conversations?view=queue')).toEqual([]);
  expect(await admin.list('/notifications')).toMatchObject([{ kind: 'channel_down' }]);

  await admin.patch(`/channels/${channel.id}`, { phoneNumberId: '444' });
  const settings = { ...whatsapp.settings, type: 'whatsapp', name: 'Other' };
  const added = await admin.post('/channels', { ...settings, phoneNumberId: '555' });
  await admin.post('/channels', { ...settings, phoneNumberId: '666', appSecret: 'another-app' });
  await server.advance(MINUTE);
  const bodies = {};
  for (const { id, channelId } of await admin.list('/conversations?view=queue')) {
    const messages = await admin.list(`/conversations/${id}/messages`);
    bodies[channelId] = messages.toSorted((a, b) => a.seq - b.seq).map(({ body }) => body);
  }
  expect(bodies).toEqual({ [channel.id]: ['one', 'two'], [added.id]: ['three'] });
});

it("shows a reply typed in the provider's app once, and the customer's name", async () => {
  const { admin, customer, hook, chat } = await connect('instagram');
  const { id, thread } = await chat();
  const echo = { recipient: { id: customer }, message: { is_echo: true, mid: 'e', text: 'On it' } };
  await hook(instagram.envelope(instagram.accountId, echo, echo));
  await server.settle();
  expect((await thread()).slice(1)).toMatchObject([
    { sender: 'agent', body: 'On it', echo: true, deliveryState: 'sent' },
  ]);
  expect(instagram.delivered).toEqual([]);
  expect((await admin.get(`/conversations/${id}`)).customerName).toBe('Ana Lima');
});

it('keeps the message when its file cannot be copied', async () => {
  const { customer, hook, accept } = await connect('telegram');
  const document = { file_id: 'huge' };
  await hook({ message: { message_id: 1, chat: { id: customer }, caption: 'Logs', document } });
  const { thread } = await accept();
  await eventually(async () =>
    expect(await thread()).toMatchObject([{ body: 'Logs', media: { pending: 0, failed: 1 } }]),
  );
});

it('acknowledges nothing that it has not stored', async () => {
  const { admin, channel, customer, post } = await connect('line');
  const request = providers.line.writes({ from: customer, text: 'Hi' });
  await admin.patch(`/channels/${channel.id}`, { enabled: false });
  expect((await post(request)).status).toBe(403);
  await admin.patch(`/channels/${channel.id}`, { enabled: true });
  expect((await post(providers.line.sign('not json'))).status).toBe(422);
  expect((await post(request)).status).toBe(200);
  expect(await admin.list('/conversations?view=queue')).toHaveLength(1);
});

it('answers a handshake with the bare challenge', async () => {
  const { channel } = await connect('whatsapp');
  const ask = (token: string) =>
    server
      .client()
      .request('get', `/webhooks/${channel.id}`)
      .query({ 'hub.mode': 'subscribe', 'hub.verify_token': token, 'hub.challenge': '<b>7' });
  await ask('meta-verify-token')
    .expect(200, '<b>7')
    .expect('content-type', /text\/plain/);
  await ask('guess').expect(403);
});
