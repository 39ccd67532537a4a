import dayjs from 'dayjs';

/** A moment in the reader's time zone, as short as stays clear: "today, 3:05 PM", "Mar 3, 9:00 AM". */
export function momentLabel(iso: string, now: dayjs.ConfigType = undefined): string {
  const at = dayjs(iso);
  const today = dayjs(now).startOf('day');
  const nearby = ['yesterday', 'today', 'tomorrow'][at.startOf('day').diff(today, 'day') + 1];
  const day = nearby ?? at.format(at.isSame(today, 'year') ? 'MMM D' : 'MMM D, YYYY');
  return `${day}, ${at.format('h:mm A')}`;
}
