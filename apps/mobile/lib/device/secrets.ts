import * as SecureStore from 'expo-secure-store';

// Background delivery needs the session while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small secrets. Names may hold only letters, digits, `.`, `-` and `_`. */
export const secrets = {
  read: (name: string) => SecureStore.getItemAsync(name, options),
  write: (name: string, value: string) => SecureStore.setItemAsync(name, value, options),
  remove: (name: string) => SecureStore.deleteItemAsync(name, options),
  /** Only a browser has other tabs that can change one. */
  onOutsideChange: (_name: string, _listener: () => void): void => undefined,
};
