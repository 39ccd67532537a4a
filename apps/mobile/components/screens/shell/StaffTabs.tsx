import { Tabs } from 'expo-router/js-tabs';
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

export function StaffTabs() {
  return (
    <AboveBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <Bar current={state.routes[state.index]?.name} open={(name) => navigation.navigate(name)} />
        )}
      />
    </AboveBarContext>
  );
}
