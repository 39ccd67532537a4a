import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture } from '@guestbook/domain/contract/media';
import { Photo } from '@/components/ui/Photo';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { THUMBNAIL_SIZE } from '@/components/ui/Thumbnails';
import { colors, corners, space } from '@/constants/tokens';
import { useWorkPicture } from '@/lib/hooks/workPhotos';

/** The host's picture of how a task should end up. */
export function ReferencePhoto({ picture, large }: { picture: Picture; large?: boolean }) {
  const [open, setOpen] = useState(false);
  const shown = useWorkPicture(picture, large ? 800 : 320);
  const full = useWorkPicture(picture, 1280);
  return (
    <>
      <Tap
        aria-label="Open reference photo"
        onPress={() => setOpen(true)}
        style={[styles.frame, large ? styles.large : styles.small]}
      >
        <Photo uri={shown} label="" color={picture.color} style={StyleSheet.absoluteFill} />
        <Text step="caption" bold center color={colors.onMain} maxFontSizeMultiplier={1.2} style={styles.tag}>
          {large ? 'How it should look' : 'Reference'}
        </Text>
      </Tap>
      {open && (
        <PhotoViewer photos={[{ uri: full, caption: 'How it should look' }]} start={0} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: corners.control },
  small: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  large: { width: '100%', aspectRatio: 3 / 2 },
  tag: { padding: space.xs, backgroundColor: colors.mainPressed },
});
