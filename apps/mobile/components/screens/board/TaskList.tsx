import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import { byRoom, roomTitle, type Room } from '@guestbook/domain/rooms';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/tokens';
import { useTicks, type Narrowed } from './boardState';
import { BoardSummary } from './BoardSummary';
import { TaskRow } from './TaskRow';

type Line = ChecklistItem | Room<ChecklistItem>;

const MEASURE_MS = 50;

const RoomCount = memo(function RoomCount({
  room,
  done,
  of,
  lacksPhoto,
}: {
  room: string;
  done: number;
  of: number;
  lacksPhoto: boolean;
}) {
  const all = done === of && !lacksPhoto;
  return (
    <Inline gap="xs" style={styles.room}>
      <Text step="section" heading={2} style={styles.fill}>
        {roomTitle(room)}
      </Text>
      {all && <Icon name="checkmark-circle" size={18} color={tones.good.text} />}
      <Text
        step="label"
        tone={all ? 'good' : 'secondary'}
      >{`${done} of ${of}${lacksPhoto ? ', photo needed' : ''}`}</Text>
    </Inline>
  );
});

function RoomHeading({ room, items }: Room<ChecklistItem>) {
  const { checked, missing } = useTicks();
  const done = items.filter(({ id }) => checked.has(id)).length;
  const lacksPhoto =
    done === items.length && missing().withoutPhoto.some((lacking) => items.some(({ id }) => id === lacking.id));
  return <RoomCount room={room} done={done} of={items.length} lacksPhoto={lacksPhoto} />;
}

export const TaskList = memo(function TaskList({ items, narrowed }: { items: ChecklistItem[]; narrowed?: Narrowed }) {
  const list = useRef<FlatList<Line>>(null);
  const lines = useMemo(
    () =>
      byRoom(items).flatMap((room): Line[] => {
        const shown = narrowed ? room.items.filter(({ id }) => narrowed.ids.has(id)) : room.items;
        return shown.length > 0 ? [room, ...shown] : [];
      }),
    [items, narrowed],
  );

  const target = lines.findIndex((line) => 'id' in line && line.id === narrowed?.jumpTo);
  useEffect(() => {
    if (target >= 0) list.current?.scrollToIndex({ index: target, viewPosition: 0.5, animated: false });
  }, [target, narrowed]);

  return (
    <FlatList
      // A narrowed list starts from its top, with no measurements left from the whole one.
      key={narrowed ? `narrowed ${narrowed.jumpTo}` : 'whole'}
      ref={list}
      data={lines}
      keyExtractor={(line) => ('id' in line ? line.id : `room ${line.room}`)}
      renderItem={({ item }) =>
        'id' in item ? <TaskRow item={item} highlighted={item.id === narrowed?.jumpTo} /> : <RoomHeading {...item} />
      }
      ListHeaderComponent={narrowed ? null : BoardSummary}
      onScrollToIndexFailed={({ index }) =>
        setTimeout(() => list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }), MEASURE_MS)
      }
      initialNumToRender={16}
      windowSize={7}
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { marginHorizontal: -space.lg, marginTop: -space.md },
  content: { paddingBottom: space.xxl },
  room: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
