import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture } from '@guestbook/domain/contract/media';
import { Photo } from '@/components/ui/Photo';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Tap } from '@/components/ui/Tap';
import { Video } from '@/components/ui/Video';
import { corners } from '@/constants/tokens';
import { useGuidebook, usePictureUri } from '@/lib/hooks/guidebook';
import type { PictureFill } from './home/PageLinks';

export const GuideFill: PictureFill = ({ picture, width }) => {
  const uri = usePictureUri(picture, width);
  return uri ? <Photo uri={uri} label="" color="transparent" style={StyleSheet.absoluteFill} /> : null;
};

/** Holds the photo's own shape and color from the start, so that nothing jumps when it loads. */
export function GuidePhoto({ photos, index }: { photos: Picture[]; index: number }) {
  const [open, setOpen] = useState(false);
  const photo = photos[index];
  const uri = usePictureUri(photo, 1280);
  if (!photo) return null;
  const aspectRatio = photo.width && photo.height ? Math.min(2.4, Math.max(0.75, photo.width / photo.height)) : 1.5;
  return (
    <>
      <Tap aria-label={`Open photo ${index + 1} of ${photos.length}`} onPress={() => setOpen(true)}>
        <Photo uri={uri} label="" color={photo.color} style={[styles.photo, { aspectRatio }]} />
      </Tap>
      {open && <Viewer photos={photos} found={[]} start={index} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Finds each photo's address in turn, one hook to a level, and then shows them all. */
function Viewer(props: { photos: Picture[]; found: { uri: string | undefined }[]; start: number; onClose(): void }) {
  const { photos, start, onClose } = props;
  const found = [...props.found, { uri: usePictureUri(photos[props.found.length]) }];
  if (found.length < photos.length) return <Viewer {...props} found={found} />;
  return <PhotoViewer photos={found} start={start} onClose={onClose} />;
}

function GuideVideo({ video, label }: { video: Picture; label: string }) {
  const { online } = useGuidebook();
  const uri = usePictureUri(video);
  return <Video uri={online ? uri : undefined} video={video} label={label} />;
}

export const GuideVideos = ({ videos }: { videos: Picture[] }) =>
  videos.map((video, index) => (
    <GuideVideo key={video.id} video={video} label={videos.length > 1 ? `Video ${index + 1}` : 'Video'} />
  ));

const styles = StyleSheet.create({ photo: { width: '100%', borderRadius: corners.sheet } });
