import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  analyticsPeriods,
  type Analytics as Figures,
  type AnalyticsPeriod,
} from '@guestbook/domain/contract/analytics';
import { plural } from '@guestbook/domain/words';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Choices';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useAnalytics } from '@/lib/hooks/properties';
import { useWorkspace } from '@/lib/hooks/workspace';
import { PropertyPicker } from '../home/PropertyPicker';
import { ViewsChart } from './ViewsChart';

const periods = analyticsPeriods.map((value) => ({ value, label: `${value} days` }));

const counts = [
  ['qrScans', 'QR scans'],
  ['codeOpens', 'Code opens'],
  ['uniqueStays', 'Unique stays'],
  ['messages', 'Messages'],
  ['favorites', 'Favorites'],
  ['checkouts', 'Checkouts'],
] as const;

function Report({ figures, withProperty }: { figures: Figures; withProperty: boolean }) {
  return (
    <>
      <Inline wrap style={styles.counts}>
        {counts.map(([field, label]) => (
          <Card key={field} style={styles.count}>
            <Column accessible role="group" aria-label={`${label}: ${figures[field]}`} gap="hair">
              <Text step="title">{figures[field].toLocaleString('en-US')}</Text>
              <Text step="caption" tone="secondary">
                {label}
              </Text>
            </Column>
          </Card>
        ))}
      </Inline>
      <Section title="Page views">
        <Card>
          <ViewsChart days={figures.pageViewsByDay} />
        </Card>
      </Section>
      {figures.topPages.length > 0 && (
        <Section title="Top pages">
          <Card rows>
            {figures.topPages.map(({ pageId, title, propertyName, views }) => (
              <Row
                key={pageId}
                title={title}
                detail={withProperty ? propertyName : undefined}
                trailing={<Text tone="secondary">{plural(views, 'view')}</Text>}
              />
            ))}
          </Card>
        </Section>
      )}
      <Text step="caption" tone="secondary">
        {`“Code opens” counts guests who followed a link or typed the code. A stay is one guest's device. A page counts once a day for each stay. Reading with no signal is not counted. Days are in ${figures.timeZone.replaceAll('_', ' ')} time.`}
      </Text>
    </>
  );
}

export function Analytics() {
  const propertyId = useLocalSearchParams<{ propertyId?: string }>().propertyId || undefined;
  const [days, setDays] = useState<AnalyticsPeriod>(7);
  const [picking, setPicking] = useState(false);
  const query = useAnalytics(days, propertyId);
  const own = useWorkspace().data?.filter(({ access }) => access.isOwner) ?? [];
  const name = propertyId ? own.find(({ id }) => id === propertyId)?.name : 'All properties';
  function pick(id: string) {
    setPicking(false);
    router.setParams({ propertyId: id });
  }
  return (
    <Screen
      title="Analytics"
      subtitle={name}
      back="/home"
      actions={
        own.length > 1 && (
          <IconButton icon="funnel-outline" label="Choose a property" onPress={() => setPicking(true)} />
        )
      }
    >
      <Column style={styles.periods}>
        <Chips label="Period" options={periods} value={days} onChange={setDays} />
      </Column>
      <Loaded query={query}>
        {(figures) => <Report figures={figures} withProperty={!propertyId && own.length > 1} />}
      </Loaded>
      {picking && (
        <Sheet
          title="Show analytics for"
          onClose={() => setPicking(false)}
          footer={propertyId && <Button label="Show all properties" onPress={() => pick('')} />}
        >
          <PropertyPicker properties={own} onPick={pick} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { marginVertical: -space.xs },
  counts: { alignItems: 'stretch' },
  count: { flexBasis: '30%', flexGrow: 1, minWidth: 'auto' },
});
