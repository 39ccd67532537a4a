import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server';

/** One server for a test file: `{ url, env, db }`, filled in before its first test. */
export function serverForSuite(settings, options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(settings, options)));
  afterAll(() => server.stop());
  return server;
}
