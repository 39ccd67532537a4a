import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '@guestbook/domain/contract/messages';
import { messageCategoryLabels } from '@guestbook/domain/messageCategories';
import { momentLabel } from '@guestbook/domain/times';
import { useLook } from '@/components/ui/look';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Thumbnails, type Thumbnail } from '@/components/ui/Thumbnails';
import { colors, corners, space } from '@/constants/tokens';

export type Said = Pick<
  Message,
  'id' | 'text' | 'category' | 'senderRole' | 'senderName' | 'createdAt' | 'readAt' | 'media'
>;

interface Props {
  message: Said;
  /** It was written on the reader's side of the thread. */
  ours: boolean;
  photos: Thumbnail[];
  /** Replaces "Sent" or "Read" while it is not delivered. */
  status?: string;
  children?: ReactNode;
}

export function CategoryPill({ category }: Pick<Message, 'category'>) {
  if (category === 'question') return null;
  return <Pill label={messageCategoryLabels[category]} tone={category === 'help' ? 'bad' : 'attention'} />;
}

export function Bubble({ message, ours, photos, status, children }: Props) {
  const { tint } = useLook();
  const { text, category, senderRole, senderName, createdAt, readAt } = message;
  const facts = [
    senderRole === 'guest' ? (ours ? 'You' : 'Guest') : (senderName ?? 'The team'),
    momentLabel(createdAt),
    ours && (status ?? (readAt ? 'Read' : 'Sent')),
  ];
  return (
    <Column gap="xs" style={[styles.message, ours && styles.ours]}>
      <Column gap="sm" style={[styles.bubble, ours && { backgroundColor: tint, borderColor: tint }]}>
        {senderRole === 'guest' && <CategoryPill category={category} />}
        <Text step="reading" selectable>
          {text}
        </Text>
        <Thumbnails photos={photos} />
      </Column>
      <Text step="caption" tone="secondary" style={styles.facts}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '88%', alignSelf: 'flex-start', alignItems: 'flex-start' },
  ours: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  facts: { paddingHorizontal: space.xs },
});
