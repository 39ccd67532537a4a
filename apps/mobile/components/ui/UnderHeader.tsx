import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';

/** Lets a list that fills a `Screen` scroll right up to the header's line. */
export function UnderHeader({ children }: { children: ReactNode }) {
  return <View style={styles.flush}>{children}</View>;
}

const styles = StyleSheet.create({ flush: { flex: 1, marginTop: -space.md } });
