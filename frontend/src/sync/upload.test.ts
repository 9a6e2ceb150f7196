import { api, http, TIMEOUT_MS } from '@/api/client';
import { uploadFile } from './upload';

jest.mock('@/platform/file-vault', () => ({ fileVault: { body: async () => 'bytes' } }));

it('lets a slow upload go on, and gives up on one that falls silent', async () => {
  jest.useFakeTimers();
  let request;
  http.defaults.adapter = (config) =>
    new Promise((_, reject) => {
      request = config;
      config.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const shares = [];
  const file = { id: 'f1', name: 'scan.pdf', contentType: 'application/pdf', size: 4 };
  const outcome = uploadFile(file, (share) => shares.push(share)).catch((error) => error);

  for (const loaded of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    request.onUploadProgress({ loaded });
  }
  expect([request.timeout, request.signal.aborted, shares]).toEqual([0, false, [0.25, 0.5, 0.75]]);

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(request.signal.aborted).toBe(true);
  expect(await outcome).toMatchObject({ status: 0, body: { code: 'unreachable' } });
});

it('gives any other request 15 s in all', async () => {
  http.defaults.adapter = async (config) => ({ status: 200, data: config.timeout, config }) as any;
  expect(await api.get('/me')).toBe(15_000);
});
