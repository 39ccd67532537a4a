import type { Wifi } from './contract/pages';

const escaped = (text: string) => text.replace(/[\\;,:"]/g, '\\$&');

/** The text of a QR code that phones' cameras offer to join. */
export const wifiJoinCode = ({ wifiName, wifiPassword }: Wifi) =>
  wifiPassword
    ? `WIFI:T:WPA;S:${escaped(wifiName)};P:${escaped(wifiPassword)};;`
    : `WIFI:T:nopass;S:${escaped(wifiName)};;`;
