/** A browser sends only while the page is open. */
export const sendInBackground = async (_on: boolean): Promise<void> => undefined;
