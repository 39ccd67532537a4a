import { StyleSheet, View } from 'react-native';
import { useLook } from '@/components/ui/look';
import { colors, corners } from '@/constants/tokens';

/** Hills and a sun in the host's color, in place of a cover. The nearest hill runs into the band below. */
export function Scenery() {
  const { main, accent, tint } = useLook();
  // A pale color would be lost against its own sky, so the far hills take its darker shade.
  const hill = { backgroundColor: accent };
  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: tint }]}>
      <View style={styles.sun} />
      <View style={[styles.peak, hill, { left: '14%', bottom: -150, opacity: 0.25 }]} />
      <View style={[styles.peak, hill, { left: '46%', bottom: -178, opacity: 0.35 }]} />
      <View style={[styles.hill, hill, { right: -190, bottom: -548, opacity: 0.55 }]} />
      <View style={[styles.hill, { left: -230, bottom: -562, backgroundColor: main }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, overflow: 'hidden' },
  sun: {
    position: 'absolute',
    left: '9%',
    bottom: 26,
    width: 48,
    height: 48,
    borderRadius: corners.round,
    backgroundColor: colors.card,
  },
  peak: { position: 'absolute', width: 210, height: 210, borderRadius: 18, transform: [{ rotate: '45deg' }] },
  hill: { position: 'absolute', width: 600, height: 600, borderRadius: 300, transform: [{ scaleX: 1.5 }] },
});
