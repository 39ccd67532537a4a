import { ddl } from './ddl';

export const idempotency = ddl(`
  create table "idempotencyKeys" (
    "callerId" text not null,
    key text not null,
    fingerprint text not null,
    result text,
    "userId" text references users on delete cascade,
    "stayId" text references stays on delete cascade,
    "propertyId" text references properties on delete cascade,
    "createdAt" text not null,
    primary key ("callerId", key)
  );
  create index idempotency_user on "idempotencyKeys" ("userId");
  create index idempotency_stay on "idempotencyKeys" ("stayId") where "stayId" is not null;
  create index idempotency_property on "idempotencyKeys" ("propertyId");
`);
