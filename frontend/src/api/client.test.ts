import { FAKE_TOKEN } from '@/testing/fake-api';
import { withFakeApi } from '@/testing/render-app';
import { api, download } from './client';
import { useOnline } from './online';
import { beginSession } from './session';

const server = withFakeApi();

beforeEach(() => beginSession({ token: FAKE_TOKEN, me: server().me }));

test('a refused download gives the server’s reason', async () => {
  const refusal = JSON.stringify({ code: 'admins_only', message: 'Only an admin can do this' });
  server().on('GET /customers/export', () => [403, Uint8Array.from(Buffer.from(refusal)).buffer]);

  await expect(download('/customers/export', 'customers.csv')).rejects.toThrow(
    'Only an admin can do this',
  );
});

test('the app is offline while no answer comes, and online with the next one', async () => {
  server().unreachable = true;
  await expect(api.get('/me')).rejects.toMatchObject({ status: 0 });
  expect(useOnline.getState()).toBe(false);

  server().unreachable = false;
  await api.get('/me');
  expect(useOnline.getState()).toBe(true);
});
