import { toast } from '@/components/ui/Overlays';
import { Text } from '@/components/ui/Text';
import { useResetTurnover } from '@/lib/hooks/turnovers';
import { NoteSheet } from './NoteSheet';

export function ResetSheet({ turnoverId, onClose }: { turnoverId: string; onClose(): void }) {
  const reset = useResetTurnover(turnoverId);
  return (
    <NoteSheet
      title="Reset to Needs Cleaning"
      draft={`reset/${turnoverId}`}
      label="What to redo (optional)"
      action="Reset"
      run={(note) => reset.mutateAsync(note).then(() => toast('Reset to Needs Cleaning'))}
      onClose={onClose}
    >
      <Text step="reading">
        A fresh checklist opens and the team is told. A redo goes to the usual cleaner, or else back to whoever had it.
        This turnover stays in the history as it is.
      </Text>
    </NoteSheet>
  );
}
