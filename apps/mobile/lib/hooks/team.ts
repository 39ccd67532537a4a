import { useMutation, useQuery } from '@tanstack/react-query';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { ApiError } from '@/lib/api/errors';
import { useSession } from '@/lib/api/session';
import { teamApi } from '@/lib/api/team';
import { queryClient } from './queryClient';
import { useAddOnce } from './useAddOnce';

type MemberFields = Parameters<typeof teamApi.change>[1];

const MEMBERS = ['team'];

export const useMembers = (enabled = true) =>
  useQuery({ queryKey: MEMBERS, queryFn: teamApi.members, enabled, meta: { topics: ['team'] } });

/** Puts a saved member into the list, so that the next screen need not wait for the reload. */
function remember(member: TeamMember) {
  queryClient.setQueryData<TeamMember[]>(MEMBERS, (members) => {
    if (!members?.some(({ id }) => id === member.id)) return [...(members ?? []), member];
    return members.map((other) => (other.id === member.id ? member : other));
  });
}

export const useInvite = () =>
  useMutation({ mutationFn: useAddOnce(teamApi.invite, teamApi.change), onSuccess: remember });

export const useChangeMember = (id: string) =>
  useMutation({ mutationFn: (fields: MemberFields) => teamApi.change(id, fields), onSuccess: remember });

export const useRenewInvitation = () => useMutation({ mutationFn: teamApi.renew, onSuccess: remember });

export const useRemoveMember = () => useMutation({ mutationFn: teamApi.remove });

export const isUsedInvitation = (error: unknown) =>
  error instanceof ApiError && error.detail.code === 'invitation_used';

async function readInvitation(code: string) {
  try {
    return await teamApi.invitation(code);
  } catch (error) {
    // A claim of a used invitation always fails, and says whether this person is on that team.
    if (isUsedInvitation(error) && useSession.getState().session) await teamApi.accept(code);
    throw error;
  }
}

const invitationQuery = (code: string) => ({ queryKey: ['invitation', code], queryFn: () => readInvitation(code) });

/** Read once: after it is claimed, reading it again would only say that it has been used. */
export const useInvitation = (code: string) =>
  useQuery({ ...invitationQuery(code), staleTime: 'static', gcTime: 1000 });

/** Why an invitation's link leads nowhere, or undefined if trying again may help. */
export function whyDead(error: Error | null): string | undefined {
  if (!(error instanceof ApiError) || error.status !== 404) return undefined;
  const replaced = error.detail.code === 'code_not_found';
  return replaced ? 'It may have been canceled or renewed. Ask the host for a new one.' : error.message;
}

/** Rejects with the reason if a typed or scanned code is no open invitation. */
export const checkInvitation = (code: string) => queryClient.fetchQuery({ ...invitationQuery(code), staleTime: 0 });

export const useJoinTeam = () => useMutation({ mutationFn: teamApi.accept });

export const isOnTeamAlready = (error: Error) => error instanceof ApiError && error.detail.code === 'already_member';

export const useMemberships = (enabled = true) =>
  useQuery({ queryKey: ['memberships'], queryFn: teamApi.memberships, enabled });

export const useLeaveTeam = () => useMutation({ mutationFn: teamApi.leave });
