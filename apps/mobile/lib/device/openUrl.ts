import { Linking } from 'react-native';

/**
 * Hands a print page or a download to the browser. Pass a promise when the address must be fetched first:
 * a browser opens a tab only during the tap itself.
 */
export async function openUrl(url: string | Promise<string>): Promise<void> {
  await Linking.openURL(await url);
}
