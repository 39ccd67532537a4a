import type { QueryOf } from '@guestbook/domain/contract';
import { pageOf, readCursor } from '../../db/paging';
import { propertyIdsWhere } from '../access';
import type { Context, Staff } from '../context';

/**
 * One page of the ids of what guests sent, the latest first. It reads an index
 * alone, so that only the page's own rows are fetched afterwards.
 */
export async function latestReadable(
  ctx: Context<Staff>,
  table: 'threads' | 'checkouts',
  timeColumn: 'lastMessageAt' | 'submittedAt',
  { propertyId, cursor, limit }: QueryOf<'GET /inbox'>,
) {
  const at = timeColumn as 'lastMessageAt';
  const after = readCursor(cursor);
  let query = ctx.db
    .selectFrom(table as 'threads')
    .select(['id', at])
    .where('propertyId', 'in', propertyId ? [propertyId] : await propertyIdsWhere(ctx, 'viewMessages'));
  if (after) query = query.where((eb) => eb(eb.refTuple(at, 'id'), '<', eb.tuple(...after)));
  const rows = await query
    .orderBy(at, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, ...next } = pageOf(rows, limit, (row) => row[at]);
  return { ids: items.map(({ id }) => id), ...next };
}
