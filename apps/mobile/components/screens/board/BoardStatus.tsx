import { StyleSheet } from 'react-native';
import { allows } from '@guestbook/domain/turnoverRules';
import { Button } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Column, Inline } from '@/components/ui/Stack';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { StatusPills, TaskProgress } from '../turnover/Standing';
import { SyncLine } from '../unsent/SyncLine';
import { useBoard, useTicks } from './boardState';

function Done() {
  return <TaskProgress done={useTicks().checked.size} of={useBoard().work.turnover.items.length} />;
}

/** Undo while nothing is done; after that, a switch between the whole list and what is left of it. */
function Shortcut() {
  const { work, editable, narrowed, showAll } = useBoard();
  const { checked, narrow } = useTicks();
  const { turnover, summary } = work;
  const { undoStart } = useFieldActions(summary.id);
  if (narrowed) return <Button kind="link" label="Show all" onPress={showAll} />;
  if (editable && checked.size + turnover.media.length === 0 && allows(turnover, 'undoStart')) {
    return <Button kind="link" label="Undo start" onPress={() => undoStart().catch(toastError)} />;
  }
  if (checked.size === 0 || checked.size === turnover.items.length) return null;
  return <Button kind="link" label="What's left" onPress={() => narrow()} />;
}

/** Stays above the list: the status, the progress, and where the work is. */
export function BoardStatus() {
  const { turnover, submitUnsent } = useBoard().work;
  return (
    <>
      <Inline wrap>
        <StatusPills turnover={turnover} unsent={submitUnsent} />
        <Column style={styles.progress}>
          <Done />
        </Column>
      </Inline>
      <Inline>
        <Column grow>
          <SyncLine small />
        </Column>
        <Shortcut />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, maxWidth: '100%' },
});
