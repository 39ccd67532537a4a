import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { limits } from '@guestbook/domain/limits';
import { may, type Access } from '@guestbook/domain/permissions';
import { momentLabel } from '@guestbook/domain/times';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { toastError } from '@/components/ui/Overlays';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { useIssue, useSettleIssue } from '@/lib/hooks/issues';
import { printIssue } from '@/lib/hooks/reports';
import { useConnection } from '@/lib/hooks/session';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { AddPhoto } from '../media/AddPhoto';
import { FieldPhotos, StillUploading } from '../turnover/FieldPhotos';
import { NoteComposer, NoteThread } from '../turnover/Notes';
import { NoteSheet } from '../turnover/NoteSheet';
import { Fact } from '../turnover/Standing';
import { useErrand } from '../turnover/useErrand';
import { SyncLine } from '../unsent/SyncLine';
import { IssuePills } from './IssueRow';
import { PhotoEvidence } from './PhotoEvidence';

type ShownIssue = NonNullable<ReturnType<typeof useIssue>['data']>;

const steps = {
  resolve: { title: 'Resolve this issue', label: 'What was done (optional)', action: 'Mark resolved' },
  reopen: { title: 'Reopen this issue', label: 'What is still wrong (optional)', action: 'Reopen issue' },
};

/** A note that was typed but not sent goes along when the issue is resolved or reopened. */
const noteDraft = (issueId: string) => `note/${issueId}`;

function SettleSheet({ issue, step, onClose }: { issue: ShownIssue; step: keyof typeof steps; onClose(): void }) {
  const { mutateAsync } = useSettleIssue(issue.id, step);
  return (
    <NoteSheet {...steps[step]} draft={noteDraft(issue.id)} run={mutateAsync} onClose={onClose}>
      <Text step="reading" numberOfLines={3}>
        {issue.description}
      </Text>
    </NoteSheet>
  );
}

function Particulars({
  issue,
  access,
  settling,
}: {
  issue: ShownIssue;
  access: Access | undefined;
  settling: boolean;
}) {
  const { id, propertyId, media, noteEntries } = issue;
  const { addIssueNote } = useFieldActions(propertyId);
  const errand = useErrand({ kind: 'issue', propertyId, issueId: id });
  const online = useConnection((connection) => connection.online);
  const adds = access && may(access, 'reportIssues') && issue.status === 'open';
  const writes = access && may(access, 'writeIssueNotes');
  return (
    <>
      {!online && <SyncLine />}
      <Card>
        <Inline wrap gap="xs">
          {issue.status === 'open' && <Pill tone="attention" label="Open" />}
          <IssuePills issue={issue} />
        </Inline>
        <Text step="reading" selectable>
          {issue.description}
        </Text>
        <Column gap="hair">
          {issue.room ? <Fact icon="location-outline" text={issue.room} /> : null}
          <Fact icon="person-outline" text={`Reported by ${issue.reporterName}, ${momentLabel(issue.createdAt)}`} />
          {issue.resolvedAt && (
            <Fact
              icon="checkmark-circle-outline"
              tone="good"
              text={`Resolved by ${issue.resolvedByName}, ${momentLabel(issue.resolvedAt)}`}
            />
          )}
        </Column>
      </Card>
      {(media.length > 0 || adds) && (
        <Section title="Photos">
          <StillUploading media={media} />
          <FieldPhotos media={media} />
          <PhotoEvidence media={media} />
          {adds && <AddPhoto room={limits.photosPerIssue - media.length} {...errand} />}
        </Section>
      )}
      {(noteEntries.length > 0 || writes) && (
        <Section title="Notes">
          {noteEntries.length > 0 && <NoteThread notes={noteEntries} unsent={issue.unsentIds} />}
          {writes && !settling && <NoteComposer draft={noteDraft(id)} send={(text) => addIssueNote(id, text)} />}
        </Section>
      )}
      {issue.turnoverId && !issue.unsent && (
        <Card rows>
          <Row
            icon="checkbox-outline"
            title="The turnover it was found in"
            onPress={() => router.push(`/turnovers/${issue.turnoverId}`)}
          />
        </Card>
      )}
    </>
  );
}

export function IssueDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useIssue(id);
  const [step, setStep] = useState<keyof typeof steps>();
  const issue = query.data;
  const access = usePropertyRow(issue?.propertyId)?.access;
  const delivered = issue && !issue.unsent;
  const settle =
    issue?.status === 'open' ? (
      <Button kind="main" icon="checkmark" label="Resolve" onPress={() => setStep('resolve')} />
    ) : (
      <Button label="Reopen" onPress={() => setStep('reopen')} />
    );
  return (
    <Screen
      title="Issue"
      subtitle={issue?.propertyName}
      back="/issues"
      actions={
        delivered && (
          <IconButton icon="print-outline" label="Print report" onPress={() => printIssue(id).catch(toastError)} />
        )
      }
      footer={delivered && access && may(access, 'manageTurnovers') && settle}
    >
      <Loaded query={query}>
        {(loaded) => <Particulars issue={loaded} access={access} settling={step !== undefined} />}
      </Loaded>
      {step && issue && <SettleSheet issue={issue} step={step} onClose={() => setStep(undefined)} />}
    </Screen>
  );
}
