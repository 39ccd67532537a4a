import { toString as qrMarkup } from 'qrcode';

/** A QR code of `text`, as an address for an `img`. */
export const qrImage = async (text: string) =>
  `data:image/svg+xml,${encodeURIComponent(await qrMarkup(text, { type: 'svg', margin: 2 }))}`;
