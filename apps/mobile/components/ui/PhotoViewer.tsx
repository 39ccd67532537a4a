import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/tokens';
import { Modal } from '@/lib/device/modal';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { Photo } from './Photo';
import { Inline } from './Stack';
import { Text } from './Text';

export interface ViewedPhoto {
  uri: string | undefined;
  caption?: string;
  /** Icon buttons for this photo, such as download. */
  actions?: ReactNode;
}

const ZOOM = 2.5;
const SWIPE_POINTS = 60;

/** Photos full screen, with swipe, arrows and zoom. Render it only while it is open. */
export function PhotoViewer({ photos, start, onClose }: { photos: ViewedPhoto[]; start: number; onClose(): void }) {
  const [wanted, setIndex] = useState(start);
  const [zoomed, setZoomed] = useState(false);
  const [touchX, setTouchX] = useState(0);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const index = Math.max(0, Math.min(wanted, photos.length - 1));
  const photo = photos[index];
  const place = `${index + 1} of ${photos.length}`;
  const image = (scale: number) => (
    <Photo
      key={index}
      uri={photo?.uri}
      label={photo?.caption ?? `Photo ${place}`}
      fit="contain"
      color={colors.stage}
      style={scale > 1 ? { width: width * scale, height: height * scale * 0.7 } : styles.fill}
    />
  );

  return (
    <Modal aria-label="Photo viewer" onRequestClose={onClose}>
      <View style={[styles.stage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Inline style={styles.bar}>
          <IconButton icon="close" label="Close" color={colors.onMain} onPress={onClose} />
          <Text step="label" color={colors.onMain} style={styles.fill}>
            {place}
          </Text>
          {photo?.actions}
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            color={colors.onMain}
            onPress={() => setZoomed(!zoomed)}
          />
        </Inline>
        {zoomed ? (
          <ScrollView style={styles.fill}>
            <ScrollView horizontal>{image(ZOOM)}</ScrollView>
          </ScrollView>
        ) : (
          <View
            style={styles.fill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => setTouchX(nativeEvent.pageX)}
            onResponderRelease={({ nativeEvent }) => {
              const moved = touchX - nativeEvent.pageX;
              if (Math.abs(moved) > SWIPE_POINTS) setIndex(index + Math.sign(moved));
            }}
          >
            {image(1)}
          </View>
        )}
        <Inline style={styles.bar}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color={colors.onMain}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text color={colors.onMain} center style={styles.fill}>
            {photo?.caption}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color={colors.onMain}
            disabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Inline>
      </View>
      <StatusBar style="light" />
      <Overlays />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage },
  fill: { flex: 1 },
  bar: { padding: space.sm },
});
