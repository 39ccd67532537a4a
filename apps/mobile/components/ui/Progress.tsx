import { StyleSheet, View } from 'react-native';
import { colors, corners } from '@/constants/tokens';
import { useLook } from './look';

export function Progress({ done, of, label, color }: { done: number; of: number; label: string; color?: string }) {
  const { accent } = useLook();
  const percent = of > 0 ? Math.min(100, Math.round((done / of) * 100)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color ?? accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: corners.round, backgroundColor: colors.line },
});
