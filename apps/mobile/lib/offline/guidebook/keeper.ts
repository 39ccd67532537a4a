import { imagesToSave } from '@guestbook/domain/savedGuidebook';
import { ApiError } from '@/lib/api/errors';
import { downloadImage, type Stay } from '@/lib/api/guest';
import { keepAppOffline } from '@/lib/device/offlineApp';
import { tabs } from '@/lib/device/tabs';
import { inTurn } from '../inTurn';
import { eraseCopy, saveCopy, type Copy } from './copy';
import { NewerFormat, noteUpdated, putOnShelf, readShelf } from './shelf';
import { NO_IMAGES, type SaveStatus, type VisitStore } from './visitState';

/** Sharp on a phone, at about a third of the bytes of the next size up. */
const SAVED_WIDTH = 800;
/** The text and the app itself count beside the images. */
const OTHER_PARTS = 2;

function statusOf(error: unknown): SaveStatus {
  if (error instanceof NewerFormat) return 'newerFormat';
  return error instanceof ApiError ? 'interrupted' : 'noRoom';
}

/** A save goes on after its screens close, until the same guidebook is opened again. */
const writers = new Map<string, { turn: ReturnType<typeof inTurn>; retire(): void }>();

/** Writes what the server sent to the device, one save at a time, and reports how far it has got. */
export function createKeeper(code: string, store: VisitStore) {
  const earlier = writers.get(code);
  earlier?.retire();
  const turn = earlier?.turn ?? inTurn();
  writers.set(code, { turn, retire });
  let retired = false;
  const urgent = new Set<string>();
  let running: { key: string; stop: AbortController; done: Promise<void> } | undefined;

  const report = (status: SaveStatus, counts?: { done: number; total: number }) =>
    store.setState(({ save }) => ({ save: { status, updatedAt: save.updatedAt, ...counts } }));

  async function shelve({ guidebook: { property } }: Copy, stay: Stay) {
    await putOnShelf({ code, propertyId: property.id, name: property.name, stay });
    const underOldCodes = (await readShelf()).filter(
      (entry) => entry.propertyId === property.id && entry.code !== code,
    );
    for (const entry of underOldCodes) await eraseCopy(entry.code);
  }

  async function save(copy: Copy, stay: Stay, signal: AbortSignal) {
    const total = imagesToSave(copy.guidebook).length + OTHER_PARTS;
    await shelve(copy, stay);
    await tabs.exclusive(`guidebook ${copy.guidebook.property.id}`, async () => {
      if (signal.aborted) return;
      await saveCopy(code, copy, {
        signal,
        urgent,
        download: (id) => downloadImage(stay, id, SAVED_WIDTH, signal),
        onProgress(saved, missing) {
          store.setState({ savedImages: new Set(saved), comingImages: new Set(missing) });
          const settled = missing.size === 0 && !['checking', 'saving'].includes(store.getState().save.status);
          if (!settled) report('saving', { done: total - missing.size - 1, total });
        },
      });
    });
    if (signal.aborted) return;
    // Another tab cleared the stay meanwhile.
    if (!(await readShelf()).some((entry) => entry.code === code)) return eraseCopy(code);
    const updatedAt = new Date().toISOString();
    await noteUpdated(code, updatedAt);
    store.setState((state) => ({ save: { ...state.save, updatedAt }, evicted: false }));
  }

  async function run(copy: Copy, stay: Stay, signal: AbortSignal) {
    // The app goes beside the images, since without it even the saved text would not open.
    const app = keepAppOffline('guest');
    const failure = await turn(() => (signal.aborted ? Promise.resolve() : save(copy, stay, signal))).catch(statusOf);
    if (!signal.aborted) store.setState({ comingImages: NO_IMAGES });
    const status = failure ?? (await app);
    if (!signal.aborted) report(status);
    // The text is written before any image is fetched.
    if ((failure ?? 'interrupted') === 'interrupted' && (await app) === 'saved' && !signal.aborted)
      store.setState({ reopens: true });
  }

  function stop() {
    running?.stop.abort();
    running = undefined;
  }

  function retire() {
    retired = true;
    stop();
  }

  return {
    /** Never rejects: the outcome is in the store. */
    keep(copy: Copy, stay: Stay): Promise<void> {
      const key = `${copy.etag} ${stay.token}`;
      if (retired) return Promise.resolve();
      if (running?.key === key) return running.done;
      stop();
      const { savedImages } = store.getState();
      store.setState({ comingImages: new Set(imagesToSave(copy.guidebook).filter((id) => !savedImages.has(id))) });
      const controller = new AbortController();
      const done = run(copy, stay, controller.signal).then(() => {
        if (running?.done === done) running = undefined;
      });
      running = { key, stop: controller, done };
      return done;
    },
    hurry: (imageId: string) => void urgent.add(imageId),
    /** Runs another write to this guidebook's folder, never at the same time as an erase. */
    writeTurn: turn,
    erase() {
      stop();
      return turn(() => eraseCopy(code));
    },
  };
}
