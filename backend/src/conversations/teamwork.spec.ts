import { HOUR } from '../platform/clock';
import { useServer } from '../testing/test-server';
import { setScene } from './testing/scene';

const server = useServer();
const scene = () => setScene(server);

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

  it("keeps an unanswered customer's place in the Queue on release", async () => {
    const { company, ana, id, path } = await scene();
    const later = await (await company.visitor()).say('Hello');
    await ana.post(`${path}/release`);
    expect(await ana.list('/conversations?view=queue')).toMatchObject([
      { id },
      { id: later.conversationId },
    ]);
  });

  it('returns it to the bot, but only once the bot has answers', async () => {
    const { admin, ana, visitor, path, thread } = await scene();
    const { body } = await ana.request('post', `${path}/return-to-bot`).expect(409);
    expect(body.code).toBe('bot_has_no_answers');

    await admin.post('/bot/answers', {
      title: 'Hours',
      questions: ['When are you open?'],
      answer: 'From 9.',
    });
    await server.settle();
    expect(await ana.post(`${path}/return-to-bot`)).toMatchObject({
      state: 'bot',
      assigneeId: null,
    });
    await visitor.say('When are you open?');
    await server.settle();
    expect(await thread()).toContain('From 9.');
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
