import { router } from 'expo-router';
import { signInInput } from '@guestbook/domain/contract/accounts';
import { Button } from '@/components/ui/Button';
import { signIn } from '@/lib/hooks/account';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EmailField, type SharedEmail } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

export function SignInForm({ action, email = '', onEmail, onDone }: SharedEmail & { action: string; onDone?(): void }) {
  const form = useSchemaForm({
    schema: signInInput,
    initial: { email, password: '' },
    save: (values) => signIn(values).then(onDone),
  });
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onChangeText={onEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={action} />
      <Button kind="link" label="I forgot my password" onPress={() => router.push('/reset')} />
    </>
  );
}
