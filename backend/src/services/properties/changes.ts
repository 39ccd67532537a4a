import type { BodyOf } from '@guestbook/domain/contract';
import { limits } from '@guestbook/domain/limits';
import { ownerAccess } from '@guestbook/domain/permissions';
import { defaultTheme } from '@guestbook/domain/themeTokens';
import { plural } from '@guestbook/domain/words';
import { overLimit } from '../../core/errors';
import { randomCode } from '../../core/secrets';
import { countRows } from '../../db/countRows';
import type { Db } from '../../db/tables';
import { lockAccount, staffOf, type Grant } from '../access';
import { forgetActivity } from '../analytics/events';
import type { Context, Staff } from '../context';
import { discardMedia } from '../media/removal';
import { newId } from '../newId';
import { startGuidebook } from '../pages/templates';
import { openFirstTurnover } from '../turnovers/opening';
import { guidebookChanged } from './revision';
import { hostEdited } from './updates';

async function unusedGuestCode(db: Db): Promise<string> {
  const code = randomCode();
  const taken = await db.selectFrom('properties').select('id').where('guestCode', '=', code).executeTakeFirst();
  return taken ? unusedGuestCode(db) : code;
}

export async function createProperty(ctx: Context<Staff>, fields: BodyOf<'POST /properties'>): Promise<Grant> {
  const { db, caller } = ctx;
  await lockAccount(ctx, caller.userId);
  const count = await countRows(db.selectFrom('properties').where('ownerId', '=', caller.userId));
  if (count >= limits.propertiesPerAccount) {
    throw overLimit(`An account can hold ${plural(limits.propertiesPerAccount, 'property', 'properties')}.`);
  }

  const propertyId = await newId(db, 'properties', fields.id);
  await db
    .insertInto('properties')
    .values({
      address: '',
      ...defaultTheme,
      ...fields,
      id: propertyId,
      ownerId: caller.userId,
      guestCode: await unusedGuestCode(db),
      codeVersion: 1,
      createdAt: ctx.now,
    })
    .execute();
  ctx.propertyId = propertyId;
  await startGuidebook(ctx, propertyId);
  await openFirstTurnover(ctx, propertyId);
  ctx.publish({ topic: 'access', userId: caller.userId });
  return { propertyId, access: ownerAccess };
}

export async function updateProperty(ctx: Context<Staff>, propertyId: string, fields: BodyOf<'PATCH /properties/:id'>) {
  if (Object.keys(fields).length === 0) return;
  await ctx.db.updateTable('properties').set(fields).where('id', '=', propertyId).execute();
  await hostEdited(ctx, propertyId);
}

export async function replaceGuestCode(ctx: Context<Staff>, propertyId: string): Promise<void> {
  const guestCode = await unusedGuestCode(ctx.db);
  await ctx.db
    .updateTable('properties')
    .set((eb) => ({ guestCode, codeVersion: eb('codeVersion', '+', 1) }))
    .where('id', '=', propertyId)
    .execute();
  await guidebookChanged(ctx, propertyId);
}

/** Child rows go by cascade; files go once the delete is durable. */
export async function deleteProperty(ctx: Context<Staff>, propertyId: string): Promise<void> {
  for (const userId of (await staffOf(ctx.db, propertyId)).keys()) ctx.publish({ topic: 'access', userId });
  await discardMedia(ctx, { propertyId });
  await forgetActivity(ctx, propertyId);
  await ctx.db.deleteFrom('properties').where('id', '=', propertyId).execute();
  ctx.publish({ topic: 'property', propertyId });
}
