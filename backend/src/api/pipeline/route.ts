import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type { BodyOf, ParamsOf, QueryOf, ResultOf, RouteKey } from '@guestbook/domain/contract';
import type { Refusal } from '../../core/errors';
import type { Context, Guest, Nobody, Staff } from '../../services/context';

interface Callers {
  anyone: Nobody;
  staff: Staff;
  guest: Guest;
  staffOrGuest: Staff | Guest;
}

/** Where a request came from. `address` is an IPv4 address or an IPv6 network. */
export interface Origin {
  address: string;
  headers: IncomingHttpHeaders;
  /** Set for an operation of a batch, with how far ahead its sender's clock is. */
  batch?: { clockErrorMs: number };
}

export interface Input<K extends RouteKey> extends Origin {
  params: ParamsOf<K>;
  query: QueryOf<K>;
  body: BodyOf<K>;
  /** The part named `file` of a multipart route. */
  file?: Readable;
}

/** An answer that is not a plain JSON result: a file, a page, a 304, or JSON that is already text. */
export class RawReply {
  constructor(
    readonly status: number,
    readonly headers: Record<string, string | number>,
    readonly body?: string | Buffer | Readable,
  ) {}
}

export const htmlReply = (html: string) => new RawReply(200, { 'content-type': 'text/html; charset=utf-8' }, html);

export interface Route<
  K extends RouteKey = RouteKey,
  Who extends keyof Callers = keyof Callers,
  Grant = unknown,
  Ready = unknown,
> {
  key: K;
  caller: Who;
  /** Throws unless the caller may do this. It runs before any repeat is answered; `handle` gets its result. */
  authorize(ctx: Context<Callers[Who]>, input: Input<K>): Grant | Promise<Grant>;
  /** Slow work (hashing, images) that must not hold the transaction. It runs once `authorize` has passed. */
  prepare?(ctx: Context<Callers[Who]>, input: Input<K>): Promise<Ready>;
  /**
   * In a write this runs in a transaction, once per idempotency key.
   * A refusal that it throws undoes its changes; one that it returns keeps them.
   */
  handle(
    ctx: Context<Callers[Who]>,
    input: Input<K>,
    grant: Grant,
    ready: Ready,
  ): ResultOf<K> | RawReply | Refusal | Promise<ResultOf<K> | RawReply | Refusal>;
  /** Set by `stepRoute`: reads the result, which `handle` leaves out. */
  show?(ctx: Context<Callers[Who]>, grant: Grant): Promise<ResultOf<K>>;
  /** Undoes `prepare` when the write failed or was a repeat. */
  discard?(ctx: Context<Callers[Who]>, ready: Ready): Promise<void>;
  /** What a repeat must match besides its parameters and body. */
  fingerprint?(ready: Ready): string;
  /** May be an operation of `POST /batch`. Such a route has no `prepare`. */
  batchable?: true;
  /** Overrides the default: every method but GET is a write. */
  writes?: boolean;
  /** Lets a URL signature of this scope stand in for the token. */
  signedScope?(params: ParamsOf<K>): string;
}

/** Binds a contract entry to its work. No route can be declared without saying who may call it. */
export function route<K extends RouteKey, Who extends keyof Callers, Grant, Ready = undefined>(
  key: K,
  declaration: Omit<Route<K, Who, Grant, Ready>, 'key'>,
): Route {
  return { key, ...declaration } as unknown as Route;
}

/** A write whose result is a large record, which a batch has no use for and so neither reads nor stores. */
export function stepRoute<K extends RouteKey, Grant>(
  key: K,
  declaration: Required<Pick<Route<K, 'staff', Grant>, 'authorize' | 'show'>> & {
    handle(ctx: Context<Staff>, input: Input<K>, grant: Grant): Promise<Refusal | void>;
  },
): Route {
  return { key, caller: 'staff', batchable: true, ...declaration } as unknown as Route;
}

/** For routes that touch only the caller's own records, or none that are private. */
export const anyCaller = () => undefined;
