import { Suspense, use, type ComponentType } from 'react';
import { Loading } from '@/components/ui/States';

/** Makes routes out of the screens of one module. It loads when the first of them opens; the others then open at once. */
export function lazyScreens<Screens extends Record<keyof Screens, ComponentType>>(load: () => Promise<Screens>) {
  let loading: Promise<Screens> | undefined;
  const screens = () => (loading ??= load());

  function Loaded({ name }: { name: keyof Screens }) {
    const Screen: ComponentType = use(screens())[name];
    return <Screen />;
  }

  return (name: keyof Screens) =>
    function LazyRoute() {
      return (
        <Suspense fallback={<Loading />}>
          <Loaded name={name} />
        </Suspense>
      );
    };
}
