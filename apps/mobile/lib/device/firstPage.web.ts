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
