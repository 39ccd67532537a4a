import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space, tones } from '@/constants/tokens';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { PhotoViewer, type ViewedPhoto } from './PhotoViewer';
import { Inline } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Thumbnail extends ViewedPhoto {
  id: string;
  /** A small version of `uri`. */
  smallUri?: string;
  color?: string | null;
  /** A few words over the picture while it is not delivered: "Waiting", "40%", "Failed". */
  status?: string;
  /** Marks it as failed; a tap then tries again. */
  onRetry?(): void;
  onRemove?(): void;
}

export const THUMBNAIL_SIZE = 88;

/** A wrapping grid of photos that open full screen. `children` follow them, for an add tile. */
export function Thumbnails({ photos, children }: { photos: Thumbnail[]; children?: ReactNode }) {
  const [open, setOpen] = useState<number>();
  if (photos.length === 0 && !children) return null;
  return (
    <Inline wrap>
      {photos.map(({ id, uri, smallUri, color, status, onRetry, onRemove }, index) => {
        const name = `photo ${index + 1}`;
        return (
          <View key={id}>
            <Tap
              aria-label={onRetry ? `Retry ${name}` : `Open ${name}${status ? `, ${status}` : ''}`}
              onPress={onRetry ?? (() => setOpen(index))}
              style={styles.tile}
            >
              <Photo uri={smallUri ?? uri} label="" color={color} style={styles.tile} />
              {(status || onRetry) && (
                <View style={[styles.status, onRetry && styles.failed]}>
                  <Text step="caption" bold center color={colors.onMain} maxFontSizeMultiplier={1.2}>
                    {onRetry ? 'Failed. Retry' : status}
                  </Text>
                </View>
              )}
            </Tap>
            {onRemove && (
              <Tap aria-label={`Remove ${name}`} onPress={onRemove} style={styles.remove}>
                <View style={styles.cross}>
                  <Icon name="close" size={16} color={colors.onMain} />
                </View>
              </Tap>
            )}
          </View>
        );
      })}
      {children}
      {open !== undefined && <PhotoViewer photos={photos} start={open} onClose={() => setOpen(undefined)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: corners.control, overflow: 'hidden' },
  status: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.xs,
    backgroundColor: colors.mainPressed,
  },
  failed: { backgroundColor: tones.bad.text },
  // It reaches into the gap between tiles, to stay clear of a tap on the photo's middle.
  remove: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: space.md,
  },
  cross: { padding: 3, borderRadius: corners.round, backgroundColor: colors.mainPressed },
});
