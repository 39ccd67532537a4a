import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { plural } from '@guestbook/domain/words';
import { OperatorError } from '../core/errors';
import { readSettings } from '../core/settings';
import type { Progress } from '../services/backup/archive';
import { createBackup } from '../services/backup/create';
import { restoreBackup } from '../services/backup/restore';

function sqliteDataDir(): string {
  const { DATA_DIR, DATABASE_URL } = readSettings(process.env);
  if (DATABASE_URL)
    throw new OperatorError('With PostgreSQL, use pg_dump and pg_restore, and copy DATA_DIR beside them.');
  return DATA_DIR;
}

/** A line for each step, and then at most one a second. */
function progressLines(): Progress {
  let last = { step: '', at: 0 };
  return (step, done, of) => {
    if (step === last.step && Date.now() - last.at < 1000) return;
    last = { step, at: Date.now() };
    console.log(of > 1 ? `${step}: ${done} of ${of}` : `${step}…`);
  };
}

export async function backup(file: string, { force }: { force?: boolean }): Promise<void> {
  const dataDir = sqliteDataDir();
  if (existsSync(file) && !force)
    throw new OperatorError(`${file} exists. Choose another name, or add --force to replace it.`);
  const { mediaFiles, unsound } = await createBackup(dataDir, resolve(file), progressLines());
  console.log(`Saved the database and ${plural(mediaFiles, 'media file')} to ${file}.`);
  if (unsound)
    throw new OperatorError(
      `The backup is usable, but ${dataDir} has ${plural(unsound, 'missing or damaged media file')}.`,
    );
}

export async function restore(file: string, { force = false }: { force?: boolean }): Promise<void> {
  const dataDir = sqliteDataDir();
  const { createdAt, movedTo } = await restoreBackup(dataDir, resolve(file), force, progressLines());
  console.log(`Restored the backup of ${createdAt} into ${dataDir}.`);
  if (movedTo) console.log(`What was there is now in ${movedTo}. Delete it when you no longer need it.`);
}
