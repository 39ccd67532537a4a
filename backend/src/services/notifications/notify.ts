import dayjs from 'dayjs';
import { mayHear, type PushEvent } from '@guestbook/domain/notifications';
import { prepared, preparedForIds } from '../../db/prepared';
import { staffOf } from '../access';
import type { Context } from '../context';
import { localPushGateway } from './pushGateway';

const BURST_MINUTES = 10;

const selectMuted = preparedForIds((db, userIds, { kind }: Pick<PushEvent, 'kind'>) =>
  db.selectFrom('mutes').select('userId').where('userId', 'in', userIds).where('what', '=', kind),
);

const selectTold = prepared((db, of: Pick<PushEvent, 'kind' | 'propertyId'> & { since: string }) =>
  db
    .selectFrom('notifications')
    .select('userId')
    .where('propertyId', '=', of.propertyId)
    .where('kind', '=', of.kind)
    .where('createdAt', '>', of.since),
);

/** Those who have turned this kind off, or were told of the same burst of edits already. */
async function uninterested({ db, now }: Context, userIds: string[], { kind, propertyId }: PushEvent) {
  const rows = await selectMuted(db, userIds, { kind });
  if (kind === 'property_updated') {
    const since = dayjs(now).subtract(BURST_MINUTES, 'minute').toISOString();
    rows.push(...(await selectTold(db, { kind, propertyId, since })));
  }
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
