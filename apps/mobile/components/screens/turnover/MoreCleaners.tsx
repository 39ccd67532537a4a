import { router } from 'expo-router';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { Button } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Row } from '@/components/ui/Row';
import { useChangeMember, useMembers } from '@/lib/hooks/team';
import { hasExpired, nameOf } from '../team/memberStatus';

/** A larger team is managed from the Team screen. */
const MOST_OFFERED = 5;

function Elsewhere({ member, propertyId }: { member: TeamMember; propertyId: string }) {
  const { mutate, isPending } = useChangeMember(member.id);
  const add = () => mutate({ propertyIds: [...member.propertyIds, propertyId] }, { onError: toastError });
  return (
    <Row
      title={member.name}
      detail="Not on this property yet"
      controls={<Button label="Add" spoken={`Add ${member.name} to this property`} busy={isPending} onPress={add} />}
    />
  );
}

/** For a host with nobody to choose at a property: who is on the way, who could be added, and the way to invite. */
export function MoreCleaners({ propertyId, onLeave }: { propertyId: string; onLeave(): void }) {
  const cleaners = useMembers().data?.filter(({ canRunTurnovers }) => canRunTurnovers) ?? [];
  const isHere = ({ propertyIds }: TeamMember) => propertyIds.includes(propertyId);
  const invited = cleaners.filter((member) => member.status === 'invited' && isHere(member) && !hasExpired(member));
  const elsewhere = cleaners.filter((member) => member.status === 'active' && !isHere(member));

  function invite() {
    onLeave();
    router.push({ pathname: '/team/invite', params: { property: propertyId } });
  }

  return (
    <>
      {invited.slice(0, MOST_OFFERED).map((member) => (
        <Row key={member.id} title={nameOf(member)} detail="Invited. You can choose them once they join." />
      ))}
      {elsewhere.slice(0, MOST_OFFERED).map((member) => (
        <Elsewhere key={member.id} member={member} propertyId={propertyId} />
      ))}
      <Button kind="link" icon="person-add-outline" label="Invite a cleaner" onPress={invite} />
    </>
  );
}
