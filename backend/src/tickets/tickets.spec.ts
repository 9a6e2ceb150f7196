import { randomUUID } from 'node:crypto';
import { useServer } from '../testing/test-server';
import { edit, eventsOf, note, noticesOf, ticketOf, titles } from './testing/ticket-calls';

const server = useServer();

const refusal = async (client, method, path, body, status = 422) =>
  (await client.request(method, path, body).expect(status)).body;

describe('working a ticket', () => {
  it('needs only a title, and numbers each organisation from 1 without gaps', async () => {
    const { admin } = await server.company();
    expect(await admin.list('/tickets')).toEqual([]);
    await refusal(admin, 'post', '/tickets', { title: 'Refused', assigneeId: randomUUID() });
    const made = await Promise.all([...'abcdef'].map((title) => admin.post('/tickets', { title })));
    expect(made.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
    expect(made[0]).toMatchObject({ status: 'open', priority: 'normal', version: 1 });
    expect(await ticketOf(admin, made[0])).toEqual(made[0]);
  });

  it('stores concurrent copies of a ticket and of a comment once', async () => {
    const { admin } = await server.company();
    const clientId = randomUUID();
    const fourTimes = (call) => Promise.all([1, 2, 3, 4].map(call));
    const copies = await fourTimes(() => admin.post('/tickets', { title: 'Once', clientId }));
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    await fourTimes(() => note(admin, copies[0], 'Once', { clientId }));
    expect((await eventsOf(admin, copies[0])).map(({ kind }) => kind)).toEqual([
      'created',
      'comment',
    ]);
  });

  it('records every change with who made it, and sends it to the socket', async () => {
    const { admin, hire } = await server.company();
    const agent = await hire();
    const socket = await agent.connect();
    const ticket = await admin.post('/tickets', { title: 'Printer' });
    await edit(admin, ticket, { status: 'pending', assigneeId: agent.id, tags: ['VIP'] });

    const [, change, status] = await eventsOf(agent, ticket);
    expect(change.changes).toEqual([
      { field: 'assigneeId', from: null, to: agent.id },
      { field: 'tags', from: [], to: ['vip'] },
    ]);
    expect(status).toMatchObject({ kind: 'status', actorId: admin.id, text: 'open → pending' });
    const live = await socket.next('ticket.updated', ({ ticket }) => ticket.version === 2);
    expect(live.events).toEqual([change, status]);
    expect(await noticesOf(agent)).toEqual(['ticket_assigned', 'ticket_status']);
    expect(await noticesOf(admin)).toEqual([]);
  });

  it('lets one of two edits of the same version win', async () => {
    const { admin } = await server.company();
    const { id, version } = await admin.post('/tickets', { title: 'Draft' });
    await note(admin, { id }, 'A comment is no edit');
    const answers = await Promise.all(
      ['A', 'B'].map((title) => admin.request('patch', `/tickets/${id}`, { title, version })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('names the cause of bad input', async () => {
    const { admin, hire } = await server.company();
    const gone = await hire({ name: 'Gone' });
    const held = await admin.post('/tickets', { title: 'Held', assigneeId: gone.id });
    await admin.patch(`/employees/${gone.id}`, { active: false });
    expect((await ticketOf(admin, held)).assigneeId).toBeNull();

    const path = `/tickets/${held.id}`;
    expect((await refusal(admin, 'post', '/tickets', { title: '  ' })).fields).toHaveProperty(
      'title',
    );
    expect((await refusal(admin, 'patch', path, { assigneeId: gone.id })).code).toBe(
      'employee_disabled',
    );
    await edit(admin, held, { status: 'closed' });
    expect((await refusal(admin, 'patch', path, { status: 'open' })).code).toBe('ticket_closed');
  });

  it("hides another department's ticket until one is mentioned in it", async () => {
    const { admin, hire } = await server.company();
    const billing = await admin.post('/departments', { name: 'Billing' });
    const agent = await hire();
    const socket = await agent.connect();
    const ticket = await admin.post('/tickets', { title: 'Salary refund' });
    await edit(admin, ticket, { departmentId: billing.id });
    await socket.next('ticket.removed');
    await note(admin, ticket, 'Secret');

    await agent.request('get', `/tickets/${ticket.id}/events`).expect(404);
    expect(await titles(agent, 'q=salary')).toEqual([]);
    expect((await agent.get('/tickets/similar?title=Salary+refund')).duplicates).toEqual([]);
    expect((await agent.get('/tickets/counts')).views.all).toBe(0);
    await socket.flush();
    expect(JSON.stringify(socket.frames)).not.toContain('Secret');

    await note(admin, ticket, '@Agent please look', { mentionIds: [agent.id] });
    expect(await titles(agent, 'q=salary')).toEqual(['Salary refund']);
    expect(await noticesOf(agent)).toEqual(['ticket_mention']);
  });

  it('keeps attachments, and tells followers of comments', async () => {
    const { admin, hire } = await server.company();
    const follower = await hire();
    const ticket = await admin.post('/tickets', { title: 'Logs' });
    await follower.put(`/tickets/${ticket.id}/follow`);
    const upload = admin.request('post', '/files?name=trace.txt').type('text/plain').send('boom');
    const { attachments } = await note(admin, ticket, 'See', {
      attachmentIds: [(await upload).body.id],
    });
    expect(await (await fetch(server.url + attachments[0].url)).text()).toBe('boom');
    expect(await noticesOf(follower)).toEqual(['ticket_comment']);
  });
});

describe('merges and links', () => {
  it('carries history and later comments along a chain, and refuses circles', async () => {
    const { admin } = await server.company();
    const a = await admin.post('/tickets', { title: 'A', description: 'Kettle', tags: ['x'] });
    const b = await admin.post('/tickets', { title: 'B' });
    const c = await admin.post('/tickets', { title: 'C' });
    const merge = (from, into) =>
      admin.request('post', `/tickets/${from.id}/merge`, { intoId: into.id });
    await note(admin, a, 'Early');
    expect((await merge(a, a).expect(422)).body.code).toBe('merge_into_itself');
    await merge(a, b).expect(200);
    await merge(b, c).expect(200);
    expect((await merge(c, a).expect(422)).body.code).toBe('merge_circle');
    await note(admin, a, 'Late');

    const comments = (await eventsOf(admin, c)).filter(({ kind }) => kind === 'comment');
    expect(comments.map(({ text, fromNumber }) => [text, fromNumber])).toEqual([
      ['Early', a.number],
      ['Late', undefined],
    ]);
    expect(await ticketOf(admin, a)).toMatchObject({ status: 'closed', mergedIntoId: b.id });
    expect(await titles(admin, 'q=kettle early&tag=x&status=open')).toEqual(['C']);
  });

  it('links both ways, and unlinks', async () => {
    const { admin } = await server.company();
    const a = await admin.post('/tickets', { title: 'A' });
    const b = await admin.post('/tickets', { title: 'B' });
    const linksOf = async ({ id }) => (await admin.get(`/tickets/${id}/context`)).links;
    await admin.post(`/tickets/${a.id}/links`, { ticketId: b.id });
    expect(await linksOf(b)).toMatchObject([{ id: a.id, relation: 'related' }]);
    await admin.delete(`/tickets/${b.id}/links/${a.id}`);
    expect(await linksOf(a)).toEqual([]);
  });
});
