import { ddl } from './ddl';

export const guestActivity = ddl(`
  create table places (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    name text not null,
    category text not null,
    note text not null,
    address text not null,
    lat double precision,
    lng double precision
  );
  create index places_property on places ("propertyId");

  create table favorites (
    "stayId" text not null references stays on delete cascade,
    "placeId" text not null references places on delete cascade,
    kept integer not null,
    "createdAt" text not null,
    primary key ("stayId", "placeId")
  );
  create index favorites_place on favorites ("placeId");

  create table itineraries (
    id text primary key,
    "stayId" text not null references stays on delete cascade,
    title text not null,
    "shareToken" text unique,
    "createdAt" text not null
  );
  create index itineraries_stay on itineraries ("stayId");

  create table "itineraryItems" (
    id text primary key,
    "itineraryId" text not null references itineraries on delete cascade,
    "placeId" text references places on delete set null,
    label text not null,
    day text not null,
    time text,
    position integer not null,
    notes text not null
  );
  create index itinerary_items_itinerary on "itineraryItems" ("itineraryId");
  create index itinerary_items_place on "itineraryItems" ("placeId");

  create table threads (
    id text primary key references stays on delete cascade,
    "propertyId" text not null references properties on delete cascade,
    length integer not null,
    "unreadByStaff" integer not null,
    "unreadByGuest" integer not null,
    "lastMessageAt" text not null
  );
  create index threads_latest on threads ("propertyId", "lastMessageAt", id);
  create index threads_unread on threads ("propertyId", "unreadByStaff");

  create table messages (
    id text primary key,
    "stayId" text not null references threads on delete cascade,
    position integer not null,
    "senderRole" text not null,
    "senderId" text references users on delete set null,
    category text not null,
    text text not null,
    "issueId" text,
    "createdAt" text not null,
    "readAt" text,
    unique ("stayId", position)
  );
  create index messages_sender on messages ("senderId");

  create table checkouts (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    "stayId" text unique references stays on delete set null,
    "issueId" text,
    "checkedCount" integer not null,
    "taskCount" integer not null,
    "submittedAt" text not null,
    notes text not null,
    tasks text not null
  );
  create index checkouts_latest on checkouts ("propertyId", "submittedAt", id);

  create table events (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    "stayId" text references stays on delete set null,
    type text not null,
    "pageId" text references pages on delete set null,
    day text,
    ordinal integer,
    quarter integer not null,
    at text not null
  );
  create index events_property on events ("propertyId", type, quarter);
  create index events_page on events ("pageId", quarter, ordinal);
  create unique index events_stay on events ("stayId", "pageId", day);

  create table "hostTallies" (
    "hostId" text not null references users on delete cascade,
    type text not null,
    quarter integer not null,
    total integer not null,
    primary key ("hostId", type, quarter)
  );
  create index host_tallies_totals on "hostTallies" ("hostId", type, quarter, total);

  create table "pageTallies" (
    "pageId" text primary key references pages on delete cascade,
    "propertyId" text not null references properties on delete cascade,
    total integer not null
  );
  create index page_tallies_property on "pageTallies" ("propertyId", "pageId", total);

  create table visits (
    "stayId" text unique references stays on delete set null,
    "propertyId" text not null references properties on delete cascade,
    "lastQuarter" integer not null
  );
  create index visits_property on visits ("propertyId", "lastQuarter");
`);
