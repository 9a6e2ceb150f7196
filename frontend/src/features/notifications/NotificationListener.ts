import { wordNotification } from '@contact-center/contract/notification-wording';
import {
  TOPIC_OF,
  type AppNotification,
  type NotificationSettings,
} from '@contact-center/contract/notifications';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { auditTime, merge } from 'rxjs';
import { api } from '@/api/client';
import { refresh, setRecord, useRecord } from '@/api/queries';
import { useSession } from '@/api/session';
import { useLanguage } from '@/i18n';
import { deviceAlerts } from '@/platform/device-alerts';
import { push, type PushMessage } from '@/platform/push';
import { useServerEvent } from '@/realtime/hooks';
import { realtime } from '@/realtime/realtime';
import { markSeen, NOTIFICATIONS, SETTINGS, useRecent } from './recent';

const REFETCH_MS = 400;

/** For what is tried again anyway, or is no loss: the list still has the notification. */
const ignore = () => undefined;

const showsAlready = (screen: string, { path, kind }: AppNotification) =>
  screen === path ||
  screen === '/notifications' ||
  (screen === '/inbox' && TOPIC_OF[kind] === 'queue');

async function present(message: PushMessage): Promise<void> {
  if (!deviceAlerts.isWatched() && (await deviceAlerts.permission()) === 'granted') {
    return deviceAlerts.show(message);
  }
  const open = () => {
    Toast.hide();
    router.push(message.path);
  };
  Toast.show({ type: 'info', text1: message.title, onPress: open });
}

function usePush(): void {
  const token = useSession((session) => session.token);
  useEffect(() => {
    push.register(token);
    const stopPresenting = push.onNotification((message) => void present(message).catch(ignore));
    const stopOpening = deviceAlerts.onOpen((path) => router.push(path));
    return () => {
      stopPresenting();
      stopOpening();
      push.register(null);
      deviceAlerts.dismiss().catch(ignore);
    };
  }, [token]);
}

/** Looking at a thread, however it was opened, counts as seeing its notifications. */
function useSeenByLooking(path: string): void {
  const recent = useRecent();
  const mayHaveUnseen =
    recent?.items.some((item) => !item.seenAt && item.path === path) ||
    (recent?.unseen ?? 0) > (recent?.items.filter((item) => !item.seenAt).length ?? 0);
  const newest = recent?.items.find((item) => item.path === path)?.at;
  useEffect(() => {
    if (!mayHaveUnseen) return;
    const mark = () => void (deviceAlerts.isWatched() && markSeen({ path }).catch(ignore));
    mark();
    return deviceAlerts.onWatched(mark);
  }, [mayHaveUnseen, newest, path]);
}

function useMailLanguage(): void {
  const language = useLanguage();
  const stored = useRecord<NotificationSettings>(SETTINGS).data?.language;
  const isKnown = stored !== undefined;
  const differs = stored !== language;
  useEffect(() => {
    if (!isKnown || !differs) return;
    api.patch(SETTINGS, { language }).then((saved) => setRecord(SETTINGS, saved), ignore);
    // Not on `differs`: two devices in different languages would keep correcting each other.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [isKnown, language]);
}

/** Runs once, behind every signed-in screen. */
export function NotificationListener(): null {
  const path = usePathname();
  const language = useLanguage();
  usePush();
  useSeenByLooking(path);
  useMailLanguage();

  useServerEvent('notification.new', ({ notification, alert, preview }) => {
    if (!alert || (showsAlready(path, notification) && deviceAlerts.isWatched())) return;
    const { title, body } = wordNotification(notification, language);
    push.raise({ id: notification.id, path: notification.path, title, body: preview ? body : '' });
  });
  useServerEvent('notification.seen', ({ ids }) => void deviceAlerts.dismiss(ids).catch(ignore));
  useEffect(() => {
    const changes = merge(realtime.on('notification.new'), realtime.on('notification.seen'))
      .pipe(auditTime(REFETCH_MS))
      .subscribe(() => void refresh(NOTIFICATIONS));
    return () => changes.unsubscribe();
  }, []);
  return null;
}
