import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';

export function PasswordField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormField<Values, Parsed>>,
) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      exact
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide' : 'Show'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
