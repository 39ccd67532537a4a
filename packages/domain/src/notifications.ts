import { may, type Access, type Action } from './permissions';

interface KindRule {
  /** The wording of its switch in Settings. */
  label: string;
  /** Whoever may do any of these at the property hears of it. */
  audience: Action[];
  headline(actor: string): string;
}

const turnoverCrew: Action[] = ['runTurnovers', 'manageTurnovers'];

export const notificationRules = {
  message: { label: 'Guest messages', audience: ['viewMessages'], headline: (actor) => `${actor} sent a message` },
  checkout_submitted: {
    label: 'Guest checkouts',
    audience: ['viewMessages', ...turnoverCrew],
    headline: (actor) => `${actor} checked out`,
  },
  job_assigned: {
    label: 'Jobs assigned to me',
    audience: ['runTurnovers'],
    headline: (actor) => `${actor} assigned you a turnover`,
  },
  cleaning_started: {
    label: 'Unplanned cleanings',
    audience: ['manageTurnovers'],
    headline: (actor) => `${actor} started a new cleaning`,
  },
  turnover_submitted: {
    label: 'Submitted turnovers',
    audience: turnoverCrew,
    headline: (actor) => `${actor} submitted the turnover`,
  },
  turnover_reset: {
    label: 'Turnovers that are reset',
    audience: turnoverCrew,
    headline: (actor) => `${actor} reset the turnover`,
  },
  turnover_note: { label: 'Notes on turnovers', audience: turnoverCrew, headline: (actor) => `${actor} left a note` },
  issue_created: {
    label: 'New issues',
    audience: ['writeIssueNotes'],
    headline: (actor) => `${actor} reported an issue`,
  },
  issue_note: {
    label: 'Notes on issues',
    audience: ['writeIssueNotes'],
    headline: (actor) => `${actor} updated an issue`,
  },
  property_updated: {
    label: 'Property updates',
    audience: ['view'],
    headline: (actor) => `${actor} updated the property`,
  },
} satisfies Record<string, KindRule>;

export type NotificationKind = keyof typeof notificationRules;
export const notificationKinds = Object.keys(notificationRules) as [NotificationKind, ...NotificationKind[]];

export const mayHear = (access: Access, kind: NotificationKind): boolean =>
  notificationRules[kind].audience.some((action) => may(access, action));

export interface PushEvent {
  kind: NotificationKind;
  propertyId: string;
  /** The stay of a message, the checkout, the turnover, the issue or the property. */
  subjectId: string;
  /** A line of detail. It names nobody, and holds only what the kind's whole audience may read. */
  text?: string;
}

/** The screen that a notification opens for someone with this access. */
export function subjectPath({ kind, propertyId, subjectId }: PushEvent, access: Access): string {
  const board = `/properties/${propertyId}/turnover`;
  switch (kind) {
    case 'message':
      return `/conversations/${subjectId}`;
    case 'checkout_submitted':
      return may(access, 'viewMessages') ? `/checkouts/${subjectId}` : board;
    case 'turnover_submitted':
    case 'turnover_note':
      return `/turnovers/${subjectId}`;
    case 'job_assigned':
    case 'cleaning_started':
    case 'turnover_reset':
      return board;
    case 'issue_created':
    case 'issue_note':
      return `/issues/${subjectId}`;
    case 'property_updated':
      return `/properties/${propertyId}`;
  }
}
