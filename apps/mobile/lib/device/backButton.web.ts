/** A browser's back button belongs to the browser. */
export const onBackButton = (_handle: () => boolean) => (): void => undefined;
