import { beforeAll } from 'vitest';
import { signUp } from './client';
import { serverForSuite } from './suite';
import { addCleaner, openSite } from './turnovers';

/** One server, a host and two cleaners for a test file. `site()` adds a property and moves both cleaners to it. */
export function cleanersForSuite() {
  const server = serverForSuite();
  const crew = { server, site: (options) => openSite(crew.ana, { members: [crew.cleo, crew.ben], ...options }) };
  beforeAll(async () => {
    crew.ana = await signUp(server.url, 'Ana');
    [crew.cleo, crew.ben] = await Promise.all([addCleaner(crew.ana, 'Cleo'), addCleaner(crew.ana, 'Ben')]);
  });
  return crew;
}
