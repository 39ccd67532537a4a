import AsyncStorage from '@react-native-async-storage/async-storage';

/** `owner` is a user's or a stay's id, so that nobody is shown another's words. */
const keyOf = (owner: string, name: string) => `draft/${owner}/${name}`;

const listeners = new Set<() => void>();

/** The drafts that a list marks as not saved. */
export const draftNames = {
  arrival: (propertyId: string) => `property/${propertyId}/arrival`,
  page: (propertyId: string, id: string) => `property/${propertyId}/page/${id}`,
  checklist: (propertyId: string, kind: string) => `checklist/${propertyId}/${kind}`,
  member: (id: string) => `member/${id}`,
};

export const drafts = {
  async read<Value>(owner: string, name: string): Promise<Value | undefined> {
    const saved = await AsyncStorage.getItem(keyOf(owner, name));
    return saved === null ? undefined : (JSON.parse(saved) as Value);
  },
  write: (owner: string, name: string, value: unknown) =>
    AsyncStorage.setItem(keyOf(owner, name), JSON.stringify(value)),
  async remove(owner: string, name: string): Promise<void> {
    await AsyncStorage.removeItem(keyOf(owner, name));
    for (const listener of listeners) listener();
  },
  onRemoved(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  async names(owner: string): Promise<string[]> {
    const prefix = keyOf(owner, '');
    return (await AsyncStorage.getAllKeys()).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
  },
  /** Removes an owner's drafts whose names start with `prefix`. */
  async removeAll(owner: string, prefix = ''): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyOf(owner, prefix))));
  },
};
