import { z } from 'zod';
import { checklistItemInput, type ChecklistItem } from '@guestbook/domain/contract/checklists';
import { roomTitle, type Room } from '@guestbook/domain/rooms';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';

const roomName = z.object({ section: checklistItemInput.shape.section });

interface Props {
  room: Room<ChecklistItem>;
  /** Takes the tasks that replace the room's. */
  onChange(tasks: ChecklistItem[]): void;
  onClose(): void;
}

export function RoomSheet({ room, onChange, onClose }: Props) {
  const form = useSchemaForm({
    schema: roomName,
    initial: { section: room.room },
    save: async ({ section }) => onChange(room.items.map((item) => ({ ...item, section: section ?? '' }))),
  });
  return (
    <Sheet
      title={roomTitle(room.room)}
      onClose={onClose}
      footer={<Button kind="main" label="Done" onPress={form.submit} />}
    >
      <FormField control={form.control} name="section" label="Room name" onSubmitEditing={form.submit} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={`Remove room and its ${plural(room.items.length, 'task')}`}
        onPress={() => onChange([])}
      />
    </Sheet>
  );
}
