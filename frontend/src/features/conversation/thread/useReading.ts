import type { Conversation } from '@contact-center/contract/conversations';
import { useEffect, useState } from 'react';
import { api } from '@/api/client';
import { useOnline } from '@/api/online';
import { useConversationSync } from '@/sync/useLiveSync';

/** Marks what the assignee has in view as read, and gives the `seq` after which it was new. */
export function useReading(
  conversation: Conversation,
  shownSeq: number,
  isWatching: boolean,
): number | null {
  const sync = useConversationSync();
  const isOnline = useOnline();
  const { id, readSeq, unreadCount, assigneeId } = conversation;
  const [unreadAfter, setUnreadAfter] = useState(unreadCount > 0 ? readSeq : null);
  if (!isWatching && unreadCount > 0 && unreadAfter !== readSeq) setUnreadAfter(readSeq);

  const isDue =
    isWatching && isOnline && assigneeId === sync.meId && unreadCount > 0 && shownSeq > readSeq;
  useEffect(() => {
    if (!isDue) return;
    api.post<Conversation>(`/conversations/${id}/read`, { seq: shownSeq }).then(
      (read) => sync.receiveConversation(read),
      // It stays unread, and is marked with the next message or reconnection.
      () => undefined,
    );
  }, [isDue, id, shownSeq, sync]);
  return unreadAfter;
}
