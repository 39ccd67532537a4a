import { useRef, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

/** The look comes in as props: a module that this script shared with another would join every guest's first load. */
export interface DragProps<Item> {
  items: Item[];
  /** `grip` makes a part of the row the place to drag it by. */
  renderRow(item: Item, index: number, grip: (handle: ReactElement) => ReactElement): ReactElement;
  onDrop(items: Item[]): void;
  /** A handle was held and let go in place, which phones do not report as a press. */
  onHold(id: string): void;
  /** Called as rows change places under a drag, and as it ends. */
  onDragging(dragging: boolean): void;
  /** How far the list that this one replaces was scrolled. */
  scrolled(): number;
  header?: ReactNode;
  footer?: ReactNode;
  gap: number;
  contentStyle: StyleProp<ViewStyle>;
}

const grip = (handle: ReactElement) => <Sortable.Handle>{handle}</Sortable.Handle>;

export default function DragList<Item extends { id: string }>(props: DragProps<Item>) {
  const { items, renderRow, onDrop, onHold, onDragging, scrolled, header, footer, gap, contentStyle } = props;
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const placed = useRef(false);

  function takeOver() {
    if (!placed.current) scrollView.current?.scrollTo({ y: scrolled(), animated: false });
    placed.current = true;
  }

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        onContentSizeChange={takeOver}
      >
        {header}
        <Sortable.Grid
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderRow(item, index, grip)}
          customHandle
          rowGap={gap}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={0.8}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollView}
          onOrderChange={() => onDragging(true)}
          onDragEnd={({ data, key, fromIndex, toIndex }) => {
            if (fromIndex === toIndex) onHold(key);
            else onDrop(data);
            onDragging(false);
          }}
        />
        {footer}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}
