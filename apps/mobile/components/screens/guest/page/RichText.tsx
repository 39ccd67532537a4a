import { Text as NativeText, StyleSheet, View } from 'react-native';
import type { Block, Span } from '@guestbook/domain/contract/pages';
import { linkProps } from '@/components/ui/LinkTap';
import { useLook } from '@/components/ui/look';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';

const BULLETS = ['•', '◦'];

function Spans({ spans, heading }: { spans: Span[]; heading: boolean }) {
  const { accent, font } = useLook();
  return spans.map(({ text, bold, italic, underline, strike, href }, index) => {
    if (!(bold || italic || underline || strike || href)) return text;
    const lined = underline || href;
    return (
      <NativeText
        key={index}
        {...(href && linkProps(href))}
        style={[
          bold && styles.bold,
          italic && styles.italic,
          font(Boolean(bold) || heading, italic),
          lined ? (strike ? styles.bothLines : styles.underline) : strike && styles.strike,
          href ? { color: accent } : null,
        ]}
      >
        {text}
      </NativeText>
    );
  });
}

function BlockView({ block, first }: { block: Block; first: boolean }) {
  const { accent } = useLook();
  const words = <Spans spans={block.spans} heading={block.type === 'heading'} />;
  switch (block.type) {
    case 'heading':
      return (
        <Text selectable step={block.level === 2 ? 'title' : 'section'} heading={2} style={!first && styles.heading}>
          {words}
        </Text>
      );
    case 'item':
      return (
        <View style={[styles.item, { marginLeft: block.depth * space.xl }]}>
          <Text step="reading" color={accent} style={[styles.reading, styles.marker]}>
            {block.number === undefined ? BULLETS[block.depth % BULLETS.length] : `${block.number}.`}
          </Text>
          <Text selectable step="reading" style={[styles.reading, styles.fill]}>
            {words}
          </Text>
        </View>
      );
    default:
      return (
        <Text selectable step="reading" style={[styles.reading, block.type === 'quote' && styles.quote]}>
          {words}
        </Text>
      );
  }
}

/** A page's text as native text. */
export function RichText({ blocks }: { blocks: Block[] }) {
  if (blocks.length === 0) return null;
  return (
    <View>
      {blocks.map((block, index) => {
        const inList = block.type === 'item' && blocks[index - 1]?.type === 'item';
        return (
          <View key={index} style={index > 0 && (inList ? styles.close : styles.apart)}>
            <BlockView block={block} first={index === 0} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { lineHeight: 26 },
  apart: { marginTop: space.md },
  close: { marginTop: space.xs },
  heading: { marginTop: space.md },
  item: { flexDirection: 'row', gap: space.sm },
  marker: { flexShrink: 0, minWidth: space.lg, textAlign: 'right' },
  fill: { flex: 1 },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.control },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  bothLines: { textDecorationLine: 'underline line-through' },
});
