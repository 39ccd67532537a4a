import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Plan, PlanItem } from '@guestbook/domain/contract/plans';
import { Button, IconButton } from '@/components/ui/Button';
import { confirm, toastError } from '@/components/ui/Overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { space } from '@/constants/tokens';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { usePlans, usePlanWork } from '@/lib/hooks/plans';
import { LoadedOnline } from '../guest/LoadedOnline';
import { ItemSheet } from './ItemSheet';
import { PlanDays } from './PlanDays';
import { ShareSheet } from './ShareSheet';
import { TitleSheet } from './TitleSheet';

const swapped = ({ items }: Plan, one: PlanItem, other: PlanItem) =>
  items.map(({ id }) => (id === one.id ? other.id : id === other.id ? one.id : id));

export function PlanEditor() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const { code } = useGuidebook();
  const query = usePlans();
  const work = usePlanWork();
  const [open, setOpen] = useState<'rename' | 'share' | { item?: PlanItem }>();
  const close = () => setOpen(undefined);
  const plan = query.data?.find(({ id }) => id === planId);
  const allPlans = `/g/${code}/plans` as const;

  async function remove() {
    const detail = 'Its items go with it, and its link and code stop working.';
    if (!(await confirm({ title: 'Delete this plan?', detail, action: 'Delete', danger: true }))) return;
    work.run((plans) => plans.remove(planId).then(() => goBack(allPlans)), { onError: toastError });
  }

  function moveButton(way: 'up' | 'down', item: PlanItem, neighbor: PlanItem | undefined) {
    return (
      <IconButton
        icon={way === 'up' ? 'arrow-up' : 'arrow-down'}
        label={`Move ${item.label} ${way}`}
        disabled={!neighbor}
        onPress={() =>
          plan && neighbor && query.reorder({ planId, itemIds: swapped(plan, item, neighbor) }).catch(toastError)
        }
      />
    );
  }

  return (
    <Screen
      title={plan?.title ?? 'Plan'}
      subtitle={plan?.items.length ? 'Tap an item to change it' : undefined}
      back={allPlans}
      actions={
        plan && (
          <>
            <IconButton icon="create-outline" label="Rename plan" onPress={() => setOpen('rename')} />
            <IconButton icon="trash-outline" label="Delete plan" disabled={work.busy} onPress={remove} />
          </>
        )
      }
      footer={
        plan &&
        plan.items.length > 0 && (
          <Button kind="main" icon="share-outline" label="Share" onPress={() => setOpen('share')} />
        )
      }
    >
      <LoadedOnline offline="Plans need a connection" query={query}>
        {() =>
          !plan ? (
            <Empty
              icon="calendar-outline"
              title="This plan was deleted"
              action={{ label: 'See my plans', onPress: () => goBack(allPlans) }}
            />
          ) : plan.items.length === 0 ? (
            <Empty
              icon="calendar-outline"
              title="Nothing planned yet"
              detail="Add places that your host recommends, or anything of your own."
            />
          ) : (
            <PlanDays
              items={plan.items}
              onOpen={(item) => setOpen({ item })}
              controls={(item, before, after) =>
                (before ?? after) && (
                  <Inline gap="hair" style={styles.moves}>
                    {moveButton('up', item, before)}
                    {moveButton('down', item, after)}
                  </Inline>
                )
              }
            />
          )
        }
      </LoadedOnline>
      {plan && (
        <Inline wrap>
          <Button
            icon="location-outline"
            label="Add a place"
            onPress={() => router.push(`/g/${code}/places?plan=${planId}`)}
            style={styles.add}
          />
          <Button icon="add" label="Add your own" onPress={() => setOpen({})} style={styles.add} />
        </Inline>
      )}
      {plan && open === 'rename' && <TitleSheet plan={plan} onClose={close} />}
      {open === 'share' && <ShareSheet planId={planId} onClose={close} />}
      {plan && typeof open === 'object' && <ItemSheet plan={plan} item={open.item} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  moves: { marginRight: -space.sm },
  add: { flexGrow: 1, paddingHorizontal: space.sm },
});
