import { passwordChangeInput } from '@guestbook/domain/contract/accounts';
import { toast } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { changePassword } from '@/lib/hooks/account';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { PasswordField } from '../account/PasswordField';
import { SubmitButton } from '../account/SubmitButton';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const form = useSchemaForm({
    schema: passwordChangeInput,
    initial: { currentPassword: '', password: '' },
    async save(values) {
      await changePassword(values);
      onClose();
      toast('Password changed');
    },
  });
  return (
    <Sheet title="Change password" onClose={onClose} footer={<SubmitButton form={form} label="Set password" />}>
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField control={form.control} name="password" label="New password" isNew onSubmitEditing={form.submit} />
      <Text tone="secondary">Your other devices will be signed out.</Text>
    </Sheet>
  );
}
