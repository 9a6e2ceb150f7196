import type { Message } from '@contact-center/contract/messages';
import type { MessageWrite } from '@/sync/conversations/message-writes';
import type { OutboxItem } from '@/sync/outbox-types';

export type TimelineRow = { key: string } & (
  | { kind: 'message' | 'event'; message: Message; startsDay: boolean; startsUnread: boolean }
  | { kind: 'pending'; item: OutboxItem<MessageWrite> }
);

const dayOf = (message: Message) => new Date(message.sentAt).toDateString();

/** Stored messages in order, then those still in the outbox. One that is in both shows once. */
export function timelineOf(
  messages: Message[],
  pending: OutboxItem<MessageWrite>[],
  unreadAfter: number | null,
): TimelineRow[] {
  const firstUnread = messages.find(
    ({ seq, sender }) => unreadAfter !== null && seq > unreadAfter && sender === 'customer',
  );
  const days = messages.map(dayOf);
  const stored = messages.map((message, index): TimelineRow => ({
    key: message.id,
    kind: message.event ? 'event' : 'message',
    message,
    startsDay: days[index] !== days[index - 1],
    startsUnread: message === firstUnread && message.seq > 1,
  }));
  const unsent = pending
    .filter(({ id }) => !messages.some(({ clientId }) => clientId === id))
    .map((item): TimelineRow => ({ key: item.id, kind: 'pending', item }));
  return [...stored, ...unsent];
}

const LEAST_HEIGHTS = { event: 34, message: 83, pending: 83 };

/** Enough of the last rows to fill this height. */
export function lastScreenful(rows: TimelineRow[], height: number): TimelineRow[] {
  let room = height;
  const first = rows.findLastIndex(({ kind }) => (room -= LEAST_HEIGHTS[kind]) <= 0);
  return rows.slice(Math.max(0, first));
}
