import { lazy, Suspense, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { IconButton } from './Button';
import type { default as DragList, DragProps } from './DragList';
import { MoveSteps } from './MoveSteps';
import { toast } from './Overlays';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Item> {
  items: Item[];
  /** What screen readers call the item. */
  labelOf(item: Item): string;
  /** The row, to the right of its handle. */
  renderItem(item: Item): ReactNode;
  /** Put the new order in `items` at once. */
  onReorder(items: Item[]): void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Dragging needs every row mounted, which blocks the screen on a longer list. */
const MOST_DRAGGED = 60;

const Gap = () => <View style={styles.gap} />;

/** The same rows without dragging: for a long list, and while the large script is on the way or cannot be fetched. */
function StillList<Item extends { id: string }>(props: DragProps<Item> & { onScrolled?(y: number): void }) {
  const { items, renderRow, header, footer, onScrolled } = props;
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderRow(item, index, (handle) => handle)}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View style={styles.above}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.below}>{footer}</View> : null}
      contentContainerStyle={styles.padded}
      onScroll={({ nativeEvent }) => onScrolled?.(nativeEvent.contentOffset.y)}
    />
  );
}

const Dragging = lazy(() => import('./DragList').catch(() => ({ default: StillList }))) as typeof DragList;

/**
 * Rows that are reordered by dragging their handle, or by pressing it and then Move up or Move down.
 * A long list shows each row's position in place of a handle, and takes a typed one.
 * It scrolls by itself, so use it in a `Screen` with `scroll={false}`.
 */
export function SortableList<Item extends { id: string }>(props: Props<Item>) {
  const { items, labelOf, renderItem, onReorder, header, footer } = props;
  const [moving, setMoving] = useState<string>();
  const long = items.length > MOST_DRAGGED;
  const scrolled = useRef(0);
  // A browser ends a drag with a click on the handle.
  const dragged = useRef(false);
  const offerSteps = (id: string) => setMoving(dragged.current ? undefined : id);

  function step(item: Item, to: number) {
    const order = items.filter(({ id }) => id !== item.id);
    order.splice(to, 0, item);
    onReorder(order);
    const moved = `${labelOf(item)} is now ${to + 1} of ${items.length}`;
    // After a jump the row is out of sight.
    if (Math.abs(to - items.indexOf(item)) > 1) {
      setMoving(undefined);
      toast(moved);
    } else AccessibilityInfo.announceForAccessibility(moved);
  }

  const list: DragProps<Item> = {
    items,
    header,
    footer,
    gap: space.sm,
    contentStyle: [styles.padded, styles.spaced],
    scrolled: () => scrolled.current,
    onHold: offerSteps,
    onDrop(order) {
      setMoving(undefined);
      onReorder(order);
    },
    onDragging(dragging) {
      if (dragging) dragged.current = true;
      else setTimeout(() => (dragged.current = false), 100);
    },
    renderRow: (item, index, grip) => (
      <View style={styles.item}>
        <View style={styles.row}>
          {long ? (
            <Tap
              aria-label={`Move ${labelOf(item)}, position ${index + 1}`}
              onPress={() => offerSteps(item.id)}
              style={[styles.handle, styles.position]}
            >
              <Text step="label" color={colors.link} center>
                {index + 1}
              </Text>
            </Tap>
          ) : (
            grip(
              <IconButton
                icon="reorder-two"
                label={`Move ${labelOf(item)}`}
                color={colors.secondary}
                onPress={() => offerSteps(item.id)}
                style={styles.handle}
              />,
            )
          )}
          <View style={styles.content}>{renderItem(item)}</View>
        </View>
        {moving === item.id && (
          <MoveSteps
            index={index}
            count={items.length}
            byPosition={long}
            onMove={(to) => step(item, to)}
            onDone={() => setMoving(undefined)}
          />
        )}
      </View>
    ),
  };

  return (
    <View style={styles.fill}>
      {long ? (
        <StillList {...list} />
      ) : (
        <Suspense fallback={<StillList {...list} onScrolled={(y) => (scrolled.current = y)} />}>
          <Dragging {...list} />
        </Suspense>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, marginHorizontal: -space.lg, marginTop: -space.md },
  padded: { padding: space.lg },
  spaced: { gap: space.lg },
  above: { paddingBottom: space.lg },
  below: { paddingTop: space.lg },
  gap: { height: space.sm },
  item: { borderRadius: corners.card, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { minHeight: 52 },
  position: { paddingHorizontal: space.sm },
  content: { flex: 1 },
});
