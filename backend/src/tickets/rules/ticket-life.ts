import { storableText } from '@contact-center/contract/text';
import type { FieldChange } from '@contact-center/contract/ticket-events';
import { isSettled, type TicketStatus } from '@contact-center/contract/tickets';
import { getTableColumns } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { newId } from '../../platform/database/columns';
import type { TicketActor } from '../tickets.events';
import { tickets, type TicketEventRow, type TicketRow } from '../tickets.tables';

// It names every member, since copying an object is many times slower when the copy gains one.
const DEFAULTS = Object.fromEntries([
  ...Object.entries(getTableColumns(tickets)).map(([name, column]) => [
    name,
    column.default ?? null,
  ]),
  ...['assigneeName', 'customerName', 'customerEmail'].map((name) => [name, null]),
]) as unknown as TicketRow;

/** A ticket before it has a title or a number. Its lists are shared: replace them, never push. */
export const blankTicket = (orgId: string, now: Date): TicketRow => ({
  ...DEFAULTS,
  id: newId(),
  orgId,
  pageKey: randomUUID(),
  status: 'open',
  priority: 'normal',
  statusChangedAt: now,
  createdAt: now,
  updatedAt: now,
});

/** The status with all that it implies. */
export function movedTo(ticket: TicketRow, status: TicketStatus, now: Date): Partial<TicketRow> {
  if (status === ticket.status) return {};
  const settles = isSettled(status);
  return {
    status,
    statusChangedAt: now,
    resolvedAt: settles ? (ticket.resolvedAt ?? now) : null,
    closedAt: status === 'closed' ? now : null,
    reopenCount: ticket.reopenCount + Number(ticket.status === 'resolved' && !settles),
    awaitsReply: ticket.awaitsReply && !settles,
  };
}

export const statusAfterCustomerReply = (status: TicketStatus): TicketStatus =>
  status === 'pending' || status === 'resolved' ? 'open' : status;

export type EventDraft = Pick<TicketEventRow, 'kind'> & Partial<TicketEventRow>;

export function newEvent(
  ticket: TicketRow,
  actor: TicketActor,
  draft: EventDraft,
  now: Date,
): TicketEventRow {
  const macro = actor.kind === 'employee' ? actor.macro : undefined;
  const writer = actor.kind === 'customer' ? actor.id : undefined;
  return {
    id: newId(),
    orgId: ticket.orgId,
    ticketId: ticket.id,
    position: 0,
    clientId: null,
    actorKind: actor.kind,
    actorId: actor.id ?? null,
    // A customer's name stands only on their own words, which are erased with them.
    actorName: actor.kind === 'customer' && !draft.public ? null : (actor.name ?? null),
    public: false,
    customerId: draft.public ? (writer ?? ticket.customerId) : null,
    attachments: [],
    deliveryState: null,
    deliveryError: null,
    at: now,
    ...draft,
    text: storableText(draft.text ?? ''),
    details: { macro, ...draft.details },
  };
}

/** A change of status is an event of its own; the other fields share one. */
export function eventsFor(changes: FieldChange[]): EventDraft[] {
  const status = changes.find(({ field }) => field === 'status');
  const others = changes.filter((change) => change !== status);
  const drafts: EventDraft[] = [];
  if (others.length > 0) {
    const text = `Changed ${others.map(({ field }) => field).join(', ')}`;
    drafts.push({ kind: 'change', text, details: { changes: others } });
  }
  if (status) {
    const text = `${String(status.from)} → ${String(status.to)}`;
    drafts.push({ kind: 'status', text, details: { changes: [status] } });
  }
  return drafts;
}
