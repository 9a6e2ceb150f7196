import { eventually } from '../testing/eventually';
import { TestServer, useServer } from '../testing/test-server';
import { Brains } from './brains';
import { LINES } from './dialogue/lines';
import { Matcher } from './matcher';
import { chat, shopWithBot } from './testing/chat';

const server = useServer();
let shop;
beforeAll(async () => (shop = await shopWithBot(server)));
afterEach(() => jest.restoreAllMocks());

const bodiesOf = async (talk) => (await talk.botSaid()).map(({ body }) => body);

it('answers, then hands off on request with the reason and the question', async () => {
  const talk = await chat(server, shop, 'can I get a refund?');
  expect(await bodiesOf(talk)).toEqual([shop.answers.Refunds.answer]);
  expect((await talk.conversation()).state).toBe('bot');

  await talk.say('I want to speak to a person');
  expect(await talk.conversation()).toMatchObject({
    state: 'queued',
    handoff: { reason: 'asked_for_person' },
  });
  expect((await talk.conversation()).handoff.question).toBeUndefined();
  expect((await bodiesOf(talk))[1]).toContain(LINES.en.whatNext);
  await talk.say('Where is my order?');
  expect(await talk.botSaid()).toHaveLength(2);
});

it('hands off when it is unsure', async () => {
  const talk = await chat(server, shop, 'Do you sell bicycles?');
  expect((await talk.conversation()).handoff).toEqual({
    reason: 'low_confidence',
    question: 'Do you sell bicycles?',
  });
});

it('gives messages that come during its turn one answer', async () => {
  const talk = await chat(server, shop);
  const matcher = server.app.get(Matcher);
  const think = matcher.knowledgeFor.bind(matcher);
  jest.spyOn(matcher, 'knowledgeFor').mockImplementationOnce(async (...given) => {
    await talk.visitor.say('I forgot');
    await talk.visitor.say('my password');
    return think(...given);
  });
  await talk.say('hello');
  expect(await bodiesOf(talk)).toEqual([shop.answers.Passwords.answer]);
});

it('closes when the answer helped, and reopens for more than thanks', async () => {
  const talk = await chat(server, shop, 'When are you open?');
  const [helped] = (await talk.botSaid())[0].buttons;
  await talk.say(helped.label, { buttonId: helped.id });
  expect((await talk.conversation()).state).toBe('closed');
  await talk.say('thank you!');
  expect((await talk.conversation()).state).toBe('closed');
  await talk.say('One more thing');
  expect((await talk.conversation()).state).toBe('queued');
});

it('never talks over an agent who accepted while it was thinking', async () => {
  const talk = await chat(server, shop, 'hello');
  const matcher = server.app.get(Matcher);
  const think = matcher.knowledgeFor.bind(matcher);
  jest.spyOn(matcher, 'knowledgeFor').mockImplementationOnce(async (...given) => {
    await shop.admin.post(`/conversations/${talk.id}/accept`);
    return think(...given);
  });
  await talk.say('Where is my order?');
  expect(await bodiesOf(talk)).toEqual([LINES.en.greeting]);
  expect((await talk.conversation()).state).toBe('active');
});

it.each([
  ['fails', () => Promise.reject(new Error('A planned failure'))],
  ['never gets ready', () => new Promise<never>(() => {})],
])('hands off when it %s', async (_, brain) => {
  jest.spyOn(server.app.get(Brains), 'of').mockImplementation(brain);
  const talk = await chat(server, shop, 'Where is my order?');
  expect(await talk.conversation()).toMatchObject({
    state: 'queued',
    handoff: { reason: 'bot_unavailable', question: 'Where is my order?' },
  });
  expect(await bodiesOf(talk)).toEqual([LINES.en.whatNext]);
});

it('collects details for a department, or for the default queue once that is gone', async () => {
  const { id: departmentId } = await shop.admin.post('/departments', { name: 'Returns' });
  const action = { type: 'handoff', collect: ['orderNumber'], departmentId };
  const damage = { title: 'Damage', questions: ['It arrived broken'], answer: 'Sorry.', action };
  await shop.admin.post('/bot/answers', damage);
  const report = async () =>
    (await chat(server, shop, 'my lamp arrived broken', 'order AB-1042')).conversation();

  expect(await report()).toMatchObject({
    departmentId,
    handoff: { reason: 'details_collected', details: { orderNumber: 'AB-1042' } },
  });
  await shop.admin.delete(`/departments/${departmentId}`);
  expect(await report()).toMatchObject({ state: 'queued', departmentId: null });
});

it('opens one ticket with the details that it collected', async () => {
  const action = { type: 'ticket', collect: ['email'] };
  const repairs = {
    title: 'Repairs',
    questions: ['Can you repair my tent?'],
    answer: 'Yes.',
    action,
  };
  await shop.admin.post('/bot/answers', repairs);
  const talk = await chat(server, shop, 'please repair my tent', 'ana@example.com');
  const [{ id }, ...others] = await shop.admin.list('/tickets');
  expect(others).toEqual([]);
  expect(await shop.admin.get(`/tickets/${id}`)).toMatchObject({
    title: 'Repairs',
    description: 'please repair my tent\nE-mail: ana@example.com',
    conversationId: talk.id,
  });
});

it('creates a lead, or hands off with the details if they make none', async () => {
  const action = { type: 'lead', collect: ['name', 'phone'] };
  const trade = { title: 'Trade', questions: ['Do you sell wholesale?'], answer: 'We do.', action };
  await shop.admin.post('/bot/answers', trade);
  const talk = await chat(server, shop, 'wholesale?', 'Ana Silva', '(415) 555-0123');
  expect((await bodiesOf(talk)).at(-1)).toBe(LINES.en.leadCreated);

  const other = await chat(server, shop, 'wholesale?', 'Bo', '+999 1234567');
  expect((await other.conversation()).handoff.details).toEqual({
    name: 'Bo',
    phone: '+9991234567',
  });
  expect(await shop.admin.list('/leads')).toMatchObject([
    { name: 'Ana Silva', phone: '+14155550123', source: 'Chat' },
  ]);
});

it('uses its name and greeting, and stays out where it is off or knows nothing', async () => {
  const company = await server.company();
  expect((await (await chat(server, company, 'Hi')).conversation()).state).toBe('queued');

  await company.admin.post('/bot/answers', { title: 'A', questions: ['Prices?'], answer: 'Low.' });
  await company.admin.patch('/bot/settings', { name: 'Pip', greeting: 'Ahoy!' });
  expect(await (await chat(server, company, 'Hi')).botSaid()).toMatchObject([
    { authorName: 'Pip', body: 'Ahoy!' },
  ]);
  await company.admin.patch(`/channels/${company.webChannelId}`, { botEnabled: false });
  expect(await (await chat(server, company, 'Hi')).botSaid()).toEqual([]);
});

it('retrains, on a thread, in every server process', async () => {
  const other = new TestServer({ environment: server.environment });
  await other.start();
  try {
    const ask = () => other.client(shop.admin.token).post('/bot/test', { text: 'gift wrapping?' });
    expect((await ask()).handoffReason).toBe('low_confidence');
    const questions = Array.from(
      { length: 80 },
      (_, at) => `gift wrapping${' please'.repeat(at % 3)} ${at}`,
    );
    await shop.admin.post('/bot/answers', { title: 'Gifts', questions, answer: 'It is free.' });
    await eventually(async () => expect((await ask()).replies[0].body).toBe('It is free.'));
  } finally {
    await other.stop();
  }
});
