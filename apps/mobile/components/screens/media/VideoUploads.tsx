import { useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { toastError } from '@/components/ui/Overlays';
import { Progress } from '@/components/ui/Progress';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Video } from '@/components/ui/Video';
import { pickVideo } from '@/lib/device/picker';
import { discardUpload, mediaUrl, startUploads } from '@/lib/hooks/uploads';
import { useAttachments, type UploadsProps } from './DirectUploads';
import { UploadFailures } from './UploadFailures';

export function VideoUploads(props: UploadsProps) {
  const { stored, unsent, room, remove } = useAttachments(props, 'video');
  const [picking, setPicking] = useState(false);

  async function add() {
    setPicking(true);
    const video = await pickVideo().catch(toastError);
    setPicking(false);
    if (video) startUploads(props.target, [video], 'video');
  }

  return (
    <Column gap="sm">
      {stored.map((video, index) => (
        <Column key={video.id} gap="hair">
          <Video uri={mediaUrl(video)} video={video} label={`Video ${index + 1}`} />
          <Button kind="link" label={`Remove video ${index + 1}`} onPress={() => remove(video.id)} />
        </Column>
      ))}
      {unsent.map(({ id, percent, failure }, index) => {
        const name = `video ${stored.length + index + 1}`;
        return (
          <Card key={id}>
            <Inline>
              <Column gap="sm" grow>
                <Text step="label">{failure ? `Stopped: ${name}` : `Uploading ${name}, ${percent}%`}</Text>
                <Progress done={percent} of={100} label={`Upload of ${name}`} />
              </Column>
              <IconButton icon="close" label={`Cancel ${name}`} onPress={() => discardUpload(id)} />
            </Inline>
          </Card>
        );
      })}
      <UploadFailures uploads={unsent} thing="video" />
      {room > 0 && <Button icon="videocam-outline" label="Add video" busy={picking} onPress={add} />}
    </Column>
  );
}
