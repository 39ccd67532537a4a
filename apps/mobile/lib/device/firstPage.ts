/** Only a browser is sent a drawing of the first screen. */
export const takeOverFirstPage = (): void => undefined;

export const declineFirstPage = (_code: string, _declined: boolean): void => undefined;
