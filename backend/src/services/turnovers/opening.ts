import { randomUUID } from 'node:crypto';
import { allows } from '@guestbook/domain/turnoverRules';
import { lockProperty } from '../access';
import type { Context } from '../context';
import { assignmentFor } from './assignment';
import { boardOf, changeBoard, workChanged } from './board';
import { changeTurnover, currentTurnover, editionIdOf, photosOf, tracked, type TurnoverRow } from './records';

type Opening = Pick<TurnoverRow, 'openedBy'> & Partial<TurnoverRow>;

async function insertTurnover(ctx: Context, fields: Opening & Pick<TurnoverRow, 'propertyId' | 'sequence'>) {
  const row = await ctx.db
    .insertInto('turnovers')
    .values({
      ...fields,
      id: fields.id ?? randomUUID(),
      status: 'needs_cleaning',
      createdAt: ctx.now,
      lastWorkSaw: 0,
      incomplete: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return tracked(ctx, row);
}

export async function openFirstTurnover(ctx: Context, propertyId: string): Promise<void> {
  const { id } = await insertTurnover(ctx, { propertyId, sequence: 1, openedBy: 'first' });
  await ctx.db
    .insertInto('boards')
    .values({ propertyId, turnoverId: id, version: Date.parse(ctx.now), checkoutVersion: 0 })
    .execute();
}

/** Puts a new turnover in the place of the current one, for the usual cleaner if there is one. */
export async function openNextTurnover(ctx: Context, current: TurnoverRow, fields: Opening): Promise<TurnoverRow> {
  const { db, now } = ctx;
  const { propertyId } = current;
  const board = await boardOf(ctx, propertyId);
  await changeTurnover(ctx, current, {
    replacedAt: now,
    editionId: editionIdOf(current, board),
    timelyPhotoIds: current.timelyPhotoIds ?? JSON.stringify((await photosOf(db, [current.id])).map(({ id }) => id)),
  });
  const cleaner = await assignmentFor(ctx, propertyId, board.usualCleanerId);
  const next = await insertTurnover(ctx, { ...fields, ...cleaner, propertyId, sequence: current.sequence + 1 });
  await changeBoard(ctx, board, { turnoverId: next.id });
  return next;
}

/**
 * A submitted turnover gives way to a new one. An open one goes on, but work that knew nothing of this is in doubt.
 * Resolves to the turnover that is now open.
 */
export async function guestCheckedOut(ctx: Context, propertyId: string): Promise<TurnoverRow> {
  await lockProperty(ctx, propertyId);
  await changeBoard(ctx, await boardOf(ctx, propertyId), { checkoutVersion: await workChanged(ctx, propertyId) });
  const current = await currentTurnover(ctx, propertyId);
  if (allows(current, 'openNext')) return openNextTurnover(ctx, current, { openedBy: 'checkout', checkoutAt: ctx.now });
  await changeTurnover(ctx, current, { checkoutAt: ctx.now });
  return current;
}
