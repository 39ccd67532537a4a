import { existsSync } from 'node:fs';
import { email } from '@guestbook/domain/contract/accounts';
import { limits } from '@guestbook/domain/limits';
import { OperatorError } from '../core/errors';
import { readSettings } from '../core/settings';
import { makeResetLink } from '../services/accounts/reset';
import { closeEnv, openEnv } from './environment';

export async function printResetLink(typed: string): Promise<void> {
  const settings = readSettings(process.env);
  if (!existsSync(settings.DATA_DIR))
    throw new OperatorError(`There is no data in ${settings.DATA_DIR}. Check DATA_DIR.`);
  const env = await openEnv(settings);
  const link = await makeResetLink(env, email.safeParse(typed).data ?? '').finally(() => closeEnv(env));
  if (!link) throw new OperatorError(`No account has the address ${typed}.`);
  console.log(link);
  console.error(`It works once, for ${limits.resetLinkMinutes} minutes.`);
}
