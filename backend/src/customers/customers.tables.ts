import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, searchColumn } from '../platform/database/columns';

export const customers = pgTable(
  'customers',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    company: text(),
    tags: text().array().notNull().default([]),
    ownerId: uuid(),
    fromLeadId: uuid(),
    search: searchColumn().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('customers_newest').on(table.orgId, table.id),
    index('customers_search').using('gin', table.search),
  ],
);

/** Who a customer is on one channel. Only the channel vouches for it, never something typed. */
export const identities = pgTable(
  'identities',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    channelId: uuid().notNull(),
    externalId: text().notNull(),
  },
  (table) => [
    uniqueIndex('identities_external').on(table.channelId, table.externalId),
    index('identities_customer').on(table.customerId),
  ],
);

export type CustomerRow = typeof customers.$inferSelect;
export type IdentityRow = typeof identities.$inferSelect;
