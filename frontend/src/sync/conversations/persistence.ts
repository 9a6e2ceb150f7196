import { DEFAULT_PAGE_SIZE } from '@contact-center/contract/api';
import { INBOX_VIEWS } from '@contact-center/contract/conversations';
import { Observable, auditTime, type Subscription } from 'rxjs';
import type { KeyValueStorage } from '../outbox-types';
import { EMPTY_CACHE, type CacheState, type ConversationCache } from './cache';
import { filterKey, listKey } from './inbox-rules';
import { rowsOf } from './list-sync';
import { latestThreads } from './prune';

export const CACHE_KEY = 'conversations';
const SAVE_EVERY_MS = 500;
/** With the rows, this stays under Android's 2 MB for one stored value, in any script. */
const THREAD_CHARACTERS = 450_000;

/** What is kept on disk: each view's first page, and the ends of the last opened threads. */
export function boundedCopy(state: CacheState, meId: string): CacheState {
  const copy = JSON.parse(JSON.stringify(EMPTY_CACHE)) as CacheState;
  for (const view of INBOX_VIEWS) {
    const key = listKey({ view });
    const window = state.lists[key];
    if (!window) continue;
    copy.lists[key] = { pages: 1, nextCursor: null, edge: window.edge };
    const rows = rowsOf(state, { view }, window.edge, meId).slice(0, DEFAULT_PAGE_SIZE);
    for (const row of rows) copy.conversations[row.id] = row;
  }
  const counts = state.counts[filterKey({})];
  if (counts) copy.counts[filterKey({})] = counts;

  let room = THREAD_CHARACTERS;
  for (const [id, { messages, openedAt }] of latestThreads(state)) {
    const conversation = state.conversations[id];
    const kept = messages.slice(-DEFAULT_PAGE_SIZE);
    const size = JSON.stringify(kept).length;
    if (!conversation || size > room) continue;
    room -= size;
    copy.threads[id] = { messages: kept, openedAt };
    copy.conversations[id] = conversation;
    if (state.outdated[id]) copy.outdated[id] = true;
  }
  return copy;
}

export async function restoreCache(
  cache: ConversationCache,
  storage: KeyValueStorage,
  meId: string,
): Promise<void> {
  const text = await storage.getItem(CACHE_KEY);
  const saved = text ? (JSON.parse(text) as { meId: string; state: CacheState }) : undefined;
  if (saved?.meId !== meId) return;
  cache.store.setState({
    ...saved.state,
    threads: { ...cache.state.threads, ...saved.state.threads },
  });
}

export function keepSaving(
  cache: ConversationCache,
  storage: KeyValueStorage,
  meId: string,
): Subscription {
  return new Observable<CacheState>((changes) => cache.store.subscribe((now) => changes.next(now)))
    .pipe(auditTime(SAVE_EVERY_MS))
    .subscribe((state) => {
      const text = JSON.stringify({ meId, state: boundedCopy(state, meId) });
      storage.setItem(CACHE_KEY, text).catch(console.warn);
    });
}
