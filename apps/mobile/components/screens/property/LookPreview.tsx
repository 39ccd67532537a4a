import { StyleSheet, View } from 'react-native';
import { propertyFields } from '@guestbook/domain/contract/properties';
import { templateTitles } from '@guestbook/domain/pageTemplates';
import { pageIcons } from '@guestbook/domain/pageTypes';
import { defaultTheme } from '@guestbook/domain/themeTokens';
import { Icon } from '@/components/ui/Icon';
import { useLook } from '@/components/ui/look';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { colors, corners, space } from '@/constants/tokens';
import { Scenery } from '../guest/home/Scenery';
import type { GuestLook } from './LookFields';

interface Props extends GuestLook {
  name: string;
  coverUri?: string;
}

const samples = ['wifi', 'rules', 'amenities'] as const;

/** The top of the guests' first screen in miniature. Its height is the same for every choice, so nothing below it jumps. */
export function LookPreview(props: Props) {
  const themeColor = propertyFields.shape.themeColor.safeParse(props.themeColor).data ?? defaultTheme.themeColor;
  return (
    <View accessible role="img" aria-label="Preview of the guidebook" style={styles.frame}>
      <ThemeScope themeColor={themeColor} themeFont={props.themeFont}>
        <Miniature {...props} />
      </ThemeScope>
    </View>
  );
}

function Miniature({ name, coverUri, layout }: Props) {
  const { main, onMain, accent, tint } = useLook();
  const pages = pageStyles[layout];
  return (
    <>
      <View style={[styles.head, { backgroundColor: main }]}>
        {coverUri ? <Photo uri={coverUri} label="" style={styles.cover} /> : <Scenery />}
        <Text step="section" color={onMain} numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name.trim() || 'Your property'}
        </Text>
      </View>
      <View style={[styles.pages, pages.all]}>
        {samples.map((type) => (
          <View key={type} style={pages.one}>
            <View style={[styles.badge, pages.badge, { backgroundColor: tint }]}>
              <Icon name={pageIcons[type]} size={16} color={accent} />
            </View>
            <Text step="caption" bold numberOfLines={1} allowFontScaling={false} style={pages.title}>
              {templateTitles[type]}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const box = { borderRadius: corners.control, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card };

const styles = StyleSheet.create({
  frame: { ...box, height: 240, overflow: 'hidden', borderRadius: corners.card, backgroundColor: colors.page },
  head: { height: 124, justifyContent: 'flex-end' },
  cover: { flex: 1 },
  name: { flexShrink: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
  pages: { flex: 1, padding: space.md, backgroundColor: colors.page },
  badge: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
});

const pageStyles = {
  list: StyleSheet.create({
    all: { paddingVertical: space.xs },
    one: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    badge: {},
    title: {},
  }),
  grid: StyleSheet.create({
    all: { flexDirection: 'row', gap: space.sm },
    one: { ...box, flex: 1, justifyContent: 'space-between', padding: space.sm },
    badge: {},
    title: {},
  }),
  cards: StyleSheet.create({
    all: { gap: space.sm },
    one: { ...box, overflow: 'hidden' },
    badge: { width: '100%', height: 46, borderRadius: 0 },
    title: { paddingHorizontal: space.sm, paddingVertical: 6 },
  }),
};
