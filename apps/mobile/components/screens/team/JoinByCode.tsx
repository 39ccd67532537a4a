import { router } from 'expo-router';
import { isCode, normalizeCode } from '@guestbook/domain/codes';
import { acceptInput } from '@guestbook/domain/contract/team';
import { FormField } from '@/components/ui/FormField';
import { ScanButton } from '@/components/ui/ScanButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { serverUrl } from '@/lib/device/serverUrl';
import { checkInvitation } from '@/lib/hooks/team';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { SubmitButton } from '../account/SubmitButton';

/** Only this server's invitation links are opened; any other QR code goes nowhere. */
function openScanned(text: string): string | undefined {
  const code = normalizeCode(text);
  if (!isCode(code) || text.toLowerCase() !== `${serverUrl()}/join/${code}`.toLowerCase()) {
    return "That QR code isn't a team invitation.";
  }
  router.replace(`/join/${code}`);
}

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
      <ScanButton onScan={openScanned} />
    </Screen>
  );
}
