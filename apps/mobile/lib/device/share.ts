import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { inSystemScreen } from './systemScreen';

export const copyText = async (text: string): Promise<void> => {
  if (!(await setStringAsync(text))) throw new Error("Couldn't copy. Select the text and copy it by hand.");
};

/** Opens the share sheet. A browser without one copies instead, and the caller says so. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    await copyText(message);
    return 'copied';
  }
  await inSystemScreen(Share.share({ message })).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
