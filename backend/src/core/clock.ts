const MINUTE = 60_000;

let minute = { start: 0, text: '1970-01-01T00:00:' };

/** A time as ISO text. `toISOString` is slow, so it runs once for all the times within a minute. */
export function isoOf(time: number): string {
  if (!(time >= minute.start && time < minute.start + MINUTE)) {
    const start = Math.floor(time / MINUTE) * MINUTE;
    minute = { start, text: new Date(start).toISOString().slice(0, -'00.000Z'.length) };
  }
  const digits = String(100_000 + time - minute.start);
  return `${minute.text}${digits.slice(1, 3)}.${digits.slice(3, 6)}Z`;
}
