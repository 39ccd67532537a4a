import { router } from 'expo-router';
import { useState } from 'react';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { Button } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Row } from '@/components/ui/Row';
import { useChangeMember, useMembers } from '@/lib/hooks/team';
import { hasExpired, nameOf } from '../team/memberStatus';

/** A larger team is managed from the Team screen. */
const MOST_OFFERED = 5;

interface Props {
  propertyId: string;
  /** There is a cleaner to choose already, so this starts as one link. */
  folded: boolean;
  onAdded(userId: string | null): void;
}

function Elsewhere({ member, propertyId, onAdded }: Omit<Props, 'folded'> & { member: TeamMember }) {
  const { mutateAsync, isPending } = useChangeMember(member.id);
  const add = () =>
    mutateAsync({ propertyIds: [...member.propertyIds, propertyId] }).then(({ userId }) => onAdded(userId), toastError);
  return (
    <Row
      title={member.name}
      detail="Not on this property yet"
      controls={<Button label="Add" spoken={`Add ${member.name} to this property`} busy={isPending} onPress={add} />}
    />
  );
}

/** For a host whose cleaner is not among the choices: who is on the way, who could be added, and the way to invite. */
export function MoreCleaners({ folded, ...props }: Props) {
  const { propertyId } = props;
  const [asked, setAsked] = useState(false);
  const cleaners = useMembers().data?.filter(({ canRunTurnovers }) => canRunTurnovers) ?? [];
  if (folded && !asked) return <Button kind="link" label="Someone else" onPress={() => setAsked(true)} />;

  const isHere = ({ propertyIds }: TeamMember) => propertyIds.includes(propertyId);
  const invited = cleaners.filter((member) => member.status === 'invited' && isHere(member) && !hasExpired(member));
  const elsewhere = cleaners.filter((member) => member.status === 'active' && !isHere(member));
  // The sheet steps aside meanwhile, and comes back with what was chosen in it.
  const invite = () => router.push({ pathname: '/team/invite', params: { property: propertyId } });

  return (
    <>
      {invited.slice(0, MOST_OFFERED).map((member) => (
        <Row key={member.id} title={nameOf(member)} detail="Invited. You can choose them once they join." />
      ))}
      {elsewhere.slice(0, MOST_OFFERED).map((member) => (
        <Elsewhere key={member.id} member={member} {...props} />
      ))}
      {elsewhere.length > MOST_OFFERED && (
        <Button kind="link" label="See the whole team" onPress={() => router.push('/team')} />
      )}
      <Button kind="link" icon="person-add-outline" label="Invite a cleaner" onPress={invite} />
    </>
  );
}
