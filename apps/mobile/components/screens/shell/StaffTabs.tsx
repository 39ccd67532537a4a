import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { AboveBarContext } from '@/components/ui/Screen';
import { useStaffBar } from '@/lib/hooks/staffBar';

function Bar({ current, open }: { current: string | undefined; open(name: string): void }) {
  const { openIssues, unreadMessages, hasInbox, hasTeam } = useStaffBar();
  const tabs = [
    { name: 'home', label: 'Properties', icon: 'home-outline', works: true },
    { name: 'issues', label: 'Issues', icon: 'construct-outline', works: true, count: openIssues },
    { name: 'inbox', label: 'Inbox', icon: 'chatbubbles-outline', works: hasInbox, count: unreadMessages },
    { name: 'team', label: 'Team', icon: 'people-outline', works: hasTeam },
    { name: 'settings', label: 'Settings', icon: 'settings-outline', works: true },
  ] as const;
  const items = tabs
    .filter(({ name, works }) => works || name === current)
    .map((tab) => ({ ...tab, current: tab.name === current, onPress: () => open(tab.name) }));
  return <BottomBar items={items} />;
}

/** In a browser, the keyboard would otherwise walk through the controls of the tabs underneath. */
function Scene({ children }: { children: ReactNode }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: covered ? 'none' : 'flex' }}>{children}</View>;
}

export function StaffTabs() {
  return (
    <AboveBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={({ state, navigation }) => (
          <Bar current={state.routes[state.index]?.name} open={(name) => navigation.navigate(name)} />
        )}
      />
    </AboveBarContext>
  );
}
