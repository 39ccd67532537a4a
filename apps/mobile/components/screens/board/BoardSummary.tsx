import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { may } from '@guestbook/domain/permissions';
import { allows, phaseOf } from '@guestbook/domain/turnoverRules';
import { durationLabel, openingLine } from '@guestbook/domain/turnoverWords';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { space } from '@/constants/tokens';
import { useNow } from '@/lib/hooks/useNow';
import { KnownIssues } from '../issues/KnownIssues';
import { ConfirmOrder } from '../turnover/ConfirmOrder';
import { Fact, WhoAndWhen } from '../turnover/Standing';
import { useBoard } from './boardState';

function Notices() {
  const { work, open } = useBoard();
  const { turnover, summary, submitUnsent } = work;
  const uploading = turnover.media.filter(({ status }) => status === 'uploading').length;
  const failed = turnover.media.filter(({ status }) => status === 'failed').length;
  const redo = allows(turnover, 'change') && turnover.noteEntries.find(({ kind }) => kind === 'reset');
  const why = turnover.incomplete && turnover.noteEntries.find(({ kind, late }) => kind === 'submit' && !late);
  const photos = { label: 'View', onPress: () => open('photos') };
  return (
    <>
      {submitUnsent && (
        <Notice
          tone="attention"
          icon="cloud-upload-outline"
          title="The host doesn't have this yet"
          detail="It is saved on this device and sends by itself as soon as there is signal."
        />
      )}
      {allows(turnover, 'confirm') && !submitUnsent && (
        <ConfirmOrder
          turnover={turnover}
          mayDecide={may(summary.access, 'manageTurnovers')}
          onReset={() => open('reset')}
        />
      )}
      {redo && <Notice tone="attention" icon="refresh" title={`${redo.authorName} asks to redo`} detail={redo.text} />}
      {why && <Notice tone="attention" icon="alert-circle-outline" title="Left undone" detail={why.text} />}
      {phaseOf(turnover) === 'running' &&
        turnover.checkoutAt &&
        turnover.startedAt &&
        turnover.checkoutAt > turnover.startedAt && (
          <Notice
            tone="attention"
            icon="exit-outline"
            title="A guest checked out after this cleaning began"
            detail="Check again what was done before they left."
          />
        )}
      {failed > 0 && (
        <Notice
          tone="bad"
          icon="alert-circle-outline"
          title={`${plural(failed, 'photo')} failed to upload`}
          action={photos}
        />
      )}
      {uploading > 0 && turnover.submittedAt && (
        <Notice icon="cloud-upload-outline" title={`${plural(uploading, 'photo')} still uploading`} action={photos} />
      )}
    </>
  );
}

/** What to know before the first task: what has happened, whose job it is, and what is already broken. */
export function BoardSummary() {
  const { work, open } = useBoard();
  const { turnover, summary, accessDetails } = work;
  const now = useNow();
  const manages = may(summary.access, 'manageTurnovers');
  const waiting = phaseOf(turnover) === 'waiting';
  // The same before and after the start, since a first tick must not move the list under the thumb.
  const ongoing = allows(turnover, 'change');
  const door = ongoing ? accessDetails?.doorAccess : undefined;
  const took = durationLabel(turnover.startedAt, turnover.submittedAt);
  const latest = turnover.noteEntries.findLast(({ kind }) => kind === 'note');
  const editChecklist = {
    label: 'Write the checklist',
    kind: 'outline',
    onPress: () => router.push(`/properties/${summary.id}/checklist`),
  } as const;

  return (
    <Column gap="sm" style={styles.summary}>
      <Notices />
      <Card>
        <Inline>
          <Column grow gap="hair">
            <WhoAndWhen turnover={turnover} now={now} />
            {took && <Fact icon="time-outline" text={`Took ${took}`} />}
            {ongoing && turnover.openedBy === 'checkout' && <Fact icon="exit-outline" text={openingLine(turnover)} />}
          </Column>
          {manages && ongoing && (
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
        </Inline>
      </Card>
      {(door || latest) && (
        <Card rows>
          {door ? (
            <Row icon="key-outline" title="Getting in" detail={excerpt(door)} onPress={() => open('access')} />
          ) : null}
          {latest && (
            <Row
              icon="chatbubble-outline"
              title={`Note from ${latest.authorName}`}
              detail={excerpt(latest.text)}
              onPress={() => open('notes')}
            />
          )}
        </Card>
      )}
      <KnownIssues work={work} />
      {turnover.items.length === 0 && (
        <Empty
          icon="checkbox-outline"
          title={waiting ? 'No checklist yet' : 'This turnover has no checklist'}
          detail={waiting ? 'A turnover can still have photos and notes, and be submitted.' : undefined}
          action={manages && waiting ? editChecklist : undefined}
        />
      )}
    </Column>
  );
}

function excerpt(text: string) {
  const letters = Array.from(text);
  return letters.length > 120 ? `${letters.slice(0, 120).join('')}…` : text;
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: space.lg, paddingTop: space.md } });
