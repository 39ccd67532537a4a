import type { Outline } from '@guestbook/domain/contract/pages';
import type { PageType } from '@guestbook/domain/pageTypes';

interface NextStep {
  label: string;
  why: string;
  /** Below the property's own address. */
  path: 'arrival' | 'guidebook' | 'share' | `pages/${string}`;
}

/** The one thing that a host should do next, until guests have opened the current code. */
export function nextStep({ pages, hasDoorAccess, hasWifi, devices }: Outline): NextStep | undefined {
  const page = (type: PageType) => pages.find((one) => one.type === type);
  const [arrival, wifi] = [page('arrival'), page('wifi')];
  if (devices > 0) return undefined;
  if (!hasDoorAccess) {
    return { label: 'Add the door code', why: 'Guests look for the door code first.', path: 'arrival' };
  }
  if (!arrival?.visible) {
    return { label: 'Show the arrival details', why: "Guests can't see the door code yet.", path: 'arrival' };
  }
  if (!hasWifi && wifi?.awaitingContent) {
    return { label: 'Add the WiFi', why: 'With the WiFi added, guests join it in one scan.', path: `pages/${wifi.id}` };
  }
  if (pages.every(({ type, empty }) => empty || type === 'arrival' || type === 'wifi')) {
    return { label: 'Write the guidebook', why: 'Next, the house rules and a welcome.', path: 'guidebook' };
  }
  return { label: 'Share with guests', why: 'No guest has opened the guidebook yet.', path: 'share' };
}
