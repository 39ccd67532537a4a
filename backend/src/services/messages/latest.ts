import type { QueryOf } from '@guestbook/domain/contract';
import { readPage } from '../../db/paging';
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
  { propertyId, ...paging }: QueryOf<'GET /inbox'>,
) {
  const at = timeColumn as 'lastMessageAt';
  const query = ctx.db
    .selectFrom(table as 'threads')
    .select(['id', at])
    .where('propertyId', 'in', propertyId ? [propertyId] : await propertyIdsWhere(ctx, 'viewMessages'));
  const { items, ...next } = await readPage(query, paging, {
    by: [at, 'id'],
    direction: 'desc',
    keyOf: (row) => [row[at], row.id],
  });
  return { ids: items.map(({ id }) => id), ...next };
}
