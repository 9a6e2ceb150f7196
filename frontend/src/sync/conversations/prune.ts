import { INBOX_VIEWS } from '@contact-center/contract/conversations';
import type { CacheState } from './cache';
import { listKey, type InboxList } from './inbox-rules';
import { rowsOf } from './list-sync';

const MAX_THREADS = 30;

const only = <Value>(record: Record<string, Value>, keys: Set<string>) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => keys.has(key)));

export const latestThreads = ({ threads }: CacheState) =>
  Object.entries(threads)
    .sort(([, a], [, b]) => b.openedAt - a.openedAt)
    .slice(0, MAX_THREADS);

/** A day's events would otherwise pile up in memory. What is shown, listed or recent stays. */
export function pruned(
  state: CacheState,
  shown: { lists: InboxList[]; threadIds: string[] },
  meId: string,
): Partial<CacheState> {
  const lists = [...INBOX_VIEWS.map((view) => ({ view })), ...shown.lists];
  const threadIds = new Set([...shown.threadIds, ...latestThreads(state).map(([id]) => id)]);
  const listed = lists.flatMap((list) => {
    const fetched = state.lists[listKey(list)];
    return fetched ? rowsOf(state, list, fetched.edge, meId).map(({ id }) => id) : [];
  });
  const ids = new Set([...threadIds, ...listed]);
  return {
    conversations: only(state.conversations, ids),
    outdated: only(state.outdated, ids),
    threads: only(state.threads, threadIds),
    lists: only(state.lists, new Set(lists.map(listKey))),
  };
}
