import type { Wifi } from '@guestbook/domain/contract/pages';

/** What a page's save means for guests. `shownElsewhere` is the network, when another page that shows it is visible. */
export function savedWords(visible: boolean, shownElsewhere?: Wifi | false): string {
  if (visible) return 'Saved. Guests can see it.';
  const stillShown = shownElsewhere && (shownElsewhere.wifiName || shownElsewhere.wifiPassword);
  return stillShown ? 'Saved. Guests see the WiFi, but not this page.' : 'Saved. Hidden from guests.';
}
