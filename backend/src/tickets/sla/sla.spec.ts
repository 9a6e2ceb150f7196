import { DAY, MINUTE } from '../../platform/clock';
import { TestServer, useServer } from '../../testing/test-server';
import { edit, eventsOf, note, noticesOf, reply, ticketOf } from '../testing/ticket-calls';
import { TicketTimers } from './ticket-timers';

const server = useServer();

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
