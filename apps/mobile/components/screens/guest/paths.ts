import type { GuidePage } from '@guestbook/domain/contract/guest';

/** A place in a guidebook, below its own address. */
export type GuestPath =
  '' | 'arrival' | `pages/${string}` | 'search' | 'settings' | 'places' | 'plans' | 'messages' | 'checkout';

export const pathOfPage = ({ id, type }: Pick<GuidePage, 'id' | 'type'>): GuestPath =>
  type === 'arrival' ? 'arrival' : `pages/${id}`;
