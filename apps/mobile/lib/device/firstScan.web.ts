import { normalizeCode } from '@guestbook/domain/codes';
import type * as native from './firstScan';

let scanned: string | undefined;

/** Takes `via=qr` off the address of a guidebook that is already drawn. Once the router has started, that costs a render. */
export function noteFirstScan(): void {
  const url = new URL(location.href);
  if (url.searchParams.get('via') !== 'qr' || !document.querySelector('#first [data-testid=scroller]')) return;
  scanned = normalizeCode(url.pathname.split('/')[2] ?? '');
  url.searchParams.delete('via');
  history.replaceState(history.state, '', url);
}

export const takeFirstScan: typeof native.takeFirstScan = (code) => {
  if (scanned !== code) return false;
  scanned = undefined;
  return true;
};
