let last = { time: NaN, text: '' };

/** A time as ISO text. Formatting is slow, and a busy server asks for the same millisecond many times. */
export function isoOf(time: number): string {
  if (time !== last.time) last = { time, text: new Date(time).toISOString() };
  return last.text;
}
