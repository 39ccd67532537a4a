import { StyleSheet } from 'react-native';
import { allows } from '@guestbook/domain/turnoverRules';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toastError } from '@/components/ui/Overlays';
import { Column, Inline } from '@/components/ui/Stack';
import { colors, space } from '@/constants/tokens';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { useNotices } from '@/lib/hooks/workspace';
import { StatusPills, TaskProgress } from '../turnover/Standing';
import { SyncLine } from '../unsent/SyncLine';
import { useBoard } from './boardState';

interface Props {
  narrowed: boolean;
  onNarrow(): void;
  onShowAll(): void;
}

/** Stays above the list: the status, the progress, and anything that the server decided otherwise. */
export function BoardStatus({ narrowed, onNarrow, onShowAll }: Props) {
  const { work, editable, checked } = useBoard();
  const { turnover, summary } = work;
  const { undoStart } = useFieldActions(summary.id);
  const [notice] = useNotices(summary.id);
  const untouched = checked.size === 0 && turnover.media.length === 0;
  return (
    <Column gap="xs" style={styles.strip}>
      <Inline wrap gap="sm">
        <StatusPills turnover={turnover} unsent={work.submitUnsent} />
        <Column style={styles.progress}>
          <TaskProgress done={checked.size} of={turnover.items.length} />
        </Column>
      </Inline>
      <Inline>
        <Column grow>
          <SyncLine />
        </Column>
        {narrowed ? (
          <Button kind="link" label="Show all" onPress={onShowAll} />
        ) : editable && untouched && allows(turnover, 'undoStart') ? (
          <Button kind="link" label="Undo start" onPress={() => undoStart().catch(toastError)} />
        ) : checked.size > 0 && checked.size < turnover.items.length ? (
          <Button kind="link" label="What's left" onPress={onNarrow} />
        ) : null}
      </Inline>
      {notice && <Notice tone="attention" title={notice.text} action={{ label: 'Got it', onPress: notice.dismiss }} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: -space.lg,
    marginVertical: -space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  progress: { flexGrow: 1, flexBasis: 130 },
});
