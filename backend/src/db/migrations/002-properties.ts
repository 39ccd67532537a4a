import { ddl } from './ddl';

export const properties = ddl(`
  create table properties (
    id text primary key,
    "ownerId" text not null references users on delete cascade,
    name text not null,
    address text not null,
    lat double precision,
    lng double precision,
    "themeFont" text not null,
    "themeColor" text not null,
    layout text not null,
    "guestCode" text not null unique,
    "codeVersion" integer not null,
    revision integer not null default 1,
    "mediaBytes" bigint not null default 0,
    "createdAt" text not null
  );
  create index properties_owner on properties ("ownerId");

  create table stays (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    "deviceHash" text not null,
    "codeVersion" integer not null,
    "openedAt" text not null,
    "checkedOutAt" text,
    "doorAccessAtCheckout" text
  );
  create index stays_device on stays ("propertyId", "deviceHash");

  create table members (
    id text primary key,
    "hostId" text not null references users on delete cascade,
    "userId" text references users on delete cascade,
    name text not null default '',
    role text not null,
    status text not null,
    "inviteCode" text unique,
    "inviteExpiresAt" text,
    "canRunTurnovers" integer not null,
    "canReportIssues" integer not null,
    "canViewMessages" integer not null,
    "canViewAccess" integer not null,
    "canManageTurnovers" integer not null,
    "createdAt" text not null
  );
  create index members_host on members ("hostId");
  create index members_user on members ("userId");
  create unique index members_active on members ("userId", "hostId") where status = 'active';

  create table assignments (
    "memberId" text not null references members on delete cascade,
    "propertyId" text not null references properties on delete cascade,
    primary key ("memberId", "propertyId")
  );
  create index assignments_property on assignments ("propertyId");
`);
