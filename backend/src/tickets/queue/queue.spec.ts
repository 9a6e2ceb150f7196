import { TICKET_PRIORITIES } from '@contact-center/contract/tickets';
import { HOUR } from '../../platform/clock';
import { useServer } from '../../testing/test-server';
import { addCustomer, edit, note, titles } from '../testing/ticket-calls';

const server = useServer();
const inHours = (hours) => server.clock.in(hours * HOUR).toISOString();

describe('running a queue', () => {
  it('fills and counts the views and saved filters', async () => {
    const { admin, hire } = await server.company();
    const agent = await hire();
    await admin.post('/tickets', { title: 'Late', assigneeId: agent.id, dueAt: inHours(-1) });
    await admin.post('/tickets', { title: 'Soon', priority: 'high', dueAt: inHours(2) });
    await admin.post('/tickets', { title: 'Done', status: 'resolved', dueAt: inHours(-2) });
    const filter = { priority: ['high', 'urgent'] };
    const shared = await admin.post('/ticket-filters', { name: 'Hot', shared: true, filter });
    await admin.post('/ticket-filters', { name: 'Own', filter });

    expect(await titles(agent, 'view=mine')).toEqual(['Late']);
    expect(await titles(agent, 'view=unassigned')).toEqual(['Soon']);
    expect(await titles(agent, 'view=due_soon')).toEqual(['Soon']);
    expect(await titles(agent, 'view=overdue')).toEqual(['Late']);
    expect(await titles(agent, 'status=resolved,closed')).toEqual(['Done']);
    expect(await agent.get('/tickets/counts')).toEqual({
      views: { mine: 1, unassigned: 1, due_soon: 1, overdue: 1, all: 3 },
      filters: { [shared.id]: 1 },
    });
    await agent.request('delete', `/ticket-filters/${shared.id}`).expect(403);
  });

  it('pages through every sort without losing or repeating a ticket', async () => {
    const { admin } = await server.company();
    for (const n of [1, 2, 3, 4, 5]) {
      const dueAt = n % 2 ? null : inHours(10 - n);
      await admin.post('/tickets', { title: 'T', priority: TICKET_PRIORITIES[n % 4], dueAt });
    }
    const walk = async (sort, cursor = '') => {
      const { items, nextCursor } = await admin.get(`/tickets?limit=2&sort=${sort}${cursor}`);
      const rest = nextCursor ? await walk(sort, `&cursor=${nextCursor}`) : '';
      return items.map(({ number }) => number).join('') + rest;
    };
    expect(await walk('newest')).toBe('54321');
    expect(await walk('oldest')).toBe('12345');
    expect(await walk('updated')).toBe('54321');
    expect(await walk('priority')).toBe('32514');
    expect(await walk('deadline')).toBe('42135');
  });

  it('searches by number, text and customer, in Chinese too', async () => {
    const company = await server.company();
    const { admin } = company;
    const customer = await addCustomer(server, company, '王小明');
    const first = await admin.post('/tickets', { title: '申请退款失败', customerId: customer.id });
    const second = await admin.post('/tickets', { title: 'Printer 1 jams' });
    await note(admin, second, 'Ordered a roller');

    expect(await titles(admin, 'q=退款')).toEqual([first.title]);
    expect(await titles(admin, 'q=小明')).toEqual([first.title]);
    expect(await titles(admin, 'q=PRINTER roll')).toEqual([second.title]);
    expect(await titles(admin, 'q=1')).toEqual([first.title, second.title]);
    expect(await titles(admin, 'q=#1')).toEqual([first.title]);
    await edit(admin, second, { title: 'Scanner' });
    expect(await titles(admin, 'q=printer')).toEqual([]);
    expect(await titles(admin, 'q=roller')).toEqual(['Scanner']);
  });

  it('hints at duplicates and at resolved look-alikes', async () => {
    const { admin } = await server.company();
    await admin.post('/tickets', { title: 'Cannot download the invoice' });
    await admin.post('/tickets', { title: 'Invoice download fails', status: 'resolved' });
    await admin.post('/tickets', { title: 'Cannot find the office' });
    expect(await admin.get('/tickets/similar?title=invoice+will+not+download')).toMatchObject({
      duplicates: [{ number: 1 }],
      resolved: [{ number: 2 }],
    });
  });

  it('gives a result for each ticket of a bulk change', async () => {
    const { admin } = await server.company();
    const open = await admin.post('/tickets', { title: 'Open' });
    const closed = await admin.post('/tickets', { title: 'Closed', status: 'closed' });
    const changes = { ids: [closed.id, open.id], priority: 'urgent', addTags: ['outage'] };
    expect((await admin.post('/tickets/bulk', changes)).results).toMatchObject([
      { id: closed.id, error: { code: 'ticket_closed' } },
      { id: open.id, error: null },
    ]);
    expect(await titles(admin, 'tag=outage&priority=urgent')).toEqual(['Open']);
  });

  it('checks custom fields, filters by them, and asks for them before resolving', async () => {
    const { admin } = await server.company();
    const add = async (type, more = {}) =>
      (await admin.post('/ticket-fields', { label: type, type, ...more })).id;
    const cause = await add('choice', { choices: ['Bug', 'Usage'], requiredToResolve: true });
    const [amount, day, paid] = [await add('number'), await add('date'), await add('checkbox')];
    const fields = { [amount]: '90.5', [day]: '2027/3/1', [paid]: 'yes' };
    const ticket = await admin.post('/tickets', { title: 'Refund', fields });
    await admin.post('/tickets', { title: 'Other', fields: { [amount]: 100 } });
    expect(ticket.fields).toEqual({ [amount]: 90.5, [day]: '2027-03-01', [paid]: true });

    const refused = async (changes) =>
      (await admin.request('patch', `/tickets/${ticket.id}`, changes).expect(422)).body.code;
    expect(await refused({ fields: { [day]: '2027-02-30' } })).toBe('bad_field_date');
    expect(await refused({ status: 'resolved' })).toBe('required_to_resolve');
    await edit(admin, ticket, { status: 'resolved', fields: { [cause]: 'bug' } });

    expect(await titles(admin, `field=${cause}:is:Bug`)).toEqual(['Refund']);
    expect(await titles(admin, `field=${amount}:min:95`)).toEqual(['Other']);
    expect(await titles(admin, `field=${day}:max:2027-03-01`)).toEqual(['Refund']);
    expect(await titles(admin, `field=${paid}:is:false`)).toEqual(['Other']);
  });
});
