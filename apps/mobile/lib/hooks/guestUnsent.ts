import { useEffect, useState } from 'react';
import { parkedStays } from '@/lib/offline/guidebook/parked';
import { readShelf } from '@/lib/offline/guidebook/shelf';
import type { Entry } from '@/lib/offline/queue/entry';
import { outboxOf } from './stayDelivery';

/** What these stays have yet to deliver. Undefined until storage has been read. */
export function useUnsentOf(findStayIds: () => Promise<string[]>): Entry[] | undefined {
  const [entries, setEntries] = useState<Entry[]>();
  useEffect(() => {
    const watching = findStayIds().then((stayIds) => {
      const queues = stayIds.map(outboxOf);
      // Each queue says so when it has read what is stored.
      const read = () =>
        queues.every((queue) => queue.loaded() || queue.troubled()) &&
        setEntries(queues.flatMap((queue) => queue.entries()));
      read();
      return queues.map((queue) => queue.subscribe(read));
    });
    return () => void watching.then((stops) => stops.forEach((stop) => stop()));
  }, [findStayIds]);
  return entries?.filter(({ state, onRefusal }) => state !== 'delivered' && onRefusal !== 'ignore');
}

async function lockedOutStays(): Promise<string[]> {
  const [parked, shelf] = await Promise.all([parkedStays(), readShelf()]);
  return parked.filter((stayId) => !shelf.some(({ stay }) => stay.stayId === stayId));
}

const findLockedOut = () => lockedOutStays().catch(() => []);

/** What can be sent only once the guest has entered a host's new code. */
export const useStrandedWork = () => useUnsentOf(findLockedOut) ?? [];
