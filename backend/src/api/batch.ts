import { inWrite, isStaff } from '../services/context';
import { readDetails } from '../services/workspace/details';
import { runBatch } from './pipeline/batch';
import { anyCaller, route, type Route } from './pipeline/route';

/** Each operation is authorized by its own route, and has its own key. */
export function batchRoute(all: Route[]): Route {
  const routes = new Map(all.filter(({ batchable }) => batchable).map((one) => [one.key as string, one]));
  return route('POST /batch', {
    caller: 'staffOrGuest',
    writes: false,
    authorize: anyCaller,
    async handle(ctx, { address, headers, body: { operations, sentAt, refresh } }) {
      const origin = { address, headers, clockErrorMs: sentAt ? Date.parse(sentAt) - Date.parse(ctx.now) : 0 };
      const results = await inWrite(ctx.env, ctx.caller, (write) => runBatch(write, { routes, origin, operations }));
      return { results, ...(refresh && isStaff(ctx) && { details: await readDetails(ctx, refresh) }) };
    },
  });
}
