import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { plural } from '@guestbook/domain/words';

/** Ticks that came after the turnover was over. Its progress leaves them out, so they are named beside it. */
export function lateWork({ ticks }: Turnover): string | undefined {
  const arrivals = ticks.filter(({ late, checked }) => late && checked);
  if (arrivals.length === 0) return undefined;
  const names = new Set(arrivals.map(({ authorName }) => authorName));
  return `${plural(arrivals.length, 'tick')} by ${[...names].join(', ')} arrived late`;
}
