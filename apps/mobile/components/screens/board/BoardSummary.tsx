import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { may } from '@guestbook/domain/permissions';
import { momentLabel } from '@guestbook/domain/times';
import { allows, phaseOf } from '@guestbook/domain/turnoverRules';
import { durationLabel } from '@guestbook/domain/turnoverWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Column } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/tokens';
import { useUser } from '@/lib/hooks/session';
import { useNow } from '@/lib/hooks/useNow';
import { issueCount } from '../issues/issueCount';
import { KnownIssues } from '../issues/KnownIssues';
import { Fact, WhoAndWhen } from '../turnover/Standing';
import { BoardNotices } from './BoardNotices';
import { useBoard } from './boardState';

/** Door details this short are a code, and are shown large. */
const CODE_LENGTH = 16;

/** On a lower screen, the full summary would push the first task out of view. */
const ROOMY_HEIGHT = 760;

function useBrief() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}

function Job() {
  const { work, open, editable } = useBoard();
  const { turnover, summary } = work;
  const now = useNow();
  const brief = useBrief();
  // The same before and after the start, since a first tick must not move the list under the thumb.
  const ongoing = allows(turnover, 'change');
  const took = durationLabel(turnover.startedAt, turnover.submittedAt);
  return (
    <ListLine centered style={brief ? styles.briefLine : styles.line}>
      <Column grow gap="hair">
        <WhoAndWhen turnover={turnover} now={now} />
        {took && <Fact icon="timer-outline" text={`Took ${took}`} />}
        {ongoing && turnover.checkoutAt && (
          <Fact icon="exit-outline" text={`Guest checked out, ${momentLabel(turnover.checkoutAt, now)}`} />
        )}
        {ongoing && !editable && (
          <Fact icon="lock-closed-outline" text="You can read this checklist, but not tick it" />
        )}
      </Column>
      {ongoing && may(summary.access, 'manageTurnovers') && (
        <Button
          kind="link"
          label={turnover.assigneeId ? 'Change' : 'Assign'}
          spoken={turnover.assigneeId ? 'Change cleaner or due time' : 'Assign'}
          onPress={() => open('assign')}
        />
      )}
      {turnover.submittedAt && !work.submitUnsent && (
        <Button kind="link" label="See record" onPress={() => router.push(`/turnovers/${turnover.id}`)} />
      )}
    </ListLine>
  );
}

interface GlanceProps {
  icon: IconName;
  label: string;
  text: string;
  large?: boolean;
  color?: string;
  onPress(): void;
}

/** The start of what a sheet or another screen holds in full. In brief, its icon stands for its label. */
function Glance({ icon, label, text, large, color, onPress }: GlanceProps) {
  const brief = useBrief();
  return (
    <ListLine
      centered
      spoken={brief ? `${label}: ${text}` : undefined}
      onPress={onPress}
      style={brief ? styles.briefLine : styles.line}
    >
      <Icon name={icon} color={color} />
      <Column grow gap="hair">
        {!brief && (
          <Text step="caption" tone="secondary">
            {label}
          </Text>
        )}
        <Text step={large ? 'section' : 'body'} color={color} numberOfLines={brief && !large ? 1 : 3}>
          {text}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </ListLine>
  );
}

function IssueCount() {
  const { id, openIssues, urgentIssues: urgent } = useBoard().work.summary;
  if (openIssues === 0) return null;
  return (
    <Glance
      icon={urgent ? 'warning' : 'construct-outline'}
      color={urgent ? tones.bad.text : undefined}
      label="Already reported"
      text={issueCount(openIssues, urgent)}
      onPress={() => router.push(`/properties/${id}/issues`)}
    />
  );
}

function NoChecklist() {
  const { turnover, summary } = useBoard().work;
  if (phaseOf(turnover) !== 'waiting') return <Empty icon="checkbox-outline" title="This turnover has no checklist" />;
  const write = () => router.push(`/properties/${summary.id}/checklist`);
  return (
    <Empty
      icon="checkbox-outline"
      title="No checklist yet"
      detail="A turnover can still have photos and notes, and be submitted."
      action={
        may(summary.access, 'manageTurnovers')
          ? { label: 'Write the checklist', kind: 'outline', onPress: write }
          : undefined
      }
    />
  );
}

/** What to know before the first task: what has happened, whose job it is, and what is already broken. */
export function BoardSummary() {
  const { work, open } = useBoard();
  const brief = useBrief();
  const { turnover, accessDetails } = work;
  const userId = useUser().id;
  const door = allows(turnover, 'change') ? accessDetails?.doorAccess : undefined;
  // A person's own note must not push aside the one that they need to read.
  const note = turnover.noteEntries.findLast(({ kind, authorId }) => kind === 'note' && authorId !== userId);
  return (
    <Column gap="sm" style={styles.summary}>
      <BoardNotices />
      <Card rows>
        <Job />
        {door ? (
          <Glance
            icon="key-outline"
            label="Getting in"
            text={door}
            large={door.length <= CODE_LENGTH}
            onPress={() => open('access')}
          />
        ) : null}
        {note && (
          <Glance
            icon="chatbubble-outline"
            label={`Note from ${note.authorName}`}
            text={note.text}
            onPress={() => open('notes')}
          />
        )}
        {brief && <IssueCount />}
      </Card>
      {!brief && <KnownIssues work={work} />}
      {turnover.items.length === 0 && <NoChecklist />}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingTop: space.md },
  line: { paddingVertical: 10 },
  briefLine: { paddingVertical: space.xs },
});
