import { useState, type ReactNode } from 'react';
import { text } from '@guestbook/domain/contract/fields';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/lib/hooks/session';
import { useDraft } from '@/lib/hooks/useDraft';

interface Props {
  title: string;
  /** Names the draft that keeps the note if the sheet closes. */
  draft: string;
  label: string;
  /** What to say when the note is needed but empty. */
  whenEmpty?: string;
  action: string;
  run(note: string): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** A step that can carry a note: submit, reset, resolve, reopen. */
export function NoteSheet({ title, draft, label, whenEmpty, action, run, onClose, children }: Props) {
  const note = useDraft(useUser().id, draft, '');
  const [state, setState] = useState<{ busy?: boolean; error?: string; failure?: string }>({});

  async function go() {
    const { data, error } = (whenEmpty ? text().min(1, { error: whenEmpty }) : text()).safeParse(note.value);
    if (data === undefined) return setState({ error: error?.issues[0]?.message });
    setState({ busy: true });
    try {
      await run(data);
      note.clear();
      onClose();
    } catch (failure) {
      setState({ failure: (failure as Error).message });
    }
  }

  // The note is in the footer, so it and its error are in view however long the content is.
  const footer = (
    <>
      <Field label={label} multiline value={note.value} onChangeText={note.set} error={state.error} style={short} />
      {state.failure && <Notice tone="bad" title={state.failure} />}
      <Button kind="main" label={action} busy={state.busy} onPress={go} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}

const short = { minHeight: 68, maxHeight: 120 };
