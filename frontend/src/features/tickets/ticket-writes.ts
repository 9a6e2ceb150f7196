import type { NewTicketComment } from '@contact-center/contract/ticket-events';
import type { NewTicket } from '@contact-center/contract/tickets';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { outbox } from '@/sync/app-outbox';
import { refreshLists, ticketPath } from './ticket-data';

export const NEW_TICKET = 'ticket.new';
export const NEW_COMMENT = 'ticket.comment';

export type QueuedComment = NewTicketComment & { ticketId: string };

const idsOf = (files: { id: string }[]) => files.map(({ id }) => id);

export const queueTicket = outbox.register<NewTicket>({
  name: NEW_TICKET,
  async send(ticket, { clientId, attachments }) {
    // A ticket whose direct request went unanswered keeps that request's client id.
    await api.post('/tickets', { clientId, ...ticket, attachmentIds: idsOf(attachments) });
    await refreshLists();
  },
});

export const queueComment = outbox.register<QueuedComment>({
  name: NEW_COMMENT,
  async send({ ticketId, ...comment }, { clientId, attachments }) {
    const path = ticketPath(ticketId);
    await api.post(`${path}/comments`, { ...comment, clientId, attachmentIds: idsOf(attachments) });
    await refresh(path);
  },
});
