import { plural } from '@guestbook/domain/words';
import type { Tally } from './queue/decisions';

export interface SyncFacts extends Tally {
  online: boolean;
  /** The last try failed, although the server can be reached. */
  troubled: boolean;
  notices: number;
  /** Entries that a newer version of the app saved. */
  unreadable: number;
  copy: 'saved' | 'saving' | 'unsaved';
}

export interface SyncStatus {
  kind: 'sent' | 'busy' | 'offline' | 'attention' | 'failed';
  words: string;
}

/** "14 changes and 6 photos", or nothing. */
export const waitingWords = ({ changes, photos }: Pick<Tally, 'changes' | 'photos'>) =>
  [changes && plural(changes, 'change'), photos && plural(photos, 'photo')].filter(Boolean).join(' and ');

/** The one thing that most needs saying about where a person's work is. */
export function syncStatus(facts: SyncFacts): SyncStatus {
  const { online, refused, copy } = facts;
  const waiting = waitingWords(facts);
  if (refused) {
    return { kind: 'failed', words: `${plural(refused, 'item')} not sent${waiting && `, ${waiting} waiting`}` };
  }
  if (facts.unreadable) return { kind: 'failed', words: 'Update the app to send your saved work' };
  if (waiting && !online) return { kind: 'offline', words: `Offline: ${waiting} waiting` };
  if (waiting && facts.troubled) return { kind: 'attention', words: `Trying again soon: ${waiting} waiting` };
  if (waiting) return { kind: 'busy', words: `Sending ${waiting}` };
  if (copy === 'unsaved') return { kind: 'failed', words: 'Not saved for offline use' };
  if (facts.notices)
    return {
      kind: 'attention',
      words: `${online ? 'All' : 'Offline: all'} sent, with ${plural(facts.notices, 'notice')}`,
    };
  if (!online)
    return { kind: 'offline', words: copy === 'saving' ? 'Offline: only partly saved' : 'Offline: all sent' };
  if (facts.troubled) return { kind: 'attention', words: "All sent, but can't update right now" };
  return copy === 'saving' ? { kind: 'busy', words: 'Saving for offline use' } : { kind: 'sent', words: 'All sent' };
}
