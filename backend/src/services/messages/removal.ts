import type { Context, Guest } from '../context';
import { keepIssuePhotos } from '../issues/guestPhotos';
import { discardMedia } from '../media/removal';
import { threadChanged } from './threads';

/** Removes what deleting the stay would leave of its thread. Photos that an issue shows stay with the issue. */
export async function forgetThread(ctx: Context<Guest>): Promise<void> {
  const { db } = ctx;
  const { propertyId, stayId } = ctx.caller;
  await keepIssuePhotos(ctx, stayId);
  const withPhotos = await db
    .selectFrom('media')
    .select('ownerId')
    .distinct()
    .where('ownerId', 'in', db.selectFrom('messages').select('id').where('messages.stayId', '=', stayId))
    .execute();
  for (const { ownerId } of withPhotos) await discardMedia(ctx, { propertyId, ownerType: 'message', ownerId });
  // The staff's replies are also stored as the answers to repeats of them.
  await db
    .deleteFrom('idempotencyKeys')
    .where('propertyId', '=', propertyId)
    .where('userId', 'is not', null)
    .where('result', 'like', `%"stayId":"${stayId}"%`)
    .execute();
  threadChanged(ctx, ctx.caller);
}
