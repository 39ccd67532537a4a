import type { LiveEvent } from '@guestbook/domain/live';

const KEPT = 2000;

/** The last events, for sockets that were connecting or being checked when they happened. */
export function createRecentEvents() {
  let entries: { at: number; event: LiveEvent }[] = [];
  let completeAfter = performance.now();
  return {
    add(event: LiveEvent): void {
      entries.push({ at: performance.now(), event });
      if (entries.length < 2 * KEPT) return;
      completeAfter = entries[KEPT - 1]?.at ?? completeAfter;
      entries = entries.slice(KEPT);
    },
    /** Undefined when some of them are no longer kept. */
    after(time: number): LiveEvent[] | undefined {
      if (time < completeAfter) return undefined;
      return entries.slice(entries.findLastIndex(({ at }) => at <= time) + 1).map(({ event }) => event);
    },
  };
}
