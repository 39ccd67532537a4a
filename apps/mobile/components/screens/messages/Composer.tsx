import { useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { limits } from '@guestbook/domain/limits';
import { messageCategories, messageCategoryLabels, type MessageCategory } from '@guestbook/domain/messageCategories';
import { textProblem } from '@guestbook/domain/textProblem';
import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { useLook } from '@/components/ui/look';
import { Notice } from '@/components/ui/Notice';
import { Column, Inline } from '@/components/ui/Stack';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { corners, sizes, space } from '@/constants/tokens';
import type { Picked } from '@/lib/device/picker';
import { usePhotoDraft } from '@/lib/hooks/photoDraft';
import { useDraft } from '@/lib/hooks/useDraft';
import { usePhotoPicker } from '../media/AddPhoto';

export interface Written {
  text: string;
  category: MessageCategory;
  photos: Picked[];
}

interface Props {
  /** Whose draft this is, and of which thread. */
  owner: string;
  name: string;
  withCategory?: boolean;
  /** Resolves once the message is safe, and is done with its photos' files. Until then nothing is cleared. */
  onSend(message: Written): Promise<unknown>;
}

const categories = messageCategories.map((value) => ({ value, label: messageCategoryLabels[value] }));
const blank: Omit<Written, 'photos'> = { text: '', category: 'question' };

const BUTTONS_WIDTH = 195;
const LETTER_WIDTH = 8.5;

/** Browsers do not grow a field with its text, so its rows are estimated. */
function rowsFor(text: string, windowWidth: number) {
  const letters = (Math.min(windowWidth, sizes.column) - BUTTONS_WIDTH) / LETTER_WIDTH;
  const rows = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / letters)), 0);
  return Math.min(5, rows);
}

export function Composer({ owner, name, withCategory, onSend }: Props) {
  const { main, onMain } = useLook();
  const { width } = useWindowDimensions();
  const draft = useDraft(owner, name, blank);
  const attached = usePhotoDraft(owner, name, limits.photosPerMessage);
  const { pick, busy: picking } = usePhotoPicker(attached.picker);
  const [failure, setFailure] = useState<string>();
  const [sending, setSending] = useState(false);
  const latest = useRef<string>(undefined);

  const { text, category } = draft.value;
  const { photos } = attached;
  const tooLong = textProblem(text);
  const words = text.trim() || (photos.length > 1 ? 'Photos' : photos.length > 0 ? 'Photo' : '');
  const full = attached.picker.room <= 0 || Boolean(picking) || sending;

  async function send() {
    setSending(true);
    setFailure(undefined);
    latest.current = text;
    try {
      await onSend({ text: words, category, photos });
      // What was typed while it was being sent is the start of the next message.
      draft.set({
        ...blank,
        text: latest.current.startsWith(text) ? latest.current.slice(text.length) : latest.current,
      });
      await attached.clear();
    } catch (error) {
      setFailure((error as Error).message);
    }
    setSending(false);
  }

  return (
    <>
      {failure && <Notice tone="bad" title={failure} />}
      {tooLong && <Notice tone="bad" title={tooLong} />}
      {photos.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.photos}>
          <Thumbnails photos={attached.thumbnails} />
        </ScrollView>
      )}
      {withCategory && (
        <Chips
          label="About"
          scroll
          options={categories}
          value={category}
          onChange={(to) => draft.set({ text, category: to })}
        />
      )}
      <Inline gap="hair" style={styles.row}>
        <IconButton
          icon="camera-outline"
          label="Take photo"
          disabled={full}
          onPress={() => pick('camera')}
          style={styles.first}
        />
        <IconButton icon="images-outline" label="Add photos" disabled={full} onPress={() => pick('library')} />
        <Column grow>
          <Field
            label="Message"
            hideLabel
            multiline
            numberOfLines={Platform.OS === 'web' ? rowsFor(text, width) : undefined}
            placeholder="Message"
            value={text}
            onChangeText={(typed) => {
              latest.current = typed;
              draft.set({ category, text: typed });
            }}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label="Send"
          color={onMain}
          disabled={!words || Boolean(tooLong) || sending || Boolean(picking)}
          onPress={send}
          style={[styles.send, { backgroundColor: main }]}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexGrow: 0, marginRight: -space.lg },
  row: { alignItems: 'flex-end' },
  first: { marginLeft: -10 },
  input: { minHeight: 44, maxHeight: 140 },
  send: { marginLeft: 6, borderRadius: corners.round },
});
