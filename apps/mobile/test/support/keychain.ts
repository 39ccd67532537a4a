/** Stands in for expo-secure-store, with its rule for names. */
export const items = new Map();

const checked = (name) => {
  if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid key provided to SecureStore: ${name}`);
  return name;
};

export const getItemAsync = async (name) => items.get(checked(name)) ?? null;
export const setItemAsync = async (name, value) => void items.set(checked(name), value);
export const deleteItemAsync = async (name) => void items.delete(checked(name));
