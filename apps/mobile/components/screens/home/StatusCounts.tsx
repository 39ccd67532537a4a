import { StyleSheet } from 'react-native';
import { turnoverStatuses, turnoverStatusLabels, type TurnoverStatus } from '@guestbook/domain/vocabulary';
import { Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, space, tones } from '@/constants/tokens';
import type { PropertyRow } from '@/lib/hooks/workspace';

const toneOf = { needs_cleaning: tones.attention, in_progress: tones.active, ready: tones.good };

/** A submit that is still on this device does not count as ready. */
export const statusOf = ({ turnover, submitUnsent }: PropertyRow) => (submitUnsent ? 'in_progress' : turnover.status);

interface Props {
  statuses: TurnoverStatus[];
  only: TurnoverStatus | undefined;
  onChange(only: TurnoverStatus | undefined): void;
}

/** How many properties stand where. A tap shows only those; another shows all again. */
export function StatusCounts({ statuses, only, onChange }: Props) {
  return (
    <Inline wrap role="group" aria-label="Show only" style={styles.row}>
      {turnoverStatuses.map((status) => {
        const count = statuses.filter((each) => each === status).length;
        const { text, fill } = toneOf[status];
        const on = status === only;
        return (
          <Tap
            key={status}
            role="checkbox"
            aria-checked={on}
            onPress={() => onChange(on ? undefined : status)}
            style={[styles.tile, on && { backgroundColor: fill, borderColor: text }]}
          >
            <Text step="title" color={count ? text : colors.secondaryOnFill}>
              {count.toLocaleString('en-US')}
            </Text>
            <Text step="caption" maxFontSizeMultiplier={1.5} color={colors.secondaryOnFill}>
              {turnoverStatusLabels[status]}
            </Text>
          </Tap>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    minWidth: 'auto',
    justifyContent: 'flex-start',
    paddingLeft: 10,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
