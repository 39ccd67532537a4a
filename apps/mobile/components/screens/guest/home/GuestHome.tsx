import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '@/components/ui/BottomBar';
import { colors } from '@/constants/tokens';
import { takeOverFirstPage } from '@/lib/device/firstPage';
import { setPageTitle } from '@/lib/device/pageTitle';
import { useGuestUnread } from '@/lib/hooks/guestUnread';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { useHeldWhileCovered } from '@/lib/hooks/useHeldWhileCovered';
import { GuideFill } from '../GuidePictures';
import { SaveBadge, SaveStatus } from '../SaveStatus';
import { UnsentLine } from '../UnsentLine';
import { copyWithToast, useGuestNavigation } from '../useGuestActions';
import { guestBarItems } from './guestBar';
import { FIRST_LINKS, HomeView } from './HomeView';

const BETWEEN_LINKS_MS = 100;

/** How many page links to draw: more at each turn, so that a long guidebook never holds up a tap. */
function useLinkCount(pages: number, focused: boolean): number {
  const [count, setCount] = useState(FIRST_LINKS);
  useEffect(() => {
    if (count >= pages || !focused) return;
    const timer = setTimeout(() => setCount(count + FIRST_LINKS), BETWEEN_LINKS_MS);
    return () => clearTimeout(timer);
  }, [count, pages, focused]);
  return count;
}

const saveBadge = <SaveBadge />;
const saveStatus = (
  <>
    <SaveStatus />
    <UnsentLine />
  </>
);

export function GuestHome() {
  const { online, preview, doorChanged, guidebook: latest } = useGuidebook();
  const guidebook = useHeldWhileCovered(latest);
  const { open } = useGuestNavigation();
  const { top } = useSafeAreaInsets();
  const unread = useGuestUnread();
  const { name } = guidebook.property;
  const linkCount = useLinkCount(guidebook.pages.length, useIsFocused());
  useFocusEffect(useCallback(() => setPageTitle(name), [name]));
  useLayoutEffect(takeOverFirstPage, []);

  return (
    // The status bar keeps a pale ground of its own: its icons would be lost on a dark cover.
    <View style={[styles.screen, !preview && { paddingTop: top }]}>
      <HomeView
        guidebook={guidebook}
        linkCount={linkCount}
        offline={!online}
        doorChanged={doorChanged}
        Fill={GuideFill}
        badge={saveBadge}
        status={saveStatus}
        onOpen={open}
        onCopy={copyWithToast}
      />
      <BottomBar items={guestBarItems(open, unread)} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.card } });
