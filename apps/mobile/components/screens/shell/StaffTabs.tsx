import { Tabs } from 'expo-router';
import { BottomBar } from '@/components/ui/BottomBar';
import { AboveBarContext } from '@/components/ui/Screen';

const tabs = [
  { name: 'home', label: 'Properties', icon: 'home-outline' },
  { name: 'issues', label: 'Issues', icon: 'construct-outline' },
  { name: 'inbox', label: 'Inbox', icon: 'chatbubbles-outline' },
  { name: 'team', label: 'Team', icon: 'people-outline' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline' },
] as const;

export function StaffTabs() {
  return (
    <AboveBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <BottomBar
            items={tabs.map(({ name, ...tab }) => ({
              ...tab,
              current: state.routes[state.index]?.name === name,
              onPress: () => navigation.navigate(name),
            }))}
          />
        )}
      />
    </AboveBarContext>
  );
}
