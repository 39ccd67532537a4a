import { act } from '@testing-library/react-native';

const listeners = new Set();

/** The links that the system hands to the app: the one that started it, and those that come while it runs. */
export const links = {
  launchedBy: null,
  open: (url) => act(() => Promise.all([...listeners].map((listener) => listener({ url })))),
};

export const expoLinking = {
  createURL: (path) => `guestbook://${path}`,
  getLinkingURL: () => links.launchedBy,
  clearInitialURL: () => void (links.launchedBy = null),
  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
