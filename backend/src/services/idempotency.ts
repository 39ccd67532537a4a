import { Refusal } from '../core/errors';
import { sha256 } from '../core/secrets';
import type { Context } from './context';

/**
 * Runs `work` once per caller and key, in the caller's transaction, so a failure stores nothing.
 * The key is claimed first: on PostgreSQL a simultaneous repeat then waits for the first to end.
 */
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
  const propertyId = ctx.propertyId ?? null;

  const claim = await db
    .insertInto('idempotencyKeys')
    .values({ callerId, key, fingerprint, userId, stayId, propertyId, createdAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();

  if (!claim.numInsertedOrUpdatedRows) {
    const first = await db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'result'])
      .where('callerId', '=', callerId)
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) {
      throw new Refusal(422, 'key_reused', 'This request repeats an earlier key with different content.');
    }
    return (first.result === null ? undefined : JSON.parse(first.result)) as Result;
  }

  const result = await work();
  if (result !== undefined) {
    await db
      .updateTable('idempotencyKeys')
      .set({ result: JSON.stringify(result), ...(ctx.propertyId !== propertyId && { propertyId: ctx.propertyId }) })
      .where('callerId', '=', callerId)
      .where('key', '=', key)
      .execute();
  }
  return result;
}
