import type { QueryOf } from '@guestbook/domain/contract';
import type { Checkout } from '@guestbook/domain/contract/checkouts';
import { notFound } from '../../core/errors';
import type { Db } from '../../db/tables';
import { requireRecord } from '../access';
import type { Context, Staff } from '../context';
import { mediaByOwner, mediaViewer } from '../media/views';
import { latestReadable } from '../messages/latest';

/** A checkout holds a guest's own words, so it is read by those who may read their messages. */
export const requireCheckout = (ctx: Context<Staff>, id: string) =>
  requireRecord(ctx, { table: 'checkouts', id, thing: 'checkout' }, 'viewMessages');

const summaries = (db: Db) =>
  db
    .selectFrom('checkouts')
    .innerJoin('properties', 'properties.id', 'checkouts.propertyId')
    .select(['checkouts.id', 'propertyId', 'name as propertyName', 'stayId', 'issueId'])
    .select(['notes', 'checkedCount', 'taskCount', 'submittedAt']);

export async function listCheckouts(ctx: Context<Staff>, query: QueryOf<'GET /checkouts'>) {
  const { ids, ...rest } = await latestReadable(ctx, 'checkouts', 'submittedAt', query);
  if (ids.length === 0) return { items: [] };
  const items = await summaries(ctx.db)
    .where('checkouts.id', 'in', ids)
    .orderBy('submittedAt', 'desc')
    .orderBy('checkouts.id', 'desc')
    .execute();
  return { items, ...rest };
}

export async function readCheckout(ctx: Context<Staff>, id: string): Promise<Checkout> {
  const row = await summaries(ctx.db).select('tasks').where('checkouts.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('checkout');
  const { tasks: stored, ...summary } = row;
  const tasks = JSON.parse(stored) as { id: string; text: string; checked: boolean }[];
  const photos = await mediaByOwner(ctx.db, 'checkout', [id]);
  return {
    ...summary,
    items: tasks.map(({ checked: _checked, ...item }) => item),
    checkedItemIds: tasks.filter(({ checked }) => checked).map((task) => task.id),
    media: photos.get(id)?.map(mediaViewer(ctx)) ?? [],
  };
}
