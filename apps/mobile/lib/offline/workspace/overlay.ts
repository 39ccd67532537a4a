import type { Issue } from '@guestbook/domain/contract/issues';
import type { Media } from '@guestbook/domain/contract/media';
import type { Note } from '@guestbook/domain/contract/notes';
import type { Turnover } from '@guestbook/domain/contract/turnovers';
import type { PropertyDetail } from '@guestbook/domain/contract/workspace';
import { allows } from '@guestbook/domain/turnoverRules';
import { isPhoto, type Entry } from '../queue/entry';
import { localIssue, localNote, localPhoto, localTick, nextTurnover, type Author } from './localRecords';

export interface PropertyWork extends PropertyDetail {
  /** The turnover shows as submitted, but the host does not have that yet. */
  submitUnsent: boolean;
  /** The ids of the notes and issues that the server does not have yet. */
  unsent: ReadonlySet<string>;
}

/** Refused work is not laid over, but for photos, which show as failed. */
const shows = (entry: Entry) => entry.state !== 'conflict' && (entry.state !== 'refused' || isPhoto(entry));

function withNote<Holder extends { noteEntries: Note[] }>(holder: Holder, note: Note, added: () => void): Holder {
  if (holder.noteEntries.some(({ id }) => id === note.id)) return holder;
  added();
  return { ...holder, noteEntries: [...holder.noteEntries, note] };
}

function withPhoto<Holder extends { media: Media[] }>(holder: Holder, photo: Holder['media'][number]): Holder {
  const known = holder.media.find(({ id }) => id === photo.id);
  if (!known) return { ...holder, media: [...holder.media, photo] };
  if (known.status === 'ready' || known.status === photo.status) return holder;
  return { ...holder, media: holder.media.map((one) => (one === known ? { ...one, status: photo.status } : one)) };
}

const withoutPhoto = <Holder extends { media: Media[] }>(holder: Holder, id: string): Holder =>
  holder.media.some((photo) => photo.id === id)
    ? { ...holder, media: holder.media.filter((photo) => photo.id !== id) }
    : holder;

/** An issue with the notes and photos that are on their way to it. The ids of unsent notes are added to `unsent`. */
export function overlayIssue(saved: Issue, entries: readonly Entry[], author: Author, unsent: Set<string>): Issue {
  return entries.filter(shows).reduce((issue, entry) => {
    if (entry.route === 'DELETE /media/:id') return withoutPhoto(issue, entry.params.id);
    if (isPhoto(entry) && entry.body.ownerId === issue.id) return withPhoto(issue, localPhoto(entry, author));
    if (entry.route !== 'POST /issues/:id/notes' || entry.params.id !== issue.id) return issue;
    const note = localNote(entry, entry.body, author);
    return withNote(issue, note, () => entry.state === 'waiting' && unsent.add(note.id));
  }, saved);
}

const started = (turnover: Turnover, { at }: Entry, { id, displayName }: Author): Turnover =>
  allows(turnover, 'start')
    ? { ...turnover, status: 'in_progress', startedAt: at, startedById: id, startedByName: displayName }
    : turnover;

function ticked(turnover: Turnover, entry: Entry, itemId: string, checked: boolean, author: Author): Turnover {
  const { ticks, checkedItemIds, items } = turnover;
  if (checked === checkedItemIds.includes(itemId) || !items.some(({ id }) => id === itemId)) return turnover;
  return {
    ...turnover,
    checkedItemIds: checked ? [...checkedItemIds, itemId] : checkedItemIds.filter((id) => id !== itemId),
    ticks: checked ? [...ticks, localTick(entry, itemId, author)] : ticks.filter((tick) => tick.itemId !== itemId),
  };
}

/** The id of the turnover that an entry was made for. */
export function turnoverIdOf(entry: Entry): string | undefined {
  if (isPhoto(entry)) return entry.body.ownerType === 'turnover' ? entry.body.ownerId : undefined;
  return entry.route.includes(' /turnovers/') && entry.params && 'id' in entry.params ? entry.params.id : undefined;
}

function apply(work: PropertyWork & { unsent: Set<string> }, entry: Entry, author: Author): Partial<PropertyWork> {
  const { turnover, previous } = work;
  const waiting = entry.state === 'waiting';
  const open = allows(turnover, 'change');
  if (entry.route === 'DELETE /media/:id') return { turnover: withoutPhoto(turnover, entry.params.id) };

  if (entry.route === 'POST /issues') {
    const issue = localIssue(entry, work.summary.name, author);
    if (work.issues.some(({ id }) => id === issue.id)) return {};
    if (waiting) work.unsent.add(issue.id);
    return { issues: [issue, ...work.issues] };
  }

  // Someone else has opened the turnover that this "Start a new cleaning" will join.
  if (entry.route === 'POST /turnovers/:id/next' && entry.params.id === previous?.id) {
    return { turnover: started(turnover, entry, author) };
  }

  // Work stays with the turnover that it was made for, and never shows on a newer one.
  if (turnoverIdOf(entry) !== turnover.id && !(entry.follows && entry.follows === previous?.id)) return {};

  switch (entry.route) {
    case 'POST /turnovers/:id/start':
      return { turnover: started(turnover, entry, author) };
    case 'POST /turnovers/:id/undo-start':
      if (!allows(turnover, 'undoStart') || turnover.checkedItemIds.length + turnover.media.length > 0) return {};
      return {
        turnover: { ...turnover, status: 'needs_cleaning', startedAt: null, startedById: null, startedByName: null },
      };
    case 'PUT /turnovers/:id/items/:itemId':
      if (!open) return {};
      return {
        turnover: ticked(started(turnover, entry, author), entry, entry.params.itemId, entry.body.checked, author),
      };
    case 'POST /turnovers/:id/notes': {
      const note = { ...localNote(entry, entry.body, author), late: !open };
      return { turnover: withNote(turnover, note, () => waiting && work.unsent.add(note.id)) };
    }
    case 'POST /media/expected':
      return { turnover: withPhoto(turnover, { ...localPhoto(entry, author), senderId: author.id, late: !open }) };
    case 'POST /turnovers/:id/submit': {
      if (!allows(turnover, 'submit')) return {};
      const { incomplete = false, note: text } = entry.body;
      const done = { status: 'ready', submittedAt: entry.at, submittedByName: author.displayName, incomplete } as const;
      const note = text ? { ...localNote(entry, { text }, author), kind: 'submit' as const } : undefined;
      const noted = note ? withNote(turnover, note, () => waiting && work.unsent.add(note.id)) : turnover;
      return { turnover: { ...noted, ...done }, submitUnsent: waiting };
    }
    case 'POST /turnovers/:id/next':
      if (open) return {};
      return {
        turnover: started(nextTurnover(work, entry.body.id ?? entry.id, entry, author), entry, author),
        previous: { ...turnover, replacedAt: entry.at },
        nextItems: null,
        submitUnsent: false,
      };
    default:
      return {};
  }
}

/**
 * A property as the server last described it, with this device's entries for it laid over in order.
 * An entry that the server has already applied changes nothing, so it is safe whichever of the two is fresher.
 */
export function overlay(detail: PropertyDetail, entries: readonly Entry[], author: Author): PropertyWork {
  const work = { ...detail, submitUnsent: false, unsent: new Set<string>() };
  if (entries.length === 0) return work;
  for (const entry of entries) if (shows(entry)) Object.assign(work, apply(work, entry, author));

  const forIssues = entries.filter((entry) => !turnoverIdOf(entry));
  const issues = work.issues.map((issue) => overlayIssue(issue, forIssues, author, work.unsent));
  const { summary, turnover } = work;
  const added = issues.slice(0, issues.length - detail.issues.length);
  return {
    ...work,
    issues,
    summary: {
      ...summary,
      turnover,
      itemCount: turnover.items.length,
      checkedCount: turnover.checkedItemIds.length,
      photosUploading: turnover.media.filter(({ status }) => status === 'uploading').length,
      openIssues: summary.openIssues + added.length,
      urgentIssues: summary.urgentIssues + added.filter(({ urgent }) => urgent).length,
    },
  };
}
