import { useMemo, type ReactNode } from 'react';
import { checklistItemInput, type ChecklistItem, type ChecklistKind } from '@guestbook/domain/contract/checklists';
import { limits } from '@guestbook/domain/limits';
import { byRoom, roomNames } from '@guestbook/domain/rooms';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export type Offered = Pick<ChecklistItem, 'section' | 'text'> &
  Partial<Pick<ChecklistItem, 'instruction' | 'photoRequired'>>;

export interface ImportProps {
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
export function PreviewSheet({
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
    // Further apart, a repeat may belong to another room that was not written as a heading.
    const isDoubled = (task: Offered, index: number) => JSON.stringify(task) === JSON.stringify(offered[index - 1]);
    return offered
      .filter((task, index) => !isDoubled(task, index))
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
