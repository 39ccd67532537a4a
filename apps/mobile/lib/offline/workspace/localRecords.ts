import type { User } from '@guestbook/domain/contract/accounts';
import type { Issue } from '@guestbook/domain/contract/issues';
import type { Media } from '@guestbook/domain/contract/media';
import type { Note } from '@guestbook/domain/contract/notes';
import type { Tick, Turnover } from '@guestbook/domain/contract/turnovers';
import type { PropertyDetail } from '@guestbook/domain/contract/workspace';
import type { Entry, PhotoEntry } from '../queue/entry';

// What an entry looks like on screen until the server's own record takes its place.

export type Author = Pick<User, 'id' | 'displayName'>;

const signed = ({ at }: Entry, author: Author) => ({
  authorId: author.id,
  authorName: author.displayName,
  receivedAt: at,
  late: false,
});

export const localTick = (entry: Entry, itemId: string, author: Author): Tick => ({
  ...signed(entry, author),
  itemId,
  checked: true,
  at: entry.at,
  formerText: null,
});

export const localNote = (entry: Entry, note: { id?: string; text: string }, author: Author): Note => ({
  ...signed(entry, author),
  id: note.id ?? entry.id,
  kind: 'note',
  text: note.text,
  createdAt: entry.at,
});

export const localPhoto = ({ id, body, lane, state, at }: PhotoEntry, author: Author): Media => ({
  id,
  propertyId: lane,
  ownerType: body.ownerType,
  ownerId: body.ownerId,
  itemId: body.itemId ?? null,
  kind: 'image',
  status: state === 'refused' ? 'failed' : 'uploading',
  bytes: 0,
  width: null,
  height: null,
  durationSec: null,
  color: null,
  url: '',
  sha256: null,
  senderName: author.displayName,
  takenAt: body.takenAt ?? null,
  receivedAt: null,
  createdAt: at,
});

export const localIssue = (
  { id, body, at }: Entry & { route: 'POST /issues' },
  propertyName: string,
  author: Author,
): Issue => ({
  id: body.id ?? id,
  propertyId: body.propertyId,
  propertyName,
  turnoverId: body.turnoverId ?? null,
  source: 'team',
  kind: body.kind,
  description: body.description,
  room: body.room ?? '',
  urgent: body.urgent ?? false,
  status: 'open',
  reporterId: author.id,
  reporterName: author.displayName,
  createdAt: at,
  receivedAt: at,
  resolvedAt: null,
  resolvedByName: null,
  noteEntries: [],
  media: [],
  reportUrl: '',
});

export const nextTurnover = (detail: PropertyDetail, id: string, { at }: Entry, author: Author): Turnover => ({
  id,
  propertyId: detail.summary.id,
  status: 'needs_cleaning',
  assigneeId: author.id,
  assigneeName: author.displayName,
  dueAt: null,
  createdAt: at,
  openedBy: 'new_cleaning',
  openedByName: author.displayName,
  startedAt: null,
  startedById: null,
  startedByName: null,
  submittedAt: null,
  submittedByName: null,
  incomplete: false,
  checkoutAt: null,
  confirmedAt: null,
  confirmedByName: null,
  replacedAt: null,
  items: detail.nextItems ?? detail.turnover.items,
  checkedItemIds: [],
  ticks: [],
  noteEntries: [],
  notes: '',
  media: [],
  reportUrl: '',
});
