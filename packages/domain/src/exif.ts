/** When a photo was taken, from its EXIF tags. With no offset among them, the time is read in this device's zone. */
export function exifMoment(tags: Record<string, unknown>): string | undefined {
  const taken = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(tags.DateTimeOriginal));
  if (!taken) return undefined;
  const offset = /^[+-]\d\d:\d\d/.exec(String(tags.OffsetTimeOriginal))?.[0] ?? '';
  const time = new Date(`${taken[1]}-${taken[2]}-${taken[3]}T${taken[4]}${offset}`);
  return Number.isNaN(time.getTime()) ? undefined : time.toISOString();
}
