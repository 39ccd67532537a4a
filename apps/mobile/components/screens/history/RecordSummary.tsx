import { StyleSheet } from 'react-native';
import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { may } from '@guestbook/domain/permissions';
import { momentLabel } from '@guestbook/domain/times';
import { durationLabel, openingLine } from '@guestbook/domain/turnoverWords';
import { capitalized } from '@guestbook/domain/words';
import { Card, Section } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServerIssues } from '@/lib/hooks/issues';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { IssueRow } from '../issues/IssueRow';
import { ConfirmOrder } from '../turnover/ConfirmOrder';
import { FieldPhotos, StillUploading } from '../turnover/FieldPhotos';
import { MoreRows } from '../turnover/MoreRows';
import { NoteThread } from '../turnover/Notes';
import { StatusPills, TaskProgress } from '../turnover/Standing';
import { lateWork } from './lateWork';

const byWhom = (name: string | null, at: string | null) => at && `${name}, ${momentLabel(at)}`;

function IssuesFound({ turnoverId }: { turnoverId: string }) {
  const query = useServerIssues({ turnoverId });
  if (query.isPending || query.data?.length === 0) return null;
  return (
    <Section title="Issues found">
      <Loaded query={query}>
        {(issues) => (
          <Card rows>
            {issues.map((issue) => (
              <IssueRow key={issue.id} issue={issue} />
            ))}
            <MoreRows query={query} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

/** All of a turnover's record but its tasks. `photos` are those that belong to no task. */
export function RecordSummary({ turnover, photos }: { turnover: Turnover; photos: Turnover['media'] }) {
  const access = usePropertyRow(turnover.propertyId)?.access;
  const late = lateWork(turnover);
  const facts = Object.entries({
    Opened: openingLine(turnover),
    Assigned: turnover.assigneeName,
    Due: turnover.dueAt && capitalized(momentLabel(turnover.dueAt)),
    Started: byWhom(turnover.startedByName, turnover.startedAt),
    Submitted: byWhom(turnover.submittedByName, turnover.submittedAt),
    Took: durationLabel(turnover.startedAt, turnover.submittedAt),
    Confirmed: byWhom(turnover.confirmedByName, turnover.confirmedAt),
  }).filter(([, value]) => value);

  return (
    <Column gap="lg">
      {access && <ConfirmOrder turnover={turnover} mayDecide={may(access, 'manageTurnovers')} />}
      <Card>
        <Inline wrap gap="xs">
          <StatusPills turnover={turnover} />
        </Inline>
        <TaskProgress done={turnover.checkedItemIds.length} of={turnover.items.length} />
        {facts.map(([label, value]) => (
          <Inline key={label} style={styles.fact}>
            <Text tone="secondary" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </Inline>
        ))}
      </Card>
      {late && (
        <Notice icon="time-outline" title={late} detail="They are shown below, and are not in the count above." />
      )}
      <StillUploading media={turnover.media} />
      {turnover.noteEntries.length > 0 && (
        <Section title="Notes">
          <NoteThread notes={turnover.noteEntries} />
        </Section>
      )}
      <IssuesFound turnoverId={turnover.id} />
      {photos.length > 0 && (
        <Section title="Photos">
          <FieldPhotos media={photos} />
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' }, label: { flex: 1 }, value: { flex: 3 } });
