import { inWrite } from '../services/context';
import { runBatch } from './pipeline/batch';
import { anyCaller, route, type Route } from './pipeline/route';

/** Each operation is authorized by its own route, and has its own key. */
export function batchRoute(all: Route[]): Route {
  const routes = new Map(all.filter(({ batchable }) => batchable).map((one) => [one.key as string, one]));
  return route('POST /batch', {
    caller: 'staffOrGuest',
    writes: false,
    authorize: anyCaller,
    async handle(ctx, { address, headers, body: { operations, sentAt } }) {
      const clockErrorMs = sentAt ? Date.parse(sentAt) - Date.parse(ctx.now) : 0;
      const origin = { address, headers, batch: { clockErrorMs } };
      const results = await inWrite(ctx.env, ctx.caller, (write) => runBatch(write, { routes, origin, operations }));
      return { results };
    },
  });
}
