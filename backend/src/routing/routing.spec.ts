import { DEFAULT_ROUTING_RULES } from '@contact-center/contract/routing';
import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '../platform/clock';
import { useServer } from '../testing/test-server';

const server = useServer();

async function desk(rules = {}) {
  const company = await server.company();
  const { admin } = company;
  await admin.patch('/routing', { rules: { ...DEFAULT_ROUTING_RULES, ...rules } });
  const agent = async (values = {}, status = 'available') => {
    const hired = await company.hire(values);
    await hired.put('/me/status', { status });
    return hired;
  };
  const customer = async (channelId?: string) => {
    const visitor = await company.visitor(channelId);
    const { conversationId: id } = await visitor.say('Hello');
    await server.settle();
    const heard = async () =>
      (await visitor.list('/widget/messages')).filter(({ sender }) => sender === 'system');
    return { visitor, id, heard, now: () => admin.get(`/conversations/${id}`) };
  };
  return { ...company, agent, customer };
}

/** Open for two hours a day, starting this many hours from now. */
function openingIn(hours: number) {
  const clock = (hour: number) => `${(server.clock.now().getUTCHours() + hour) % 24}:00`;
  const shifts = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    opens: clock(hours),
    closes: clock(hours + 2),
  }));
  return { schedule: { timeZone: 'UTC', shifts, holidays: [] } };
}

describe('settings', () => {
  it('pass down the department tree until a department has its own', async () => {
    const { admin } = await desk({ capacity: 9 });
    const sales = await admin.post('/departments', { name: 'Sales' });
    const north = await admin.post('/departments', { name: 'North', parentId: sales.id });
    await admin.patch('/routing', { departmentId: sales.id, hours: openingIn(5) });

    const inherited = await admin.get(`/routing?departmentId=${north.id}`);
    expect(inherited).toMatchObject({ rules: { capacity: 9 }, ownRules: false, ownHours: false });
    expect(inherited.closedUntil).not.toBeNull();

    const own = await admin.patch('/routing', {
      departmentId: north.id,
      hours: { schedule: null },
    });
    expect(own).toMatchObject({ ownHours: true, schedule: null, closedUntil: null });
    const back = await admin.patch('/routing', { departmentId: north.id, hours: null });
    expect(back.schedule).toEqual(inherited.schedule);
  });

  it("cannot be set for another organisation's department", async () => {
    const { id } = await (await server.company()).admin.post('/departments', { name: 'Theirs' });
    const { admin } = await server.company();
    await admin.request('patch', '/routing', { departmentId: id, hours: null }).expect(404);
  });
});

describe('automatic assignment', () => {
  it('is off by default', async () => {
    const { agent, customer } = await desk();
    await agent();
    expect((await (await customer()).now()).state).toBe('queued');
  });

  it('spreads a rush evenly within the capacity, and drains as seats come free', async () => {
    const { agent, admin, visitor } = await desk({ autoAssign: true, capacity: 2 });
    const agents = [await agent(), await agent()];
    const late = await agent({}, 'busy');
    await Promise.all(Array.from({ length: 7 }, async () => (await visitor()).say('Hi')));
    await server.settle();
    const loads = () =>
      Promise.all(
        [...agents, late].map(async (one) => (await one.list('/conversations?view=mine')).length),
      );
    expect(await loads()).toEqual([2, 2, 0]);

    const [next] = await admin.list('/conversations?view=queue');
    const [done] = await agents[0].list('/conversations?view=mine');
    await agents[0].post(`/conversations/${done.id}/close`);
    await server.settle();
    expect((await admin.get(`/conversations/${next.id}`)).assigneeId).toBe(agents[0].id);

    await late.put('/me/status', { status: 'available' });
    await server.settle();
    expect(await loads()).toEqual([2, 2, 2]);
  });

  it('takes up a backlog when it is switched on', async () => {
    const { agent, admin, customer } = await desk();
    const { id } = await agent();
    const { now } = await customer();
    await admin.patch('/routing', { rules: { ...DEFAULT_ROUTING_RULES, autoAssign: true } });
    await server.settle();
    expect((await now()).assigneeId).toBe(id);
  });

  it('takes up a backlog of more than one batch without waiting for the next sweep', async () => {
    const { agent, admin, visitor } = await desk();
    for (let count = 0; count < 3; count++) await agent();
    await Promise.all(Array.from({ length: 105 }, async () => (await visitor()).say('Hello')));
    await admin.patch('/routing', {
      rules: { ...DEFAULT_ROUTING_RULES, autoAssign: true, capacity: 40 },
    });
    await server.settle();
    expect(await admin.get('/conversations/counts')).toMatchObject({ queue: 0, team: 105 });
  });

  it("keeps a channel's conversations within its department", async () => {
    const { agent, admin, customer } = await desk({ autoAssign: true });
    const { id: departmentId } = await admin.post('/departments', { name: 'Sales' });
    const channel = await admin.post('/channels', { type: 'web', name: 'Shop', departmentId });
    await agent();
    const { now } = await customer(channel.id);
    expect(await now()).toMatchObject({ state: 'queued', departmentId });
    const seller = await agent({ departmentId });
    await server.settle();
    expect((await now()).assigneeId).toBe(seller.id);
  });

  it('routes a reopened conversation again, past an agent who is no longer seen', async () => {
    const { agent, customer } = await desk({ autoAssign: true });
    const gone = await agent();
    const { id, visitor, now } = await customer();
    await gone.post(`/conversations/${id}/close`);
    await server.advance(6 * MINUTE);
    await visitor.say('One more thing');
    await server.settle();
    expect((await now()).state).toBe('queued');

    await gone.get('/me');
    await server.advance(0);
    expect((await now()).assigneeId).toBe(gone.id);
  });

  it('does not hand a conversation straight back to the agent who released it', async () => {
    const { agent, customer } = await desk({ autoAssign: true });
    const only = await agent();
    const { id, now } = await customer();
    await only.post(`/conversations/${id}/release`);
    await server.settle();
    expect((await now()).state).toBe('queued');
  });
});

describe('an accepted conversation', () => {
  it('returns to the head of the queue when its agent is gone and the customer waits', async () => {
    const { agent, admin, customer } = await desk();
    const gone = await agent();
    const [waiting, answered] = [await customer(), await customer()];
    for (const { id } of [waiting, answered]) await gone.post(`/conversations/${id}/accept`);
    await gone.reply(answered.id, 'Done');
    const later = await customer();

    await server.advance(4 * MINUTE);
    expect((await waiting.now()).state).toBe('active');
    await server.advance(2 * MINUTE);
    const queue = await admin.list('/conversations?view=queue');
    expect(queue.map(({ id }) => id)).toEqual([waiting.id, later.id]);
  });

  it('returns when its agent is there but silent, unless it is snoozed', async () => {
    const { agent, customer } = await desk({ silentMinutes: 3, goneMinutes: 60 });
    const silent = await agent();
    const [ignored, snoozed] = [await customer(), await customer()];
    for (const { id } of [ignored, snoozed]) await silent.post(`/conversations/${id}/accept`);
    await silent.post(`/conversations/${snoozed.id}/snooze`, {});
    await server.advance(4 * MINUTE);
    expect([(await ignored.now()).state, (await snoozed.now()).state]).toEqual([
      'queued',
      'active',
    ]);

    await silent.post(`/conversations/${snoozed.id}/wake`);
    await server.advance(MINUTE);
    expect((await snoozed.now()).state).toBe('active');
  });
});

describe('the queue', () => {
  it('shows each visitor their place as it moves', async () => {
    const { admin, customer } = await desk();
    const [first, second] = [await customer(), await customer()];
    const place = async () => (await second.visitor.get('/widget/chat')).conversation.queuePosition;
    expect(await place()).toBe(2);
    await admin.post(`/conversations/${first.id}/accept`);
    expect(await place()).toBe(1);
  });

  it('tells customers on other channels their place, once', async () => {
    const { admin, customer } = await desk();
    const web = await customer();
    const { id: channelId } = await admin.post('/channels', {
      type: 'line',
      name: 'LINE',
      simulated: true,
    });
    await admin.post('/simulator/messages', {
      channelId,
      personId: randomUUID(),
      clientId: randomUUID(),
      body: 'Hello',
    });
    await server.advance(2 * MINUTE);
    await server.advance(MINUTE);
    const [{ id }] = await admin.list(`/conversations?view=queue&channelId=${channelId}`);
    const told = (await admin.list(`/conversations/${id}/messages`)).filter(
      ({ sender }) => sender === 'system',
    );
    expect(told.map(({ body }) => body)).toEqual([expect.stringContaining('number 2')]);
    expect(await web.heard()).toEqual([]);
  });

  it('alerts supervisors to a long wait, once, and not while closed', async () => {
    const alerts = async (person) =>
      (await person.list('/notifications')).filter(({ kind }) => kind === 'long_wait');
    const [open, closed] = [await desk(), await desk()];
    await closed.admin.patch('/routing', { hours: openingIn(5) });
    const supervisors = [
      await open.hire({ role: 'supervisor' }),
      await closed.hire({ role: 'supervisor' }),
    ];
    const { id } = await open.customer();
    await closed.customer();
    await server.advance(6 * MINUTE);
    await server.advance(6 * MINUTE);
    expect(await alerts(supervisors[0])).toMatchObject([
      { path: `/inbox/${id}`, params: { minutes: 6 } },
    ]);
    expect(await alerts(supervisors[1])).toEqual([]);
  });
});

describe('out of hours', () => {
  it('a waiting customer hears of the next opening, once for each closure', async () => {
    const { admin, customer } = await desk({ awayText: 'Back {opens}' });
    await admin.patch('/routing', { hours: openingIn(5) });
    const { visitor, heard } = await customer();
    await visitor.say('Anyone?');
    await server.settle();
    expect(await heard()).toMatchObject([
      { body: expect.stringMatching(/^Back \w+day, .*:00.* UTC$/) },
    ]);

    await server.advance(DAY);
    await visitor.say('And now?');
    await server.settle();
    expect(await heard()).toHaveLength(2);
  });
});

describe('with the bot', () => {
  async function botDesk() {
    const company = await desk();
    const answer = { title: 'Greeting', questions: ['Hello'], answer: 'Hello there' };
    await company.admin.post('/bot/answers', answer);
    await server.settle();
    return company;
  }

  it('an idle conversation closes itself', async () => {
    const { now } = await (await botDesk()).customer();
    await server.advance(29 * MINUTE);
    expect((await now()).state).toBe('bot');
    await server.advance(2 * MINUTE);
    expect((await now()).state).toBe('closed');
  });

  it('the out-of-hours reply waits for a hand-off', async () => {
    const { admin, customer } = await botDesk();
    await admin.patch('/routing', { hours: openingIn(5) });
    const { visitor, heard } = await customer();
    expect(await heard()).toEqual([]);
    await visitor.say('Talk to a person', { buttonId: 'person' });
    await server.settle();
    expect(await heard()).toMatchObject([{ body: expect.stringContaining('We are closed') }]);
  });
});
