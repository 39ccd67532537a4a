import type * as native from './clearedTab';

const KEY = 'cleared';

const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
let returnedTo = load?.type === 'back_forward' ? location.pathname : undefined;
addEventListener('popstate', () => (returnedTo = location.pathname));

/** A browser with storage turned off throws, and has saved no guidebook either. */
function inSession<Result>(work: (storage: Storage) => Result): Result | undefined {
  try {
    return work(sessionStorage);
  } catch {
    return undefined;
  }
}

const wasCleared = () => Boolean(inSession((storage) => storage.getItem(KEY)));

export const noteCleared: typeof native.noteCleared = () => inSession((storage) => storage.setItem(KEY, '1'));

export const cameBackAfterClearing: typeof native.cameBackAfterClearing = () =>
  returnedTo === location.pathname && wasCleared();

export const onThawAfterClearing: typeof native.onThawAfterClearing = (listener) => {
  const stop = new AbortController();
  addEventListener('pageshow', ({ persisted }) => persisted && wasCleared() && listener(), { signal: stop.signal });
  return () => stop.abort();
};
