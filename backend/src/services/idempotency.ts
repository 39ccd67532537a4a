import { sql } from 'kysely';
import { Refusal } from '../core/errors';
import { sha256 } from '../core/secrets';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Context, Env } from './context';

type KeyRow = Row<'idempotencyKeys'>;

const selectKey = prepared((db, { callerId, key }: Pick<KeyRow, 'callerId' | 'key'>) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'result'])
    .where('callerId', '=', callerId)
    .where('key', '=', key),
);

const insertKey = prepared(
  (db, { callerId, key, fingerprint, result, userId, stayId, propertyId, createdAt }: KeyRow) =>
    db
      .insertInto('idempotencyKeys')
      .values({ callerId, key, fingerprint, result, userId, stayId, propertyId, createdAt }),
);

/** A write may delete its own caller or property. It then needs no key: a repeat is refused before it gets here. */
async function ownersRemain({ db }: Context, { userId, stayId, propertyId }: KeyRow): Promise<boolean> {
  for (const [table, id] of [
    ['users', userId],
    ['stays', stayId],
    ['properties', propertyId],
  ] as const) {
    if (id && !(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst())) return false;
  }
  return true;
}

const salts = new WeakMap<Env, string>();

/** Salted with the server's secret, because the content may hold a password. */
function fingerprintOf(env: Env, content: unknown): string {
  if (!salts.has(env)) salts.set(env, env.signer.seal('fingerprint', []));
  return sha256(`${salts.get(env)}${JSON.stringify(content)}`).slice(0, 22);
}

/** Runs `work` once per caller and key, in the caller's transaction. A failure or a returned refusal stores nothing. */
export async function once<Result>(
  ctx: Context,
  { key, content, deletes }: { key: string | undefined; content: unknown; deletes: boolean },
  work: () => Promise<Result>,
): Promise<Result> {
  const { db, caller } = ctx;
  if (key === undefined || caller.kind === 'nobody') return work();

  const userId = caller.kind === 'staff' ? caller.userId : null;
  const stayId = caller.kind === 'guest' ? caller.stayId : null;
  const callerId = caller.kind === 'staff' ? caller.userId : caller.stayId;
  const fingerprint = fingerprintOf(ctx.env, content);

  // A simultaneous repeat waits here for the first to end. SQLite runs one write at a time anyway.
  if (ctx.env.store.engine === 'postgres') {
    await sql`select pg_advisory_xact_lock(hashtextextended(${callerId + key}, 0))`.execute(db);
  }
  const [first] = await selectKey(db, { callerId, key });
  if (first) {
    if (first.fingerprint !== fingerprint) {
      throw new Refusal(422, 'key_reused', 'This request repeats an earlier key with different content.');
    }
    return (first.result === null ? undefined : JSON.parse(first.result)) as Result;
  }

  const outcome = await work();
  if (outcome instanceof Refusal) return outcome;
  const result = outcome === undefined ? null : JSON.stringify(outcome);
  const propertyId = ctx.propertyId ?? null;
  const row = { callerId, key, fingerprint, result, userId, stayId, propertyId, createdAt: ctx.now };
  if (!deletes || (await ownersRemain(ctx, row))) await insertKey(db, row);
  return outcome;
}
