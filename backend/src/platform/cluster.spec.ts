import { eventually } from '../testing/eventually';
import { TestServer, useServer } from '../testing/test-server';
import { Leases } from './jobs/leases';

const first = useServer();
let second: TestServer;
beforeEach(async () => {
  second = new TestServer({ environment: first.environment });
  await second.start();
});
afterEach(() => second.stop());

describe('two servers on one database', () => {
  it('pass on events larger than one NOTIFY, and revocations', async () => {
    const company = await first.company();
    const agent = await company.hire();
    const socket = await second.client(agent.token).connect();

    const body = '长😀'.repeat(3000);
    await (await company.visitor()).say(body);
    expect((await socket.next('message.new')).body).toBe(body);

    await company.admin.patch(`/employees/${agent.id}`, { active: false });
    expect(await socket.closed).toBe(4401);
  });

  it('give a duty to one of them, and hand it over', async () => {
    const log = [];
    const seek = (server: TestServer, name: string) =>
      server.app
        .get(Leases)
        .seek('mailbox', { start: () => log.push(`+${name}`), stop: () => log.push(`-${name}`) });
    seek(second, 'second');
    await eventually(() => expect(log).toEqual(['+second']));
    seek(first, 'first');
    await second.app.get(Leases).withdraw('mailbox');
    await eventually(() => expect(log).toEqual(['+second', '-second', '+first']));
  });

  it('have sockets refetch when the link between them was lost', async () => {
    const { admin } = await first.company();
    const socket = await second.client(admin.token).connect();
    await first.database.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ~* '^(listen contact_center|select pg_notify)'`);
    expect(await socket.closed).toBe(4409);
  });
});

it('frees the jobs of a runner that lost its connections, and goes on running jobs', async () => {
  await second.stop();
  const { pool } = first.database;
  const heartbeat =
    "select substr(name, 8) id from leases where name like 'worker:%' and expires_at > now()";
  const { id } = await eventually(async () => {
    const { rows } = await pool.query(heartbeat);
    expect(rows).toHaveLength(1);
    return rows[0];
  });
  // A job as it is left when the answer to its fetch is lost.
  await pool.query(`begin;
    select graphile_worker.add_job('mail.send', '{"to": "a@example.com", "subject": "Stranded", "text": ""}');
    update graphile_worker._private_jobs set locked_by = '${id}', locked_at = now() where payload->>'subject' = 'Stranded';
    commit`);
  await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ~* '^listen "jobs'`);

  await eventually(() => expect(first.printed.join()).toContain('Stranded'));
});
