import {
  RULE_ANCHORS,
  RULE_TRIGGERS,
  type Action,
  type Condition,
} from '@contact-center/contract/automation';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

const namedActions = () => ({
  id: primaryId(),
  orgId: orgReference(),
  name: text().notNull(),
  actions: jsonb().$type<Action[]>().notNull(),
});

export const macros = pgTable('macros', namedActions(), (table) => [
  index('macros_org').on(table.orgId),
]);

export const ticketRules = pgTable(
  'ticket_rules',
  {
    ...namedActions(),
    position: integer().notNull(),
    enabled: boolean().notNull(),
    trigger: text({ enum: RULE_TRIGGERS }).notNull(),
    anchor: text({ enum: RULE_ANCHORS }).notNull(),
    afterMinutes: integer(),
    match: text({ enum: ['all', 'any'] }).notNull(),
    conditions: jsonb().$type<Condition[]>().notNull(),
    lastError: text(),
    /** Counts the tickets that it has assigned in turn. */
    turn: integer().notNull().default(0),
    /** A timed rule has looked at the tickets up to this anchor time and number. */
    sweptTo: instant().notNull(),
    sweptNumber: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('ticket_rules_org').on(table.orgId)],
);

export type RuleRow = typeof ticketRules.$inferSelect;
