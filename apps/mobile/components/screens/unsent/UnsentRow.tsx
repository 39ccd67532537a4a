import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { momentLabel } from '@guestbook/domain/times';
import { Button, IconButton } from '@/components/ui/Button';
import { ListLine } from '@/components/ui/ListLine';
import { toast, toastError } from '@/components/ui/Overlays';
import { Photo } from '@/components/ui/Photo';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Column, Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/constants/tokens';
import { savePhoto } from '@/lib/device/savePhoto';
import { copyText } from '@/lib/device/share';
import { useUnsentPhoto, type Entry } from '@/lib/hooks/unsent';

export const copyWords = (words: string) => copyText(words).then(() => toast('Copied'), toastError);

interface Props {
  entry: Entry;
  /** Left out when the whole group has one reason. */
  reason?: string;
  onRetry(): unknown;
  onDiscard(): unknown;
}

export function UnsentRow({ entry, reason, onRetry, onDiscard }: Props) {
  const { label, text, at, state } = entry;
  const photo = useUnsentPhoto(entry);
  const [viewing, setViewing] = useState(false);
  const uri = photo?.uri;
  const stuck = state === 'refused' || photo?.failed;
  const progress = state !== 'refused' && photo?.status !== 'Waiting' && photo?.status;

  return (
    <ListLine style={styles.row}>
      {photo && (
        <Tap aria-label={`Open ${label}`} onPress={() => setViewing(true)}>
          <Photo uri={uri} label="" style={styles.photo} />
        </Tap>
      )}
      <Column gap="hair" grow style={styles.words}>
        <Text step="row">{label}</Text>
        {text ? <Text selectable>{text}</Text> : null}
        <Text step="caption" tone={progress && stuck ? 'bad' : 'secondary'}>
          {progress ? `${progress} · ` : ''}Made {momentLabel(at)}
        </Text>
        {reason ? <Text tone="bad">{reason}</Text> : null}
        {stuck && (reason || photo || text) ? (
          <Inline wrap style={styles.links}>
            {(reason || state !== 'refused') && (
              <Button kind="link" label="Try again" spoken={`Try again: ${label}`} onPress={onRetry} />
            )}
            {text ? <Button kind="link" label="Copy text" onPress={() => copyWords(text)} /> : null}
            {uri && <Button kind="link" label="Save photo" onPress={() => savePhoto(uri).catch(toastError)} />}
          </Inline>
        ) : null}
      </Column>
      <IconButton icon="trash-outline" color={colors.secondary} label={`Discard ${label}`} onPress={onDiscard} />
      {viewing && <PhotoViewer photos={[{ uri, caption: label }]} start={0} onClose={() => setViewing(false)} />}
    </ListLine>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  words: { paddingTop: space.xs },
  photo: { width: 56, height: 56, borderRadius: corners.control },
  links: { marginLeft: -space.xs, marginBottom: -space.xs },
});
