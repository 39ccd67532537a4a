import type { TurnoverHead } from './contract/turnovers';
import { allows, phaseOf } from './turnoverRules';

interface Job {
  name: string;
  turnover: TurnoverHead;
  urgentIssues: number;
  /** The submit is still on this device. */
  submitUnsent?: boolean;
}

export const isOverdue = (turnover: TurnoverHead, now: number) =>
  turnover.dueAt !== null && Date.parse(turnover.dueAt) < now && allows(turnover, 'change');

const isJobOf = (turnover: TurnoverHead, userId: string) =>
  allows(turnover, 'change') && (turnover.assigneeId === userId || turnover.startedById === userId);

const DAY_MS = 86_400_000;

/** After a day the next guests are in, and the host has had time to act. */
const justLeftUndone = ({ incomplete, submittedAt }: TurnoverHead, now: number) =>
  incomplete && submittedAt !== null && now - Date.parse(submittedAt) < DAY_MS;

/** The parts of the first screen, top to bottom. */
const urgencyGroups = ['mine', 'attention', 'open', 'ready'] as const;
export type UrgencyGroup = (typeof urgencyGroups)[number];

function groupOf({ turnover, urgentIssues, submitUnsent }: Job, userId: string, now: number): UrgencyGroup {
  if (submitUnsent || isJobOf(turnover, userId)) return 'mine';
  const phase = phaseOf(turnover);
  if (isOverdue(turnover, now) || urgentIssues > 0 || phase === 'unconfirmed' || justLeftUndone(turnover, now))
    return 'attention';
  return phase === 'ready' ? 'ready' : 'open';
}

const names = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export const byName = (a: { name: string }, b: { name: string }) => names.compare(a.name, b.name);

/** Within a group: the job in hand, then the earliest due time, then work not yet started, then by name. */
function rank({ turnover }: Job, userId: string): number[] {
  const open = allows(turnover, 'change');
  const running = phaseOf(turnover) === 'running';
  return [
    Number(!(running && isJobOf(turnover, userId))),
    open && turnover.dueAt ? Date.parse(turnover.dueAt) : Number.MAX_SAFE_INTEGER,
    Number(!open),
    Number(running),
    Number(!turnover.incomplete),
  ];
}

/** Every property once, the urgent first. Groups with nothing in them are left out. */
export function byUrgency<Each extends Job>(jobs: readonly Each[], userId: string, now: number) {
  const ranked = jobs.map((job) => ({ job, group: groupOf(job, userId, now), rank: rank(job, userId) }));
  ranked.sort(
    (a, b) => a.rank.map((value, index) => value - (b.rank[index] ?? 0)).find(Boolean) ?? byName(a.job, b.job),
  );
  return urgencyGroups
    .map((group) => ({ group, jobs: ranked.filter((each) => each.group === group).map(({ job }) => job) }))
    .filter((part) => part.jobs.length > 0);
}
