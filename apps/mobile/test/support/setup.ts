import { afterEach, beforeEach, jest } from '@jest/globals';
import { cleanup, configure } from '@testing-library/react-native';

// React Native's form names a file by its `uri`. axios keeps the FormData that it finds when it loads.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./network').netInfo);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-maps', () => require('./maps'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-background-task', () => require('./background').backgroundTask);
jest.mock('expo-task-manager', () => require('./background').taskManager);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => require('./links').expoLinking);
// Once loaded it is kept, so the router's test library cannot swap in its own, which delivers no links.
require('expo-linking');
jest.mock('expo-notifications', () => require('./notifications').expoNotifications);
jest.mock('expo-secure-store', () => require('./keychain'));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // A real server answers when it will, so most updates come outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { http } = require('@/lib/api/client');
  http.defaults.adapter = require('./network').adapter;
  globalThis.WebSocket = require('./socket').PhoneSocket;
  require('./notifications').tray.reset();
});

afterEach(async () => {
  cleanup();
  require('./network').network.restore();
  require('./keychain').items.clear();
  require('./links').links.launchedBy = null;
  require('@/lib/api/session').useSession.setState({ known: false, session: undefined });
  require('@/lib/hooks/queryClient').queryClient.clear();
  await require('@react-native-async-storage/async-storage').clear();
  const { Paths } = require('expo-file-system');
  for (const entry of Paths.document.list()) entry.delete();
});
