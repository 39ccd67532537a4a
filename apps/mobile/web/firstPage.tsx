// Draws a guest's first screen on the server. The build bundles this for Node, beside the web app.
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { AppRegistry, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { FirstPageRenderer } from '@guestbook/domain/guidebook';
import { guestBarItems } from '@/components/screens/guest/home/guestBar';
import { HomeView } from '@/components/screens/guest/home/HomeView';
import { BottomBar } from '@/components/ui/BottomBar';
import { Labelled } from '@/components/ui/Field';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { colors, corners, sizes, space, typeScale } from '@/constants/tokens';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** react-native-web's addition to the registry. */
const registry = AppRegistry as unknown as { getApplication(name: string): { getStyleElement(): ReactElement } };
AppRegistry.registerComponent('first', () => View);

function render(screen: ReactElement) {
  const html = renderToStaticMarkup(<SafeAreaInsetsContext value={NO_INSETS}>{screen}</SafeAreaInsetsContext>);
  return { html, css: renderToStaticMarkup(registry.getApplication('first').getStyleElement()) };
}

const control = { padding: space.md, borderRadius: corners.control, fontSize: typeScale.reading.fontSize };

export const renderer: FirstPageRenderer = {
  home: (guidebook) =>
    render(
      <ThemeScope {...guidebook.property}>
        <HomeView guidebook={guidebook} status={<View style={{ height: typeScale.body.lineHeight }} />} />
        <BottomBar items={guestBarItems(() => undefined)} />
      </ThemeScope>,
    ),

  // A plain form, so that it works before any script has loaded.
  refusal: (message) =>
    render(
      <form action="/g" role="main">
        <Column gap="lg" style={{ width: '100%', maxWidth: sizes.column, margin: 'auto', padding: space.lg }}>
          <Text step="section" heading={1}>
            Open your guidebook
          </Text>
          <Labelled label="Guest code" error={message}>
            <input
              name="code"
              aria-label="Guest code"
              required
              autoCapitalize="characters"
              autoComplete="off"
              spellCheck={false}
              style={{ ...control, border: `1px solid ${colors.control}` }}
            />
          </Labelled>
          <button style={{ ...control, border: 0, fontWeight: 600, color: colors.onMain, background: colors.main }}>
            Open guidebook
          </button>
        </Column>
      </form>,
    ),
};
