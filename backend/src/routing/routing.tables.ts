import type { OpeningHours, RoutingRules } from '@contact-center/contract/routing';
import { index, jsonb, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { conversations } from '../conversations/conversations.tables';
import { departments, orgReference } from '../organization/organization.tables';
import { instant } from '../platform/database/columns';

/** A null department is the organisation. Null rules or hours follow the level above. */
export const routingSettings = pgTable(
  'routing_settings',
  {
    orgId: orgReference(),
    departmentId: uuid().references(() => departments.id, { onDelete: 'cascade' }),
    rules: jsonb().$type<RoutingRules>(),
    hours: jsonb().$type<OpeningHours>(),
  },
  (table) => [
    unique('routing_settings_level').on(table.orgId, table.departmentId).nullsNotDistinct(),
  ],
);

const conversationKey = () =>
  uuid()
    .primaryKey()
    .references(() => conversations.id, { onDelete: 'cascade' });

/** What routing has done for a conversation, so that it does each thing once. */
export const routingMarks = pgTable('routing_marks', {
  conversationId: conversationKey(),
  /** The opening that the last out-of-hours reply named. */
  awayUntil: instant(),
  positionToldAt: instant(),
  alertedAt: instant(),
  /** The agent from whom it last returned to the queue. */
  passedOverId: uuid(),
  passedOverAt: instant(),
  /** When it was last transferred or woke from a snooze; its agent's silence counts from here. */
  heldSince: instant(),
});

export const ratings = pgTable(
  'ratings',
  {
    conversationId: conversationKey(),
    orgId: uuid().notNull(),
    /** Who had the conversation when it was rated. */
    employeeId: uuid(),
    score: smallint().notNull(),
    comment: text(),
    /** Set while the customer's next message is to be the comment. */
    commentInvitedAt: instant(),
    ratedAt: instant().notNull(),
  },
  (table) => [index('ratings_org').on(table.orgId, table.ratedAt)],
);

export type RoutingMarks = typeof routingMarks.$inferSelect;
