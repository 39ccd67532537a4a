import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, tones, typeScale, type Tone, type TypeStep } from '@/constants/tokens';
import { useLook } from './look';

interface Props extends TextProps {
  step?: TypeStep;
  tone?: Tone | 'secondary';
  color?: string;
  bold?: boolean;
  center?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ step = 'body', tone, color, bold, center, heading, style, ...rest }: Props) {
  const { font } = useLook();
  const ink = color ?? (tone === 'secondary' ? colors.secondary : tone ? tones[tone].text : colors.text);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        steps[step],
        styles.text,
        bold && styles.bold,
        center && styles.center,
        { color: ink },
        font(bold ?? Number(typeScale[step].fontWeight) >= 600),
        style,
      ]}
      {...rest}
    />
  );
}

const steps = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
