import { router, type Href } from 'expo-router';
import { FlatList } from 'react-native';
import type { Notification } from '@guestbook/domain/contract/notifications';
import { Button, IconButton } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loaded, Loading } from '@/components/ui/States';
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
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      back="/home"
      scroll={false}
      actions={
        <>
          {unread > 0 && <Button kind="link" label="Mark all read" onPress={readAll} />}
          <IconButton
            icon="options-outline"
            label="Notification settings"
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <FlatList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <NotificationRow item={item} onPress={() => open(item)} />}
            contentContainerStyle={{ flexGrow: 1 }}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            ListHeaderComponent={AlertsOffer}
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
