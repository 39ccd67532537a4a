import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Stay } from '@/lib/api/guest';
import { inTurn } from '../inTurn';

const KEY = 'guidebooks';
export const FORMAT = 1;

/** One guidebook on this device. Its content is in files, since AsyncStorage holds little on Android. */
export interface ShelfEntry {
  code: string;
  propertyId: string;
  name: string;
  stay: Stay;
  /** This stay and those before it. */
  stayIds: string[];
  /** When the server last confirmed a complete copy. */
  updatedAt?: string;
}

export class NewerFormat extends Error {}

export function parseStored<Content>(text: string): Content | undefined {
  let stored: (Content & { format?: number }) | null;
  try {
    stored = JSON.parse(text);
  } catch {
    return undefined;
  }
  if (Number(stored?.format) > FORMAT) throw new NewerFormat();
  return stored?.format === FORMAT ? stored : undefined;
}

/** The last opened comes first. That is an order, not a time, because a phone's clock can be wrong. */
export async function readShelf(): Promise<ShelfEntry[]> {
  const text = await AsyncStorage.getItem(KEY);
  return (text ? parseStored<{ entries: ShelfEntry[] }>(text)?.entries : undefined) ?? [];
}

const turn = inTurn();

const change = (edit: (entries: ShelfEntry[]) => ShelfEntry[]) =>
  turn(async () => {
    const entries = edit(await readShelf());
    if (entries.length === 0) await AsyncStorage.removeItem(KEY);
    else await AsyncStorage.setItem(KEY, JSON.stringify({ format: FORMAT, entries }));
  });

const without = (entries: ShelfEntry[], code: string) => entries.filter((entry) => entry.code !== code);

const amended = (entries: ShelfEntry[], code: string, fields: Partial<ShelfEntry>) =>
  entries.map((entry) => (entry.code === code ? { ...entry, ...fields } : entry));

/** A new guidebook goes first; one that is already there keeps its place. */
export const putOnShelf = (fields: Omit<ShelfEntry, 'stayIds'>) =>
  change((entries) => {
    const known = entries.find(({ code }) => code === fields.code);
    const entry = { ...fields, stayIds: [...new Set([...(known?.stayIds ?? []), fields.stay.stayId])] };
    return known ? amended(entries, entry.code, entry) : [entry, ...entries];
  });

export const noteOpened = (code: string) =>
  change((entries) => [...entries.filter((entry) => entry.code === code), ...without(entries, code)]);

export const noteUpdated = (code: string, updatedAt: string) =>
  change((entries) => amended(entries, code, { updatedAt }));

export const takeOffShelf = (code: string) => change((entries) => without(entries, code));
