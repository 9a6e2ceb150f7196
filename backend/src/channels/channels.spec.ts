import { CHAT_CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { randomUUID } from 'node:crypto';
import { DAY } from '../platform/clock';
import { useProviders } from './testing/connected-channel';

const { server, providers, connect } = useProviders('telegram', 'facebook');
const { telegram, facebook } = providers;

it('describes a form for every type', async () => {
  const { admin } = await server.company();
  const guides = await admin.list('/channel-types');
  expect(guides.map(({ type }) => type)).toEqual(CHAT_CHANNEL_TYPES);
  expect(guides.flatMap(({ settings }) => settings).filter(({ schema }) => !schema.type)).toEqual(
    [],
  );
});

it('says which settings are missing or wrong', async () => {
  const { admin } = await server.company();
  const input = { type: 'facebook', name: 'Page', pageId: '../me', accessToken: 'a b' };
  const { body } = await admin.request('post', '/channels', input).expect(422);
  expect(Object.keys(body.fields).sort()).toEqual(['accessToken', 'appSecret', 'pageId']);
});

it('seals secrets, shows generated ones once, and keeps them over a change', async () => {
  const { admin, hire } = await server.company();
  const { verifyToken: _, ...entered } = facebook.settings;
  const { id, generated } = await admin.post('/channels', {
    type: 'facebook',
    name: 'P',
    ...entered,
  });
  const handshake = (token: string) =>
    server
      .client()
      .request(
        'get',
        `/webhooks/${id}?hub.mode=subscribe&hub.challenge=1&hub.verify_token=${token}`,
      );
  const changed = await admin.patch(`/channels/${id}`, {
    name: 'Page',
    pageId: facebook.accountId,
  });
  await handshake(generated.verifyToken).expect(200);
  expect(await admin.post(`/channels/${id}/test`)).toEqual({ ok: true, account: 'Example Shop' });

  const { rows } = await server.database.pool.query('select * from channels where id = $1', [id]);
  const everything = JSON.stringify([rows, changed, await admin.list('/channels')]);
  expect(everything).not.toMatch(new RegExp(`meta-a|${generated.verifyToken}`));
  expect(await (await hire()).get(`/channels/${id}`)).toMatchObject({ webhookUrl: null });

  const renewed = await admin.post(`/channels/${id}/regenerate`);
  await handshake(generated.verifyToken).expect(403);
  await handshake(renewed.generated.verifyToken).expect(200);
});

it.each([
  { type: 'email', address: 'a@example.com', imapHost: '127.0.0.1', smtpHost: '127.0.0.1' },
  { type: 'sms', host: '127.0.0.1', systemId: 'shop', sender: 'Shop' },
])('takes no webhook on $type, where only the login proves a message', async (settings) => {
  const { admin } = await server.company();
  const input = { ...settings, name: 'Off', enabled: false, password: 'secret' };
  const { id, webhookUrl } = await admin.post('/channels', input);
  expect(webhookUrl).toBeNull();
  await server.client().request('post', `/webhooks/${id}`, { text: 'Hi' }).expect(404);
});

it('clears an optional secret with null, but never a required one', async () => {
  const { admin } = await server.company();
  const secrets = { password: 'one', clientSecret: 'two', refreshToken: 'three' };
  const { id, savedSecrets } = await admin.post('/channels', {
    ...{ type: 'email', name: 'Mail', enabled: false, address: 'help@example.com' },
    ...{ imapHost: '127.0.0.1', smtpHost: '127.0.0.1', ...secrets },
    ...{ signIn: 'oauth', clientId: 'app', tokenUrl: 'https://127.0.0.1/token' },
  });
  expect(savedSecrets).toEqual(Object.keys(secrets));

  // The password is of no use with OAuth, so it goes as well.
  const changed = await admin.patch(`/channels/${id}`, { clientSecret: null });
  expect(changed.savedSecrets).toEqual(['refreshToken']);
  const refused = await admin.request('patch', `/channels/${id}`, { refreshToken: null });
  expect(Object.keys(refused.body.fields)).toEqual(['refreshToken']);
});

it("registers Telegram's webhook, and finds a dead token by the daily check", async () => {
  const { admin, channel, health } = await connect('telegram');
  const registration = telegram.calls.find(({ path }) => path.endsWith('setWebhook'));
  expect(registration.body.url).toBe(channel.webhookUrl);
  telegram.revoked = true;
  await server.advance(DAY);
  expect(await health()).toMatchObject({ down: true });
  expect(await admin.post(`/channels/${channel.id}/test`)).toMatchObject({ ok: false });
});

it("applies Facebook's read watermark to what was sent before it", async () => {
  const { customer, hook, chat } = await connect('facebook');
  const { reply, becomes } = await chat();
  const read = await becomes(await reply('one'), { deliveryState: 'sent' });
  const unread = await becomes(await reply('two'), { deliveryState: 'sent' });
  await hook(facebook.envelope(customer, { read: { watermark: Date.parse(read.sentAt) } }));
  await becomes(read, { deliveryState: 'read' });
  await becomes(unread, { deliveryState: 'sent' });
});

it("starts conversations in the channel's department, and deletes only an unused channel", async () => {
  const { admin, channel, says } = await connect('telegram');
  const { id: departmentId } = await admin.post('/departments', { name: 'Sales' });
  await admin.patch(`/channels/${channel.id}`, { departmentId });
  await says('Hello');
  expect(await admin.list('/conversations?view=queue')).toMatchObject([{ departmentId }]);
  await admin.request('delete', `/channels/${channel.id}`).expect(409);
  const unused = await admin.post('/channels', { type: 'x', name: 'X', simulated: true });
  await admin.delete(`/channels/${unused.id}`);
  await admin.request('get', `/channels/${unused.id}`).expect(404);
});

describe('the simulator', () => {
  async function play(admin, channelId: string, reply: string) {
    const person = { channelId, personId: randomUUID() };
    const said = { ...person, clientId: randomUUID(), body: 'Hello' };
    const { conversation } = await admin.post('/simulator/messages', said);
    expect(await admin.post(`/conversations/${conversation.id}/accept`)).toMatchObject({
      simulated: true,
    });
    await admin.reply(conversation.id, 'A note', { private: true });
    expect((await admin.reply(conversation.id, reply)).deliveryState).toBe('sent');
    const { bubbles } = await admin.get(`/simulator/messages?${new URLSearchParams(person)}`);
    return bubbles.map(({ text }) => text);
  }

  it('plays a customer on every type, without credentials', async () => {
    const { admin } = await server.company();
    for (const type of CHAT_CHANNEL_TYPES) {
      const { id } = await admin.post('/channels', { type, name: type, simulated: true });
      expect(await play(admin, id, 'Hi')).toEqual(['Hello', 'Hi']);
    }
  });

  it("splits as the channel would, and calls no connected channel's provider", async () => {
    const { admin, channel } = await connect('telegram');
    expect(await play(admin, channel.id, 'a'.repeat(5000))).toHaveLength(3);
    await server.settle();
    expect(telegram.delivered).toEqual([]);
  });
});
