import { ddl } from './ddl';

export const turnovers = ddl(`
  create table boards (
    "propertyId" text primary key references properties on delete cascade,
    version bigint not null,
    "checkoutVersion" bigint not null,
    "turnoverId" text not null,
    "editionId" text,
    "usualCleanerId" text references users on delete set null
  );
  create index boards_cleaner on boards ("usualCleanerId") where "usualCleanerId" is not null;

  create table editions (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    kind text not null,
    version bigint not null,
    "itemCount" integer not null,
    items text not null
  );
  create unique index editions_version on editions ("propertyId", kind, version);

  create table turnovers (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    sequence integer not null,
    status text not null,
    "editionId" text,
    "assigneeId" text references users on delete set null,
    "assigneeName" text,
    "dueAt" text,
    "createdAt" text not null,
    "openedBy" text not null,
    "openedById" text references users on delete set null,
    "openedByName" text,
    "startedAt" text,
    "startedById" text references users on delete set null,
    "startedByName" text,
    "lastWorkSaw" bigint not null,
    "submittedAt" text,
    "submittedById" text references users on delete set null,
    "submittedByName" text,
    "submitReceivedAt" text,
    incomplete integer not null,
    "checkedAtSubmit" integer,
    "checkoutAt" text,
    "confirmedAt" text,
    "confirmedById" text references users on delete set null,
    "confirmedByName" text,
    "replacedAt" text,
    "timelyPhotoIds" text
  );
  create unique index turnovers_sequence on turnovers ("propertyId", sequence);
  create index turnovers_assignee on turnovers ("assigneeId") where "assigneeId" is not null;
  create index turnovers_opener on turnovers ("openedById") where "openedById" is not null;
  create index turnovers_submitter on turnovers ("submittedById") where "submittedById" is not null;
  create index turnovers_confirmer on turnovers ("confirmedById") where "confirmedById" is not null;
  create index turnovers_starter on turnovers ("startedById") where "startedById" is not null;

  create table "turnoverAliases" (
    id text primary key,
    "turnoverId" text not null references turnovers on delete cascade
  );
  create index turnover_aliases_turnover on "turnoverAliases" ("turnoverId");

  create table ticks (
    "turnoverId" text not null references turnovers on delete cascade,
    "itemId" text not null,
    late integer not null,
    "authorId" text references users on delete set null,
    "authorName" text not null,
    checked integer not null,
    "formerText" text,
    version bigint not null,
    position integer not null,
    at text not null,
    "receivedAt" text not null
  );
  create unique index ticks_item on ticks ("turnoverId", late, "itemId", "authorId");
  create index ticks_author on ticks ("authorId");

  create table issues (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    "turnoverId" text references turnovers on delete cascade,
    source text not null,
    "sourceId" text,
    kind text not null,
    description text not null,
    room text not null,
    urgent integer not null,
    status text not null,
    "userId" text references users on delete set null,
    "stayId" text references stays on delete set null,
    "reporterName" text not null,
    "createdAt" text not null,
    "receivedAt" text not null,
    "resolvedAt" text,
    "resolvedById" text references users on delete set null,
    "resolvedByName" text
  );
  create index issues_property on issues ("propertyId", status, "createdAt", id, urgent);
  create index issues_turnover on issues ("turnoverId") where "turnoverId" is not null;
  create index issues_source on issues ("sourceId") where "sourceId" is not null;
  create index issues_user on issues ("userId") where "userId" is not null;
  create index issues_resolver on issues ("resolvedById") where "resolvedById" is not null;
  create index issues_stay on issues ("stayId") where "stayId" is not null;

  create table notes (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    "subjectId" text not null,
    position integer not null,
    kind text not null,
    text text not null,
    "authorId" text references users on delete set null,
    "authorName" text not null,
    "createdAt" text not null,
    "receivedAt" text not null,
    late integer not null
  );
  create index notes_subject on notes ("subjectId", "propertyId", position);
  create index notes_property on notes ("propertyId");
  create index notes_author on notes ("authorId");
`);
