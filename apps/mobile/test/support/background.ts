const defined = new Map();
const registered = new Set();

export const taskManager = { defineTask: (name, task) => void defined.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void registered.add(name),
  unregisterTaskAsync: async (name) => void registered.delete(name),
};

/** The system's turn to run the task that the app has registered. */
export const runBackgroundTask = () => defined.get([...registered][0])();
