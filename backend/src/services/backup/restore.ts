import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { dataNames } from '../../core/dataFolder';
import { fromNewerRelease, OperatorError } from '../../core/errors';
import { syncFolder } from '../../core/files';
import { refuseNewerFormat } from '../../db/migrate';
import { BACKUP_FORMAT, hashFile, MANIFEST, manifestSchema, withDatabase, type Progress } from './archive';

const OURS = /^(manifest\.json|guestbook\.sqlite|signing\.key|media\/[0-9a-f]{2}\/[0-9a-f-]{36})$/;
const REPLACED = [...Object.values(dataNames), `${dataNames.sqlite}-wal`, `${dataNames.sqlite}-shm`];

const unusable = (why: string) =>
  new OperatorError(`This is not a whole Guestbook backup: ${why}. Nothing was changed.`);

async function unpackAndCheck(file: string, staging: string, progress: Progress) {
  progress('Unpacking', 0, 1);
  const filter = (path: string, entry: object) => OURS.test(path) && 'type' in entry && entry.type === 'File';
  await extract({ file, cwd: staging, strict: true, preserveOwner: false, filter }).catch((error: Error) => {
    throw 'tarCode' in error && !('syscall' in error) ? unusable('the archive is damaged or cut off') : error;
  });

  const found = await readFile(join(staging, MANIFEST), 'utf8')
    .then((text) => JSON.parse(text) as { format?: number })
    .catch(() => undefined);
  if (Number(found?.format) > BACKUP_FORMAT) throw fromNewerRelease('backup');
  const manifest = manifestSchema.safeParse(found).data;
  if (!manifest?.files[dataNames.sqlite] || !manifest.files[dataNames.secret])
    throw unusable('it has no list of contents');
  refuseNewerFormat(manifest.migrations, 'backup');

  const files = Object.entries(manifest.files);
  for (const [index, [path, sha256]] of files.entries()) {
    const unpacked = join(staging, path);
    if (!OURS.test(path) || !existsSync(unpacked)) throw unusable(`${path} is missing`);
    if ((await hashFile(unpacked)) !== sha256) throw unusable(`${path} is damaged`);
    const handle = await open(unpacked, 'r+');
    await handle.sync().finally(() => handle.close());
    progress('Checking files', index + 1, files.length);
  }
  return manifest;
}

function refuseWhileServing(dataDir: string) {
  try {
    withDatabase(join(dataDir, dataNames.sqlite), (database) =>
      database.exec('pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive; commit'),
    );
  } catch (error) {
    // Any other failure is a missing or broken database, which is what a restore is for.
    if ((error as { code?: string }).code === 'SQLITE_BUSY')
      throw new OperatorError('Stop the server before you restore.');
  }
}

/** Checks the whole archive first. With `replace`, what the folder held is moved aside, never deleted. */
export async function restoreBackup(dataDir: string, file: string, replace: boolean, progress: Progress) {
  if (!existsSync(file)) throw new OperatorError(`There is no file at ${file}.`);
  const held = () => REPLACED.filter((name) => existsSync(join(dataDir, name)));
  if (held().length > 0 && !replace) {
    throw new OperatorError(
      `${dataDir} already holds data. Restore into an empty DATA_DIR, or add --force to replace it.`,
    );
  }
  refuseWhileServing(dataDir);

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(join(dataDir, '.restore-'));
  try {
    const { createdAt } = await unpackAndCheck(file, staging, progress);
    refuseWhileServing(dataDir);
    const old = held();
    const movedTo = old.length > 0 ? await mkdtemp(join(dataDir, 'replaced-')) : undefined;
    if (movedTo) for (const name of old) await rename(join(dataDir, name), join(movedTo, name));

    await mkdir(join(staging, dataNames.media), { recursive: true });
    for (const name of [dataNames.media, dataNames.secret, dataNames.sqlite])
      await rename(join(staging, name), join(dataDir, name));
    await syncFolder(dataDir);
    return { createdAt, movedTo };
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
