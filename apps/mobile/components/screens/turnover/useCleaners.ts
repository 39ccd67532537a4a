import type { TeamMember } from '@guestbook/domain/contract/team';
import type { PropertySummary } from '@guestbook/domain/contract/workspace';
import { useMembers } from '@/lib/hooks/team';
import { useAssignable } from '@/lib/hooks/turnovers';
import { hasExpired } from '../team/memberStatus';

/** A larger team is managed from the Team screen. */
const MOST_OFFERED = 5;
const OUTSIDER = 'Not on this property yet. Choosing them adds them to it when you save.';

/** Who can be given a property's turnovers. Its host can also choose from the rest of the team. */
export function useCleaners({ id, access: { isOwner } }: Pick<PropertySummary, 'id' | 'access'>) {
  const { data: staff, error, refetch } = useAssignable(id);
  const { data: members = [] } = useMembers(isOwner);
  const team = isOwner ? members.filter(({ canRunTurnovers }) => canRunTurnovers) : [];
  const isHere = ({ propertyIds }: TeamMember) => propertyIds.includes(id);
  const outsiders = team.filter((member) => !isHere(member) && !staff?.some(({ userId }) => userId === member.userId));
  const offered = outsiders.flatMap(({ userId, name }) => (userId ? { userId, name, role: OUTSIDER } : []));

  return {
    propertyId: id,
    isOwner,
    people: { data: staff && [...staff, ...offered.slice(0, MOST_OFFERED)], error, refetch },
    outsiders,
    hasMore: offered.length > MOST_OFFERED,
    invited: team
      .filter((member) => member.status === 'invited' && isHere(member) && !hasExpired(member))
      .slice(0, MOST_OFFERED),
  };
}

export type Cleaners = ReturnType<typeof useCleaners>;
