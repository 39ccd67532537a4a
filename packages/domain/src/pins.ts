export interface Pin {
  lat: number;
  lng: number;
}

export const pinOf = ({ lat, lng }: { lat: number | null; lng: number | null }): Pin | null =>
  lat === null || lng === null ? null : { lat, lng };

/** Six decimals are a hand's width. */
const rounded = (degrees: number) => Number(degrees.toFixed(6)) || 0;

export const pinAt = (lat: number, lng: number): Pin => ({ lat: rounded(lat), lng: rounded(lng) });

export const pinText = ({ lat, lng }: Pin) => `${rounded(lat)}, ${rounded(lng)}`;

const PAIR = String.raw`(-?\d+(?:\.\d+)?)(?:,|%2C)(?:\+|%20| )*(-?\d+(?:\.\d+)?)(?![\w.+%-])`;

/** Where map links keep a position. The marked place comes first, the middle of the view last. */
const LINK_FORMS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(`(?:[?&](?:q|query|destination|daddr|coordinate)=|/(?:place|search)/)${PAIR}`, 'i'),
  new RegExp(`(?:[?&](?:ll|center)=|/@|^geo:(?!0,0))${PAIR}`, 'i'),
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = `([-+]?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?')?(?: ?(${NUMBER}) ?")?)?`;
const SIDE_LAST = new RegExp(`^${ANGLE}(?: ?([NSEW]))?(?: ?[,;/] ?| )${ANGLE}(?: ?([NSEW]))?$`);
const SIDE_FIRST = /^([NSEW]) ?([^NSEW]+?)[,; ]+([NSEW]) ?([^NSEW]+)$/;

function angle([degrees = '', minutes = '0', seconds = '0', side = '']: (string | undefined)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/.test(side) ? -size : size;
}

function fromCoordinates(text: string): number[] | undefined {
  let plain = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[″”]|''/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/^[([] ?| ?[)\]]$/g, '')
    .replace(SIDE_FIRST, '$2$1 $4$3');
  // Much of the world writes 39,09 for 39.09. With two such commas and no point, nothing else is meant.
  if (!plain.includes('.') && plain.match(/\d,\d/g)?.length === 2) plain = plain.replace(/(\d),(\d)/g, '$1.$2');
  const parts = SIDE_LAST.exec(plain);
  // `39,09` alone is more likely one number than two.
  if (!parts || /^-?\d+,\d+$/.test(plain)) return undefined;
  const [first, second] = [parts.slice(1, 5), parts.slice(5)];
  const sides = `${first[3] ?? '?'}${second[3] ?? '?'}`;
  if (/[NS]{2}|[EW]{2}/.test(sides)) return undefined;
  return (/^[EW]|[NS]$/.test(sides) ? [second, first] : [first, second]).map(angle);
}

const LONGEST = 2000;

/** The pin in typed or pasted coordinates or a map link, or why there is none. No service is asked. */
export function readPin(input: string): { pin: Pin | null } | { problem: string } {
  const text = input.replace(/\p{Cf}/gu, '').trim();
  if (!text) return { pin: null };
  if (text.length > LONGEST) return { problem: 'This is too long. Paste only the coordinates or the link.' };
  const link = /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0];
  const found = link
    ? LINK_FORMS.map((form) => form.exec(link)?.slice(1).map(Number)).find(Boolean)
    : fromCoordinates(text);
  if (!found) {
    return {
      problem: link
        ? 'This link holds no coordinates. Open it, press and hold the spot, and copy the numbers.'
        : 'Enter latitude and longitude, like 39.0968, -120.0324.',
    };
  }
  const [lat = NaN, lng = NaN] = found;
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { pin: pinAt(lat, lng) };
  return { problem: 'Latitude comes first, from -90 to 90, then longitude, from -180 to 180.' };
}
