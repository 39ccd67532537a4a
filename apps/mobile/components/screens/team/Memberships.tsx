import { router } from 'expo-router';
import type { Membership } from '@guestbook/domain/contract/team';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { confirm, toast, toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useLeaveTeam, useMemberships } from '@/lib/hooks/team';
import { PlaceOnTeam } from './PlaceOnTeam';

function LeaveButton({ membership: { id, hostName } }: { membership: Membership }) {
  const leaving = useLeaveTeam();
  async function leave() {
    const question = {
      title: `Leave ${hostName}'s team?`,
      detail:
        'You lose access to their properties at once, and work there that this device has not sent yet can no longer be sent. To come back you need a new invitation.',
      action: 'Leave the team',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await leaving.mutateAsync(id);
    toast('You have left the team');
  }
  return (
    <Button
      kind="danger"
      label="Leave"
      spoken={`Leave ${hostName}'s team`}
      busy={leaving.isPending}
      onPress={() => leave().catch(toastError)}
    />
  );
}

export function Memberships() {
  const query = useMemberships();
  return (
    <Screen
      title="Teams I'm on"
      back="/settings"
      footer={<Button kind="main" label="Join a team" onPress={() => router.push('/join')} />}
    >
      <Loaded query={query}>
        {({ items: memberships }) =>
          memberships.length === 0 ? (
            <Empty
              icon="people-outline"
              title="You are not on a host's team"
              detail="Ask the host for an invitation, then enter or scan its code."
            />
          ) : (
            memberships.map((membership) => (
              <PlaceOnTeam
                key={membership.id}
                title={`${membership.hostName}'s team`}
                place={{ ...membership, propertyCount: membership.propertyIds.length }}
              >
                <LeaveButton membership={membership} />
              </PlaceOnTeam>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
