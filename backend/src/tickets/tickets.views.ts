import type { TicketEvent } from '@contact-center/contract/ticket-events';
import type { Ticket } from '@contact-center/contract/tickets';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Files } from '../platform/files/files.service';
import { slaOf } from './sla/sla-clocks';
import { tickets, type TicketEventRow, type TicketRow } from './tickets.tables';

const ofCustomer = (column: string) =>
  sql<string | null>`(select ${sql.raw(column)} from customers where id = tickets.customer_id)`;

/** Selects a TicketRow. */
export const ticketColumns = {
  ...getTableColumns(tickets),
  assigneeName: sql<string | null>`(select name from employees where id = tickets.assignee_id)`,
  customerName: ofCustomer('name'),
  customerEmail: ofCustomer('email'),
};

const { id, number, title, status } = tickets;
export const referenceColumns = { id, number, title, status };

const timestamp = (time: Date | null) => time?.toISOString() ?? null;

export function toTicket(row: TicketRow): Ticket {
  return {
    id: row.id,
    orgId: row.orgId,
    number: row.number,
    version: row.version,
    revision: row.revision,
    title: row.title,
    description: row.description,
    status: row.status,
    priority: row.priority,
    source: row.source,
    assigneeId: row.assigneeId,
    assigneeName: row.assigneeName,
    departmentId: row.departmentId,
    customerId: row.customerId,
    customerName: row.customerName,
    conversationId: row.conversationId,
    tags: row.tags,
    followerIds: row.followerIds,
    fields: row.fields,
    dueAt: timestamp(row.dueAt),
    sla: slaOf(row),
    deadlineAt: timestamp(row.deadlineAt),
    awaitsReply: row.awaitsReply,
    mergedIntoId: row.mergedIntoId,
    rating: row.rating,
    firstRespondedAt: timestamp(row.firstRespondedAt),
    resolvedAt: timestamp(row.resolvedAt),
    closedAt: timestamp(row.closedAt),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toTicketEvent(row: TicketEventRow, files: Files): TicketEvent {
  return {
    id: row.id,
    ticketId: row.ticketId,
    position: row.position,
    clientId: row.clientId,
    kind: row.kind,
    actorKind: row.actorKind,
    actorId: row.actorId,
    actorName: row.actorName,
    text: row.text,
    public: row.public,
    deliveryState: row.deliveryState,
    deliveryError: row.deliveryError,
    ...row.details,
    attachments: row.attachments.map((file) => files.link(file)),
    at: row.at.toISOString(),
  };
}
