import { TICKET_FIELD_TYPES } from '@contact-center/contract/ticket-fields';
import type { TicketFilter } from '@contact-center/contract/ticket-views';
import { TICKET_PRIORITIES } from '@contact-center/contract/tickets';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { departments, orgReference } from '../../organization/organization.tables';
import { primaryId } from '../../platform/database/columns';

export const ticketFields = pgTable('ticket_fields', {
  id: primaryId(),
  orgId: orgReference(),
  label: text().notNull(),
  type: text({ enum: TICKET_FIELD_TYPES }).notNull(),
  choices: text().array().notNull().default([]),
  requiredToResolve: boolean().notNull().default(false),
});

export const slaPolicies = pgTable('sla_policies', {
  id: primaryId(),
  orgId: orgReference(),
  name: text().notNull(),
  departmentId: uuid().references(() => departments.id, { onDelete: 'cascade' }),
  priority: text({ enum: TICKET_PRIORITIES }),
  firstResponseMinutes: integer(),
  resolutionMinutes: integer(),
  warningPercent: integer().notNull(),
  aroundTheClock: boolean().notNull(),
});

export const ticketSettings = pgTable('ticket_settings', {
  orgId: orgReference().primaryKey(),
  autoCloseDays: integer().notNull(),
  acknowledge: boolean().notNull(),
});

export const ticketFilters = pgTable(
  'ticket_filters',
  {
    id: primaryId(),
    orgId: orgReference(),
    ownerId: uuid().notNull(),
    name: text().notNull(),
    shared: boolean().notNull().default(false),
    filter: jsonb().$type<TicketFilter>().notNull(),
  },
  (table) => [index('ticket_filters_org').on(table.orgId)],
);
