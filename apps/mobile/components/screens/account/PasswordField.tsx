import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { limits } from '@guestbook/domain/limits';
import { IconButton } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { sizes } from '@/constants/tokens';

/** `isNew` states the rule, and lets a password manager suggest one. */
export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...props
}: ComponentProps<typeof FormField<Values, Parsed>> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      exact
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${limits.passwordMinChars} characters.` : undefined}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide' : 'Show'}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      }
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingRight: sizes.touch }, eye: { position: 'absolute', right: 0 } });
