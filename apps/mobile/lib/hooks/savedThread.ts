import { useQuery } from '@tanstack/react-query';
import { readThread, type SavedMessage } from '@/lib/offline/guidebook/thread';
import { useGuidebook } from './guidebook';
import { queryClient } from './queryClient';

export const reloadSavedThread = () => queryClient.invalidateQueries({ queryKey: ['savedThread'] });

/** The messages on this device, while they are `wanted` in place of the server's. */
export function useSavedThread(wanted: boolean): SavedMessage[] {
  const { code, stay } = useGuidebook();
  const { data } = useQuery({
    queryKey: ['savedThread', stay?.stayId],
    queryFn: () => (stay ? readThread(code, stay.stayId) : []),
    enabled: wanted,
    staleTime: 0,
    gcTime: 0,
  });
  return (wanted && data) || [];
}
