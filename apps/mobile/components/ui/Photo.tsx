import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { colors } from '@/constants/tokens';

interface Props {
  /** Until this is known, the placeholder color holds the place. */
  uri: string | undefined;
  /** Empty when the picture only decorates. */
  label: string;
  color?: string | null;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
}

/** Nothing is cached on disk here: what stays on a device is decided in lib/offline. */
export function Photo({ uri, label, color, fit = 'cover', style }: Props) {
  return (
    <Image
      source={uri ? { uri } : undefined}
      accessible={label !== ''}
      accessibilityLabel={label}
      alt={label}
      contentFit={fit}
      cachePolicy="memory"
      style={[{ backgroundColor: color ?? colors.quiet }, style]}
    />
  );
}
