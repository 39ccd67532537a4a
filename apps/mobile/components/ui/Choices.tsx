import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/constants/tokens';
import { useLook } from './look';
import { CountBadge } from './Pill';
import { Inline } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Pick one. The chips wrap, or with `scroll` stay on one line. */
export function Chips<Value>({ label, options, value, onChange, scroll }: Props<Value> & { scroll?: boolean }) {
  const { accent, tint } = useLook();
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={!scroll} style={styles.chips}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option.value)}
            style={scroll ? styles.short : styles.fit}
          >
            <View style={[styles.chip, on && { backgroundColor: tint, borderColor: accent }]}>
              <Text
                step="label"
                color={on ? colors.text : colors.secondaryOnFill}
                numberOfLines={scroll ? 1 : undefined}
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </Inline>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

/** Underlined sub-tabs, four at most. */
export function SubTabs<Value>({ label, options, value, onChange }: Props<Value>) {
  const { accent } = useLook();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="tab"
            aria-selected={on}
            aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
            onPress={() => onChange(option.value)}
            style={[styles.tab, on && { borderColor: accent }]}
          >
            <Text step="label" tone={on ? undefined : 'secondary'}>
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  fit: { maxWidth: '100%' },
  short: { maxWidth: 240 },
  strip: { flexGrow: 0, flexShrink: 0 },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -1, borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
