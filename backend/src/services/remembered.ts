import type { Context } from './context';

/**
 * A map that lasts as long as one context, so that a batch reads each record once.
 * A write holds its property's lock, so what it remembers stays true if every change goes through the same object.
 */
export function remembered<Value>() {
  const byContext = new WeakMap<Context, Map<string, Value>>();
  return (ctx: Context): Map<string, Value> => {
    let known = byContext.get(ctx);
    if (!known) byContext.set(ctx, (known = new Map<string, Value>()));
    return known;
  };
}
