import type { LiveEvent } from './live';
import { API_PREFIX } from './routeKey';

export const LIVE_PATH = `${API_PREFIX}/live`;

/** The client's first and only message. */
export interface LiveHello {
  token: string;
  /** How long ago it began to load what it shows. The server repeats the events since then. */
  loadedMsAgo?: number;
}

/** `ready` answers the hello; `beat` lets a browser, which cannot see pings, tell a quiet line from a dead one. */
export type LiveMessage = LiveEvent | { signal: 'ready' | 'beat' };

export const BEAT_MS = 25_000;

export const closeCodes = {
  goingAway: 1001,
  tryLater: 1013,
  badHello: 4400,
  accessEnded: 4401,
  tooMany: 4429,
} as const;

/** Tells a listener that anything may have changed. */
export const catchUp: LiveEvent = { topic: 'access' };
