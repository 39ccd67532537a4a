// The one plain JavaScript script: it runs before anything is installed.
// It installs dependencies when they are missing or stale, then runs scripts/NAME.ts.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Guestbook needs Node 20.19 or later; this is ${process.version}.`);
  process.exit(1);
}

const stamp = 'node_modules/.installed';
const wanted = createHash('sha256')
  .update(readFileSync('package-lock.json'))
  .update(process.versions.modules)
  .digest('hex');
// npm runs `prepare` at the end of an install, when there is nothing left to install.
const justInstalled = ['install', 'ci'].includes(process.env.npm_command) && existsSync('node_modules/tsx');
if (!justInstalled && (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== wanted)) {
  console.log('Installing dependencies. The first time takes up to ten minutes.');
  // Under `npm install --global GIT_URL` the outer npm's settings would send these to the global folder.
  const command =
    'npm install --global=false --prefix . --include=dev --no-save --no-audit --no-fund --loglevel=error --progress';
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
writeFileSync(stamp, wanted);

const [name] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
const unregister = register();
const { default: main } = await import(`./${name}.ts`);
await unregister();
await main(process.argv.slice(2));
