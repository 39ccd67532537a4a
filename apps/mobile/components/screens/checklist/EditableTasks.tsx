import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import { byRoom, roomTitle, type Room } from '@guestbook/domain/rooms';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { colors, sizes, space } from '@/constants/tokens';
import { useWorkPicture } from '@/lib/hooks/workPhotos';

type Line = ChecklistItem | Room<ChecklistItem> | { addTo: string };

interface Props {
  items: ChecklistItem[];
  withRooms: boolean;
  header: ReactElement;
  footer: ReactElement;
  onEdit(task: ChecklistItem): void;
  onEditRoom(room: Room<ChecklistItem>): void;
  onAdd(room: string): void;
}

function TaskLine({ task, onPress }: { task: ChecklistItem; onPress(): void }) {
  const reference = useWorkPicture(task.referencePhoto, 320);
  return (
    <ListLine centered onPress={onPress}>
      <Column grow gap="hair">
        <Text step="reading">{task.text}</Text>
        {task.instruction ? (
          <Text tone="secondary" numberOfLines={2}>
            {task.instruction}
          </Text>
        ) : null}
        {task.photoRequired && <Pill icon="camera-outline" label="Photo required" />}
      </Column>
      {task.referencePhoto && <Photo uri={reference} label="" color={task.referencePhoto.color} style={styles.photo} />}
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </ListLine>
  );
}

export function EditableTasks({ items, withRooms, header, footer, onEdit, onEditRoom, onAdd }: Props) {
  const lines = useMemo(
    () => (withRooms ? byRoom(items).flatMap((room): Line[] => [room, ...room.items, { addTo: room.room }]) : items),
    [items, withRooms],
  );

  function renderLine({ item: line }: { item: Line }) {
    if ('id' in line) return <TaskLine task={line} onPress={() => onEdit(line)} />;
    if ('addTo' in line) {
      const spoken = `Add task to ${roomTitle(line.addTo)}`;
      return (
        <Button
          kind="link"
          icon="add"
          label="Add task"
          spoken={spoken}
          onPress={() => onAdd(line.addTo)}
          style={styles.add}
        />
      );
    }
    return (
      <Inline style={styles.room}>
        <Text step="section" heading={2} style={styles.roomName}>
          {roomTitle(line.room)}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Edit ${roomTitle(line.room)}`}
          color={colors.secondary}
          onPress={() => onEditRoom(line)}
        />
      </Inline>
    );
  }

  return (
    <UnderHeader>
      <FlatList<Line>
        data={lines}
        keyExtractor={(line) => ('id' in line ? line.id : 'addTo' in line ? `add ${line.addTo}` : `room ${line.room}`)}
        renderItem={renderLine}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        initialNumToRender={16}
        windowSize={7}
        showsVerticalScrollIndicator={false}
      />
    </UnderHeader>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.lg },
  room: { marginTop: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  roomName: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  photo: { width: sizes.touch, height: sizes.touch, borderRadius: space.sm },
  add: { alignSelf: 'flex-start', marginLeft: -space.sm },
});
