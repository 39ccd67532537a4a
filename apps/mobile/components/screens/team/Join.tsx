import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { normalizeCode } from '@guestbook/domain/codes';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/lib/hooks/session';
import { isOnTeamAlready, isUsedInvitation, useInvitation, useJoinTeam, whyDead } from '@/lib/hooks/team';
import { SignInForm } from '../account/SignInForm';
import { SignUpForm } from '../account/SignUpForm';
import { PlaceOnTeam } from './PlaceOnTeam';

/** Signing up claims the invitation by itself; signing in, or being signed in, is followed by a claim. */
function Acceptance({ code, hostName }: { code: string; hostName: string }) {
  const { session } = useSession();
  const [hasAccount, setHasAccount] = useState(false);
  const [email, setEmail] = useState('');
  const claim = useJoinTeam();

  function arrive() {
    toast(`You are on ${hostName}'s team`);
    router.dismissTo('/home');
  }
  const join = () => claim.mutate(code, { onSuccess: arrive, onError: (error) => isOnTeamAlready(error) && arrive() });

  if (session) {
    return (
      <>
        {claim.error && <Notice tone="bad" title={claim.error.message} />}
        <Button kind="main" label="Join the team" busy={claim.isPending} onPress={join} />
        <Text tone="secondary" center>
          You are signed in as {session.user.email}.
        </Text>
      </>
    );
  }
  return (
    <>
      {hasAccount ? (
        <SignInForm action="Sign in and join" email={email} onEmail={setEmail} onDone={join} />
      ) : (
        <SignUpForm
          action="Create account and join"
          inviteCode={code}
          email={email}
          onEmail={setEmail}
          onDone={(how) => (how === 'signedUp' ? arrive() : join())}
        />
      )}
      <Button
        kind="link"
        label={hasAccount ? 'Create an account' : 'I already have an account'}
        onPress={() => setHasAccount(!hasAccount)}
      />
    </>
  );
}

const TITLE = 'Join a team';
const anotherCode = { label: 'Enter another code', onPress: () => router.replace('/join') };
const signIn = { label: 'Sign in', onPress: () => router.replace('/sign-in') };

/** This link may be the only address that a member has for the app, so it also leads to their work. */
export function Join() {
  const code = normalizeCode(useLocalSearchParams<{ code: string }>().code);
  const { session } = useSession();
  const query = useInvitation(code);
  const dead = whyDead(query.error);
  if (query.error && isOnTeamAlready(query.error)) return <Redirect href="/home" />;
  if (!session && isUsedInvitation(query.error)) {
    return (
      <Screen title={TITLE} back="/">
        <Empty
          icon="mail-open-outline"
          title="This invitation has been used"
          detail="If you joined with it, sign in. Otherwise, ask the host for a new one."
          action={signIn}
        />
        <Button kind="link" {...anotherCode} />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} back="/">
      {dead ? (
        <Empty icon="mail-open-outline" title="This invitation can't be used" detail={dead} action={anotherCode} />
      ) : (
        <Loaded query={query}>
          {(invitation) => (
            <>
              <PlaceOnTeam title={`${invitation.hostName} invited you`} place={invitation} />
              <Acceptance code={code} hostName={invitation.hostName} />
            </>
          )}
        </Loaded>
      )}
      {session && !query.data && (
        <Button kind={dead ? 'link' : 'main'} label="See my properties" onPress={() => router.dismissTo('/home')} />
      )}
      {!session && dead && <Button kind="link" {...signIn} />}
    </Screen>
  );
}
