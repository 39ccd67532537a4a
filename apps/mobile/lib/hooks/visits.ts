import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Via } from '@/lib/api/guest';
import { files } from '@/lib/device/files';
import { takeFirstGuidebook } from '@/lib/device/firstGuidebook';
import { declineFirstPage } from '@/lib/device/firstPage';
import { takeFirstScan } from '@/lib/device/firstScan';
import { offerHomeScreenIcon } from '@/lib/device/offlineApp';
import { drafts } from '@/lib/offline/drafts';
import { onClearedElsewhere } from '@/lib/offline/guidebook/deviceId';
import { keepFresh } from '@/lib/offline/guidebook/keepFresh';
import { parkStay } from '@/lib/offline/guidebook/parked';
import { noteOpened, readShelf, type ShelfEntry } from '@/lib/offline/guidebook/shelf';
import { createVisit, type Visit } from '@/lib/offline/guidebook/visit';
import { useLive } from './live';
import { queryClient } from './queryClient';
import { forgetOutbox, pauseOutbox, useStayDelivery } from './stayDelivery';

export type { Visit };

export const visits = new Map<string, { visit: Visit; screens: number }>();

export async function forgetStay(stayId: string, forGood: boolean) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(stayId) });
  pauseOutbox(stayId);
  if (!forGood) return parkStay(stayId);
  await Promise.all([forgetOutbox(stayId), drafts.removeAll(stayId), files.removeFolder(`drafts/${stayId}`)]);
}

/** Code entry and the screens that follow it share one visit, and so one request. */
export function sharedVisit(code: string) {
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

/** Opens a guidebook and keeps it fresh while mounted. `scanned` is true while the address says that a QR led here. */
export function useVisit(code: string, scanned: boolean) {
  const [shared] = useState(() => sharedVisit(code));
  const { visit } = shared;
  const shown = useStore(visit.store, ({ guidebook }) => guidebook !== undefined);
  const stay = useStore(visit.store, (state) => state.stay);
  useLive(stay?.token);
  useStayDelivery(stay);

  // Before the first paint, so that the answer travels while the screen is drawn.
  useLayoutEffect(() => {
    if (scanned || takeFirstScan(visit.code)) void visit.enter('qr');
  }, [visit, scanned]);
  useLayoutEffect(() => holdOpen(shared), [shared]);
  useFocusEffect(
    useCallback(() => {
      if (!shown) return;
      // With storage full, the start only reopens an earlier guidebook.
      noteOpened(code).catch(() => undefined);
      return offerHomeScreenIcon(code);
    }, [code, shown]),
  );
  const checkedOut = useStore(visit.store, ({ guidebook }) => guidebook && guidebook.checkedOutAt !== null);
  useEffect(() => {
    if (checkedOut !== undefined) declineFirstPage(code, checkedOut);
  }, [code, checkedOut]);
  return visit;
}

function holdOpen(shared: ReturnType<typeof sharedVisit>): () => void {
  const { code } = shared.visit;
  shared.screens++;
  // A screen that replaces another of the same guidebook starts just after that one has let go.
  if (!visits.has(code)) visits.set(code, shared);
  const stop = keepFresh(shared.visit);
  // Left open, this tab would save the guidebook again.
  const stopWatching = onClearedElsewhere(() => shared.visit.erase(async () => router.replace('/')));
  return () => {
    stop();
    stopWatching();
    if (--shared.screens === 0 && visits.get(code) === shared) visits.delete(code);
  };
}

export const useVisitProperty = ({ store }: Visit) => useStore(store, ({ guidebook }) => guidebook?.property);

/** Why a visit has no guidebook to show. */
export function useVisitTrouble({ store }: Visit) {
  const { error, ended, contacts, evicted, behind, save } = useStore(store);
  return { error, ended, contacts, evicted, slow: behind, newerFormat: save.status === 'newerFormat' };
}

/** The guidebooks on this device, the last opened first. Undefined until storage has been read. */
export function useSavedGuidebooks(): Omit<ShelfEntry, 'stay'>[] | undefined {
  const [entries, setEntries] = useState<ShelfEntry[]>();
  useEffect(() => void readShelf().then(setEntries, () => setEntries([])), []);
  return entries;
}
