import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import type { QueryOf } from '@guestbook/domain/contract';
import { sha256 } from '../../core/secrets';
import { lockProperty } from '../access';
import { recordEvent } from '../analytics/events';
import type { Context, Guest } from '../context';
import { forgetThread } from '../messages/removal';
import { codeNotFound, type propertyOfCode } from './lookup';

/** Coming back this long after checkout is a new visit. */
const NEW_STAY_HOURS = 48;

type Via = QueryOf<'GET /guest/property/:code'>['via'];

/** The device's stay at a property, begun if it has none. It keeps that stay when the code is replaced. */
export async function openStay(
  ctx: Context,
  property: Awaited<ReturnType<typeof propertyOfCode>>,
  deviceId: string,
  via: Via,
): Promise<Guest> {
  const { db, now } = ctx;
  const { propertyId, guestCode, codeVersion } = property;
  await lockProperty(ctx, propertyId);
  const current = await db.selectFrom('properties').select('id').where('guestCode', '=', guestCode).executeTakeFirst();
  if (!current) throw codeNotFound(guestCode);

  const deviceHash = sha256(`${propertyId} ${deviceId}`);
  const last = await db
    .selectFrom('stays')
    .select(['id', 'checkedOutAt', 'codeVersion'])
    .where((eb) => eb.and({ propertyId, deviceHash }))
    .orderBy('openedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const over = via !== 'resume' && last?.checkedOutAt && dayjs(now).diff(last.checkedOutAt, 'hour') >= NEW_STAY_HOURS;
  const kept = over ? undefined : last;

  const stayId = kept?.id ?? randomUUID();
  if (!kept)
    await db.insertInto('stays').values({ id: stayId, propertyId, deviceHash, codeVersion, openedAt: now }).execute();
  else if (kept.codeVersion !== codeVersion)
    await db.updateTable('stays').set({ codeVersion }).where('id', '=', stayId).execute();
  if (via !== 'resume') await recordEvent(ctx, { propertyId, stayId, type: via === 'qr' ? 'qr_scan' : 'code_open' });
  return { kind: 'guest', ...property, stayId, checkedOutAt: kept?.checkedOutAt ?? null };
}

/** From here on the stay sees no change to the door access. One that was hidden then stays unknown to it. */
export async function markCheckedOut({ db, caller, now }: Context<Guest>): Promise<void> {
  const doorAccessAtCheckout = db
    .selectFrom('arrivals')
    .innerJoin('pages', 'pages.propertyId', 'arrivals.propertyId')
    .select('doorAccess')
    .where((eb) => eb.and({ 'arrivals.propertyId': caller.propertyId, 'pages.type': 'arrival', 'pages.visible': 1 }));
  await db
    .updateTable('stays')
    .set({ checkedOutAt: now, doorAccessAtCheckout })
    .where('id', '=', caller.stayId)
    .execute();
}

/** Deletes the caller's stay, and any earlier ones that the same device had at this property. */
export async function deleteStay(ctx: Context<Guest>): Promise<void> {
  const { db, caller } = ctx;
  const stays = await db
    .selectFrom('stays')
    .select('id')
    .where('propertyId', '=', caller.propertyId)
    .where('deviceHash', '=', db.selectFrom('stays').select('deviceHash').where('id', '=', caller.stayId))
    .execute();
  for (const { id } of stays) {
    await forgetThread({ ...ctx, caller: { ...caller, stayId: id } });
    await db.deleteFrom('stays').where('id', '=', id).execute();
  }
}
