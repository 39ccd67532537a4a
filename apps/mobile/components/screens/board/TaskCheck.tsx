import { StyleSheet, View } from 'react-native';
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

/** The box and the words of a task. A tick changes only their colors, so that nothing has to be laid out again. */
export function TaskCheck({ item, propertyId, byline, editable }: Props) {
  const { checked, toggle } = useTick(propertyId, item.id);
  function press() {
    tapFeedback();
    toggle().catch(toastError);
  }
  return (
    <Tap role="checkbox" aria-checked={checked} disabled={!editable} onPress={press} style={styles.check}>
      <View style={[styles.mark, checked ? styles.marked : !editable && styles.locked]}>
        <Icon name="checkmark" size={22} color={checked ? colors.onMain : 'transparent'} />
      </View>
      <Column grow gap="hair" style={styles.words}>
        <Text step="reading" color={checked ? colors.secondary : colors.text}>
          {item.text}
        </Text>
        {item.instruction ? <Text tone="secondary">{item.instruction}</Text> : null}
        {byline ? (
          <Text step="caption" tone="good">
            {byline}
          </Text>
        ) : null}
      </Column>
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
  words: { paddingTop: 3 },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: colors.control,
  },
  locked: { backgroundColor: colors.quiet, borderColor: colors.line },
  marked: { backgroundColor: tones.good.text, borderColor: tones.good.text },
});
