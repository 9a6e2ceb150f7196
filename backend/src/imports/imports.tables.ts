import type { ErrorBody } from '@contact-center/contract/api';
import {
  IMPORT_KINDS,
  IMPORT_STATES,
  type ImportOptions,
  type RowProblem,
} from '@contact-center/contract/imports';
import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

export const imports = pgTable('imports', {
  id: primaryId(),
  orgId: orgReference(),
  employeeId: uuid().notNull(),
  kind: text({ enum: IMPORT_KINDS }).notNull(),
  fileId: uuid().notNull(),
  fileName: text().notNull(),
  options: jsonb().$type<ImportOptions>().notNull().default({}),
  state: text({ enum: IMPORT_STATES }).notNull().default('draft'),
  stoppedBy: jsonb().$type<ErrorBody>(),
  totalRows: integer().notNull().default(0),
  added: integer().notNull().default(0),
  duplicates: integer().notNull().default(0),
  failed: integer().notNull().default(0),
  createdAt: instant().notNull(),
});

export const importFailures = pgTable(
  'import_failures',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    orgId: uuid().notNull(),
    row: integer().notNull(),
    problems: jsonb().$type<RowProblem[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.row] })],
);

export type ImportRow = typeof imports.$inferSelect;
