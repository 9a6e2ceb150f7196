import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { Sessions } from '../auth/sessions.service';
import { Events } from '../platform/events/events';
import { useServer } from '../testing/test-server';
import { ConversationStore } from './conversation-store';
import { CustomerWrote } from './conversations.events';
import { FollowUps } from './follow-ups';
import { Intake } from './intake.service';

const server = useServer();
afterEach(() => jest.restoreAllMocks());

/** Calls made in one turn of the event loop share a batch, which HTTP cannot promise. */
async function openChats(count: number) {
  const company = await server.company();
  const channel = { id: company.webChannelId, orgId: company.id, type: 'web' };
  const say = async (sender: number, body: string, providerId: string = randomUUID()) => {
    const contact = { externalId: `sender ${sender}`, name: 'Sender' };
    return server.app.get(Intake).receive({ channel, contact, body, providerId });
  };
  const ids = [];
  for (let sender = 0; sender < count; sender++) {
    ids.push((await say(sender, 'Hello')).message.conversationId);
  }
  const thread = (sender: number) => company.admin.list(`/conversations/${ids[sender]}/messages`);
  return { ids, say, thread };
}

describe('work that arrives together', () => {
  it('stores each message once, in its own thread and with no gap, whatever the mix', async () => {
    const sending = fc.record({ sender: fc.nat(3), text: fc.nat(4) });
    await fc.assert(
      fc.asyncProperty(fc.array(sending, { minLength: 2, maxLength: 12 }), async (batch) => {
        const { ids, say, thread } = await openChats(4);
        const received = await Promise.all(
          batch.map(({ sender, text }) => say(sender, `${text}\0\ud800`, `${sender} ${text}`)),
        );

        expect(received.map(({ message }) => [message.conversationId, message.body])).toEqual(
          batch.map(({ sender, text }) => [ids[sender], `${text}\ufffd`]),
        );
        for (const sender of ids.keys()) {
          const texts = batch.filter((one) => one.sender === sender).map(({ text }) => text);
          const stored = await thread(sender);
          expect(stored.map(({ body }) => body).sort()).toEqual(
            ['Hello', ...[...new Set(texts)].map((text) => `${text}\ufffd`)].sort(),
          );
          expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1));
        }
      }),
      { numRuns: 8 },
    );
  });

  it('lets no locked conversation hold up the others', async () => {
    const { ids, say, thread } = await openChats(3);
    await server.settle();

    const [held] = await server.database.transaction(async (tx) => {
      await server.app.get(ConversationStore).lock(tx, ids[0]);
      const [first, ...others] = ids.map((_, sender) => say(sender, 'Again'));
      await Promise.all(others);
      return [first];
    });

    await held;
    for (const sender of ids.keys()) expect(await thread(sender)).toHaveLength(2);
  });

  it("follows up the others when one conversation's handler fails", async () => {
    const { ids, say } = await openChats(3);
    await server.settle();
    const events = server.app.get(Events);
    const emit = events.emit.bind(events);
    const followedUp = [];
    jest.spyOn(events, 'emit').mockImplementation(async (tx, event) => {
      if (!(event instanceof CustomerWrote)) return emit(tx, event);
      if (event.conversation.id === ids[1]) throw new Error('Broken');
      tx.afterCommit(() => followedUp.push(...event.messages.map(({ body }) => body)));
      return event;
    });
    await Promise.all(ids.map((_, sender) => say(sender, `From ${sender}`)));

    const results = await Promise.allSettled(
      ids.map((conversationId) => server.app.get(FollowUps).run({ conversationId })),
    );

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(followedUp.sort()).toEqual(['From 0', 'From 2']);
  });

  it('gives each token its own employee, and an unknown one nobody', async () => {
    const [one, other] = [await server.company(), await server.company()];
    const tokens = [one.admin.token, 'unknown', other.admin.token, one.admin.token];

    const results = await Promise.allSettled(
      tokens.map((token) => server.app.get(Sessions).authenticate(token)),
    );

    expect(results.map((result: any) => result.value?.actor.id)).toEqual([
      one.admin.id,
      undefined,
      other.admin.id,
      one.admin.id,
    ]);
  });
});
