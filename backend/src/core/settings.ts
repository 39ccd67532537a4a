import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` });
const commaList = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));

const environment = z.object({
  PORT: whole(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  PUBLIC_URL: address(/^https?$/, 'https://stay.example.com').optional(),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: whole(1, 1e12).default(1200),
  MEDIA_QUOTA_GB: z.coerce.number().positive({ error: 'must be a number above 0' }).default(20),
  SIGNUP: z.enum(['open', 'invited'], { error: 'must be open or invited' }).default('open'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: commaList.optional(),
});

export type Settings = z.infer<typeof environment>;

const LOCAL_HOST =
  /^(localhost|.+\.local(host)?|\[::1\]|(127|10)(\.\d+){3}|(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

export function readSettings(env: Record<string, string | undefined>, { lan = false } = {}): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new OperatorError(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
  }
  const settings = { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR), ...(lan && { HOST: '0.0.0.0' }) };

  const url = new URL(publicOrigin(settings, settings.PORT));
  if (settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).href !== url.href) {
    throw new OperatorError(`PUBLIC_URL must be an address with no path, like ${url.origin}`);
  }
  if (url.protocol === 'http:' && !LOCAL_HOST.test(url.hostname)) {
    throw new OperatorError(`${url.origin} would send door codes unencrypted. Set PUBLIC_URL to an https:// address.`);
  }
  if (url.protocol === 'https:' && !settings.TRUST_PROXY) {
    throw new OperatorError("An https:// PUBLIC_URL needs TRUST_PROXY: your proxy's address, such as 127.0.0.1.");
  }
  if (settings.SMTP_URL && !settings.MAIL_FROM)
    throw new OperatorError('SMTP_URL needs MAIL_FROM, the sender address.');
  return settings;
}

/** The origin in links and QR codes. It never comes from a request. */
export function publicOrigin({ PUBLIC_URL, HOST }: Settings, port: number): string {
  if (PUBLIC_URL) return new URL(PUBLIC_URL).origin;
  const host = HOST === '0.0.0.0' || HOST === '::' ? lanAddress() : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((nic) => nic?.family === 'IPv4' && !nic.internal && LOCAL_HOST.test(nic.address));
  return found?.address ?? '127.0.0.1';
}
