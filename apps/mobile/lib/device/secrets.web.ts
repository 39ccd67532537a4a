import type { secrets as native } from './secrets';

/** Browsers have no keychain. The content policy keeps other scripts away from this storage. */
export const secrets: typeof native = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
  onOutsideChange(name, listener) {
    addEventListener('storage', ({ key }) => {
      if (key === name || key === null) listener();
    });
  },
};
