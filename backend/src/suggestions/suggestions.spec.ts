import { chat, shopWithBot } from '../bot/testing/chat';
import { useServer } from '../testing/test-server';

const server = useServer();
let company;
beforeEach(async () => (company = await server.company()));

async function asked(question: string, at = company, channelId?: string): Promise<string> {
  return (await (await at.visitor(channelId)).say(question)).conversationId;
}

async function answered(
  question: string,
  reply: string,
  { at = company, channelId = undefined, ...more } = {},
) {
  const id = await asked(question, at, channelId);
  await at.admin.post(`/conversations/${id}/accept`);
  await at.admin.reply(id, reply, more);
  return id;
}

const suggestions = (id, agent = company.admin) => agent.list(`/conversations/${id}/suggestions`);
const textsFor = async (question, agent?) =>
  (await suggestions(await asked(question), agent)).map(({ text }) => text);

it('draws on answers, saved replies and past replies, names each, and sends nothing', async () => {
  company = await shopWithBot(server);
  await company.admin.post('/saved-replies', {
    shortcut: 'refund',
    body: '{agent} will refund you.',
  });
  await answered('Could I get a refund?', 'Of course, which item is it for?');
  const talk = await chat(server, company, 'I need a refund', 'talk to a person');

  expect(await suggestions(talk.id)).toEqual(
    expect.arrayContaining([
      { source: 'bot_answer', title: 'Refunds', text: company.answers.Refunds.answer },
      { source: 'saved_reply', title: 'refund', text: 'Admin will refund you.' },
      { source: 'past_reply', title: null, text: 'Of course, which item is it for?' },
    ]),
  );
  const senders = (await talk.visitor.list('/widget/messages')).map(({ sender }) => sender);
  expect(senders).not.toContain('agent');
  expect(await textsFor('Who won the match last night?')).toEqual([]);
});

it('learns a reply as soon as it is sent', async () => {
  expect(await textsFor('Is there parking?')).toEqual([]);
  await answered('Do you have parking?', 'Yes, behind the shop.');
  expect(await textsFor('Is there parking?')).toEqual(['Yes, behind the shop.']);
});

describe('a past reply', () => {
  it("never carries another customer's name, address, number or order", async () => {
    for (let times = 0; times < 3; times++) {
      await answered(
        "I'm Mark Okafor. Where is my delivery? Order ZX-90417, 12 Elm Street, Leeds, +44 7700 900123",
        'Hi Mark, your delivery ZX-90417 is on its way to 12 Elm Street, Leeds. The driver will call +44 7700 900123 before arriving, Mr Okafor.',
      );
    }
    expect(await textsFor('Where is my delivery? Please mark it as urgent')).toEqual([
      'Hi […], your delivery […] is on its way to […]. The driver will call […] before arriving, Mr […].',
    ]);
  });

  it('never comes from a private note', async () => {
    await answered('Is there parking?', 'The parking code is secret.', { private: true } as any);
    expect(await textsFor('Is there parking?')).toEqual([]);
  });

  it('never comes from another organisation', async () => {
    await answered('Is there parking?', 'Yes, behind the shop.', { at: await server.company() });
    expect(await textsFor('Is there parking?')).toEqual([]);
  });

  it('never comes from a conversation that the agent may not see', async () => {
    const { id: departmentId } = await company.admin.post('/departments', { name: 'Legal' });
    const channel = await company.admin.post('/channels', {
      type: 'web',
      name: 'Legal',
      departmentId,
    });
    await answered('Is there parking?', 'Yes, behind the court.', { channelId: channel.id });
    expect(await textsFor('Is there parking?', await company.hire())).toEqual([]);
    expect(await textsFor('Is there parking?', await company.hire({ departmentId }))).toHaveLength(
      1,
    );
  });

  it('goes with its erased customer', async () => {
    const id = await answered('Is there parking?', 'Yes, behind the shop.');
    expect(await textsFor('Is there parking?')).toHaveLength(1);
    const { customerId } = await company.admin.get(`/conversations/${id}`);
    await company.admin.delete(`/customers/${customerId}`);
    expect(await textsFor('Is there parking?')).toEqual([]);
  });
});

it('records used, edited and ignored, and moves up what agents take', async () => {
  const bodies = { a: 'Parking is behind the shop.', b: 'You can use the parking garage nearby.' };
  for (const [shortcut, body] of Object.entries(bodies)) {
    await company.admin.post('/saved-replies', { shortcut, body });
  }
  const firstOffered = [];
  for (const reply of [bodies.b, `${bodies.b} It is free.`, 'One moment please']) {
    const id = await asked('parking?');
    await company.admin.post(`/conversations/${id}/accept`);
    firstOffered.push((await suggestions(id))[0].text);
    await company.admin.reply(id, reply);
    if (reply === bodies.b) expect(await suggestions(id)).toEqual([]);
  }
  expect(firstOffered).toEqual([bodies.a, bodies.b, bodies.b]);
  expect(await company.admin.get('/suggestions/stats')).toMatchObject({
    ...{ used: 1, edited: 1, ignored: 1, rate: 2 / 3 },
    takenBySource: { saved_reply: 2 },
  });
});

it("serves a ticket's public reply, and reads none of its notes", async () => {
  company = await shopWithBot(server);
  const { id } = await company.admin.post('/tickets', { title: 'Forgot my password' });
  await company.admin.post(`/tickets/${id}/comments`, { text: 'I want my money back' });
  const items = await company.admin.list(`/tickets/${id}/suggestions`);
  expect(items.map(({ title }) => title)).toEqual(['Passwords']);

  await company.admin.request('post', `/tickets/${id}/assist`, { task: 'draft' }).expect(409);
});
