import { randomUUID } from 'node:crypto';
import { HOUR } from '../platform/clock';
import { ClusterBus } from '../platform/events/cluster-bus';
import { useServer } from '../testing/test-server';
import { AgentTyping } from './conversations.events';
import { Thread } from './thread.service';

const server = useServer();

/** Ana and Ben work in different departments, and Ana holds a conversation. */
async function scene() {
  const company = await server.company();
  const { admin } = company;
  const sales = await admin.post('/departments', { name: 'Sales' });
  const billing = await admin.post('/departments', { name: 'Billing' });
  const ana = await company.hire({ name: 'Ana', departmentId: sales.id });
  const ben = await company.hire({ name: 'Ben', departmentId: billing.id });
  const visitor = await company.visitor();
  const question = await visitor.say('My parcel is late');
  const id = question.conversationId;
  const path = `/conversations/${id}`;
  await admin.post(`${path}/transfer`, { assigneeId: ana.id, departmentId: sales.id });
  await server.settle();
  const thread = async () => (await admin.list(`${path}/messages`)).map(({ body }) => body);
  return { company, admin, billing, ana, ben, visitor, question, id, path, thread };
}

describe('visibility', () => {
  it("keeps another department's conversation out of lists, counts, search and sockets", async () => {
    const { ana, ben, visitor, id, path } = await scene();
    const [anas, bens] = [await ana.connect(), await ben.connect()];
    await visitor.say('Secret parcel');
    anas.send('conversation.presence', { conversationId: id, state: 'replying' });
    await anas.next('conversation.presence');
    await bens.flush();

    expect(JSON.stringify(bens.frames)).not.toContain(id);
    expect(await ben.list('/conversations?view=team')).toEqual([]);
    expect(await ben.list('/conversations?q=parcel')).toEqual([]);
    expect((await ben.get('/conversations/counts')).team).toBe(0);
    await ben.request('get', `${path}/messages`).expect(404);
  });

  it('opens it to a mentioned colleague, who is notified, while the customer sees nothing', async () => {
    const { ana, ben, visitor, id, path } = await scene();
    const socket = await ben.connect();
    await ana.reply(id, '@Ben is this paid?', { private: true, mentionIds: [ben.id] });

    await socket.next('message.new', ({ body }) => body === '@Ben is this paid?');
    expect((await socket.next('notification.new')).notification.kind).toBe('conversation_mention');
    expect((await ben.get(path)).id).toBe(id);
    expect(JSON.stringify(await visitor.list('/widget/messages'))).not.toContain('paid');
  });
});

describe('handing over', () => {
  it("moves it to a department's queue with a note, and off the former team's devices", async () => {
    const { ana, ben, billing, id, path, thread } = await scene();
    const socket = await ana.connect();
    await ana.post(`${path}/transfer`, { departmentId: billing.id, note: 'Wants a refund' });

    expect(await socket.next('conversation.removed')).toEqual({ id });
    expect(await ben.list('/conversations?view=queue')).toMatchObject([{ id, assigneeId: null }]);
    expect((await thread()).slice(-2)).toEqual([
      'Ana transferred this to Billing',
      'Wants a refund',
    ]);
  });

  it('lets only a supervisor take over, and only the assignee reply', async () => {
    const { admin, ana, id, path } = await scene();
    await expect(admin.reply(id, 'Hi')).rejects.toThrow('Ana has this conversation');
    await admin.post(`${path}/take-over`);
    await admin.reply(id, 'Hi');
    await ana.request('post', `${path}/take-over`).expect(403);
    await ana.request('post', `${path}/release`).expect(409);
    expect(await admin.post(`${path}/release`)).toMatchObject({ state: 'queued' });
  });

  it('reassigns in bulk, skips the closed, and refuses someone who cannot chat', async () => {
    const { company, admin, ben, id } = await scene();
    const closed = (await (await company.visitor()).say('Hi')).conversationId;
    await admin.post(`/conversations/${closed}/close`);
    const conversationIds = [id, closed];
    const mute = await company.hire({ imEnabled: false });

    await admin
      .request('post', '/conversations/transfer', { conversationIds, assigneeId: mute.id })
      .expect(422);
    const { items } = await admin.post('/conversations/transfer', {
      conversationIds,
      assigneeId: ben.id,
    });
    expect(items).toMatchObject([{ id, assigneeName: 'Ben' }]);
  });

  it('does not strand a customer with a bot that has no answers', async () => {
    const { ana, path } = await scene();
    const { body } = await ana.request('post', `${path}/return-to-bot`).expect(409);
    expect(body.code).toBe('bot_has_no_answers');
  });

  it('reopens a closed conversation unless a newer one has started', async () => {
    const { ana, visitor, path } = await scene();
    await ana.post(`${path}/close`);
    expect(await ana.post(`${path}/reopen`)).toMatchObject({ state: 'active', closedAt: null });
    await ana.post(`${path}/close`);
    await server.advance(49 * HOUR);
    await visitor.say('Something else');
    await ana.request('post', `${path}/reopen`).expect(409);
  });
});

describe('triage', () => {
  it('snoozes until a reply or a time, whichever is first', async () => {
    const { ana, visitor, id, path } = await scene();
    const counts = () => ana.get('/conversations/counts');
    await ana.post(`${path}/snooze`, {});
    expect(await counts()).toMatchObject({ mine: 0, snoozed: 1 });
    await visitor.say('Any news?');
    expect(await counts()).toMatchObject({ mine: 1, snoozed: 0 });

    await ana.reply(id, 'I will check');
    await ana.post(`${path}/snooze`, { until: server.clock.in(HOUR).toISOString() });
    await server.advance(HOUR + 1000);
    expect((await ana.get(path)).snoozed).toBe(false);
    await ana.request('post', `${path}/snooze`, { until: '2020-01-01T00:00:00Z' }).expect(422);
  });

  it('labels however it is typed, and filters by it', async () => {
    const { ana, id, path } = await scene();
    await ana.patch(path, { labels: ['VIP ', 'vip', 'Late  Parcel'], priority: 'high' });
    expect(await ana.list('/conversations/labels')).toEqual(['late parcel', 'vip']);
    expect(await ana.list('/conversations?label=Vip')).toMatchObject([{ id, priority: 'high' }]);
    expect(await ana.list('/conversations?label=other')).toEqual([]);
  });

  it("keeps a blocked sender's messages without reopening, until they are unblocked", async () => {
    const { ana, visitor, id, path, thread } = await scene();
    expect(await ana.post(`${path}/block`)).toMatchObject({ state: 'closed', blocked: true });
    await visitor.say('Buy now');
    expect(await ana.list('/conversations?view=queue')).toEqual([]);
    expect(await thread()).toContain('Buy now');

    await ana.post(`${path}/unblock`);
    await visitor.say('Sorry');
    expect(await ana.list('/conversations?view=queue')).toMatchObject([{ id }]);
  });
});

describe('writing', () => {
  it('sends a file alone, and quotes anything but a note to the customer', async () => {
    const { ana, question, id } = await scene();
    const { body: file } = await ana
      .request('post', '/files?name=label.txt')
      .type('text/plain')
      .send('x');
    expect(
      await ana.reply(id, '', { attachmentIds: [file.id], quoteId: question.id }),
    ).toMatchObject({
      attachments: [{ name: 'label.txt' }],
      quote: { excerpt: 'My parcel is late' },
    });
    const note = await ana.reply(id, 'Rude', { private: true });
    await expect(ana.reply(id, 'See', { quoteId: note.id })).rejects.toThrow('private_quote');
  });

  it('refuses empty and over-long texts, and keeps markup and broken Unicode as text', async () => {
    const { ana, id } = await scene();
    await expect(ana.reply(id, ' \n')).rejects.toThrow('Write a message or attach a file');
    await expect(ana.reply(id, 'x'.repeat(10_001))).rejects.toThrow('at most 10000');
    expect((await ana.reply(id, '<b>a\0\ud800</b>')).body).toBe('<b>a\ufffd</b>');
  });

  it('answers a repeat with the stored message, even after closing', async () => {
    const { ana, id, path } = await scene();
    const clientId = randomUUID();
    const copies = await Promise.all([1, 2, 3].map(() => ana.reply(id, 'Done', { clientId })));
    await ana.post(`${path}/close`);
    copies.push(await ana.reply(id, 'Done', { clientId }));
    expect(new Set(copies.map((message) => message.id)).size).toBe(1);
  });

  it("shows the customer a reply being typed but not a note, and the agent the customer's reading", async () => {
    const { ana, id } = await scene();
    const typing = jest.fn();
    server.app.get(ClusterBus).on(AgentTyping).subscribe(typing);
    const socket = await ana.connect();
    for (const state of ['noting', 'replying']) {
      socket.send('conversation.presence', { conversationId: id, state });
      await socket.next('conversation.presence', (signal) => signal.state === state);
    }
    expect(typing).toHaveBeenCalledTimes(1);

    const reply = await ana.reply(id, 'On its way');
    await server.app.get(Thread).markReadByCustomer(id, reply.seq);
    const read = await socket.next(
      'message.updated',
      (message) => message.deliveryState === 'read',
    );
    expect(read.version).toBeGreaterThan(reply.version);
  });
});

describe('search', () => {
  it.each([1, 50])('finds words of two characters and names the hit, among %i', async (count) => {
    const company = await server.company();
    const visitors = await Promise.all(Array.from({ length: count }, () => company.visitor()));
    await Promise.all(visitors.map((visitor) => visitor.say('こんにちは')));
    await Promise.all(
      visitors.map((visitor) => visitor.say(`${'很'.repeat(60)}我想申请退款，注文の件`)),
    );
    await (await company.visitor()).say('Unrelated');

    for (const word of ['退款', '注文']) {
      const found = await company.admin.list(`/conversations?q=${encodeURIComponent(word)}`);
      expect(found).toHaveLength(count);
      expect(found[0].hit.excerpt).toMatch(new RegExp(`^….*${word}`));
    }
    const byName = await company.admin.list('/conversations?q=visitor&limit=100');
    expect(byName.map(({ hit }) => hit)).toEqual(Array(count + 1).fill(undefined));
  });
});

describe('saved replies', () => {
  it("shares a supervisor's, and keeps an agent's to themselves", async () => {
    const { admin, ana, ben } = await scene();
    const shared = await admin.post('/saved-replies', { shortcut: '/Hi', body: 'Hello {name}' });
    const own = await ana.post('/saved-replies', { shortcut: 'bye', body: 'Bye' });

    expect((await ana.list('/saved-replies')).map(({ shortcut }) => shortcut)).toEqual([
      'bye',
      'hi',
    ]);
    expect(await ben.list('/saved-replies')).toEqual([shared]);
    await ana.request('patch', `/saved-replies/${shared.id}`, { body: 'x' }).expect(403);
    await ben.request('delete', `/saved-replies/${own.id}`).expect(404);
    await admin.request('post', '/saved-replies', { shortcut: 'hi', body: 'Again' }).expect(422);
  });
});
