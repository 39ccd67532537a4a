import { ddl } from './ddl';

export const pages = ddl(`
  create table pages (
    id text primary key,
    "propertyId" text not null references properties on delete cascade,
    type text not null,
    title text not null,
    position integer not null,
    visible integer not null,
    "offline" integer not null,
    "awaitingContent" integer not null,
    "updatedAt" text not null,
    excerpt text not null,
    "bodyHtml" text not null,
    blocks text not null
  );
  create index pages_property on pages ("propertyId", position);

  create table arrivals (
    "propertyId" text primary key references properties on delete cascade,
    "wifiName" text not null,
    "wifiPassword" text not null,
    "doorAccess" text not null,
    parking text not null,
    thermostat text not null,
    "emergencyContacts" text not null,
    walkthrough text not null
  );
`);
