/** Only a browser is sent a drawing of the first screen. */
export const takeOverFirstPage = (): void => undefined;
