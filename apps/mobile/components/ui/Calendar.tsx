import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/tokens';
import { IconButton } from './Button';
import { useLook } from './look';
import { Inline } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

const DAY = 'YYYY-MM-DD';
const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** A month of days, as `YYYY-MM-DD`. It converts no time zones, which phones' engines get wrong at midnight. */
export default function Calendar({ value, onChange }: { value: string | null; onChange(day: string): void }) {
  const { main, onMain, accent } = useLook();
  const [month, setMonth] = useState(() => dayjs(value ?? undefined).startOf('month'));
  const today = dayjs().format(DAY);
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.date(index + 1));

  return (
    <View>
      <Inline>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => setMonth(month.subtract(1, 'month'))} />
        <Text step="row" center aria-live="polite" style={styles.fill}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonth(month.add(1, 'month'))} />
      </Inline>
      <View aria-hidden style={styles.grid}>
        {WEEK.map((weekday) => (
          <Text key={weekday} step="caption" tone="secondary" center maxFontSizeMultiplier={1.3} style={styles.cell}>
            {month.day(weekday).format('dd')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Days" style={styles.grid}>
        {WEEK.slice(0, month.day()).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map((date) => {
          const day = date.format(DAY);
          const on = day === value;
          return (
            <Tap
              key={day}
              role="radio"
              aria-label={date.format('dddd, MMMM D')}
              aria-checked={on}
              onPress={() => onChange(day)}
              style={[
                styles.cell,
                styles.day,
                day === today && { borderColor: accent },
                on && { backgroundColor: main },
              ]}
            >
              <Text step="reading" center color={on ? onMain : undefined} maxFontSizeMultiplier={1.3}>
                {date.date()}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never pushes Saturday onto the next line.
  cell: { width: '14.28%', minWidth: 0 },
  day: { borderRadius: corners.control, borderWidth: 1, borderColor: 'transparent' },
});
