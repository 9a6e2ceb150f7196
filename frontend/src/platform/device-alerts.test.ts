import * as Notifications from 'expo-notifications';
import { deviceAlerts } from './device-alerts';
import { LocalPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const expo: any = Notifications;
const message = { id: 'n1', title: 'Ana replied', body: 'Hello', path: '/inbox/1' };

it('delivers only while someone is registered', () => {
  const push = new LocalPush();
  const heard = jest.fn();
  push.onNotification(heard);
  for (const token of [null, 'token', null]) {
    push.register(token);
    push.raise(message);
  }
  expect(heard.mock.calls).toEqual([[message]]);
});

it('opens the thread of the alert that launched the app, and of later ones', async () => {
  await deviceAlerts.show(message);
  const [request] = expo.scheduleNotificationAsync.mock.calls[0];
  expo.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const opened = jest.fn();
  deviceAlerts.onOpen(opened);
  expo.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } });
  expect(opened.mock.calls).toEqual([['/inbox/1'], ['/inbox/1']]);
});

it('tells a refusal for good from one that may be asked again', async () => {
  expo.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  expo.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  expect([await deviceAlerts.ask(), await deviceAlerts.ask()]).toEqual(['undetermined', 'denied']);
});
