import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';
import genMatrix from 'react-native-qrcode-svg/src/genMatrix';

const MARGIN_SQUARES = 2;

/** The largest code that fits with each square on whole pixels: blurred edges make scanners miss it. */
export default function QrSquares({
  value,
  size,
  getRef,
}: { value: string; size: number } & Pick<QRCodeProps, 'getRef'>) {
  const squares = genMatrix(value, 'M').length;
  const across = squares + 2 * MARGIN_SQUARES;
  const side = Math.max(1, Math.floor(size / across)) * across;
  return <QRCode value={value} ecl="M" size={side} quietZone={(MARGIN_SQUARES * side) / squares} getRef={getRef} />;
}
