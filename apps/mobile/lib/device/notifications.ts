import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export interface SystemNotification {
  /** One with the same id is replaced. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export type NotificationPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

const channelId = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 asks for permission only once a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Turnovers, issues and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

const permission = async () => permissionOf(await Notifications.getPermissionsAsync());

async function post({ id, title, body, path }: SystemNotification, trigger: Notifications.NotificationTriggerInput) {
  if ((await permission()) !== 'granted') return;
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({ identifier: id, content: { title, body, data: { path } }, trigger });
}

/** Local notifications only: no push token is ever requested. Without permission, showing one does nothing. */
export const systemNotifications = {
  permission,
  async ask(): Promise<NotificationPermission> {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  /** Absent where the app cannot open the place that undoes a refusal. */
  openSettings: (() => Linking.openSettings()) as (() => Promise<void>) | undefined,
  show: (notification: SystemNotification) => post(notification, Platform.OS === 'android' ? { channelId } : null),
  /** Shows it at `date`, even if the app is closed by then. */
  schedule: (notification: SystemNotification, date: Date) =>
    post(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }),
  /** Takes back one that is scheduled or showing. */
  async cancel(id: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  setBadge: async (count: number): Promise<void> => void (await Notifications.setBadgeCountAsync(count)),
  /** Reports each tap, the one that launched the app included. Returns the way to stop. */
  onOpen(listener: (path: string) => void): () => void {
    const open = (response: Notifications.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
