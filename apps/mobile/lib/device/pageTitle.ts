/** Only a browser tab has a title. */
export const setPageTitle = (_title: string): void => undefined;
