import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { messages } from '../../conversations/conversations.tables';
import { instant, primaryId } from '../../platform/database/columns';
import { channelReference } from '../channels.tables';

/** One call to a provider. A message's parts are sent in order, and none of them twice. */
export const messageParts = pgTable(
  'message_parts',
  {
    id: primaryId(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    attempts: integer().notNull().default(0),
    notBefore: instant(),
    /** Set, in the database's time, while a process is sending it; that process keeps renewing it. */
    claimedUntil: instant(),
    sentAt: instant(),
  },
  (table) => [uniqueIndex('message_parts_position').on(table.messageId, table.position)],
);

/** What the provider says of one of its ids. It has no part while a receipt is ahead of the send. */
export const receipts = pgTable(
  'message_receipts',
  {
    channelId: channelReference(),
    providerId: text().notNull(),
    partId: uuid().references(() => messageParts.id, { onDelete: 'cascade' }),
    state: text({ enum: ['sent', 'failed', 'delivered', 'read'] }).notNull(),
    error: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.channelId, table.providerId] }),
    index('message_receipts_part').on(table.partId),
    index('message_receipts_unmatched')
      .on(table.createdAt)
      .where(sql`part_id is null`),
  ],
);

export type PartRow = typeof messageParts.$inferSelect;
export type ReceiptRow = typeof receipts.$inferSelect;
