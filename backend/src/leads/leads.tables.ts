import { LEAD_STAGES } from '@contact-center/contract/leads';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { contactColumns, customers } from '../customers/customers.tables';
import { orgReference } from '../organization/organization.tables';
import { instant } from '../platform/database/columns';

export const leads = pgTable(
  'leads',
  {
    ...contactColumns(),
    source: text().notNull().default(''),
    stage: text({ enum: LEAD_STAGES }).notNull().default('new'),
    /** Erasing a customer erases the leads that they were. */
    convertedCustomerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('leads_newest').on(table.orgId, table.id),
    index('leads_stats').on(table.orgId, table.createdAt, table.stage, table.source),
    index('leads_phone').on(table.phone),
    index('leads_email').on(table.email),
    index('leads_customer').on(table.convertedCustomerId),
    index('leads_search').using('gin', table.search),
  ],
);

export const leadSettings = pgTable('lead_settings', {
  orgId: orgReference().primaryKey(),
  sources: text().array().notNull(),
  autoAssign: boolean().notNull(),
  lastOwnerId: uuid(),
});

export type LeadRow = typeof leads.$inferSelect;
