import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type AppNotification,
  type NotificationSettings,
} from '@contact-center/contract/notifications';
import { getTableColumns, sql } from 'drizzle-orm';
import { notifications, type NotificationRow } from './notifications.tables';

type Chosen = Partial<NotificationSettings> | null | undefined;

export const withRecipientSettings = {
  ...getTableColumns(notifications),
  chosen: sql<Chosen>`(select chosen from notification_settings
    where notification_settings.employee_id = notifications.employee_id)`,
};

export const toSettings = (chosen: Chosen): NotificationSettings => ({
  ...DEFAULT_NOTIFICATION_SETTINGS,
  ...chosen,
});

export const toNotification = ({
  id,
  kind,
  params,
  path,
  at,
  seenAt,
}: Pick<NotificationRow, keyof AppNotification>) =>
  ({
    ...{ id, kind, params, path },
    at: at.toISOString(),
    seenAt: seenAt?.toISOString() ?? null,
  }) as AppNotification;
