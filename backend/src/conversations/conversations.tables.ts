import { CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import {
  CONVERSATION_PRIORITIES,
  CONVERSATION_STATES,
} from '@contact-center/contract/conversations';
import type { Conversation, Handoff, LinkedTicket } from '@contact-center/contract/conversations';
import { DELIVERY_STATES, SENDERS, type MessageExtras } from '@contact-center/contract/messages';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { customers, identities } from '../customers/customers.tables';
import { departmentReference } from '../organization/organization.tables';
import { instant, primaryId, searchColumn } from '../platform/database/columns';
import type { StoredFile } from '../platform/files/files.service';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    channelId: uuid().notNull(),
    channelType: text({ enum: CHANNEL_TYPES }).notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    identityId: uuid()
      .notNull()
      .references(() => identities.id, { onDelete: 'cascade' }),
    departmentId: departmentReference(),
    assigneeId: uuid(),
    participantIds: uuid().array().notNull().default([]),
    state: text({ enum: CONVERSATION_STATES }).notNull(),
    priority: text({ enum: CONVERSATION_PRIORITIES }).notNull().default('normal'),
    labels: text().array().notNull().default([]),
    snoozed: boolean().notNull().default(false),
    snoozedUntil: instant(),
    blocked: boolean().notNull().default(false),
    handoff: jsonb().$type<Handoff>(),
    ticket: jsonb().$type<LinkedTicket>(),
    language: text(),
    simulated: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    lastSeq: integer().notNull().default(0),
    readSeq: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    /** The first customer message that CustomerWrote has not yet been emitted for. */
    followUpSeq: integer(),
    lastMessage: jsonb().$type<NonNullable<Conversation['lastMessage']>>(),
    lastMessageAt: instant().notNull(),
    waitingSince: instant(),
    /** When it entered its present state; the Queue is in this order. */
    stateSince: instant().notNull(),
    startedWithBot: boolean().notNull(),
    firstQueuedAt: instant(),
    /** A person's first reply. */
    firstResponseAt: instant(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex('conversations_one_open')
      .on(table.identityId)
      .where(sql`state <> 'closed'`),
    index('conversations_identity').on(table.identityId, table.createdAt),
    index('conversations_customer').on(table.customerId),
    // No index holds a column that every message changes, so those updates touch no index.
    index('conversations_state').on(table.orgId, table.state, table.stateSince, table.id),
    // These four serve a filter, or an agent's access, that leaves few of many conversations.
    index('conversations_holder').on(table.assigneeId, table.state),
    index('conversations_department').on(table.orgId, table.departmentId),
    index('conversations_channel').on(table.channelId),
    index('conversations_participants')
      .using('gin', table.participantIds)
      .where(sql`participant_ids <> '{}'`),
    index('conversations_created').on(table.orgId, table.createdAt),
    index('conversations_labelled').using('gin', table.labels),
  ],
);

/** Every label that an organisation has used, for pickers and filters. */
export const conversationLabels = pgTable(
  'conversation_labels',
  { orgId: uuid().notNull(), name: text().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.name] })],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    channelId: uuid().notNull(),
    seq: integer().notNull(),
    version: integer().notNull().default(1),
    sender: text({ enum: SENDERS }).notNull(),
    authorId: uuid(),
    authorName: text(),
    clientId: uuid(),
    providerId: text(),
    body: text().notNull(),
    private: boolean().notNull(),
    attachments: jsonb().$type<StoredFile[]>().notNull(),
    extras: jsonb().$type<MessageExtras>().notNull(),
    search: searchColumn().notNull(),
    sentAt: instant().notNull(),
    deliveryState: text({ enum: DELIVERY_STATES }).notNull(),
    deliveryError: text(),
  },
  (table) => [
    uniqueIndex('messages_seq').on(table.conversationId, table.seq),
    uniqueIndex('messages_provider_id')
      .on(table.channelId, table.providerId)
      .where(sql`provider_id is not null`),
    uniqueIndex('messages_client_id')
      .on(table.conversationId, table.clientId)
      .where(sql`client_id is not null and sender <> 'customer'`),
    index('messages_sending')
      .on(table.conversationId, table.seq)
      .where(sql`delivery_state = 'sending'`),
    index('messages_search').using('gin', table.search),
  ],
);

export type MessageRow = Omit<typeof messages.$inferSelect, 'search'>;
export type ConversationRow = typeof conversations.$inferSelect & {
  customerName: string;
  assigneeName: string | null;
};
