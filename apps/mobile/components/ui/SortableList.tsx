import { lazy, Suspense } from 'react';
import type { default as SortableRows, SortableProps } from './SortableRows';
import { Loading } from './States';

const Rows = lazy(() => import('./SortableRows')) as typeof SortableRows;

/** Rows that are reordered by dragging their handle, or by pressing it and then Move up or Move down. */
export function SortableList<Item extends { id: string }>(props: SortableProps<Item>) {
  return (
    <Suspense fallback={<Loading />}>
      <Rows {...props} />
    </Suspense>
  );
}
