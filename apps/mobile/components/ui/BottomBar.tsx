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
              <View style={styles.icon}>
                <Icon name={icon} size={24} color={color} />
                <CountBadge count={count} style={styles.count} />
              </View>
              <Text
                step="caption"
                color={color}
                bold={current}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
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
  items: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', maxWidth: sizes.column },
  // Browsers enlarge text with no cap, so there a tab is never narrower than its label.
  item: { flex: 1, minWidth: 'auto', minHeight: sizes.bar, alignItems: 'center', gap: space.hair, padding: space.hair },
  // On phones a badge gets no wider than its parent, and "99+" would wrap.
  icon: { width: 40, alignItems: 'center' },
  count: { position: 'absolute', bottom: 10, left: 25 },
  label: { fontSize: 11, lineHeight: 14 },
});
