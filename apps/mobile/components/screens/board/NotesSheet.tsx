import { useState } from 'react';
import { may } from '@guestbook/domain/permissions';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import type { SteadyWork } from '../turnover/steadyWork';
import { NoteComposer, NoteThread } from '../turnover/Notes';

const LATEST = 20;

/** Shared with the submit's note, so that words typed in either are in front of their author in both. */
export const noteDraft = (propertyId: string) => `note/${propertyId}`;

/** The newest comes first, so that it is in view however long the notes are and however little room the keyboard leaves. */
export function NotesSheet({ work: { turnover, summary, unsent }, onClose }: { work: SteadyWork; onClose(): void }) {
  const { addNote } = useFieldActions(summary.id);
  const [all, setAll] = useState(false);
  const notes = turnover.noteEntries;
  const earlier = all ? 0 : Math.max(0, notes.length - LATEST);
  return (
    <Sheet
      title="Notes"
      onClose={onClose}
      footer={
        may(summary.access, 'writeTurnoverNotes') && <NoteComposer draft={noteDraft(summary.id)} send={addNote} />
      }
    >
      {notes.length > 0 ? (
        <NoteThread notes={notes.slice(earlier).reverse()} unsent={unsent} />
      ) : (
        <Text tone="secondary">No notes yet. The host and the team see what is written here; guests never do.</Text>
      )}
      {earlier > 0 && (
        <Button kind="link" label={`Show ${plural(earlier, 'earlier note')}`} onPress={() => setAll(true)} />
      )}
    </Sheet>
  );
}
