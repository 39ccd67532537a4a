import { deletionInput } from '@guestbook/domain/contract/accounts';
import { Icon, type IconName } from '@/components/ui/Icon';
import { toast } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { deleteAccount } from '@/lib/hooks/account';
import { useUser } from '@/lib/hooks/session';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { PasswordField } from '../account/PasswordField';
import { SubmitButton } from '../account/SubmitButton';

const consequences: [IconName, string][] = [
  [
    'home-outline',
    'Your properties are deleted, with their guidebooks, turnovers, issues, messages, photos and videos.',
  ],
  ['people-outline', 'Guest codes stop working and your team loses access.'],
  ['briefcase-outline', 'Work you did for other hosts stays with them, without your name.'],
  ['cloud-upload-outline', 'Work that this device has not sent yet is discarded.'],
];

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { id } = useUser();
  const form = useSchemaForm({
    schema: deletionInput,
    initial: { password: '' },
    async save({ password }) {
      await deleteAccount(id, password);
      toast('Your account has been deleted');
    },
  });
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={<SubmitButton form={form} kind="destroy" label="Delete for good" />}
    >
      <Column>
        <Text step="row">This happens at once and cannot be undone.</Text>
        {consequences.map(([icon, text]) => (
          <Inline key={icon} gap="md">
            <Icon name={icon} />
            <Text>{text}</Text>
          </Inline>
        ))}
      </Column>
      <PasswordField control={form.control} name="password" label="Password" />
    </Sheet>
  );
}
