import type { Guidebook, GuidePage } from './contract/guest';

interface Entry {
  page: Pick<GuidePage, 'id' | 'type'>;
  title: string;
  text: string;
  /** The title, and other words that people use for it, folded. */
  names: string;
  folded: string;
}

export interface Hit extends Pick<Entry, 'page' | 'title'> {
  /** The words before the match, the match, and the words after it. */
  passage: [string, string, string];
}

const LONGEST_QUERY = 80;
const CHARS_BEFORE = 40;
const CHARS_AFTER = 100;
const NOT_DECOMPOSED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

const foldedChars = new Map<string, string>();

function foldChar(char: string): string {
  let folded = foldedChars.get(char);
  if (folded === undefined) {
    const bare = char.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
    foldedChars.set(char, (folded = bare.length === 1 ? (NOT_DECOMPOSED[bare] ?? bare) : char));
  }
  return folded;
}

/** Without case or accents, and of the same length, so that a match's place holds in the original. */
const fold = (text: string) => text.replace(/[A-Z\u0080-\ud7ff\ue000-\uffff]/g, foldChar);

function entry(page: Entry['page'], title: string, words: string, aliases = ''): Entry {
  const text = words.normalize('NFC').replace(/\s+/g, ' ').trim();
  return { page, title, text, names: fold(`${title.normalize('NFC')} ${aliases}`), folded: fold(text) };
}

const lines = (...parts: string[]) => parts.filter(Boolean).join(' · ');

export function indexGuidebook({ property, pages, arrival, wifi, checkoutTasks }: Guidebook): Entry[] {
  const network = lines(wifi?.wifiName ?? '', wifi?.wifiPassword ?? '');
  const networkAliases = 'wifi wlan internet network password';
  const hasWifiPage = pages.some(({ type }) => type === 'wifi');

  return pages.flatMap(({ id, type, title, blocks }) => {
    const page = { id, type };
    const text = blocks.map(({ spans }) => spans.map((span) => span.text).join('')).join(' · ');
    if (type === 'wifi') return entry(page, title, lines(network, text), networkAliases);
    if (type === 'checkout_list') return entry(page, title, lines(...checkoutTasks.map((task) => task.text), text), 'checkout');
    if (type !== 'arrival' || !arrival) return entry(page, title, text);
    const contacts = arrival.emergencyContacts.map(({ name, phone }) => `${name} ${phone}`);
    return [
      entry(page, 'Door', arrival.doorAccess, 'access code key lock'),
      entry(page, 'WiFi', hasWifiPage ? '' : network, networkAliases),
      entry(page, 'Parking', arrival.parking, 'car'),
      entry(page, 'Thermostat', arrival.thermostat, 'heating temperature air conditioning'),
      entry(page, 'Emergency contacts', lines(...contacts), 'phone call help'),
      entry(page, 'Address', property.address, 'directions map'),
      entry(page, 'Walkthrough', lines(arrival.walkthrough, text), title),
    ].filter((detail) => detail.text !== '');
  });
}

/** Matches from the start of a word, with or without spaces and punctuation between its letters. */
function patternOf(letters: string): RegExp {
  const parts = (letters.replaceAll('ß', 'ss').match(/ss|./gu) ?? []).map((part) => (part === 'ss' ? '(?:s[ -]?s|ß)' : part));
  const start = /^[a-z]/.test(letters) ? '(^|[^a-z])' : '()';
  return new RegExp(`${start}(${parts.join('[^\\p{L}\\p{N}]{0,2}')})`, 'u');
}

function passageOf({ text, folded }: Entry, patterns: RegExp[]): Hit['passage'] {
  const found = patterns.map((pattern) => pattern.exec(folded)).find(Boolean);
  const start = found ? found.index + (found[1]?.length ?? 0) : 0;
  const end = start + (found?.[2]?.length ?? 0);
  const before = text.slice(Math.max(0, start - CHARS_BEFORE), start);
  const after = text.slice(end, end + CHARS_AFTER);
  return [
    start > CHARS_BEFORE ? `…${before.replace(/^(\S{0,15} |[\udc00-\udfff])/, '')}` : before,
    text.slice(start, end),
    end + CHARS_AFTER < text.length ? `${after.replace(/( \S{0,15}|[\ud800-\udbff])$/, '')}…` : after,
  ];
}

/** Looks for the query as one phrase, and failing that for all of its words. Matches in a title come first. */
export function search(index: Entry[], query: string): Hit[] {
  const words = fold(query.slice(0, LONGEST_QUERY).normalize('NFC')).replace(/\p{M}/gu, '').match(/[\p{L}\p{N}]+/gu);
  if (!words) return [];
  for (const patterns of [[patternOf(words.join(''))], words.map(patternOf)]) {
    const found = index.filter(({ names, folded }) => patterns.every((one) => one.test(names) || one.test(folded)));
    const named = new Set(found.filter(({ names }) => patterns.some((one) => one.test(names))));
    if (found.length === 0) continue;
    return [...new Set([...named, ...found])].map((one) => ({ page: one.page, title: one.title, passage: passageOf(one, patterns) }));
  }
  return [];
}
