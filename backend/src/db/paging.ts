import { badInput } from '../core/errors';

/** The sort values of the last row of the page before. */
export function readCursor(cursor: string | undefined): [string, string] | undefined {
  if (!cursor) return undefined;
  const [id, ...rest] = Buffer.from(cursor, 'base64url').toString().split('|');
  const sortValue = rest.join('|');
  if (!id || rest.length === 0 || `${id}${sortValue}`.includes('\0')) {
    throw badInput('This list has moved on. Load it again from the start.', 'cursor');
  }
  return [sortValue, id];
}

/** One page out of rows that were fetched with `limit + 1`, in the order of `sortValue` and then id. */
export function pageOf<Item extends { id: string }>(rows: Item[], limit: number, sortValue: (row: Item) => string) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, ...(last && { next: Buffer.from(`${last.id}|${sortValue(last)}`).toString('base64url') }) };
}
