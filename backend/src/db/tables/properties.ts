import type { Generated } from 'kysely';
import type { PermissionFlag } from '@guestbook/domain/permissions';
import type { Layout, ThemeFont } from '@guestbook/domain/vocabulary';
import type { Flag } from './columns';

export interface PropertyTables {
  properties: {
    id: string;
    ownerId: string;
    name: string;
    address: string;
    lat: number | null;
    lng: number | null;
    themeFont: ThemeFont;
    themeColor: string;
    layout: Layout;
    guestCode: string;
    codeVersion: number;
    /** Goes up with every change that a guest can see. */
    revision: Generated<number>;
    mediaBytes: Generated<number>;
    createdAt: string;
  };
  stays: {
    id: string;
    propertyId: string;
    deviceHash: string;
    codeVersion: number;
    openedAt: string;
    checkedOutAt: string | null;
    /** The door access at checkout; the stay sees no later change to it. */
    doorAccessAtCheckout: string | null;
  };
  members: Record<PermissionFlag, Flag> & {
    id: string;
    hostId: string;
    userId: string | null;
    /** Whom the host invited, until they join under their own name. */
    name: Generated<string>;
    role: string;
    status: 'invited' | 'active' | 'removed';
    inviteCode: string | null;
    inviteExpiresAt: string | null;
    createdAt: string;
  };
  assignments: { memberId: string; propertyId: string };
}
