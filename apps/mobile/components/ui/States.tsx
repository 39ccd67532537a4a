import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const SLOW_MS = 4000;

/** A request gives up only after many seconds, so a long wait says what is going on. */
export function Loading() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, SLOW_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column style={styles.center}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.secondary} />
      {slow && (
        <Text role="status" tone="secondary" center>
          The connection is slow. Still trying.
        </Text>
      )}
    </Column>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): unknown; kind?: 'main' | 'outline' };
}

/** One sentence and one action, in place of content. */
export function Empty({ icon, title, detail, action }: EmptyProps) {
  return (
    <Column style={styles.center}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} color={colors.secondaryOnFill} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text step="section" center>
          {title}
        </Text>
        {detail ? (
          <Text tone="secondary" center>
            {detail}
          </Text>
        ) : null}
      </Column>
      {action && <Button kind="main" {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, marginTop: space.xs },
  disc: { padding: space.lg, borderRadius: corners.round, backgroundColor: colors.quiet },
});
