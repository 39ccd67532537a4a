import dayjs from 'dayjs';
import { limits } from '@guestbook/domain/limits';
import { notSignedIn, Refusal } from '../core/errors';
import { sha256 } from '../core/secrets';
import { prepared } from '../db/prepared';
import type { Env, Guest, Staff } from './context';

const HOUR = 3_600_000;

type StayClaim = Pick<Guest, 'propertyId' | 'stayId' | 'codeVersion'>;

/** A guest's token is a signed claim, not a row, so it can still be told that its property was deleted. */
export const guestToken = (env: Env, { propertyId, stayId, codeVersion }: StayClaim) =>
  env.signer.seal('stay', [propertyId, stayId, codeVersion]);

export function callerOfToken(env: Env, token: string): Promise<Staff | Guest> {
  // Session tokens are base64url, which has no dot.
  if (!token.includes('.')) return staffOfSession(env, 'tokenHash', sha256(token));
  const parts = env.signer.open('stay', token);
  return parts ? guestOfClaim(env, parts) : Promise.reject(notSignedIn());
}

/**
 * Stands in for the token in URLs that a browser loads by itself. It opens only
 * routes of one `scope`, and stays the same within the hour so that caches work.
 */
export function urlSignature(env: Env, caller: Staff | Guest, scope: string): string {
  const expires = Math.floor(Date.now() / HOUR) + 2;
  const who = caller.kind === 'staff' ? [caller.sessionId] : [caller.propertyId, caller.stayId, caller.codeVersion];
  return env.signer.seal(`url ${scope}`, [expires, ...who]);
}

export function callerOfSignature(env: Env, signature: string, scope: string): Promise<Staff | Guest> {
  const [expires, ...who] = env.signer.open(`url ${scope}`, signature) ?? [];
  if (!(Number(expires) * HOUR > Date.now())) {
    return Promise.reject(new Refusal(401, 'link_expired', 'This link has expired. Open it again from the app.'));
  }
  return who.length === 1 ? staffOfSession(env, 'id', who.join()) : guestOfClaim(env, who);
}

export const sessionCutoff = () => dayjs().subtract(limits.sessionDays, 'day').toISOString();

const sessionBy = (column: 'id' | 'tokenHash') =>
  prepared((db, { value }: { value: string }) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'userId', 'lastUsedAt', 'displayName'])
      .where(`sessions.${column}`, '=', value),
  );

const readSession = { id: sessionBy('id'), tokenHash: sessionBy('tokenHash') };

async function staffOfSession(env: Env, column: 'id' | 'tokenHash', value: string): Promise<Staff> {
  const [session] = await readSession[column](env.store.db, { value });
  if (!session) throw notSignedIn();

  if (Date.now() - Date.parse(session.lastUsedAt) > HOUR) {
    if (session.lastUsedAt < sessionCutoff()) throw notSignedIn();
    const lastUsedAt = new Date().toISOString();
    await env.store
      .write((db) => db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', session.id).execute())
      // Reading must go on when the disk is full.
      .catch((error: unknown) => env.log.warn({ err: error }, 'could not extend a session'));
  }
  return { kind: 'staff', userId: session.userId, sessionId: session.id, displayName: session.displayName };
}

const readClaim = prepared((db, { propertyId, stayId }: Omit<StayClaim, 'codeVersion'>) =>
  db
    .selectFrom('properties')
    .leftJoin('stays', (on) => on.on('stays.id', '=', stayId))
    .select(['guestCode', 'properties.codeVersion', 'revision', 'stays.id as stayId', 'checkedOutAt'])
    .where('properties.id', '=', propertyId),
);

async function guestOfClaim(env: Env, [propertyId = '', stayId = '', version]: readonly string[]): Promise<Guest> {
  const [row] = await readClaim(env.store.db, { propertyId, stayId });
  if (!row) throw new Refusal(410, 'property_deleted', 'The host has removed this guidebook.');
  if (row.codeVersion > Number(version)) {
    throw new Refusal(
      410,
      'code_changed',
      'The host has changed the code for this guidebook. Ask them for the new one.',
    );
  }
  // The guest deleted the stay, or the server was restored from before it. The code opens a new one.
  if (!row.stayId || row.codeVersion !== Number(version)) {
    throw new Refusal(401, 'session_ended', 'Open the guidebook again with its code.');
  }
  const { guestCode, codeVersion, revision, checkedOutAt } = row;
  return { kind: 'guest', stayId, propertyId, guestCode, codeVersion, revision, checkedOutAt };
}
