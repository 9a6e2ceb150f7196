import { useEffect, useMemo } from 'react';
import { listKey, type InboxList } from '@/sync/conversations/inbox-rules';
import { rowsOf } from '@/sync/conversations/list-sync';
import { useCached, useConversationSync } from '@/sync/useLiveSync';

/** One view's rows from the device's cache, kept current while shown; shaped for `PagedList`. */
export function useInboxRows(list: InboxList) {
  const sync = useConversationSync();
  const key = listKey(list);
  const conversations = useCached((state) => state.conversations);
  const outdated = useCached((state) => state.outdated);
  const fetched = useCached((state) => state.lists[key]);
  const error = useCached((state) => state.errors[key]);
  useEffect(() => sync.showList(list), [sync, list]);
  const items = useMemo(
    () => fetched && rowsOf({ conversations, outdated }, list, fetched.edge, sync.meId),
    [conversations, outdated, list, fetched, sync],
  );
  return {
    items,
    error,
    reload: () => sync.catchUp(),
    loadMore: fetched?.nextCursor ? () => sync.lists.loadMore(list) : undefined,
  };
}
