import { Redirect, Stack, usePathname } from 'expo-router';
import { useState } from 'react';
import type { Session } from '@guestbook/domain/contract/accounts';
import { Loading } from '@/components/ui/States';
import { useAlerts } from '@/lib/hooks/alerts';
import { useFieldSync } from '@/lib/hooks/fieldSync';
import { useLive } from '@/lib/hooks/live';
import { UserContext, useSession } from '@/lib/hooks/session';
import { CameraRecovery } from '../turnover/CameraRecovery';
import { stackOptions } from './stackOptions';

/** Sign-in leads back here, unless this is the start, or Settings, where people sign out on purpose. */
function ToSignIn() {
  const [next] = useState(usePathname());
  const worthReturning = !['/', '/home', '/settings'].includes(next);
  return <Redirect href={{ pathname: '/sign-in', params: worthReturning ? { next } : {} }} />;
}

/** A component of its own, so that what it watches does not render the screens again. */
function Background({ session }: { session: Session }) {
  useLive(session.token);
  useFieldSync(session.user.id);
  useAlerts();
  return null;
}

export function StaffLayout() {
  const { known, session } = useSession();
  if (!known) return <Loading />;
  if (!session) return <ToSignIn />;
  return (
    <UserContext key={session.user.id} value={session.user}>
      <Stack screenOptions={stackOptions} />
      <Background session={session} />
      <CameraRecovery />
    </UserContext>
  );
}
