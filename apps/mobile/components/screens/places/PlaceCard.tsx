import { StyleSheet } from 'react-native';
import type { GuestPlace } from '@guestbook/domain/contract/places';
import { placeCategoryLabels } from '@guestbook/domain/placeCategories';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { toastError } from '@/components/ui/Overlays';
import { Photo } from '@/components/ui/Photo';
import { Column, Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/tokens';
import { mapsUrl } from '@/lib/device/mapsUrl';
import { openUrl } from '@/lib/device/openUrl';
import { usePictureUri } from '@/lib/hooks/guidebook';
import { PlacePhoto } from './PlacePhoto';

interface Props {
  place: GuestPlace;
  /** One of the guest's plans already has it. */
  planned: boolean;
  onFavorite(favorite: boolean): void;
  onPlan(): void;
}

export function PlaceCard({ place, planned, onFavorite, onPlan }: Props) {
  const { name, category, address, note, photo, favorite } = place;
  const uri = usePictureUri(photo, 800);
  const link = mapsUrl(place);
  return (
    <Card style={styles.card}>
      {photo && <Photo uri={uri} label="" color={photo.color} style={styles.photo} />}
      <Inline gap="md">
        {!photo && <PlacePhoto place={place} />}
        <Column gap="hair" grow>
          <Text step="section" heading={2}>
            {name}
          </Text>
          <Text tone="secondary">{[placeCategoryLabels[category], address].filter(Boolean).join(' · ')}</Text>
        </Column>
        <Tap
          role="checkbox"
          aria-label={`Favorite ${name}`}
          aria-checked={favorite}
          onPress={() => onFavorite(!favorite)}
          style={styles.heart}
        >
          <Icon
            name={favorite ? 'heart' : 'heart-outline'}
            size={26}
            color={favorite ? tones.bad.text : colors.secondary}
          />
        </Tap>
      </Inline>
      {note ? <Text step="reading">{note}</Text> : null}
      <Inline wrap style={styles.actions}>
        <Button
          kind="link"
          icon={planned ? 'checkmark-circle' : 'add-circle-outline'}
          label={planned ? 'Planned' : 'Add to plan'}
          spoken={planned ? `Planned. Add ${name} again` : `Add to plan: ${name}`}
          onPress={onPlan}
        />
        {link && (
          <Button
            kind="link"
            icon="map-outline"
            label="Open in maps"
            spoken={`Open in maps: ${name}`}
            onPress={() => openUrl(link).catch(toastError)}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: space.xs },
  photo: { aspectRatio: 2, marginHorizontal: -space.md, marginTop: -space.md, marginBottom: space.xs },
  heart: { alignItems: 'center', alignSelf: 'flex-start', marginRight: -space.xs },
  actions: { columnGap: space.lg, rowGap: 0, marginLeft: -space.xs },
});
