export interface Destination {
  name?: string;
  address?: string;
  lat?: number | null;
  lng?: number | null;
}

export type MapsSystem = 'apple' | 'android' | 'other';

/** A link that hands a place to the person's own maps app. The pin outranks the address; with neither there is none. */
export function mapsLink({ name, address, lat, lng }: Destination, system: MapsSystem): string | undefined {
  const pin = typeof lat === 'number' && typeof lng === 'number' ? `${lat},${lng}` : undefined;
  const query = pin ?? (address ? encodeURIComponent(address) : undefined);
  if (!query) return undefined;
  if (system === 'android') return `geo:0,0?q=${query}`;
  if (system === 'other') return `https://www.google.com/maps/search/?api=1&query=${query}`;
  return `https://maps.apple.com/?${pin ? `ll=${pin}&q=${encodeURIComponent(name ?? pin)}` : `q=${query}`}`;
}
