import { Platform } from 'react-native';
import { mapsLink, type Destination, type MapsSystem } from '@guestbook/domain/maps';

function system(): MapsSystem {
  const device = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  return /android/i.test(device) ? 'android' : /^ios$|iPhone|iPad|Macintosh/.test(device) ? 'apple' : 'other';
}

export const mapsUrl = (place: Destination) => mapsLink(place, system());
