import type { TemplateType } from '@guestbook/domain/pageTypes';
import type { Row } from '../../db/tables';
import { flag } from '../../db/tables/columns';
import type { Context } from '../context';
import { guidebookChanged } from '../properties/revision';

/** The columns that a save sets: the host's choice if it made one, otherwise first content shows the page. */
export function visibilityAfter(
  page: Pick<Row<'pages'>, 'awaitingContent'>,
  save: { visible?: boolean; hasContent: boolean },
) {
  const visible = save.visible ?? (page.awaitingContent && save.hasContent ? true : undefined);
  return visible === undefined ? {} : { visible: flag(visible), awaitingContent: flag(false) };
}

/** Call when content that is kept outside a page's own row is saved: it shows a page that was waiting for some. */
export async function contentAdded(ctx: Context, propertyId: string, type: TemplateType, visible = true) {
  const { numUpdatedRows } = await ctx.db
    .updateTable('pages')
    .set({ visible: flag(visible), awaitingContent: 0, updatedAt: ctx.now })
    .where('propertyId', '=', propertyId)
    .where('type', '=', type)
    .where('awaitingContent', '=', 1)
    .executeTakeFirst();
  if (numUpdatedRows) await guidebookChanged(ctx, propertyId);
}
