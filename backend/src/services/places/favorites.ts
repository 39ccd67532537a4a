import type { GuestPlace } from '@guestbook/domain/contract/places';
import { flag } from '../../db/tables/columns';
import { recordEvent } from '../analytics/events';
import type { Context, Guest } from '../context';
import { listPlaces } from './places';

export async function listGuestPlaces(ctx: Context<Guest>): Promise<GuestPlace[]> {
  const { propertyId, stayId } = ctx.caller;
  const hearts = await ctx.db
    .selectFrom('favorites')
    .select('placeId')
    .where('stayId', '=', stayId)
    .where('kept', '=', 1)
    .execute();
  const favorites = new Set(hearts.map(({ placeId }) => placeId));
  return (await listPlaces(ctx, propertyId)).map((place) => ({ ...place, favorite: favorites.has(place.id) }));
}

export async function setFavorite(ctx: Context<Guest>, placeId: string, favorite: boolean): Promise<void> {
  const { propertyId, stayId } = ctx.caller;
  const { numUpdatedRows } = await ctx.db
    .updateTable('favorites')
    .set({ kept: flag(favorite) })
    .where((eb) => eb.and({ stayId, placeId }))
    .executeTakeFirst();
  if (numUpdatedRows > 0 || !favorite) return;
  await ctx.db.insertInto('favorites').values({ stayId, placeId, kept: 1, createdAt: ctx.now }).execute();
  await recordEvent(ctx, { propertyId, stayId, type: 'favorite' });
}
