import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { identities } from '../../customers/customers.tables';

export interface PendingCode {
  email: string;
  hash: string;
  expiresAt: number;
  attempts: number;
}

/** What a visitor said of themselves. They never see their customer record, which agents edit. */
export const visitors = pgTable('visitors', {
  identityId: uuid()
    .primaryKey()
    .references(() => identities.id, { onDelete: 'cascade' }),
  name: text(),
  email: text(),
  emailConfirmed: boolean().notNull().default(false),
  pendingCode: jsonb().$type<PendingCode>(),
  /** The last reply that went out by e-mail. */
  mailedConversationId: uuid(),
  mailedSeq: integer().notNull().default(0),
});

export type VisitorRow = typeof visitors.$inferSelect;
