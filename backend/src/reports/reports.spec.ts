import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { conversations } from '../conversations/conversations.tables';
import { DAY, HOUR, MINUTE } from '../platform/clock';
import { ratings } from '../routing/routing.tables';
import { useServer } from '../testing/test-server';
import { addCustomer, edit, reply } from '../tickets/testing/ticket-calls';
import { periodOf } from './period';

const server = useServer();
const minutes = (seconds: number) => Math.round(seconds / 60);

describe('a period', () => {
  it('has a 23-hour day when the clocks go forward', () => {
    const day = '2027-03-28';
    const { start, end } = periodOf({ from: day, to: day }, 'Europe/Berlin', new Date());
    expect(+end - +start).toBe(23 * HOUR);
  });

  it('holds the present and as many days as were asked for', () => {
    const now = fc.date({ min: new Date('2020'), max: new Date('2030'), noInvalidDate: true });
    const zone = fc.constantFrom('America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati');
    fc.assert(
      fc.property(now, zone, fc.integer({ min: 1, max: 60 }), (now, zone, days) => {
        const period = periodOf({ days }, zone, now);
        expect(new Set(period.days).size).toBe(days);
        expect(period.start <= now && now < period.end).toBe(true);
      }),
    );
  });

  it.each(['from=2027-02-01&to=2027-01-01', 'from=2020-01-01', 'from=2027-02-30'])(
    'refuses %s',
    async (query) => {
      const { admin } = await server.company();
      await admin.request('get', `/reports/tickets?${query}`).expect(422, /"from"/);
    },
  );
});

it("reports conversations on the organisation's clock, within what the reader sees", async () => {
  const company = await server.company({ timeZone: 'Asia/Shanghai' });
  const { admin } = company;
  const agent = await company.hire({ name: 'Mei' });
  const sales = await admin.post('/departments', { name: 'Sales' });
  const billing = await admin.post('/departments', { name: 'Billing' });
  const at = (minute: number) => new Date(Date.parse('2026-03-01T17:00:00Z') + minute * MINUTE);
  const served = { assigneeId: agent.id, firstQueuedAt: at(1) };
  const histories: any[] = [
    { ...served, firstResponseAt: at(2), closedAt: at(10), departmentId: sales.id },
    { ...served, firstResponseAt: at(4), closedAt: at(30), startedWithBot: true },
    { firstQueuedAt: null, closedAt: at(500), startedWithBot: true },
  ];
  histories[1].handoff = { reason: 'upset' };
  for (const history of histories) {
    await (await company.visitor()).say('Hello');
    await server.settle();
    const [{ id }] = await admin.list('/conversations?view=queue');
    const { db } = server.database;
    const values = { ...history, createdAt: at(0), state: 'closed' };
    await db.update(conversations).set(values).where(eq(conversations.id, id));
    const rating = { conversationId: id, orgId: company.id, score: 4, ratedAt: at(40) };
    if (history.departmentId) await db.insert(ratings).values(rating);
  }

  const path = '/reports/conversations?from=2026-03-01&to=2026-03-02';
  const report = await admin.get(path);
  expect(report).toMatchObject({
    total: { count: 3, firstResponseSeconds: 120, resolutionSeconds: 1200, averageRating: 4 },
    byDay: [{ count: 0 }, { day: '2026-03-02', count: 3 }],
    byChannel: [{ type: 'web', count: 3 }],
    botResolutionRate: 0.5,
    handoffs: [{ reason: 'upset', count: 1 }],
    ratings: [0, 0, 0, 1, 0],
    byAgent: [{ name: 'Mei', count: 2 }, { name: null }],
    byDepartment: [{ count: 2 }, { name: 'Sales', firstResponseSeconds: 60 }],
  });
  expect(report.byHour[1]).toBe(3);
  expect((await admin.get(`${path}&departmentId=${sales.id}`)).total.count).toBe(1);
  const outsider = await company.hire({ role: 'supervisor', departmentId: billing.id });
  expect((await outsider.get(path)).total).toMatchObject({ count: 2, averageRating: null });
  await agent.request('get', path).expect(403);
});

it('reports what happened to tickets', async () => {
  const company = await server.company();
  const { admin } = company;
  const policy = { name: 'All', firstResponseMinutes: 30, aroundTheClock: true };
  await admin.post('/sla-policies', policy);
  const { id: customerId } = await addCustomer(server, company, 'Ana', 'ana@example.com');
  const open = (title) => admin.post('/tickets', { title, customerId });
  const [solved, reopened, merged] = [await open('a'), await open('b'), await open('c')];
  await open('ignored');
  await admin.post(`/tickets/${merged.id}/merge`, { intoId: solved.id });
  await server.advance(10 * MINUTE);
  for (const ticket of [solved, reopened]) await reply(admin, ticket, 'On it');
  await server.advance(10 * MINUTE);
  for (const ticket of [solved, reopened]) await edit(admin, ticket, { status: 'resolved' });
  await edit(admin, reopened, { status: 'open' });
  await server.advance(2 * DAY);

  const { total, byDay, backlogByAge } = await admin.get('/reports/tickets?days=7');
  expect(total).toMatchObject({ count: 3, slaMetRate: 2 / 3, reopenRate: 0.5 });
  expect([total.firstResponseSeconds, total.resolutionSeconds].map(minutes)).toEqual([10, 20]);
  const sum = (name) => byDay.reduce((sum, day) => sum + day[name], 0);
  expect([byDay.length, sum('created'), sum('resolved')]).toEqual([7, 3, 1]);
  expect(backlogByAge).toEqual([0, 2, 0, 0, 0]);
});
