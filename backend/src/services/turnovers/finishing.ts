import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { allows, missingWork, orderInDoubt } from '@guestbook/domain/turnoverRules';
import { plural } from '@guestbook/domain/words';
import { conflict, type Refusal } from '../../core/errors';
import { flag } from '../../db/tables/columns';
import type { Context, Staff } from '../context';
import type { Doing } from '../doing';
import { appendNote } from '../notes';
import { notify } from '../notifications/notify';
import { requireStep, statusConflict } from './conflicts';
import { addTurnoverNote } from './notes';
import { openNextTurnover } from './opening';
import { changeTurnover, type Job, type TurnoverRow } from './records';
import { resumeIfUndone } from './starting';
import { headOf, joinNotes, showTurnover } from './views';

const NAMED_ITEMS = 3;
const IN_DOUBT = 'It may have been cleaned before the last guest checked out. Confirm it or reset it.';

function listed(what: string, items: { text: string }[]): string {
  if (items.length === 0) return '';
  const names = items.slice(0, NAMED_ITEMS).map(({ text }) => `“${text}”`);
  const more = items.length > NAMED_ITEMS ? ` and ${items.length - NAMED_ITEMS} more` : '';
  return `${plural(items.length, 'item')} ${what}: ${names.join(', ')}${more}. `;
}

function whatIsMissing(shown: Turnover): string {
  const { unchecked, withoutPhoto } = missingWork(shown);
  return listed('not ticked', unchecked) + listed('without a required photo', withoutPhoto);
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
): Promise<Turnover | Refusal> {
  const { caller, now } = ctx;
  const { turnover, board } = job;
  await resumeIfUndone(ctx, job, doing);
  const shown = await showTurnover(ctx, turnover);
  const missing = whatIsMissing(shown);
  const keptBefore = shown.noteEntries.some(
    ({ kind, authorId, text }) => kind === 'submit' && authorId === caller.userId && text === note,
  );
  const newNote = note && !keptBefore ? ({ kind: 'submit', text: note, at: doing.at } as const) : undefined;

  const refusal = await whyNotSubmit(ctx, job, incomplete ? '' : missing, doing.seen);
  if (refusal) {
    if (newNote) await addTurnoverNote(ctx, turnover, newNote);
    return refusal;
  }

  const inDoubt =
    doing.seen !== undefined &&
    orderInDoubt({ checkout: board.checkoutVersion, lastWorkSaw: turnover.lastWorkSaw, submitSaw: doing.seen });
  const noteEntries = newNote ? [...shown.noteEntries, await appendNote(ctx, turnover, newNote)] : shown.noteEntries;
  await changeTurnover(ctx, turnover, {
    status: inDoubt ? 'needs_cleaning' : 'ready',
    submittedAt: turnover.startedAt && turnover.startedAt > doing.at ? turnover.startedAt : doing.at,
    submittedByName: caller.displayName,
    submitReceivedAt: now,
    incomplete: flag(incomplete ?? false),
    timelyPhotoIds: JSON.stringify(shown.media.map(({ id }) => id)),
  });
  const text = [inDoubt && IN_DOUBT, incomplete && 'Incomplete.', note].filter(Boolean).join(' ');
  await notify(ctx, { kind: 'turnover_submitted', propertyId: turnover.propertyId, subjectId: turnover.id, text });
  return { ...shown, ...headOf(turnover), noteEntries, notes: joinNotes(noteEntries) };
}

export async function confirmTurnover(ctx: Context<Staff>, turnover: TurnoverRow): Promise<void> {
  await requireStep(ctx, turnover, 'confirm');
  const confirmedByName = ctx.caller.displayName;
  await changeTurnover(ctx, turnover, { status: 'ready', confirmedAt: ctx.now, confirmedByName });
}

/** A due time still ahead carries over, because the next guest is still coming. */
export async function resetTurnover(ctx: Context<Staff>, turnover: TurnoverRow, note?: string): Promise<TurnoverRow> {
  await requireStep(ctx, turnover, 'reset');
  const next = await openNextTurnover(ctx, turnover, {
    openedBy: 'reset',
    openedByName: ctx.caller.displayName,
    dueAt: turnover.dueAt && turnover.dueAt > ctx.now ? turnover.dueAt : null,
  });
  if (note) await appendNote(ctx, next, { kind: 'reset', text: note });
  await notify(ctx, { kind: 'turnover_reset', propertyId: next.propertyId, subjectId: next.id, text: note });
  return next;
}
