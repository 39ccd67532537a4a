import { useCallback } from 'react';
import { ApiError } from '@/lib/api/errors';
import { deleteStay } from '@/lib/api/guest';
import { declineFirstPage } from '@/lib/device/firstPage';
import { forgetDeviceId } from '@/lib/offline/guidebook/deviceId';
import { parkedStays, unparkStay } from '@/lib/offline/guidebook/parked';
import { readShelf } from '@/lib/offline/guidebook/shelf';
import { CLEARED } from '@/lib/offline/guidebook/visit';
import { useUnsentOf } from './guestUnsent';
import { forgetStay, sharedVisit, visits, type Visit } from './visits';

/** Every guest's stay on this device. The open guidebook may be missing from the shelf, if storage is full. */
async function staysHere(openCode: string) {
  const shelf = await readShelf().catch(() => []);
  const codes = new Set([...shelf.map(({ code }) => code), openCode]);
  const stayIds = new Set([
    ...shelf.flatMap((entry) => entry.stayIds),
    ...(await sharedVisit(openCode).visit.stayIds()),
    ...(await parkedStays().catch(() => [])),
  ]);
  return { codes: [...codes], stayIds: [...stayIds] };
}

/** What the hosts have not received from this device. */
export const useUnsentByGuest = (openCode: string) =>
  useUnsentOf(useCallback(async () => (await staysHere(openCode)).stayIds, [openCode]));

/** Resolves to false if the stay is out of reach, because its host has replaced the code. */
async function deleteOnServer({ store }: Visit): Promise<boolean> {
  const { stay } = store.getState();
  try {
    if (stay) await deleteStay(stay);
    return true;
  } catch (error) {
    // With 401, an earlier try got through and its answer was lost.
    if (!(error instanceof ApiError) || ![401, 410].includes(error.status)) throw error;
    return error.detail.code !== 'code_changed';
  }
}

/**
 * Erases every stay from this device. With `onServer`, nothing is erased unless the server has answered for each.
 * Resolves to the codes of the stays that the server still holds against the guest's wish.
 */
export async function clearStays(openCode: string, onServer: boolean): Promise<string[]> {
  const { codes, stayIds } = await staysHere(openCode);
  const all = codes.map((code) => sharedVisit(code).visit);
  await Promise.all(all.map(({ loaded }) => loaded));

  const answers = Promise.all(onServer ? all.map(deleteOnServer) : []);
  await Promise.all(all.map((visit) => visit.erase(async () => void (await answers))));
  for (const stayId of stayIds) await Promise.all([forgetStay(stayId, true), unparkStay(stayId)]);
  await forgetDeviceId();
  for (const visit of all) {
    visits.delete(visit.code);
    declineFirstPage(visit.code, false);
    // A guidebook may still be open further back in the history.
    visit.end(CLEARED);
  }
  const deleted = await answers;
  return codes.filter((_code, index) => deleted[index] === false);
}
