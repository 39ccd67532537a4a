import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { issueKindLabels, issueKinds, type IssueKind } from '@guestbook/domain/issueWords';
import { limits } from '@guestbook/domain/limits';
import { textProblem } from '@guestbook/domain/textProblem';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { confirm, toastError } from '@/components/ui/Overlays';
import { Pill } from '@/components/ui/Pill';
import { CheckRow, SwitchRow } from '@/components/ui/Row';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { newId } from '@/lib/device/ids';
import { useGuidebook, useStay } from '@/lib/hooks/guidebook';
import { useOutbox } from '@/lib/hooks/outbox';
import { usePhotoDraft } from '@/lib/hooks/photoDraft';
import { useDraft } from '@/lib/hooks/useDraft';
import { GuestScreen } from '../guest/GuestScreen';
import { AddPhoto } from '../media/AddPhoto';

const blank = { ticked: [] as string[], notes: '', reporting: false, kind: 'damage' as IssueKind, description: '' };
const kinds = issueKinds.map((value) => ({ value, label: issueKindLabels[value] }));

/** The words are kept after sending too, so that a checkout which the server refuses can be changed and sent again. */
export function CheckoutForm() {
  const { guidebook } = useGuidebook();
  const stay = useStay();
  const outbox = useOutbox(stay);
  const draft = useDraft(stay.stayId, 'checkout', blank);
  const attached = usePhotoDraft(stay.stayId, 'checkout', limits.photosPerIssue);
  const notesField = useRef<TextInput>(null);
  const issueField = useRef<TextInput>(null);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState<'picking' | 'sending'>();

  const { ticked, notes, reporting, kind, description } = draft.value;
  const set = (fields: Partial<typeof blank>) => draft.set({ ...draft.value, ...fields });
  const tasks = guidebook.checkoutTasks;
  const checkedItemIds = tasks.map(({ id }) => id).filter((id) => ticked.includes(id));
  const notesProblem = textProblem(notes);
  const issueProblem = reporting ? textProblem(description, { whenEmpty: 'Describe what is wrong.' }) : undefined;

  async function submit() {
    setTried(true);
    if (issueProblem || notesProblem) return (issueProblem ? issueField : notesField).current?.focus();
    const left = tasks.length - checkedItemIds.length;
    const detail = `${left > 0 ? `You have not confirmed ${plural(left, 'task')}. ` : ''}This tells the host that you have left, and can be sent only once. After it, you see no new door codes.`;
    if (!(await confirm({ title: 'Check out now?', detail, action: 'Check out' }))) return;
    setBusy('sending');
    const id = newId();
    try {
      await outbox.add({
        route: 'POST /guest/checkout',
        body: { id, checkedItemIds, notes, issue: reporting ? { kind, description } : undefined },
        label: 'Checkout',
        text: [reporting && description, notes].filter(Boolean).join('\n'),
        photos: { ownerType: 'checkout', ownerId: id, picked: attached.photos },
      });
      await attached.clear();
    } catch (error) {
      toastError(error);
    }
    setBusy(undefined);
  }

  return (
    <GuestScreen
      title="Checkout"
      footer={
        <Button
          kind="main"
          label="Submit checkout"
          busy={busy === 'sending'}
          disabled={busy === 'picking'}
          onPress={submit}
        />
      }
    >
      {tasks.length === 0 && <Text step="reading">Submit this when you leave, so that your host knows.</Text>}
      {tasks.length > 0 && (
        <Section
          title="Before you leave"
          action={
            <Column>
              <Pill
                tone={checkedItemIds.length === tasks.length ? 'good' : 'plain'}
                label={`${checkedItemIds.length}\u00a0of\u00a0${tasks.length}`}
              />
            </Column>
          }
        >
          <Card rows>
            {tasks.map(({ id, text }) => (
              <CheckRow
                key={id}
                title={text}
                value={ticked.includes(id)}
                onChange={(on) => set({ ticked: on ? [...ticked, id] : ticked.filter((other) => other !== id) })}
              />
            ))}
          </Card>
        </Section>
      )}
      <Card rows>
        <SwitchRow
          title="Report an issue"
          detail="Something is damaged or not working"
          value={reporting}
          onChange={(on) => set({ reporting: on })}
        />
      </Card>
      {reporting && (
        <Column gap="sm">
          <Field
            ref={issueField}
            label="What is wrong?"
            multiline
            value={description}
            error={tried ? issueProblem : undefined}
            onChangeText={(text) => set({ description: text })}
          />
          <Chips label="Kind of issue" options={kinds} value={kind} onChange={(to) => set({ kind: to })} />
        </Column>
      )}
      <Field
        ref={notesField}
        label="Notes for the host"
        placeholder="Anything they should know"
        multiline
        value={notes}
        error={notesProblem}
        onChangeText={(text) => set({ notes: text })}
      />
      <Column gap="sm">
        <Text step="label">Photos</Text>
        <Thumbnails photos={attached.thumbnails} />
        <AddPhoto
          {...attached.picker}
          onPicked={async (picked) => {
            setBusy('picking');
            await attached.picker.onPicked(picked).finally(() => setBusy(undefined));
          }}
        />
      </Column>
    </GuestScreen>
  );
}
