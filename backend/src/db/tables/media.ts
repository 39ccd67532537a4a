import type { Media } from '@guestbook/domain/contract/media';

export interface MediaTables {
  media: Omit<Media, 'url'> & {
    storageKey: string | null;
    mime: string | null;
    userId: string | null;
    stayId: string | null;
  };
  /** Files whose rows are gone. They wait here so that a crash cannot strand them. */
  discardedFiles: { storageKey: string };
}
