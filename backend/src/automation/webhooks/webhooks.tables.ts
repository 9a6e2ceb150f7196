import { WEBHOOK_EVENTS, type WebhookDelivery } from '@contact-center/contract/integrations';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { orgReference } from '../../organization/organization.tables';
import { instant, primaryId } from '../../platform/database/columns';

export const webhooks = pgTable('webhooks', {
  id: primaryId(),
  orgId: orgReference(),
  name: text().notNull(),
  url: text().notNull(),
  events: text({ enum: WEBHOOK_EVENTS }).array().notNull(),
  enabled: boolean().notNull(),
  sealedSecret: text().notNull(),
});

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    /** No foreign key: a ticket's write must not fail because its webhook was just deleted. */
    webhookId: uuid().notNull(),
    customerId: uuid(),
    event: text().$type<WebhookDelivery['event']>().notNull(),
    /** Set where the same thing may be announced twice. */
    subjectId: uuid(),
    /** Emptied once it is delivered. */
    body: text().notNull(),
    state: text().$type<WebhookDelivery['state']>().notNull().default('pending'),
    attempts: integer().notNull().default(0),
    error: text(),
    nextAttemptAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('webhook_deliveries_recent').on(table.webhookId, table.id),
    index('webhook_deliveries_due')
      .on(table.webhookId, table.nextAttemptAt)
      .where(sql`state = 'pending'`),
    uniqueIndex('webhook_deliveries_subject')
      .on(table.webhookId, table.subjectId)
      .where(sql`subject_id is not null`),
  ],
);

export type WebhookRow = typeof webhooks.$inferSelect;
export type DeliveryRow = typeof webhookDeliveries.$inferSelect;
