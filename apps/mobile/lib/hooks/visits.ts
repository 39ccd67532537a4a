import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { onWake } from '@/lib/api/connection';
import { ApiError } from '@/lib/api/errors';
import { deleteStay, type Stay, type Via } from '@/lib/api/guest';
import { onLive } from '@/lib/api/live';
import { takeFirstGuidebook } from '@/lib/device/firstGuidebook';
import { offerHomeScreenIcon } from '@/lib/device/offlineApp';
import { drafts } from '@/lib/offline/drafts';
import { forgetDeviceId } from '@/lib/offline/guidebook/deviceId';
import { readShelf, type ShelfEntry } from '@/lib/offline/guidebook/shelf';
import { createVisit, type Visit } from '@/lib/offline/guidebook/visit';
import type { VisitState } from '@/lib/offline/guidebook/visitState';
import { useLive } from './live';
import { queryClient } from './queryClient';
import { forgetOutbox, useStayDelivery } from './stayDelivery';

export type { Visit };

const RETRY_MS = 10_000;
const NO_ROOM_MS = 60_000;
/** Media addresses last an hour at least. */
const RENEW_MS = 30 * 60_000;
const GATHER_MS = 150;

const visits = new Map<string, { visit: Visit; screens: number }>();

async function forgetStay({ stayId }: Stay, forGood: boolean) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(stayId) });
  if (forGood) await Promise.all([forgetOutbox(stayId), drafts.removeAll(stayId)]);
}

/** Code entry and the screens that follow it share one visit, and so one request. */
function sharedVisit(code: string) {
  const shared = visits.get(code) ?? {
    visit: createVisit(code, { first: takeFirstGuidebook(code), onEnded: forgetStay }),
    screens: 0,
  };
  visits.set(code, shared);
  return shared;
}

/** Resolves once there is a guidebook to show: at once with a saved copy. Rejects with words for the code field. */
export async function enterCode(code: string, via: Via): Promise<void> {
  const shared = sharedVisit(code);
  const { store, enter, loaded } = shared.visit;
  const entering = enter(via);
  await loaded;
  if (!store.getState().guidebook) await entering;
  const { guidebook, error } = store.getState();
  if (guidebook) return;
  if (shared.screens === 0) visits.delete(code);
  throw error ?? new Error('Code not found');
}

/** How long to leave the server alone, when nothing else prompts a refresh. */
function waitAfter({ error, save }: VisitState): number {
  if (error) return error.passing ? (error.retryAfterSeconds ?? 0) * 1000 : Infinity;
  if (save.status === 'interrupted') return 0;
  return save.status === 'noRoom' ? NO_ROOM_MS : RENEW_MS;
}

function keepFresh({ store, refresh }: Visit): () => void {
  let askedAt = Date.now();
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let asking = 0;
  function ask() {
    askedAt = Date.now();
    asking++;
    void refresh().finally(() => asking--);
  }

  const ticks = setInterval(() => {
    if (asking === 0 && Math.abs(Date.now() - askedAt) >= waitAfter(store.getState())) ask();
  }, RETRY_MS);
  const stopWaking = onWake(ask);
  const stopListening = onLive(({ topic }) => {
    if (topic !== 'property' && topic !== 'access') return;
    clearTimeout(gathering);
    gathering = setTimeout(ask, GATHER_MS);
  });
  if (!store.getState().signature) ask();

  return () => {
    clearInterval(ticks);
    clearTimeout(gathering);
    stopWaking();
    stopListening();
  };
}

/** Opens a guidebook and keeps it fresh while mounted. `scanned` is true while the address says that a QR led here. */
export function useVisit(code: string, scanned: boolean) {
  const [shared] = useState(() => sharedVisit(code));
  const { visit } = shared;
  const shown = useStore(visit.store, ({ guidebook }) => guidebook !== undefined);
  const stay = useStore(visit.store, (state) => state.stay);
  useLive(stay?.token);
  useStayDelivery(stay);

  useEffect(() => {
    if (scanned) void visit.enter('qr');
  }, [visit, scanned]);
  useEffect(() => holdOpen(shared), [shared]);
  useEffect(() => (shown ? offerHomeScreenIcon(code) : undefined), [code, shown]);
  return visit;
}

function holdOpen(shared: ReturnType<typeof sharedVisit>): () => void {
  const { code } = shared.visit;
  shared.screens++;
  const stop = keepFresh(shared.visit);
  return () => {
    stop();
    if (--shared.screens === 0 && visits.get(code) === shared) visits.delete(code);
  };
}

export const useVisitProperty = ({ store }: Visit) => useStore(store, ({ guidebook }) => guidebook?.property);

/** Why a visit has no guidebook to show. */
export function useVisitTrouble({ store }: Visit) {
  const { error, ended, evicted, behind, save } = useStore(store);
  return { error, ended, evicted, slow: behind, newerFormat: save.status === 'newerFormat' };
}

/** The guidebooks on this device, the last opened first. Undefined until storage has been read. */
export function useSavedGuidebooks(): Omit<ShelfEntry, 'stay'>[] | undefined {
  const [entries, setEntries] = useState<ShelfEntry[]>();
  useEffect(() => void readShelf().then(setEntries, () => setEntries([])), []);
  return entries;
}

/** Erases a stay from this device. With `onServer`, nothing is erased unless the server has deleted its part. */
export async function clearStay(code: string, onServer: boolean): Promise<void> {
  const { visit } = sharedVisit(code);
  await visit.loaded;
  const { stay } = visit.store.getState();
  await visit.erase(async () => {
    if (!stay || !onServer) return;
    await deleteStay(stay).catch((error: unknown) => {
      // An earlier try got through, and its answer was lost.
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    });
  });
  visits.delete(code);
  if (stay) await forgetStay(stay, true);
  if ((await readShelf()).length === 0) await forgetDeviceId();
}
