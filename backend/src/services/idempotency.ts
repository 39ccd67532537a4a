import { sql } from 'kysely';
import { Refusal } from '../core/errors';
import { sha256 } from '../core/secrets';
import { hasRow } from '../db/byId';
import { rowInserter } from '../db/insertRows';
import { preparedForIds } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Context, Env, Guest, Staff } from './context';
import { insertSoon } from './heldRows';
import { remembered } from './remembered';

type KeyRow = Row<'idempotencyKeys'>;
type Answer = Pick<KeyRow, 'fingerprint' | 'result'>;

const selectKeys = preparedForIds((db, keys, { callerId }: { callerId: string }) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['key', 'fingerprint', 'result'])
    .where('callerId', '=', callerId)
    .where('key', 'in', keys),
);

const insertKeys = rowInserter('idempotencyKeys');

/** By key. Null for one that is known to be new. */
const answers = remembered<Answer | null>();

const idOf = (caller: Staff | Guest) => (caller.kind === 'staff' ? caller.userId : caller.stayId);

/** Reads a batch's keys in one query. On PostgreSQL each must wait for its lock, which comes after its property's. */
export async function readKeysAhead(ctx: Context, keys: string[]): Promise<void> {
  if (ctx.env.store.engine === 'postgres' || ctx.caller.kind === 'nobody') return;
  const known = answers(ctx);
  for (const key of keys) known.set(key, null);
  for (const row of await selectKeys(ctx.db, keys, { callerId: idOf(ctx.caller) })) known.set(row.key, row);
}

async function readKey({ env, db }: Context, callerId: string, key: string): Promise<Answer | undefined> {
  // A simultaneous repeat waits here for the first to end. SQLite runs one write at a time anyway.
  if (env.store.engine === 'postgres') {
    await sql`select pg_advisory_xact_lock(hashtextextended(${callerId + key}, 0))`.execute(db);
  }
  return (await selectKeys(db, [key], { callerId }))[0];
}

/** A write may delete its own caller or property. It then needs no key: a repeat is refused before it gets here. */
async function ownersRemain({ db }: Context, { userId, stayId, propertyId }: KeyRow): Promise<boolean> {
  for (const [table, id] of [
    ['users', userId],
    ['stays', stayId],
    ['properties', propertyId],
  ] as const) {
    if (id && !(await hasRow(db, table, id))) return false;
  }
  return true;
}

/** Salted with the server's secret, because the content may hold a password. */
const fingerprintOf = ({ signer }: Env, content: unknown) => sha256(signer.salt + JSON.stringify(content)).slice(0, 22);

/** Runs `work` once per caller and key, in the caller's transaction. A failure or a returned refusal stores nothing. */
export async function once<Result>(
  ctx: Context,
  { key, content, deletes }: { key: string | undefined; content: unknown; deletes: boolean },
  work: () => Promise<Result>,
): Promise<Result> {
  const { caller } = ctx;
  if (key === undefined || caller.kind === 'nobody') return work();

  const userId = caller.kind === 'staff' ? caller.userId : null;
  const stayId = caller.kind === 'guest' ? caller.stayId : null;
  const callerId = idOf(caller);
  const fingerprint = fingerprintOf(ctx.env, content);

  const known = answers(ctx);
  const first = known.has(key) ? known.get(key) : await readKey(ctx, callerId, key);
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
  known.set(key, row);
  if (!deletes || (await ownersRemain(ctx, row))) await insertSoon(ctx, insertKeys, key, row);
  return outcome;
}
