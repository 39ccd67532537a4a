import { recoverPhotos, type Picked } from '@/lib/device/picker';
import { drafts } from '@/lib/offline/drafts';
import { draftPhotos } from './draftPhotos';

/** A photo for a record, which goes straight into the queue. */
export type FieldErrand = { propertyId: string } & (
  { kind: 'turnover'; turnoverId: string; itemId?: string } | { kind: 'issue'; issueId: string }
);

/** What a photo is being taken for: a record, or the form at `screen` that is not sent yet. */
type Errand = FieldErrand | { kind: 'draft'; form: string; screen: string };

interface Interrupted {
  errand: Errand;
  photos: Picked[];
}

const NAME = 'camera';

const forget = (owner: string) => drafts.remove(owner, NAME).catch(() => undefined);

/** A picker's callbacks that write the errand down first, since Android may close the app while the camera is open. */
export const onErrand = (owner: string, errand: Errand) => ({
  onOpen: () => drafts.write(owner, NAME, errand).catch(() => undefined),
  onEnd: () => void forget(owner),
});

async function recover(owner: string): Promise<Interrupted | undefined> {
  const errand = await drafts.read<Errand>(owner, NAME);
  if (!errand) return undefined;
  const photos = await recoverPhotos();
  await forget(owner);
  if (errand.kind === 'draft') await draftPhotos.add(owner, errand.form, photos);
  return photos.length > 0 ? { errand, photos } : undefined;
}

const recovering = new Map<string, ReturnType<typeof recover>>();

/** The photos that came back after such a restart. A form's are already in its draft. Callers at one time share them. */
export function recoverErrand(owner: string) {
  const recovery = recovering.get(owner) ?? recover(owner).finally(() => recovering.delete(owner));
  recovering.set(owner, recovery);
  return recovery;
}
