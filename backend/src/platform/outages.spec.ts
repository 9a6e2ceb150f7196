import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Client } from 'undici';
import { eventually } from '../testing/eventually';
import { LoopbackProxy } from '../testing/loopback-proxy';
import { newInstallation } from '../testing/test-database';
import { TestServer } from '../testing/test-server';
import { BlobStore } from './files/blob-store';

let proxy: LoopbackProxy;
let server: TestServer;

beforeAll(async () => {
  const installation = await newInstallation();
  proxy = new LoopbackProxy(installation.DATABASE_URL);
  const environment = { ...installation, DATABASE_URL: await proxy.pass(), LOG_LEVEL: 'silent' };
  server = new TestServer({ environment });
  await server.start();
});
afterAll(async () => {
  await server.stop();
  proxy.refuse();
});

async function chat() {
  const company = await server.company();
  const visitor = await company.visitor();
  const { conversationId } = await visitor.say('Before');
  const message = { clientId: randomUUID(), body: 'During' };
  const send = () => visitor.request('post', '/widget/messages', message);
  const stored = async () => (await visitor.list('/widget/messages')).map(({ body }) => body);
  return { company, visitor, conversationId, send, stored };
}

it.each([
  ['refuses connections', () => proxy.refuse()],
  ['goes silent', () => proxy.goSilent()],
])('answers 503 while the database %s, and recovers', async (_, fail) => {
  const { company, visitor, conversationId, send, stored } = await chat();
  const socket = await company.admin.connect();

  fail();
  expect((await send().expect(503)).body.code).toBe('unavailable');
  await server.client().request('get', '/health/ready').expect(503);
  await server.client().request('get', '/health').expect(200);

  await proxy.pass();
  await eventually(() => send().expect(201));
  expect(await stored()).toEqual(['Before', 'During']);
  expect(await socket.closed).toBe(4409);

  // Jobs run again, and new sockets are fed.
  await company.admin.post('/employees', { name: 'Late', email: `${conversationId}@example.com` });
  await eventually(() => expect(server.printed.join()).toContain(conversationId));
  const reopened = await company.admin.connect();
  await visitor.say('After');
  await reopened.next('message.new', ({ body }) => body === 'After');
});

it("names the database's full disk, and acknowledges nothing", async () => {
  const { send, stored } = await chat();
  const { pool } = server.database;
  // At the commit, as when the log cannot be written.
  await pool.query(`
    create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create constraint trigger no_room after insert on messages initially deferred
      for each row execute function no_room()`);
  expect((await send().expect(503)).body.code).toBe('disk_full');
  expect(await stored()).toEqual(['Before']);

  await pool.query('drop function no_room cascade');
  await send().expect(201);
  expect(await stored()).toEqual(['Before', 'During']);
});

it("names the file store's full disk in mid-upload, and keeps the connection usable", async () => {
  const { admin, id } = await server.company();
  const connection = new Client(server.url, { headersTimeout: 20_000 });
  const upload = async () => {
    const { statusCode, body } = await connection.request({
      ...{ method: 'POST', path: '/api/files?name=a.bin', body: Buffer.alloc(2 ** 20) },
      headers: { authorization: `Bearer ${admin.token}` },
    });
    return { statusCode, ...((await body.json()) as any) };
  };
  jest.spyOn(server.app.get(BlobStore), 'write').mockImplementationOnce(async (_, bytes) => {
    await once(bytes, 'readable');
    bytes.destroy();
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  expect(await upload()).toMatchObject({ statusCode: 503, code: 'disk_full' });

  const kept = await upload();
  const { rows } = await server.database.pool.query('select id from files where org_id = $1', [id]);
  expect(rows).toEqual([{ id: kept.id }]);
  await connection.close();
});
