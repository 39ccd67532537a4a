import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { pinAt, type Pin } from '@guestbook/domain/pins';
import { corners } from '@/constants/tokens';

export interface MapProps {
  pins: (Pin & { id: string; title?: string })[];
  /** Where to look while there are no pins. */
  around?: Pin | null;
  /** Lets a tap on the map, or a drag of a pin, choose a spot. */
  onDrop?(pin: Pin): void;
}

/** Google's map crashes on Android without a key. */
export const hasMap = (): boolean => Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey === true;

const NEIGHBORHOOD_DEGREES = 0.02;

function span(values: number[], most: number) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, delta: Math.min(most, Math.max(NEIGHBORHOOD_DEGREES, (high - low) * 1.5)) };
}

function regionOf(pins: Pin[]): Region | undefined {
  if (pins.length === 0) return undefined;
  const lat = span(
    pins.map((pin) => pin.lat),
    170,
  );
  const lng = span(
    pins.map((pin) => pin.lng),
    350,
  );
  return { latitude: lat.middle, longitude: lng.middle, latitudeDelta: lat.delta, longitudeDelta: lng.delta };
}

/** It frames its pins when it mounts: give it a new `key` to frame them again. Show it only where `hasMap()`. */
export function PinMap({ pins, around, onDrop }: MapProps) {
  const drop =
    onDrop &&
    (({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
      onDrop(pinAt(coordinate.latitude, coordinate.longitude)));
  return (
    <View style={styles.frame}>
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(pins.length === 0 && around ? [around] : pins)}
        userInterfaceStyle="light"
        onPress={drop}
        // On Android a tap on a named shop or park arrives here instead.
        onPoiClick={drop}
      >
        {pins.map(({ id, lat, lng, title }) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            title={title}
            draggable={Boolean(drop)}
            onDragEnd={drop}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: corners.card, overflow: 'hidden' } });
