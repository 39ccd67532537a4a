import { shareAsync } from 'expo-sharing';

/** Hands a photo on this device to the share sheet, from which it can be saved or sent another way. */
export const savePhoto = (uri: string): Promise<void> =>
  shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
