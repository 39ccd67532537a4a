import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

/** What `DATA_DIR` holds. */
export const dataNames = {
  sqlite: 'guestbook.sqlite',
  media: 'media',
  secret: 'signing.key',
  /** Names the database that the media folder belongs to. */
  databaseId: 'database.id',
} as const;

/** Reads a small file, which the first caller creates. Linking it into place lets processes that share the folder agree. */
export function readOrCreate(dataDir: string, name: string, content: string): string {
  const path = join(dataDir, name);
  if (!existsSync(path)) {
    const draft = `${path}.${randomUUID()}`;
    writeFileSync(draft, content, { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(path, 'utf8');
}
