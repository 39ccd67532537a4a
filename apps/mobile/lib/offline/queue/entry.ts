import type { RequestOf, RouteKey } from '@guestbook/domain/contract';
import type { MediaTarget } from '@guestbook/domain/contract/media';
import type { Picked } from '@/lib/device/picker';

export const QUEUE_FORMAT = 1;

export const PHOTO_ROUTE = 'POST /media/expected';

type Write = { [K in RouteKey]: { route: K } & RequestOf<K> }[RouteKey];

export interface Described {
  /** What it is, in plain words. */
  label: string;
  /** What the person typed, so that they can copy it if it is refused. */
  text?: string;
  /** The property's name, which may be gone from the device by the time it is needed. */
  place?: string;
  /** `notice`: the server's state wins a conflict, and the person is told. `ignore`: tidying that may fail unseen. */
  onRefusal?: 'notice' | 'ignore';
  /** For work on a turnover that this device opened: the turnover before it, by which it is known once renamed. */
  follows?: string;
}

export type Change = Write & Described;

export interface Photos extends Pick<MediaTarget, 'ownerType' | 'ownerId' | 'itemId'> {
  picked: Picked[];
}

/**
 * - `uploading`: a photo that the server expects, whose file is still here.
 * - `delivered`: the server has it. It stays until the device has read that back, so that nothing flickers.
 * - `refused` keeps work that the server will not take; `conflict` is only a notice.
 */
export type EntryState = 'waiting' | 'uploading' | 'delivered' | 'refused' | 'conflict';

export type Entry = Change & {
  format: number;
  /** With `at`, its idempotency key. For a photo it is also the media's id. */
  id: string;
  /** Its place in the queue. No clock decides an order. */
  position: number;
  /** Order holds within a lane: a property, or a guest's stay. */
  lane: string;
  at: string;
  state: EntryState;
  reason?: string;
  /** For a photo: the entry of the record that it was added with. */
  partOf?: string;
  /** For a photo: the server expects its file. */
  announced?: true;
};

export type PhotoEntry = Entry & { route: typeof PHOTO_ROUTE };

export const isPhoto = (entry: Entry): entry is PhotoEntry => entry.route === PHOTO_ROUTE;

export const isUnsent = ({ state }: Entry) => state === 'waiting' || state === 'uploading';

export const queueFolder = (owner: string) => `queue/${owner}`;

export const photoPath = (owner: string, id: string) => `${queueFolder(owner)}/photos/${id}.jpg`;
