import { router, useLocalSearchParams } from 'expo-router';
import { SectionList, StyleSheet } from 'react-native';
import type { Place } from '@guestbook/domain/contract/places';
import { placeCategories, placeCategoryLabels } from '@guestbook/domain/placeCategories';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { usePlaces } from '@/lib/hooks/places';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { useUploads } from '@/lib/hooks/uploads';
import { PlacePhoto } from './PlacePhoto';

function PlaceRow({ place }: { place: Place }) {
  const { id, propertyId, name, address, lat } = place;
  const [upload] = useUploads({ ownerType: 'place', ownerId: id });
  const sending = upload && (upload.failure ? 'The photo was not sent. Open to try again.' : 'Sending the photo');
  return (
    <Row
      leading={<PlacePhoto place={place} />}
      title={name}
      detail={sending ?? (address || (lat === null ? 'No address or pin' : 'Pinned on the map'))}
      onPress={() => router.push(`/properties/${propertyId}/places/${id}`)}
    />
  );
}

const byCategory = (places: Place[]) =>
  placeCategories
    .map((key) => ({ key, data: places.filter(({ category }) => category === key) }))
    .filter(({ data }) => data.length > 0);

export function LocalGuide() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlaces(id);
  const add = { label: 'Add a place', onPress: () => router.push(`/properties/${id}/places/new`) };
  return (
    <Screen
      title="Local guide"
      subtitle={usePropertyRow(id)?.name}
      back={`/properties/${id}`}
      scroll={false}
      floating={Boolean(query.data?.length) && <AddButton {...add} />}
    >
      <Loaded query={query}>
        {(places) =>
          places.length === 0 ? (
            <Empty
              icon="location-outline"
              title="Share your favorite spots"
              detail="Guests can save them and plan their days around them."
              action={add}
            />
          ) : (
            <SectionList
              sections={byCategory(places)}
              stickySectionHeadersEnabled={false}
              initialNumToRender={24}
              renderSectionHeader={({ section }) => (
                <Text step="section" heading={2} style={styles.heading}>
                  {placeCategoryLabels[section.key]}
                </Text>
              )}
              renderItem={({ item }) => <PlaceRow place={item} />}
              style={styles.list}
              contentContainerStyle={styles.content}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -space.md },
  heading: { paddingTop: space.xl },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
