import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { CheckRow, Row } from '@/components/ui/Row';
import { nameOf } from '../team/memberStatus';
import type { Cleaners } from './useCleaners';

interface Props {
  cleaners: Cleaners;
  usualId?: string | null;
  value: string | null;
  onChange(userId: string | null): void;
}

export function CleanerChoice({ cleaners, usualId, value, onChange }: Props) {
  // The sheet steps aside meanwhile, and comes back with what was chosen in it.
  const invite = () => router.push({ pathname: '/team/invite', params: { property: cleaners.propertyId } });
  return (
    <Loaded query={cleaners.people}>
      {(people) => (
        <View>
          <View role="radiogroup" aria-label="Cleaner">
            {[...people, { userId: null, name: 'Nobody yet', role: undefined }].map(({ userId, name, role }) => (
              <CheckRow
                key={userId}
                role="radio"
                title={name}
                detail={userId && userId === usualId ? `Usual cleaner · ${role}` : role}
                value={userId === value}
                onChange={() => onChange(userId)}
              />
            ))}
          </View>
          {cleaners.invited.map((member) => (
            <Row key={member.id} title={nameOf(member)} detail="Invited. You can choose them once they join." />
          ))}
          {cleaners.hasMore && <Button kind="link" label="See the whole team" onPress={() => router.push('/team')} />}
          {cleaners.isOwner && (
            <Button kind="link" icon="person-add-outline" label="Invite a cleaner" onPress={invite} />
          )}
        </View>
      )}
    </Loaded>
  );
}
