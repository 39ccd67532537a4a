import { z } from 'zod';
import { countChars, limits } from '../limits';
import type { Endpoints } from './endpoint';
import { requiredText } from './fields';

const badEmail = 'Enter an email address, like ana@example.com.';
export const email = z
  .string({ error: badEmail })
  .trim()
  .toLowerCase()
  .max(254, { error: badEmail })
  .regex(/^[^\s\p{C}@<>,;"]+@[^\s\p{C}@<>,;"]+\.[^\s\p{C}@<>,;".]+$/u, { error: badEmail });

/** Phones differ in how they encode accents, so passwords are compared in one Unicode form. */
export const password = z
  .string({ error: 'Enter your password.' })
  .normalize('NFC')
  .min(1, { error: 'Enter your password.' });

export const fitsBcrypt = (value: string) => new TextEncoder().encode(value).length <= limits.passwordBytes;

export const newPassword = password
  .refine((value) => countChars(value) >= limits.passwordMinChars, {
    error: `Use at least ${limits.passwordMinChars} characters.`,
  })
  .refine(fitsBcrypt, { error: `Use a shorter password: at most ${limits.passwordBytes} bytes.` });

export const displayName = requiredText('Enter your name.', limits.nameChars);

export const user = z.object({ id: z.string(), email: z.string(), displayName: z.string(), createdAt: z.string() });
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const signInInput = z.object({ email, password });
export const signUpInput = z.object({ email, password: newPassword, displayName });

export const accountEndpoints = {
  'POST /auth/signup': { summary: 'Create an account', body: signUpInput, response: session, status: 201 },
  'POST /auth/login': { summary: 'Sign in', body: signInInput, response: session },
  'POST /auth/logout': { summary: 'End this session' },
  'GET /account': { summary: 'The signed-in user', response: user },
} satisfies Endpoints;
