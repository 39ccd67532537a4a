import { LRUCache } from 'lru-cache';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import { randomToken, sha256 } from '../../core/secrets';
import type { Env, Guest } from '../context';
import { showPicture } from '../media/views';
import { buildGuidebook } from './guidebook';

/** One revision of a guidebook as JSON, cut at each place where a reader's URL signature goes. */
export interface Edition {
  parts: string[];
  digest: string;
}

type Revision = Pick<Guest, 'propertyId' | 'guestCode' | 'revision'>;

const CACHE_CHARS = 16_000_000;
const SIGNATURE_SLOT = randomToken();
const caches = new WeakMap<Env, LRUCache<string, Edition>>();

/** Call it outside a write, so that only committed content is kept. */
export async function editionOf(env: Env, { propertyId, guestCode, revision }: Revision): Promise<Edition> {
  let cache = caches.get(env);
  if (!cache) {
    const sizeCalculation = ({ parts }: Edition) => parts.reduce((chars, part) => chars + part.length, 1);
    caches.set(env, (cache = new LRUCache({ maxSize: CACHE_CHARS, sizeCalculation })));
  }
  // A deleted property's id can be used again; its random code cannot.
  const key = `${propertyId} ${guestCode} ${revision}`;
  let edition = cache.get(key);
  if (!edition) {
    const guidebook = await buildGuidebook(env.store.db, propertyId, (row) =>
      showPicture(row, env.publicUrl, SIGNATURE_SLOT),
    );
    const parts = JSON.stringify(guidebook).split(SIGNATURE_SLOT);
    cache.set(key, (edition = { parts, digest: sha256(parts.join('')).slice(0, 22) }));
  }
  return edition;
}

export const etagOf = ({ digest }: Edition, { checkedOutAt }: Guest) => `W/"${digest}${checkedOutAt ? '-out' : ''}"`;

/** With no stay there is no signature, so its pictures cannot be fetched. */
export const unsignedGuidebook = ({ parts }: Edition) => JSON.parse(parts.join('')) as Guidebook;

/** The guidebook as JSON text for one stay. After checkout, the door access stays as it was then. */
export async function guidebookJson(env: Env, edition: Edition, guest: Guest, signature: string): Promise<string> {
  const json = edition.parts.join(signature);
  if (!guest.checkedOutAt) return json;
  const stay = await env.store.db
    .selectFrom('stays')
    .select('doorAccessAtCheckout')
    .where('id', '=', guest.stayId)
    .executeTakeFirst();
  const guidebook = JSON.parse(json) as Guidebook;
  const arrival = guidebook.arrival && { ...guidebook.arrival, doorAccess: stay?.doorAccessAtCheckout ?? '' };
  return JSON.stringify({ ...guidebook, arrival, checkedOutAt: guest.checkedOutAt });
}
