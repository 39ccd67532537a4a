import { ddl } from './ddl';

export const housekeeping = ddl(`
  create table sweeps (name text primary key, at text not null);
`);
