import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import build from './build';

/** Builds, then becomes the `guestbook` command with the same arguments. */
export default async function start(): Promise<void> {
  await build();
  await import(pathToFileURL(resolve('dist/guestbook.js')).href);
}
