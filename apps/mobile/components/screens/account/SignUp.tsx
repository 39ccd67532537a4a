import { Redirect, router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useServerOptions } from '@/lib/hooks/account';
import { useSession } from '@/lib/hooks/session';
import { SignUpForm } from './SignUpForm';

export function SignUp() {
  const { session } = useSession();
  const closed = useServerOptions().data?.needsInvitation;
  const enterCode = () => router.push('/join');
  if (session) return <Redirect href="/home" />;
  return (
    <Screen title="Create an account" back="/">
      {closed ? (
        <Empty
          icon="mail-outline"
          title="You need an invitation"
          detail="Open the link that the host sent you, or enter its code."
          action={{ label: 'Enter an invitation code', onPress: enterCode }}
        />
      ) : (
        <>
          <SignUpForm action="Create account" />
          <Button label="I have an invitation code" onPress={enterCode} />
        </>
      )}
      <Button kind="link" label="I already have an account" onPress={() => router.replace('/sign-in')} />
    </Screen>
  );
}
