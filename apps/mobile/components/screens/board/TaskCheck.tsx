import { memo, type SyntheticEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import { Icon } from '@/components/ui/Icon';
import { toastError } from '@/components/ui/Overlays';
import { Column } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/tokens';
import { tapFeedback } from '@/lib/device/haptics';
import { useTick } from '@/lib/hooks/fieldActions';

export const MARK = 30;

interface Props {
  item: ChecklistItem;
  propertyId: string;
  /** Who ticked it and when, if that was someone else. */
  byline: string | undefined;
  editable: boolean;
}

/** A browser would move the focus first, and render two rows again for it. The keyboard still reaches every task. */
const keepFocus = Platform.OS === 'web' && { onMouseDown: (event: SyntheticEvent) => event.preventDefault() };

const Words = memo(function Words({ item, byline, done }: Pick<Props, 'item' | 'byline'> & { done: boolean }) {
  return (
    <Column grow gap="hair" style={styles.words}>
      <Text step="reading" color={done ? colors.secondary : colors.text}>
        {item.text}
      </Text>
      {item.instruction ? <Text tone="secondary">{item.instruction}</Text> : null}
      {byline ? (
        <Text step="caption" tone="good">
          {byline}
        </Text>
      ) : null}
    </Column>
  );
});

/** The box and the words of a task. A tick changes only colors, so that nothing has to be laid out again. */
export function TaskCheck({ item, propertyId, byline, editable }: Props) {
  const { checked, saved, toggle } = useTick(propertyId, item.id);
  function press() {
    tapFeedback();
    toggle().catch(toastError);
  }
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      disabled={!editable}
      onPress={press}
      style={styles.check}
      {...keepFocus}
    >
      <View style={[styles.mark, checked ? styles.marked : !editable && styles.locked]}>
        <Icon name="checkmark" size={22} color={checked ? colors.onMain : 'transparent'} />
      </View>
      <Words item={item} byline={byline} done={saved} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  check: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 14,
  },
  words: { paddingTop: 3, pointerEvents: 'none' },
  mark: {
    width: MARK,
    height: MARK,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: colors.control,
  },
  locked: { backgroundColor: colors.quiet, borderColor: colors.line },
  marked: { backgroundColor: tones.good.text, borderColor: tones.good.text },
});
