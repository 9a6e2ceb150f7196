import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { CustomerMail } from '../../conversations/customer-mail.events';
import { instant, primaryId } from '../../platform/database/columns';

/** Every mail sent, and every mail filed on a ticket: what answers and bounces are matched with. */
export const mails = pgTable(
  'mails',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    channelId: uuid(),
    messageId: text(),
    threadKind: text({ enum: ['ticket', 'conversation'] }).notNull(),
    threadId: uuid().notNull(),
    /** Whom it was for, or from. */
    correspondent: text().notNull(),
    cc: text().array().notNull(),
    automatic: boolean().notNull(),
    /** On a mail that came in. */
    fingerprint: text(),
    /** On a requested mail. */
    ref: uuid(),
    state: text({ enum: ['queued', 'sending', 'sent', 'failed', 'unknown'] }),
    /** Kept only until it has been sent. */
    content: jsonb().$type<Pick<CustomerMail, 'subject' | 'text' | 'fileIds'>>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('mails_message_id').on(table.orgId, table.messageId),
    index('mails_thread').on(table.threadId, table.id),
    index('mails_correspondent').on(table.orgId, table.correspondent, table.createdAt),
    uniqueIndex('mails_fingerprint')
      .on(table.orgId, table.fingerprint)
      .where(sql`fingerprint is not null`),
    uniqueIndex('mails_ref').on(table.ref),
  ],
);

export type MailRow = typeof mails.$inferSelect;
