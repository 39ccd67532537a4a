import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAY = 'YYYY-MM-DD';

export const quarterOf = (moment: dayjs.ConfigType) => Math.floor(dayjs(moment).valueOf() / 900_000);

export const dayIn = (timeZone: string, moment: string) => dayjs(moment).tz(timeZone).format(DAY);

/** The last `count` days in a time zone, ending today, each with the quarter hour at which it began. */
export function lastDays(count: number, timeZone: string, now: string) {
  const today = dayjs.utc(dayIn(timeZone, now));
  return Array.from({ length: count }, (_, index) => {
    const day = today.subtract(count - 1 - index, 'day').format(DAY);
    return { day, start: quarterOf(dayjs.tz(day, timeZone).valueOf()) };
  });
}
