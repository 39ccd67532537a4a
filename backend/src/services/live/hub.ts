import type { LiveEvent } from '@guestbook/domain/live';
import { catchUp, closeCodes, type LiveMessage } from '@guestbook/domain/liveSocket';
import { Refusal } from '../../core/errors';
import { nobody, readContext, type Env } from '../context';
import { localPushGateway } from '../notifications/pushGateway';
import { channelsFor, channelsOf, hears, unsettles, type Audience } from './audience';
import { createRecentEvents } from './recent';

const SOCKETS_PER_CALLER = 50;
const EVERYONE = 'everyone';

export interface Line {
  token: string;
  send(message: LiveMessage): void;
  close(code: number): void;
}

/** Hands each event of the bus to the open lines that may hear it, and looks at no other line. */
export function createHub(env: Env) {
  const open = new Set<Line>();
  /** A line that is being checked has no audience, so it hears nothing until its access is known again. */
  const audiences = new Map<Line, Audience>();
  const channels = new Map<string, Set<Line>>();
  const recent = createRecentEvents();

  function index(line: Line, audience: Audience) {
    audiences.set(line, audience);
    for (const name of [EVERYONE, ...channelsOf(audience)]) {
      channels.set(name, (channels.get(name) ?? new Set<Line>()).add(line));
    }
  }

  function unindex(line: Line) {
    const audience = audiences.get(line);
    audiences.delete(line);
    for (const name of audience ? [EVERYONE, ...channelsOf(audience)] : []) {
      const lines = channels.get(name);
      if (lines?.delete(line) && lines.size === 0) channels.delete(name);
    }
  }

  /** Reads the line's access afresh, then sends `first` and whatever it has missed `since`. */
  async function check(line: Line, first: LiveMessage, since: number): Promise<void> {
    unindex(line);
    const began = performance.now();
    try {
      const audience = await localPushGateway(readContext(env, nobody)).register(line.token);
      if (!open.has(line)) return;
      const outdated = recent.after(began)?.some((event) => unsettles(audience, event)) ?? true;
      if (outdated) return check(line, first, since);
      const [own = ''] = channelsOf(audience);
      if ((channels.get(own)?.size ?? 0) >= SOCKETS_PER_CALLER) return line.close(closeCodes.tooMany);
      index(line, audience);
      line.send(first);
      const missed = recent.after(since)?.filter((event) => hears(audience, event) || unsettles(audience, event));
      for (const event of missed ?? [catchUp]) line.send(event);
    } catch (error) {
      if (!(error instanceof Refusal) && open.has(line)) env.log.warn({ err: error }, 'could not check a socket');
      line.close(error instanceof Refusal ? closeCodes.accessEnded : closeCodes.tryLater);
    }
  }

  function dispatch(event: LiveEvent) {
    recent.add(event);
    const names = event.topic === 'access' && !event.userId ? [EVERYONE] : channelsFor(event);
    for (const line of names.flatMap((name) => [...(channels.get(name) ?? [])])) {
      const audience = audiences.get(line);
      if (!audience) continue;
      if (unsettles(audience, event)) void check(line, event, performance.now());
      else if (hears(audience, event)) line.send(event);
    }
  }

  return {
    /** `since` is a time of `performance.now()`. */
    join(line: Line, since: number): void {
      open.add(line);
      void check(line, { signal: 'ready' }, since);
    },
    leave(line: Line): void {
      open.delete(line);
      unindex(line);
    },
    stop: env.bus.subscribe(dispatch),
  };
}
