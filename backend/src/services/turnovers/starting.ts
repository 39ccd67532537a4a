import { may } from '@guestbook/domain/permissions';
import { allows } from '@guestbook/domain/turnoverRules';
import { conflict } from '../../core/errors';
import { editionIdAt } from '../checklists/editions';
import type { Context, Staff } from '../context';
import type { Doing } from '../doing';
import { idTaken } from '../newId';
import { notify } from '../notifications/notify';
import type { Board } from './board';
import { requireStep, statusConflict } from './conflicts';
import { openNextTurnover } from './opening';
import { changeTurnover, findTurnover, photosOf, ticksOf, turnoverAfter, type Job, type TurnoverRow } from './records';

export const versionSeen = (board: Board, { seen }: Doing) => Math.min(seen ?? board.version, board.version);

/** It starts with the checklist that the person had in hand, even if the host has changed it since. */
export async function startTurnover(ctx: Context<Staff>, { turnover, board }: Job, doing: Doing): Promise<void> {
  await requireStep(ctx, turnover, 'start');
  await changeTurnover(ctx, turnover, {
    status: 'in_progress',
    editionId: await editionIdAt(ctx.db, board, versionSeen(board, doing)),
    startedAt: doing.at,
    startedById: ctx.caller.userId,
    startedByName: ctx.caller.displayName,
    lastWorkSaw: versionSeen(board, doing),
  });
}

/** A phone's work outlives someone else's undoing of the start: it starts the turnover again. */
export async function resumeIfUndone(ctx: Context<Staff>, job: Job, doing: Doing): Promise<void> {
  if (doing.seen !== undefined && allows(job.turnover, 'start')) await startTurnover(ctx, job, doing);
}

/** Someone who was already ticking, with no signal, when another pressed Start is the one who started. */
export async function creditEarlierWork(ctx: Context<Staff>, turnover: TurnoverRow, { at }: Doing): Promise<void> {
  const { userId, displayName } = ctx.caller;
  if (turnover.startedById === userId || !turnover.startedAt || turnover.startedAt <= at) return;
  await changeTurnover(ctx, turnover, { startedAt: at, startedById: userId, startedByName: displayName });
}

export async function undoStart(ctx: Context<Staff>, { turnover, access }: Job): Promise<void> {
  await requireStep(ctx, turnover, 'undoStart');
  if (turnover.startedById !== ctx.caller.userId && !may(access, 'manageTurnovers')) {
    throw await statusConflict(ctx, turnover);
  }
  const work = [...(await ticksOf(ctx.db, [turnover.id])), ...(await photosOf(ctx.db, [turnover.id]))];
  if (work.length > 0) {
    throw conflict('work_begun', 'This turnover already has ticks or photos, so it stays in progress.');
  }
  await changeTurnover(ctx, turnover, {
    status: 'needs_cleaning',
    editionId: null,
    startedAt: null,
    startedById: null,
    startedByName: null,
    lastWorkSaw: 0,
  });
}

/**
 * The cleaning that follows the turnover that the caller knew: its direct successor, opened now if need be, and never
 * a later one. A phone that took the known one for submitted, when its submit was refused, carries on with that one.
 */
export async function startNextCleaning(ctx: Context<Staff>, job: Job, id: string | undefined, doing: Doing) {
  const known = job.turnover;
  if (id && (await findTurnover(ctx.db, id))) throw idTaken();

  let turnover: TurnoverRow;
  if (allows(known, 'openNext')) {
    turnover = await openNextTurnover(ctx, known, {
      id,
      openedBy: 'new_cleaning',
      openedById: ctx.caller.userId,
      openedByName: ctx.caller.displayName,
    });
    await notify(ctx, { kind: 'cleaning_started', propertyId: turnover.propertyId, subjectId: turnover.id });
  } else {
    if (!known.replacedAt && !id) throw await statusConflict(ctx, known);
    turnover = known.replacedAt ? await turnoverAfter(ctx, known) : known;
    if (id) await ctx.db.insertInto('turnoverAliases').values({ id, turnoverId: turnover.id }).execute();
  }
  if (allows(turnover, 'start')) await startTurnover(ctx, { ...job, turnover }, doing);
  return turnover;
}
