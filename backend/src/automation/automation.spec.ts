import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '../platform/clock';
import { eventually } from '../testing/eventually';
import { useServer } from '../testing/test-server';
import { useReceiver } from '../testing/webhook-receiver';
import { addCustomer, edit, eventsOf, note, noticesOf } from '../tickets/testing/ticket-calls';
import { pageOf, ticketOf } from '../tickets/testing/ticket-calls';

const receiver = useReceiver();
const server = useServer({ environment: { ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32' } });

const when = (field, operator, value?) => ({ field, operator, value });

async function desk() {
  const company = await server.company();
  const { admin } = company;
  const { id: customerId } = await addCustomer(server, company, 'Ana Silva', 'ana@example.com');
  const open = (title = 'Broken', more = {}) =>
    admin.post('/tickets', { title, customerId, ...more });
  const rule = (trigger, conditions, actions, more = {}) =>
    admin.post('/ticket-rules', { name: 'Rule', trigger, conditions, actions, ...more });
  const byRules = async (ticket) =>
    (await eventsOf(admin, ticket)).filter(({ actorKind }) => actorKind === 'rule');
  return { ...company, open, rule, byRules };
}

describe('a macro', () => {
  it('changes, replies and closes as the agent, once for one client id', async () => {
    const { admin, hire, open } = await desk();
    const agent = await hire({ name: 'Mei' });
    const actions = [
      { type: 'status', value: 'closed' },
      { type: 'assign', target: 'me' },
      { type: 'reply', value: 'Hi {first_name}, #{number} "{title}" is done. {agent}' },
    ];
    await agent.request('post', '/macros', { name: 'Done', actions }).expect(403);
    const macro = await admin.post('/macros', { name: 'Done', actions });
    const ticket = await open('My {agent}');
    const run = { ticketId: ticket.id, clientId: randomUUID() };
    for (let times = 0; times < 2; times++) {
      const after = await agent.post(`/macros/${macro.id}/run`, run);
      expect(after).toMatchObject({ status: 'closed', assigneeId: agent.id });
    }
    expect((await eventsOf(admin, ticket)).filter(({ kind }) => kind === 'comment')).toMatchObject([
      { text: 'Hi Ana, #1 "My {agent}" is done. Mei', public: true, macro: 'Done' },
    ]);
  });

  it('does nothing if the ticket refuses a part, or is hidden', async () => {
    const { admin, hire, open } = await desk();
    await admin.post('/ticket-fields', { label: 'Cause', type: 'text', requiredToResolve: true });
    const actions = [
      { type: 'note', value: 'Fixed' },
      { type: 'status', value: 'resolved' },
    ];
    const path = `/macros/${(await admin.post('/macros', { name: 'Fix', actions })).id}/run`;
    const { id: departmentId } = await admin.post('/departments', { name: 'Legal' });
    const ticket = await open('Private', { departmentId });
    await admin.request('post', path, { ticketId: ticket.id }).expect(422, /Cause/);
    await (await hire()).request('post', path, { ticketId: ticket.id }).expect(404);
    expect((await ticketOf(admin, ticket)).revision).toBe(ticket.revision);
  });
});

describe('rules', () => {
  it('run in their order on creation, and show on the timeline', async () => {
    const { admin, open, rule, byRules } = await desk();
    const tag = await rule(
      'created',
      [when('priority', 'at_least', 'high')],
      [{ type: 'add_tags', value: 'Hot' }],
    );
    const raise = await rule(
      'created',
      [when('title', 'contains', 'refund, 退款')],
      [{ type: 'priority', value: 'urgent' }],
      { name: 'Refunds' },
    );
    expect(await open('我要退款')).toMatchObject({ priority: 'urgent', tags: [] });
    await admin.post('/ticket-rules/order', { ids: [raise.id, tag.id] });
    const ticket = await open('Refund please');
    expect(ticket).toMatchObject({ priority: 'urgent', tags: ['hot'] });
    expect((await byRules(ticket)).map(({ actorName }) => actorName)).toEqual(['Refunds', 'Rule']);
    await admin.put(`/ticket-rules/${raise.id}`, { ...raise, enabled: false });
    expect((await open('Refund')).priority).toBe('normal');
  });

  it('do not set each other off', async () => {
    const { admin, open, rule, byRules } = await desk();
    await rule('updated', [when('priority', 'is', 'low')], [{ type: 'priority', value: 'high' }]);
    await rule('updated', [when('priority', 'is', 'high')], [{ type: 'priority', value: 'low' }]);
    const ticket = await open();
    await edit(admin, ticket, { priority: 'low' });
    expect(await byRules(ticket)).toHaveLength(2);
  });

  it("assign in turn among a department's agents", async () => {
    const { admin, hire, open, rule } = await desk();
    const { id: departmentId } = await admin.post('/departments', { name: 'Billing' });
    const team = [await hire({ departmentId }), await hire({ departmentId })];
    await hire();
    await rule(
      'created',
      [],
      [{ type: 'department', target: departmentId }, { type: 'round_robin' }],
    );
    const assigned = [];
    for (let count = 0; count < 4; count++) assigned.push((await open()).assigneeId);
    expect(assigned.slice(0, 2).sort()).toEqual(team.map(({ id }) => id).sort());
    expect(assigned.slice(2)).toEqual(assigned.slice(0, 2));
    expect(await noticesOf(team[0])).toEqual(['ticket_assigned', 'ticket_assigned']);
  });

  it("leave the person's change standing when refused, and say why", async () => {
    const { admin, hire, open, rule } = await desk();
    const gone = await hire({ name: 'Lee' });
    await rule('created', [], [{ type: 'assign', target: gone.id }]);
    await admin.patch(`/employees/${gone.id}`, { active: false });
    expect((await open()).assigneeId).toBeNull();
    expect((await admin.list('/ticket-rules'))[0].lastError).toMatch(/Lee.*disabled/);
  });

  it('answer a customer at most once an hour, which is no first response', async () => {
    const { admin, open, rule, byRules } = await desk();
    await rule(
      'customer_replied',
      [when('comment', 'contains', 'news')],
      [{ type: 'reply', value: 'Soon' }],
    );
    const ticket = await open();
    const page = await pageOf(admin, ticket);
    const ask = () => page.post({ text: 'Any news?', clientId: randomUUID() });
    await ask();
    await ask();
    expect(await byRules(ticket)).toMatchObject([{ text: 'Soon', public: true }]);
    await server.advance(HOUR + MINUTE);
    await ask();
    expect(await byRules(ticket)).toHaveLength(2);
    expect((await ticketOf(admin, ticket)).firstRespondedAt).toBeNull();
  });

  it('call a webhook, and notify only those who may see the ticket', async () => {
    const { admin, hire, open, rule, byRules } = await desk();
    const { id: departmentId } = await admin.post('/departments', { name: 'Legal' });
    const [insider, outsider] = [await hire({ departmentId }), await hire()];
    const hook = { name: 'Pager', url: receiver.url, events: ['ticket.commented'] };
    const webhook = await admin.post('/outgoing-webhooks', hook);
    const notify = ({ id }) => ({ type: 'notify', target: id, value: 'Look' });
    await rule(
      'updated',
      [when('status', 'changed')],
      [notify(insider), notify(outsider), { type: 'webhook', target: webhook.id }],
    );
    const ticket = await open('Contract', { departmentId });
    await note(admin, ticket, 'Internal');
    await edit(admin, ticket, { status: 'closed' });
    expect([await noticesOf(insider), await noticesOf(outsider)]).toEqual([['ticket_rule'], []]);
    expect(await byRules(ticket)).toMatchObject([{ kind: 'rule' }]);
    await eventually(() =>
      expect(receiver.calls).toMatchObject([
        { json: { type: 'rule.matched', data: { ticket: { status: 'closed' } } } },
      ]),
    );
  });

  it('act once when the time has passed, and again only after a person has', async () => {
    const { admin, open, rule, byRules } = await desk();
    const old = await open();
    await server.advance(2 * HOUR);
    await rule('elapsed', [], [{ type: 'note', value: 'Idle' }], {
      anchor: 'updatedAt',
      afterMinutes: 60,
    });
    const many = await Promise.all(
      Array.from({ length: 55 }, () => admin.post('/tickets', { title: 'a' })),
    );
    await server.advance(50 * MINUTE);
    expect(await byRules(many[0])).toEqual([]);
    for (let rounds = 0; rounds < 2; rounds++) await server.advance(61 * MINUTE);
    await note(admin, many[0], 'Still on it');
    await server.advance(61 * MINUTE);
    const counts = await Promise.all(
      [old, ...many].map(async (one) => (await byRules(one)).length),
    );
    expect(counts).toEqual([0, 2, ...Array(54).fill(1)]);
  });

  it('can be tried on a ticket without touching it', async () => {
    const { admin, open } = await desk();
    const ticket = await open('Refund');
    const rule = {
      ...{ name: 'Try', trigger: 'created', match: 'any' },
      conditions: [when('title', 'contains', 'refund'), when('priority', 'is', 'low')],
      actions: [
        { type: 'reply', value: 'Never sent' },
        { type: 'status', value: 'resolved' },
      ],
    };
    const attempt = () => admin.post('/ticket-rules/try', { rule, ticketNumber: ticket.number });
    expect(await attempt()).toMatchObject({
      matches: true,
      conditions: [true, false],
      refusal: null,
    });
    await server.settle();
    expect(server.printed.join()).not.toContain('Never sent');
    expect((await ticketOf(admin, ticket)).status).toBe('open');
    await admin.post('/ticket-fields', { label: 'Cause', type: 'text', requiredToResolve: true });
    expect((await attempt()).refusal).toMatch(/Cause/);
  });

  it("refuse another organisation's employee", async () => {
    const [{ admin }, other] = [await desk(), await desk()];
    const actions = [{ type: 'notify', target: other.admin.id, value: 'Leak' }];
    const refused = admin.request('post', '/ticket-rules', {
      name: 'x',
      trigger: 'created',
      actions,
    });
    await refused.expect(422, /actions.0.target/);
  });
});
