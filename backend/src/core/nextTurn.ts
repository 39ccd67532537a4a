import { setImmediate } from 'node:timers/promises';

let turn: Promise<void> | undefined;

/**
 * Resolves once the event loop has read every request that is waiting. They then take each step side by side, while
 * that step's code is in the processor's cache.
 */
export const nextTurn = () => (turn ??= setImmediate().then(() => (turn = undefined)));
