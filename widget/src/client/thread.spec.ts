import fc from 'fast-check';
import { mergeMessages } from './thread';

// Two conversations, the second of which counts from 1 again.
const history = ['first', 'second'].flatMap((conversationId, day) =>
  [1, 2, 5, 6].map((seq) => ({
    id: `${conversationId}-${seq}`,
    conversationId,
    seq,
    sentAt: `2027-01-0${day + 1}T10:00:00.000Z`,
  })),
);

it('gives one thread whatever the order and repeats of arrival', () => {
  const arrivals = fc.shuffledSubarray([...history, ...history], { minLength: history.length * 2 });
  fc.assert(
    fc.property(arrivals, (arrived) => {
      expect(arrived.reduce((known, one) => mergeMessages(known, [one]), [])).toEqual(history);
    }),
  );
});
