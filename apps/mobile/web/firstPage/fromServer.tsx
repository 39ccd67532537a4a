// The server's first pages. The build bundles this for Node, beside the web app.
import { pageOutline, type FirstPageRenderer, type ShownGuidebook } from '@guestbook/domain/guidebook';
import { KeepOpenPill } from '@/components/screens/guest/KeepOpenPill';
import { SaveLine } from '@/components/screens/guest/SaveLine';
import { Labelled } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, corners, sizes, space, typeScale } from '@/constants/tokens';
import { drawHome, drawOver } from './drawing';

const control = { padding: space.md, borderRadius: corners.control, fontSize: typeScale.reading.fontSize };

/** Only what the home screen shows, so that a long guidebook does not delay its door code. */
const homePart = (guidebook: ShownGuidebook): ShownGuidebook => ({
  ...guidebook,
  pages: guidebook.pages.map((page) => ({
    ...pageOutline(page),
    excerpt: page.excerpt,
    images: page.images.slice(0, 1),
  })),
});

/** The page looks finished, and on a weak signal its buttons may not work for a while. */
const stillLoading = {
  // `beforeApp` swaps the two.
  badge: (
    <>
      <div data-until-stalled>
        <Column>
          <Pill icon="cloud-download-outline" label="Loading…" />
        </Column>
      </div>
      <div data-once-stalled hidden>
        <Column>
          <KeepOpenPill />
        </Column>
      </div>
    </>
  ),
  status: <SaveLine saved={false}>Still loading. Not saved for offline yet.</SaveLine>,
};

export const renderer: FirstPageRenderer = {
  home(shell, code, whole) {
    const guidebook = homePart(whole);
    const data = JSON.stringify({ code, guidebook }).replaceAll('<', '\\u003c');
    return drawHome(shell, guidebook, stillLoading).replace(
      '</body>',
      (end) => `<script type="application/json" id="first-guidebook">${data}</script>${end}`,
    );
  },

  // A plain form, so that it works before any script has loaded.
  refusal: (shell, message) =>
    drawOver(
      shell,
      'Guestbook',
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
