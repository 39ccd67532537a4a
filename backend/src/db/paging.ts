import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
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

/** One page out of rows that were fetched with `limit + 1`, in the order of the sort value and id that `keyOf` gives. */
export function pageOf<Item>(rows: Item[], limit: number, keyOf: (row: Item) => [string | number, string]) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, ...(last && { next: Buffer.from(keyOf(last).toReversed().join('|')).toString('base64url') }) };
}

interface TimeOrder<Column, Item> {
  /** A time and an id. */
  by: [Column, Column];
  direction: 'asc' | 'desc';
  /** A row's values of those two. */
  keyOf(row: Item): [string, string];
}

/** The page of a query that follows a cursor. */
export async function readPage<Schema, Table extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, Table, Item>,
  { cursor, limit }: { cursor?: string; limit: number },
  { by, direction, keyOf }: TimeOrder<StringReference<Schema, Table>, NoInfer<Item>>,
) {
  const after = readCursor(cursor);
  const [time, id] = [sql.ref(by[0]), sql.ref(by[1])];
  const rest = after
    ? query.where(sql`(${time}, ${id})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(after)})`)
    : query;
  const rows = await rest
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  return pageOf(rows as Item[], limit, keyOf);
}

export const createdKey = ({ createdAt, id }: { createdAt: string; id: string }): [string, string] => [createdAt, id];
