import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { batchEndpoints } from './batch';
import { checklistEndpoints } from './checklists';
import { issueEndpoints } from './issues';
import { guestEndpoints } from './guest';
import { mediaEndpoints } from './media';
import { notificationEndpoints } from './notifications';
import { propertyEndpoints } from './properties';
import { teamEndpoints } from './team';
import { turnoverEndpoints } from './turnovers';
import { workspaceEndpoints } from './workspace';
import { analyticsEndpoints } from './analytics';
import { placeEndpoints } from './places';
import { printEndpoints } from './print';
import { planEndpoints } from './plans';
import { pageEndpoints } from './pages';
import { messageEndpoints } from './messages';
import { checkoutEndpoints } from './checkouts';

/** The whole API. It validates the server's routes, types the client and generates the OpenAPI document. */
export const contract = {
  ...accountEndpoints,
  ...analyticsEndpoints,
  ...checkoutEndpoints,
  ...messageEndpoints,
  ...printEndpoints,
  ...planEndpoints,
  ...placeEndpoints,
  ...batchEndpoints,
  ...checklistEndpoints,
  ...issueEndpoints,
  ...guestEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...propertyEndpoints,
  ...pageEndpoints,
  ...teamEndpoints,
  ...turnoverEndpoints,
  ...workspaceEndpoints,
};

type Contract = typeof contract;
export type RouteKey = keyof Contract;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Parsed<K extends RouteKey, Part extends string, Otherwise = undefined> =
  Contract[K] extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : Otherwise;

export type ParamsOf<K extends RouteKey> = Record<ParamNames<K>, string>;
export type QueryOf<K extends RouteKey> = Parsed<K, 'query'>;
export type BodyOf<K extends RouteKey> = Parsed<K, 'body'>;
export type ResultOf<K extends RouteKey> = Parsed<K, 'response', void>;

/** What a caller supplies for a route. */
export type RequestOf<K extends RouteKey> = ([ParamNames<K>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<K> }) &
  (Contract[K] extends { query: infer Query extends z.ZodType } ? { query?: z.input<Query> } : { query?: undefined }) &
  (Contract[K] extends { body: infer Body extends z.ZodType } ? { body: z.input<Body> } : { body?: undefined });
