import { memoryStorage } from '../testing/memory-storage';
import { ConversationCache } from './cache';
import { listKey } from './inbox-rules';
import { boundedCopy, CACHE_KEY, restoreCache } from './persistence';
import { pruned } from './prune';

function crowdedCache(body: string) {
  const cache = new ConversationCache();
  cache.put('lists', listKey({ view: 'queue' }), { pages: 4, nextCursor: null, edge: null });
  for (let index = 0; index < 200; index++) {
    const id = `c${index}`;
    cache.putConversations([
      { id, version: 1, state: 'queued', stateSince: `${1000 + index}` } as any,
    ]);
    const messages = Array.from({ length: 80 }, (_, seq): any => ({ seq: seq + 1, body }));
    cache.put('threads', id, { messages, openedAt: index });
  }
  return cache;
}

it("keeps each view's first page and the ends of the last opened threads", () => {
  const { conversations, threads } = boundedCopy(crowdedCache('Hi').state, 'me');
  expect(Object.keys(conversations)).toHaveLength(50 + 30);
  expect(Object.keys(threads)).toHaveLength(30);
  expect(threads.c199.messages.map(({ seq }) => seq)).toEqual(
    Array.from({ length: 50 }, (_, index) => 31 + index),
  );
});

it('forgets what is neither listed, shown nor recent', () => {
  const cache = crowdedCache('Hi');
  cache.put('lists', listKey({ view: 'queue' }), { pages: 1, nextCursor: 'on', edge: '1009 c9' });
  const { conversations, threads } = pruned(cache.state, { lists: [], threadIds: ['c50'] }, 'me');
  expect(Object.keys(conversations)).toHaveLength(10 + 1 + 30);
  expect([threads.c50?.openedAt, threads.c51]).toEqual([50, undefined]);
});

it('stays under 2 MB with long Chinese messages', () => {
  const copy = boundedCopy(crowdedCache('长'.repeat(2000)).state, 'me');
  expect(Buffer.byteLength(JSON.stringify(copy))).toBeLessThan(2e6);
  expect(copy.threads.c199).toBeDefined();
});

it("never shows one person's cache to another", async () => {
  const storage = memoryStorage();
  const state = boundedCopy(crowdedCache('Hi').state, 'ana');
  await storage.setItem(CACHE_KEY, JSON.stringify({ meId: 'ana', state }));
  const [anas, bens] = [new ConversationCache(), new ConversationCache()];
  await restoreCache(anas, storage, 'ana');
  await restoreCache(bens, storage, 'ben');
  expect([anas.state.conversations, bens.state.conversations]).toEqual([state.conversations, {}]);
});
