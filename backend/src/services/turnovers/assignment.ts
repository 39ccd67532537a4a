import type { BodyOf } from '@guestbook/domain/contract';
import { may } from '@guestbook/domain/permissions';
import { allows } from '@guestbook/domain/turnoverRules';
import { badInput } from '../../core/errors';
import { accessTo } from '../access';
import type { Context, Staff } from '../context';
import { notify } from '../notifications/notify';
import { boardOf, changeBoard, workChanged } from './board';
import { requireStep } from './conflicts';
import { changeTurnover, currentTurnover, type TurnoverRow } from './records';

/** The fields that give a turnover to this user, if they can run turnovers there. */
export async function assignmentFor({ db }: Context, propertyId: string, userId: string | null) {
  const access = userId && (await accessTo(db, userId, propertyId));
  if (!access || !may(access, 'runTurnovers')) return undefined;
  return db
    .selectFrom('users')
    .select(['id as assigneeId', 'displayName as assigneeName'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

async function nameOfCleaner(ctx: Context, propertyId: string, userId: string, field: string): Promise<string> {
  const assigned = await assignmentFor(ctx, propertyId, userId);
  if (!assigned) throw badInput('Choose someone who can run turnovers at this property.', field);
  return assigned.assigneeName;
}

export async function planTurnover(
  ctx: Context<Staff>,
  turnover: TurnoverRow,
  { assigneeId, dueAt }: BodyOf<'PATCH /turnovers/:id'>,
): Promise<void> {
  const { id, propertyId } = turnover;
  await requireStep(ctx, turnover, 'change');
  if (dueAt !== undefined) await changeTurnover(ctx, turnover, { dueAt });
  if (assigneeId === undefined || assigneeId === turnover.assigneeId) return;
  const assigneeName = assigneeId && (await nameOfCleaner(ctx, propertyId, assigneeId, 'assigneeId'));
  await changeTurnover(ctx, turnover, { assigneeId, assigneeName });
  if (assigneeId) await notify(ctx, { kind: 'job_assigned', propertyId, subjectId: id, to: assigneeId });
}

export async function setUsualCleaner(ctx: Context<Staff>, propertyId: string, userId: string | null): Promise<void> {
  if (userId) await nameOfCleaner(ctx, propertyId, userId, 'userId');
  await changeBoard(ctx, await boardOf(ctx, propertyId), { usualCleanerId: userId });
  await workChanged(ctx, propertyId);
  const current = await currentTurnover(ctx, propertyId);
  if (!current.assigneeId && allows(current, 'start')) await planTurnover(ctx, current, { assigneeId: userId });
}

/** For someone who can no longer work at these properties, which the caller has locked. Past work keeps their name. */
export async function releaseAssignments(ctx: Context, userId: string, propertyIds: string[]): Promise<void> {
  if (propertyIds.length === 0) return;
  const held = await ctx.db
    .selectFrom('boards')
    .innerJoin('turnovers', 'turnovers.id', 'boards.turnoverId')
    .select('boards.propertyId')
    .where('boards.propertyId', 'in', propertyIds)
    .where((eb) => eb('usualCleanerId', '=', userId).or('assigneeId', '=', userId))
    .execute();
  for (const { propertyId } of held) {
    const board = await boardOf(ctx, propertyId);
    if (board.usualCleanerId === userId) await changeBoard(ctx, board, { usualCleanerId: null });
    const current = await currentTurnover(ctx, propertyId);
    if (current.assigneeId === userId && allows(current, 'change')) {
      await changeTurnover(ctx, current, { assigneeId: null, assigneeName: null });
    }
    await workChanged(ctx, propertyId);
  }
}
