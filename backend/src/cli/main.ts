#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { explain } from './explain';

const webDir = fileURLToPath(new URL('web', import.meta.url));
const LAN = 'listen on the local network, and use that address in links';

const SETTINGS = `
Settings are environment variables:
  PORT, HOST           where to listen (8080, 127.0.0.1)
  DATA_DIR             the database, media and signing key (./data)
  PUBLIC_URL           the https:// address in links and QR codes
  TRUST_PROXY          your proxy's address; needed with an https:// PUBLIC_URL
  DATABASE_URL         postgres://… to use PostgreSQL in place of SQLite
  SMTP_URL, MAIL_FROM  mail for password resets and unread notifications
  SIGNUP               open, or invited for invited people only
The rest are in docs/operations.md.`;

const program = new Command('guestbook')
  .description('Offline guidebooks for guests and turnover checklists for cleaners.')
  .version(version)
  .addHelpText('after', SETTINGS);

// Each command loads only what it needs.
program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .option('--lan', LAN)
  .action(async ({ lan }: { lan?: boolean }) => (await import('./serve')).serve({ lan, webDir }));

program
  .command('demo')
  .description('serve sample content from memory')
  .option('--lan', LAN)
  .action(async ({ lan }: { lan?: boolean }) => (await import('./demo/demo')).demo({ lan, webDir }));

program
  .command('backup <file>')
  .description('save the database and media to one archive; the server may keep running')
  .option('--force', 'replace the file if it exists')
  .action(async (file: string, options: { force?: boolean }) => (await import('./backup')).backup(file, options));

program
  .command('restore <file>')
  .description('check an archive, then unpack it into DATA_DIR')
  .option('--force', 'move aside the data that is there')
  .action(async (file: string, options: { force?: boolean }) => (await import('./backup')).restore(file, options));

program
  .command('reset-link <email>')
  .description("print a single-use link that resets an account's password")
  .action(async (email: string) => (await import('./resetLink')).printResetLink(email));

// What the server writes holds door codes, so it is for this user alone.
process.umask(0o077);

await program.parseAsync().catch((error: unknown) => {
  const line = explain(error);
  console.error(line ? `guestbook: ${line}` : error);
  process.exitCode = 1;
});
