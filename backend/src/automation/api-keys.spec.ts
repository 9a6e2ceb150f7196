import { DAY } from '../platform/clock';
import { useServer } from '../testing/test-server';

const server = useServer();

it('acts as its maker until it is revoked, however long it lies idle', async () => {
  const { admin, hire } = await server.company();
  const { id, secret } = await admin.post('/api-keys', { name: 'CRM' });
  expect(await admin.list('/api-keys')).toEqual([
    { id, name: 'CRM', employeeName: 'Admin', createdAt: expect.any(String), lastUsedAt: null },
  ]);
  await (await hire()).request('post', '/api-keys', { name: 'Mine' }).expect(403);
  await server.advance(40 * DAY);

  const key = server.client(secret);
  expect((await key.get('/me')).id).toBe(admin.id);
  expect((await key.list('/api-keys'))[0].lastUsedAt).not.toBeNull();
  await key.request('post', '/api-keys', { name: 'Child' }).expect(403);
  await key.request('post', '/me/passkeys/options').expect(403);
  await (await server.signIn(admin.id)).delete(`/api-keys/${id}`);
  await key.request('get', '/me').expect(401);
});

it('ends when its maker is disabled', async () => {
  const { admin, hire } = await server.company();
  const maker = await hire({ role: 'admin' });
  const { secret } = await maker.post('/api-keys', { name: 'CRM' });
  await admin.patch(`/employees/${maker.id}`, { active: false });
  await server.client(secret).request('get', '/me').expect(401);
});
