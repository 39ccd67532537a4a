/** Everything that a browser holds for the site: `text` is all that is readable, `files` and `cached` are names. */
export const storesOf = (page) =>
  page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const held = { text: JSON.stringify([{ ...localStorage }, { ...sessionStorage }]), files: [], cached: [] };
    for (const { name } of await indexedDB.databases()) {
      const database = await answer(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = () => database.transaction(table).objectStore(table);
        const keys = await answer(store().getAllKeys());
        if (table === 'files') held.files.push(...keys);
        held.text += keys.join() + (await answer(store().getAll())).filter((value) => typeof value === 'string').join();
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      held.cached.push(...(await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname));
    }
    return held;
  });

/** Drops the stored files whose paths hold `part`, as a browser short of space would. */
export const evictFiles = (page, part) =>
  page.evaluate(async (part) => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await answer(indexedDB.open('guestbook'))).transaction('files', 'readwrite').objectStore('files');
    for (const key of await answer(store.getAllKeys())) if (key.includes(part)) await answer(store.delete(key));
  }, part);
