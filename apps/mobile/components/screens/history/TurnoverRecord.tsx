import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { byRoom, roomTitle } from '@guestbook/domain/rooms';
import { allows, missingWork } from '@guestbook/domain/turnoverRules';
import { Button } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { space } from '@/constants/tokens';
import { printTurnover } from '@/lib/hooks/reports';
import { useTurnover } from '@/lib/hooks/turnovers';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { byItem } from '../turnover/byItem';
import { RecordedTask, type TaskRecord } from './RecordedTask';
import { RecordSummary } from './RecordSummary';

/** Room titles and tasks in order, and the photos that belong to none of them. */
function linesOf(turnover: Turnover) {
  const [ticks, photos] = [byItem(turnover.ticks), byItem(turnover.media)];
  const checked = new Set(turnover.checkedItemIds);
  const over = !allows(turnover, 'change');
  const unpictured = new Set(missingWork(turnover).withoutPhoto.map(({ id }) => id));
  const listed = new Set<string | null>(turnover.items.map(({ id }) => id));
  const former = new Map(turnover.ticks.filter(({ itemId }) => !listed.has(itemId)).map((tick) => [tick.itemId, tick]));
  const formerTasks = [...former.values()].map(({ itemId, formerText }) => ({
    id: itemId,
    text: formerText ?? 'A task that was removed',
    section: 'From another version of the checklist',
    referencePhoto: null,
  }));

  function stateOf(id: string): TaskRecord['state'] {
    if (checked.has(id) || former.get(id)?.checked) return 'done';
    if (ticks.get(id)?.some((tick) => tick.late && tick.checked)) return 'late';
    return over ? 'skipped' : 'open';
  }

  const lines = byRoom([...turnover.items, ...formerTasks]).flatMap(({ room, items }) => [
    roomTitle(room),
    ...items.map((item): TaskRecord => ({
      ...item,
      state: stateOf(item.id),
      lacksPhoto: over && unpictured.has(item.id),
      ticks: ticks.get(item.id) ?? [],
      photos: photos.get(item.id) ?? [],
    })),
  ]);
  return { lines, others: turnover.media.filter(({ itemId }) => !listed.has(itemId) && !former.has(itemId ?? '')) };
}

function RecordList({ turnover }: { turnover: Turnover }) {
  const { lines, others } = useMemo(() => linesOf(turnover), [turnover]);
  return (
    <UnderHeader>
      <FlatList
        data={lines}
        keyExtractor={(line, index) => (typeof line === 'string' ? `room ${index}` : line.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text step="section" heading={2} style={styles.room}>
              {item}
            </Text>
          ) : (
            <RecordedTask {...item} />
          )
        }
        ListHeaderComponent={<RecordSummary turnover={turnover} photos={others} />}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
      />
    </UnderHeader>
  );
}

export function TurnoverRecord() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTurnover(id);
  const turnover = query.data;
  const name = usePropertyRow(turnover?.propertyId)?.name;
  const footer = turnover && (
    <Inline wrap>
      {!turnover.replacedAt && (
        <Button
          label="Open turnover"
          onPress={() => router.dismissTo(`/properties/${turnover.propertyId}/turnover`)}
          style={styles.button}
        />
      )}
      <Button
        kind="main"
        icon="print-outline"
        label="Print report"
        onPress={() => printTurnover(id).catch(toastError)}
        style={styles.button}
      />
    </Inline>
  );
  return (
    <Screen title="Turnover record" subtitle={name} back="/home" scroll={false} footer={footer}>
      <Loaded query={query}>{(loaded) => <RecordList turnover={loaded} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { paddingTop: space.xl },
  content: { paddingTop: space.lg, paddingBottom: space.xxl },
  button: { flexGrow: 1, minHeight: 48 },
});
