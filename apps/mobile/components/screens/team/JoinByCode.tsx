import { router } from 'expo-router';
import { acceptInput } from '@guestbook/domain/contract/team';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { checkInvitation } from '@/lib/hooks/team';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { SubmitButton } from '../account/SubmitButton';

export function JoinByCode() {
  const form = useSchemaForm({
    schema: acceptInput,
    initial: { inviteCode: '' },
    async save({ inviteCode }) {
      await checkInvitation(inviteCode);
      router.replace(`/join/${inviteCode}`);
    },
  });
  return (
    <Screen title="Join a team" back="/">
      <Text step="reading">Enter the code from the host&apos;s invitation, or paste its link.</Text>
      <FormField
        control={form.control}
        name="inviteCode"
        label="Invitation code"
        exact
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Continue" />
    </Screen>
  );
}
