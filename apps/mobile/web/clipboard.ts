// What `expo-clipboard` exports on the web. Its images, listeners and paste button are never used.
import { Clipboard } from 'react-native';

export async function setStringAsync(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    // A plain-HTTP address has only the older way.
    return Boolean(Clipboard.setString(text));
  }
}
