import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { AboveBarContext } from '@/components/ui/Screen';
import { useGuestUnread } from '@/lib/hooks/guestUnread';
import { lazyGuest } from '../shell/lazyGuest';
import { guestBarItems } from './home/guestBar';
import type { GuestPath } from './paths';
import { useGuestNavigation } from './useGuestActions';
import { Waiting } from './Waiting';

/** Puts a screen over the bottom bar. Tabs replace each other, so going back always leads to the guide. */
export function guestTab(current: GuestPath, name: Parameters<typeof lazyGuest>[0]) {
  const Screen = lazyGuest(name, Waiting);
  return function GuestTab() {
    const { home, open } = useGuestNavigation();
    const unread = useGuestUnread();
    // Choosing places for a plan is a step of that plan.
    if (useLocalSearchParams().plan) return <Screen />;
    const go = (path: GuestPath) => (path ? open(path, 'replace') : router.dismissTo(home));
    return (
      <View style={styles.fill}>
        <AboveBarContext value>
          <Screen />
        </AboveBarContext>
        <BottomBar items={guestBarItems(go, unread, current)} />
      </View>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
