import { Tabs } from 'expo-router/js-tabs';
import { may, type Action } from '@guestbook/domain/permissions';
import { BottomBar, type BarItem } from '@/components/ui/BottomBar';
import { AboveBarContext } from '@/components/ui/Screen';
import { useMemberships } from '@/lib/hooks/team';
import { useWorkspace } from '@/lib/hooks/workspace';

interface Tab extends Pick<BarItem, 'label' | 'icon'> {
  name: string;
  /** The tab shows for people who may do this at some property, and for new hosts, who have none yet. */
  needs?: Action;
  counts?: 'openIssues' | 'unreadMessages';
}

const tabs: Tab[] = [
  { name: 'home', label: 'Properties', icon: 'home-outline' },
  { name: 'issues', label: 'Issues', icon: 'construct-outline', counts: 'openIssues' },
  { name: 'inbox', label: 'Inbox', icon: 'chatbubbles-outline', needs: 'viewMessages', counts: 'unreadMessages' },
  { name: 'team', label: 'Team', icon: 'people-outline', needs: 'own' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline' },
];

function Bar({ current, open }: { current: string | undefined; open(name: string): void }) {
  const { data: properties } = useWorkspace();
  const empty = properties?.length === 0;
  const { data: memberships } = useMemberships(empty);
  const newHost = empty && memberships?.length === 0;
  const works = ({ needs }: Tab) => !needs || newHost || properties?.some(({ access }) => may(access, needs));
  const items = tabs
    .filter((tab) => tab.name === current || works(tab))
    .map(({ name, label, icon, counts }) => ({
      label,
      icon,
      count: counts && properties?.reduce((sum, property) => sum + property[counts], 0),
      current: name === current,
      onPress: () => open(name),
    }));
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
