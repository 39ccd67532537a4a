import { lazy, Suspense, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { Button, IconButton } from './Button';
import type { default as DragList, DragProps } from './DragList';
import { Inline } from './Stack';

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

const Gap = () => <View style={styles.gap} />;

/** The same rows without dragging, while its large script is on the way or when that cannot be fetched. */
function StillList<Item extends { id: string }>(props: DragProps<Item> & { onScrolled?(y: number): void }) {
  const { items, renderRow, header, footer, onScrolled } = props;
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderRow(item, index, (handle) => handle)}
      initialNumToRender={12}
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
 * It scrolls by itself, so use it in a `Screen` with `scroll={false}`.
 */
export function SortableList<Item extends { id: string }>(props: Props<Item>) {
  const { items, labelOf, renderItem, onReorder, header, footer } = props;
  const [moving, setMoving] = useState<string>();
  const scrolled = useRef(0);
  // A browser ends a drag with a click on the handle.
  const dragged = useRef(false);
  const offerSteps = (id: string) => setMoving(dragged.current ? undefined : id);

  function step(item: Item, to: number) {
    const order = items.filter(({ id }) => id !== item.id);
    order.splice(to, 0, item);
    onReorder(order);
    AccessibilityInfo.announceForAccessibility(`${labelOf(item)} is now ${to + 1} of ${items.length}`);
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
          {grip(
            <IconButton
              icon="reorder-two"
              label={`Move ${labelOf(item)}`}
              color={colors.secondary}
              onPress={() => offerSteps(item.id)}
              style={styles.handle}
            />,
          )}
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
    ),
  };

  return (
    <View style={styles.fill}>
      <Suspense fallback={<StillList {...list} onScrolled={(y) => (scrolled.current = y)} />}>
        <Dragging {...list} />
      </Suspense>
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
  content: { flex: 1 },
  steps: { padding: space.sm, borderTopWidth: 1, borderColor: colors.line },
  step: { flexGrow: 1, paddingHorizontal: space.sm },
});
