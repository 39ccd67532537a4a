import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import type { Analytics } from '@guestbook/domain/contract/analytics';
import { plural } from '@guestbook/domain/words';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';

const HEIGHT = 120;

const dayLabel = (day: string | undefined) => dayjs(day).format('MMM D');

/** A bar for each day. A week has room for each bar's number and weekday; longer periods name their ends and their peak. */
export function ViewsChart({ days }: { days: Analytics['pageViewsByDay'] }) {
  const peak = days.reduce((best, day) => (day.views > best.views ? day : best), { day: '', views: 0 });
  const total = days.reduce((sum, { views }) => sum + views, 0);
  if (total === 0) return <Text tone="secondary">No pages were viewed in this period.</Text>;
  const week = days.length <= 7;
  const spoken = days.filter(({ views }) => views > 0).map(({ day, views }) => `${dayLabel(day)}: ${views}`);
  const gap = week ? space.sm : days.length <= 30 ? space.hair : 1;
  return (
    <Column gap="sm">
      <Text tone="secondary">
        {`${plural(total, 'view')} in all. The busiest day was ${dayLabel(peak.day)}, with ${peak.views.toLocaleString('en-US')}.`}
      </Text>
      <View accessible role="img" aria-label={`Page views by day. ${spoken.join(', ')}`} style={[styles.bars, { gap }]}>
        {days.map(({ day, views }) => (
          <Column key={day} gap="hair" grow>
            {week && views > 0 && (
              <Text step="caption" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {views}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                views > 0 && { height: Math.max(3, (views / peak.views) * HEIGHT), backgroundColor: colors.link },
              ]}
            />
          </Column>
        ))}
      </View>
      <Inline aria-hidden style={styles.axis}>
        {(week ? days : [days[0], days.at(-1)]).map((one) => (
          <Text
            key={one?.day}
            step="caption"
            tone="secondary"
            center
            maxFontSizeMultiplier={1.2}
            style={week && styles.share}
          >
            {week ? dayjs(one?.day).format('ddd') : dayLabel(one?.day)}
          </Text>
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', minHeight: HEIGHT + space.xl },
  bar: { height: 2, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.line },
  axis: { justifyContent: 'space-between' },
  share: { flex: 1 },
});
