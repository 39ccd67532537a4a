import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import { randomToken, sha256 } from '../../core/secrets';
import { columnOf } from '../../db/byId';
import type { Env, Guest } from '../context';
import { showPicture } from '../media/views';
import { buildGuidebook } from './guidebook';

const compressors = {
  br: (json: Buffer) => promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (json: Buffer) => promisify(gzip)(json),
};
export type Encoding = keyof typeof compressors;

/** One revision of a guidebook as JSON. */
export interface Edition {
  /** With an empty signature in each picture's URL, and so the same for every reader. */
  unsigned: Buffer;
  /** The same bytes, cut at each place where a reader's signature goes. */
  parts: Buffer[];
  compressed: Partial<Record<Encoding, Promise<Buffer>>>;
  digest: string;
}

type Revision = Pick<Guest, 'propertyId' | 'guestCode' | 'revision'>;

const CACHE_BYTES = 16_000_000;
const SIGNATURE_SLOT = randomToken();
const caches = new WeakMap<Env, LRUCache<string, Edition>>();

function editionFrom(json: string): Edition {
  const texts = json.split(SIGNATURE_SLOT);
  const unsigned = Buffer.from(texts.join(''));
  let end = 0;
  const parts = texts.map((text) => unsigned.subarray(end, (end += Buffer.byteLength(text))));
  return { unsigned, parts, compressed: {}, digest: sha256(unsigned).slice(0, 22) };
}

/** Call it outside a write, so that only committed content is kept. */
export async function editionOf(env: Env, { propertyId, guestCode, revision }: Revision): Promise<Edition> {
  let cache = caches.get(env);
  if (!cache) {
    // With room for its compressed forms.
    const sizeCalculation = ({ unsigned }: Edition) => 2 * unsigned.length;
    caches.set(env, (cache = new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation })));
  }
  // A deleted property's id can be used again; its random code cannot.
  const key = `${propertyId} ${guestCode} ${revision}`;
  let edition = cache.get(key);
  if (!edition) {
    const guidebook = await buildGuidebook(env.store.db, propertyId, (row) =>
      showPicture(row, env.publicUrl, SIGNATURE_SLOT),
    );
    cache.set(key, (edition = editionFrom(JSON.stringify(guidebook))));
  }
  return edition;
}

export const etagOf = ({ digest }: Edition, { checkedOutAt }: Guest) => `W/"${digest}${checkedOutAt ? '-out' : ''}"`;

/** With no stay there is no signature, so its pictures cannot be fetched. */
export const unsignedGuidebook = ({ unsigned }: Edition) => JSON.parse(unsigned.toString()) as Guidebook;

export const compressedOnce = ({ compressed, unsigned }: Edition, encoding: Encoding) =>
  (compressed[encoding] ??= compressors[encoding](unsigned));

function signed({ parts, unsigned }: Edition, signature: string): Buffer {
  if (!signature || parts.length === 1) return unsigned;
  const between = Buffer.from(signature);
  return Buffer.concat(parts.flatMap((part, index) => (index ? [between, part] : [part])));
}

/** The guidebook as JSON for one stay. After checkout, the door access stays as it was then. */
export async function guidebookJson(env: Env, edition: Edition, guest: Guest, signature: string): Promise<Buffer> {
  const json = signed(edition, signature);
  if (!guest.checkedOutAt) return json;
  const doorAccess = (await columnOf(env.store.db, 'stays', guest.stayId, 'doorAccessAtCheckout')) ?? '';
  const guidebook = JSON.parse(json.toString()) as Guidebook;
  const arrival = guidebook.arrival && { ...guidebook.arrival, doorAccess };
  return Buffer.from(JSON.stringify({ ...guidebook, arrival, checkedOutAt: guest.checkedOutAt }));
}
