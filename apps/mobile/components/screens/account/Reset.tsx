import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newPasswordInput, resetInput } from '@guestbook/domain/contract/accounts';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { toast } from '@/components/ui/Overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { finishReset, requestReset, useServerOptions } from '@/lib/hooks/account';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

const backToSignIn = { label: 'Back to sign in', kind: 'outline', onPress: () => goBack('/sign-in') } as const;

function AskForLink() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm({
    schema: resetInput,
    initial: { email: '' },
    save: (values) => requestReset(values).then(() => setSentTo(values.email)),
  });
  if (sentTo) {
    return (
      <Empty
        icon="mail-outline"
        title="Check your email"
        detail={`If ${sentTo} has an account, a link is on its way. It works once, for ${plural(limits.resetLinkMinutes, 'minute')}.`}
        action={backToSignIn}
      />
    );
  }
  return (
    <>
      <Text step="reading">Enter the email of your account to get a link that sets a new password.</Text>
      <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Send the link" />
    </>
  );
}

function Forgotten() {
  const noMail = (
    <Empty
      icon="key-outline"
      title="Ask for a reset link"
      detail="This server sends no email. Ask the person who runs it to make you a link that sets a new password."
      action={backToSignIn}
    />
  );
  return <Loaded query={useServerOptions()}>{({ sendsMail }) => (sendsMail ? <AskForLink /> : noMail)}</Loaded>;
}

function ChoosePassword({ token }: { token: string }) {
  const form = useSchemaForm({
    schema: newPasswordInput.omit({ token: true }),
    initial: { password: '' },
    async save({ password }) {
      await finishReset({ token, password });
      toast('Password changed');
      router.dismissTo('/home');
    },
  });
  return (
    <>
      <Text step="reading">Choose a new password. Your other devices will be signed out.</Text>
      <PasswordField control={form.control} name="password" label="New password" isNew onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Set password" />
      {form.failure && <Button kind="link" label="Ask for a new link" onPress={() => router.replace('/reset')} />}
    </>
  );
}

/** A reset link carries its token in the fragment. */
export function Reset() {
  const { '#': token } = useLocalSearchParams<{ '#'?: string }>();
  return (
    <Screen title="Reset your password" back="/sign-in">
      {token ? <ChoosePassword token={token} /> : <Forgotten />}
    </Screen>
  );
}
