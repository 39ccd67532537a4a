import type { Media, Picture } from '@guestbook/domain/contract/media';
import type { ImageWidth } from '@guestbook/domain/vocabulary';
import { useConnection } from '@/lib/api/connection';
import { mediaUrl } from '@/lib/api/media';
import { photoPath } from '@/lib/offline/queue/entry';
import { REFERENCE_WIDTH, THUMBNAIL_WIDTH } from '@/lib/offline/workspace/savedPictures';
import type { Workspace } from '@/lib/offline/workspace/workspace';
import { FAILED, photoStatus, useFileUris } from './localPhotos';
import { useFromWorkspace, useOwnWorkspace } from './workspace';

/** A saved file that is at least this wide. */
function savedPath({ pictures }: Workspace, id: string, atLeast: number) {
  return ([THUMBNAIL_WIDTH, REFERENCE_WIDTH] as const)
    .filter((width) => width >= atLeast)
    .map((width) => pictures.pathOf(id, width))
    .find((path) => pictures.state.getState().saved.has(path));
}

/** Where to load a cover or a reference photo from: the device if it is there, otherwise the server. */
export function useWorkPicture(picture: Pick<Picture, 'id' | 'url'> | null | undefined, width: ImageWidth) {
  const online = useConnection((connection) => connection.online);
  const path = useFromWorkspace((workspace) => picture && savedPath(workspace, picture.id, online ? width : 0));
  const uris = useFileUris([path ?? undefined]);
  if (path) return uris[path];
  return picture?.url ? mediaUrl(picture, width) : undefined;
}

const serverStatus = { ready: undefined, uploading: 'Uploading', failed: 'Not sent' };

/** Photos as `Thumbnails` takes them, in the same order, whether on the server, saved, or still in the queue. */
export function useWorkPhotos(media: Media[]) {
  const workspace = useOwnWorkspace();
  const online = useConnection((connection) => connection.online);
  const { queue, views, author } = workspace;

  const describe = ({ id, status }: Media) => {
    const entry = views.entry(id);
    return entry
      ? { path: photoPath(author.id, id), queued: true, status: photoStatus(queue, entry, online) }
      : { path: savedPath(workspace, id, 0), queued: false, status: serverStatus[status] };
  };
  // As text, so that a row renders again only when one of its own photos changes.
  const described = JSON.parse(useFromWorkspace(() => JSON.stringify(media.map(describe)))) as ReturnType<
    typeof describe
  >[];
  const uris = useFileUris(described.map(({ path }) => path));

  return media.map((photo, index) => {
    const { path, queued, status } = described[index] ?? {};
    const local = path && uris[path];
    const remote = (width?: ImageWidth) => (photo.status === 'ready' ? mediaUrl(photo, width) : undefined);
    return {
      id: photo.id,
      color: photo.color,
      uri: local && (queued || !online) ? local : remote(),
      smallUri: local ?? remote(THUMBNAIL_WIDTH),
      status,
      onRetry: status === FAILED ? () => void queue.retry([photo.id]) : undefined,
    };
  });
}
