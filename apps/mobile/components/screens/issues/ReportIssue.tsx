import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { issueFields } from '@guestbook/domain/contract/issues';
import type { IssueKind } from '@guestbook/domain/issueWords';
import { limits } from '@guestbook/domain/limits';
import { may } from '@guestbook/domain/permissions';
import { roomNames } from '@guestbook/domain/rooms';
import { isPlace } from '@guestbook/domain/starterLists';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, Labelled } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { confirm, toast } from '@/components/ui/Overlays';
import { SwitchRow } from '@/components/ui/Row';
import { goBack, Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { usePhotoDraft } from '@/lib/hooks/photoDraft';
import { useConnection, useUser } from '@/lib/hooks/session';
import { useDraft } from '@/lib/hooks/useDraft';
import { usePropertyWork, type PropertyWork } from '@/lib/hooks/workspace';
import { AddPhoto } from '../media/AddPhoto';
import { RoomField } from '../turnover/RoomField';
import { KindChoice } from './KindChoice';
import { KnownIssues } from './KnownIssues';

const TITLE = 'Report an issue';
const BLANK = { kind: undefined as IssueKind | undefined, description: '', room: '', urgent: false };

function ReportForm({ work }: { work: PropertyWork }) {
  const { id: propertyId, name } = work.summary;
  const board = `/properties/${propertyId}/turnover` as const;
  const userId = useUser().id;
  const { reportIssue } = useFieldActions(propertyId);
  const { value: report, set, clear, loaded } = useDraft(userId, `report/${propertyId}`, BLANK);
  const attached = usePhotoDraft(userId, propertyId, limits.photosPerIssue);
  const description = useRef<TextInput>(null);
  const [state, setState] = useState<{ tried?: boolean; busy?: boolean; failure?: string }>({});

  const parsed = issueFields.safeParse(report);
  const errorIn = (field: keyof typeof BLANK) =>
    state.tried ? parsed.error?.issues.find(({ path }) => path[0] === field)?.message : undefined;
  const rooms = roomNames(work.turnover.items).filter(isPlace);

  async function leave() {
    clear();
    await attached.clear();
    goBack(board);
  }

  async function send() {
    setState({ tried: true, busy: parsed.success });
    if (!parsed.success) return report.kind && description.current?.focus();
    try {
      await reportIssue({ ...parsed.data, turnoverId: work.turnover.id }, attached.photos);
    } catch (error) {
      return setState({ failure: (error as Error).message });
    }
    toast(useConnection.getState().online ? 'Sending your report' : 'Saved. It sends when there is signal.');
    setState({ busy: true });
    await leave();
  }

  async function discard() {
    const detail = 'Its words and photos are removed from this device.';
    if (await confirm({ title: 'Discard this report?', detail, action: 'Discard', danger: true })) await leave();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={name}
      back={board}
      footer={
        <>
          {state.failure && <Notice tone="bad" title={state.failure} />}
          <Button
            kind="main"
            label="Send report"
            busy={state.busy}
            disabled={!loaded || !attached.settled}
            onPress={send}
          />
        </>
      }
    >
      <KnownIssues work={work} />
      <Labelled label="What kind?" error={errorIn('kind')}>
        <KindChoice
          value={report.kind}
          onChange={(kind) => {
            set({ ...report, kind });
            if (!report.description) description.current?.focus();
          }}
        />
      </Labelled>
      <Field
        ref={description}
        label="What is wrong?"
        multiline
        value={report.description}
        onChangeText={(words) => set({ ...report, description: words })}
        error={errorIn('description')}
      />
      <Column gap="sm">
        <Thumbnails photos={attached.thumbnails} />
        <AddPhoto {...attached.picker} />
      </Column>
      <RoomField
        label="Room (optional)"
        rooms={rooms}
        value={report.room}
        error={errorIn('room')}
        onChange={(room) => set({ ...report, room })}
      />
      <Card rows>
        <SwitchRow
          title="Urgent"
          detail="It needs fixing before the next guests arrive."
          value={report.urgent}
          onChange={(urgent) => set({ ...report, urgent })}
        />
      </Card>
      {(report !== BLANK || attached.photos.length > 0) && (
        <Button kind="link" label="Discard this report" onPress={discard} />
      )}
    </Screen>
  );
}

export function ReportIssue() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePropertyWork(id);
  if (query.data && may(query.data.summary.access, 'reportIssues')) return <ReportForm work={query.data} />;
  return (
    <Screen title={TITLE} back="/home">
      <Loaded query={query}>
        {() => (
          <Empty icon="lock-closed-outline" title="You can't report issues here" detail="Ask the host to allow it." />
        )}
      </Loaded>
    </Screen>
  );
}
