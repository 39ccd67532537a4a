import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { items } from './keychain';

export const serverUrl = process.env.EXPO_PUBLIC_API_URL;

/** Mounts the whole app at a path, signed in as `client` if one is given. Unlike `renderRouter`, it keeps real timers. */
export function openApp(path, client) {
  if (client) items.set('staff.session', JSON.stringify({ token: client.token, user: client.user }));
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const { ExpoRoot } = require('expo-router');
  return render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}
