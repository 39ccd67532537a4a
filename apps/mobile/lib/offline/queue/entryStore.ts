import { inTurn } from '../inTurn';
import type { Device } from '../ports';
import { isPhoto, photoPath, QUEUE_FORMAT, queueFolder, type Entry } from './entry';

/** AsyncStorage holds 6 MB on Android and about 5 in a browser. The queue leaves the rest for drafts and the session. */
const STORAGE_SHARE_CHARS = 3_000_000;

interface Held {
  entry: Entry;
  /** As last read or written. It lags behind `entry` when storage was too full for a change of state. */
  text: string;
  inFile: boolean;
}

function parseEntry(text: string): Entry | undefined {
  try {
    const entry = JSON.parse(text) as Entry;
    return entry.format === QUEUE_FORMAT ? entry : undefined;
  } catch {
    return undefined;
  }
}

interface Listener {
  changed(): void;
  /** Another tab has finished with entries of these lanes. They stay on screen until this resolves. */
  leaving?(lanes: string[]): Promise<void>;
}

/** One owner's entries, each under its own key so that adding never rewrites the rest. What does not fit goes to files. */
export function createEntryStore(owner: string, { storage, files }: Device, listener: Listener) {
  const folder = `${queueFolder(owner)}/entries`;
  const keyOf = ({ id }: Entry) => `${folder}/${id}`;
  const turn = inTurn();
  let held = new Map<string, Held>();
  let list: Entry[] | undefined;
  let lastPosition = 0;
  let storageChars = 0;
  let unreadable = 0;
  let loaded = false;
  let loading: Promise<void> | undefined;

  const charsOf = (item?: Held) => (item && !item.inFile ? item.text.length : 0);

  function changed() {
    list = undefined;
    listener.changed();
  }

  function hold(item: Held) {
    storageChars += charsOf(item) - charsOf(held.get(keyOf(item.entry)));
    held.set(keyOf(item.entry), item);
  }

  async function read() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));
    const texts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    const paths = new Set(await files.list(folder).catch(() => []));
    for (const path of paths) texts.set(path, (await files.readText(path)) ?? null);

    const found: Held[] = [];
    let strange = 0;
    for (const [key, text] of texts) {
      if (text === null) continue;
      const known = held.get(key);
      const entry = known?.text === text ? known.entry : parseEntry(text);
      if (entry) found.push({ entry, text, inFile: paths.has(key) });
      else strange++;
    }
    const gone = [...held].filter(([key]) => !texts.get(key)).map(([, { entry }]) => entry.lane);
    if (gone.length > 0) await listener.leaving?.([...new Set(gone)]);

    const same = found.length === held.size && found.every(({ entry }) => held.get(keyOf(entry))?.entry === entry);
    if (loaded && same && strange === unreadable) return;
    found.sort(({ entry: a }, { entry: b }) => a.position - b.position || (a.id < b.id ? -1 : 1));
    held = new Map();
    storageChars = 0;
    found.forEach(hold);
    lastPosition = Math.max(lastPosition, found.at(-1)?.entry.position ?? 0);
    unreadable = strange;
    loaded = true;
    changed();
  }

  async function write(entries: Entry[]) {
    const items = entries.map((entry) => ({ entry, text: JSON.stringify(entry), inFile: false }));
    const before = entries.map((entry) => held.get(keyOf(entry)));
    const fits = before.every((item) => (item ? !item.inFile : storageChars < STORAGE_SHARE_CHARS));
    try {
      if (!fits) throw new RangeError('Past the share of AsyncStorage');
      await storage.multiSet(items.map(({ entry, text }) => [keyOf(entry), text]));
    } catch {
      // A file wins over a key of the same name, so an interruption here leaves each entry whole.
      for (const item of items) await files.write(keyOf(item.entry), item.text);
      await storage.multiRemove(entries.map(keyOf)).catch(() => undefined);
      for (const item of items) item.inFile = true;
    }
    items.forEach(hold);
  }

  async function erase(entries: Entry[]) {
    await storage.multiRemove(entries.map(keyOf));
    for (const entry of entries) {
      if (held.get(keyOf(entry))?.inFile !== false) await files.remove(keyOf(entry));
      storageChars -= charsOf(held.get(keyOf(entry)));
      held.delete(keyOf(entry));
    }
  }

  const stillHeld = (entries: Entry[]) => entries.filter((entry) => held.has(keyOf(entry)));

  return {
    /** In order. The array and each entry keep their identity until they change. */
    entries: (): readonly Entry[] => (list ??= [...held.values()].map(({ entry }) => entry)),
    loaded: () => loaded,
    /** Entries from a newer version of the app. They are left untouched. */
    unreadable: () => unreadable,

    load: (): Promise<void> =>
      (loading ??= turn(() => {
        loading = undefined;
        return read();
      })),

    /** Adds all of them or none. `make` is given the next free position. */
    append: (make: (position: number) => Entry[]) =>
      turn(async () => {
        if (!loaded) await read();
        const entries = make(lastPosition + 1);
        lastPosition += entries.length;
        await write(entries).catch(async (error: unknown) => {
          await erase(entries).catch(() => undefined);
          throw error;
        });
        changed();
      }),

    /** A new state that cannot be stored is kept in memory: at worst the entry is sent again, which is harmless. */
    update: (entries: Entry[]) =>
      turn(async () => {
        const kept = stillHeld(entries);
        if (kept.length === 0) return;
        await write(kept).catch(() => {
          for (const entry of kept) Object.assign(held.get(keyOf(entry)) ?? {}, { entry });
        });
        changed();
      }),

    remove: (entries: Entry[]) =>
      turn(async () => {
        const kept = stillHeld(entries);
        if (kept.length === 0) return;
        // Files first: an interruption then leaves an entry to finish with, not a file that nothing names.
        for (const { id } of kept.filter(isPhoto)) await files.remove(photoPath(owner, id));
        await erase(kept);
        changed();
      }),

    /** Removes everything of this owner's, readable or not. */
    clear: () =>
      turn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));
        if (keys.length > 0) await storage.multiRemove(keys);
        await files.removeFolder(queueFolder(owner));
        await read();
      }),
  };
}

export type EntryStore = ReturnType<typeof createEntryStore>;
