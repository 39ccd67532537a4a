import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { tooManyTries } from '../core/errors';

const MINUTE = 60_000;

const networks = new LRUCache<string, string>({ max: 1000 });

/** An IPv4 address, or the network of an IPv6 one. */
export function addressOf({ ip }: FastifyRequest): string {
  let address = networks.get(ip);
  if (!address) networks.set(ip, (address = normalizeIP(ip, 64)));
  return address;
}

/** Counts uses by key, in this process, and refuses those past the limit until the key's minute is over. */
export function createThrottle(perMinute: number, message: string): (key: string) => void {
  const minutes = new LRUCache<string, { ends: number; uses: number }>({ max: 5000 });
  return (key) => {
    const now = Date.now();
    let minute = minutes.get(key);
    if (!minute || minute.ends <= now) minutes.set(key, (minute = { ends: now + MINUTE, uses: 0 }));
    if (++minute.uses > perMinute) throw tooManyTries(message, Math.ceil((minute.ends - now) / 1000));
  };
}
