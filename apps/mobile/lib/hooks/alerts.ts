import { useQuery } from '@tanstack/react-query';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Notification } from '@guestbook/domain/contract/notifications';
import { systemNotifications, type SystemNotification } from '@/lib/device/notifications';
import { markRead, useNotifications } from './notifications';
import { queryClient } from './queryClient';

const PERMISSION = ['notification permission'];
/** After a long gap, only the newest few are worth an interruption. */
const MOST_AT_ONCE = 3;

/** The list and the badge never depend on the system's notifications, so a failure there is let go. */
const attempt = (work: Promise<unknown>) => void work.catch(() => undefined);

/** The device's permission. It is read again whenever the app returns to the foreground. */
export function useAlertPermission() {
  const { data: permission } = useQuery({ queryKey: PERMISSION, queryFn: systemNotifications.permission });
  const ask = async () => void queryClient.setQueryData(PERMISSION, await systemNotifications.ask());
  return { permission, ask, openSettings: systemNotifications.openSettings };
}

function watchAppState(listener: () => void) {
  const watch = AppState.addEventListener('change', listener);
  return () => watch.remove();
}

const asAlert = ({ id, propertyName, title, text, path }: Notification): SystemNotification => ({
  id,
  title: propertyName,
  body: text ? `${title}: ${text}` : title,
  path,
});

/** Shows new notifications through the system, and takes them back once read. Having its subject on screen reads one. */
export function useAlerts(): void {
  const { data } = useNotifications();
  const pathname = usePathname();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const known = useRef<{ ids: Set<string>; showing: Set<string> }>(undefined);

  useEffect(() => {
    if (!data) return;
    const ids = new Set(data.items.map(({ id }) => id));
    const state = (known.current ??= { ids, showing: new Set() });
    const onScreen = ({ path }: Notification) => inFront && path === pathname;
    const unread = data.items.filter(({ readAt }) => !readAt);

    const seen = unread.filter(onScreen).map(({ id }) => id);
    if (seen.length > 0) attempt(markRead(seen));

    const newest = data.items.slice(0, MOST_AT_ONCE);
    for (const item of newest.filter((one) => !one.readAt && !state.ids.has(one.id) && !onScreen(one)).reverse()) {
      state.showing.add(item.id);
      attempt(systemNotifications.show(asAlert(item)));
    }
    for (const id of state.showing) {
      if (unread.some((item) => item.id === id)) continue;
      state.showing.delete(id);
      attempt(systemNotifications.cancel(id));
    }
    state.ids = ids;
    attempt(systemNotifications.setBadge(data.unread));
  }, [data, pathname, inFront]);

  useEffect(() => {
    const stop = systemNotifications.onOpen((path) => router.navigate(path as Href));
    return () => {
      stop();
      for (const id of known.current?.showing ?? []) attempt(systemNotifications.cancel(id));
      attempt(systemNotifications.setBadge(0));
    };
  }, []);
}
