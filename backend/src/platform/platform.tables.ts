import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

/** One row, which tells whether a process has the right SECRET_KEY. */
export const keyChecks = pgTable('key_checks', { fingerprint: text().primaryKey() });

export const leases = pgTable('leases', {
  name: text().primaryKey(),
  holder: text().notNull(),
  expiresAt: instant().notNull(),
});
