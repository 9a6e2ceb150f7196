import { RATING_BUTTONS } from '@contact-center/contract/visitor-chat';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../platform/clock';
import { useServer } from '../../testing/test-server';
import { linesIn } from '../lines';
import { readRatingAnswer } from './answers';

const server = useServer();

async function closedChat({ answered = true, language = 'en' } = {}) {
  const { admin, visitor: newVisitor } = await server.company();
  const visitor = await newVisitor();
  const { conversationId: id } = await visitor.say('Hello', { language });
  await admin.post(`/conversations/${id}/accept`);
  if (answered) await admin.reply(id, 'Solved');
  await admin.post(`/conversations/${id}/close`);
  return {
    say: (body: string, more = {}) => visitor.say(body, more).then(() => server.settle()),
    last: async () => (await visitor.list('/widget/messages')).at(-1),
    outcome: async () => ({
      state: (await admin.get(`/conversations/${id}`)).state,
      ...(await admin.get(`/conversations/${id}/rating`)).rating,
    }),
  };
}

describe('a rating', () => {
  it("is asked for in the customer's language, and only if a person answered", async () => {
    const asked = await (await closedChat({ language: 'de-AT' })).last();
    expect(asked.body).toContain('Bitte bewerten');
    expect(asked.buttons.map(({ id }) => id)).toEqual(RATING_BUTTONS);
    expect((await (await closedChat({ answered: false })).last()).body).toBe('Hello');
  });

  it('comes by buttons, once however often it is sent, and does not reopen', async () => {
    const { say, last, outcome } = await closedChat();
    const tap = { buttonId: 'rating:4', clientId: randomUUID() };
    await say('Good', tap);
    const thanks = await last();
    await say('Good', tap);
    expect(await last()).toEqual(thanks);
    await say('Quick and kind', { buttonId: 'rating:comment' });
    expect(await outcome()).toMatchObject({ state: 'closed', score: 4, comment: 'Quick and kind' });
  });

  it('comes by typed numbers where there are no buttons', async () => {
    const { say, last, outcome } = await closedChat();
    await say('2');
    await say('1');
    expect((await last()).body).toBe('Please write your comment.');
    await say('Too slow');
    expect(await outcome()).toMatchObject({ state: 'closed', score: 2, comment: 'Too slow' });
    await say('And where is my parcel?');
    expect(await outcome()).toMatchObject({ state: 'queued', comment: 'Too slow' });
  });

  it('is a numbered list by SMS, whose numbers are the scores', async () => {
    const { admin } = await server.company();
    const channel = await admin.post('/channels', { type: 'sms', name: 'Texts', simulated: true });
    const person = { channelId: channel.id, personId: randomUUID() };
    const say = (body: string) =>
      admin.post('/simulator/messages', { ...person, clientId: randomUUID(), body });
    const { id } = (await say('Hello')).conversation;
    await admin.post(`/conversations/${id}/accept`);
    await admin.reply(id, 'Solved');
    await admin.post(`/conversations/${id}/close`);
    await server.settle();
    expect(JSON.stringify(await say('5'))).toMatch(/5\W+Excellent/);
    expect((await admin.get(`/conversations/${id}/rating`)).rating.score).toBe(5);
  });

  it('never swallows a new question', async () => {
    const unrated = await closedChat();
    await unrated.say('2 more things');
    expect(await unrated.outcome()).toEqual({ state: 'queued' });

    const late = await closedChat();
    await late.say('5');
    await late.say('1');
    await server.advance(16 * MINUTE);
    await late.say('It broke again');
    expect(await late.outcome()).toMatchObject({ state: 'queued', score: 5, comment: null });
  });
});

describe('readRatingAnswer', () => {
  const offered = RATING_BUTTONS.map((id, index) => ({ id, label: linesIn('en').scores[index] }));
  const asked = { offered, isRated: false, commentInvited: false };

  it.each(['4', ' 4. ', '４', '٤', '4/5', 'GOOD!', '4. Good', '⭐️⭐️⭐️⭐️'])(
    'reads %s as 4',
    (body) => {
      expect(readRatingAnswer({ body }, asked)).toEqual({ kind: 'score', score: 4 });
    },
  );

  it('reads no number unless the question was the last thing said', () => {
    expect(readRatingAnswer({ body: '4' }, { ...asked, offered: [] })).toBeUndefined();
  });

  it('reads no sentence as a score', () => {
    const sentence = fc.tuple(fc.nat(9), fc.lorem({ maxCount: 4 })).map((parts) => parts.join(' '));
    fc.assert(fc.property(sentence, (body) => readRatingAnswer({ body }, asked) === undefined));
  });
});
