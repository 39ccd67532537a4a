import { lazyScreens } from './lazyScreens';

/** Every staff screen loads from one module, which a guest's browser never downloads. */
export const lazyStaff = lazyScreens(() => import('../staff'));
