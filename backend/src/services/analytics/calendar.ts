import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAY = 'YYYY-MM-DD';

export const quarterOf = (moment: dayjs.ConfigType) => Math.floor(dayjs(moment).valueOf() / 900_000);

export const dayIn = (timeZone: string, moment: string) => dayjs(moment).tz(timeZone).format(DAY);

const starts = new LRUCache<string, number>({ max: 5000 });

/** Working in a time zone is slow, and every report from one zone asks about the same days. */
function startOf(day: string, timeZone: string): number {
  const start = starts.get(day + timeZone) ?? quarterOf(dayjs.tz(day, timeZone).valueOf());
  starts.set(day + timeZone, start);
  return start;
}

/** The last `count` days in a time zone, ending today, each with the quarter hour at which it began. */
export function lastDays(count: number, timeZone: string, now: string) {
  const today = dayjs.utc(dayIn(timeZone, now));
  return Array.from({ length: count }, (_, index) => {
    const day = today.subtract(count - 1 - index, 'day').format(DAY);
    return { day, start: startOf(day, timeZone) };
  });
}
