import { eventually } from './eventually';
import type { TestClient } from './test-client';

export const uploadCsv = (client: TestClient, kind: string, file: string | Buffer) =>
  client.request('post', `/imports/files?kind=${kind}`).type('text/csv').send(file);

/** Uploads a file, starts its import, and gives the final progress. */
export async function importCsv(client: TestClient, kind: string, file: string, options = {}) {
  const { body } = await uploadCsv(client, kind, file).expect(201);
  await client.post(`/imports/${body.id}/start`, options);
  return eventually(async () => {
    const progress = await client.get(`/imports/${body.id}`);
    expect(progress.state).not.toBe('running');
    return progress;
  });
}
