import { CompiledQuery } from 'kysely';
import type { BatchOperation, BatchResult } from '@guestbook/domain/contract/batch';
import type { LiveEvent } from '@guestbook/domain/live';
import { badInput, Refusal } from '../../core/errors';
import { runCompiled } from '../../db/prepared';
import { newContext, type Context } from '../../services/context';
import { HeldRows } from '../../services/heldRows';
import { readKeysAhead } from '../../services/idempotency';
import { asRefusal } from './failures';
import { admit, applyWrite, parseInput, successStatus } from './operation';
import type { Origin, Route } from './route';

const SAVE = CompiledQuery.raw('savepoint operations');
const UNDO = CompiledQuery.raw('rollback to operations');
const RELEASE = CompiledQuery.raw('release operations');

interface Batch {
  routes: Map<string, Route>;
  origin: Origin;
  operations: BatchOperation[];
}

const refused = (refusal: Refusal): BatchResult => ({ status: refusal.status, ...refusal.toBody() });

const isPassing = (result: BatchResult | undefined) => !!result && (result.status === 429 || result.status >= 500);

async function apply(ctx: Context, { routes, origin }: Batch, operation: BatchOperation): Promise<BatchResult> {
  const route = routes.get(operation.route);
  if (!route) throw badInput('This cannot be sent in a batch.', 'route');
  admit(route, ctx.caller);
  const { result } = await applyWrite(ctx, route, parseInput(route, origin, operation), operation.key);
  return result instanceof Refusal ? refused(result) : { status: successStatus(route, result), body: result };
}

/** Applies operations under one savepoint. If one throws, all of them are undone, and it says which. */
async function attempt(outer: Context, batch: Batch, operations: BatchOperation[]) {
  const results: BatchResult[] = [];
  const effects: (() => void)[] = [];
  const held = new HeldRows();
  const write = {
    db: outer.db,
    held,
    afterCommit: (effect: () => unknown) => void effects.push(() => outer.afterCommit(effect)),
    publish: (event: LiveEvent) => void effects.push(() => outer.publish(event)),
  };
  // A context of its own, so that what it remembers, locks and announces goes with its savepoint.
  const ctx = newContext(outer.env, outer.caller, write, outer.now);
  await runCompiled(ctx.db, SAVE);
  try {
    await readKeysAhead(
      ctx,
      operations.map(({ key }) => key),
    );
    for (const [index, operation] of operations.entries()) {
      results.push(await apply(ctx, batch, operation));
      if (operations[index + 1]?.route === operation.route) continue;
      // Held rows fail together, and so as the first operation's failure.
      await held.insert(ctx.db).catch((error: unknown) => {
        results.length = 0;
        throw error;
      });
    }
  } catch (error) {
    // A full disk ends the whole transaction, savepoint and all.
    await ctx.db.executeQuery(UNDO).catch(() => Promise.reject(error as Error));
    await runCompiled(ctx.db, RELEASE);
    const refusal = asRefusal(error);
    if (refusal.status >= 500) ctx.env.log.error({ err: error }, 'an operation of a batch failed');
    return { failedAt: results.length, failure: refused(refusal) };
  }
  await runCompiled(ctx.db, RELEASE);
  for (const effect of effects) effect();
  return { results };
}

/**
 * Gives the results that one savepoint an operation would give, at less cost, because refusals are rare:
 * after one, the operations before it run a second time without it.
 */
export async function runBatch(ctx: Context, batch: Batch, operations = batch.operations): Promise<BatchResult[]> {
  const results: BatchResult[] = [];
  while (results.length < operations.length && !isPassing(results.at(-1))) {
    const rest = operations.slice(results.length);
    const outcome = await attempt(ctx, batch, rest);
    if (outcome.results) return [...results, ...outcome.results];
    results.push(...(await runBatch(ctx, batch, rest.slice(0, outcome.failedAt))));
    if (!isPassing(results.at(-1))) results.push(outcome.failure);
  }
  return results;
}
