import { onWake } from '@/lib/api/connection';
import { onLive } from '@/lib/api/live';
import type { Visit } from './visit';
import type { VisitState } from './visitState';

const RETRY_MS = 10_000;
const NO_ROOM_MS = 60_000;
/** Media addresses last an hour at least. */
const RENEW_MS = 30 * 60_000;
const GATHER_MS = 150;

/** How long to leave the server alone, when nothing else prompts a refresh. */
function waitAfter({ error, save }: VisitState): number {
  if (error) return error.passing ? (error.retryAfterSeconds ?? 0) * 1000 : Infinity;
  if (save.status === 'interrupted') return 0;
  return save.status === 'noRoom' ? NO_ROOM_MS : RENEW_MS;
}

/** Refreshes a visit at every moment worth asking the server. Returns the way to stop. */
export function keepFresh({ store, refresh }: Visit): () => void {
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
