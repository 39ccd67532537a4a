import type { PropertyDetail } from '@guestbook/domain/contract/workspace';
import type { Entry } from '../queue/entry';
import { turnoverIdOf } from './overlay';

interface ConflictNotice {
  id: string;
  propertyId: string;
  place?: string;
  text: string;
  /** The entries that dismissing it removes. */
  entryIds: string[];
}

/** Ticks that came too late are kept, not refused, so the server has no words for them. */
function lateWords(entry: Entry, detail: PropertyDetail | undefined): string {
  const { turnover, previous } = detail ?? {};
  const theirs = [turnover, previous].find((head) => head && head.id === turnoverIdOf(entry));
  const resetBy = theirs === previous && turnover?.openedBy === 'reset' && turnover.openedByName;
  const cause = theirs?.submittedByName
    ? `${theirs.submittedByName} submitted this turnover`
    : resetBy
      ? `${resetBy} reset this turnover`
      : 'This turnover was closed';
  return `${cause} before your ticks arrived. They are kept in its history.`;
}

/** One notice for each turnover on which the server's state won, however many entries ran into it. */
export function noticesOf(entries: readonly Entry[], detailOf: (propertyId: string) => PropertyDetail | undefined) {
  const notices = new Map<string, ConflictNotice>();
  const explained = new Set<string>();
  for (const entry of entries) {
    if (entry.state !== 'conflict') continue;
    const id = turnoverIdOf(entry) ?? entry.id;
    const notice = notices.get(id) ?? { id, propertyId: entry.lane, place: entry.place, text: '', entryIds: [] };
    if (entry.reason) explained.add(id);
    if (entry.reason || !explained.has(id)) notice.text = entry.reason ?? lateWords(entry, detailOf(entry.lane));
    notice.entryIds.push(entry.id);
    notices.set(id, notice);
  }
  return [...notices.values()];
}
