import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, searchColumn } from '../platform/database/columns';

/** What customers and leads have in common. */
export const contactColumns = () => ({
  id: primaryId(),
  orgId: uuid().notNull(),
  name: text().notNull(),
  phone: text(),
  email: text(),
  company: text(),
  tags: text().array().notNull().default([]),
  ownerId: uuid(),
  search: searchColumn().notNull(),
  createdAt: instant().notNull(),
});

export const customers = pgTable(
  'customers',
  { ...contactColumns(), fromLeadId: uuid() },
  (table) => [
    index('customers_newest').on(table.orgId, table.id),
    index('customers_phone')
      .on(table.phone)
      .where(sql`phone is not null`),
    index('customers_email')
      .on(table.email)
      .where(sql`email is not null`),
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
