import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import type { Media } from '@guestbook/domain/contract/media';
import { momentLabel } from '@guestbook/domain/times';
import { plural } from '@guestbook/domain/words';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, space, tones } from '@/constants/tokens';
import { useUser } from '@/lib/hooks/session';
import { useWorkPhotos, useWorkPicture } from '@/lib/hooks/workPhotos';
import { usePhotoPicker } from '../media/AddPhoto';
import { useErrand } from '../turnover/useErrand';
import { useBoard, useTicks, type BoardSheet } from './boardState';
import { MARK, TaskCheck } from './TaskCheck';

const SHOWN_PHOTOS = 3;
const NO_PHOTOS: Media[] = [];

interface Props {
  item: ChecklistItem;
  highlighted: boolean;
  propertyId: string;
  turnoverId: string;
  byline: string | undefined;
  photos: Media[];
  editable: boolean;
  roomForPhoto: boolean;
  open(sheet: BoardSheet): void;
}

function PhotoStrip({ item, photos, open }: Pick<Props, 'item' | 'photos' | 'open'>) {
  const reference = useWorkPicture(item.referencePhoto, 320);
  const latest = useWorkPhotos(photos).slice(-SHOWN_PHOTOS);
  const failed = photos.filter(({ status }) => status === 'failed').length;
  const state = failed
    ? `${plural(failed, 'photo')} failed`
    : item.photoRequired && photos.length === 0
      ? 'Photo required'
      : undefined;
  return (
    <Tap
      aria-label={`Photos of ${item.text}: ${state ?? photos.length}`}
      onPress={() => open({ itemId: item.id })}
      style={styles.strip}
    >
      {item.referencePhoto && (
        <View style={styles.small}>
          <Photo uri={reference} label="" color={item.referencePhoto.color} style={styles.small} />
          <Text step="caption" center color={colors.onMain} allowFontScaling={false} style={styles.tag}>
            Like this
          </Text>
        </View>
      )}
      {latest.map(({ id, uri, smallUri, color }) => (
        <Photo key={id} uri={smallUri ?? uri} label="" color={color} style={styles.small} />
      ))}
      {photos.length > SHOWN_PHOTOS && <Text step="label" tone="plain">{`+${photos.length - SHOWN_PHOTOS}`}</Text>}
      {state && (
        <View>
          <Pill tone={failed ? 'bad' : 'attention'} label={state} />
        </View>
      )}
    </Tap>
  );
}

function CameraButton({ item, propertyId, turnoverId, photos, open }: Props) {
  const errand = useErrand({ kind: 'turnover', propertyId, turnoverId, itemId: item.id });
  const { pick, busy } = usePhotoPicker({ room: 1, ...errand });
  const needed = item.photoRequired && photos.length === 0;
  // The task's sheet also offers the photo library, for when the camera is off.
  const more = () => open({ itemId: item.id });
  return (
    <Tap
      aria-label={`Take photo: ${item.text}`}
      disabled={Boolean(busy)}
      onPress={async () => (await pick('camera')) || more()}
      onLongPress={more}
      style={styles.camera}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.secondary} />
      ) : (
        <Icon
          name={needed ? 'camera' : 'camera-outline'}
          size={24}
          color={needed ? tones.attention.text : colors.secondary}
        />
      )}
    </Tap>
  );
}

const Task = memo(function Task(props: Props) {
  const { item, byline, photos, editable, highlighted } = props;
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      <Inline gap="hair" style={styles.top}>
        <TaskCheck item={item} propertyId={props.propertyId} byline={byline} editable={editable} />
        {editable && props.roomForPhoto && <CameraButton {...props} />}
      </Inline>
      {(item.referencePhoto || item.photoRequired || photos.length > 0) && <PhotoStrip {...props} />}
    </View>
  );
});

/** Hands the task only what concerns it, so that a tick elsewhere costs it next to nothing. */
export function TaskRow({ item, highlighted }: Pick<Props, 'item' | 'highlighted'>) {
  const { work, photos, editable, photoRoom, open } = useBoard();
  const { ticks } = useTicks();
  const userId = useUser().id;
  const byOther = ticks.get(item.id)?.find(({ authorId }) => authorId !== userId);
  return (
    <Task
      item={item}
      highlighted={highlighted}
      propertyId={work.summary.id}
      turnoverId={work.turnover.id}
      byline={byOther && `${byOther.authorName}, ${momentLabel(byOther.at)}`}
      photos={photos.get(item.id) ?? NO_PHOTOS}
      editable={editable}
      roomForPhoto={photoRoom > 0}
      open={open}
    />
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  highlighted: { backgroundColor: tones.attention.fill },
  top: { alignItems: 'flex-start' },
  camera: { width: 56, height: 58, alignItems: 'center' },
  strip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    marginTop: -space.sm,
    marginLeft: space.lg + MARK + space.md,
    paddingBottom: space.md,
  },
  small: { width: 56, height: 56, borderRadius: corners.control - 2, overflow: 'hidden' },
  tag: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.mainPressed },
});
