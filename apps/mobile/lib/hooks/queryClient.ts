import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { LiveTopic } from '@guestbook/domain/live';
import { useSession } from '@/lib/api/session';

declare module '@tanstack/react-query' {
  interface Register {
    /** A live event on one of `topics` reloads the query; with `propertyId`, only that property's events do. */
    queryMeta: { topics?: LiveTopic[]; propertyId?: string };
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 5000, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
  // Any save may change any list, including those under the open screen.
  mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
});

useSession.subscribe((now, before) => {
  if (before.session && now.session?.user.id !== before.session.user.id) queryClient.clear();
});
