import type { TicketFilter, TicketView } from '@contact-center/contract/ticket-views';
import { create } from 'zustand';
import { useSession } from '@/api/session';

interface QueueState {
  /** A view, or a saved filter's id. */
  tab: TicketView | (string & {});
  /** What the user narrowed the tab by. */
  narrowing: TicketFilter;
  search: string;
}

export const WHOLE_QUEUE: QueueState = { tab: 'all', narrowing: {}, search: '' };

/** Outside the list, which is drawn anew beside each ticket on a wide screen. */
export const useQueue = create<QueueState>(() => WHOLE_QUEUE);

useSession.subscribe(({ token }, before) => {
  if (token !== before.token) useQueue.setState(WHOLE_QUEUE);
});

export function withoutBlanks(filter: TicketFilter): TicketFilter {
  const entries = Object.entries(filter) as [string, string | string[] | undefined][];
  return Object.fromEntries(entries.filter(([, value]) => value?.length));
}
