import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

interface Props {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { options: { contentStyle?: ViewStyle }; render(): ReactNode }>;
}

/** A stack with no header and no animation. Screens under the top one stay mounted, so that going back keeps them. */
export function NativeStackView({ state, descriptors }: Props) {
  return (
    <View style={styles.stack}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          style={[
            StyleSheet.absoluteFill,
            descriptors[key]?.options.contentStyle,
            index !== state.index && styles.under,
          ]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 }, under: { display: 'none' } });
