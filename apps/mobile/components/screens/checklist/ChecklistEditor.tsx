import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem, ChecklistKind } from '@guestbook/domain/contract/checklists';
import { may } from '@guestbook/domain/permissions';
import { roomNames, type Room } from '@guestbook/domain/rooms';
import { plural } from '@guestbook/domain/words';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { toastError } from '@/components/ui/Overlays';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useChecklistDraft } from '@/lib/hooks/checklistDraft';
import { useChecklist } from '@/lib/hooks/checklists';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { useFinish } from '../property/EditorScreen';
import { DiscardButton, NOT_SAVED, useDraftReminder } from '../property/Unsaved';
import { EditableTasks } from './EditableTasks';
import { CopySheet, PasteSheet, StarterSheet, useCopySources } from './ImportSheets';
import { Reorder } from './Reorder';
import { RoomSheet } from './RoomSheet';
import { newTask } from './tasks';
import { TaskSheet } from './TaskSheet';

const wording = {
  turnover: {
    title: 'Turnover checklist',
    about: 'What your team does between guests. A turnover that has started keeps the list it started with.',
  },
  checkout: { title: 'Checkout tasks', about: 'What guests confirm before they leave. A short list gets done.' },
};

const imports = { starter: StarterSheet, paste: PasteSheet, copy: CopySheet };

type Open = 'add' | keyof typeof imports | ChecklistItem | Room<ChecklistItem>;

interface Props {
  propertyId: string;
  kind: ChecklistKind;
  name: string | undefined;
  saved: ChecklistItem[];
}

function Editor({ propertyId, kind, name, saved }: Props) {
  const draft = useChecklistDraft(propertyId, kind, saved);
  const { items } = draft;
  const [open, setOpen] = useState<Open>();
  const [reordering, setReordering] = useState(false);
  const canCopy = useCopySources(propertyId, kind).length > 0;
  const back = `/properties/${propertyId}` as const;
  const finish = useFinish(back);
  const leaving = useDraftReminder(draft.unsaved && !draft.saving);
  const withRooms = kind === 'turnover';
  const close = () => setOpen(undefined);
  const change = (next: ChecklistItem[]) => {
    draft.change(next);
    close();
  };
  const replace = (old: ChecklistItem[], fresh: ChecklistItem[]) =>
    change(
      items.flatMap((item) => (item.id === old[0]?.id ? fresh : old.some(({ id }) => id === item.id) ? [] : [item])),
    );

  async function save() {
    const whole = await draft.save();
    if (!whole) return;
    leaving();
    finish('Checklist saved');
  }

  const waysToAdd = (
    <>
      <Row icon="sparkles-outline" title="Use the starter list" onPress={() => setOpen('starter')} />
      <Row icon="clipboard-outline" title="Paste a list" onPress={() => setOpen('paste')} />
      {canCopy && <Row icon="copy-outline" title="Copy from another property" onPress={() => setOpen('copy')} />}
      <Row
        icon="create-outline"
        title={withRooms ? 'Write a task or a new room' : 'Write a task'}
        onPress={() => setOpen(newTask({}))}
      />
    </>
  );
  const footer = draft.unsaved && (
    <>
      {draft.overtaken && (
        <Notice tone="attention" title="Someone changed this list since you began. Saving replaces their version." />
      )}
      <Inline style={styles.buttons}>
        <DiscardButton kind="outline" onDiscard={draft.discard} />
        <Button
          kind="main"
          label="Save"
          busy={draft.saving}
          onPress={() => save().catch(toastError)}
          style={styles.save}
        />
      </Inline>
    </>
  );
  const actions = reordering ? (
    <Button kind="link" label="Done" spoken="Done reordering" onPress={() => setReordering(false)} />
  ) : (
    <>
      {items.length > 1 && <IconButton icon="swap-vertical" label="Reorder" onPress={() => setReordering(true)} />}
      {items.length > 0 && <IconButton icon="add" label="Add tasks" onPress={() => setOpen('add')} />}
    </>
  );

  const Import = typeof open === 'string' && open !== 'add' ? imports[open] : undefined;
  const task = typeof open === 'object' && 'id' in open ? open : undefined;
  const listed = items.some(({ id }) => id === task?.id);

  return (
    <Screen
      title={wording[kind].title}
      subtitle={[plural(items.length, 'task'), draft.unsaved ? NOT_SAVED : name].filter(Boolean).join(' · ')}
      back={back}
      scroll={false}
      actions={actions}
      footer={footer}
    >
      {!draft.loaded ? (
        <Loading />
      ) : reordering ? (
        <Reorder items={items} onChange={draft.change} />
      ) : (
        <EditableTasks
          // A first list opens at its top.
          key={String(items.length > 0)}
          items={items}
          withRooms={withRooms}
          header={<Text tone="secondary">{wording[kind].about}</Text>}
          footer={
            <Column style={styles.ways}>
              <Card rows>{waysToAdd}</Card>
            </Column>
          }
          onEdit={setOpen}
          onEditRoom={setOpen}
          onAdd={(section) => setOpen(newTask({ section }))}
        />
      )}
      {open === 'add' && (
        <Sheet title="Add tasks" onClose={close}>
          <View>{waysToAdd}</View>
        </Sheet>
      )}
      {Import && (
        <Import
          propertyId={propertyId}
          kind={kind}
          existing={items}
          onAdd={(tasks) => change([...items, ...tasks.map(newTask)])}
          onClose={close}
        />
      )}
      {typeof open === 'object' && 'items' in open && (
        <RoomSheet room={open} onChange={(tasks) => replace(open.items, tasks)} onClose={close} />
      )}
      {task && (
        <TaskSheet
          key={task.id}
          propertyId={propertyId}
          task={task}
          rooms={withRooms ? roomNames(items) : undefined}
          onDone={(done, another) => {
            // A task that moves to another room goes to the end of it.
            if (listed && done.section === task.section) replace([task], [done]);
            else change([...items.filter(({ id }) => id !== done.id), done]);
            if (another) setOpen(newTask({ section: done.section }));
          }}
          onRemove={listed ? () => replace([task], []) : undefined}
          onClose={close}
        />
      )}
    </Screen>
  );
}

/** The turnover checklist, or with `?kind=checkout` the plainer list that guests confirm. */
export function ChecklistEditor() {
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const kind = params.kind === 'checkout' ? 'checkout' : 'turnover';
  const query = useChecklist(params.id, kind);
  const property = usePropertyRow(params.id);
  const allowed = !property || may(property.access, kind === 'turnover' ? 'manageTurnovers' : 'own');
  if (query.data && allowed)
    return <Editor propertyId={params.id} kind={kind} name={property?.name} saved={query.data.items} />;
  return (
    <Screen title={wording[kind].title} back="/home">
      <Loaded query={query}>
        {() => (
          <Empty
            icon="lock-closed-outline"
            title="You can't change this checklist"
            detail="Ask the host to allow it."
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { paddingVertical: space.lg },
  buttons: { alignItems: 'stretch' },
  save: { flex: 1 },
});
