import { normalizeCode } from '@guestbook/domain/codes';
import { requireProperty } from '../services/access';
import type { Context, Staff } from '../services/context';
import {
  claimInvitation,
  describeInvitation,
  findInvitation,
  invite,
  renewInvitation,
} from '../services/team/invitations';
import { changeMember, removeMember, requireMember } from '../services/team/members';
import {
  formerHostName,
  listAssignable,
  listMembers,
  listMemberships,
  readMember,
  readMembership,
} from '../services/team/views';
import { anyCaller, route } from './pipeline/route';

const hostsMember = (ctx: Context<Staff>, { params }: { params: { id: string } }) =>
  requireMember(ctx, params.id, 'hostId');

export const teamRoutes = [
  route('GET /team', { caller: 'staff', authorize: anyCaller, handle: (ctx, { query }) => listMembers(ctx, query) }),

  route('POST /team', {
    caller: 'staff',
    authorize: anyCaller,
    handle: async (ctx, { body }) => readMember(ctx, await invite(ctx, body)),
  }),

  route('PATCH /team/:id', {
    caller: 'staff',
    authorize: hostsMember,
    async handle(ctx, { body }, member) {
      await changeMember(ctx, member, body);
      return readMember(ctx, member.id);
    },
  }),

  route('DELETE /team/:id', {
    caller: 'staff',
    authorize: hostsMember,
    handle: (ctx, _input, member) => removeMember(ctx, member),
  }),

  route('POST /team/:id/renew', {
    caller: 'staff',
    authorize: hostsMember,
    async handle(ctx, _input, member) {
      await renewInvitation(ctx, member);
      return readMember(ctx, member.id);
    },
  }),

  route('GET /invitations/:code', {
    caller: 'anyone',
    authorize: (ctx, { address, params }) => findInvitation(ctx, address, normalizeCode(params.code)),
    handle: (ctx, _input, member) => describeInvitation(ctx, member),
  }),

  route('POST /team/accept', {
    caller: 'staff',
    authorize: anyCaller,
    prepare: (ctx, { address, body }) => findInvitation(ctx, address, body.inviteCode),
    handle: async (ctx, _input, _grant, member) =>
      readMembership(ctx, await claimInvitation(ctx, ctx.caller.userId, member)),
  }),

  route('GET /memberships', {
    caller: 'staff',
    authorize: anyCaller,
    async handle(ctx, { query }) {
      const page = await listMemberships(ctx, query);
      return page.items.length > 0 || query.cursor ? page : { ...page, formerHostName: await formerHostName(ctx) };
    },
  }),

  route('DELETE /memberships/:id', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireMember(ctx, params.id, 'userId'),
    handle: (ctx, _input, member) => removeMember(ctx, member),
  }),

  route('GET /properties/:id/staff', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'manageTurnovers'),
    handle: (ctx, _input, { propertyId }) => listAssignable(ctx, propertyId),
  }),
];
