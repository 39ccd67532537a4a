import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { serverForSuite } from '../support/suite';
import { hireCrew } from './support/jobSite';
import { play, stories } from './support/simulation';

const numRuns = Number(process.env.SYNC_RUNS ?? 200);
const seed = Number(process.env.SYNC_SEED ?? 1);

const server = serverForSuite({}, { inMemory: !process.env.TEST_DATABASE_URL });
let crew;
beforeAll(async () => void (crew = await hireCrew(server.url)));

const simulation = (options) => fc.asyncProperty(stories, (story) => play(server, crew, story, options));

test('whatever the network and the phones do, nothing is lost, doubled or reordered', { timeout: 0 }, async () => {
  await fc.assert(simulation(), { numRuns, seed, includeErrorInReport: true });
});

test('the simulation fails when idempotency keys are not honoured', async () => {
  const outcome = await fc.check(simulation({ honourKeys: false }), { numRuns: 200, seed: 1, endOnFailure: true });
  expect(outcome.errorInstance?.message).toMatch(/refused with no cause|doubled/);
});
