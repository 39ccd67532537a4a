import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { colors, corners, space } from '@/constants/tokens';
import { Button, IconButton } from './Button';
import { Inline } from './Stack';

export interface SortableProps<Item> {
  items: Item[];
  /** What screen readers call the item. */
  labelOf(item: Item): string;
  /** The row, to the right of its handle. */
  renderItem(item: Item): ReactNode;
  /** Put the new order in `items` at once. */
  onReorder(items: Item[]): void;
  /** Makes the list its own scroll view, which follows a drag. Use it in a `Screen` with `scroll={false}`. */
  scrolls?: { header?: ReactNode; footer?: ReactNode };
}

export default function SortableRows<Item extends { id: string }>(props: SortableProps<Item>) {
  const { items, labelOf, renderItem, onReorder, scrolls } = props;
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const [moving, setMoving] = useState<string>();
  // A browser ends a drag with a click on the handle.
  const dragged = useRef(false);

  function step(item: Item, to: number) {
    if (to < 0 || to >= items.length) return;
    const order = items.filter(({ id }) => id !== item.id);
    order.splice(to, 0, item);
    onReorder(order);
    AccessibilityInfo.announceForAccessibility(`${labelOf(item)} is now ${to + 1} of ${items.length}`);
  }

  const row = ({ item, index }: { item: Item; index: number }) => (
    <View style={styles.item}>
      <View style={styles.row}>
        <Sortable.Handle>
          <IconButton
            icon="reorder-two"
            label={`Move ${labelOf(item)}`}
            color={colors.secondary}
            onPress={() => {
              if (!dragged.current) setMoving(item.id);
              dragged.current = false;
            }}
            style={styles.handle}
          />
        </Sortable.Handle>
        <View style={styles.content}>{renderItem(item)}</View>
      </View>
      {moving === item.id && (
        <Inline wrap style={styles.steps}>
          <Button label="Move up" disabled={index === 0} onPress={() => step(item, index - 1)} style={styles.step} />
          <Button
            label="Move down"
            disabled={index === items.length - 1}
            onPress={() => step(item, index + 1)}
            style={styles.step}
          />
          <Button kind="link" label="Done" onPress={() => setMoving(undefined)} />
        </Inline>
      )}
    </View>
  );

  const list = (
    <Sortable.Grid
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={row}
      customHandle
      rowGap={space.sm}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={0.8}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrolls && scrollView}
      onOrderChange={() => void (dragged.current = true)}
      onDragEnd={({ data, key, fromIndex, toIndex }) => {
        setMoving(fromIndex === toIndex && !dragged.current ? key : undefined);
        if (fromIndex !== toIndex) onReorder(data);
        setTimeout(() => (dragged.current = false), 100);
      }}
    />
  );

  return (
    <GestureHandlerRootView style={scrolls ? styles.scroll : styles.inPlace}>
      {scrolls ? (
        <Animated.ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          {scrolls.header}
          {list}
          {scrolls.footer}
        </Animated.ScrollView>
      ) : (
        list
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  inPlace: { flexGrow: 0 },
  scroll: { flex: 1, marginHorizontal: -space.lg, marginTop: -space.md },
  page: { gap: space.lg, padding: space.lg },
  item: { borderRadius: corners.card, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { minHeight: 52 },
  content: { flex: 1 },
  steps: { padding: space.sm, borderTopWidth: 1, borderColor: colors.line },
  step: { flexGrow: 1, paddingHorizontal: space.sm },
});
