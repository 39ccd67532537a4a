import type { EventType } from '@guestbook/domain/contract/analytics';
import type { CheckoutSummary } from '@guestbook/domain/contract/checkouts';
import type { Message } from '@guestbook/domain/contract/messages';
import type { Place } from '@guestbook/domain/contract/places';
import type { Plan, PlanItem } from '@guestbook/domain/contract/plans';
import type { Flag } from './columns';

export interface GuestActivityTables {
  places: Omit<Place, 'photo' | 'photoKey'>;
  /** A heart taken back keeps its row, so that giving it again is not counted twice. */
  favorites: { stayId: string; placeId: string; kept: Flag; createdAt: string };
  itineraries: Omit<Plan, 'items'>;
  itineraryItems: PlanItem;

  /** One row for each stay that has messages; `id` is the stay's. */
  threads: {
    id: string;
    propertyId: string;
    length: number;
    unreadByStaff: number;
    unreadByGuest: number;
    lastMessageAt: string;
  };
  messages: Omit<Message, 'senderName' | 'media'> & { senderId: string | null };
  checkouts: Omit<CheckoutSummary, 'propertyName'> & {
    /** JSON: `{ id, text, checked }[]`. */
    tasks: string;
  };

  events: {
    id: string;
    propertyId: string;
    stayId: string | null;
    type: EventType;
    pageId: string | null;
    /** Of a page view: the day on the guest's calendar. */
    day: string | null;
    /** Of a page view: how many views the page had before it. */
    ordinal: number | null;
    /** Quarter hours since 1970. Every time zone's days begin on one. */
    quarter: number;
    at: string;
  };
  /** The events of all of a host's properties, added up. */
  hostTallies: { hostId: string; type: EventType; quarter: number; total: number };
  /** Every view that a page has had. */
  pageTallies: { pageId: string; propertyId: string; total: number };
  /** When each stay last did something. */
  visits: { stayId: string | null; propertyId: string; lastQuarter: number };
}
