import { router, useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useSharedPlan } from '@/lib/hooks/plans';
import { PlanDays } from './PlanDays';

export function SharedPlan() {
  const query = useSharedPlan(useLocalSearchParams<{ token: string }>().token);
  const title = query.error ? undefined : query.data?.title;
  const gone = query.error && 'status' in query.error && query.error.status === 404 && query.error.message;
  return (
    <Screen title={title ?? 'Shared plan'} subtitle={title && 'Shared with you, read only'} back="/">
      {gone ? (
        <Empty
          icon="calendar-outline"
          title={gone}
          action={{ label: 'Enter another code', onPress: () => router.replace('/p') }}
        />
      ) : (
        <Loaded query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <Empty icon="calendar-outline" title="Nothing planned yet" />
            ) : (
              <PlanDays items={items} />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
