/** The built program itself, as an operator runs it. Build first: npm run build -w backend. */
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { eventually } from '../testing/eventually';
import { command, newDataDir, ServerProcess } from '../testing/program';
import { newInstallation } from '../testing/test-database';

jest.setTimeout(120_000);
afterEach(() => ServerProcess.stopAll());

const COMPANY = ['--name', 'Acme', '--code', 'acme', '--admin-email', 'ana@example.com'];

describe('contact-center start', () => {
  it('runs its own database, adopts it after kill -9, revives it, and stops it with itself', async () => {
    const environment = { DATA_DIR: newDataDir() };
    const killed = await ServerProcess.start(environment);
    const [, setupToken] = await killed.printed(/setup\?token=(\S+)/);
    const company = {
      name: 'Acme',
      code: 'acme',
      country: 'US',
      timeZone: 'UTC',
      adminName: 'Ana',
      adminEmail: 'ana@example.com',
    };
    await killed
      .client()
      .request('post', '/setup', { ...company, setupToken: 'guess' })
      .expect(403);
    await killed.client().post('/setup', { ...company, setupToken });
    await killed
      .client()
      .request('post', '/setup', { ...company, code: 'again', setupToken })
      .expect(403);
    await killed.stop('SIGKILL');

    const server = await ServerProcess.start(environment);
    const { stdout } = await command(
      environment,
      'token',
      '--org',
      'acme',
      '--email',
      'Ana@example.com',
    );
    expect(await server.client(stdout.trim()).get('/me')).toMatchObject({
      name: 'Ana',
      role: 'admin',
    });
    expect(server.output).not.toContain('setup?token');

    const pidFile = join(environment.DATA_DIR, 'postgres/data/postmaster.pid');
    const postmaster = () => parseInt(readFileSync(pidFile, 'utf8'));
    const crashed = postmaster();
    process.kill(crashed, 'SIGQUIT');
    await eventually(() => expect(postmaster()).not.toBe(crashed));
    await eventually(() => server.client(stdout.trim()).get('/me'));

    expect(await server.stop()).toBe(0);
    expect(existsSync(pidFile)).toBe(false);
  });

  it('resumes a job that a killed process had taken', async () => {
    const environment = await newInstallation();
    await command(environment, 'org', 'create', ...COMPANY);
    const killed = await ServerProcess.start(environment);
    const database = new Client(environment.DATABASE_URL);
    await database.connect();
    const [{ id: channelId }] = (await database.query('select id from channels')).rows;
    const { token } = await killed.client().post('/widget/visitors', { channelId });
    const pending = async () =>
      (await database.query('select from conversations where follow_up_seq is not null')).rowCount;

    // Holding the conversation's row keeps its follow-up job in mid-run.
    const holder = new Client(environment.DATABASE_URL);
    await holder.connect();
    await eventually(async () => {
      await holder.query('rollback');
      await killed
        .client(token)
        .post('/widget/messages', { clientId: randomUUID(), body: 'Hello' });
      await holder.query('begin');
      expect(
        (await holder.query('select from conversations where follow_up_seq is not null for update'))
          .rowCount,
      ).toBe(1);
    });
    await eventually(async () => {
      const taken = `select from graphile_worker.jobs where task_identifier = 'conversation.follow-up' and locked_by is not null`;
      expect((await database.query(taken)).rowCount).toBe(1);
    });
    await killed.stop('SIGKILL');
    await holder.end();
    expect(await pending()).toBe(1);

    await ServerProcess.start(environment);
    await eventually(async () => expect(await pending()).toBe(0));
    await database.end();
  });

  it('says in one line what the operator must fix', async () => {
    const environment = await newInstallation();
    const { port } = await ServerProcess.start(environment);
    const cases = [
      [{ PORT: port }, /^Port \d+ is already in use/],
      [{ PORT: 'eighty' }, /^Bad setting PORT/],
      [{ DATABASE_URL: `${environment.DATABASE_URL}_missing` }, /^Cannot reach the database/],
      [{ SECRET_KEY: 'another key, also of at least 32 characters' }, /^SECRET_KEY is not the key/],
    ] as const;
    for (const [change, line] of cases) {
      const { code, stderr } = await command({ ...environment, PORT: '0', ...change }, 'start');
      expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(line)]]);
    }
  });

  it('serves the sample company apart from the real data, with a link for each role', async () => {
    const environment = { ...(await newInstallation()), DATA_DIR: newDataDir() };
    mkdirSync(environment.DATA_DIR, { mode: 0o700 });
    const server = await ServerProcess.start(environment, '--demo');
    for (const role of ['agent', 'supervisor', 'admin']) {
      const [, linkToken] = await server.printed(new RegExp(`${role} +http\\S+link=(\\S+)`));
      expect((await server.client().post('/auth/link', { linkToken })).me.role).toBe(role);
    }
    expect(await server.client().get('/health')).toMatchObject({ demo: true });
    const real = await command(
      environment,
      'token',
      '--org',
      'sample',
      '--email',
      'admin@sample.example',
    );
    expect(real.stderr).toContain('has no employee');
  });
});
