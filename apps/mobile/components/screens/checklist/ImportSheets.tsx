import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { checklistItemInput, type ChecklistItem, type ChecklistKind } from '@guestbook/domain/contract/checklists';
import { limits } from '@guestbook/domain/limits';
import { may } from '@guestbook/domain/permissions';
import { readPastedList } from '@guestbook/domain/pastedList';
import { byRoom, roomNames } from '@guestbook/domain/rooms';
import { starterLists } from '@guestbook/domain/starterLists';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useChecklist } from '@/lib/hooks/checklists';
import { useUser } from '@/lib/hooks/session';
import { useDraft } from '@/lib/hooks/useDraft';
import { useWorkspace } from '@/lib/hooks/workspace';
import { PropertyPicker } from '../home/PropertyPicker';

type Offered = Pick<ChecklistItem, 'section' | 'text'> & Partial<Pick<ChecklistItem, 'instruction' | 'photoRequired'>>;

interface ImportProps {
  propertyId: string;
  kind: ChecklistKind;
  /** The tasks that the list has now. */
  existing: ChecklistItem[];
  onAdd(tasks: Offered[]): void;
  onClose(): void;
}

const keyOf = ({ section, text }: Offered) => `${section}\n${text}`.toLowerCase();

function problemWith(tasks: Offered[], room: number): string | undefined {
  if (tasks.length > room) {
    return `A checklist can hold ${limits.checklistItems} tasks. There is room for ${room} more, and these are ${tasks.length}.`;
  }
  for (const task of tasks) {
    const [issue] = checklistItemInput.safeParse(task).error?.issues ?? [];
    if (issue) return `"${(issue.path[0] === 'section' ? task.section : task.text).slice(0, 40)}…": ${issue.message}`;
  }
  return undefined;
}

/** Shows what would be added before any of it is. */
function PreviewSheet({
  title,
  offered,
  kind,
  existing,
  onAdd,
  onClose,
  children,
}: ImportProps & { title: string; offered: Offered[]; children?: ReactNode }) {
  const tasks = useMemo(() => {
    const listed = new Set(existing.map(keyOf));
    return offered
      .map((task) => (kind === 'checkout' ? { ...task, section: '' } : task))
      .filter((task) => !listed.has(keyOf(task)));
  }, [offered, existing, kind]);
  const problem = problemWith(tasks, limits.checklistItems - existing.length);
  const [known, rooms] = [offered.length - tasks.length, roomNames(tasks).length];

  const footer = (
    <>
      {problem && <Notice tone="bad" title={problem} />}
      <Button
        kind="main"
        label={tasks.length ? `Add ${plural(tasks.length, 'task')}` : 'Add tasks'}
        disabled={tasks.length === 0 || Boolean(problem)}
        onPress={() => onAdd(tasks)}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      {known > 0 && <Notice title={`${plural(known, 'task')} already on the list will be left out.`} />}
      {tasks.length > 0 && !problem && (
        <Card>
          <Text step="label" tone="secondary">
            {`Preview: ${plural(tasks.length, 'task')}${rooms ? ` in ${plural(rooms, 'room')}` : ''}`}
          </Text>
          {byRoom(tasks).map(({ room, items }) => (
            <Column key={room} gap="hair">
              {room ? <Text step="row">{room}</Text> : null}
              <Text>{items.map(({ text }) => `•  ${text}`).join('\n')}</Text>
            </Column>
          ))}
        </Card>
      )}
    </Sheet>
  );
}

export function StarterSheet(props: ImportProps) {
  return (
    <PreviewSheet {...props} title="Starter list" offered={starterLists[props.kind]}>
      <Text tone="secondary">You can change or remove any of these afterwards.</Text>
    </PreviewSheet>
  );
}

export function PasteSheet({ onAdd, ...props }: ImportProps) {
  const pasted = useDraft(useUser().id, `paste/${props.propertyId}/${props.kind}`, '');
  const settled = useDeferredValue(pasted.value);
  const offered = useMemo(() => readPastedList(settled), [settled]);
  const withRooms = props.kind === 'turnover';
  const add = (tasks: Offered[]) => {
    onAdd(tasks);
    pasted.clear();
  };
  return (
    <PreviewSheet {...props} title="Paste a list" offered={offered} onAdd={add}>
      <Field
        label="Your list"
        hint={`One task a line, with or without bullets.${withRooms ? ' A line such as "Kitchen:" starts a room.' : ''}`}
        placeholder={
          withRooms ? 'Kitchen:\n- Wipe the counters\n- Empty the fridge' : '- Take out the trash\n- Lock the door'
        }
        multiline
        autoFocus
        value={pasted.value}
        onChangeText={pasted.set}
        style={box}
      />
    </PreviewSheet>
  );
}

function CopyPreview({ sourceId, name, ...props }: ImportProps & { sourceId: string; name: string }) {
  const source = useChecklist(sourceId, props.kind);
  const items = source.data?.items;
  const offered = useMemo(() => (items ?? []).map(({ id: _id, referencePhoto: _photo, ...task }) => task), [items]);
  return (
    <PreviewSheet {...props} title={`Copy from ${name}`} offered={offered}>
      <Loaded query={source}>
        {(list) =>
          list.items.length === 0 ? (
            <Text tone="secondary">That property has no tasks yet.</Text>
          ) : (
            list.items.some((item) => item.referencePhoto) && (
              <Text tone="secondary">Reference photos stay with their own property.</Text>
            )
          )
        }
      </Loaded>
    </PreviewSheet>
  );
}

/** The other properties whose list of this kind the user manages. */
export const useCopySources = (propertyId: string, kind: ChecklistKind) =>
  (useWorkspace().data ?? []).filter(
    ({ id, access }) => id !== propertyId && may(access, kind === 'turnover' ? 'manageTurnovers' : 'own'),
  );

export function CopySheet(props: ImportProps) {
  const sources = useCopySources(props.propertyId, props.kind);
  const [sourceId, setSourceId] = useState<string>();
  const source = sources.find(({ id }) => id === sourceId);
  if (source) return <CopyPreview {...props} sourceId={source.id} name={source.name} />;
  return (
    <Sheet title="Copy from another property" onClose={props.onClose}>
      <PropertyPicker properties={sources} onPick={setSourceId} />
    </Sheet>
  );
}

const box = { height: 140 };
