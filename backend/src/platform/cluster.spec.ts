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
