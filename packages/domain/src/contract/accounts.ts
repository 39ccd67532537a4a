import { z } from 'zod';
import { countChars, limits } from '../limits';
import type { Endpoints } from './endpoint';
import { exactText, requiredText } from './fields';
import { inviteCode } from './team';

const badEmail = 'Enter an email address, like ana@example.com.';
export const email = z
  .string({ error: badEmail })
  .trim()
  .toLowerCase()
  .max(254, { error: badEmail })
  .regex(/^[^\s\p{C}@<>,;"]+@[^\s\p{C}@<>,;"]+\.[^\s\p{C}@<>,;".]+$/u, { error: badEmail });

/** Phones differ in how they encode accents, so passwords are compared in one Unicode form. */
const password = z.string({ error: 'Enter your password.' }).normalize('NFC').min(1, { error: 'Enter your password.' });

export const fitsBcrypt = (value: string) => new TextEncoder().encode(value).length <= limits.passwordBytes;

const newPassword = password
  .refine((value) => countChars(value) >= limits.passwordMinChars, {
    error: `Use at least ${limits.passwordMinChars} characters.`,
  })
  .refine(fitsBcrypt, { error: `Use a shorter password: at most ${limits.passwordBytes} bytes.` });

const displayName = requiredText('Enter your name.', limits.nameChars);

export const user = z.object({ id: z.string(), email: z.string(), displayName: z.string(), createdAt: z.string() });
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const signInInput = z.object({ email, password });
export const signUpInput = z.object({ email, password: newPassword, displayName, inviteCode: inviteCode.optional() });
export const resetInput = z.object({ email });
export const newPasswordInput = z.object({ token: exactText(limits.lineChars), password: newPassword });
export const passwordChangeInput = z.object({ currentPassword: password, password: newPassword });
export const deletionInput = z.object({ password });
export const profileInput = z
  .object({ displayName, email, password: z.string().normalize('NFC').describe('Needed to change the email') })
  .partial();

export const accountEndpoints = {
  'GET /auth/options': {
    summary: 'What this server offers people who are not signed in',
    response: z.object({ sendsMail: z.boolean(), needsInvitation: z.boolean() }),
  },
  'POST /auth/signup': {
    summary: 'Create an account, and with an invitation code join that team',
    body: signUpInput,
    response: session,
    status: 201,
  },
  'POST /auth/login': { summary: 'Sign in', body: signInInput, response: session },
  'POST /auth/logout': { summary: 'End this session' },
  'POST /auth/reset': {
    summary: 'Mail a link that sets a new password. The answer is the same for any address.',
    body: resetInput,
    response: z.object({ sendsMail: z.boolean() }),
    status: 202,
  },
  'POST /auth/reset/confirm': {
    summary: "Set a new password with a link's token, ending every other session",
    body: newPasswordInput,
    response: session,
  },
  'GET /account': { summary: 'The signed-in user', response: user },
  'PATCH /account': { summary: 'Change the name or email', body: profileInput, response: user },
  'POST /account/password': { summary: 'Change the password, ending every other session', body: passwordChangeInput },
  'DELETE /account': { summary: 'Delete the account with its properties, files and team', body: deletionInput },
} satisfies Endpoints;
