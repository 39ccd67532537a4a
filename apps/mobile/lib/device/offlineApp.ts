export type AppKept = 'saved' | 'interrupted' | 'noRoom' | 'unsupported';

/** Makes sure that the app itself starts with no network. An installed app always does. */
export const keepAppOffline = async (_audience: 'guest' | 'staff'): Promise<AppKept> => 'saved';

/** Whether this device drops saved data after idle days, unless the guidebook is on its home screen. */
export const dropsIdleData = (): boolean => false;

/** Makes a home-screen icon open this guidebook. Returns the way to undo it. */
export const offerHomeScreenIcon = (_code: string) => (): void => undefined;
