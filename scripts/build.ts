import { buildServer } from './lib/buildServer';
import { buildWeb } from './lib/buildWeb';
import { whenStale } from './lib/stale';
import { MOBILE } from './lib/tools';

const SHARED = ['package-lock.json', 'packages/domain', 'scripts/lib', MOBILE];

/** Builds whatever is missing or stale into dist/. */
export default async function build(): Promise<void> {
  await whenStale('web', SHARED, buildWeb);
  await whenStale('server', [...SHARED, 'backend'], buildServer);
}
