import type { Picture } from '@guestbook/domain/contract/media';
import { limits } from '@guestbook/domain/limits';
import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DirectUploads } from '../media/DirectUploads';
import { VideoUploads } from '../media/VideoUploads';

export function PageMedia({ pageId, media }: { pageId: string; media: Picture[] }) {
  const target = { ownerType: 'page', ownerId: pageId } as const;
  return (
    <Section title="Photos and videos">
      <Text tone="secondary">
        Up to {limits.imagesPerPage} photos, and {limits.videosPerPage} videos of {limits.videoSeconds / 60} minutes.
        They are saved as you add them.
      </Text>
      <DirectUploads target={target} media={media} most={limits.imagesPerPage} />
      <VideoUploads target={target} media={media} most={limits.videosPerPage} />
    </Section>
  );
}
