import { router, useFocusEffect, type Href } from 'expo-router';
import { createContext, useCallback, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/tokens';
import { backInBrowser, onBackButton } from '@/lib/device/backButton';
import { AboveKeyboard, FormScroll } from '@/lib/device/keyboard';
import { setPageTitle } from '@/lib/device/pageTitle';
import { ADD_BUTTON_CLEARANCE, IconButton } from './Button';
import { ScreenToast } from './Overlays';
import { Column, Inline } from './Stack';
import { Text } from './Text';

/** True under a bottom bar, which keeps clear of the home indicator itself. */
export const AboveBarContext = createContext(false);

/** Goes back, or to `fallback` when the screen was opened by a link. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else if (typeof fallback !== 'string' || !backInBrowser(fallback)) router.replace(fallback);
}

// A title is never cut. The header does not scroll away, so a long one is set smaller and large text grows less there.
const LONG_TITLE = 32;
const HEADER_GROWTH = 1.5;

interface Props {
  title: string;
  subtitle?: string;
  /** Shows a back button; this is where it leads when there is no history. */
  back?: Href;
  actions?: ReactNode;
  /** Fixed in the header, under the title: a status. */
  strip?: ReactNode;
  /** Fixed below the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** Floats over the content: an add button. */
  floating?: ReactNode;
  /** Turn off when the content scrolls by itself, as a virtualised list does. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ title, subtitle, back, actions, strip, footer, floating, scroll = true, children }: Props) {
  const insets = useSafeAreaInsets();
  const bottom = useContext(AboveBarContext) ? 0 : insets.bottom;
  const step = title.length > LONG_TITLE ? 'row' : back ? 'section' : 'title';
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
  // After a link has started the app there is no history, and Android's button would close it.
  useFocusEffect(
    useCallback(
      () =>
        onBackButton(() => {
          if (!back || router.canGoBack()) return false;
          router.replace(back);
          return true;
        }),
      [back],
    ),
  );

  return (
    <AboveKeyboard style={styles.page} inset={bottom}>
      <View role="banner" style={[styles.bar, styles.header, { paddingTop: insets.top }]}>
        <Inline gap="xs" style={[styles.column, styles.titleRow, back ? styles.withBack : null]}>
          {back && <IconButton icon="chevron-back" label="Back" onPress={() => goBack(back)} />}
          <View style={styles.fill}>
            <Text step={step} heading={1} maxFontSizeMultiplier={HEADER_GROWTH}>
              {title}
            </Text>
            {subtitle ? (
              <Text step="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={HEADER_GROWTH}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </Inline>
        {strip ? <View style={[styles.column, styles.strip]}>{strip}</View> : null}
      </View>
      <View role="main" style={styles.fill}>
        {scroll ? (
          <FormScroll contentContainerStyle={[styles.column, styles.content]}>{children}</FormScroll>
        ) : (
          <Column grow style={[styles.column, styles.list]}>
            {children}
          </Column>
        )}
        {floating && <View style={styles.column}>{floating}</View>}
        <ScreenToast lift={floating ? ADD_BUTTON_CLEARANCE : space.md} />
        {footer ? (
          <View style={[styles.bar, styles.footer]}>
            <Column gap="sm" style={[styles.column, styles.footerRow]}>
              {footer}
            </Column>
          </View>
        ) : null}
        <View style={[{ height: bottom }, footer ? styles.bar : null]} />
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  bar: { backgroundColor: colors.card, borderColor: colors.line },
  header: { borderBottomWidth: 1 },
  titleRow: { minHeight: sizes.bar, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: 6 },
  strip: { paddingHorizontal: space.lg },
  withBack: { paddingLeft: space.xs },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
  list: { paddingHorizontal: space.lg, paddingTop: space.md },
  footer: { borderTopWidth: 1 },
  footerRow: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
