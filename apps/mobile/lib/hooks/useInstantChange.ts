import { useMutation, useMutationState, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

interface Options<Data, Change> {
  queryKey: QueryKey;
  data: Data | undefined;
  send(change: Change): Promise<unknown>;
  apply(data: Data, change: Change): Data;
}

/** Shows a change to a query's data at once and sends it in turn. One that fails drops out again, and `change` rejects. */
export function useInstantChange<Data, Change>({ queryKey, data, send, apply }: Options<Data, Change>) {
  const { mutateAsync } = useMutation({
    mutationKey: queryKey,
    scope: { id: JSON.stringify(queryKey) },
    mutationFn: send,
    onSuccess: (_result, change) =>
      void queryClient.setQueryData<Data>(queryKey, (saved) => saved && apply(saved, change)),
  });
  const pending = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  return { data: data && pending.reduce<Data>(apply, data), change: mutateAsync };
}
