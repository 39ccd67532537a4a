// Stand in for the router's site map, its own not-found page, its developer toasts, <Head>,
// configured redirects, native tabs and screens, and the header options of a stack.
import { Fragment } from 'react';

const Nothing = () => null;
const same = <Value>(value: Value) => value;

export const Head = { Provider: Fragment };
export { Nothing as Sitemap, Nothing as Unmatched, Nothing as Toast, Nothing as ToastWrapper };
export { Nothing as initScreensFeatureFlags, Nothing as isNativeTabTrigger };
export { same as mapProtectedScreen, same as validateStackPresentation };
