import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { employees } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

const employeeReference = () =>
  uuid()
    .notNull()
    .references(() => employees.id);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    employeeId: employeeReference(),
    tokenHash: text().notNull(),
    userAgent: text().notNull(),
    /** Set on an API key, which never idles out and is no device. */
    keyName: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('sessions_token').on(table.tokenHash),
    index('sessions_employee').on(table.employeeId),
  ],
);

/** Made for every address that asks, so that the limits tell nothing of who has an account. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: primaryId(),
    accountKey: text().notNull(),
    codeHash: text().notNull(),
    attemptsLeft: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('email_codes_account').on(table.accountKey, table.createdAt)],
);

/** Set-up links, sign-in links and passkey challenges, each good for one use. */
export const oneTimeTokens = pgTable('one_time_tokens', {
  hash: text().primaryKey(),
  value: text().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    employeeId: employeeReference(),
    name: text().notNull(),
    credentialId: text().notNull(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [
    uniqueIndex('passkeys_credential').on(table.credentialId),
    index('passkeys_employee').on(table.employeeId),
  ],
);
