import { createStore, update } from 'idb-keyval';
import { newId } from './ids';
import type { tabs as native } from './tabs';

const LEASE_MS = 4000;
const RENEW_MS = 1000;
const POLL_MS = 150;

const leases = createStore('guestbook-tabs', 'leases');

/** Takes, renews or (with an `at` of 0) gives up a lease, unless someone else has renewed it lately. */
async function claim(name: string, holder: string, at = Date.now()): Promise<boolean> {
  let mine = true;
  await update<{ holder: string; at: number }>(
    name,
    (lease) => {
      if (!lease || lease.holder === holder || Math.abs(Date.now() - lease.at) > LEASE_MS) return { holder, at };
      mine = false;
      return lease;
    },
    leases,
    // With storage full the work goes ahead: it is what frees the space, and idempotency keys keep it from doubling.
  ).catch(() => undefined);
  return mine;
}

/** Leases in IndexedDB, whose transactions span tabs. Web Locks is missing on plain-HTTP addresses. */
export const tabs: typeof native = {
  async exclusive(name, work) {
    const holder = newId();
    while (!(await claim(name, holder))) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const renewal = setInterval(() => void claim(name, holder), RENEW_MS);
    try {
      await work();
    } finally {
      clearInterval(renewal);
      await claim(name, holder, 0);
    }
  },

  onStorageChange(prefix, listener) {
    const stop = new AbortController();
    addEventListener('storage', ({ key }) => key?.startsWith(prefix) && listener(), { signal: stop.signal });
    return () => stop.abort();
  },
};
