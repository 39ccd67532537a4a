import type { TurnoverStatus } from './vocabulary';

interface TurnoverState {
  status: TurnoverStatus;
  submittedAt: string | null;
  /** When a newer turnover took its place. */
  replacedAt: string | null;
}

/**
 * - `unconfirmed`: submitted, but perhaps cleaned before a guest's checkout. It stays Needs Cleaning until confirmed.
 * - `finished`: submitted, and since replaced. `stopped`: replaced before anyone submitted it.
 */
export type TurnoverPhase = 'waiting' | 'running' | 'unconfirmed' | 'ready' | 'finished' | 'stopped';

export function phaseOf({ status, submittedAt, replacedAt }: TurnoverState): TurnoverPhase {
  if (replacedAt) return submittedAt ? 'finished' : 'stopped';
  if (submittedAt) return status === 'ready' ? 'ready' : 'unconfirmed';
  return status === 'in_progress' ? 'running' : 'waiting';
}

const allowedFrom = {
  start: ['waiting'],
  undoStart: ['running'],
  submit: ['running'],
  confirm: ['unconfirmed'],
  reset: ['running', 'unconfirmed', 'ready'],
  /** "Start a new cleaning", and a guest's checkout, open the next turnover. */
  openNext: ['unconfirmed', 'ready'],
  /** Assigning, and ticks and photos that count. In any other phase they are kept as late. */
  change: ['waiting', 'running'],
} satisfies Record<string, TurnoverPhase[]>;

export type TurnoverStep = keyof typeof allowedFrom;

export const allows = (turnover: TurnoverState, step: TurnoverStep) =>
  (allowedFrom[step] as TurnoverPhase[]).includes(phaseOf(turnover));

/** What stands between a turnover and a complete submit. A photo that is still uploading counts; a failed one does not. */
export function missingWork<Item extends { id: string; photoRequired: boolean }>(turnover: {
  items: readonly Item[];
  checkedItemIds: string[];
  media: { itemId: string | null; status: string }[];
}): { unchecked: Item[]; withoutPhoto: Item[] } {
  const checked = new Set(turnover.checkedItemIds);
  const pictured = new Set(turnover.media.filter(({ status }) => status !== 'failed').map(({ itemId }) => itemId));
  return {
    unchecked: turnover.items.filter(({ id }) => !checked.has(id)),
    withoutPhoto: turnover.items.filter(({ id, photoRequired }) => photoRequired && !pictured.has(id)),
  };
}

/**
 * Whether a cleaning may have ended before the last checkout. Each number is a version of the property, so no
 * phone's clock is involved: the cleaning is certain only if its submit, and a start or tick, knew of the checkout.
 */
export const orderInDoubt = (versions: { checkout: number; lastWorkSaw: number; submitSaw: number }) =>
  Math.min(versions.lastWorkSaw, versions.submitSaw) < versions.checkout;
