import type { ArrivalInfo } from '@guestbook/domain/contract/pages';
import type { PageType } from '@guestbook/domain/pageTypes';
import type { Flag } from './columns';

export interface PageTables {
  pages: {
    id: string;
    propertyId: string;
    type: PageType;
    title: string;
    position: number;
    visible: Flag;
    offline: Flag;
    /** Set until the page gets content, or the host shows or hides it. */
    awaitingContent: Flag;
    updatedAt: string;
    excerpt: string;
    bodyHtml: string;
    /** JSON of `Block[]`. */
    blocks: string;
  };
  /** One row a property. Whether guests get it is the Arrival page's `visible`. */
  arrivals: Omit<ArrivalInfo, 'emergencyContacts'> & {
    propertyId: string;
    /** JSON of `EmergencyContact[]`. */
    emergencyContacts: string;
  };
}
