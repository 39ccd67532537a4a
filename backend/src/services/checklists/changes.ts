import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@guestbook/domain/contract';
import type { ChecklistKind } from '@guestbook/domain/contract/checklists';
import { badInput } from '../../core/errors';
import type { Context } from '../context';
import { mediaByOwner } from '../media/views';
import { contentAdded } from '../pages/firstContent';
import { guidebookChanged } from '../properties/revision';
import { boardOf, changeBoard, workChanged } from '../turnovers/board';
import { readChecklist, type StoredItem } from './editions';
import { pruneEditions } from './pruning';

type ItemInput = BodyOf<'PUT /properties/:id/checklists/:kind'>['items'][number];

export async function saveEdition(ctx: Context, propertyId: string, kind: ChecklistKind, items: StoredItem[]) {
  const version = await workChanged(ctx, propertyId);
  const content = { id: randomUUID(), itemCount: items.length, items: JSON.stringify(items) };
  await ctx.db
    .insertInto('editions')
    .values({ propertyId, kind, version, ...content })
    .onConflict((same) => same.columns(['propertyId', 'kind', 'version']).doUpdateSet(content))
    .execute();
  if (kind === 'turnover') await changeBoard(ctx, await boardOf(ctx, propertyId), { editionId: content.id });
  await pruneEditions(ctx, propertyId, kind, version);
}

export async function replaceChecklist(ctx: Context, propertyId: string, kind: ChecklistKind, inputs: ItemInput[]) {
  const before = await readChecklist(ctx.db, propertyId, kind);
  const photoBefore = new Map(before.map((item) => [item.id, item.referencePhotoId]));
  const photoIds = new Set(
    (await mediaByOwner(ctx.db, 'checklist', [propertyId])).get(propertyId)?.map(({ id }) => id),
  );
  const ids = new Set<string>();

  const items = inputs.map(({ id = randomUUID(), ...input }, index): StoredItem => {
    if (ids.has(id)) throw badInput('Two items have the same id.', `items.${index}.id`);
    ids.add(id);
    if (input.referencePhotoId && !photoIds.has(input.referencePhotoId)) {
      const message = `The reference photo for “${input.text}” is no longer there. Add it again.`;
      throw badInput(message, `items.${index}.referencePhotoId`);
    }
    const photoId = input.referencePhotoId === undefined ? photoBefore.get(id) : input.referencePhotoId;
    return {
      id,
      text: input.text,
      section: input.section ?? '',
      instruction: input.instruction ?? '',
      photoRequired: input.photoRequired ?? false,
      referencePhotoId: (kind === 'turnover' && photoId) || null,
    };
  });
  if (JSON.stringify(items) === JSON.stringify(before)) return;

  await saveEdition(ctx, propertyId, kind, items);
  if (kind === 'checkout') {
    if (items.length > 0) await contentAdded(ctx, propertyId, 'checkout_list');
    await guidebookChanged(ctx, propertyId);
  }
}
