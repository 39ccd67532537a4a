import AsyncStorage from '@react-native-async-storage/async-storage';

/** `owner` is a user's or a stay's id, so that nobody is shown another's words. */
const keyOf = (owner: string, name: string) => `draft/${owner}/${name}`;

export const drafts = {
  async read<Value>(owner: string, name: string): Promise<Value | undefined> {
    const saved = await AsyncStorage.getItem(keyOf(owner, name));
    return saved === null ? undefined : (JSON.parse(saved) as Value);
  },
  write: (owner: string, name: string, value: unknown) =>
    AsyncStorage.setItem(keyOf(owner, name), JSON.stringify(value)),
  remove: (owner: string, name: string) => AsyncStorage.removeItem(keyOf(owner, name)),
  /** Removes an owner's drafts whose names start with `prefix`. */
  async removeAll(owner: string, prefix = ''): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyOf(owner, prefix))));
  },
};
