import { allows, phaseOf, type TurnoverStep } from '@guestbook/domain/turnoverRules';
import { conflict, type Refusal } from '../../core/errors';
import type { Context } from '../context';
import { turnoverAfter, type TurnoverRow } from './records';

const KEPT = 'Ticks, notes and photos for it are kept in its history.';

function replacement({ openedBy, openedByName }: TurnoverRow): string {
  if (openedBy === 'checkout') return 'a guest has checked out';
  return `${openedByName} has ${openedBy === 'reset' ? 'reset the property' : 'started a new cleaning'}`;
}

/** Says who did what to bring a turnover to where it is. */
export async function statusConflict(ctx: Context, turnover: TurnoverRow): Promise<Refusal> {
  const submitted = `${turnover.submittedByName} already submitted this turnover`;
  switch (phaseOf(turnover)) {
    case 'waiting':
      return conflict('not_started', 'This turnover still needs cleaning: nobody has started it.');
    case 'running':
      return conflict('already_started', `${turnover.startedByName} already started this turnover. It is in progress.`);
    case 'unconfirmed':
      return conflict('already_submitted', `${submitted}, and it is waiting for the host to confirm it. ${KEPT}`);
    case 'ready':
      return conflict('already_submitted', `${submitted}. ${KEPT}`);
    case 'finished': {
      const since = replacement(await turnoverAfter(ctx, turnover));
      return conflict('already_submitted', `${submitted}, and since then ${since}. ${KEPT}`);
    }
    case 'stopped': {
      const { openedByName } = await turnoverAfter(ctx, turnover);
      return conflict('was_reset', `${openedByName} reset this turnover, so a new one has taken its place. ${KEPT}`);
    }
  }
}

export async function requireStep(ctx: Context, turnover: TurnoverRow, step: TurnoverStep): Promise<void> {
  if (!allows(turnover, step)) throw await statusConflict(ctx, turnover);
}
