import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { issueKindLabels, issueKinds, type IssueKind, type IssueStatus } from '@guestbook/domain/issueWords';
import { may } from '@guestbook/domain/permissions';
import { ADD_BUTTON_CLEARANCE, AddButton, Button } from '@/components/ui/Button';
import { Chips, SubTabs } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { colors, space } from '@/constants/tokens';
import { useIssueList } from '@/lib/hooks/issues';
import { useConnection } from '@/lib/hooks/session';
import { useWorkspace } from '@/lib/hooks/workspace';
import { PropertyPicker } from '../home/PropertyPicker';
import { MoreRows } from '../turnover/MoreRows';
import { SyncLine } from '../unsent/SyncLine';
import { IssueRow } from './IssueRow';

const statuses = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
] as const;
const kinds = [
  { value: undefined, label: 'All' },
  ...issueKinds.map((value) => ({ value, label: issueKindLabels[value] })),
];

const report = (propertyId: string) => router.push(`/properties/${propertyId}/report`);

/** The Issues tab, narrowed by `?propertyId=`; and, under a property's own address, that property's issues. */
export function Issues() {
  const params = useLocalSearchParams<{ id?: string; propertyId?: string }>();
  const propertyId = params.id ?? (params.propertyId || undefined);
  const [status, setStatus] = useState<IssueStatus>('open');
  const [kind, setKind] = useState<IssueKind>();
  const [picking, setPicking] = useState<'filter' | 'report'>();
  const query = useIssueList({ status, kind, propertyId });
  const online = useConnection((connection) => connection.online);

  const properties = useWorkspace().data ?? [];
  const property = properties.find(({ id }) => id === propertyId);
  const reportable = (property ? [property] : properties).filter(({ access }) => may(access, 'reportIssues'));
  const startReport = () =>
    reportable.length === 1 && reportable[0] ? report(reportable[0].id) : setPicking('report');
  const pick = (id: string) => {
    setPicking(undefined);
    if (picking === 'report') report(id);
    else router.setParams({ propertyId: id });
  };

  return (
    <Screen
      title="Issues"
      subtitle={params.id && property?.name}
      back={params.id ? '/home' : undefined}
      scroll={!query.data?.length}
      strip={
        <Column gap="xs" style={styles.filters}>
          <SubTabs label="Status" options={statuses} value={status} onChange={setStatus} />
          <Chips scroll label="Kind" options={kinds} value={kind} onChange={setKind} />
        </Column>
      }
      actions={
        !params.id &&
        (properties.length > 1 || propertyId) && (
          <Tap onPress={() => setPicking('filter')} style={styles.filter}>
            <Icon name="funnel-outline" color={colors.link} />
            <Text step="row" color={colors.link} numberOfLines={2}>
              {property?.name ?? 'All properties'}
            </Text>
          </Tap>
        )
      }
      floating={reportable.length > 0 && <AddButton label="Report an issue" onPress={startReport} />}
    >
      {!online && <SyncLine />}
      <Loaded query={query}>
        {(issues) =>
          issues.length === 0 ? (
            <Empty
              icon={status === 'open' ? 'checkmark-circle-outline' : 'construct-outline'}
              title={`No ${status} ${kind ? `${kind} ` : ''}issues`}
              detail={
                status === 'open'
                  ? 'Damage and maintenance reports from the team and from guests appear here.'
                  : undefined
              }
            />
          ) : (
            <UnderHeader>
              <FlatList
                data={issues}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <IssueRow issue={item} withProperty={!propertyId} />}
                ListFooterComponent={<MoreRows query={query} />}
                contentContainerStyle={styles.content}
                windowSize={7}
              />
            </UnderHeader>
          )
        }
      </Loaded>
      {picking && (
        <Sheet
          title={picking === 'report' ? 'Where is the issue?' : 'Show issues at'}
          onClose={() => setPicking(undefined)}
          footer={picking === 'filter' && propertyId && <Button label="Show all properties" onPress={() => pick('')} />}
        >
          <PropertyPicker properties={picking === 'report' ? reportable : properties} onPick={pick} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '50%', marginRight: space.sm },
  filters: { marginTop: -space.sm, paddingBottom: space.xs },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
