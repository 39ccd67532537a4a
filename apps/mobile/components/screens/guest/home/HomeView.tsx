import { memo, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import type { ShownGuidebook } from '@guestbook/domain/guidebook';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLook } from '@/components/ui/look';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, sizes, space } from '@/constants/tokens';
import { Details } from '../arrival/Details';
import { Essentials, hasNetwork, type OnCopy } from '../arrival/Essentials';
import type { GuestPath } from '../paths';
import { PageLinks, type PictureFill } from './PageLinks';
import { Scenery } from './Scenery';

interface Props {
  guidebook: ShownGuidebook;
  linkCount?: number;
  offline?: boolean;
  doorChanged?: boolean;
  /** Without it, pictures keep their places in plain color. */
  Fill?: PictureFill;
  /** Over the cover. */
  badge?: ReactNode;
  /** Below the arrival card, so that the door code never moves when it changes. */
  status?: ReactNode;
  onOpen?(path: GuestPath): void;
  onCopy?: OnCopy;
}

/** The door code does not wait for the links to any more pages than these. */
export const FIRST_LINKS = 12;
const LONG_NAME = 24;
const OVERLAP = space.xxl;
/** Nothing on a phone, where the cover runs to the edges. In CSS, since the server draws this for any window. */
const FRAMED = Platform.OS === 'web' ? `clamp(0px, 100vw - ${sizes.column - 2 * space.lg}px, ${corners.sheet}px)` : 0;

/** The guests' first screen. It needs no router, storage or network, so the server draws it too. */
export const HomeView = memo(function HomeView(props: Props) {
  const { guidebook, linkCount = FIRST_LINKS, offline, doorChanged, Fill, badge, status, onOpen, onCopy } = props;
  const { property, arrival, wifi, checkedOutAt } = guidebook;
  const { main, onMain } = useLook();
  const arrivalPage = guidebook.pages.find(({ type }) => type === 'arrival');
  const pages = guidebook.pages.filter((page) => page !== arrivalPage).slice(0, linkCount);
  const hasCard = arrivalPage !== undefined || hasNetwork(wifi);

  return (
    <ScrollView testID="scroller" role="main" style={styles.page}>
      <View style={{ backgroundColor: main }}>
        <View
          style={[
            styles.frame,
            property.cover ? [styles.cover, { backgroundColor: property.cover.color ?? main }] : styles.scenery,
          ]}
        >
          {property.cover ? Fill && <Fill picture={property.cover} width={1280} /> : <Scenery />}
          <Inline style={styles.tools}>
            <View style={styles.fill}>{badge}</View>
            <Tool icon="search" label="Search" onPress={() => onOpen?.('search')} />
            <Tool icon="settings-outline" label="Settings" onPress={() => onOpen?.('settings')} />
          </Inline>
        </View>
        <Column gap="hair" style={[styles.column, styles.band, hasCard && styles.bandUnderCard]}>
          <Text step={property.name.length > LONG_NAME ? 'title' : 'display'} heading={1} color={onMain}>
            {property.name}
          </Text>
          {property.address ? (
            <Text color={onMain} numberOfLines={2}>
              {property.address}
            </Text>
          ) : null}
        </Column>
      </View>

      <Column gap="xl" style={[styles.column, styles.content, hasCard && styles.overBand]}>
        {hasCard && (
          <Details
            header={arrivalPage && <ArrivalLink title={arrivalPage.title} onPress={() => onOpen?.('arrival')} />}
          >
            <Essentials {...{ arrival, wifi, checkedOutAt, doorChanged, onCopy }} lines={3} />
          </Details>
        )}
        {status}
        {pages.length > 0 && (
          <Column>
            <Text step="title" heading={2}>
              Your guidebook
            </Text>
            <PageLinks pages={pages} layout={property.layout} Fill={Fill} offline={offline} onOpen={onOpen} />
          </Column>
        )}
        {guidebook.pages.length === 0 && (
          <Empty
            icon="book-outline"
            title="Your host is still writing this guidebook"
            action={{ label: 'Message your host', onPress: () => onOpen?.('messages') }}
          />
        )}
      </Column>
    </ScrollView>
  );
});

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={22} color={colors.text} />
    </Tap>
  );
}

function ArrivalLink({ title, onPress }: { title: string; onPress(): void }) {
  const { accent, tint } = useLook();
  return (
    <Tap aria-label={`${title}: see all`} onPress={onPress} style={[styles.arrival, { backgroundColor: tint }]}>
      <Text step="section" style={styles.fill}>
        {title}
      </Text>
      <Text step="label" color={accent} style={styles.whole}>
        See all
      </Text>
      <Icon name="chevron-forward" size={18} color={accent} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  whole: { flexShrink: 0 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingHorizontal: space.lg },
  frame: {
    width: '100%',
    maxWidth: sizes.column - 2 * space.lg,
    alignSelf: 'center',
    overflow: 'hidden',
    marginTop: FRAMED as number,
    borderRadius: FRAMED,
  },
  cover: { aspectRatio: 2.3 },
  scenery: { height: 132, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  tools: { position: 'absolute', top: space.sm, left: space.lg, right: space.lg },
  tool: { alignItems: 'center', borderRadius: corners.round, backgroundColor: colors.card },
  band: { paddingVertical: space.lg },
  bandUnderCard: { paddingBottom: space.lg + OVERLAP },
  content: { paddingVertical: space.xxl },
  overBand: { marginTop: -OVERLAP, paddingTop: 0 },
  arrival: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 52,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
});
