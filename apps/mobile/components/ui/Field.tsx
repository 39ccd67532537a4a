import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, corners, sizes, space, tones, typeScale } from '@/constants/tokens';
import { useLook } from './look';
import { Column, Inline } from './Stack';
import { Text } from './Text';

interface Labels {
  label: string;
  hint?: string;
  error?: string;
  /** Leaves the label to screen readers, where the field's place explains it. */
  hideLabel?: boolean;
}

/** A label above any control, with its hint or error below. */
export function Labelled({ label, hint, error, hideLabel, children }: Labels & { children: ReactNode }) {
  return (
    <Column gap="xs">
      {!hideLabel && <Text step="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" tone="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text step="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface FieldProps extends TextInputProps, Labels {
  /** For codes and passwords: the keyboard changes nothing. On iOS, no spell check also means no curly quotes. */
  exact?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const AS_TYPED = { autoCorrect: false, spellCheck: false, autoCapitalize: 'none', smartInsertDelete: false } as const;

export function Field({ label, hint, error, hideLabel, exact, trailing, style, ...input }: FieldProps) {
  const { font } = useLook();
  return (
    <Labelled label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <Inline gap="xs">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          {...(exact && AS_TYPED)}
          style={[styles.input, font(false), input.multiline && styles.lines, error ? styles.wrong : null, style]}
          {...input}
        />
        {trailing}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch + space.hair,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontSize: typeScale.reading.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.control,
  },
  // Phones grow a field with its text by themselves.
  lines: { minHeight: 92, textAlignVertical: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
  wrong: { borderColor: tones.bad.text },
});
