import { DAY, MINUTE } from '../../platform/clock';
import { withConnection } from '../../platform/database/connection';
import { eventually } from '../../testing/eventually';
import { ServerProcess } from '../../testing/program';
import { TestServer, useServer } from '../../testing/test-server';
import { edit, eventsOf, note, noticesOf, reply, ticketOf } from '../testing/ticket-calls';
import { TicketTimers } from './ticket-timers';

const server = useServer();
afterAll(() => ServerProcess.stopAll());

/** Makes a server process run its ten-second sweeps at once. */
const SWEEP_SOON = `--import=data:text/javascript,${encodeURIComponent(`const every = setInterval;
  globalThis.setInterval = (work, wait) => every(work, wait === 10000 ? 100 : wait);`)}`;

async function companyWithPolicy(policy) {
  const company = await server.company();
  await company.admin.post('/sla-policies', { name: 'Standard', ...policy });
  return company;
}

const alertsOf = async (client, ticket) =>
  (await eventsOf(client, ticket)).flatMap(({ alert }) => alert ?? []);

describe('SLA', () => {
  it('warns and escalates exactly once, also when a newly started server sweeps too', async () => {
    const { admin, hire } = await companyWithPolicy({ firstResponseMinutes: 100 });
    const [agent, supervisor] = [await hire(), await hire({ role: 'supervisor' })];
    const ticket = await agent.post('/tickets', { title: 'Slow', assigneeId: agent.id });
    await server.advance(79 * MINUTE);
    expect(await alertsOf(admin, ticket)).toEqual([]);
    await server.advance(2 * MINUTE);
    expect(await noticesOf(agent)).toEqual(['ticket_sla_warning']);
    expect(await noticesOf(supervisor)).toEqual([]);

    const second = new TestServer({ environment: server.environment });
    await second.start();
    second.clock.shift = server.clock.shift += 20 * MINUTE;
    await Promise.all([server, second].map(({ app }) => app.get(TicketTimers).sweep()));
    await second.stop();
    await server.advance(DAY);
    expect(await alertsOf(admin, ticket)).toEqual([
      'first_response_warning',
      'first_response_breach',
    ]);
    expect(await noticesOf(supervisor)).toEqual(['ticket_sla_breach']);
  });

  it('sends an alert once when the server is killed in the middle of sending it', async () => {
    const { admin } = await companyWithPolicy({ firstResponseMinutes: 60, warningPercent: 50 });
    const ticket = await admin.post('/tickets', { title: 'Slow', assigneeId: admin.id });
    await server.stop();

    await withConnection(server.environment.DATABASE_URL, async (database) => {
      await database.query(
        `update tickets set timer_at = now(), first_response_warn_at = now() where id = $1`,
        [ticket.id],
      );
      // The alert is written to the ticket first, and then waits here to notify.
      await database.query('begin; lock notifications in share mode');
      const doomed = await ServerProcess.start({ ...server.environment, NODE_OPTIONS: SWEEP_SOON });
      await eventually(async () => {
        const { rows } =
          await database.query(`select from pg_locks waiting join pg_locks held using (pid)
          where not waiting.granted and waiting.relation = 'notifications'::regclass
            and held.relation = 'ticket_events'::regclass
            and held.database = (select oid from pg_database where datname = current_database())`);
        expect(rows).not.toEqual([]);
      });
      await doomed.stop('SIGKILL');
    });

    await server.start();
    await server.advance(MINUTE);
    await server.advance(MINUTE);
    const again = await server.signIn(admin.id);
    expect(await alertsOf(again, ticket)).toEqual(['first_response_warning']);
    expect(await noticesOf(again)).toEqual(['ticket_sla_warning']);
  }, 120_000);

  it('counts a public reply as the first response, and a note not', async () => {
    const { admin } = await companyWithPolicy({ firstResponseMinutes: 60 });
    const ticket = await admin.post('/tickets', { title: 'Hello' });
    await note(admin, ticket, 'Looking');
    expect((await ticketOf(admin, ticket)).sla.firstResponse.state).toBe('running');
    await reply(admin, ticket, 'Hello');
    await server.advance(DAY);
    expect((await ticketOf(admin, ticket)).sla.firstResponse.state).toBe('met');
  });

  it('stops the resolution clock while pending, and follows a change of priority', async () => {
    const { admin } = await companyWithPolicy({ resolutionMinutes: 600 });
    await admin.post('/sla-policies', {
      name: 'Urgent',
      priority: 'urgent',
      resolutionMinutes: 120,
    });
    const ticket = await admin.post('/tickets', { title: 'Waits' });
    const minutesLeft = ({ deadlineAt }) =>
      Math.round((+new Date(deadlineAt) - +server.clock.now()) / MINUTE);
    await server.advance(30 * MINUTE);
    expect((await edit(admin, ticket, { status: 'pending' })).sla.resolution.state).toBe('paused');
    await server.advance(2 * DAY);
    expect(minutesLeft(await edit(admin, ticket, { status: 'open' }))).toBe(570);
    expect(minutesLeft(await edit(admin, ticket, { priority: 'urgent' }))).toBe(90);
    expect(await alertsOf(admin, ticket)).toEqual([]);
  });

  it("counts on the organisation's business hours, unless the policy says otherwise", async () => {
    const { admin } = await companyWithPolicy({ resolutionMinutes: 30 });
    const urgent = { name: 'Urgent', priority: 'urgent', resolutionMinutes: 30 };
    await admin.post('/sla-policies', { ...urgent, aroundTheClock: true });
    const opening = server.clock.in(3 * DAY);
    const shifts = [{ weekday: opening.getUTCDay() || 7, opens: '09:00', closes: '17:00' }];
    await admin.patch('/routing', {
      hours: { schedule: { timeZone: 'UTC', shifts, holidays: [] } },
    });

    const normal = await admin.post('/tickets', { title: 'Waits for opening' });
    expect(normal.deadlineAt).toBe(`${opening.toISOString().slice(0, 10)}T09:30:00.000Z`);
    const { deadlineAt, createdAt } = await admin.post('/tickets', {
      title: 'Now',
      priority: 'urgent',
    });
    expect(Date.parse(deadlineAt) - Date.parse(createdAt)).toBe(30 * MINUTE);
  });

  describe('after a change of policy', () => {
    const minutesAllowed = ({ dueAt }, { createdAt }) =>
      Math.round((Date.parse(dueAt) - Date.parse(createdAt)) / MINUTE);

    async function company(targets) {
      const { admin } = await server.company();
      const { id } = await admin.post('/sla-policies', { name: 'Standard', ...targets });
      const setPolicy = async (changed) => {
        await admin.put(`/sla-policies/${id}`, { name: 'Standard', ...changed });
        await server.settle();
      };
      return { admin, id, setPolicy };
    }

    it('retimes unsettled tickets, and leaves finished clocks and other policies alone', async () => {
      const { admin, id, setPolicy } = await company({ firstResponseMinutes: 60 });
      await admin.post('/sla-policies', {
        name: 'Urgent',
        priority: 'urgent',
        firstResponseMinutes: 10,
      });
      const [waiting, answered, urgent] = await Promise.all(
        ['normal', 'normal', 'urgent'].map((priority) =>
          admin.post('/tickets', { title: 'A', priority }),
        ),
      );
      await server.advance(50 * MINUTE);
      await reply(admin, answered, 'Hello');

      await setPolicy({ firstResponseMinutes: 100, resolutionMinutes: 500 });
      const { sla } = await ticketOf(admin, waiting);
      expect(minutesAllowed(sla.firstResponse, waiting)).toBe(100);
      expect(minutesAllowed(sla.resolution, waiting)).toBe(500);
      expect((await ticketOf(admin, urgent)).sla).toMatchObject({
        firstResponse: { state: 'breached' },
        resolution: null,
      });
      await server.advance(31 * MINUTE);
      expect(await alertsOf(admin, waiting)).toEqual(Array(2).fill('first_response_warning'));

      await admin.delete(`/sla-policies/${id}`);
      await server.settle();
      expect((await ticketOf(admin, waiting)).deadlineAt).toBeNull();
      expect((await ticketOf(admin, answered)).sla.firstResponse.state).toBe('met');
    });

    it('sends no alert for targets moved into the past, and lets a mistake be undone', async () => {
      const { admin, setPolicy } = await company({ resolutionMinutes: 600 });
      const [running, paused] = [
        await admin.post('/tickets', { title: 'Runs' }),
        await admin.post('/tickets', { title: 'Waits' }),
      ];
      await server.advance(30 * MINUTE);
      await edit(admin, paused, { status: 'pending' });
      const states = () =>
        Promise.all(
          [running, paused].map(async (one) => (await ticketOf(admin, one)).sla.resolution.state),
        );

      await setPolicy({ resolutionMinutes: 6 });
      await server.advance(MINUTE);
      expect(await states()).toEqual(['breached', 'breached']);
      expect(await noticesOf(admin)).toEqual([]);

      await setPolicy({ resolutionMinutes: 60 });
      expect(await states()).toEqual(['running', 'paused']);
      await server.advance(30 * MINUTE);
      expect(await alertsOf(admin, running)).toEqual(['resolution_warning', 'resolution_breach']);
    });

    it('reaches a backlog of more than one batch', async () => {
      const { admin } = await server.company();
      await Promise.all(
        Array.from({ length: 101 }, () => admin.post('/tickets', { title: 'Old' })),
      );
      await admin.post('/sla-policies', { name: 'First', resolutionMinutes: 30 });
      await server.settle();
      expect((await admin.get('/tickets/counts')).views.due_soon).toBe(101);
    });
  });

  it('closes a resolved ticket after the set time', async () => {
    const { admin } = await server.company();
    const ticket = await admin.post('/tickets', { title: 'Done', status: 'resolved' });
    await server.advance(3 * DAY);
    expect((await ticketOf(admin, ticket)).status).toBe('resolved');
    await admin.patch('/ticket-settings', { autoCloseDays: 2 });
    await server.advance(MINUTE);
    expect((await ticketOf(admin, ticket)).status).toBe('closed');
  });
});
