const WITHIN_MS = 350;
const WITHIN_PX = 24;

const byFinger = matchMedia('(pointer: coarse)');
let previous: { click: MouseEvent; control: Element | null } | undefined;

/** Browsers count a mouse's clicks, but not a finger's. */
const repeats = (click: MouseEvent, first: MouseEvent) =>
  click.detail > 1 ||
  (byFinger.matches &&
    click.timeStamp - first.timeStamp < WITHIN_MS &&
    Math.hypot(click.x - first.x, click.y - first.y) < WITHIN_PX);

const movedAway = (control: Element | null, { x, y }: MouseEvent) =>
  control !== null && !control.contains(document.elementFromPoint(x, y));

// Screens and sheets open at once, so the second half of a double tap would press whatever came under the finger.
addEventListener(
  'click',
  (click) => {
    if (click.detail === 0 || !(click.target instanceof Element)) return;
    if (previous && repeats(click, previous.click) && movedAway(previous.control, previous.click)) {
      click.stopPropagation();
      click.preventDefault();
    } else previous = { click, control: click.target.closest('[tabindex], a') };
  },
  { capture: true },
);
