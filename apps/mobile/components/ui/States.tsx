import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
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

interface Source<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Shows a query's data, its loading state or its failure. A failed load never looks like an empty list. */
export function Loaded<Data>({ query, children }: { query: Source<Data>; children(data: Data): ReactNode }) {
  const { data, error } = query;
  const retry = { label: 'Try again', onPress: () => query.refetch() };
  // Once the server has said no, what was loaded before must not stay on screen.
  const refused = error && 'passing' in error && !error.passing;
  const offline = error && 'status' in error && error.status === 0;
  const icon = refused ? 'lock-closed-outline' : offline ? 'cloud-offline-outline' : 'alert-circle-outline';
  if (error && (data === undefined || refused)) {
    const title = refused ? 'Not available' : offline ? "Can't connect" : "Couldn't load this";
    const detail = offline ? 'This needs a connection.' : error.message;
    return <Empty icon={icon} title={title} detail={detail} action={{ ...retry, kind: 'outline' }} />;
  }
  if (data === undefined) return <Loading />;
  return (
    <>
      {error && (
        <Notice
          tone="attention"
          icon={icon}
          title={`${offline ? 'Offline' : "Couldn't refresh"}. This may be out of date.`}
          action={retry}
        />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, marginTop: space.xs },
  disc: { padding: space.lg, borderRadius: corners.round, backgroundColor: colors.quiet },
});
