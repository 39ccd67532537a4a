import { codeNotFoundMessage, isCode, normalizeCode } from '@guestbook/domain/codes';
import { Refusal } from '../../core/errors';
import type { Env } from '../context';
import { tryCode } from '../wrongTries';
import { editionOf, unsignedGuidebook } from './edition';

export const codeNotFound = (code: string) => new Refusal(404, 'code_not_found', codeNotFoundMessage(code));

/** The property that a typed or linked code opens, within the address's limit on wrong codes. */
export async function propertyOfCode(env: Env, address: string, typed: string) {
  const code = normalizeCode(typed);
  const query = env.store.db
    .selectFrom('properties')
    .select(['id as propertyId', 'guestCode', 'codeVersion', 'revision'])
    .where('guestCode', '=', code);
  const property = await tryCode(env, address, async () => (isCode(code) ? query.executeTakeFirst() : undefined));
  if (!property) throw codeNotFound(code);
  return property;
}

/** For pages that a browser fetches before any device has said who it is. It opens no stay and counts no scan. */
export async function guidebookOfCode(env: Env, address: string, typed: string) {
  const property = await propertyOfCode(env, address, typed);
  return { code: property.guestCode, guidebook: unsignedGuidebook(await editionOf(env, property)) };
}
