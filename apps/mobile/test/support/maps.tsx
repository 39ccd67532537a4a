import { View } from 'react-native';

/** The native map as plain views that keep their props, so that a test can read them and fire their events. */
export default function MapView(props) {
  return <View testID="map" {...props} />;
}

export function Marker(props) {
  return <View testID="marker" {...props} />;
}
