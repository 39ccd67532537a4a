import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loaded } from '@/components/ui/States';
import { useSharedPlan } from '@/lib/hooks/plans';
import { PlanDays } from './PlanDays';

export function SharedPlan() {
  const query = useSharedPlan(useLocalSearchParams<{ token: string }>().token);
  const title = query.error ? undefined : query.data?.title;
  return (
    <Screen
      title={title ?? 'Shared plan'}
      subtitle={title && 'Shared with you, read only'}
      back="/"
      footer={query.error && <Button label="Enter another code" onPress={() => router.replace('/p')} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="calendar-outline" title="Nothing planned yet" />
          ) : (
            <PlanDays items={items} />
          )
        }
      </Loaded>
    </Screen>
  );
}
