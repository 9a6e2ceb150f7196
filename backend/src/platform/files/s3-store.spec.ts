import { S3 } from '@aws-sdk/client-s3';
import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { eventually } from '../../testing/eventually';
import { command, newDataDir, ServerProcess } from '../../testing/program';
import { newInstallation } from '../../testing/test-database';
import { freePort } from '../free-port';
import { S3Store } from './s3-store';

const hasSeaweed = !spawnSync('weed', ['version']).error;
const KEYS = { AWS_ACCESS_KEY_ID: 'test', AWS_SECRET_ACCESS_KEY: 'test-secret' };

async function startSeaweed() {
  const folder = newDataDir();
  mkdirSync(folder);
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of ['port', 'port.grpc']) ports[`${part}.${flag}`] = await freePort();
  }
  const flags = Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`);
  const weed = spawn(
    'weed',
    [
      'server',
      '-s3',
      '-ip=127.0.0.1',
      `-dir=${folder}`,
      '-s3.port.iceberg=0',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=20',
      ...flags,
    ],
    { cwd: folder, env: { PATH: process.env.PATH, ...KEYS }, stdio: 'ignore' },
  );
  return {
    endpoint: `http://127.0.0.1:${ports['s3.port']}`,
    stop: () => weed.kill('SIGKILL') && once(weed, 'exit'),
  };
}

(hasSeaweed ? it : it.skip)(
  'serves from one server a file that was uploaded to another, through an S3 store',
  async () => {
    const { endpoint, stop } = await startSeaweed();
    const credentials = {
      accessKeyId: KEYS.AWS_ACCESS_KEY_ID,
      secretAccessKey: KEYS.AWS_SECRET_ACCESS_KEY,
    };
    const s3 = new S3({
      endpoint,
      credentials,
      region: 'us-east-1',
      forcePathStyle: true,
      maxAttempts: 1,
    });
    try {
      await eventually(() => s3.createBucket({ Bucket: 'files' }), 90_000);
      const shared = {
        ...(await newInstallation()),
        ...KEYS,
        S3_BUCKET: 'files',
        S3_ENDPOINT: endpoint,
      };
      await command(
        shared,
        'org',
        'create',
        '--name',
        'Acme',
        '--code',
        'acme',
        '--admin-email',
        'ana@example.com',
      );
      const { stdout } = await command(
        shared,
        'token',
        '--org',
        'acme',
        '--email',
        'ana@example.com',
      );
      const [first, second] = await Promise.all(
        [1, 2].map(() => ServerProcess.start({ ...shared, DATA_DIR: newDataDir() })),
      );

      const bytes = randomBytes(6 * 2 ** 20);
      const { body } = await first
        .client(stdout.trim())
        .request('post', '/files?name=a.mp3')
        .type('audio/mpeg')
        .send(bytes)
        .expect(201);

      const read = async (headers = {}) =>
        Buffer.from(await (await fetch(second.client().url + body.url, { headers })).arrayBuffer());
      expect((await read()).equals(bytes)).toBe(true);
      expect(await read({ range: 'bytes=5-9' })).toEqual(bytes.subarray(5, 10));
    } finally {
      s3.destroy();
      await Promise.all([ServerProcess.stopAll(), stop()]);
    }
  },
  180_000,
);

describe('a store in trouble', () => {
  // Starts every download but that of "silent", and ends none.
  const standIn = createServer(
    ({ url }, response) => void (url.includes('silent') || response.write('a')),
  );
  let store: S3Store;

  beforeAll(async () => {
    Object.assign(process.env, KEYS);
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    const S3_ENDPOINT = `http://127.0.0.1:${(standIn.address() as AddressInfo).port}`;
    store = new S3Store('files', { S3_ENDPOINT, S3_REGION: 'us-east-1' }, 2000);
  });
  afterAll(() => standIn.close().closeAllConnections());

  it('is given up when it stays silent', async () => {
    await expect(store.read('silent')).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });

  it('serves a file while many downloads stand still', async () => {
    const downloads = await Promise.all(Array.from({ length: 60 }, () => store.read('slow')));
    const starts = await Promise.all(downloads.map((download) => download.take(1).toArray()));
    expect(starts.join('')).toBe('a'.repeat(60));
  });
});
