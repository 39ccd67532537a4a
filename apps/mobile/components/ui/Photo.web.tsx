import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/tokens';
import type { Photo as native } from './Photo';

const fill = { position: 'absolute', width: '100%', height: '100%' } as const;

/** The browser's own image element, since expo-image would add much to a guest's first load. */
export const Photo: typeof native = ({ uri, label, color, fit = 'cover', style }) => {
  const [broken, setBroken] = useState<string>();
  return (
    <View style={[styles.box, { backgroundColor: color ?? colors.quiet }, style as StyleProp<ViewStyle>]}>
      {uri && uri !== broken && (
        <img
          src={uri}
          alt={label}
          loading="lazy"
          draggable={false}
          onError={() => setBroken(uri)}
          style={{ ...fill, objectFit: fit }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ box: { overflow: 'hidden' } });
