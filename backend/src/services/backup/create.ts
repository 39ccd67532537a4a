import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DEFAULT_MIGRATION_TABLE } from 'kysely';
import { create } from 'tar';
import { dataNames } from '../../core/dataFolder';
import { OperatorError } from '../../core/errors';
import { filePath } from '../../core/files';
import { BACKUP_FORMAT, hashFile, MANIFEST, withDatabase, type Manifest, type Progress } from './archive';

const STAGING = '.backup-';
const DAY = 86_400_000;

/** A backup that was killed leaves its links behind, and they would keep deleted photos on the disk. */
async function removeAbandonedStaging(mediaDir: string) {
  for (const name of await readdir(mediaDir)) {
    const path = join(mediaDir, name);
    if (name.startsWith(STAGING) && Date.now() - (await stat(path)).mtimeMs > DAY) await rm(path, { recursive: true });
  }
}

/**
 * Copies the database at one instant, and hard-links the files that it names so that the running
 * server cannot delete them. If one went in between, the copy is taken again.
 */
async function snapshot(dataDir: string, staging: string) {
  const copy = join(staging, dataNames.sqlite);
  let missingBefore = new Set<string>();
  for (;;) {
    await rm(copy, { force: true });
    withDatabase(join(dataDir, dataNames.sqlite), (live) => live.prepare('vacuum into ?').run(copy));
    const { media, migrations } = withDatabase(copy, (database) => ({
      media: database
        .prepare<[], { key: string; sha256: string }>(
          'select storageKey as key, sha256 from media where storageKey is not null',
        )
        .all(),
      migrations: database.prepare<[], string>(`select name from ${DEFAULT_MIGRATION_TABLE}`).pluck().all(),
    }));

    const missing = new Set<string>();
    for (const { key } of media) {
      const kept = filePath(join(staging, dataNames.media), key);
      if (existsSync(kept)) continue;
      await mkdir(dirname(kept), { recursive: true });
      await link(filePath(join(dataDir, dataNames.media), key), kept).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        missing.add(key);
      });
    }
    // A file that is missing from two copies in a row was not deleted by the server: it is lost.
    if ([...missing].every((key) => missingBefore.has(key))) {
      return { migrations, media: media.filter(({ key }) => !missing.has(key)), lost: missing.size };
    }
    missingBefore = missing;
  }
}

/** One tar archive of the SQLite database, its media and the signing key. The server may keep running. */
export async function createBackup(dataDir: string, file: string, progress: Progress) {
  if (!existsSync(join(dataDir, dataNames.sqlite)))
    throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  const mediaDir = join(dataDir, dataNames.media);
  await removeAbandonedStaging(mediaDir);
  const staging = await mkdtemp(join(mediaDir, STAGING));
  const draft = `${file}.part`;
  try {
    progress('Copying the database', 0, 1);
    const { media, migrations, lost } = await snapshot(dataDir, staging);
    await copyFile(join(dataDir, dataNames.secret), join(staging, dataNames.secret));

    const files: Manifest['files'] = {};
    for (const name of [dataNames.sqlite, dataNames.secret]) files[name] = await hashFile(join(staging, name));
    let damaged = 0;
    for (const [index, { key, sha256 }] of media.entries()) {
      const path = posix.join(dataNames.media, key.slice(0, 2), key);
      files[path] = await hashFile(join(staging, path));
      if (files[path] !== sha256) damaged++;
      progress('Checking media', index + 1, media.length);
    }
    const manifest: Manifest = { format: BACKUP_FORMAT, createdAt: new Date().toISOString(), migrations, files };
    await writeFile(join(staging, MANIFEST), JSON.stringify(manifest));

    const paths = [MANIFEST, ...Object.keys(files)];
    let written = 0;
    const onWriteEntry = () => progress('Writing files', ++written, paths.length);
    await pipeline(
      create({ cwd: staging, portable: true, strict: true, onWriteEntry }, paths),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
    return { mediaFiles: media.length, unsound: lost + damaged };
  } finally {
    await rm(staging, { recursive: true, force: true });
    await rm(draft, { force: true });
  }
}
