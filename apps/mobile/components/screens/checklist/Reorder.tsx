import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import { byRoom, roomTitle } from '@guestbook/domain/rooms';
import { Chips } from '@/components/ui/Choices';
import { SortableList } from '@/components/ui/SortableList';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';

/** The order of the rooms, or of one room's tasks: a long checklist is never dragged as a whole. */
export function Reorder({ items, onChange }: { items: ChecklistItem[]; onChange(items: ChecklistItem[]): void }) {
  const rooms = byRoom(items);
  const [chosen, setChosen] = useState<string>();
  const within = rooms.length === 1 ? rooms[0] : rooms.find(({ room }) => room === chosen);

  const rows = within
    ? within.items.map((item) => ({ id: item.id, label: item.text, tasks: [item] }))
    : rooms.map(({ room, items: tasks }) => ({ id: `room ${room}`, label: roomTitle(room), tasks }));

  const header = rooms.length > 1 && (
    <Chips
      label="What to reorder"
      options={[
        { value: undefined, label: 'Rooms' },
        ...rooms.map(({ room }) => ({ value: room, label: roomTitle(room) })),
      ]}
      value={chosen}
      onChange={setChosen}
    />
  );

  return (
    <SortableList
      key={within ? `in ${within.room}` : 'rooms'}
      items={rows}
      labelOf={({ label }) => label}
      renderItem={({ label }) => (
        <Text step="row" style={styles.label}>
          {label}
        </Text>
      )}
      onReorder={(order) => {
        const moved = order.flatMap(({ tasks }) => tasks);
        onChange(within ? rooms.flatMap((room) => (room === within ? moved : room.items)) : moved);
      }}
      header={header}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: space.md, paddingRight: space.md } });
