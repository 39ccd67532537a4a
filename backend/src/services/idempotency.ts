import { sql } from 'kysely';
import { Refusal } from '../core/errors';
import { sha256 } from '../core/secrets';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Context } from './context';

type KeyRow = Row<'idempotencyKeys'>;

const selectKey = prepared((db, { callerId, key }: Pick<KeyRow, 'callerId' | 'key'>) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'result'])
    .where('callerId', '=', callerId)
    .where('key', '=', key),
);

/** Nothing is stored when the write deleted its own caller or property: a repeat is refused before it gets here. */
const insertKey = prepared((db, row: KeyRow) => {
  const columns = ['callerId', 'key', 'fingerprint', 'result', 'userId', 'stayId', 'propertyId', 'createdAt'] as const;
  const stillThere = (table: string, id: string | null) =>
    sql`(cast(${id} as text) is null or exists (select 1 from ${sql.table(table)} where id = ${id}))`;
  return db
    .insertInto('idempotencyKeys')
    .columns(columns)
    .expression(
      sql`select ${sql.join(columns.map((column) => row[column]))} where ${stillThere('users', row.userId)} and ${stillThere('stays', row.stayId)} and ${stillThere('properties', row.propertyId)}`,
    );
});

/** Runs `work` once per caller and key, in the caller's transaction. A failure or a returned refusal stores nothing. */
export async function once<Result>(
  ctx: Context,
  key: string | undefined,
  content: unknown,
  work: () => Promise<Result>,
): Promise<Result> {
  const { db, caller } = ctx;
  if (key === undefined || caller.kind === 'nobody') return work();

  const userId = caller.kind === 'staff' ? caller.userId : null;
  const stayId = caller.kind === 'guest' ? caller.stayId : null;
  const callerId = caller.kind === 'staff' ? caller.userId : caller.stayId;
  // Keyed with the server's secret, because the content may hold a password.
  const fingerprint = ctx.env.signer.seal(sha256(JSON.stringify(content)), []);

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
  await insertKey(db, { callerId, key, fingerprint, result, userId, stayId, propertyId, createdAt: ctx.now });
  return outcome;
}
