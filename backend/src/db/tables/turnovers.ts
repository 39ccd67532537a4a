import type { ChecklistKind } from '@guestbook/domain/contract/checklists';
import type { Issue } from '@guestbook/domain/contract/issues';
import type { Note } from '@guestbook/domain/contract/notes';
import type { Tick, TurnoverHead } from '@guestbook/domain/contract/turnovers';
import type { Flag } from './columns';

export interface TurnoverTables {
  /** One row a property: where its work stands. */
  boards: {
    propertyId: string;
    /** Grows with every change. It is the server's time in milliseconds or more, so it grows after a restore too. */
    version: number;
    /** The version that the last guest checkout made. */
    checkoutVersion: number;
    turnoverId: string;
    /** The turnover checklist as it is now. */
    editionId: string | null;
    usualCleanerId: string | null;
  };
  /** A checklist as one save left it. Rows never change. `items` is JSON. */
  editions: { id: string; propertyId: string; kind: ChecklistKind; version: number; itemCount: number; items: string };
  turnovers: Omit<TurnoverHead, 'incomplete'> & {
    propertyId: string;
    sequence: number;
    openedById: string | null;
    submittedById: string | null;
    confirmedById: string | null;
    /** Fixed by the start; until then the board's edition applies. */
    editionId: string | null;
    incomplete: Flag;
    /** How many items were ticked, so that the first screen need not count them. */
    checkedAtSubmit: number | null;
    /** The newest version known to someone who started it or ticked an item, as far as the last checkout. */
    lastWorkSaw: number;
    submitReceivedAt: string | null;
    /** JSON: the photos that it had when it was submitted or replaced. Any other is late. */
    timelyPhotoIds: string | null;
  };
  /** Ids that phones made for a new cleaning, which turned out to exist already. */
  turnoverAliases: { id: string; turnoverId: string };
  /** One row for each person who ticked an item, so that nobody overwrites another. */
  ticks: Omit<Tick, 'checked' | 'late'> & {
    turnoverId: string;
    checked: Flag;
    late: Flag;
    version: number;
    /** The order among ticks that share a version. */
    position: number;
  };
  issues: Omit<Issue, 'urgent' | 'propertyName' | 'reporterId' | 'noteEntries' | 'media' | 'reportUrl'> & {
    urgent: Flag;
    /** The guest's checkout or message that reported it. */
    sourceId: string | null;
    userId: string | null;
    stayId: string | null;
    resolvedById: string | null;
  };
  /** The threads of turnovers and issues. */
  notes: Omit<Note, 'late'> & { propertyId: string; subjectId: string; position: number; late: Flag };
}
