import { StyleSheet, View } from 'react-native';
import type { Place } from '@guestbook/domain/contract/places';
import type { PlaceCategory } from '@guestbook/domain/placeCategories';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLook } from '@/components/ui/look';
import { Photo } from '@/components/ui/Photo';
import { corners } from '@/constants/tokens';
import { mediaUrl } from '@/lib/hooks/uploads';

const icons: Record<PlaceCategory, IconName> = {
  restaurant: 'restaurant-outline',
  coffee: 'cafe-outline',
  attraction: 'binoculars-outline',
  beach: 'sunny-outline',
  shopping: 'bag-handle-outline',
  entertainment: 'musical-notes-outline',
  local_favorite: 'star-outline',
};

/** A place's photo as a small square, or its category's icon. */
export function PlacePhoto({ place: { photo, category } }: { place: Pick<Place, 'photo' | 'category'> }) {
  const { accent, tint } = useLook();
  if (photo) return <Photo uri={mediaUrl(photo, 320)} label="" color={photo.color} style={styles.square} />;
  return (
    <View style={[styles.square, styles.centered, { backgroundColor: tint }]}>
      <Icon name={icons[category]} size={24} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 48, height: 48, borderRadius: corners.control },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
