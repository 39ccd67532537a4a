import type { Row } from '../../db/tables';
import type { Context, Guest, Staff } from '../context';

/** The record that a file belongs to. `media` is set once the file has a row. */
interface MediaSubject {
  ownerId: string;
  itemId: string | null;
  media?: Row<'media'>;
}

/** How one kind of record holds photos and videos. */
export interface MediaOwner {
  /** The record in plain words, for messages. */
  thing: string;
  /** Its photos are shown large, so each gets a color to stand in while it loads. That doubles an upload's cost. */
  tinted?: true;
  /** How many it holds. With `latest`, a new image replaces the one that has the same `itemId`. */
  holds: 'latest' | { image: number; video?: number };
  /**
   * Throws unless the caller may do this with the record's files: a file is seen only by those who may see its record.
   * It returns `ownerId` when the given one is another name for the record.
   */
  authorize(
    ctx: Context<Staff | Guest>,
    subject: MediaSubject,
    intent: 'view' | 'add' | 'remove',
  ): Promise<{ propertyId: string; ownerId?: string }>;
  /** Runs in the write that expected, stored, failed or removed a file. */
  changed?(ctx: Context<Staff | Guest>, media: Row<'media'>): Promise<void> | void;
}
