import { router, useLocalSearchParams } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';
import type { PastTurnover } from '@guestbook/domain/contract/turnovers';
import { momentLabel } from '@guestbook/domain/times';
import { durationLabel, openingCause } from '@guestbook/domain/turnoverWords';
import { capitalized, plural } from '@guestbook/domain/words';
import { Icon } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { colors, space } from '@/constants/tokens';
import { useTurnoverHistory } from '@/lib/hooks/turnovers';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { MoreRows } from '../turnover/MoreRows';
import { Fact, StatusPills } from '../turnover/Standing';
import { lateWork } from './lateWork';

const joined = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

function HistoryRow({ turnover }: { turnover: PastTurnover }) {
  const { startedAt, submittedAt, items, checkedItemIds, media, noteEntries } = turnover;
  const when = momentLabel(submittedAt ?? startedAt ?? turnover.createdAt);
  const who = turnover.submittedByName ?? turnover.startedByName;
  const late = lateWork(turnover);
  const photos = media.filter(({ status }) => status !== 'failed').length;
  const counts = joined([
    startedAt && items.length && `${checkedItemIds.length} of ${plural(items.length, 'task')}`,
    photos && plural(photos, 'photo'),
    noteEntries.length && plural(noteEntries.length, 'note'),
  ]);
  return (
    <ListLine centered onPress={() => router.push(`/turnovers/${turnover.id}`)}>
      <Column grow gap="xs">
        <Inline wrap gap="xs">
          <Text step="row" style={styles.when}>
            {capitalized(when)}
          </Text>
          <StatusPills turnover={turnover} />
        </Inline>
        <Text>{who ? joined([who, durationLabel(startedAt, submittedAt)]) : openingCause(turnover)}</Text>
        {counts ? <Text tone="secondary">{counts}</Text> : null}
        {turnover.issueCount > 0 && (
          <Fact icon="construct-outline" tone="attention" text={`${plural(turnover.issueCount, 'issue')} reported`} />
        )}
        {late && <Text tone="secondary">{late}</Text>}
      </Column>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </ListLine>
  );
}

export function History() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTurnoverHistory(id);
  const name = usePropertyRow(id)?.name;
  return (
    <Screen title="History" subtitle={name} back={`/properties/${id}/turnover`} scroll={false}>
      <Loaded query={query}>
        {(turnovers) =>
          turnovers.some(({ startedAt }) => startedAt) ? (
            <UnderHeader>
              <FlatList
                data={turnovers}
                keyExtractor={(turnover) => turnover.id}
                renderItem={({ item }) => <HistoryRow turnover={item} />}
                ListFooterComponent={<MoreRows query={query} />}
              />
            </UnderHeader>
          ) : (
            <Empty
              icon="time-outline"
              title="No turnovers yet"
              detail="Each cleaning is kept here, with its ticks, photos and notes."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  when: { marginRight: space.xs },
});
