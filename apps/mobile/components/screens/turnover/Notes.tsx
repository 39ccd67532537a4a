import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { noteInput, type Note } from '@guestbook/domain/contract/notes';
import { momentLabel } from '@guestbook/domain/times';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, corners, space, tones } from '@/constants/tokens';
import { useUser } from '@/lib/hooks/session';
import { useDraft } from '@/lib/hooks/useDraft';

const occasions = {
  submit: { label: 'Submitted' },
  reset: { label: 'To redo', tone: 'attention' },
  resolved: { label: 'Resolved', tone: 'good' },
  reopened: { label: 'Reopened', tone: 'attention' },
} as const;

/** Notes, each with its author and time. */
export function NoteThread({ notes, unsent }: { notes: Note[]; unsent?: ReadonlySet<string> }) {
  const userId = useUser().id;
  return (
    <Column gap="sm">
      {notes.map(({ id, kind, text, authorId, authorName, createdAt, receivedAt, late }) => (
        <Column key={id} gap="xs" style={[styles.note, authorId === userId && styles.mine]}>
          <Inline wrap style={styles.byline}>
            <Text step="label">{authorName}</Text>
            <Text step="caption" color={colors.secondaryOnFill}>
              {momentLabel(createdAt)}
            </Text>
            {kind !== 'note' && <Pill {...occasions[kind]} />}
            {late && <Pill label={`Late: arrived ${momentLabel(receivedAt)}`} />}
            {unsent?.has(id) && <Pill icon="cloud-upload-outline" label="Not sent yet" />}
          </Inline>
          {text ? (
            <Text step="reading" selectable>
              {text}
            </Text>
          ) : null}
        </Column>
      ))}
    </Column>
  );
}

/** The words stay in the field, across restarts too, until `send` has them. */
export function NoteComposer({ draft, send }: { draft: string; send(text: string): Promise<unknown> }) {
  const words = useDraft(useUser().id, draft, '');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function submit() {
    const { data, error: refusal } = noteInput.safeParse({ text: words.value });
    setError(refusal?.issues[0]?.message);
    if (!data) return;
    setBusy(true);
    await send(data.text).then(words.clear, (failure: Error) => setError(failure.message));
    setBusy(false);
  }

  return (
    <Field
      label="Write a note"
      hideLabel
      placeholder="Write a note"
      multiline
      value={words.value}
      onChangeText={words.set}
      error={error}
      style={styles.input}
      trailing={
        <IconButton
          icon="send"
          label="Send note"
          color={colors.link}
          disabled={busy || !words.value.trim()}
          onPress={submit}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  note: {
    padding: space.md,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  mine: { backgroundColor: tones.active.fill, borderColor: tones.active.line },
  byline: { rowGap: space.hair },
  input: { minHeight: 46, maxHeight: 120 },
});
