import type { NotificationPage, SeenMark } from '@contact-center/contract/notifications';
import { api } from '@/api/client';
import { refresh, useRecord } from '@/api/queries';

export const NOTIFICATIONS = '/notifications';
export const SETTINGS = '/notification-settings';

/** The newest page, with the count of unseen ones. */
export const useRecent = () => useRecord<NotificationPage>(NOTIFICATIONS).data;

export async function markSeen(mark: SeenMark): Promise<void> {
  await api.post('/notifications/seen', mark);
  await refresh(NOTIFICATIONS);
}
