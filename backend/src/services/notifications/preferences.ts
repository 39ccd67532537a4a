import type { BodyOf } from '@guestbook/domain/contract';
import type { NotificationPreferences } from '@guestbook/domain/contract/notifications';
import { notificationKinds } from '@guestbook/domain/notifications';
import type { Row } from '../../db/tables';
import type { Context, Staff } from '../context';

export async function readPreferences({ db, caller }: Context<Staff>): Promise<NotificationPreferences> {
  const rows = await db.selectFrom('mutes').select('what').where('userId', '=', caller.userId).execute();
  const muted = new Set(rows.map(({ what }) => what));
  const kinds = Object.fromEntries(notificationKinds.map((kind) => [kind, !muted.has(kind)]));
  return { kinds: kinds as NotificationPreferences['kinds'], byMail: !muted.has('mail') };
}

export async function changePreferences(ctx: Context<Staff>, change: BodyOf<'PATCH /notifications/preferences'>) {
  const { userId } = ctx.caller;
  const switches = Object.entries({ ...change.kinds, mail: change.byMail }) as [Row<'mutes'>['what'], boolean?][];
  const turned = (state: boolean) => switches.filter(([, on]) => on === state).map(([what]) => what);
  const [on, off] = [turned(true), turned(false)];
  if (on.length > 0) await ctx.db.deleteFrom('mutes').where('userId', '=', userId).where('what', 'in', on).execute();
  if (off.length > 0) {
    await ctx.db
      .insertInto('mutes')
      .values(off.map((what) => ({ userId, what })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return readPreferences(ctx);
}
