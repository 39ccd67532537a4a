import { useWatch } from 'react-hook-form';
import { profileInput } from '@guestbook/domain/contract/accounts';
import { toast } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { changeProfile } from '@/lib/hooks/account';
import { useUser } from '@/lib/hooks/session';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EmailField } from '../account/EmailField';
import { NameField } from '../account/NameField';
import { PasswordField } from '../account/PasswordField';
import { SubmitButton } from '../account/SubmitButton';

export function ProfileSheet({ onClose }: { onClose(): void }) {
  const { displayName, email } = useUser();
  const form = useSchemaForm({
    schema: profileInput,
    initial: { displayName, email, password: '' },
    async save(values) {
      await changeProfile(values);
      onClose();
      toast('Saved');
    },
  });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  return (
    <Sheet title="Your profile" onClose={onClose} footer={<SubmitButton form={form} label="Save" />}>
      <NameField control={form.control} name="displayName" />
      <EmailField control={form.control} name="email" />
      {typedEmail !== email && (
        <PasswordField control={form.control} name="password" label="Password" hint="Needed to change your email." />
      )}
    </Sheet>
  );
}
