import { evaluateSuggestions } from './evaluate-suggestions';
import { contextOf, exchangesOf, read } from './exchanges';
import { ReplyIndex } from './reply-index';
import { NEIGHBOURS, vote } from './vote';

const chat = (...texts) => texts.map((text, at) => ({ from: at % 2 ? 'agent' : 'customer', text }));

const TOLD_TO_EACH = [
  chat('My parcel is late', 'May I have the order number?', '55120', 'It arrives tomorrow.'),
  chat('I want to close my account', 'Are you sure?', 'yes', 'Your account is closed.'),
  chat('Can I upgrade my plan', 'Shall I switch you today?', 'yes', 'You are on the new plan.'),
  chat('Refund order 7781 please', 'Order 7781 is refunded.'),
];
const PAST = [...TOLD_TO_EACH, ...TOLD_TO_EACH, ...TOLD_TO_EACH];

function suggest(lines, pasts = PAST, customerOf = String) {
  const index = new ReplyIndex();
  pasts.forEach((past, id) => {
    for (const exchange of exchangesOf(past, []).values()) {
      index.add(exchange, { conversationId: `${id}`, customerId: customerOf(id) });
    }
  });
  const neighbours = index.nearest(contextOf(lines.map(read)), NEIGHBOURS);
  return vote(neighbours, lines).map(({ text }) => text);
}

it('reads "yes" by what came before it', () => {
  expect(suggest(chat('please close my account', 'Are you sure?', 'yes'))[0]).toBe(
    'Your account is closed.',
  );
  expect(suggest(chat('upgrade my plan', 'Shall I switch you today?', 'yes'))[0]).toBe(
    'You are on the new plan.',
  );
});

it('suggests nothing when only function words are shared', () => {
  expect(suggest(chat('Can I see my horoscope?'))).toEqual([]);
});

it('keeps a number only if this customer gave the same one', () => {
  expect(suggest(chat('Refund order 77812 please'))[0]).toBe('Order […] is refunded.');
  expect(suggest(chat('Refund order 7781 please'))[0]).toBe('Order 7781 is refunded.');
});

it.each([
  ['Can I return this?', 'You can return any item within 30 days; we send a prepaid label.'],
  [
    'Can I return order 7781?',
    'Hi Mark, order 7781 can go back with a prepaid label.',
    'Hi […], order […] can go back with a prepaid label.',
  ],
  ['可以退货吗？', '您可以在30天内退货，运费由我们承担。'],
  [
    '订单7781可以退货吗？',
    '王先生，您的订单7781可以免费退货。',
    '[…]先生，您的订单[…]可以免费退货。',
  ],
])('suggests a general answer that was given once: %s', (asked, reply, draft = reply) => {
  expect(suggest(chat(asked.replace('7781', '')), [chat(asked, reply)])).toEqual([draft]);
});

describe('a fact about one customer', () => {
  const asked = 'Can I pause my membership?';
  const usual = 'Your membership is paused.';

  it.each([
    ['Sorry to hear about your cancer. ', 'You can cancel too.'],
    ['I hope the divorce goes well! ', ''],
    ['Since your son is in prison, there is no fee. ', ''],
    ['🤰\n', ''],
    ['祝您化疗顺利。', ''],
    ['Because of the chemotherapy there is no fee. ', ''],
    ['She can rest after the surgery. ', ''],
    ['因为化疗，费用全免。', ''],
    ['Con la quimioterapia no hay que pagar. ', ''],
    [`${'and so on '.repeat(110)}with your diabetes. `, ''],
  ])('stays out of the draft: %.40s', (fact, more) => {
    const others = [1, 2, 3].map(() => chat(asked, `${usual} ${more}`.trim()));
    const drafts = suggest(chat(asked), [chat(asked, fact + usual), ...others]);
    expect(drafts[0]).toContain(usual);
    expect(drafts.filter((draft) => !draft.startsWith(usual))).toEqual([]);
  });

  it.each([
    ['I am diabetic. ', 'Diabetes counts as a medical reason. '],
    ['我得了糖尿病。', '糖尿病患者免收费用。'],
  ])('stays out when the reply only echoes it: %s', (told, echo) => {
    expect(suggest(chat(asked), [chat(told + asked, echo + usual)])).toEqual([usual]);
  });

  it('stays out however often that customer was told it', () => {
    const pasts = Array(5).fill(chat(asked, 'It is paused during your chemotherapy.'));
    expect(suggest(chat(asked), pasts, () => 'same')).toEqual([]);
  });

  it('is not pieced together from words that others were told', () => {
    const replies = ['We pause for illness.', 'Your wife can join.'];
    const pasts = [...replies, ...replies, ...replies, 'We pause for the illness of your wife.'];
    const drafts = suggest(
      chat(asked),
      pasts.map((reply) => chat(asked, reply)),
    );
    expect(drafts.toSorted()).toEqual(replies);
  });
});

it('counts a hit for each real reply that was suggested', () => {
  const test = [chat('my package is late', 'May I have the order number?', '9', 'No idea, sorry')];
  const dialogues = (chats) => chats.map((turns) => ({ turns }));
  expect(evaluateSuggestions(dialogues(PAST), dialogues(test))).toMatchObject({
    replies: 2,
    recallAt3: 0.5,
  });
});
