import { evaluateSuggestions } from './evaluate-suggestions';
import { contextOf, exchangesOf, read } from './exchanges';
import { ReplyIndex } from './reply-index';
import { NEIGHBOURS, vote } from './vote';

const chat = (...texts) => texts.map((text, at) => ({ from: at % 2 ? 'agent' : 'customer', text }));

const PAST = [
  chat('My parcel is late', 'May I have the order number?', '55120', 'It arrives tomorrow.'),
  chat('I want to close my account', 'Are you sure?', 'yes', 'Your account is closed.'),
  chat('Can I upgrade my plan', 'Shall I switch you today?', 'yes', 'You are on the new plan.'),
  chat('Refund order 7781 please', 'Order 7781 is refunded.'),
];

function suggest(lines) {
  const index = new ReplyIndex();
  PAST.forEach((past, id) => {
    for (const exchange of exchangesOf(past, []).values()) {
      index.add(exchange, { conversationId: `${id}`, customerId: `${id}` });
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

it('counts a hit for each real reply that was suggested', () => {
  const test = [chat('my package is late', 'May I have the order number?', '9', 'No idea, sorry')];
  const dialogues = (chats) => chats.map((turns) => ({ turns }));
  expect(evaluateSuggestions(dialogues(PAST), dialogues(test))).toMatchObject({
    replies: 2,
    recallAt3: 0.5,
  });
});
