import { Redirect, router, useLocalSearchParams, type Href } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/lib/hooks/session';
import { SignInForm } from './SignInForm';

/** Anyone can write `next` into a link, so it is followed only to a plain path of this app. */
const OWN_PATH = /^(\/[\w-]+)+$/;

export function SignIn() {
  const { session } = useSession();
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  const returning = OWN_PATH.test(next);
  if (session) return <Redirect href={returning ? (next as Href) : '/home'} />;
  return (
    <Screen title="Sign in" back="/">
      {returning && <Notice icon="lock-closed-outline" title="Sign in to carry on" />}
      <SignInForm action="Sign in" />
      <Button label="Create an account" onPress={() => router.replace('/sign-up')} />
    </Screen>
  );
}
