import { CUSTOMER_LANGUAGES } from '@contact-center/contract/languages';
import { classify } from '../engine/classifier';
import { entriesOf } from '../engine/entries';
import { trainModel } from '../engine/model';
import { fold } from '../engine/words';
import { SHOP_ANSWERS } from '../testing/shop-answers';
import { decide } from './decide';
import { LINES } from './lines';
import { BUTTON } from './turn';

const EXTRAS = {
  Refunds: { followUpIds: ['Order tracking', 'deleted'] },
  Passwords: { translations: [{ language: 'zh', answer: '请点击“忘记密码”。' }] },
  Damage: { action: { type: 'handoff', collect: ['name', 'email'], departmentId: 'returns' } },
};
const answers = [
  ...SHOP_ANSWERS,
  { title: 'Damage', questions: ['My item arrived broken'], answer: 'Sorry to hear that.' },
].map((answer) => ({
  ...{ id: answer.title, translations: [], followUpIds: [], action: null },
  ...answer,
  ...EXTRAS[answer.title],
}));
const model = trainModel(entriesOf(answers, []));
const knowledge = {
  answers: new Map(answers.map((answer) => [answer.id, answer])),
  greeting: null,
  match: (text) =>
    text === 'ambiguous'
      ? [
          { id: 'Refunds', confidence: 0.4 },
          { id: 'Order tracking', confidence: 0.3 },
        ]
      : classify(model, text),
};

/** The decision after the last turn. */
const after = (...turns) =>
  turns.reduce(
    ({ memory }, turn) =>
      decide(memory, typeof turn === 'string' ? { texts: [turn] } : turn, knowledge),
    { memory: {} },
  );
const reasonAfter = (...turns) => after(...turns).outcome.handoff?.reason;
const press = (buttonId) => ({ texts: ['label'], buttonId });

it('answers with follow-ups and asks whether it helped', () => {
  const [reply] = after('I want a refund').replies;
  expect(reply.body).toBe(SHOP_ANSWERS[0].answer);
  expect(reply.buttons.map(({ id }) => id)).toEqual([
    'Order tracking',
    BUTTON.helped,
    BUTTON.unhelpful,
  ]);
});

it('passes on only a question that is still unanswered when a person is asked for', () => {
  const questionAfter = (...turns) => after(...turns, 'talk to a person').outcome.handoff.question;
  expect(questionAfter('I want a refund')).toBeUndefined();
  expect(questionAfter('ambiguous')).toBe('ambiguous');
  expect(questionAfter('ambiguous', press('Refunds'))).toBeUndefined();
});

it('gives several quick messages one answer', () => {
  const { replies } = after({ texts: ['hi', 'I forgot', 'my password'] });
  expect(replies.map(({ body }) => body)).toEqual([SHOP_ANSWERS[3].answer]);
});

it.each([
  ...[
    'Hi!',
    'hello there',
    'Thank you so much',
    'no thanks',
    'ok',
    '👍',
    'thanks for helping me',
    'bye',
  ],
  ...[
    '你好',
    '谢谢你',
    'ありがとうございます',
    '감사합니다',
    'Hola',
    'obrigado',
    'merci beaucoup',
    'Danke',
  ],
  ...['terima kasih', 'شكراً', "I don't need an agent"],
])('never hands off on "%s"', (text) => {
  expect(after(text).outcome.kind).toBe('wait');
  expect(after('Where is my order?', text).outcome.kind).toBe('wait');
});

it.each([
  ['asked_for_person', ['Can I talk to a human?']],
  ['asked_for_person', [press('person')]],
  ['low_confidence', ['Do you sell bicycles?']],
  ['negated_request', ['I do not want a refund']],
  ['upset', ['This is ridiculous, where is my order?']],
  ['unreadable', [{ texts: [], unreadable: true }]],
  ['repeated_question', ['Where is my order?', 'where is my order']],
  ['not_helpful', ['Where is my order?', press(BUTTON.unhelpful)]],
  ['not_helpful', ['Where is my order?', "that didn't help"]],
  ['not_helpful', ['Where is my order?', '2']],
])('hands off as %s', (reason, turns) => {
  expect(reasonAfter(...turns)).toBe(reason);
  expect(after(...turns).replies.at(-1).body).toContain(LINES.en.whatNext);
});

it('reads no more than the start of a text, however it folds', () => {
  expect(fold('ﷺ'.repeat(10_000))).toHaveLength(1000);
});

it('resolves when the answer helped', () => {
  expect(after('Where is my order?', press(BUTTON.helped)).outcome.kind).toBe('resolve');
});

it('records which answer did not help with which question', () => {
  expect(after('where is my parcel', 'no').missed).toEqual({
    question: 'where is my parcel',
    answerId: 'Order tracking',
  });
});

it('offers a close call as a choice, once', () => {
  const labels = after('ambiguous').replies[0].buttons.map(({ label }) => label);
  expect(labels).toEqual(['Refunds', 'Order tracking', 'None of these']);
  expect(after('ambiguous', '2').replies[0].body).toBe(SHOP_ANSWERS[1].answer);
  expect(after('ambiguous', press(BUTTON.none)).missed).toEqual({ question: 'ambiguous' });
  expect(reasonAfter('ambiguous', 'ambiguous')).toBe('low_confidence');
});

it("replies in the customer's language", () => {
  expect(after('忘记密码怎么办').replies[0].body).toBe('请点击“忘记密码”。');
  for (const language of CUSTOMER_LANGUAGES) {
    expect(after({ ...press('person'), language }).replies[0].body).toContain(
      LINES[language].whatNext,
    );
  }
});

it('collects details, asks again after a bad one, then hands off to the department', () => {
  const turns = ['My item arrived broken', "I'm Ana Silva", 'ana at example'];
  expect(after(...turns).replies[0].body).toBe(
    "That doesn't look right. What is your e-mail address?",
  );
  expect(after(...turns, "it's Ana@Example.com.").outcome).toEqual({
    kind: 'handoff',
    departmentId: 'returns',
    handoff: {
      reason: 'details_collected',
      question: 'My item arrived broken',
      details: { name: 'Ana Silva', email: 'ana@example.com' },
    },
  });
  expect(after(...turns, 'still none').outcome.handoff.details).toEqual({ name: 'Ana Silva' });
});
