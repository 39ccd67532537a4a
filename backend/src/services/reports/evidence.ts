import type { Turnover } from '@guestbook/domain/contract/turnovers';
import type { Context, Staff } from '../context';
import { showTurnover } from '../turnovers/views';
import type { CaptionedPhoto, Letterhead } from './parts';

export async function letterhead(
  { db, caller, now }: Context<Staff>,
  propertyId: string,
  timeZone = 'UTC',
): Promise<Letterhead> {
  const property = await db
    .selectFrom('properties')
    .select(['name', 'address'])
    .where('id', '=', propertyId)
    .executeTakeFirstOrThrow();
  return { property, printedBy: caller.displayName, printedAt: now, timeZone };
}

/** The last turnover that was submitted within these bounds: how the property was before. */
export async function turnoverBefore(
  ctx: Context<Staff>,
  propertyId: string,
  { sequence, time }: { sequence?: number; time?: string },
): Promise<Turnover | undefined> {
  let query = ctx.db.selectFrom('turnovers').selectAll().where('propertyId', '=', propertyId);
  query = time ? query.where('submittedAt', '<', time) : query.where('submittedAt', 'is not', null);
  if (sequence !== undefined) query = query.where('sequence', '<', sequence);
  const row = await query.orderBy('sequence', 'desc').limit(1).executeTakeFirst();
  return row && showTurnover(ctx, row);
}

/** A turnover's photos, each named after its item. Those of no item on its checklist have no room. */
export function photosByItem(turnover: Turnover | undefined): (CaptionedPhoto & { room?: string })[] {
  const items = new Map(turnover?.items.map((item) => [item.id, item]));
  return (turnover?.media ?? []).map((photo) => {
    const item = items.get(photo.itemId ?? '');
    return { ...photo, caption: item?.text, room: item?.section };
  });
}

export const inRoom = (room: string | undefined) => (photo: { room?: string }) =>
  photo.room?.toLowerCase() === room?.toLowerCase();
