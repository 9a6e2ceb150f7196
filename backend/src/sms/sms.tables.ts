import { HANGUP_TRIGGERS, SMS_KINDS, SMS_STATUSES } from '@contact-center/contract/sms';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

export const smsTemplates = pgTable(
  'sms_templates',
  {
    id: primaryId(),
    orgId: orgReference(),
    name: text().notNull(),
    body: text().notNull(),
    approved: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index('sms_templates_org').on(table.orgId, table.id)],
);

export const smsBatches = pgTable(
  'sms_batches',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    kind: text({ enum: SMS_KINDS }).notNull(),
    /** The app's client id, or the call's id. It makes a repeat send nothing. */
    requestId: uuid(),
    /** Tells a repeat from another request under the same id. */
    requestHash: text().notNull(),
    templateName: text(),
    body: text().notNull(),
    senderName: text(),
    simulated: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('sms_batches_request').on(table.orgId, table.kind, table.requestId),
    index('sms_batches_newest').on(table.orgId, table.id),
    index('sms_batches_hangup')
      .on(table.orgId, table.createdAt)
      .where(sql`kind = 'hangup'`),
  ],
);

export const smsMessages = pgTable(
  'sms_messages',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    batchId: uuid()
      .notNull()
      .references(() => smsBatches.id, { onDelete: 'cascade' }),
    kind: text({ enum: SMS_KINDS }).notNull(),
    templateId: uuid(),
    customerId: uuid(),
    /** Null for the simulated carrier. */
    channelId: uuid(),
    toNumber: text().notNull(),
    toName: text(),
    renderedBody: text().notNull(),
    status: text({ enum: SMS_STATUSES }).notNull(),
    error: text(),
    attempts: integer().notNull().default(0),
    notBefore: instant(),
    /** Set just before it leaves. If it is still queued after a crash, it may have gone. */
    submittedAt: instant(),
    /** The carrier's ids of the parts that have no receipt yet. */
    awaitedIds: text().array(),
    sentAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('sms_messages_newest').on(table.orgId, table.id),
    index('sms_messages_batch').on(table.batchId, table.id),
    index('sms_messages_number').on(table.orgId, table.toNumber),
    index('sms_messages_customer')
      .on(table.customerId)
      .where(sql`customer_id is not null`),
    index('sms_messages_queued')
      .on(table.channelId, table.id)
      .where(sql`status = 'queued'`),
    index('sms_messages_awaited')
      .using('gin', table.awaitedIds)
      .with({ fastupdate: false })
      .where(sql`status = 'sent'`),
  ],
);

export const smsOptOuts = pgTable(
  'sms_opt_outs',
  { orgId: orgReference(), number: text().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.number] })],
);

export const hangupSmsConfigs = pgTable('hangup_sms_configs', {
  orgId: orgReference().primaryKey(),
  enabled: boolean().notNull(),
  templateId: uuid().references(() => smsTemplates.id, { onDelete: 'set null' }),
  trigger: text({ enum: HANGUP_TRIGGERS }).notNull(),
  dailyCap: integer().notNull(),
});

export type SmsTemplateRow = typeof smsTemplates.$inferSelect;
export type SmsBatchRow = typeof smsBatches.$inferSelect;
export type SmsMessageRow = typeof smsMessages.$inferSelect;
