import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loading } from '@/components/ui/States';
import { useGuidebook } from '@/lib/hooks/guidebook';

/** Holds back a screen that needs `useStay` until the server has opened the stay. */
export function WithStay({ children }: { children: ReactNode }) {
  const { code, guidebook, stay, online, refresh } = useGuidebook();
  if (stay) return children;
  return (
    <Screen title={guidebook.property.name} back={`/g/${code}`}>
      {online ? (
        <Loading />
      ) : (
        <Empty
          icon="cloud-offline-outline"
          title="This needs a connection"
          action={{ label: 'Try again', onPress: refresh }}
        />
      )}
    </Screen>
  );
}
