import { Redirect, router } from 'expo-router';
import { signInInput } from '@guestbook/domain/contract/accounts';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { signIn, useSession } from '@/lib/hooks/session';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { PasswordField } from './PasswordField';

export function SignIn() {
  const { session } = useSession();
  const form = useSchemaForm({ schema: signInInput, initial: { email: '', password: '' }, save: signIn });
  if (session) return <Redirect href="/home" />;
  return (
    <Screen title="Sign in" back="/">
      <FormField control={form.control} name="email" label="Email" exact inputMode="email" autoComplete="email" />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="bad" title={form.failure} />}
      <Button kind="main" label="Sign in" busy={form.saving} onPress={form.submit} />
      <Button kind="link" label="Create an account" onPress={() => router.replace('/sign-up')} />
    </Screen>
  );
}
