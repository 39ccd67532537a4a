import { Refusal } from '../core/errors';
import { hashPassword, userWithPassword } from '../services/accounts/passwords';
import { endSession, startSession } from '../services/accounts/sessions';
import { createUser, readUser } from '../services/accounts/users';
import { anyCaller, route } from './pipeline/route';

export const accountRoutes = [
  route('POST /auth/signup', {
    caller: 'anyone',
    authorize: anyCaller,
    prepare: (_ctx, { body }) => hashPassword(body.password),
    handle: async (ctx, { body: { email, displayName } }, _grant, passwordHash) =>
      startSession(ctx, await createUser(ctx, { email, displayName, passwordHash })),
  }),

  route('POST /auth/login', {
    caller: 'anyone',
    authorize: anyCaller,
    prepare: ({ env }, { address, body }) => userWithPassword(env, address, body.email, body.password),
    handle(ctx, _input, _grant, user) {
      if (!user) throw new Refusal(401, 'wrong_password', 'The email or password is not right.');
      return startSession(ctx, user);
    },
  }),

  route('POST /auth/logout', { caller: 'staff', authorize: anyCaller, handle: endSession }),

  route('GET /account', { caller: 'staff', authorize: anyCaller, handle: readUser }),
];
