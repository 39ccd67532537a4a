import { lazy, Suspense, type ComponentType } from 'react';
import { Loading } from '@/components/ui/States';

/** Makes routes out of the screens of one module. It loads when the first of them opens; the others then open at once. */
export function lazyScreens<Screens extends Record<keyof Screens, ComponentType>>(load: () => Promise<Screens>) {
  const Named = lazy(async () => {
    const screens = await load();
    return {
      default: function NamedScreen({ name }: { name: keyof Screens }) {
        const Screen: ComponentType = screens[name];
        return <Screen />;
      },
    };
  });

  return (name: keyof Screens, Fallback: ComponentType = Loading) =>
    function LazyRoute() {
      return (
        <Suspense fallback={<Fallback />}>
          <Named name={name} />
        </Suspense>
      );
    };
}
