import { router, type Href } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';
import type { Notification } from '@guestbook/domain/contract/notifications';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Empty, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { markRead, useNotifications } from '@/lib/hooks/notifications';
import { AlertsOffer } from './AlertsOffer';
import { NotificationRow } from './NotificationRow';

function open({ id, path, readAt }: Notification) {
  // With no signal it comes back unread, which is no reason to interrupt.
  if (!readAt) markRead([id]).catch(() => undefined);
  router.push(path as Href);
}

export function Notifications() {
  const query = useNotifications();
  const unread = query.data?.unread ?? 0;
  const readAll = () =>
    markRead().catch((error: unknown) => {
      toastError(error);
      void query.refetch();
    });

  return (
    <Screen
      title="Notifications"
      back="/home"
      scroll={false}
      actions={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <FlatList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <NotificationRow item={item} onPress={() => open(item)} />}
            contentContainerStyle={styles.content}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            ListHeaderComponent={
              <>
                <AlertsOffer />
                {unread > 0 && (
                  <Inline wrap style={styles.unread}>
                    <Text tone="secondary">{`${unread} unread`}</Text>
                    <Button kind="link" label="Mark all read" onPress={readAll} />
                  </Inline>
                )}
              </>
            }
            ListFooterComponent={query.isFetchingNextPage ? Loading : null}
            ListEmptyComponent={
              <Empty
                icon="notifications-outline"
                title="Nothing new"
                detail="Jobs, finished turnovers, issues and messages show up here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, unread: { justifyContent: 'space-between' } });
