import { useMutation, useQuery } from '@tanstack/react-query';
import type { Plan, PlanItemFields } from '@guestbook/domain/contract/plans';
import { fetchSharedPlan, plansApi } from '@/lib/api/plans';
import { useStay } from './guidebook';
import { queryClient } from './queryClient';
import { useAddOnce } from './useAddOnce';
import { useInstantChange } from './useInstantChange';

interface Order {
  planId: string;
  /** Every item of the plan. */
  itemIds: string[];
}

const inOrder = (plans: Plan[], { planId, itemIds }: Order) =>
  plans.map((plan) =>
    plan.id === planId
      ? { ...plan, items: [...plan.items].sort((one, other) => itemIds.indexOf(one.id) - itemIds.indexOf(other.id)) }
      : plan,
  );

export function usePlans() {
  const { stayId, token } = useStay();
  const api = plansApi(token);
  const queryKey = ['plans', stayId, token];
  const query = useQuery({ queryKey, queryFn: async () => (await api.list()).items });
  const { data, change } = useInstantChange({
    queryKey,
    data: query.data,
    send: ({ planId, itemIds }: Order) => api.order(planId, itemIds),
    apply: inOrder,
  });
  return { data, error: query.error, refetch: query.refetch, reorder: change };
}

/** Runs some changes to the stay's plans, and ends once the open screens show them. */
export function usePlanWork() {
  const api = plansApi(useStay().token);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: (plans: typeof api) => Promise<unknown>) => work(api),
    onSuccess: () => queryClient.refetchQueries({ queryKey: ['plans'] }, { cancelRefetch: false }),
  });
  return { run: mutate, busy: isPending, failure: error?.message };
}

export function useStartPlan() {
  const api = plansApi(useStay().token);
  return useAddOnce(api.start, api.rename);
}

export function useAddItem(placeId?: string) {
  const api = plansApi(useStay().token);
  return useAddOnce(
    ({ planId, ...fields }: PlanItemFields & { planId: string }) => api.addItem(planId, { ...fields, placeId }),
    (id, { planId, ...fields }) => api.changeItem(planId, id, fields),
  );
}

/** Shares the plan if it is not shared yet. Its link never changes. */
export function usePlanLink(planId: string) {
  const { token } = useStay();
  return useQuery({
    queryKey: ['planLink', planId],
    async queryFn() {
      const link = await plansApi(token).share(planId);
      void queryClient.invalidateQueries({ queryKey: ['plans'] });
      return link;
    },
    staleTime: 'static',
  });
}

export const useSharedPlan = (shareToken: string) =>
  useQuery({ queryKey: ['sharedPlan', shareToken], queryFn: () => fetchSharedPlan(shareToken) });
