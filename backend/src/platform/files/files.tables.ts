import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    /** Who may attach it: an employee's or a visitor's id. */
    uploader: text().notNull(),
    name: text().notNull(),
    contentType: text().notNull(),
    size: integer().notNull(),
    /** Files that nothing has attached are swept away. */
    attached: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('files_unattached')
      .on(table.createdAt)
      .where(sql`not attached`),
  ],
);
