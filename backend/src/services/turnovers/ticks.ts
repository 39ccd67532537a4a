import { allows } from '@guestbook/domain/turnoverRules';
import { notFound } from '../../core/errors';
import { rowInserter } from '../../db/insertRows';
import { prepared } from '../../db/prepared';
import { flag } from '../../db/tables/columns';
import { editionOf, findFormerItem } from '../checklists/editions';
import type { Context, Staff } from '../context';
import type { Doing } from '../doing';
import { insertSoon } from '../heldRows';
import { remembered } from '../remembered';
import { workChanged } from './board';
import { statusConflict } from './conflicts';
import { changeTurnover, type Job } from './records';
import { creditEarlierWork, resumeIfUndone, versionSeen } from './starting';

const ticksSoFar = remembered<number>();

/** Ticking again changes nothing, so a tick keeps its first time. Among late ones, a person's last word stands. */
const storeTicks = rowInserter('ticks', (insert) =>
  insert.onConflict((same) =>
    same
      .columns(['turnoverId', 'late', 'itemId', 'authorId'])
      .doUpdateSet(({ ref }) => ({
        checked: ref('excluded.checked'),
        version: ref('excluded.version'),
        position: ref('excluded.position'),
        at: ref('excluded.at'),
        receivedAt: ref('excluded.receivedAt'),
      }))
      .whereRef('ticks.checked', '<>', 'excluded.checked'),
  ),
);

const removeTicks = prepared((db, by: { turnoverId: string; itemId: string; authorId: string; seen: number }) =>
  db
    .deleteFrom('ticks')
    .where('turnoverId', '=', by.turnoverId)
    .where('late', '=', 0)
    .where('itemId', '=', by.itemId)
    .where((eb) => eb('authorId', '=', by.authorId).or('version', '<=', by.seen)),
);

/** Null for an item of this turnover's checklist; otherwise its words in another edition, which the phone may have had. */
async function formerTextOf(ctx: Context, { turnover }: Job, itemId: string) {
  if ((await editionOf(ctx.db, turnover.editionId)).itemIds.has(itemId)) return null;
  const item = await findFormerItem(ctx.db, turnover.propertyId, itemId);
  if (!item) throw notFound('checklist item');
  return item.text;
}

export async function setTick(ctx: Context<Staff>, job: Job, itemId: string, checked: boolean, doing: Doing) {
  const { db, caller } = ctx;
  const { turnover, board } = job;
  if (allows(turnover, 'start')) {
    if (doing.seen === undefined) throw await statusConflict(ctx, turnover);
    if (!checked) return { late: false };
    await resumeIfUndone(ctx, job, doing);
  }

  const formerText = await formerTextOf(ctx, job, itemId);
  const late = !allows(turnover, 'change');
  const seen = versionSeen(board, doing);
  const version = await workChanged(ctx, turnover.propertyId);
  if (!checked && !late) {
    await ctx.held?.insert(db);
    await removeTicks(db, { turnoverId: turnover.id, itemId, authorId: caller.userId, seen });
    return { late };
  }

  const position = ticksSoFar(ctx).get(turnover.id) ?? 0;
  ticksSoFar(ctx).set(turnover.id, position + 1);
  await insertSoon(ctx, storeTicks, turnover.id + itemId, {
    turnoverId: turnover.id,
    itemId,
    late: flag(late),
    authorId: caller.userId,
    authorName: caller.displayName,
    formerText,
    checked: flag(checked),
    version,
    position,
    at: doing.at,
    receivedAt: ctx.now,
  });
  if (!late) await creditEarlierWork(ctx, turnover, doing);
  if (!late && turnover.lastWorkSaw < board.checkoutVersion && seen >= board.checkoutVersion) {
    await changeTurnover(ctx, turnover, { lastWorkSaw: seen });
  }
  return { late };
}
