/** A browser's back button belongs to the browser. */
export const onBackButton = (_handle: () => boolean) => (): void => undefined;

// A reload empties the router's stack but not the history, where replacing would leave the same screen twice.
export function backInBrowser(path: string): boolean {
  const previous = globalThis.navigation?.entries()[(navigation.currentEntry?.index ?? 0) - 1];
  const leadsThere = previous?.sameDocument === true && previous.url === location.origin + path;
  if (leadsThere) history.back();
  return leadsThere;
}
