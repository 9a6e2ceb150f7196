import fc from 'fast-check';
import { predict, score } from '../evaluation/evaluate-bot';
import { SHOP_ANSWERS } from '../testing/shop-answers';
import { classify, NO_ANSWER } from './classifier';
import { entriesOf } from './entries';
import { trainModel } from './model';

const answers = SHOP_ANSWERS.map((answer) => ({ ...answer, id: answer.title }));
const model = trainModel(entriesOf(answers, []));
const answerTo = (text, trained = model) => {
  const [best] = classify(trained, text);
  return best.confidence >= 0.5 ? best.id : null;
};

it.each([
  ['can i have a refund please', 'Refunds'],
  ['where is my parcel', 'Order tracking'],
  ['WHAT TIME ARE YOU OPEN', 'Opening hours'],
  ['forgot my pasword', 'Passwords'],
  ['我忘记密码了', 'Passwords'],
  ['I do not want your newsletter any more', 'Newsletter'],
])('answers "%s"', (text, id) => expect(answerTo(text)).toBe(id));

it.each([
  'How do I get a job?',
  'Where is my cat?',
  'What are your thoughts?',
  '今天天气怎么样',
  '',
])('is unsure of "%s"', (text) => expect(answerTo(text)).toBeNull());

it.each(['I do not want a refund', "I don't need a refund, thanks", '我不要退款'])(
  'sees that "%s" turns the topic down',
  (text) => {
    expect(classify(model, text)[0]).toMatchObject({ id: 'Refunds', negated: true });
    expect(answerTo(text)).toBeNull();
  },
);

it('answers from a single entry with a single example', () => {
  const tiny = trainModel(
    entriesOf([{ ...answers[0], questions: ['How do I get a refund?'] }], []),
  );
  expect(answerTo('how can I get a refund', tiny)).toBe('Refunds');
  expect(answerTo('How do I get a job?', tiny)).toBeNull();
});

it('learns which questions have no answer', () => {
  const question = 'Where is my order invoice?';
  expect(answerTo(question)).toBe('Order tracking');
  expect(answerTo(question, trainModel(entriesOf(answers, [question])))).toBe(NO_ANSWER);
});

it('gives falling chances for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const chances = classify(model, text).map(({ confidence }) => confidence);
      expect(chances).toEqual([...chances].sort((a, b) => b - a));
      expect(chances.every((chance) => chance >= 0 && chance <= 1)).toBe(true);
    }),
  );
});

it('scores predictions at the threshold', () => {
  const train = answers.flatMap(({ id, questions }) =>
    questions.map((text) => ({ text, intent: id })),
  );
  const test = [
    { text: 'I want a refund', intent: 'Refunds' },
    { text: 'Track my package', intent: 'Refunds' },
    { text: 'Sing a song', intent: null },
  ];
  expect(score(test, predict(train, test).predictions)).toMatchObject({
    accuracy: 0.5,
    precision: 0.5,
    coverage: 0.5,
    outOfScopeRecall: 1,
  });
});
