import type { Context } from './context';

let slots = 0;

/**
 * A map that lasts as long as one context, so that a batch reads each record once.
 * A write holds its property's lock, so what it remembers stays true if every change goes through the same object.
 */
export function remembered<Value>() {
  const slot = slots++;
  return ({ memory }: Context) => (memory[slot] ??= new Map()) as Map<string, Value>;
}
