import { Redirect, router } from 'expo-router';
import { signUpInput } from '@guestbook/domain/contract/accounts';
import { limits } from '@guestbook/domain/limits';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { signUp, useSession } from '@/lib/hooks/session';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { PasswordField } from './PasswordField';

export function SignUp() {
  const { session } = useSession();
  const form = useSchemaForm({
    schema: signUpInput,
    initial: { displayName: '', email: '', password: '' },
    save: signUp,
  });
  if (session) return <Redirect href="/home" />;
  return (
    <Screen title="Create an account" back="/">
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField control={form.control} name="email" label="Email" exact inputMode="email" autoComplete="email" />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${limits.passwordMinChars} characters.`}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="bad" title={form.failure} />}
      <Button kind="main" label="Create account" busy={form.saving} onPress={form.submit} />
      <Button kind="link" label="I already have an account" onPress={() => router.replace('/sign-in')} />
    </Screen>
  );
}
