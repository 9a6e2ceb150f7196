import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useMe, useSession } from '@/api/session';
import { useTabBadge } from '@/features/navigation/badges';
import type { CacheState } from './conversations/cache';
import { filterKey } from './conversations/inbox-rules';
import { conversationSyncOf, startLiveSync } from './live-sync';

export function useConversationSync() {
  const token = useSession((session) => session.token);
  return conversationSyncOf(useMe().id, token);
}

export function useCached<Part>(select: (state: CacheState) => Part): Part {
  return useStore(useConversationSync().cache.store, select);
}

/** Mounted once behind sign-in. The Inbox's badge is the Queue plus one's own unread conversations. */
export function useLiveSync(): void {
  const meId = useMe().id;
  const token = useSession((session) => session.token);
  useEffect(() => (token ? startLiveSync(meId, token) : undefined), [meId, token]);
  const waiting = useCached(({ counts, conversations, outdated }) => {
    const unread = Object.values(conversations).filter(
      ({ id, assigneeId, unreadCount }) => assigneeId === meId && unreadCount > 0 && !outdated[id],
    );
    return unread.length + (counts[filterKey({})]?.queue ?? 0);
  });
  useTabBadge('/inbox', waiting);
}
