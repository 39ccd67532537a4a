import type { BodyOf } from '@guestbook/domain/contract';
import type { Place } from '@guestbook/domain/contract/places';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { badInput, notFound, overLimit } from '../../core/errors';
import { countRows } from '../../db/countRows';
import type { Row } from '../../db/tables';
import { requireRecord } from '../access';
import type { Context, Guest, Staff } from '../context';
import { discardMedia } from '../media/removal';
import { mediaByOwner, pictureViewer } from '../media/views';
import { newId } from '../newId';

export const requireOwnPlace = (ctx: Context<Staff>, id: string) =>
  requireRecord(ctx, { table: 'places', id, thing: 'place' }, 'own');

/** 404 unless the place is in the local guide of the guest's property. */
export async function requireGuidePlace({ db, caller }: Context<Guest>, id: string): Promise<void> {
  const place = await db.selectFrom('places').select('propertyId').where('id', '=', id).executeTakeFirst();
  if (place?.propertyId !== caller.propertyId) throw notFound('place');
}

/** Guests read places when they open them, so their saved guidebooks need no refresh. */
export const placesChanged = (ctx: Context, propertyId: string) => ctx.publish({ topic: 'property', propertyId });

async function placeViewer(ctx: Context<Staff | Guest>, ids: string[]) {
  const photos = await mediaByOwner(ctx.db, 'place', ids);
  const showPicture = pictureViewer(ctx);
  return (row: Row<'places'>): Place => {
    const photo = photos.get(row.id)?.at(-1);
    return { ...row, photo: photo ? showPicture(photo) : null, photoKey: photo?.id ?? null };
  };
}

const byName = new Intl.Collator('en', { numeric: true });

export async function listPlaces(ctx: Context<Staff | Guest>, propertyId: string): Promise<Place[]> {
  const rows = await ctx.db
    .selectFrom('places')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .orderBy('id')
    .execute();
  const show = await placeViewer(
    ctx,
    rows.map(({ id }) => id),
  );
  return rows.sort((one, other) => byName.compare(one.name, other.name)).map(show);
}

async function saved(ctx: Context<Staff>, row: Row<'places'> | undefined): Promise<Place> {
  if (!row) throw notFound('place');
  if ((row.lat === null) !== (row.lng === null)) throw badInput('A pin needs both latitude and longitude.', 'lat');
  placesChanged(ctx, row.propertyId);
  return (await placeViewer(ctx, [row.id]))(row);
}

export async function addPlace(ctx: Context<Staff>, propertyId: string, fields: BodyOf<'POST /properties/:id/places'>) {
  const { db } = ctx;
  const count = await countRows(db.selectFrom('places').where('propertyId', '=', propertyId));
  if (count >= limits.placesPerProperty) {
    throw overLimit(`A local guide can hold ${plural(limits.placesPerProperty, 'place')}.`);
  }
  const id = await newId(db, 'places', fields.id);
  const values = { note: '', address: '', ...fields, id, propertyId };
  return saved(ctx, await db.insertInto('places').values(values).returningAll().executeTakeFirst());
}

export async function changePlace(ctx: Context<Staff>, id: string, fields: BodyOf<'PATCH /places/:id'>) {
  // The id keeps the statement valid when no field is given.
  const change = ctx.db
    .updateTable('places')
    .set({ ...fields, id })
    .where('id', '=', id);
  return saved(ctx, await change.returningAll().executeTakeFirst());
}

export async function deletePlace(ctx: Context<Staff>, propertyId: string, id: string): Promise<void> {
  await discardMedia(ctx, { propertyId, ownerType: 'place', ownerId: id });
  await ctx.db.deleteFrom('places').where('id', '=', id).execute();
  placesChanged(ctx, propertyId);
}
