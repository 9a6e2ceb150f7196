import { DELIVERY_STATES } from '@contact-center/contract/messages';
import { TICKET_ACTOR_KINDS, TICKET_EVENT_KINDS } from '@contact-center/contract/ticket-events';
import type { TicketAlert, TicketEventDetails } from '@contact-center/contract/ticket-events';
import type { TicketFieldValues } from '@contact-center/contract/ticket-fields';
import {
  TICKET_PRIORITIES,
  TICKET_SOURCES,
  TICKET_STATUSES,
} from '@contact-center/contract/tickets';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { conversations } from '../conversations/conversations.tables';
import { customers } from '../customers/customers.tables';
import { departmentReference } from '../organization/organization.tables';
import { instant, primaryId, searchColumn } from '../platform/database/columns';
import type { StoredFile } from '../platform/files/files.service';

/** An enum, so that it sorts by urgency. */
export const ticketPriority = pgEnum('ticket_priority', TICKET_PRIORITIES);

// Queries repeat these word for word, which lets them use the indexes built on them.
export const UNSETTLED = sql`status in ('open', 'in_progress', 'pending')`;
export const DEADLINE = sql`coalesce(deadline_at, 'infinity')`;
export const HAS_TAGS = sql`tags <> '{}'`;
export const HAS_FIELDS = sql`fields <> '{}'`;

export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    number: integer().notNull(),
    clientId: uuid(),
    /** Its id in the tool from which it was imported. */
    externalId: text(),
    version: integer().notNull().default(1),
    revision: integer().notNull().default(1),
    title: text().notNull(),
    description: text().notNull().default(''),
    status: text({ enum: TICKET_STATUSES }).notNull(),
    priority: ticketPriority().notNull(),
    source: text({ enum: TICKET_SOURCES }).notNull(),
    assigneeId: uuid(),
    departmentId: departmentReference(),
    customerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'set null' }),
    tags: text().array().notNull().default([]),
    fields: jsonb().$type<TicketFieldValues>().notNull().default({}),
    followerIds: uuid().array().notNull().default([]),
    mentionedIds: uuid().array().notNull().default([]),
    /** Followers and the mentioned together, for the access policy. */
    participantIds: uuid().array().notNull().default([]),
    /** The address that the customer wrote from or left. */
    replyTo: text(),
    language: text(),
    /** The secret in the link to the customer's page. */
    pageKey: uuid().notNull().defaultRandom(),
    /** The chat channel on which it last wrote to the customer, and when. */
    wroteOnChannelId: uuid(),
    wroteAt: instant(),
    awaitsReply: boolean().notNull().default(false),
    mergedIntoId: uuid(),
    followUpOfId: uuid(),
    rating: integer(),
    reopenCount: integer().notNull().default(0),
    dueAt: instant(),
    slaSpentMinutes: doublePrecision().notNull().default(0),
    slaRunningSince: instant(),
    firstResponseWarnAt: instant(),
    firstResponseDueAt: instant(),
    firstResponseBreached: boolean().notNull().default(false),
    resolutionWarnAt: instant(),
    resolutionDueAt: instant(),
    resolutionBreached: boolean().notNull().default(false),
    sentAlerts: text().array().$type<TicketAlert[]>().notNull().default([]),
    deadlineAt: instant(),
    /** When its next alert is due, or it closes itself. */
    timerAt: instant(),
    firstRespondedAt: instant(),
    resolvedAt: instant(),
    closedAt: instant(),
    statusChangedAt: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => {
    const sparse = (column: { name: string }) => sql`${column} is not null`;
    const newest = [table.createdAt, table.number] as const;
    return [
      uniqueIndex('tickets_number').on(table.orgId, table.number),
      uniqueIndex('tickets_client_id')
        .on(table.orgId, table.clientId)
        .where(sparse(table.clientId)),
      uniqueIndex('tickets_external_id')
        .on(table.externalId, table.orgId)
        .where(sparse(table.externalId)),
      index('tickets_created').on(table.orgId, ...newest),
      index('tickets_updated').on(table.orgId, table.updatedAt, table.number),
      index('tickets_status').on(table.orgId, table.status, ...newest),
      index('tickets_priority').on(table.orgId, table.priority, ...newest),
      index('tickets_deadline').on(table.orgId, DEADLINE, table.number),
      index('tickets_assignee')
        .on(table.assigneeId, ...newest)
        .where(sparse(table.assigneeId)),
      index('tickets_department').on(table.departmentId, table.orgId),
      index('tickets_participants')
        .using('gin', table.participantIds)
        .where(sql`participant_ids <> '{}'`),
      index('tickets_held')
        .on(table.assigneeId, ...newest)
        .where(sql`assignee_id is not null and ${UNSETTLED}`),
      index('tickets_unassigned')
        .on(table.orgId, ...newest)
        .where(sql`assignee_id is null and ${UNSETTLED}`),
      index('tickets_resolved').on(table.orgId, table.resolvedAt).where(sparse(table.resolvedAt)),
      index('tickets_customer').on(table.customerId).where(sparse(table.customerId)),
      index('tickets_conversation').on(table.conversationId).where(sparse(table.conversationId)),
      index('tickets_merged').on(table.mergedIntoId).where(sparse(table.mergedIntoId)),
      index('tickets_follow_up').on(table.followUpOfId).where(sparse(table.followUpOfId)),
      index('tickets_timer').on(table.timerAt).where(sparse(table.timerAt)),
      index('tickets_tags').using('gin', table.tags).where(HAS_TAGS),
      index('tickets_fields').using('gin', table.fields.op('jsonb_path_ops')).where(HAS_FIELDS),
    ];
  },
);

const ticketReference = () =>
  uuid()
    .notNull()
    .references(() => tickets.id, { onDelete: 'cascade' });

export const ticketEvents = pgTable(
  'ticket_events',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    ticketId: ticketReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    clientId: uuid(),
    kind: text({ enum: TICKET_EVENT_KINDS }).notNull(),
    actorKind: text({ enum: TICKET_ACTOR_KINDS }).notNull(),
    actorId: uuid(),
    actorName: text(),
    text: text().notNull(),
    public: boolean().notNull().default(false),
    /** Whose it is. A public event is shown to this customer alone, whatever is merged later. */
    customerId: uuid(),
    attachments: jsonb().$type<StoredFile[]>().notNull().default([]),
    details: jsonb().$type<TicketEventDetails>().notNull().default({}),
    deliveryState: text({ enum: DELIVERY_STATES }),
    deliveryError: text(),
    at: instant().notNull(),
  },
  (table) => [
    index('ticket_events_timeline').on(table.ticketId, table.position),
    uniqueIndex('ticket_events_client_id')
      .on(table.orgId, table.clientId)
      .where(sql`client_id is not null`),
    index('ticket_events_customer')
      .on(table.customerId)
      .where(sql`customer_id is not null`),
  ],
);

/** Apart from the ticket, so that a change of status does not index its words again. */
export const ticketSearch = pgTable(
  'ticket_search',
  { ticketId: ticketReference().primaryKey(), words: searchColumn().notNull() },
  (table) => [index('ticket_search_words').using('gin', table.words)],
);

/** Stored in both directions. */
export const ticketLinks = pgTable(
  'ticket_links',
  { ticketId: ticketReference(), otherId: ticketReference() },
  (table) => [
    primaryKey({ columns: [table.ticketId, table.otherId] }),
    index('ticket_links_other').on(table.otherId),
  ],
);

export const ticketNumbers = pgTable('ticket_numbers', {
  orgId: uuid().primaryKey(),
  last: integer().notNull(),
});

export type TicketRow = typeof tickets.$inferSelect & {
  assigneeName: string | null;
  customerName: string | null;
  customerEmail: string | null;
};
export type TicketEventRow = typeof ticketEvents.$inferSelect;
