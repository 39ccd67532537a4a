import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { useLook } from './look';
import { CountBadge } from './Pill';
import { Tap } from './Tap';
import { Text } from './Text';

export interface BarItem {
  label: string;
  icon: IconName;
  count?: number;
  current: boolean;
  onPress(): void;
}

/** Five items at most. */
export function BottomBar({ items }: { items: BarItem[] }) {
  const { accent } = useLook();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.items}>
        {items.map(({ label, icon, count = 0, current, onPress }) => {
          const color = current ? accent : colors.secondary;
          return (
            <Tap
              key={label}
              role="tab"
              aria-selected={current}
              aria-label={count ? `${label}, ${count} new` : label}
              onPress={onPress}
              style={styles.item}
            >
              <View>
                <Icon name={icon} size={24} color={color} />
                <CountBadge count={count} style={styles.count} />
              </View>
              <Text step="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  items: { flexDirection: 'row', width: '100%', maxWidth: sizes.column },
  item: { flex: 1, minHeight: sizes.bar, alignItems: 'center', gap: space.hair },
  count: { position: 'absolute', top: -space.xs, left: 15 },
  label: { fontSize: 11 },
});
