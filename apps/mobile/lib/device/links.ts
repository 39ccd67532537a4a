import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { Platform } from 'react-native';

/** On Android the router waits only 150 ms for the link that started the app. Expo holds it too, and answers at once. */
function takeAndroidLink(): string | null {
  if (Platform.OS !== 'android') return null;
  const link = getLinkingURL();
  // It outlives the app's window, and would open again at the next start from the icon.
  clearInitialURL();
  return link;
}

/** Sees each link from the system before the router does. Returns what is left for the router to open. */
export function receiveLink({ path, initial }: { path: string; initial: boolean }): string | null {
  const held = takeAndroidLink();
  if (initial) return held ?? path;

  // The router would put the new code into the open guidebook's screens, and stay on a page of the old one.
  const guidebook = /\/g\/.+/.exec(path)?.[0];
  if (!guidebook) return path;
  router.push(guidebook as Href);
  return null;
}
