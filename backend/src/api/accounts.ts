import { badInput, Refusal } from '../core/errors';
import { deleteAccount } from '../services/accounts/deletion';
import {
  confirmPassword,
  hashPassword,
  passwordStands,
  setPassword,
  userWithPassword,
} from '../services/accounts/passwords';
import { requestReset, requireResetLink } from '../services/accounts/reset';
import { endSession, startSession } from '../services/accounts/sessions';
import { needsInvitation, prepareSignUp, requireWelcome, signUp } from '../services/accounts/signUp';
import { changeProfile, readUser } from '../services/accounts/users';
import { anyCaller, route } from './pipeline/route';

export const accountRoutes = [
  route('GET /auth/options', {
    caller: 'anyone',
    authorize: anyCaller,
    handle: async (ctx) => ({
      sendsMail: Boolean(ctx.env.settings.SMTP_URL),
      needsInvitation: await needsInvitation(ctx),
    }),
  }),

  route('POST /auth/signup', {
    caller: 'anyone',
    authorize: (ctx, { body }) => requireWelcome(ctx, body),
    prepare: (ctx, { address, body }) => prepareSignUp(ctx, address, body),
    handle: (ctx, { body }, _grant, ready) => signUp(ctx, body, ready),
  }),

  route('POST /auth/login', {
    caller: 'anyone',
    authorize: anyCaller,
    prepare: ({ env }, { address, body }) => userWithPassword(env, address, body.email, body.password),
    async handle(ctx, _input, _grant, user) {
      if (user && (await passwordStands(ctx, user))) return startSession(ctx, user);
      throw new Refusal(401, 'wrong_password', 'The email or password is not right.');
    },
  }),

  route('POST /auth/logout', { caller: 'staff', authorize: anyCaller, handle: endSession }),

  route('POST /auth/reset', {
    caller: 'anyone',
    writes: false,
    authorize: anyCaller,
    handle: ({ env }, { address, body }) => requestReset(env, address, body.email),
  }),

  route('POST /auth/reset/confirm', {
    caller: 'anyone',
    authorize: (ctx, { body }) => requireResetLink(ctx, body.token),
    prepare: (_ctx, { body }) => hashPassword(body.password),
    handle: async (ctx, _input, userId, passwordHash) =>
      startSession(ctx, await setPassword(ctx, userId, passwordHash)),
  }),

  route('GET /account', { caller: 'staff', authorize: anyCaller, handle: readUser }),

  route('PATCH /account', {
    caller: 'staff',
    authorize: anyCaller,
    async prepare(ctx, { address, body: { email, password } }) {
      // The email can reset the password, so a borrowed phone must not be enough to change it.
      if (email === undefined || email === (await readUser(ctx)).email) return;
      if (!password) throw badInput('Enter your password to change your email.', 'password');
      await confirmPassword(ctx, address, password, 'password');
    },
    handle: (ctx, { body }) => changeProfile(ctx, body),
  }),

  route('POST /account/password', {
    caller: 'staff',
    authorize: anyCaller,
    async prepare(ctx, { address, body }) {
      await confirmPassword(ctx, address, body.currentPassword, 'currentPassword');
      return hashPassword(body.password);
    },
    handle: async (ctx, _input, _grant, passwordHash) => void (await setPassword(ctx, ctx.caller.userId, passwordHash)),
  }),

  route('DELETE /account', {
    caller: 'staff',
    authorize: anyCaller,
    prepare: (ctx, { address, body }) => confirmPassword(ctx, address, body.password, 'password'),
    handle: deleteAccount,
  }),
];
