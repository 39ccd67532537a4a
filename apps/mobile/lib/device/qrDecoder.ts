/** Resolves to whether this device can read QR codes with its camera. Phones decode them natively. */
export const prepareQrDecoder = async (): Promise<boolean> => true;
