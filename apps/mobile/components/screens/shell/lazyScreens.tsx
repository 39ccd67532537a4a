import { lazy, Suspense, type ComponentType } from 'react';
import { Loading } from '@/components/ui/States';

/** Makes routes out of the screens of one module, which loads when the first of them opens. */
export const lazyScreens =
  <Screens extends Record<keyof Screens, ComponentType>>(load: () => Promise<Screens>) =>
  (name: keyof Screens) => {
    const Screen = lazy<ComponentType>(async () => ({ default: (await load())[name] }));
    return function LazyRoute() {
      return (
        <Suspense fallback={<Loading />}>
          <Screen />
        </Suspense>
      );
    };
  };
