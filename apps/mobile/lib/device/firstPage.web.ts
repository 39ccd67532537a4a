import { checkedOutCookie } from '@guestbook/domain/guidebook';

const YEAR_SECONDS = 365 * 24 * 3600;
const SCROLLER = '[data-testid=scroller]';

/** Swaps the server's drawing of the screen for the app's, at the same scroll position. Call it before paint. */
export function takeOverFirstPage(): void {
  const first = document.getElementById('first');
  // Someone is typing a code into the server's form, which works by itself.
  if (!first || (first.contains(document.activeElement) && document.activeElement instanceof HTMLInputElement)) return;
  const [drawn, live] = [first.querySelector(SCROLLER), document.querySelector(`#root ${SCROLLER}`)];
  if (drawn && live) live.scrollTop = drawn.scrollTop;
  first.remove();
}

/** The server's drawing is the same for every visitor, so a stay that gets no new door code must ask to go without it. */
export function declineFirstPage(code: string, declined: boolean): void {
  document.cookie = `${checkedOutCookie(code)}; path=/g; samesite=lax; max-age=${declined ? YEAR_SECONDS : 0}`;
}
