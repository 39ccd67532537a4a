import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '@/components/ui/BottomBar';
import { Pill } from '@/components/ui/Pill';
import { colors } from '@/constants/tokens';
import { setPageTitle } from '@/lib/device/pageTitle';
import { useGuestUnread } from '@/lib/hooks/guestUnread';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { takeOverFirstPage } from '@/lib/device/firstPage';
import { GuideFill } from '../GuidePictures';
import { SaveStatus } from '../SaveStatus';
import { copyWithToast, useGuestNavigation } from '../useGuestActions';
import { guestBarItems } from './guestBar';
import { HomeView } from './HomeView';

/** The door code does not wait for the links to any more pages than these. */
const FIRST_LINKS = 12;
const AFTER_PAINT_MS = 50;

export function GuestHome() {
  const { guidebook, stay, online, preview } = useGuidebook();
  const { open } = useGuestNavigation();
  const { top } = useSafeAreaInsets();
  const unread = useGuestUnread(stay);
  const { name } = guidebook.property;
  useFocusEffect(useCallback(() => setPageTitle(name), [name]));
  const [whole, setWhole] = useState(guidebook.pages.length <= FIRST_LINKS);
  // A timer, not a deferred render: each picture that is saved would start that over.
  useEffect(() => {
    const timer = setTimeout(() => setWhole(true), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  useLayoutEffect(() => {
    if (whole) takeOverFirstPage();
  }, [whole]);
  const pages = guidebook.pages
    .filter(({ type }, index) => whole || index < FIRST_LINKS || type === 'arrival')
    .map((page) => (page.partial && !online ? { ...page, excerpt: 'Needs a connection' } : page));

  return (
    // The status bar keeps a pale ground of its own: its icons would be lost on a dark cover.
    <View style={[styles.screen, !preview && { paddingTop: top }]}>
      <HomeView
        guidebook={{ ...guidebook, pages }}
        Fill={GuideFill}
        badge={!online && <Pill tone="attention" icon="cloud-offline-outline" label="No signal" />}
        status={<SaveStatus />}
        onOpen={open}
        onCopy={copyWithToast}
      />
      <BottomBar items={guestBarItems(open, unread)} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.card } });
