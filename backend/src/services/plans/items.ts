import { sql } from 'kysely';
import type { BodyOf } from '@guestbook/domain/contract';
import type { PlanItem } from '@guestbook/domain/contract/plans';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { notFound, overLimit } from '../../core/errors';
import type { Db } from '../../db/tables';
import type { Context, Guest } from '../context';
import { newId } from '../newId';
import { requireGuidePlace } from '../places/places';

export const itemsInOrder = (db: Db) => db.selectFrom('itineraryItems').orderBy('day').orderBy('position');

/** How many items a plan has, and a position after all of them. */
const endOf = (db: Db, itineraryId: string) =>
  db
    .selectFrom('itineraryItems')
    .select([db.fn.countAll<number>().as('count'), sql<number>`coalesce(max(position) + 1, 0)`.as('position')])
    .where('itineraryId', '=', itineraryId)
    .executeTakeFirstOrThrow();

export async function addItem(
  ctx: Context<Guest>,
  itineraryId: string,
  fields: BodyOf<'POST /guest/itineraries/:id/items'>,
): Promise<PlanItem> {
  const { db } = ctx;
  if (fields.placeId) await requireGuidePlace(ctx, fields.placeId);
  const { count, position } = await endOf(db, itineraryId);
  if (count >= limits.itemsPerPlan) throw overLimit(`One plan can hold ${plural(limits.itemsPerPlan, 'item')}.`);
  return db
    .insertInto('itineraryItems')
    .values({ notes: '', ...fields, id: await newId(db, 'itineraryItems', fields.id), itineraryId, position })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeItem(
  { db }: Context<Guest>,
  itineraryId: string,
  id: string,
  fields: BodyOf<'PATCH /guest/itineraries/:id/items/:itemId'>,
): Promise<PlanItem> {
  const item = await db.selectFrom('itineraryItems').selectAll().where('id', '=', id).executeTakeFirst();
  if (item?.itineraryId !== itineraryId) throw notFound('item');
  const { position } = fields.day && fields.day !== item.day ? await endOf(db, itineraryId) : item;
  return db
    .updateTable('itineraryItems')
    .set({ ...fields, position })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeItem({ db }: Context<Guest>, itineraryId: string, id: string): Promise<void> {
  await db
    .deleteFrom('itineraryItems')
    .where((eb) => eb.and({ id, itineraryId }))
    .execute();
}

/** Items that are not named keep their order, after those that are. */
export async function orderItems({ db }: Context<Guest>, itineraryId: string, itemIds: string[]): Promise<void> {
  const named = itemIds.map((id, index) => sql`when ${id} then cast(${index} as integer)`);
  await db
    .updateTable('itineraryItems')
    .set({ position: sql`case id ${sql.join(named, sql` `)} else position + ${itemIds.length} end` })
    .where('itineraryId', '=', itineraryId)
    .execute();
}
