import { AUDIT_ACTIONS } from '@contact-center/contract/audit';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { orgReference } from '../organization.tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: primaryId(),
    orgId: orgReference(),
    actorId: uuid().notNull(),
    actorName: text().notNull(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    subject: text().notNull(),
    detail: text().notNull().default(''),
    address: text().notNull().default(''),
    at: instant().notNull(),
  },
  (table) => [index('audit_entries_newest').on(table.orgId, table.id)],
);
