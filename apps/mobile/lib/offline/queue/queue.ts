import type { Transport } from '@/lib/api/transport';
import { createJobs } from '../jobs';
import type { Device } from '../ports';
import { createDelivery } from './delivery';
import {
  isPhoto,
  PHOTO_ROUTE,
  photoPath,
  QUEUE_FORMAT,
  type Change,
  type Described,
  type Entry,
  type Photos,
} from './entry';
import { createEntryStore } from './entryStore';

/** How the owner's screens learn what the server holds. */
interface Reader {
  /** Reads the server's state of at least these lanes. What was delivered before it began is then forgotten. */
  refresh(lanes: string[]): Promise<void>;
  /** Takes up what another tab has read and saved. */
  reread?(lanes: string[]): Promise<void>;
}

const STORAGE_FULL = "Not saved: this device's storage is full. Free some space, then try again.";

/** The unsent writes of one user or one guest's stay. */
export function createQueue(owner: string, device: Device, transport: Transport, reader: Reader) {
  const listeners = new Set<() => void>();
  const changed = () => listeners.forEach((listener) => listener());
  const jobs = createJobs(device, changed);
  const store = createEntryStore(owner, device, { changed, leaving: reader.reread });
  const stale = new Set<string>();
  let refreshWanted = false;

  async function refreshStep() {
    if (!refreshWanted) return false;
    const delivered = store.entries().filter(({ state }) => state === 'delivered');
    const lanes = [...new Set([...stale, ...delivered.map(({ lane }) => lane)])];
    refreshWanted = false;
    stale.clear();
    try {
      await reader.refresh(lanes);
      await store.remove(delivered);
    } catch (error) {
      refresh(...lanes);
      throw error;
    }
    return true;
  }

  function refresh(...lanes: string[]) {
    for (const lane of lanes) stale.add(lane);
    refreshWanted = true;
    jobs.run(`${owner}/refresh`, { step: refreshStep });
  }

  /** Tells the server about a photo that it may be expecting. With storage full, the photo just stays "uploading". */
  const tidy = ({ lane, id }: Entry, route: 'POST /media/:id/failed' | 'DELETE /media/:id') =>
    add(lane, { route, params: { id }, label: 'Withdraw a photo', onRefusal: 'ignore' }).catch(() => undefined);

  const delivery = createDelivery({
    owner,
    device,
    store,
    jobs,
    transport,
    onAnswer: refresh,
    onPhotoRefused: (photo) => tidy(photo, 'POST /media/:id/failed'),
    onProgress: changed,
  });

  /** Adds a change, photos, or a change with its photos. Resolves once all of it is on disk; otherwise adds nothing. */
  async function add(lane: string, change?: Change, photos?: Photos & Described): Promise<void> {
    const common = { format: QUEUE_FORMAT, lane, at: new Date(device.clock.now()).toISOString() };
    const record = change && { ...change, id: device.newId() };
    const made: (Change & Pick<Entry, 'id' | 'partOf'>)[] = record ? [record] : [];
    const paths: string[] = [];
    try {
      if (photos) {
        const { picked, ownerType, ownerId, itemId, ...words } = photos;
        for (const { uri, takenAt } of picked) {
          const id = device.newId();
          const body = { id, ownerType, ownerId, itemId, takenAt };
          await device.files.keep(photoPath(owner, id), uri);
          paths.push(photoPath(owner, id));
          made.push({ ...words, route: PHOTO_ROUTE, body, id, partOf: record?.id });
        }
      }
      if (made.length === 0) return;
      await store.append((first) =>
        made.map((entry, index) => ({ ...entry, ...common, position: first + index, state: 'waiting' })),
      );
    } catch (cause) {
      await Promise.allSettled(paths.map(device.files.remove));
      throw new Error(STORAGE_FULL, { cause });
    }
    delivery.sendRecords(lane);
  }

  /** These entries, with the photos that were added with them. */
  function withParts(ids: string[]) {
    const wanted = new Set(ids);
    return store.entries().filter(({ id, partOf = '' }) => wanted.has(id) || wanted.has(partOf));
  }

  return {
    add,
    refresh,
    entries: store.entries,
    loaded: store.loaded,
    unreadable: store.unreadable,
    /** From 0 to 1 while the photo is going up. */
    progressOf: (id: string) => delivery.progress.get(id),
    hasFailed: (id: string) => delivery.failures.has(id) && !delivery.progress.has(id),

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Reads what is stored and sends it. Call it again when another tab has changed the storage. */
    start(): void {
      const resume = async () => {
        const first = !store.loaded();
        await store.load();
        delivery.sendAll();
        if (first && store.entries().some(({ state }) => state === 'delivered')) refresh();
        return false;
      };
      jobs.run(`${owner}/start`, { shared: true, step: resume });
    },
    troubled: jobs.resting,
    wake: jobs.wake,
    idle: jobs.idle,
    refreshed: () => jobs.idle(`${owner}/refresh`),
    stop: jobs.stop,

    /** Puts refused entries back in their old places, and tries everything now. */
    async retry(ids: string[]): Promise<void> {
      // A photo cannot go without the record that it is part of.
      const records = withParts(ids).flatMap(({ partOf }) => partOf ?? []);
      const refused = withParts([...ids, ...records]).filter(({ state }) => state === 'refused');
      for (const id of ids) delivery.failures.delete(id);
      await store.update(
        refused.map((entry) => ({ ...entry, state: entry.announced ? 'uploading' : 'waiting', reason: undefined })),
      );
      delivery.sendAll();
      jobs.wake('tap');
    },

    async discard(ids: string[]): Promise<void> {
      const entries = withParts(ids).filter(({ state }) => state !== 'delivered');
      await store.remove(entries);
      // Even a waiting photo may be expected, if the answer to its announcement was lost.
      for (const photo of entries.filter(isPhoto)) {
        await tidy(photo, 'POST /media/:id/failed');
        await tidy(photo, 'DELETE /media/:id');
        void delivery.uploads.get(photo.id)?.then(
          () => tidy(photo, 'DELETE /media/:id'),
          () => undefined,
        );
      }
    },

    async erase(): Promise<void> {
      jobs.stop();
      await store.clear();
    },
  };
}

export type Queue = ReturnType<typeof createQueue>;
