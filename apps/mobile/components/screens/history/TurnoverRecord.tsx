import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { space } from '@/constants/tokens';
import { printTurnover } from '@/lib/hooks/reports';
import { useTurnover } from '@/lib/hooks/turnovers';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { RecordedTask } from './RecordedTask';
import { recordLines } from './recordLines';
import { RecordSummary } from './RecordSummary';

function RecordList({ turnover }: { turnover: Turnover }) {
  const { lines, others } = useMemo(() => recordLines(turnover), [turnover]);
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
