import { lazyScreens } from './lazyScreens';

/** Places, plans, messages, checkout and settings load from one module, so that reading the guidebook never waits for them. */
export const lazyGuest = lazyScreens(() => import('../guestExtras'));
