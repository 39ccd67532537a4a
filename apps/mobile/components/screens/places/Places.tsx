import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { GuestPlace } from '@guestbook/domain/contract/places';
import { pinOf } from '@guestbook/domain/pins';
import { placeCategories, placeCategoryLabels } from '@guestbook/domain/placeCategories';
import { Chips } from '@/components/ui/Choices';
import { Loaded } from '@/components/ui/Loaded';
import { toastError } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Empty } from '@/components/ui/States';
import { space } from '@/constants/tokens';
import { hasMap, PinMap } from '@/lib/device/map';
import { useGuestPlaces } from '@/lib/hooks/guestPlaces';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { usePlans } from '@/lib/hooks/plans';
import { GuestScreen } from '../guest/GuestScreen';
import { LoadedOnline } from '../guest/LoadedOnline';
import { AddToPlanSheet } from '../plans/AddToPlanSheet';
import { PlaceCard } from './PlaceCard';

const tabsFor = (places: GuestPlace[]) => [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favorites' },
  ...placeCategories
    .filter((category) => places.some((place) => place.category === category))
    .map((value) => ({ value, label: placeCategoryLabels[value] })),
];

const under = (tab: string, places: GuestPlace[]) =>
  places.filter(({ category, favorite }) => tab === 'all' || tab === category || (tab === 'favorites' && favorite));

function PlacesMap({ places }: { places: GuestPlace[] }) {
  const pins = places.flatMap((place) => {
    const pin = pinOf(place);
    return pin ? { ...pin, id: place.id, title: place.name } : [];
  });
  return pins.length > 0 && <PinMap pins={pins} />;
}

export function Places() {
  const { plan: fromPlan } = useLocalSearchParams<{ plan?: string }>();
  const { code } = useGuidebook();
  const places = useGuestPlaces();
  const plans = usePlans();
  const [tab, setTab] = useState('all');
  const [adding, setAdding] = useState<GuestPlace>();
  const close = () => setAdding(undefined);
  const planned = new Set(plans.data?.flatMap(({ items }) => items.map(({ placeId }) => placeId)));

  return (
    <GuestScreen
      title={fromPlan ? 'Add a place' : 'Places'}
      back={fromPlan ? `/g/${code}/plans/${fromPlan}` : undefined}
      scroll={false}
    >
      <LoadedOnline offline="Places need a connection" query={places}>
        {(all) =>
          all.length === 0 ? (
            <Empty
              icon="location-outline"
              title="Your host has not added places yet"
              action={{ label: 'Ask for a tip', kind: 'outline', onPress: () => router.replace(`/g/${code}/messages`) }}
            />
          ) : (
            <>
              <View style={styles.tabs}>
                <Chips label="Category" scroll options={tabsFor(all)} value={tab} onChange={setTab} />
              </View>
              <FlatList
                key={tab}
                data={under(tab, all)}
                windowSize={7}
                contentContainerStyle={styles.list}
                ListHeaderComponent={hasMap() ? <PlacesMap places={under(tab, all)} /> : null}
                ListEmptyComponent={
                  <Empty
                    icon="heart-outline"
                    title="No favorites yet"
                    detail="Tap the heart on a place to keep it here."
                  />
                }
                renderItem={({ item }) => (
                  <PlaceCard
                    place={item}
                    planned={planned.has(item.id)}
                    onFavorite={(favorite) => places.setFavorite({ id: item.id, favorite }).catch(toastError)}
                    onPlan={() => setAdding(item)}
                  />
                )}
              />
            </>
          )
        }
      </LoadedOnline>
      {adding &&
        (plans.data ? (
          <AddToPlanSheet place={adding} plans={plans.data} preferred={fromPlan} onClose={close} />
        ) : (
          <Sheet title={adding.name} onClose={close}>
            <Loaded query={plans}>{() => null}</Loaded>
          </Sheet>
        ))}
    </GuestScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginVertical: -space.xs, marginRight: -space.lg },
  list: { flexGrow: 1, gap: space.md, paddingBottom: space.xxl },
});
