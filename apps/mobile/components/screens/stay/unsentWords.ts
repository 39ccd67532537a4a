import { listed, plural } from '@guestbook/domain/words';
import type { Entry } from '@/lib/hooks/outbox';

const NAMES = { 'POST /messages': 'message', 'POST /guest/checkout': 'checkout', 'POST /media/expected': 'photo' };

/** "1 message and 2 photos have not been sent", or undefined when nothing waits. */
export function unsentWords(entries: Entry[]): string | undefined {
  const parts = Object.entries(NAMES).flatMap(([route, name]) => {
    const count = entries.filter((entry) => entry.route === route).length;
    return count > 0 ? plural(count, name) : [];
  });
  if (parts.length === 0) return undefined;
  return `${listed(parts)} ${entries.length === 1 ? 'has' : 'have'} not been sent`;
}
