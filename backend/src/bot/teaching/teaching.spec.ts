import { importCsv } from '../../testing/import-file';
import { useServer } from '../../testing/test-server';
import { chat, shopWithBot } from '../testing/chat';

const server = useServer();
let shop;
beforeEach(async () => (shop = await shopWithBot(server)));

const tryOut = (text) => shop.admin.post('/bot/test', { text });
const missed = () => shop.admin.list('/bot/missed');

it('shows the match and the runners-up without starting a conversation', async () => {
  const { matches, replies } = await tryOut('where is my parcel');
  expect(matches[0]).toMatchObject({ title: 'Order tracking' });
  expect(matches[0].confidence).toBeGreaterThan(0.5);
  expect(matches.length).toBeGreaterThan(1);
  expect(replies[0].body).toBe(shop.answers['Order tracking'].answer);
  expect(await shop.admin.list('/conversations?view=bot')).toEqual([]);
});

it('changes, finds and deletes answers, and warns of overlaps', async () => {
  const { Refunds, Newsletter } = shop.answers;
  await shop.admin.patch(`/bot/answers/${Newsletter.id}`, {
    questions: ['Can I get a refund?'],
    followUpIds: [Refunds.id],
  });
  expect(await shop.admin.list('/bot/overlaps')).toContainEqual(
    expect.objectContaining({ answerId: Newsletter.id, otherTitle: 'Refunds' }),
  );
  expect(await shop.admin.list('/bot/answers?q=REFUND')).toHaveLength(2);

  await shop.admin.delete(`/bot/answers/${Refunds.id}`);
  expect((await shop.admin.get(`/bot/answers/${Newsletter.id}`)).followUpIds).toEqual([]);
  expect((await tryOut('Can I get a refund?')).replies[0].body).toBe(Newsletter.answer);
});

it("refuses another organisation's follow-up, and a lead that nobody could reach", async () => {
  const { admin } = await server.company();
  const refusal = async (more) =>
    (
      await admin
        .request('post', '/bot/answers', { title: 'A', questions: ['B'], answer: 'C', ...more })
        .expect(422)
    ).body.code;
  expect(await refusal({ followUpIds: [shop.answers.Refunds.id] })).toBe('unknown_answer');
  expect(await refusal({ action: { type: 'lead', collect: ['name'] } })).toBe('lead_needs_contact');
});

it("groups missed questions, and makes an answer of the agent's reply", async () => {
  await chat(server, shop, 'Who founded the company?');
  await chat(server, shop, 'Do you offer gift wrapping?');
  const talk = await chat(server, shop, 'is gift wrapping possible');
  await shop.admin.post(`/conversations/${talk.id}/accept`);
  await shop.admin.reply(talk.id, 'A long private note about wrapping, for the team only', {
    private: true,
  });
  await shop.admin.reply(talk.id, 'Hi Maria, wrapping is free.');

  const [gifts, founder] = await missed();
  expect([gifts.count, founder.count]).toEqual([2, 1]);
  expect(gifts.agentReply).toBe('Hi […], wrapping is free.');
  const lesson = { ids: gifts.ids, kind: 'create', title: 'Gifts', answer: 'Wrapping is free.' };
  await shop.admin
    .request('post', '/bot/lessons', { ...lesson, answer: gifts.agentReply })
    .expect(422);
  await shop.admin.post('/bot/lessons', lesson);
  await shop.admin.request('post', '/bot/lessons', lesson).expect(409);
  await shop.admin.post('/bot/lessons', { ids: founder.ids, kind: 'dismiss' });
  expect((await tryOut('can you gift wrap it')).replies[0].body).toBe('Wrapping is free.');
  expect(await missed()).toEqual([]);
});

it('learns that an unhelpful match has no answer, until that is taken back', async () => {
  const question = 'Where is my order invoice?';
  await chat(server, shop, question, "that didn't help");
  const [group] = await missed();
  expect(group).toMatchObject({ questions: [question], unhelpful: 1 });

  await shop.admin.post('/bot/lessons', { ids: group.ids, kind: 'no_answer' });
  expect((await tryOut(question)).handoffReason).toBe('low_confidence');
  await chat(server, shop, question);
  expect(await missed()).toEqual([]);

  const [{ id }] = await shop.admin.list('/bot/unanswerable');
  await shop.admin.delete(`/bot/unanswerable/${id}`);
  expect((await tryOut(question)).handoffReason).toBeNull();
});

it('adds a group to an answer, and forgets it when its customer is erased', async () => {
  const question = 'Zelda here, locked out of the portal';
  const { Passwords } = shop.answers;
  const { customerId } = await (await chat(server, shop, question)).conversation();
  const [{ ids }] = await missed();
  await shop.admin.post('/bot/lessons', { ids, kind: 'add', answerId: Passwords.id });
  expect((await tryOut('locked out of the portal')).replies[0].body).toBe(Passwords.answer);

  await shop.admin.delete(`/customers/${customerId}`);
  expect((await shop.admin.get(`/bot/answers/${Passwords.id}`)).questions).toEqual(
    Passwords.questions,
  );
  expect((await tryOut(question)).handoffReason).toBe('low_confidence');
});

it('imports its own export, and a sheet with no titles', async () => {
  const translations = [{ language: 'zh', answer: '30天内可退款。' }];
  await shop.admin.patch(`/bot/answers/${shop.answers.Refunds.id}`, { translations });
  const { text } = await shop.admin.request('get', '/bot/answers/export').expect(200);
  const { admin } = await server.company();
  await importCsv(admin, 'bot-answers', text);
  await importCsv(admin, 'bot-answers', text);
  const contentOf = async (client) =>
    (await client.list('/bot/answers'))
      .map(({ title, questions, answer, translations }) => ({
        title,
        questions,
        answer,
        translations,
      }))
      .sort((a, b) => a.title.localeCompare(b.title));
  expect(await contentOf(admin)).toEqual(await contentOf(shop.admin));

  await importCsv(admin, 'bot-answers', 'question;ANSWER\nDo you repair tents?;We do.\n');
  const { replies } = await admin.post('/bot/test', { text: 'can you repair my tent' });
  expect(replies[0].body).toBe('We do.');
});
