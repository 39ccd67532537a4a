import { BackHandler } from 'react-native';

/** `handle` returns whether it took the press of Android's back button. Returns the way to stop. */
export function onBackButton(handle: () => boolean): () => void {
  const presses = BackHandler.addEventListener('hardwareBackPress', handle);
  return () => presses.remove();
}

/** Goes back to `path` if that is where the browser's history leads, and says whether it did. A phone has no such history. */
export const backInBrowser = (_path: string): boolean => false;
