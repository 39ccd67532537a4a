import { z } from 'zod';
import { normalizeCode } from '../codes';
import { limits } from '../limits';
import { plural } from '../words';
import type { Endpoints } from './endpoint';
import { id, listOf, paging, requiredText, text } from './fields';
import { permissions } from './properties';

const teamMember = permissions.extend({
  id: z.string(),
  hostId: z.string(),
  userId: z.string().nullable(),
  name: z.string().describe("The member's own name once they have joined; before that, whom the host invited"),
  email: z.string().nullable(),
  role: z.string(),
  propertyIds: z.array(z.string()),
  status: z.enum(['invited', 'active', 'removed']),
  inviteCode: z.string().nullable().describe('Until it is used'),
  inviteUrl: z.string().nullable(),
  inviteExpiresAt: z.string().nullable(),
  createdAt: z.string(),
});
export type TeamMember = z.infer<typeof teamMember>;

/** A place on a host's team, as its holder sees it. */
export const membership = permissions.extend({
  id: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  role: z.string(),
  propertyIds: z.array(z.string()),
});
export type Membership = z.infer<typeof membership>;

export const invitation = permissions.extend({
  hostName: z.string(),
  role: z.string(),
  propertyCount: z.number(),
});
export type Invitation = z.infer<typeof invitation>;

export const memberFields = permissions.extend({
  name: text(limits.nameChars),
  role: requiredText('Give this role a name.', limits.nameChars),
  propertyIds: z
    .array(id)
    .max(limits.propertiesPerAccount, {
      error: `Choose at most ${plural(limits.propertiesPerAccount, 'property', 'properties')}.`,
    })
    .overwrite((ids) => [...new Set(ids)]),
});

const noCode = 'Enter the code from your invitation.';
export const inviteCode = requiredText(noCode, limits.lineChars).overwrite(normalizeCode).min(1, { error: noCode });
export const acceptInput = z.object({ inviteCode });

export const teamEndpoints = {
  'GET /team': {
    summary: "The caller's members and invitations",
    query: paging(limits.membersPerAccount, limits.membersPerAccount),
    response: listOf(teamMember),
  },
  'POST /team': {
    summary: 'Invite someone; an omitted flag is false',
    body: memberFields.partial().extend({ id: id.optional(), role: memberFields.shape.role }),
    response: teamMember,
    status: 201,
  },
  'PATCH /team/:id': {
    summary: 'Change a member or an invitation',
    body: memberFields.partial(),
    response: teamMember,
  },
  'DELETE /team/:id': { summary: 'Remove a member, or cancel an invitation' },
  'POST /team/:id/renew': { summary: 'Give an invitation a new code and a new week', response: teamMember },
  'GET /invitations/:code': { summary: 'What an invitation offers', response: invitation },
  'POST /team/accept': { summary: 'Join a team', body: acceptInput, response: membership },
  'GET /memberships': {
    summary: 'The teams that the caller is on',
    query: paging(200),
    response: listOf(membership).extend({
      formerHostName: z
        .string()
        .optional()
        .describe('For a caller who is on no team, the host of one that they were on'),
    }),
  },
  'DELETE /memberships/:id': { summary: 'Leave a team' },
  'GET /properties/:id/staff': {
    summary: "Who can be given this property's turnovers",
    response: listOf(z.object({ userId: z.string(), name: z.string(), role: z.string() })),
  },
} satisfies Endpoints;
