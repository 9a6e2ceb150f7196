import type { TicketCounts } from '@contact-center/contract/ticket-views';
import { useEffect } from 'react';
import { asyncScheduler, merge, throttleTime } from 'rxjs';
import { refresh, useRecord } from '@/api/queries';
import { useTabBadge } from '@/features/navigation/badges';
import { useServerEvent } from '@/realtime/hooks';
import { realtime } from '@/realtime/realtime';
import { refreshLists, showTicket, ticketPath } from './ticket-data';
import './ticket-writes';

const LIST_REFRESH_MS = 2000;

/** Mounted once behind sign-in, which also lets ticket writes in the outbox go out. */
export function useLiveTickets(): void {
  useServerEvent('ticket.updated', ({ ticket }) => {
    showTicket(ticket);
    void refresh(`${ticketPath(ticket.id)}/`);
  });
  useServerEvent('ticket.removed', ({ id }) => void refresh(ticketPath(id)));
  useEffect(() => {
    const subscription = merge(realtime.on('ticket.updated'), realtime.on('ticket.removed'))
      .pipe(throttleTime(LIST_REFRESH_MS, asyncScheduler, { leading: true, trailing: true }))
      .subscribe(() => void refreshLists());
    return () => subscription.unsubscribe();
  }, []);
  useTabBadge('/tickets', useRecord<TicketCounts>('/tickets/counts').data?.views.mine ?? 0);
}
