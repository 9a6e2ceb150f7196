import type { AlertPermission, DeviceAlerts } from './push';

const isSupported = typeof Notification !== 'undefined';
const shown = new Map<string, Notification>();
const openers = new Set<(path: string) => void>();

function currentPermission(): AlertPermission {
  if (!isSupported) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const deviceAlerts: DeviceAlerts = {
  permission: () => Promise.resolve(currentPermission()),

  async ask() {
    if (isSupported) await Notification.requestPermission();
    return currentPermission();
  },

  isWatched: () => document.hasFocus(),

  onWatched(handler) {
    window.addEventListener('focus', handler);
    return () => window.removeEventListener('focus', handler);
  },

  show: ({ id, title, body, path }) =>
    new Promise((resolve) => {
      shown.get(id)?.close();
      const alert = new Notification(title, { body, tag: id });
      shown.set(id, alert);
      alert.onclick = () => {
        window.focus();
        alert.close();
        for (const open of openers) open(path);
      };
      resolve();
    }),

  dismiss(ids = [...shown.keys()]) {
    for (const id of ids) {
      shown.get(id)?.close();
      shown.delete(id);
    }
    return Promise.resolve();
  },

  onOpen(handler) {
    openers.add(handler);
    return () => void openers.delete(handler);
  },
};
