import { normalizeCode } from '@guestbook/domain/codes';
import type { SharedPlan } from '@guestbook/domain/contract/plans';
import { Refusal } from '../../core/errors';
import { randomCode } from '../../core/secrets';
import type { Db, Row } from '../../db/tables';
import type { Context } from '../context';
import { tryCode } from '../wrongTries';
import { itemsInOrder } from './items';

const planOfCode = (db: Db, code: string) =>
  db.selectFrom('itineraries').select(['id', 'title']).where('shareToken', '=', code).executeTakeFirst();

async function giveCode(db: Db, id: string): Promise<string> {
  const shareToken = randomCode();
  if (await planOfCode(db, shareToken)) return giveCode(db, id);
  await db.updateTable('itineraries').set({ shareToken }).where('id', '=', id).execute();
  return shareToken;
}

export async function sharePlan({ db, env }: Context, plan: Row<'itineraries'>) {
  const shareToken = plan.shareToken ?? (await giveCode(db, plan.id));
  return { shareToken, url: `${env.publicUrl}/p/${shareToken}` };
}

/** Only what the guest put in the plan: nothing of the property, the stay or the host's notes. */
export async function readSharedPlan({ db, env }: Context, address: string, typed: string): Promise<SharedPlan> {
  const plan = await tryCode(env, address, () => planOfCode(db, normalizeCode(typed)));
  if (!plan) throw new Refusal(404, 'not_found', 'Plan not found. It may have been deleted.');
  const items = await itemsInOrder(db)
    .select(['label', 'day', 'time', 'notes'])
    .where('itineraryId', '=', plan.id)
    .execute();
  return { title: plan.title, items };
}
