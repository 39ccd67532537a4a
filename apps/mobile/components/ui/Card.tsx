import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, sizes, space } from '@/constants/tokens';
import { Column, Inline } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** For a card of rows, which bring their own padding. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, rows, style }: Props) {
  if (rows) {
    return (
      <View style={[styles.card, styles.rows, style]}>
        <View style={styles.hideLastLine}>{children}</View>
      </View>
    );
  }
  const Box = onPress ? Tap : View;
  return (
    <Box {...(onPress && { onPress })} style={[styles.card, style]}>
      {children}
    </Box>
  );
}

/** A titled part of a screen, with room for one small action beside the title. */
export function Section({ title, action, children }: { title: string; action?: ReactNode; children?: ReactNode }) {
  return (
    <Column gap="sm">
      <Inline style={[styles.heading, action ? styles.withAction : null]}>
        <Text step="section" heading={2}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  rows: { paddingVertical: 0, overflow: 'hidden' },
  hideLastLine: { marginBottom: -1 },
  heading: { justifyContent: 'space-between' },
  withAction: { minHeight: sizes.touch },
});
