import type { NotificationPermission, systemNotifications as native, SystemNotification } from './notifications';

const showing = new Map<string, Notification>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const openers = new Set<(path: string) => void>();

function permission(): NotificationPermission {
  if (!('Notification' in window) || !isSecureContext) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

async function show({ id, title, body, path }: SystemNotification): Promise<void> {
  if (permission() !== 'granted') return;
  const options = { body, tag: id, icon: '/icon-192.png', data: { path } };
  try {
    const notification = new Notification(title, options);
    showing.set(id, notification);
    notification.onclick = () => {
      focus();
      openers.forEach((open) => open(path));
    };
  } catch {
    // Browsers on phones show them only through the service worker, which also handles the tap.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
}

/** A browser shows them only while the page is open. */
export const systemNotifications: typeof native = {
  permission: async () => permission(),
  async ask() {
    if (permission() === 'unasked') await Notification.requestPermission();
    return permission();
  },
  openSettings: undefined,
  show,
  async schedule(notification, date) {
    clearTimeout(timers.get(notification.id));
    timers.set(
      notification.id,
      setTimeout(() => void show(notification), date.getTime() - Date.now()),
    );
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    showing.get(id)?.close();
    showing.delete(id);
  },
  setBadge: async (count) => navigator.setAppBadge?.(count).catch(() => undefined),
  onOpen(listener) {
    openers.add(listener);
    return () => void openers.delete(listener);
  },
};
