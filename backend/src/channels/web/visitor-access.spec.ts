import { SocketCloseCode } from '@contact-center/contract/socket';
import { VISITOR_SOCKET_PATH } from '@contact-center/contract/visitor-chat';
import { sign } from 'jsonwebtoken';
import { randomUUID } from 'node:crypto';
import { useServer } from '../../testing/test-server';

const server = useServer();

async function channel(settings: object = {}) {
  const { admin } = await server.company();
  const { id, generated } = await admin.post('/channels', {
    type: 'web',
    name: 'Shop',
    ...settings,
  });
  const enter = (identityToken?: string) =>
    server.client().request('post', '/widget/visitors', { channelId: id, identityToken });
  const signed = (claims: object) => sign(claims, generated.identitySecret, { expiresIn: '1h' });
  const signIn = async (claims: object) =>
    server.client((await enter(signed(claims)).expect(201)).body.token);
  return { admin, id, secret: generated.identitySecret, enter, signIn };
}

describe('allowed origins', () => {
  it('bind browsers to the sites as the admin typed them, and nobody else', async () => {
    const allowedOrigins = ['Shop.Example.com/cart', '*.example.org', 'http://localhost:8080/'];
    const { enter } = await channel({ allowedOrigins });
    const allowed = [
      'https://shop.example.com',
      'https://a.b.example.org',
      'http://localhost:8080',
    ];
    const refused = [
      'http://shop.example.com',
      'https://notexample.org',
      'https://a.example.org.example',
      'null',
    ];
    for (const origin of [...allowed, server.url]) await enter().set('Origin', origin).expect(201);
    for (const origin of refused) await enter().set('Origin', origin).expect(403);

    const { token } = (await enter().expect(201)).body;
    await server.client(token).request('get', '/widget/chat').set('Origin', refused[0]).expect(403);
  });
});

describe('a signed identity', () => {
  it('finds the same history on another device, and only its own', async () => {
    const { admin, signIn } = await channel({ type: 'app' });
    const phone = await signIn({ sub: 42, name: 'Ana', email: 'ana@example.com' });
    await phone.post('/widget/messages', { clientId: randomUUID(), body: 'From my phone' });

    expect(await (await signIn({ sub: '42' })).list('/widget/messages')).toHaveLength(1);
    const namesake = await signIn({ sub: '43', email: 'ana@example.com' });
    expect(await namesake.list('/widget/messages')).toEqual([]);
    expect(await admin.list('/conversations?view=queue')).toMatchObject([
      { customerName: 'Ana', channelType: 'app' },
    ]);
  });

  it('is refused with the cause when it is not right', async () => {
    const { enter, secret } = await channel();
    const faulty = {
      'invalid signature': sign({ sub: '1' }, 'another secret', { expiresIn: '1h' }),
      'signature is required': sign({ sub: '1' }, null, { algorithm: 'none', expiresIn: '1h' }),
      expired: sign({ sub: '1' }, secret, { expiresIn: '-1h' }),
      '"exp"': sign({ sub: '1' }, secret),
      '"sub"': sign({}, secret, { expiresIn: '1h' }),
      malformed: 'hello',
    };
    for (const [cause, token] of Object.entries(faulty)) {
      expect((await enter(token).expect(422)).body.message).toContain(cause);
    }
  });

  it('is refused, even unsigned, by a channel whose secret was cleared', async () => {
    const { admin, id, enter } = await channel();
    await admin.patch(`/channels/${id}`, { identitySecret: null });
    await enter(sign({ sub: '1' }, null, { algorithm: 'none', expiresIn: '1h' })).expect(422);
  });

  it('can be required, and ends with the secret that vouched for it', async () => {
    const { admin, id, enter, signIn } = await channel({ signedInOnly: true });
    await enter().expect(403);
    const customer = await signIn({ sub: '1' });
    const socket = await customer.connect(VISITOR_SOCKET_PATH);
    await admin.post(`/channels/${id}/regenerate`);
    expect(await socket.closed).toBe(SocketCloseCode.resync);
    await customer.request('get', '/widget/chat').expect(401);
  });
});

it('the public settings hold no secret, and a channel that is off has none', async () => {
  const { admin, id, secret } = await channel({ color: 'C33', greeting: 'Hi!' });
  const config = await server.client().get(`/widget/channels/${id}`);
  expect(config).toMatchObject({ title: 'Test Company', color: '#cc3333', greeting: 'Hi!' });
  expect(JSON.stringify(config)).not.toContain(secret);
  await admin.patch(`/channels/${id}`, { enabled: false });
  await server.client().request('get', `/widget/channels/${id}`).expect(404);
});
