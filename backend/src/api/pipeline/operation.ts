import { z } from 'zod';
import { contract, type RouteKey } from '@guestbook/domain/contract';
import type { Endpoint } from '@guestbook/domain/contract/endpoint';
import { notAllowed, notSignedIn, Refusal } from '../../core/errors';
import { inWrite, readContext, type Caller, type Context, type Env } from '../../services/context';
import { once } from '../../services/idempotency';
import type { Input, Origin, Route } from './route';

type AnyInput = Input<RouteKey>;

export const endpointOf = (key: RouteKey): Endpoint => contract[key];

export const paramNames = (key: RouteKey) => key.match(/(?<=:)\w+/g) ?? [];

export const isWrite = (route: Route) => route.writes ?? !route.key.startsWith('GET ');

export const successStatus = ({ key, show }: Route, result: unknown) =>
  endpointOf(key).status ?? (result === undefined && !show ? 204 : 200);

const badAddress = { error: 'This address is not valid.' };
const pathPart = z.string(badAddress).regex(/^[^\0]*$/, badAddress);

/** A batch names its parameters itself, so none is taken for granted. */
function compileInput(key: RouteKey) {
  const { query, body } = endpointOf(key);
  const params = z.object(Object.fromEntries(paramNames(key).map((name) => [name, pathPart])));
  return { params: z.compile(params), query: query && z.compile(query), body: body && z.compile(body) };
}

const inputSchemas = new Map<RouteKey, ReturnType<typeof compileInput>>();

export function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.slice(0, 20);
  const fields = Object.fromEntries(issues.toReversed().map(({ path, message }) => [path.join('.'), message]));
  throw new Refusal(400, 'bad_input', issues[0]?.message ?? 'Check what you entered.', { fields });
}

export function parseInput(
  route: Route,
  { address, headers, batch }: Origin,
  raw: { params?: unknown; query?: unknown; body?: unknown },
): AnyInput {
  let schemas = inputSchemas.get(route.key);
  if (!schemas) inputSchemas.set(route.key, (schemas = compileInput(route.key)));
  const { params, query, body } = schemas;
  return {
    address,
    headers,
    batch,
    file: undefined,
    params: parse(params, raw.params ?? {}),
    query: query && parse(query, raw.query ?? {}),
    body: body && parse(body, raw.body ?? {}),
  } as AnyInput;
}

export function admit(route: Route, caller: Caller): void {
  if (route.caller === 'anyone' || route.caller === caller.kind) return;
  if (caller.kind === 'nobody') throw notSignedIn();
  if (route.caller === 'staff') throw notAllowed('This is for hosts and their teams.');
  if (route.caller === 'guest') throw notAllowed('This is for guests.');
}

/** A write inside an open transaction: access first, then at most one effect per key. */
export async function applyWrite(ctx: Context, route: Route, input: AnyInput, key?: string, ready?: unknown) {
  const grant = await route.authorize(ctx, input);
  const content = [route.key, input.params, input.query, input.body, route.fingerprint?.(ready)];
  const show = input.batch ? undefined : route.show;
  let applied = false;
  const result = await once(ctx, { key, content, deletes: route.key.startsWith('DELETE ') }, async () => {
    applied = true;
    return (await route.handle(ctx, input, grant, ready)) ?? show?.(ctx, grant);
  });
  // A repeat of what a batch did has no stored result.
  return { result: result ?? (await show?.(ctx, grant)), applied };
}

/** Everything that happens between a parsed request and its result. */
export async function runOperation(env: Env, caller: Caller, route: Route, input: AnyInput, key?: string) {
  const reading = readContext(env, caller);
  if (!isWrite(route)) {
    const grant = await route.authorize(reading, input);
    return route.handle(reading, input, grant, await route.prepare?.(reading, input));
  }

  if (route.prepare) await route.authorize(reading, input);
  const ready = await route.prepare?.(reading, input);
  const outcome = await inWrite(env, caller, (ctx) => applyWrite(ctx, route, input, key, ready)).catch(
    async (error: unknown) => {
      // After any other failure the commit may have gone through, so what was prepared is left for the sweep.
      if (error instanceof Refusal) await route.discard?.(reading, ready);
      throw error;
    },
  );
  if (!outcome.applied) await route.discard?.(reading, ready);
  if (outcome.result instanceof Refusal) throw outcome.result;
  return outcome.result;
}
