import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, space, tones, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The only way a status is shown. */
export function Pill({ label, tone = 'plain', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, fill, line } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: line }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text step="caption" bold color={text}>
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers: put the count in the label of whatever carries it. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.count, style]}>
      <Text step="caption" bold color={colors.onMain} maxFontSizeMultiplier={1.3} style={styles.digits}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corners.sheet,
    borderWidth: 1,
  },
  digits: { fontSize: 11, lineHeight: 12 },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: tones.bad.text,
  },
});
