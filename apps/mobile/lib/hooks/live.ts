import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LiveEvent } from '@guestbook/domain/live';
import { openLive } from '@/lib/api/live';
import { queryClient } from './queryClient';

const GATHER_MS = 40;
const REST_MS = 300;
const LONGEST_WAIT_MS = 3000;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

function concerns({ meta }: Query, { topic, propertyId }: LiveEvent): boolean {
  if (topic === 'access') return true;
  if (!meta?.topics?.includes(topic)) return false;
  return !meta.propertyId || !propertyId || meta.propertyId === propertyId;
}

async function reload(events: LiveEvent[]): Promise<void> {
  const predicate = (query: Query) => events.some((event) => concerns(query, event));
  // A first load that is under way may have been answered before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

const waiting: LiveEvent[] = [];
let reloading = false;

/** However many events arrive, each query reloads once for all that came during the reload before. */
async function reloadSoon(event: LiveEvent): Promise<void> {
  waiting.push(event);
  if (reloading) return;
  reloading = true;
  await pause(GATHER_MS);
  while (waiting.length > 0) {
    await Promise.all([Promise.race([reload(waiting.splice(0)), pause(LONGEST_WAIT_MS)]), pause(REST_MS)]);
  }
  reloading = false;
}

/** While mounted, reloads each query whose `meta` names what has changed on the server. For staff and guests. */
export function useLive(token: string | undefined): void {
  useEffect(() => (token ? openLive(token, (event) => void reloadSoon(event)) : undefined), [token]);
}
