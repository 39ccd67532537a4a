import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** What screen readers say in place of the content. */
  spoken?: string;
  /** Centers the content on the line instead of aligning its tops. */
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A hairline row with content of its own, where `Row`'s title and detail are not enough. */
export function ListLine({ children, onPress, spoken, centered, style }: Props) {
  const Box = onPress ? Tap : View;
  return (
    <Box {...(onPress && { onPress })} aria-label={spoken} style={[styles.line, centered && styles.centered, style]}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  centered: { alignItems: 'center' },
});
