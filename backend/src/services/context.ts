import type { FastifyBaseLogger } from 'fastify';
import type { LiveEvent } from '@guestbook/domain/live';
import type { Bus } from '../core/bus';
import { isoOf } from '../core/clock';
import type { FileStore } from '../core/files';
import type { Signer } from '../core/secrets';
import type { Settings } from '../core/settings';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import type { HeldRows } from './heldRows';

/** What one running server is made of. */
export interface Env {
  settings: Settings;
  store: Store;
  files: FileStore;
  /** False when the media folder was first used with another database, whose files must not be swept as orphans. */
  ownsFiles: boolean;
  bus: Bus;
  signer: Signer;
  log: FastifyBaseLogger;
  /** The origin for links, known once the server listens. */
  publicUrl: string;
}

export interface Staff {
  kind: 'staff';
  userId: string;
  sessionId: string;
  displayName: string;
}

export interface Guest {
  kind: 'guest';
  stayId: string;
  propertyId: string;
  guestCode: string;
  codeVersion: number;
  /** The property's revision when the request arrived. */
  revision: number;
  checkedOutAt: string | null;
}

export interface Nobody {
  kind: 'nobody';
}

export type Caller = Staff | Guest | Nobody;
export const nobody: Nobody = { kind: 'nobody' };

/** One piece of work on someone's behalf. In a write, `db` is its transaction. */
export interface Context<Who extends Caller = Caller> {
  env: Env;
  db: Db;
  caller: Who;
  now: string;
  writing: boolean;
  /** The property that the work belongs to. Access checks set it; its idempotency key goes when the property does. */
  propertyId?: string;
  /** Set in a batch. */
  held?: HeldRows;
  /** Where `remembered` keeps its maps. */
  memory: Map<string, unknown>[];
  afterCommit(effect: () => unknown): void;
  /** Tells open screens, once the write is durable. */
  publish(event: LiveEvent): void;
}

const readOnly = () => {
  throw new Error('Only a write has effects');
};

type Writing = Pick<Context, 'db' | 'held' | 'afterCommit' | 'publish'>;

/** Every context is made here, with every field, because code that meets objects of one shape runs faster. */
export function newContext<Who extends Caller>(
  env: Env,
  caller: Who,
  write?: Writing,
  now = isoOf(Date.now()),
): Context<Who> {
  return {
    env,
    db: write?.db ?? env.store.db,
    caller,
    now,
    writing: write !== undefined,
    propertyId: undefined,
    held: write?.held,
    memory: [],
    afterCommit: write?.afterCommit ?? readOnly,
    publish: write?.publish ?? readOnly,
  };
}

export const readContext = <Who extends Caller>(env: Env, caller: Who) => newContext(env, caller);

/** Runs `work` in one transaction, then its effects. A failed effect is logged: the write stands. */
export async function inWrite<Who extends Caller, Result>(
  env: Env,
  caller: Who,
  work: (ctx: Context<Who>) => Promise<Result>,
): Promise<Result> {
  const { result, effects, events } = await env.store.write(async (db) => {
    const effects: (() => unknown)[] = [];
    const events = new Map<string, LiveEvent>();
    const result = await work(
      newContext(env, caller, {
        db,
        afterCommit: (effect) => void effects.push(effect),
        publish: (event) => void events.set(JSON.stringify(event), event),
      }),
    );
    return { result, effects, events };
  });
  for (const event of events.values()) env.bus.publish(event);
  for (const effect of effects) {
    try {
      await effect();
    } catch (error) {
      env.log.error({ err: error }, 'an effect failed after its write');
    }
  }
  return result;
}

export const isStaff = (ctx: Context): ctx is Context<Staff> => ctx.caller.kind === 'staff';
export const isGuest = (ctx: Context): ctx is Context<Guest> => ctx.caller.kind === 'guest';
