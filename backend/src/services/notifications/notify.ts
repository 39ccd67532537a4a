import dayjs from 'dayjs';
import { mayHear, type PushEvent } from '@guestbook/domain/notifications';
import { staffOf } from '../access';
import type { Context } from '../context';
import { localPushGateway } from './pushGateway';

const BURST_MINUTES = 10;

/** Those who have turned this kind off, or were told of the same burst of edits already. */
async function uninterested({ db, now }: Context, userIds: string[], { kind, propertyId }: PushEvent) {
  const muted = db.selectFrom('mutes').select('userId').where('userId', 'in', userIds).where('what', '=', kind);
  const told = db
    .selectFrom('notifications')
    .select('userId')
    .where('propertyId', '=', propertyId)
    .where('kind', '=', kind)
    .where('createdAt', '>', dayjs(now).subtract(BURST_MINUTES, 'minute').toISOString());
  const rows = await (kind === 'property_updated' ? muted.union(told) : muted).execute();
  return new Set(rows.map(({ userId }) => userId));
}

/**
 * Tells the host and the permitted members, but not whoever acted. Call it in the write that caused
 * the event. `to` narrows the audience to one user.
 */
export async function notify(ctx: Context, { to, ...event }: PushEvent & { to?: string }): Promise<void> {
  const actorId = ctx.caller.kind === 'staff' ? ctx.caller.userId : undefined;
  const audience = [...(await staffOf(ctx.db, event.propertyId))]
    .filter(([userId, access]) => mayHear(access, event.kind) && (to === undefined || userId === to))
    .map(([userId]) => userId)
    .filter((userId) => userId !== actorId);
  if (audience.length === 0) return;
  const skipped = await uninterested(ctx, audience, event);
  await localPushGateway(ctx).notify(
    audience.filter((userId) => !skipped.has(userId)),
    event,
  );
}
