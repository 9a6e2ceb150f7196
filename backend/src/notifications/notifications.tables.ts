import type {
  NotificationKind,
  NotificationParams,
  NotificationSettings,
} from '@contact-center/contract/notifications';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { employees } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    employeeId: uuid().notNull(),
    customerId: uuid(),
    kind: text().$type<NotificationKind>().notNull(),
    params: jsonb().$type<NotificationParams[NotificationKind]>().notNull(),
    path: text().notNull(),
    at: instant().notNull(),
    seenAt: instant(),
    /** When the wait for its e-mail began; null once it is seen or that wait is over. */
    unmailedSince: instant(),
  },
  (table) => [
    uniqueIndex('notifications_subject').on(table.path, table.kind, table.employeeId),
    index('notifications_recent').on(table.employeeId, table.at, table.id),
    index('notifications_unmailed')
      .on(table.unmailedSince)
      .where(sql`unmailed_since is not null`),
  ],
);

export const notificationSettings = pgTable('notification_settings', {
  employeeId: uuid()
    .primaryKey()
    .references(() => employees.id),
  orgId: uuid().notNull(),
  /** Only what the person has changed. */
  chosen: jsonb().$type<Partial<NotificationSettings>>().notNull(),
});

export type NotificationRow = typeof notifications.$inferSelect;
