import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { may } from '@guestbook/domain/permissions';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { Column, Inline } from '@/components/ui/Stack';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/tokens';
import { useNow } from '@/lib/hooks/useNow';
import { usePropertyWork } from '@/lib/hooks/workspace';
import { AssignSheet } from './AssignSheet';
import { ConfirmOrder } from './ConfirmOrder';
import { ResetSheet } from './ResetSheet';
import { StatusPills, TaskProgress, WhoAndWhen } from './Standing';
import { TurnoverMenu, type MenuSheet } from './TurnoverMenu';
import { UsualCleanerSheet } from './UsualCleanerSheet';

/** A property's current turnover and everything that leads from it, for the property's own screen. */
export function TurnoverCard({ propertyId }: { propertyId: string }) {
  const query = usePropertyWork(propertyId);
  const now = useNow();
  const [sheet, setSheet] = useState<MenuSheet>();
  const close = () => setSheet(undefined);
  return (
    <Loaded query={query}>
      {(work) => {
        const { turnover, summary } = work;
        return (
          <Column gap="sm">
            <Card onPress={() => router.push(`/properties/${propertyId}/turnover`)}>
              <Inline wrap gap="xs">
                <StatusPills turnover={turnover} unsent={work.submitUnsent} />
                <Inline style={styles.link}>
                  <Text step="label" color={colors.link}>
                    Open turnover
                  </Text>
                  <Icon name="chevron-forward" size={18} color={colors.link} />
                </Inline>
              </Inline>
              <WhoAndWhen turnover={turnover} now={now} />
              {turnover.startedAt && <TaskProgress done={turnover.checkedItemIds.length} of={turnover.items.length} />}
            </Card>
            {!work.submitUnsent && (
              <ConfirmOrder turnover={turnover} mayDecide={may(summary.access, 'manageTurnovers')} />
            )}
            <Card rows>
              <TurnoverMenu work={work} onSheet={setSheet} />
            </Card>
            {sheet === 'assign' && <AssignSheet work={work} onClose={close} />}
            {sheet === 'usual' && <UsualCleanerSheet work={work} onClose={close} />}
            {sheet === 'reset' && <ResetSheet turnoverId={turnover.id} onClose={close} />}
          </Column>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({ link: { marginLeft: 'auto' } });
