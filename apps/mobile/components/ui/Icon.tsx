import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '@/constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only. It holds its place while the icon font loads. */
export function Icon({ name, size = 20, color = colors.main }: { name: IconName; size?: number; color?: string }) {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} allowFontScaling={false} />
    </View>
  );
}
