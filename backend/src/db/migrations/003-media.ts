import { ddl } from './ddl';

export const media = ddl(`
  create table media (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    "ownerType" text not null,
    "ownerId" text not null,
    "itemId" text,
    kind text not null,
    status text not null,
    "storageKey" text unique,
    mime text,
    bytes integer not null,
    width integer,
    height integer,
    "durationSec" integer,
    color text,
    sha256 text,
    "userId" text references users on delete set null,
    "stayId" text references stays on delete set null,
    "senderName" text,
    "takenAt" text,
    "receivedAt" text,
    "createdAt" text not null
  );
  create index media_owner on media ("ownerId", "ownerType");
  create index media_property on media ("propertyId", "ownerType");
  create index media_user on media ("userId");
  create index media_stay on media ("stayId") where "stayId" is not null;

  create table "discardedFiles" ("storageKey" text primary key);
`);
