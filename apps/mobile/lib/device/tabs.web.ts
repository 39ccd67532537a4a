import { createStore, promisifyRequest, update } from 'idb-keyval';
import { newId } from './ids';
import type { tabs as native } from './tabs';

const LEASE_MS = 4000;
const RENEW_MS = 1000;
const POLL_MS = 150;

const leases = createStore('guestbook-tabs', 'leases');

/** Takes or renews a lease, unless someone else has renewed it lately. */
async function claim(name: string, holder: string): Promise<boolean> {
  let mine = true;
  await update<{ holder: string; at: number }>(
    name,
    (lease) => {
      if (!lease || lease.holder === holder || Math.abs(Date.now() - lease.at) > LEASE_MS)
        return { holder, at: Date.now() };
      mine = false;
      return lease;
    },
    leases,
    // With storage full the work goes ahead: it is what frees the space, and idempotency keys keep it from doubling.
  ).catch(() => undefined);
  return mine;
}

/** Its name holds a stay's or a property's id, so it is not left behind. */
const release = (name: string, holder: string) =>
  leases('readwrite', (table) => {
    const lease = table.get(name);
    lease.onsuccess = () => lease.result?.holder === holder && table.delete(name);
    return promisifyRequest(table.transaction);
  }).catch(() => undefined);

/** Leases in IndexedDB, whose transactions span tabs. Web Locks is missing on plain-HTTP addresses. */
export const tabs: typeof native = {
  async exclusive(name, work) {
    const holder = newId();
    while (!(await claim(name, holder))) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const renewal = setInterval(() => void claim(name, holder), RENEW_MS);
    // Or a reload would wait for its own lease to lapse. A closing page has no time to read before it deletes.
    const abandon = () => void leases('readwrite', (table) => table.delete(name).transaction?.commit());
    addEventListener('pagehide', abandon);
    try {
      await work();
    } finally {
      clearInterval(renewal);
      removeEventListener('pagehide', abandon);
      await release(name, holder);
    }
  },

  onStorageChange(prefix, listener) {
    const stop = new AbortController();
    addEventListener('storage', ({ key }) => key?.startsWith(prefix) && listener(), { signal: stop.signal });
    return () => stop.abort();
  },
};
