import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLook } from '@/components/ui/look';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/constants/tokens';

interface Heading {
  icon: IconName;
  label: string;
}

/** The arrival card. It holds `Detail`s, with a line between each. */
export function Details({ header, children }: { header?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.card}>
      {header}
      <View style={styles.hideLastLine}>{children}</View>
    </View>
  );
}

export function Detail({ icon, label, children }: Heading & { children: ReactNode }) {
  return (
    <Column gap="xs" style={styles.detail}>
      <Label icon={icon} label={label} />
      {children}
    </Column>
  );
}

export function TextDetail({ text, lines, ...heading }: Heading & { text?: string; lines?: number }) {
  if (!text) return null;
  return (
    <Detail {...heading}>
      {/* Android does not shorten text that can be selected. */}
      <Text selectable={!lines} step="reading" numberOfLines={lines}>
        {text}
      </Text>
    </Detail>
  );
}

export function Label({ icon, label, chip }: Heading & { chip?: boolean }) {
  const { accent, tint } = useLook();
  return (
    <Inline style={chip && [styles.chip, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} color={accent} />
      <Text step="label" color={accent}>
        {label}
      </Text>
    </Inline>
  );
}

export const panel = {
  overflow: 'hidden',
  borderRadius: corners.sheet,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.card,
} as const;

const styles = StyleSheet.create({
  card: panel,
  hideLastLine: { marginBottom: -1 },
  detail: { marginHorizontal: space.lg, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  chip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corners.round },
});
