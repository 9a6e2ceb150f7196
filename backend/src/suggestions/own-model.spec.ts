import { chat, shopWithBot } from '../bot/testing/chat';
import { ModelStandIn } from '../bot/testing/model-stand-in';
import { eventually } from '../testing/eventually';
import { useServer } from '../testing/test-server';

const model = new ModelStandIn();
beforeAll(() => model.start());
afterAll(() => model.stop());
const server = useServer({
  environment: () => ({
    ...{ MODEL_URL: model.url, MODEL_API_KEY: 'key', MODEL_TIMEOUT_MS: '1500' },
    ...{ MODEL_CHAT: 'writer', MODEL_EMBEDDINGS: 'reader' },
  }),
});

let shop, talk;
beforeAll(async () => {
  shop = await shopWithBot(server);
  talk = await chat(server, shop, 'I want a refund', 'human');
  await shop.admin.reply(talk.id, 'This customer is on our watch list', { private: true });
});
beforeEach(() => Object.assign(model, { fault: undefined, requests: [] }));

const assist = (request) => shop.admin.request('post', `/conversations/${talk.id}/assist`, request);
const botSays = async (text) => (await shop.admin.post('/bot/test', { text })).replies[0].body;
const lastPrompt = () => JSON.stringify(model.requests.at(-1).body.messages);

it('matches by meaning where the built-in model is unsure', async () => {
  await eventually(async () =>
    expect(await botSays('I want my dosh')).toBe(shop.answers.Refunds.answer),
  );
  expect(model.requests.at(-1)).toEqual({
    path: '/v1/embeddings',
    authorization: 'Bearer key',
    body: { model: 'reader', input: ['I want my dosh'] },
  });
});

it('drafts from the answers, without notes, and only for the agent', async () => {
  model.says = '<think>Hmm</think>You have 30 days for a refund.';
  const before = await talk.visitor.list('/widget/messages');
  expect((await assist({ task: 'draft' })).body).toEqual({
    text: 'You have 30 days for a refund.',
    byModel: true,
  });
  expect(lastPrompt()).toContain(`- ${shop.answers.Refunds.answer}`);
  expect(lastPrompt()).not.toContain('watch list');
  expect(await talk.visitor.list('/widget/messages')).toEqual(before);
});

it.each([
  [{ task: 'summary' }, /Summarise.*I want a refund/],
  [{ task: 'rewrite', style: 'shorter', text: 'It is so' }, /shorter.*It is so/],
  [{ task: 'translate', language: 'ja', text: 'Hello' }, /Japanese.*Hello/],
])('does %j', async (request, prompt) => {
  model.says = 'Done.';
  expect((await assist(request)).body.text).toBe('Done.');
  expect(lastPrompt()).toMatch(prompt);
});

it.each([
  { fault: 'down' },
  { fault: 'silent' },
  { fault: 'not json' },
  { fault: 'wrong shape' },
  { says: 'Call 555 0199 for your refund.' },
  { says: 'refund '.repeat(40) },
])('falls back on the built-in path: %j', async (trouble) => {
  Object.assign(model, trouble);
  const [draft, summary, answer, unknown] = await Promise.all([
    assist({ task: 'draft' }),
    assist({ task: 'summary' }),
    botSays('Where is my order?'),
    shop.admin.post('/bot/test', { text: 'Do you sell bicycles?' }),
  ]);
  expect(draft.body).toEqual({ text: shop.answers.Refunds.answer, byModel: false });
  expect(summary.body.code).toBe('model_unavailable');
  expect(answer).toBe(shop.answers['Order tracking'].answer);
  expect(unknown.handoffReason).toBe('low_confidence');
});
