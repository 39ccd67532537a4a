import { ddl } from './ddl';

export const notifications = ddl(`
  create table notifications (
    id text primary key,
    "userId" text not null references users on delete cascade,
    "propertyId" text not null references properties on delete cascade,
    kind text not null,
    "subjectId" text not null,
    text text not null,
    "actorId" text references users on delete set null,
    "byGuest" integer not null,
    "stayId" text references stays on delete cascade,
    "createdAt" text not null,
    "readAt" text,
    "mailAfter" text
  );
  create index notifications_user on notifications ("userId", "createdAt", id);
  create index notifications_unread on notifications ("userId") where "readAt" is null;
  create index notifications_property on notifications ("propertyId", kind, "createdAt");
  create index notifications_actor on notifications ("actorId") where "actorId" is not null;
  create index notifications_stay on notifications ("stayId") where "stayId" is not null;
  create index notifications_mail on notifications ("mailAfter") where "mailAfter" is not null;

  create table mutes (
    "userId" text not null references users on delete cascade,
    what text not null,
    primary key ("userId", what)
  );

  create table "passwordResets" (
    id text primary key,
    "userId" text not null references users on delete cascade,
    "tokenHash" text not null unique,
    "expiresAt" text not null
  );
  create index password_resets_user on "passwordResets" ("userId");
`);
