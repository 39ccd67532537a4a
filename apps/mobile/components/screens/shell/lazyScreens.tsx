import { lazy, Suspense, type ComponentType } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loading } from '@/components/ui/States';
import { patientImport } from '@/lib/device/patientImport';
import { useConnection } from '@/lib/hooks/session';

function Opening() {
  if (useConnection(({ online }) => online)) return <Loading />;
  return (
    <Screen title="Guestbook" back="/">
      <Empty
        icon="cloud-offline-outline"
        title="This needs a connection"
        detail="It opens by itself when you are back online."
      />
    </Screen>
  );
}

/** Makes routes out of the screens of one module. It loads when the first of them opens; the others then open at once. */
export function lazyScreens<Screens extends Record<keyof Screens, ComponentType>>(load: () => Promise<Screens>) {
  const Named = lazy(async () => {
    const screens = await patientImport(load);
    return {
      default: function NamedScreen({ name }: { name: keyof Screens }) {
        const Chosen: ComponentType = screens[name];
        return <Chosen />;
      },
    };
  });

  return (name: keyof Screens, Fallback: ComponentType = Opening) =>
    function LazyRoute() {
      return (
        <Suspense fallback={<Fallback />}>
          <Named name={name} />
        </Suspense>
      );
    };
}
