import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '@guestbook/domain/contract/media';
import { momentLabel } from '@guestbook/domain/times';
import { Button, IconButton } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { downloadPhoto } from '@/lib/hooks/reports';

function Entry({ photo, number }: { photo: Media; number: number }) {
  const { senderName, takenAt, receivedAt, sha256, status } = photo;
  return (
    <Inline style={styles.entry}>
      <Column grow gap="hair">
        <Text step="label">{senderName ? `Photo ${number}, from ${senderName}` : `Photo ${number}`}</Text>
        <Text tone="secondary">{takenAt ? `Taken ${momentLabel(takenAt)}` : 'Time taken not known'}</Text>
        <Text tone="secondary">{receivedAt ? `Received ${momentLabel(receivedAt)}` : 'Not received yet'}</Text>
        {sha256 && <Text step="caption" tone="secondary" selectable>{`SHA-256 ${sha256}`}</Text>}
      </Column>
      {status === 'ready' && (
        <IconButton
          icon="download-outline"
          label={`Download photo ${number}`}
          onPress={() => downloadPhoto(photo).catch(toastError)}
        />
      )}
    </Inline>
  );
}

/** What a damage claim asks about each photo. */
export function PhotoEvidence({ media }: { media: Media[] }) {
  const [open, setOpen] = useState(false);
  if (media.length === 0) return null;
  return (
    <Column gap="hair">
      <Button
        kind="link"
        icon={open ? 'chevron-up' : 'shield-checkmark-outline'}
        label={open ? 'Hide photo details' : 'Photo details and downloads'}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      />
      {open && media.map((photo, index) => <Entry key={photo.id} photo={photo} number={index + 1} />)}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start' },
  entry: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.line },
});
