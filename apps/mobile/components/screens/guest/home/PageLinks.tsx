import { memo, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type DimensionValue } from 'react-native';
import type { GuidePage } from '@guestbook/domain/contract/guest';
import type { Picture } from '@guestbook/domain/contract/media';
import { isOnlineOnly, needsConnection, type ShownPage } from '@guestbook/domain/guidebook';
import { pageIcons } from '@guestbook/domain/pageTypes';
import type { ImageWidth, Layout } from '@guestbook/domain/vocabulary';
import { Icon } from '@/components/ui/Icon';
import { useLook } from '@/components/ui/look';
import { Column } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, sizes, space } from '@/constants/tokens';
import { panel } from '../arrival/Details';
import { pathOfPage, type GuestPath } from '../paths';

/** Draws a picture over its parent, or nothing while there is none to be had. */
export type PictureFill = ComponentType<{ picture: Picture; width: ImageWidth }>;

interface LinkProps {
  page: GuidePage;
  /** Says that the page is not saved. */
  note?: string;
  Fill?: PictureFill;
  onPress(): void;
}

/** The page's icon on the host's tint, under its first photo if it has one. */
function Emblem({
  page,
  Fill,
  size,
  width,
  style,
}: Omit<LinkProps, 'onPress'> & { size: number; width: ImageWidth; style: object }) {
  const { accent, tint } = useLook();
  const [picture] = page.images;
  return (
    <View style={[styles.emblem, { backgroundColor: tint }, style]}>
      <Icon name={pageIcons[page.type]} size={size} color={accent} />
      {picture && Fill && <Fill picture={picture} width={width} />}
    </View>
  );
}

function Excerpt({ page, note, lines }: Pick<LinkProps, 'page' | 'note'> & { lines: number }) {
  const words = [note, page.excerpt].filter(Boolean).join(' · ');
  if (!words) return null;
  return (
    <Text tone="secondary" numberOfLines={lines}>
      {words}
    </Text>
  );
}

function ListRow({ page, note, onPress }: LinkProps) {
  return (
    <Tap aria-label={page.title} onPress={onPress} style={styles.row}>
      <Emblem page={page} size={22} width={320} style={styles.disc} />
      <View style={styles.fill}>
        <Text step="reading" bold>
          {page.title}
        </Text>
        <Excerpt page={page} note={note} lines={1} />
      </View>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </Tap>
  );
}

function GridTile({ page, note, Fill, onPress }: LinkProps) {
  return (
    <View style={styles.cell}>
      <Tap aria-label={page.title} onPress={onPress} style={styles.tile}>
        <Emblem page={page} Fill={Fill} size={36} width={800} style={styles.square} />
        <View>
          <Text step="row" center>
            {page.title}
          </Text>
          {note && (
            <Text step="caption" tone="secondary" center>
              {note}
            </Text>
          )}
        </View>
      </Tap>
    </View>
  );
}

function StoryCard({ page, note, Fill, onPress }: LinkProps) {
  const pictured = page.images.length > 0;
  return (
    <Tap aria-label={page.title} onPress={onPress} style={[styles.card, !pictured && styles.sideways]}>
      <Emblem page={page} Fill={Fill} size={32} width={800} style={pictured ? styles.banner : styles.spine} />
      <Column gap="xs" grow={!pictured} style={styles.story}>
        <Text step="section">{page.title}</Text>
        <Excerpt page={page} note={note} lines={3} />
      </Column>
    </Tap>
  );
}

const links = { list: ListRow, grid: GridTile, cards: StoryCard } satisfies Record<
  Layout,
  (props: LinkProps) => ReactNode
>;

interface Props {
  layout: Layout;
  offline?: boolean;
  Fill?: PictureFill;
  onOpen?(path: GuestPath): void;
}

const PageLink = memo(function PageLink({ page, layout, offline, Fill, onOpen }: Props & { page: ShownPage }) {
  const Link = links[layout];
  const note = offline && needsConnection(page) ? 'Needs a connection' : isOnlineOnly(page) ? 'Online only' : undefined;
  return <Link page={page} note={note} Fill={Fill} onPress={() => onOpen?.(pathOfPage(page))} />;
});

export function PageLinks({ pages, ...props }: Props & { pages: ShownPage[] }) {
  return (
    <View style={styles[props.layout]}>
      {pages.map((page) => (
        <PageLink key={page.id} page={page} {...props} />
      ))}
    </View>
  );
}

/** Two tiles to a row, or three in a window as wide as the column. */
const CELL = Platform.OS === 'web' ? `clamp(33.33%, (${sizes.column}px - 100vw) * 999, 50%)` : '50%';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emblem: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },

  list: { borderTopWidth: 1, borderColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  disc: { width: 44, height: 44, borderRadius: corners.round },

  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, rowGap: space.lg },
  cell: { width: CELL as DimensionValue, paddingHorizontal: 6 },
  tile: { gap: space.sm },
  square: { width: '100%', aspectRatio: 1.35, borderRadius: corners.sheet },

  cards: { gap: space.lg },
  card: panel,
  sideways: { flexDirection: 'row' },
  banner: { width: '100%', aspectRatio: 2 },
  spine: { width: 84, minHeight: 88 },
  story: { justifyContent: 'center', padding: space.lg },
});
