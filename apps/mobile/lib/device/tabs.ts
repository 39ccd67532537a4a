/** A phone runs one copy of the app, background tasks included, so there is nobody to wait for or hear from. */
export const tabs = {
  exclusive: (_name: string, work: () => Promise<void>): Promise<void> => work(),
  /** Reports another tab's changes to stored keys that start with `prefix`. Returns the way to stop. */
  onStorageChange:
    (_prefix: string, _listener: () => void): (() => void) =>
    () =>
      undefined,
};
