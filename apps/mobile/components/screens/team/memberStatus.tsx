import { View } from 'react-native';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/tokens';

export const hasExpired = ({ inviteExpiresAt }: TeamMember) =>
  inviteExpiresAt !== null && Date.parse(inviteExpiresAt) <= Date.now();

export const nameOf = ({ name }: TeamMember) => name || 'New member';

export function Status({ member, inHeader }: { member: TeamMember; inHeader?: boolean }) {
  const invited = hasExpired(member) ? (
    <Pill label="Expired" tone="attention" />
  ) : (
    <Pill label="Invited" tone="active" />
  );
  return (
    <View style={inHeader && { marginRight: space.sm }}>
      {member.status === 'active' ? <Pill label="Active" tone="good" /> : invited}
    </View>
  );
}
