/** True once, if a browser's page was opened by this guidebook's QR code. In the app, the address says so. */
export const takeFirstScan = (_code: string): boolean => false;
