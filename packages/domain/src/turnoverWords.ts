import type { TurnoverHead } from './contract/turnovers';
import { momentLabel } from './times';
import { phaseOf } from './turnoverRules';
import { capitalized } from './words';

/** "45 min", "2 h 5 min". Phones' clocks can disagree, so a span that runs backwards has no label. */
export function durationLabel(from: string | null, to: string | null): string | undefined {
  const span = from && to ? Date.parse(to) - Date.parse(from) : -1;
  if (span < 0) return undefined;
  const minutes = Math.max(1, Math.round(span / 60_000));
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

/** Who has a turnover, or who did it, as `userId` should read it. */
export function whoLine(turnover: TurnoverHead, userId: string): string {
  const { assigneeId, assigneeName, startedById, startedByName, submittedAt, submittedByName } = turnover;
  if (submittedAt) return `Cleaned by ${submittedByName}`;
  const holder = assigneeId === userId ? 'you' : assigneeName;
  const assignment = holder ? `assigned to ${holder}` : 'not assigned';
  if (phaseOf(turnover) !== 'running') return capitalized(assignment);
  if (startedById === userId)
    return (assigneeId ?? userId) === userId ? 'You are cleaning' : `Started by you, ${assignment}`;
  // Whoever started may have left the team, or handed the job on.
  const stillTheirs = assigneeId !== null && assigneeId === startedById;
  return stillTheirs ? `${startedByName} is cleaning` : `Started by ${startedByName}, ${assignment}`;
}

export const openingCause = ({ openedBy, openedByName }: TurnoverHead) =>
  ({
    first: 'Property added',
    checkout: 'Guest checked out',
    reset: `Reset by ${openedByName}`,
    new_cleaning: `New cleaning by ${openedByName}`,
  })[openedBy];

export const openingLine = (turnover: TurnoverHead) => `${openingCause(turnover)}, ${momentLabel(turnover.createdAt)}`;
