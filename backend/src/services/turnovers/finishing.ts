import { allows, missingWork, orderInDoubt, phaseOf } from '@guestbook/domain/turnoverRules';
import { plural } from '@guestbook/domain/words';
import { conflict, type Refusal } from '../../core/errors';
import { prepared } from '../../db/prepared';
import { flag } from '../../db/tables/columns';
import { editionOf } from '../checklists/editions';
import type { Context, Staff } from '../context';
import type { Doing } from '../doing';
import { appendNote, notesBySubject } from '../notes';
import { notify } from '../notifications/notify';
import { assignmentFor } from './assignment';
import { requireStep, statusConflict } from './conflicts';
import { addTurnoverNote } from './notes';
import { openNextTurnover } from './opening';
import { changeTurnover, photosOf, type Job, type TurnoverRow } from './records';
import { resumeIfUndone } from './starting';

const NAMED_ITEMS = 3;
const AFTER_RESET = 'Submitted on a phone that had not heard of the reset.';
const IN_DOUBT = 'It may have been cleaned before the last guest checked out. Confirm it or reset it.';

function listed(what: string, items: { text: string }[]): string {
  if (items.length === 0) return '';
  const names = items.slice(0, NAMED_ITEMS).map(({ text }) => `“${text}”`);
  const more = items.length > NAMED_ITEMS ? ` and ${items.length - NAMED_ITEMS} more` : '';
  return `${plural(items.length, 'item')} ${what}: ${names.join(', ')}${more}. `;
}

const selectTicked = prepared((db, { id }: { id: string }) =>
  db.selectFrom('ticks').select('itemId').where('turnoverId', '=', id).where('late', '=', 0),
);

async function progressOf({ db }: Context, turnover: TurnoverRow) {
  const { items } = await editionOf(db, turnover.editionId);
  const checkedItemIds = (await selectTicked(db, turnover)).map(({ itemId }) => itemId);
  const media = await photosOf(db, [turnover.id]);
  const { unchecked, withoutPhoto } = missingWork({ items, checkedItemIds, media });
  return {
    checkedCount: items.length - unchecked.length,
    photoIds: media.map(({ id }) => id),
    missing: listed('not ticked', unchecked) + listed('without a required photo', withoutPhoto),
  };
}

/** A refused submit has left its note already, and may be sent again. */
async function isNewNote({ db, caller }: Context<Staff>, turnover: TurnoverRow, note: string): Promise<boolean> {
  const thread = (await notesBySubject(db, [turnover]))(turnover);
  return !thread.some(({ kind, authorId, text }) => kind === 'submit' && authorId === caller.userId && text === note);
}

async function whyNotSubmit(ctx: Context, job: Job, unexcused: string, seen?: number): Promise<Refusal | undefined> {
  const { turnover, board } = job;
  if (!allows(turnover, 'submit')) return statusConflict(ctx, turnover);
  if (seen !== undefined && seen < board.checkoutVersion && turnover.lastWorkSaw >= board.checkoutVersion) {
    return conflict(
      'cleaning_again',
      'A guest checked out while your phone was offline, and someone has been cleaning since. ' +
        'The turnover stays in progress, with your ticks, notes and photos.',
    );
  }
  return unexcused ? conflict('unfinished', `${unexcused}Finish the list, or submit it as incomplete.`) : undefined;
}

/** A refusal is returned, not thrown, so that the note that came with it is committed. */
export async function submitTurnover(
  ctx: Context<Staff>,
  job: Job,
  { incomplete, note }: { incomplete?: boolean; note?: string },
  doing: Doing,
): Promise<Refusal | void> {
  const { caller, now } = ctx;
  const { turnover, board } = job;
  await resumeIfUndone(ctx, job, doing);
  const { checkedCount, photoIds, missing } = await progressOf(ctx, turnover);
  // A submit from a phone that missed the reset changes no status, so a note is its only trace.
  const words = note || (doing.seen !== undefined && phaseOf(turnover) === 'stopped' && AFTER_RESET);
  const newNote =
    words && (await isNewNote(ctx, turnover, words)) && ({ kind: 'submit', text: words, at: doing.at } as const);

  const refusal = await whyNotSubmit(ctx, job, incomplete ? '' : missing, doing.seen);
  if (refusal) {
    if (newNote) await addTurnoverNote(ctx, turnover, newNote);
    return refusal;
  }

  const inDoubt =
    doing.seen !== undefined &&
    orderInDoubt({ checkout: board.checkoutVersion, lastWorkSaw: turnover.lastWorkSaw, submitSaw: doing.seen });
  if (newNote) await appendNote(ctx, turnover, newNote);
  await changeTurnover(ctx, turnover, {
    status: inDoubt ? 'needs_cleaning' : 'ready',
    submittedAt: turnover.startedAt && turnover.startedAt > doing.at ? turnover.startedAt : doing.at,
    submittedById: caller.userId,
    submittedByName: caller.displayName,
    submitReceivedAt: now,
    incomplete: flag(incomplete ?? false),
    checkedAtSubmit: checkedCount,
    timelyPhotoIds: JSON.stringify(photoIds),
  });
  const text = [inDoubt && IN_DOUBT, incomplete && 'Incomplete.', note].filter(Boolean).join(' ');
  await notify(ctx, { kind: 'turnover_submitted', propertyId: turnover.propertyId, subjectId: turnover.id, text });
}

export async function confirmTurnover(ctx: Context<Staff>, turnover: TurnoverRow): Promise<void> {
  await requireStep(ctx, turnover, 'confirm');
  const { userId: confirmedById, displayName: confirmedByName } = ctx.caller;
  await changeTurnover(ctx, turnover, { status: 'ready', confirmedAt: ctx.now, confirmedById, confirmedByName });
}

/**
 * A due time still ahead carries over, because the next guest is still coming. With no usual cleaner, work that is
 * unfinished or to be redone stays with whoever had it.
 */
export async function resetTurnover(ctx: Context<Staff>, turnover: TurnoverRow, note?: string): Promise<TurnoverRow> {
  await requireStep(ctx, turnover, 'reset');
  const sameJob = Boolean(note) || phaseOf(turnover) !== 'ready';
  const next = await openNextTurnover(ctx, turnover, {
    ...(sameJob && (await assignmentFor(ctx, turnover.propertyId, turnover.assigneeId ?? turnover.startedById))),
    openedBy: 'reset',
    openedById: ctx.caller.userId,
    openedByName: ctx.caller.displayName,
    dueAt: turnover.dueAt && turnover.dueAt > ctx.now ? turnover.dueAt : null,
  });
  if (note) await appendNote(ctx, next, { kind: 'reset', text: note });
  const { id, propertyId, assigneeId } = next;
  await notify(ctx, { kind: 'turnover_reset', propertyId, subjectId: id, text: note, assigneeId });
  return next;
}
