import { sql } from 'drizzle-orm';
import { boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';

export const savedReplies = pgTable(
  'saved_replies',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    authorId: uuid().notNull(),
    shortcut: text().notNull(),
    body: text().notNull(),
    shared: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('saved_replies_shared')
      .on(table.orgId, table.shortcut)
      .where(sql`shared`),
    uniqueIndex('saved_replies_own')
      .on(table.authorId, table.shortcut)
      .where(sql`not shared`),
  ],
);

export type SavedReplyRow = typeof savedReplies.$inferSelect;
