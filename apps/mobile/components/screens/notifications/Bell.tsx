import { router } from 'expo-router';
import { IconButton } from '@/components/ui/Button';
import { useNotifications } from '@/lib/hooks/notifications';

export function Bell() {
  const { data } = useNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      count={data?.unread}
      onPress={() => router.push('/notifications')}
    />
  );
}
