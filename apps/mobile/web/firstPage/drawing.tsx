// Draws a guest's first screen as HTML, on the server and in the service worker.
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { AppRegistry, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { ShownGuidebook } from '@guestbook/domain/guidebook';
import { guestBarItems } from '@/components/screens/guest/home/guestBar';
import { HomeView } from '@/components/screens/guest/home/HomeView';
import { BottomBar } from '@/components/ui/BottomBar';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { typeScale } from '@/constants/tokens';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** react-native-web's addition to the registry. */
const registry = AppRegistry as unknown as { getApplication(name: string): { getStyleElement(): ReactElement } };
AppRegistry.registerComponent('first', () => View);

/** The app's shell with a drawing laid over its root. The app removes the drawing once it has drawn the same. */
export function drawOver(shell: string, title: string, screen: ReactElement): string {
  const drawing = renderToStaticMarkup(<SafeAreaInsetsContext value={NO_INSETS}>{screen}</SafeAreaInsetsContext>);
  const styles = renderToStaticMarkup(registry.getApplication('first').getStyleElement());
  const about = renderToStaticMarkup(
    <>
      <title>{title}</title>
      <meta property="og:title" content={title} />
      <meta name="robots" content="noindex" />
      <meta name="referrer" content="no-referrer" />
    </>,
  );
  return shell
    .replace(/<title>.*<\/title>/, () => about)
    .replace('</head>', (end) => styles + end)
    .replace('<div id="root"></div>', (root) => `${root}<div id="first">${drawing}</div>`);
}

export const drawHome = (
  shell: string,
  guidebook: ShownGuidebook,
  words?: { badge: ReactElement; status: ReactElement },
) =>
  drawOver(
    shell,
    guidebook.property.name,
    <ThemeScope {...guidebook.property}>
      <HomeView guidebook={guidebook} status={<View style={{ height: typeScale.body.lineHeight }} />} {...words} />
      <BottomBar items={guestBarItems(() => undefined)} />
    </ThemeScope>,
  );
