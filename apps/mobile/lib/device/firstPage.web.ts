import { checkedOutCookie } from '@guestbook/domain/guidebook';

const YEAR_SECONDS = 365 * 24 * 3600;
const PRESSABLE = ':is(button, [role=tab])';
const SCROLLER = '[data-testid=scroller]';

/** The drawing's buttons do nothing, so the one last tapped is pressed now, and one reached by keyboard keeps the focus. */
function passOnTouch(first: HTMLElement) {
  const touched = first.querySelector(`${PRESSABLE}[aria-label]:focus`);
  if (!touched) return;
  const label = CSS.escape(touched.getAttribute('aria-label') ?? '');
  const twin = document.querySelector<HTMLElement>(`#root ${PRESSABLE}[aria-label="${label}"]`);
  const action = touched.matches(':focus-visible') ? 'focus' : 'click';
  setTimeout(() => twin?.[action]());
}

/** Swaps the server's drawing of the screen for the app's, at the same scroll position. Call it before paint. */
export function takeOverFirstPage(): void {
  const first = document.getElementById('first');
  // Someone is typing a code into the server's form, which works by itself.
  if (!first || (first.contains(document.activeElement) && document.activeElement instanceof HTMLInputElement)) return;
  const [drawn, live] = [first.querySelector(SCROLLER), document.querySelector(`#root ${SCROLLER}`)];
  if (drawn?.scrollTop && live) live.scrollTop = drawn.scrollTop;
  passOnTouch(first);
  first.remove();
}

/** The server's drawing is the same for every visitor, so a stay that gets no new door code must ask to go without it. */
export function declineFirstPage(code: string, declined: boolean): void {
  document.cookie = `${checkedOutCookie(code)}; path=/g; samesite=lax; max-age=${declined ? YEAR_SECONDS : 0}`;
}
