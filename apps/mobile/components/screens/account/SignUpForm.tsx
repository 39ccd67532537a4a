import { signUpInput } from '@guestbook/domain/contract/accounts';
import { FormField } from '@/components/ui/FormField';
import { signUp } from '@/lib/hooks/session';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

export function SignUpForm({ action, inviteCode, onDone }: { action: string; inviteCode?: string; onDone?(): void }) {
  const form = useSchemaForm({
    schema: signUpInput,
    initial: { displayName: '', email: '', password: '' },
    save: (values) => signUp({ ...values, inviteCode }).then(onDone),
  });
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" label="Password" isNew onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={action} />
    </>
  );
}
