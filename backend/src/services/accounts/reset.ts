import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { Refusal } from '../../core/errors';
import { sendMail } from '../../core/mail';
import { randomToken, sha256 } from '../../core/secrets';
import { lockAccount } from '../access';
import { inWrite, nobody, type Context, type Env } from '../context';
import { countResetRequest } from '../wrongTries';

/** With this many links still good, asking again sends nothing, so nobody's inbox can be flooded. */
const MAILED_LINKS = 3;

function newToken(env: Env, email: string, mostLinks: number): Promise<string | undefined> {
  return inWrite(env, nobody, async (ctx) => {
    const { db, now } = ctx;
    const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (!user) return undefined;
    await lockAccount(ctx, user.id);
    const live = db
      .selectFrom('passwordResets')
      .select('id')
      .where('userId', '=', user.id)
      .where('expiresAt', '>', now);
    if ((await live.execute()).length >= mostLinks) return undefined;
    const token = randomToken();
    const expiresAt = dayjs(now).add(limits.resetLinkMinutes, 'minute').toISOString();
    await db
      .insertInto('passwordResets')
      .values({ id: randomUUID(), userId: user.id, tokenHash: sha256(token), expiresAt })
      .execute();
    return token;
  });
}

/** The token is in the fragment, which a browser sends to no server or proxy. */
const linkTo = (env: Env, token: string) => `${env.publicUrl}/reset#${token}`;

/** A single-use link that sets this account's password, or undefined if there is no such account. */
export async function makeResetLink(env: Env, email: string): Promise<string | undefined> {
  const token = await newToken(env, email.trim().toLowerCase(), Infinity);
  return token && linkTo(env, token);
}

async function mailResetLink(env: Env, email: string): Promise<void> {
  const token = await newToken(env, email, MAILED_LINKS);
  if (!token) return;
  const text = [
    `Open this link to choose a new password. It works once, for ${plural(limits.resetLinkMinutes, 'minute')}.`,
    linkTo(env, token),
    'If you did not ask for it, do nothing: your password stays as it is.',
  ].join('\n\n');
  try {
    await sendMail(env.settings, { to: email, subject: 'Reset your Guestbook password', text });
  } catch (error) {
    await env.store.write((db) => db.deleteFrom('passwordResets').where('tokenHash', '=', sha256(token)).execute());
    throw error;
  }
}

/** The account is looked up only after the answer has gone, so its timing says nothing about the address. */
export async function requestReset(env: Env, address: string, email: string) {
  await countResetRequest(env, address);
  const sendsMail = Boolean(env.settings.SMTP_URL);
  if (sendsMail) {
    setTimeout(() => {
      mailResetLink(env, email).catch((error: unknown) => env.log.error({ err: error }, 'could not mail a reset link'));
    }, 20);
  }
  return { sendsMail };
}

/** The user whose link this is. In a write it holds their account, so one of two simultaneous uses finds the link gone. */
export async function requireResetLink(ctx: Context, token: string): Promise<string> {
  const query = ctx.db
    .selectFrom('passwordResets')
    .select('userId')
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', ctx.now);
  const seen = await query.executeTakeFirst();
  if (seen && ctx.writing) await lockAccount(ctx, seen.userId);
  const link = seen && (await query.executeTakeFirst());
  if (!link) throw new Refusal(404, 'link_expired', 'This link has expired or was already used. Ask for a new one.');
  return link.userId;
}
