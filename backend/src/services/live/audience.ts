import type { LiveEvent } from '@guestbook/domain/live';
import { may, type Access } from '@guestbook/domain/permissions';

/** Who is at the other end of a socket, as of its last check. */
export type Audience =
  | { kind: 'staff'; userId: string; access: Map<string, Access> }
  | { kind: 'guest'; propertyId: string; stayId: string };

/** The names under which a socket is indexed. */
export const channelsOf = (audience: Audience): string[] =>
  audience.kind === 'guest'
    ? [`stay ${audience.stayId}`, `guests ${audience.propertyId}`]
    : [`user ${audience.userId}`, ...[...audience.access.keys()].map((id) => `staff ${id}`)];

/** Where to look for the sockets that an event may concern. */
export function channelsFor({ topic, userId, propertyId, stayId }: LiveEvent): string[] {
  if (userId) return [`user ${userId}`];
  const guests = stayId ? [`stay ${stayId}`] : topic === 'property' ? [`guests ${propertyId}`] : [];
  return [`staff ${propertyId}`, ...guests];
}

export function hears(audience: Audience, { topic, userId, propertyId, stayId }: LiveEvent): boolean {
  if (audience.kind === 'guest') {
    if (userId) return false;
    return stayId ? stayId === audience.stayId : topic === 'property' && propertyId === audience.propertyId;
  }
  if (userId) return userId === audience.userId;
  const access = propertyId === undefined ? undefined : audience.access.get(propertyId);
  return access !== undefined && may(access, topic === 'message' ? 'viewMessages' : 'view');
}

/** Whether an event may have ended or changed this access. A guest's ends with a new code, which is a property event. */
export function unsettles(audience: Audience, event: LiveEvent): boolean {
  if (event.topic === 'access' && !event.userId) return true;
  return event.topic === (audience.kind === 'staff' ? 'access' : 'property') && hears(audience, event);
}
