import type { BatchResult } from '@guestbook/domain/contract/batch';
import { limits } from '@guestbook/domain/limits';
import { isPhoto, isUnsent, type Entry, type PhotoEntry } from './entry';

/** A character can take three bytes, and each operation has its envelope. */
const BATCH_CHARS = limits.jsonBytes / 4;

/** Whether the same request may work later. After 401 and 410 it can, once its author has signed in or entered a code. */
export const mayPassLater = (status: number) => [0, 401, 408, 410, 429].includes(status) || status >= 500;

/** The oldest waiting entries of a lane that fit one request. */
export function nextBatch(entries: readonly Entry[], lane: string, most: number = limits.batchOperations): Entry[] {
  const batch: Entry[] = [];
  let chars = 0;
  for (const entry of entries) {
    if (entry.lane !== lane || entry.state !== 'waiting') continue;
    chars += JSON.stringify(entry.body ?? {}).length;
    if (batch.length === most || (batch.length > 0 && chars > BATCH_CHARS)) break;
    batch.push(entry);
  }
  return batch;
}

/** The oldest of the photos that have failed least, so that one that keeps failing holds up no other. */
export function nextPhoto(entries: readonly Entry[], lane: string, failures: ReadonlyMap<string, number>) {
  const tries = ({ id }: Entry) => failures.get(id) ?? 0;
  return entries
    .filter((entry): entry is PhotoEntry => entry.lane === lane && entry.state === 'uploading')
    .sort((a, b) => tries(a) - tries(b))[0];
}

function afterAnswer(entry: Entry, { status, body, error }: BatchResult): Entry {
  const notice = entry.onRefusal === 'notice';
  if (!error) {
    if (isPhoto(entry)) return { ...entry, state: 'uploading', announced: true };
    const late = (body as { late?: boolean } | undefined)?.late;
    return { ...entry, state: notice && late ? 'conflict' : 'delivered' };
  }
  if (entry.onRefusal === 'ignore' || error.code === 'already_started') return { ...entry, state: 'delivered' };
  return { ...entry, state: notice && status === 409 ? 'conflict' : 'refused', reason: error.message };
}

/** A start that someone else beat stores no key. Sent again after a lost reply, it meets its own batch's submit. */
const ranIntoOwnSubmit = (start: Entry, batch: Entry[]) =>
  start.route === 'POST /turnovers/:id/start' &&
  start.state === 'conflict' &&
  batch.some(
    (one) =>
      one.route === 'POST /turnovers/:id/submit' && one.params.id === start.params.id && one.state === 'delivered',
  );

/** What a batch's entries become. From the first that may pass later, they are left out and stay waiting. */
export function afterBatch(batch: Entry[], results: BatchResult[]): Entry[] {
  const answered: Entry[] = [];
  for (const [index, entry] of batch.entries()) {
    const result = results[index];
    if (!result || mayPassLater(result.status)) break;
    answered.push(afterAnswer(entry, result));
  }
  return answered.map((entry) => (ranIntoOwnSubmit(entry, answered) ? { ...entry, state: 'delivered' } : entry));
}

export interface Tally {
  changes: number;
  photos: number;
  refused: number;
}

/** What the person should know is still on the device. */
export function tally(entries: readonly Entry[]): Tally {
  const counts = { changes: 0, photos: 0, refused: 0 };
  for (const entry of entries) {
    if (entry.state === 'refused') counts.refused++;
    else if (isUnsent(entry) && entry.onRefusal !== 'ignore') counts[isPhoto(entry) ? 'photos' : 'changes']++;
  }
  return counts;
}
