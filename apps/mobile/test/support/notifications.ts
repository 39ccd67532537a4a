const tapListeners = new Set();

/** The phone's notification centre. `answer` is what its owner says when asked. */
export const tray = {
  reset() {
    Object.assign(tray, { status: 'undetermined', answer: 'granted', badge: 0, channels: [], lastTap: null });
    tray.requests = new Map();
  },
  tap(identifier) {
    tray.lastTap = { notification: { request: tray.requests.get(identifier) } };
    for (const listener of tapListeners) listener(tray.lastTap);
  },
};
tray.reset();

const permissions = () => ({
  status: tray.status,
  granted: tray.status === 'granted',
  canAskAgain: tray.status !== 'denied',
});

/** It has no push-token calls, so making one fails the test. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id) => void tray.channels.push(id),
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    if (tray.status === 'undetermined') tray.status = tray.answer;
    return permissions();
  },
  scheduleNotificationAsync: async (request) => void tray.requests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void tray.requests.delete(id),
  dismissNotificationAsync: async (id) => void tray.requests.delete(id),
  setBadgeCountAsync: async (count) => void (tray.badge = count),
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
