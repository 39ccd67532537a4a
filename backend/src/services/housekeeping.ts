import dayjs from 'dayjs';
import { limits } from '@guestbook/domain/limits';
import { sessionCutoff } from './callers';
import type { Env } from './context';
import { wrongTryCutoff } from './wrongTries';

/** A lapsed invitation stays on the Team screen this long, to be renewed. */
const RENEWABLE_DAYS = 30;
/** Longer than any upload takes between writing its file and its row. */
const ORPHAN_HOURS = 6;
const NOTIFICATION_DAYS = 90;
const BATCH = 1000;

const ago = (amount: number, unit: 'day' | 'hour') => dayjs().subtract(amount, unit);

async function sweepExpired({ store }: Env) {
  await store.write(async (db) => {
    await db.deleteFrom('sessions').where('lastUsedAt', '<', sessionCutoff()).execute();
    await db.deleteFrom('wrongTries').where('at', '<', wrongTryCutoff()).execute();
    await db.deleteFrom('notifications').where('createdAt', '<', ago(NOTIFICATION_DAYS, 'day').toISOString()).execute();
    await db.deleteFrom('passwordResets').where('expiresAt', '<', new Date().toISOString()).execute();
    await db
      .deleteFrom('members')
      .where('status', '=', 'invited')
      .where('inviteExpiresAt', '<', ago(RENEWABLE_DAYS, 'day').toISOString())
      .execute();
  });
}

/** Keys are by far the largest table, so each caller's go in a write of their own. */
async function sweepKeys({ store }: Env) {
  const cutoff = ago(limits.idempotencyKeyDays, 'day').toISOString();
  const callers = await store.db
    .selectFrom('idempotencyKeys')
    .select('callerId')
    .distinct()
    .where('createdAt', '<', cutoff)
    .execute();
  for (const { callerId } of callers) {
    await store.write((db) =>
      db.deleteFrom('idempotencyKeys').where('callerId', '=', callerId).where('createdAt', '<', cutoff).execute(),
    );
  }
}

/** Removes half-written files, and files that a crash left without a row. */
async function sweepOrphans({ store, files, ownsFiles, log }: Env) {
  if (!ownsFiles) return log.warn('the media folder belongs to another database, so orphaned files are left alone');
  const originalOf = (key: string) => key.replace(/\.w\d+$/, '');
  const keys: string[] = [];
  async function removeUnknown() {
    const batch = keys.splice(0);
    const rows = await store.db
      .selectFrom('media')
      .select('storageKey')
      .where('storageKey', 'in', batch.map(originalOf))
      .execute();
    const known = new Set(rows.map(({ storageKey }) => storageKey));
    for (const key of batch) if (!known.has(originalOf(key))) await files.remove(key);
  }
  for await (const key of files.keysBefore(ago(ORPHAN_HOURS, 'hour').toDate())) {
    if (keys.push(key) === BATCH) await removeUnknown();
  }
  if (keys.length > 0) await removeUnknown();
}

const sweeps = {
  expired: { everyHours: 1, run: sweepExpired },
  keys: { everyHours: 24, run: sweepKeys },
  orphans: { everyHours: 24, run: sweepOrphans },
};

function claim({ store }: Env, name: string, everyHours: number) {
  const at = new Date().toISOString();
  return store.write((db) =>
    db
      .insertInto('sweeps')
      .values({ name, at })
      .onConflict((conflict) =>
        conflict.column('name').doUpdateSet({ at }).where('sweeps.at', '<', ago(everyHours, 'hour').toISOString()),
      )
      .returning('name')
      .executeTakeFirst(),
  );
}

/** Runs the sweeps that are due and that no other process has taken. */
export async function keepHouse(env: Env): Promise<void> {
  for (const [name, { everyHours, run }] of Object.entries(sweeps)) {
    if (!(await claim(env, name, everyHours))) continue;
    await run(env);
    env.log.debug({ sweep: name }, 'swept');
  }
}
