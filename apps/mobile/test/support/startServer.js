const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { resolve } = require('node:path');

/** One real server for the whole run; each test signs up its own people. */
module.exports = async function startServer({ rootDir }) {
  const server = spawn(process.execPath, ['--import', 'tsx', 'backend/test/support/standalone.ts'], {
    cwd: resolve(rootDir, '../..'),
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const failed = once(server, 'exit').then(() => []);
  const [url] = await Promise.race([once(server, 'message'), failed]);
  if (!url) throw new Error('The test server did not start');
  process.env.EXPO_PUBLIC_API_URL = url;
  globalThis.testServer = server;
};
