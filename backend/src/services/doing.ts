import { isoOf } from '../core/clock';
import type { Context } from './context';

/** The circumstances of work that a phone may have done long before it arrives. */
export interface Doing {
  /** When it was done, as near as the server can tell. */
  at: string;
  /** The property's version that the phone had. Without it, the caller is taken to know the current state. */
  seen?: number;
}

/**
 * A phone's clock is corrected by its known error, then held between what the server knows: the work came after the
 * version that it saw, which is a time on the server, and before now.
 */
export function doing(
  { now }: Context,
  { body: { at, seen }, batch }: { body: { at?: string; seen?: number }; batch?: { clockErrorMs: number } },
): Doing {
  if (!at) return { at: now, seen };
  const time = Math.min(Math.max(Date.parse(at) - (batch?.clockErrorMs ?? 0), seen ?? 0), Date.parse(now));
  return { at: isoOf(time), seen };
}
