import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/tokens';
import { urgentFirst } from '@/lib/hooks/issues';
import type { SteadyWork } from '../turnover/steadyWork';
import { kindIcons } from './IssueRow';

const SHOWN = 3;

/** A property's open issues in a few lines, so that none is reported twice. */
export function KnownIssues({ work: { issues, summary } }: { work: SteadyWork }) {
  if (issues.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text step="caption" tone="secondary">
        Already reported
      </Text>
      {[...issues]
        .sort(urgentFirst)
        .slice(0, SHOWN)
        .map(({ id, kind, urgent, room, description }) => (
          <Tap key={id} onPress={() => router.push(`/issues/${id}`)} style={styles.line}>
            <Icon name={urgent ? 'warning' : kindIcons[kind]} color={urgent ? tones.bad.text : undefined} />
            <Text numberOfLines={2} style={styles.fill}>
              {room ? `${room}: ${description}` : description}
            </Text>
            <Icon name="chevron-forward" size={18} color={colors.secondary} />
          </Tap>
        ))}
      {issues.length > SHOWN && (
        <Button
          kind="link"
          label={`See all ${summary.openIssues}`}
          onPress={() => router.push(`/properties/${summary.id}/issues`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  fill: { flex: 1 },
});
