import type { Migration } from 'kysely';
import { accounts } from './001-accounts';
import { properties } from './002-properties';
import { media } from './003-media';
import { idempotency } from './004-idempotency';
import { pages } from './005-pages';
import { turnovers } from './006-turnovers';
import { housekeeping } from './009-housekeeping';
import { notifications } from './007-notifications';
import { guestActivity } from './008-guest-activity';

/** Run in name order. A released migration never changes; add another. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-properties': properties,
  '003-media': media,
  '004-idempotency': idempotency,
  '005-pages': pages,
  '006-turnovers': turnovers,
  '007-notifications': notifications,
  '008-guest-activity': guestActivity,
  '009-housekeeping': housekeeping,
};
