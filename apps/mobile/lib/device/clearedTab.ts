// A browser's history outlives "Clear my stay data", and leads back to the link. The app has no such history.

/** Notes, for this tab only, that the stay data was cleared. */
export const noteCleared = (): void => undefined;

/** True when Back or Forward led to the current address, in a tab whose stay data was cleared. */
export const cameBackAfterClearing = (): boolean => false;

/** Calls `listener` when such a tab brings back a page that it had frozen whole. Returns the way to stop. */
export const onThawAfterClearing = (_listener: () => unknown) => (): void => undefined;
