import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/tokens';

interface Props {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage(): unknown };
  /** The id of the newest message. */
  newest: string | undefined;
  children: ReactNode;
}

const NEAR_END = 80;

/** Opens at the end, goes there for a new message, and stays there when the keyboard or a photo takes room. */
export function ThreadScroll({ query, newest, children }: Props) {
  const view = useRef<ScrollView>(null);
  const place = useRef<{ atEnd: boolean; shown?: string }>({ atEnd: true });

  function follow() {
    if (!place.current.atEnd && place.current.shown === newest) return;
    place.current = { atEnd: true, shown: newest };
    view.current?.scrollToEnd({ animated: false });
  }
  function track({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    place.current.atEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
  }

  return (
    <ScrollView
      ref={view}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => track(nativeEvent)}
      onLayout={follow}
      onContentSizeChange={follow}
      style={styles.view}
      contentContainerStyle={styles.content}
    >
      {query.hasNextPage && (
        <Button
          kind="link"
          label="Show earlier messages"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { marginHorizontal: -space.lg, marginTop: -space.md },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md, padding: space.lg },
});
