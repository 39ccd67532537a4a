import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { matching } from '@guestbook/domain/search/matching';
import { byUrgency, type UrgencyGroup } from '@guestbook/domain/urgency';
import type { TurnoverStatus } from '@guestbook/domain/vocabulary';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/Button';
import { SEARCH_FROM, SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useUser } from '@/lib/hooks/session';
import { useNow } from '@/lib/hooks/useNow';
import type { PropertyRow } from '@/lib/hooks/workspace';
import { SyncLine } from '../unsent/SyncLine';
import { PropertyCard } from './PropertyCard';
import { StatusCounts, statusOf } from './StatusCounts';

const COUNTS_FROM = 4;

const groupTitles: Record<UrgencyGroup, string> = {
  mine: 'Your jobs',
  attention: 'Needs attention',
  open: 'To clean',
  ready: 'Ready',
};

interface Props {
  properties: PropertyRow[];
  refresh(): Promise<unknown>;
  footer: ReactElement;
}

export function PropertyList({ properties, refresh, footer }: Props) {
  const [refreshing, setRefreshing] = useState(false);
  const userId = useUser().id;
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [only, setOnly] = useState<TurnoverStatus>();
  const search = useDeferredValue(typed);

  const rows = useMemo(() => {
    const found = matching(properties, search, ({ name, address, turnover }) => [name, address, turnover.assigneeName]);
    const groups = byUrgency(only ? found.filter((property) => statusOf(property) === only) : found, userId, now);
    const titled = groups.length > 1 || groups[0]?.group === 'mine';
    return groups.flatMap(({ group, jobs }) => (titled ? [group, ...jobs] : jobs));
  }, [properties, search, only, userId, now]);

  const showAll = () => {
    setTyped('');
    setOnly(undefined);
  };

  return (
    <FlatList<PropertyRow | UrgencyGroup>
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text step="section" heading={2} style={styles.title}>
            {groupTitles[item]}
          </Text>
        ) : (
          <PropertyCard property={item} now={now} />
        )
      }
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <SyncLine />
          {properties.length >= COUNTS_FROM && (
            <StatusCounts statuses={properties.map(statusOf)} only={only} onChange={setOnly} />
          )}
          {properties.length >= SEARCH_FROM && (
            <SearchField label="Search by name, address or cleaner" value={typed} onChange={setTyped} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <Empty
          icon="search-outline"
          title="No properties match"
          action={{ label: 'Show all', kind: 'outline', onPress: showAll }}
        />
      }
      ListFooterComponent={footer}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
      contentContainerStyle={styles.content}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  title: { paddingVertical: space.sm },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
