import type { Kysely, Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { HousekeepingTables } from './housekeeping';
import type { IdempotencyTables } from './idempotency';
import type { MediaTables } from './media';
import type { NotificationTables } from './notifications';
import type { PropertyTables } from './properties';
import type { PageTables } from './pages';
import type { GuestActivityTables } from './guestActivity';
import type { TurnoverTables } from './turnovers';

// prettier-ignore
type Areas = [
  AccountTables,
  GuestActivityTables,
  HousekeepingTables,
  IdempotencyTables,
  MediaTables,
  NotificationTables,
  PageTables,
  PropertyTables,
  TurnoverTables,
];

type Merged<List> = List extends [infer First, ...infer Rest] ? First & Merged<Rest> : unknown;

export type Tables = { [Name in keyof Merged<Areas>]: Merged<Areas>[Name] };
export type Db = Kysely<Tables>;
export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
