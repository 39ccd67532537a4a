import { ddl } from './ddl';

export const accounts = ddl(`
  create table users (
    id text primary key,
    email text not null unique,
    "displayName" text not null,
    "passwordHash" text not null,
    "createdAt" text not null
  );

  create table sessions (
    id text primary key,
    "userId" text not null references users on delete cascade,
    "tokenHash" text not null unique,
    "lastUsedAt" text not null
  );
  create index sessions_user on sessions ("userId");

  create table "wrongTries" (id text primary key, bucket text not null, at text not null);
  create index wrong_tries_bucket on "wrongTries" (bucket, at);
`);
