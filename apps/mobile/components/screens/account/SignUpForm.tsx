import { signUpInput } from '@guestbook/domain/contract/accounts';
import { useSignUp } from '@/lib/hooks/account';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EmailField, type SharedEmail } from './EmailField';
import { NameField } from './NameField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

interface Props extends SharedEmail {
  action: string;
  inviteCode?: string;
  /** After `signedIn`, the invitation may not have been claimed. */
  onDone?(how: 'signedUp' | 'signedIn'): void;
}

export function SignUpForm({ action, inviteCode, email = '', onEmail, onDone }: Props) {
  const signUp = useSignUp();
  const form = useSchemaForm({
    schema: signUpInput,
    initial: { displayName: '', email, password: '' },
    save: (values) => signUp({ ...values, inviteCode }).then(onDone),
  });
  return (
    <>
      <NameField control={form.control} name="displayName" onSubmitEditing={() => form.setFocus('email')} />
      <EmailField
        control={form.control}
        name="email"
        onChangeText={onEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" isNew onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={action} />
    </>
  );
}
