import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';

export function Home() {
  return (
    <Screen title="Properties">
      <Empty icon="home-outline" title="Add your first property" />
    </Screen>
  );
}
