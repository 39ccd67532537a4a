import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { teamApi } from '@/lib/api/team';
import { turnoversApi } from '@/lib/api/turnovers';
import { refreshProperty } from './fieldSync';

export const useTurnover = (id: string) =>
  useQuery({ queryKey: ['turnover', id], queryFn: () => turnoversApi.read(id), meta: { topics: ['turnover'] } });

export const useTurnoverHistory = (propertyId: string) =>
  useInfiniteQuery({
    queryKey: ['turnovers', propertyId],
    queryFn: ({ pageParam }) => turnoversApi.history(propertyId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { topics: ['turnover'], propertyId },
  });

export const useAssignable = (propertyId: string) =>
  useQuery({
    queryKey: ['assignable', propertyId],
    queryFn: async () => (await turnoversApi.assignable(propertyId)).items,
    meta: { topics: ['team'] },
  });

/** Only what is given changes. */
export interface Plan {
  assigneeId?: string | null;
  dueAt?: string | null;
  usualCleanerId?: string | null;
}

/** `outsiders` are members who are not on the property. One who is chosen is added to it first. */
export const usePlanTurnover = (propertyId: string, turnoverId: string, outsiders: TeamMember[]) =>
  useMutation({
    async mutationFn({ usualCleanerId, ...plan }: Plan) {
      for (const { id, userId, propertyIds } of outsiders) {
        const chosen = userId !== null && [plan.assigneeId, usualCleanerId].includes(userId);
        if (chosen) await teamApi.change(id, { propertyIds: [...propertyIds, propertyId] });
      }
      if (Object.values(plan).some((value) => value !== undefined)) await turnoversApi.plan(turnoverId, plan);
      if (usualCleanerId !== undefined) await turnoversApi.setUsualCleaner(propertyId, usualCleanerId);
    },
    onSuccess: () => refreshProperty(propertyId),
  });

export const useResetTurnover = (id: string) =>
  useMutation({ mutationFn: (note: string) => turnoversApi.reset(id, note) });

export const useConfirmTurnover = (id: string) => useMutation({ mutationFn: () => turnoversApi.confirm(id) });
