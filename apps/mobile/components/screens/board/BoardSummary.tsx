import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { may } from '@guestbook/domain/permissions';
import { allows, phaseOf } from '@guestbook/domain/turnoverRules';
import { durationLabel, openingLine } from '@guestbook/domain/turnoverWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Column } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { useUser } from '@/lib/hooks/session';
import { useNow } from '@/lib/hooks/useNow';
import { KnownIssues } from '../issues/KnownIssues';
import { Fact, WhoAndWhen } from '../turnover/Standing';
import { BoardNotices } from './BoardNotices';
import { useBoard, type BoardSheet } from './boardState';

/** Door details this short are a code, and are shown large. */
const CODE_LENGTH = 16;

function Job() {
  const { work, open, editable } = useBoard();
  const { turnover, summary } = work;
  const now = useNow();
  // The same before and after the start, since a first tick must not move the list under the thumb.
  const ongoing = allows(turnover, 'change');
  const took = durationLabel(turnover.startedAt, turnover.submittedAt);
  return (
    <ListLine centered style={styles.line}>
      <Column grow gap="hair">
        <WhoAndWhen turnover={turnover} now={now} />
        {took && <Fact icon="timer-outline" text={`Took ${took}`} />}
        {ongoing && turnover.openedBy === 'checkout' && <Fact icon="exit-outline" text={openingLine(turnover)} />}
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
  sheet: BoardSheet;
}

/** The start of what a sheet holds in full. */
function Glance({ icon, label, text, large, sheet }: GlanceProps) {
  const { open } = useBoard();
  return (
    <ListLine centered onPress={() => open(sheet)} style={styles.line}>
      <Icon name={icon} />
      <Column grow gap="hair">
        <Text step="caption" tone="secondary">
          {label}
        </Text>
        <Text step={large ? 'section' : 'body'} numberOfLines={3}>
          {text}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </ListLine>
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
  const { work } = useBoard();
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
          <Glance icon="key-outline" label="Getting in" text={door} large={door.length <= CODE_LENGTH} sheet="access" />
        ) : null}
        {note && (
          <Glance icon="chatbubble-outline" label={`Note from ${note.authorName}`} text={note.text} sheet="notes" />
        )}
      </Card>
      <KnownIssues work={work} />
      {turnover.items.length === 0 && <NoChecklist />}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingTop: space.md },
  line: { paddingVertical: 10 },
});
