import type { Page } from '@contact-center/contract/api';
import type { TicketField } from '@contact-center/contract/ticket-fields';
import { ticketQueryString, type TicketQuery } from '@contact-center/contract/ticket-views';
import type { Ticket, TicketChanges } from '@contact-center/contract/tickets';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { queryClient, refresh, setRecord, useList, useRecord } from '@/api/queries';

const LISTS = '/tickets?';
const NO_FIELDS: TicketField[] = [];

export const ticketPath = (id: string) => `/tickets/${id}`;

export const refreshLists = () => refresh(LISTS, '/tickets/counts');

/** `q` travels apart, which keeps searches off the device. */
export const useTickets = ({ q, ...query }: TicketQuery) =>
  useList<Ticket>(LISTS + ticketQueryString(query), { q: q || undefined });

export const useTicketFields = () =>
  useRecord<Page<TicketField>>('/ticket-fields').data?.items ?? NO_FIELDS;

function listedTicket(id: string): Ticket | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Ticket>>>({
      predicate: ({ queryKey: [path] }) => String(path).startsWith(LISTS),
    })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((ticket) => ticket.id === id);
}

/** Until the ticket comes, and offline, its row from a list stands in. */
export function useTicket(id: string) {
  const query = useRecord<Ticket>(ticketPath(id));
  const isGone = query.error instanceof ApiError && query.error.status === 404;
  return { ...query, data: query.data ?? (isGone ? undefined : listedTicket(id)) };
}

/** Updates a ticket that has been opened here, unless a newer copy came first. */
export function showTicket(ticket: Ticket): void {
  const known = queryClient.getQueryData<Ticket>([ticketPath(ticket.id), {}]);
  if (known && known.revision <= ticket.revision) setRecord(ticketPath(ticket.id), ticket);
}

export async function changeTicket(id: string, changes: TicketChanges): Promise<Ticket> {
  const ticket = await api.patch<Ticket>(ticketPath(id), changes);
  showTicket(ticket);
  void refresh(`${ticketPath(id)}/`);
  void refreshLists();
  return ticket;
}
