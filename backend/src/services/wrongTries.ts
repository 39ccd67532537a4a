import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { tooManyTries } from '../core/errors';
import type { Db } from '../db/tables';
import type { Env } from './context';

export const wrongTryCutoff = () => dayjs().subtract(limits.wrongTryMinutes, 'minute').toISOString();

async function refuseAtLimit(db: Db, bucket: string, limit: number, what: string) {
  const cutoff = wrongTryCutoff();
  const last = await db
    .selectFrom('wrongTries')
    .select('at')
    .where('bucket', '=', bucket)
    .where('at', '>', cutoff)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(limit - 1)
    .executeTakeFirst();
  if (!last) return;
  const seconds = Math.ceil(dayjs(last.at).diff(cutoff) / 1000);
  throw tooManyTries(`Too many ${what}. Try again in ${plural(Math.ceil(seconds / 60), 'minute')}.`, seconds);
}

function countTry(env: Env, bucket: string, limit: number, what: string): Promise<string> {
  return env.store.write(async (db) => {
    if (env.store.engine === 'postgres') await sql`select pg_advisory_xact_lock(hashtext(${bucket}))`.execute(db);
    await refuseAtLimit(db, bucket, limit, what);
    const id = randomUUID();
    await db.insertInto('wrongTries').values({ id, bucket, at: new Date().toISOString() }).execute();
    return id;
  });
}

const bucketOf = (env: Env, ...parts: string[]) => env.signer.seal(`tries ${parts.join(' ')}`, []);

/** Looks up a guest, invitation or plan code within the address's limit on wrong ones. Call it outside a write. */
export async function tryCode<Found>(
  env: Env,
  address: string,
  find: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const bucket = bucketOf(env, 'code', address);
  const found = await find();
  if (found === undefined) await countTry(env, bucket, limits.wrongCodes, 'wrong codes');
  else await refuseAtLimit(env.store.db, bucket, limits.wrongCodes, 'wrong codes');
  return found;
}

/** The try is counted before the slow check, or parallel guesses would all pass the limit. Call it outside a write. */
export async function tryPassword(env: Env, address: string, email: string, check: () => Promise<boolean>) {
  const id = await countTry(env, bucketOf(env, 'password', address, email), limits.wrongPasswords, 'wrong passwords');
  const right = await check();
  if (right) await env.store.write((db) => db.deleteFrom('wrongTries').where('id', '=', id).execute());
  return right;
}

export const countResetRequest = (env: Env, address: string) =>
  countTry(env, bucketOf(env, 'reset', address), limits.resetRequests, 'reset requests');
