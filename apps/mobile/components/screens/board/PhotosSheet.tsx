import { limits } from '@guestbook/domain/limits';
import { may } from '@guestbook/domain/permissions';
import { byRoom, roomTitle } from '@guestbook/domain/rooms';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { useUser } from '@/lib/hooks/session';
import { AddPhoto } from '../media/AddPhoto';
import { FieldPhotos } from '../turnover/FieldPhotos';
import { ReferencePhoto } from '../turnover/ReferencePhoto';
import { useErrand } from '../turnover/useErrand';
import { useBoard } from './boardState';

/** The photos of one task, or with no `itemId` of the whole turnover. It stays open from one shot to the next. */
export function PhotosSheet({ itemId, onClose }: { itemId?: string; onClose(): void }) {
  const { work, editable, photos, photoRoom } = useBoard();
  const { turnover, summary } = work;
  const { removePhoto } = useFieldActions(summary.id);
  const errand = useErrand({ kind: 'turnover', propertyId: summary.id, turnoverId: turnover.id, itemId });
  const userId = useUser().id;
  const manages = may(summary.access, 'manageTurnovers');
  const item = turnover.items.find(({ id }) => id === itemId);
  const listed = new Set<string | null>(turnover.items.map(({ id }) => id));

  const groups = (
    item
      ? [{ title: 'Photos', media: photos.get(item.id) ?? [] }]
      : [
          { title: 'Whole property', media: turnover.media.filter((photo) => !listed.has(photo.itemId)) },
          ...byRoom(turnover.items).map(({ room, items }) => ({
            title: roomTitle(room),
            media: items.flatMap(({ id }) => photos.get(id) ?? []),
          })),
        ]
  ).filter(({ media }) => media.length > 0);

  const add =
    photoRoom > 0 ? (
      <AddPhoto room={photoRoom} {...errand} />
    ) : (
      <Text tone="secondary">{`A turnover holds up to ${limits.photosPerTurnover} photos.`}</Text>
    );

  return (
    <Sheet title={item?.text ?? 'Photos'} onClose={onClose} footer={editable && add}>
      {item?.instruction ? <Text step="reading">{item.instruction}</Text> : null}
      {item?.referencePhoto && <ReferencePhoto large picture={item.referencePhoto} />}
      {groups.map(({ title, media }, index) => (
        <Column key={`${title} ${index}`} gap="sm">
          <Text step="label" heading={3}>
            {title}
          </Text>
          <FieldPhotos
            media={media}
            removal={
              editable ? { allowed: ({ senderId }) => manages || senderId === userId, remove: removePhoto } : undefined
            }
          />
        </Column>
      ))}
      {groups.length === 0 && (
        <Text tone="secondary">{item?.photoRequired ? 'This task needs a photo.' : 'No photos yet.'}</Text>
      )}
    </Sheet>
  );
}
