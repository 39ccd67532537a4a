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
    .select(['userId', 'text'])
    .where('propertyId', '=', of.propertyId)
    .where('kind', '=', of.kind)
    .where('createdAt', '>', of.since),
);

/** Those who have turned this kind off, or were told as much of the same burst of edits already. */
async function uninterested({ db, now }: Context, userIds: string[], { kind, propertyId, text }: PushEvent) {
  const rows = await selectMuted(db, userIds, { kind });
  if (kind === 'property_updated') {
    const since = dayjs(now).subtract(BURST_MINUTES, 'minute').toISOString();
    const told = await selectTold(db, { kind, propertyId, since });
    rows.push(...told.filter((earlier) => !text || earlier.text === text));
  }
  return new Set(rows.map(({ userId }) => userId));
}

interface Addressed extends PushEvent {
  /** Narrows the audience to one user. */
  to?: string;
  /** Whose job the event has made, and who is told so. */
  assigneeId?: string | null;
}

/** Tells the host and the permitted members, but not whoever acted. Call it in the write that caused the event. */
export async function notify(ctx: Context, { to, assigneeId, ...event }: Addressed): Promise<void> {
  const actorId = ctx.caller.kind === 'staff' ? ctx.caller.userId : undefined;
  const audience = [...(await staffOf(ctx.db, event.propertyId))]
    .filter(([userId, access]) => mayHear(access, event.kind) && (to === undefined || userId === to))
    .map(([userId]) => userId)
    .filter((userId) => userId !== actorId);
  if (audience.length === 0) return;
  const skipped = await uninterested(ctx, audience, event);
  const hearers = new Set(audience.filter((userId) => !skipped.has(userId)));
  const gateway = localPushGateway(ctx);
  if (assigneeId && hearers.delete(assigneeId)) {
    await gateway.notify(assigneeId, { ...event, text: `This turnover is yours. ${event.text ?? ''}` });
  }
  await gateway.notify([...hearers], event);
}
