import { codeNotFoundMessage, isCode } from '@guestbook/domain/codes';
import type { ShownGuidebook } from '@guestbook/domain/guidebook';
import { ApiError, unreachable } from '@/lib/api/errors';
import { lookUpCode, syncGuidebook, type Synced, type Via } from '@/lib/api/guest';
import { cameBackAfterClearing } from '@/lib/device/clearedTab';
import { keepAppOffline } from '@/lib/device/offlineApp';
import { isComplete, readCopy, savedImages, type Copy } from './copy';
import { deviceId } from './deviceId';
import { createKeeper } from './keeper';
import { NewerFormat, readShelf } from './shelf';
import { createVisitStore } from './visitState';

/** With no answer for this long, the guest is told that what they see is the saved copy. */
const SLOW_MS = 3000;
const ENDINGS = ['code_changed', 'property_deleted'];
export const CLEARED = 'You cleared your stay data.';

interface Options {
  /** What the page's own HTML held; it shows until the server answers. */
  first?: ShownGuidebook;
  /** Runs once the copy is erased. `forGood` is false when a new code would open the same stay. */
  onEnded(stayId: string, forGood: boolean): Promise<void>;
}

/** One open guidebook: the saved copy at once, and the server's behind it. */
export function createVisit(code: string, { first, onEnded }: Options) {
  const store = createVisitStore(first);
  const keeper = createKeeper(code, store);
  let copy: Copy | undefined;
  /** A scan or code entry that the server has yet to count. */
  let uncounted: Via | undefined;
  let asking: { stop: AbortController; counts: boolean; done: Promise<void> } | undefined;
  let closed = false;

  async function load() {
    const entry = (await readShelf()).find((one) => one.code === code);
    if (!entry && !uncounted && cameBackAfterClearing()) return end(CLEARED);
    if (!entry) {
      uncounted ??= 'code';
      return store.setState({ reopens: false });
    }
    const [saved, images] = await Promise.all([readCopy(code), savedImages(code)]);
    copy = saved;
    const complete = saved && isComplete(saved, images);
    store.setState({
      guidebook: first ?? saved?.guidebook,
      stay: entry.stay,
      savedImages: images,
      evicted: !saved && entry.updatedAt !== undefined,
      save: complete ? { status: 'checking', updatedAt: entry.updatedAt } : { status: 'interrupted' },
    });
    void keepAppOffline('guest').then((status) =>
      store.setState(({ save, reopens }) => ({
        save: save.status === 'checking' ? { ...save, status } : save,
        reopens: reopens ?? (saved !== undefined && status === 'saved'),
      })),
    );
  }

  const loaded = load().catch((error: unknown) => {
    store.setState({ save: { status: error instanceof NewerFormat ? 'newerFormat' : 'noRoom' }, reopens: false });
  });

  async function lookUp(via: Via, signal: AbortSignal) {
    if (!isCode(code)) throw new ApiError(404, { code: 'code_not_found', message: codeNotFoundMessage(code) });
    return lookUpCode(code, via, await deviceId(), signal);
  }

  async function ask(signal: AbortSignal): Promise<Synced> {
    const { stay } = store.getState();
    if (uncounted || !stay) {
      try {
        const answer = await lookUp(uncounted ?? 'resume', signal);
        uncounted = undefined;
        return answer;
      } catch (error) {
        if (!stay || !(error instanceof ApiError) || error.status === 0) throw error;
        // Only a sync says why a code has stopped working, and the limit on wrong codes spares it.
        uncounted = undefined;
        if (error.status === 404) store.setState({ error });
      }
    }
    return syncGuidebook(stay, copy?.etag, signal).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 401) return lookUp('resume', signal);
      throw error;
    });
  }

  function accept({ etag, signature, guidebook, stay = store.getState().stay }: Synced) {
    if (guidebook) copy = { etag, guidebook };
    if (!copy || !stay) throw unreachable();
    const shownDoor = store.getState().guidebook?.arrival?.doorAccess;
    if (shownDoor && shownDoor !== copy.guidebook.arrival?.doorAccess) store.setState({ doorChanged: true });
    store.setState({ guidebook: copy.guidebook, stay, signature, behind: false, error: undefined, ended: undefined });
    void keeper.keep(copy, stay);
  }

  /** Every stay that this device has had here. Each may have left drafts behind. */
  async function stayIds(): Promise<string[]> {
    const entry = (await readShelf().catch(() => [])).find((one) => one.code === code);
    const { stay } = store.getState();
    return [...new Set([...(entry?.stayIds ?? []), ...(stay ? [stay.stayId] : [])])];
  }

  async function fail(error: ApiError) {
    const { stay, guidebook } = store.getState();
    if (!stay || error.status !== 410 || !ENDINGS.includes(error.detail.code)) {
      return store.setState({ error, behind: true, guidebook: copy?.guidebook ?? guidebook });
    }
    copy = undefined;
    try {
      const ended = await stayIds();
      await keeper.erase();
      for (const stayId of ended) await onEnded(stayId, error.detail.code === 'property_deleted');
    } finally {
      end(guidebook ? `${guidebook.property.name}: ${error.message}` : error.message);
      if (error.detail.code === 'code_changed') store.setState({ contacts: guidebook?.arrival?.emergencyContacts });
    }
  }

  /** Leaves nothing in memory but the reason, and the refusal of a code that was just entered. */
  function end(ended: string) {
    const { error } = store.getState();
    store.setState({ ...createVisitStore().getState(), error: error?.status === 404 ? error : undefined, ended }, true);
  }

  async function attempt(signal: AbortSignal) {
    const slow = setTimeout(() => signal.aborted || store.setState({ behind: true }), SLOW_MS);
    try {
      const answer = await ask(signal);
      if (!signal.aborted) accept(answer);
    } catch (error) {
      if (!signal.aborted) await fail(error instanceof ApiError ? error : unreachable()).catch(() => undefined);
    } finally {
      clearTimeout(slow);
    }
  }

  /** Asks the server, in place of any request that may be hanging. Never rejects: the outcome is in the store. */
  async function refresh(): Promise<void> {
    await loaded;
    // Cutting off a scan and sending it again could count it twice.
    if (asking?.counts) return asking.done;
    if (closed || (store.getState().ended && !uncounted)) return;
    asking?.stop.abort();
    const stop = new AbortController();
    const done = attempt(stop.signal).then(() => {
      if (asking?.done === done) asking = undefined;
    });
    asking = { stop, counts: uncounted !== undefined, done };
    return done;
  }

  return {
    code,
    store,
    loaded,
    refresh,
    hurry: keeper.hurry,
    writeTurn: keeper.writeTurn,
    end,
    stayIds,
    /** Counts a scan or a code entry, now or when the server is next reached. */
    enter(via: Via) {
      uncounted = via;
      return refresh();
    },
    /** Fetches the pages that the device does not store as well. */
    async loadEveryPage() {
      const { stay } = store.getState();
      const answer = stay && (await syncGuidebook(stay).catch(() => undefined));
      if (answer && !closed && !asking && store.getState().stay === stay) accept(answer);
    },
    /** Ends the visit and erases its copy, unless `before` fails. No refresh runs meanwhile, or it could open a new stay. */
    async erase(before: () => Promise<void>) {
      closed = true;
      asking?.stop.abort();
      await before().catch((error: unknown) => {
        closed = false;
        throw error;
      });
      await keeper.erase();
    },
  };
}

export type Visit = ReturnType<typeof createVisit>;
