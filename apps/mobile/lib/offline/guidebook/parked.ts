import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'parked/';

/** Notes a stay whose code was replaced. It has left the shelf, but its drafts and unsent work wait for the new code. */
export const parkStay = (stayId: string) => AsyncStorage.setItem(`${PREFIX}${stayId}`, '1');

export const unparkStay = (stayId: string) => AsyncStorage.removeItem(`${PREFIX}${stayId}`);

export const parkedStays = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
