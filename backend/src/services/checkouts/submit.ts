import type { BodyOf } from '@guestbook/domain/contract';
import { plural } from '@guestbook/domain/words';
import { conflict } from '../../core/errors';
import { recordEvent } from '../analytics/events';
import { readChecklist } from '../checklists/editions';
import type { Context, Guest } from '../context';
import { markCheckedOut } from '../guest/stays';
import { createIssue } from '../issues/changes';
import { threadChanged } from '../messages/threads';
import { newId } from '../newId';
import { notify } from '../notifications/notify';
import { guestCheckedOut } from '../turnovers/opening';

export async function submitCheckout(ctx: Context<Guest>, body: BodyOf<'POST /guest/checkout'>) {
  const { db } = ctx;
  const { propertyId, stayId } = ctx.caller;
  if (await db.selectFrom('checkouts').select('id').where('stayId', '=', stayId).executeTakeFirst()) {
    throw conflict('already_checked_out', 'You have already checked out. Message the host to add anything.');
  }

  // A tick for a task that the host has since removed is left out, not refused: the guest may be on the road by now.
  const ticked = new Set(body.checkedItemIds);
  const list = await readChecklist(db, propertyId, 'checkout');
  const tasks = list.map(({ id, text }) => ({ id, text, checked: ticked.has(id) }));
  const checkedCount = tasks.filter(({ checked }) => checked).length;

  const id = await newId(db, 'checkouts', body.id);
  await markCheckedOut(ctx);
  const { assigneeId } = await guestCheckedOut(ctx, propertyId);
  const issueId = body.issue ? await createIssue(ctx, propertyId, { ...body.issue, sourceId: id }) : undefined;
  await db
    .insertInto('checkouts')
    .values({
      id,
      propertyId,
      stayId,
      issueId,
      notes: body.notes,
      tasks: JSON.stringify(tasks),
      checkedCount,
      taskCount: tasks.length,
      submittedAt: ctx.now,
    })
    .execute();

  await recordEvent(ctx, { propertyId, stayId, type: 'checkout' });
  const text = tasks.length > 0 ? `${checkedCount} of ${plural(tasks.length, 'checkout task')} confirmed` : undefined;
  await notify(ctx, { kind: 'checkout_submitted', propertyId, subjectId: id, text, assigneeId });
  threadChanged(ctx, ctx.caller);
  return { id, issueId };
}
