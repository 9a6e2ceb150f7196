import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '../../platform/clock';
import { command, newDataDir, ServerProcess } from '../../testing/program';
import { newInstallation } from '../../testing/test-database';
import { TestServer } from '../../testing/test-server';

jest.setTimeout(120_000);
afterEach(() => ServerProcess.stopAll());

const COMPANY = ['--name', 'Acme', '--code', 'acme', '--admin-email', 'ana@example.com'];
const archive = (name: string) => join(process.env.TEST_DATA_DIR, name);

it('backs up a running server, and restores its records, files and secrets elsewhere', async () => {
  const { DATABASE_URL } = await newInstallation('template0');
  const original = { DATABASE_URL, DATA_DIR: newDataDir() };
  const server = await ServerProcess.start(original);
  await command(original, 'org', 'create', ...COMPANY);
  const token = (
    await command(original, 'token', '--org', 'acme', '--email', 'ana@example.com')
  ).stdout.trim();
  const admin = server.client(token);
  await admin.post('/lines', {
    label: 'Main',
    number: '+12025550100',
    active: false,
    trunk: { host: 'sip.example' },
  });
  const upload = await admin.request('post', '/files?name=a.txt').type('text/plain').send('Kept');

  expect(await command(original, 'backup', archive('whole.tar'))).toMatchObject({ code: 0 });
  expect((await command(original, 'restore', archive('whole.tar'))).stderr).toContain('in use');

  const copy = { DATA_DIR: newDataDir() };
  expect(await command(copy, 'restore', archive('whole.tar'))).toMatchObject({
    code: 0,
    stderr: '',
  });
  const restored = (await ServerProcess.start(copy)).client(token);
  expect(await restored.list('/lines')).toMatchObject([{ trunk: { host: 'sip.example' } }]);
  expect(await (await fetch(restored.url + upload.body.url)).text()).toBe('Kept');
});

it("leaves the operator's own key out, and names what stops a restore", async () => {
  const original = await newInstallation();
  await command(original, 'backup', archive('keyless.tar'));
  const { SECRET_KEY, ...target } = await newInstallation();
  writeFileSync(archive('junk.tar'), 'not a backup');

  expect((await command(target, 'restore', archive('junk.tar'))).stderr).toContain(
    'cannot be read as a backup',
  );
  expect((await command(target, 'restore', archive('keyless.tar'))).stderr).toContain(
    'Set SECRET_KEY',
  );
  expect(await command({ ...target, SECRET_KEY }, 'restore', archive('keyless.tar'))).toMatchObject(
    { code: 0, stderr: '' },
  );
});

it('keeps the files of its snapshot from being swept while it copies them', async () => {
  const server = new TestServer();
  await server.start();
  try {
    const { admin } = await server.company();
    const upload = () => admin.request('post', '/files?name=a.txt').type('text/plain').send('Kept');
    const { id } = (await upload()).body;
    await upload();
    const stored = async () => (await server.database.pool.query('select from files')).rowCount;
    // The backup waits at the first file for as long as this pipe stays open.
    const path = join(server.environment.DATA_DIR, 'files', id.slice(-2), id);
    rmSync(path);
    execFileSync('mkfifo', [path]);

    const backup = command(server.environment, 'backup', archive('swept.tar'));
    const pipe = await open(path, 'w');
    await server.advance(8 * DAY);
    await pipe.close();

    expect(await backup).toMatchObject({ code: 0, stdout: expect.stringContaining('2 files') });
    await server.advance(0);
    expect(await stored()).toBe(0);
  } finally {
    await server.stop();
  }
});
