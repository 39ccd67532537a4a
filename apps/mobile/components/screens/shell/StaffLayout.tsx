import { Redirect, Stack } from 'expo-router';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Loading } from '@/components/ui/States';
import { useLive } from '@/lib/hooks/live';
import { UserContext, useSession } from '@/lib/hooks/session';
import { stackOptions } from './stackOptions';

export function StaffLayout() {
  const { known, session } = useSession();
  useLive(session?.token);
  if (!known) return <Loading />;
  if (!session) return <Redirect href="/sign-in" />;
  return (
    <UserContext key={session.user.id} value={session.user}>
      <GestureHandlerRootView style={styles.fill}>
        <Stack screenOptions={stackOptions} />
      </GestureHandlerRootView>
    </UserContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
