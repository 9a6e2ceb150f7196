import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { AlertPermission, DeviceAlerts } from './push';

const CHANNEL = 'default';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function read({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  const refused: AlertPermission = canAskAgain ? 'undetermined' : 'denied';
  return granted ? 'granted' : refused;
}

/** Android shows neither the permission prompt nor an alert without a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Contact Center',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const deviceAlerts: DeviceAlerts = {
  permission: async () => read(await Notifications.getPermissionsAsync()),

  async ask() {
    await openChannel();
    return read(await Notifications.requestPermissionsAsync());
  },

  isWatched: () => AppState.currentState === 'active',

  onWatched(handler) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && handler(),
    );
    return () => subscription.remove();
  },

  async show({ id, title, body, path }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  async dismiss(ids) {
    if (!ids) return Notifications.dismissAllNotificationsAsync();
    await Promise.all(ids.map((id) => Notifications.dismissNotificationAsync(id)));
  },

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(path);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
