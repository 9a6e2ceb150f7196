import { DEFAULT_ROUTING_RULES } from '@contact-center/contract/routing';
import { randomUUID } from 'node:crypto';
import { shopWithBot } from '../bot/testing/chat';
import { eventually } from '../testing/eventually';
import { TestServer, useServer } from '../testing/test-server';
import { ClusterBus } from './events/cluster-bus';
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

  const onEither = (index: number, token: string) => [first, second][index % 2].client(token);
  const sayOnBoth = async (company, body: string, count: number) => {
    const visitors = await Promise.all(Array.from({ length: count }, () => company.visitor()));
    const write = ({ token }, index) =>
      onEither(index, token).post('/widget/messages', { clientId: randomUUID(), body });
    await Promise.all(visitors.map(write));
    await first.settle();
    return visitors;
  };

  it("keep to agents' capacity when both route at once", async () => {
    const company = await first.company();
    const rules = { ...DEFAULT_ROUTING_RULES, autoAssign: true, capacity: 3 };
    await company.admin.patch('/routing', { rules });
    const agents = [await company.hire(), await company.hire()];
    for (const [index, { token }] of agents.entries()) {
      await onEither(index, token).put('/me/status', { status: 'available' });
    }
    await sayOnBoth(company, 'Hello', 10);

    for (const agent of agents)
      expect(await agent.list('/conversations?view=mine')).toHaveLength(3);
    expect(await company.admin.list('/conversations?view=queue')).toHaveLength(4);
  });

  it('have the bot answer each question once', async () => {
    const shop = await shopWithBot(first);
    const { questions, answer } = shop.answers.Refunds;
    for (const visitor of await sayOnBoth(shop, questions[0], 6)) {
      const bodies = (await visitor.list('/widget/messages')).map(({ body }) => body);
      expect(bodies.filter((body) => body === answer)).toHaveLength(1);
    }
  });

  it('run the timers on one of them, and on the other once that has gone', async () => {
    const sweeps = [first, second].map(({ app }) => jest.spyOn(app.get(Leases), 'reap'));
    await eventually(() => expect(sweeps[0]).toHaveBeenCalled());
    expect(sweeps[1]).not.toHaveBeenCalled();

    await first.stop();
    await eventually(() => expect(sweeps[1]).toHaveBeenCalled()).finally(() => first.start());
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

it('has sockets refetch after a NOTIFY that failed', async () => {
  const { admin, visitor } = await first.company();
  const socket = await second.client(admin.token).connect();
  const listening = first.app.get(ClusterBus)['client'];
  jest.spyOn(listening, 'query').mockRejectedValueOnce(new Error('No space left') as never);
  await (await visitor()).say('Hello');
  expect(await socket.closed).toBe(4409);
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
