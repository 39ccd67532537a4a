import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { toastError } from '@/components/ui/Overlays';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useFreshProfile } from '@/lib/hooks/account';
import { useUser } from '@/lib/hooks/session';
import { useWorkspace } from '@/lib/hooks/workspace';
import { Avatar } from '../team/Avatar';
import { useSignOut } from '../unsent/useSignOut';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

export function Settings() {
  const { displayName, email } = useUser();
  useFreshProfile();
  const isHost = useWorkspace().data?.some(({ access }) => access.isOwner);
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'profile' | 'password' | 'delete'>();
  const close = () => setSheet(undefined);

  return (
    <Screen title="Settings">
      <Card rows>
        <Row
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          detail={email}
          onPress={() => setSheet('profile')}
        />
        <Row icon="key-outline" title="Change password" onPress={() => setSheet('password')} />
        <Row
          icon="notifications-outline"
          title="Notifications"
          onPress={() => router.push('/settings/notifications')}
        />
      </Card>
      <Card rows>
        {isHost && <Row icon="bar-chart-outline" title="Analytics" onPress={() => router.push('/analytics')} />}
        <Row icon="cloud-upload-outline" title="Unsent work" onPress={() => router.push('/unsent')} />
        <Row icon="people-outline" title="Teams I'm on" onPress={() => router.push('/settings/teams')} />
        <Row icon="qr-code-outline" title="Join a team" onPress={() => router.push('/join')} />
        <Row icon="book-outline" title="Open a guidebook" onPress={() => router.push('/code')} />
      </Card>
      <Button icon="log-out-outline" label="Sign out" onPress={() => signOut().catch(toastError)} />
      <Button kind="danger" label="Delete account" onPress={() => setSheet('delete')} />
      {sheet === 'profile' && <ProfileSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
