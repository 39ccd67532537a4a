import { lazy, Suspense, type ComponentType } from 'react';
import { Loading } from '@/components/ui/States';
import type * as Staff from '../staff';

/** Every staff screen loads from one module, which a guest's browser never downloads. */
export function lazyStaff(name: keyof typeof Staff) {
  const Screen = lazy<ComponentType>(async () => ({ default: (await import('../staff'))[name] }));
  return function StaffRoute() {
    return (
      <Suspense fallback={<Loading />}>
        <Screen />
      </Suspense>
    );
  };
}
