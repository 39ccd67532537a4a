import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a third party. Our own requests tell whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has any network, now and on each change. Returns the way to stop. */
export const watchNetwork = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
