import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import type { ResultOf } from '@guestbook/domain/contract';
import type { NotificationPreferences } from '@guestbook/domain/contract/notifications';
import { notificationsApi } from '@/lib/api/notifications';
import { queryClient } from './queryClient';

type Pages = InfiniteData<ResultOf<'GET /notifications'>>;

const LIST = ['notifications'];
const PREFERENCES = ['notification preferences'];

const flatten = ({ pages }: Pages) => ({ items: pages.flatMap(({ items }) => items), unread: pages[0]?.unread ?? 0 });

/** One query behind the list, the bell and the app's badge. Live events keep it fresh, so a new screen costs no request. */
export const useNotifications = () =>
  useInfiniteQuery({
    queryKey: LIST,
    queryFn: ({ pageParam }) => notificationsApi.list(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: flatten,
    staleTime: Infinity,
    meta: { topics: ['notification'] },
  });

function withRead({ pages, pageParams }: Pages, ids: string[] | undefined): Pages {
  const readAt = new Date().toISOString();
  return {
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      unread: ids ? Math.max(0, page.unread - ids.length) : 0,
      items: page.items.map((item) => (!item.readAt && (ids?.includes(item.id) ?? true) ? { ...item, readAt } : item)),
    })),
  };
}

/** Marks these unread notifications as read, or all of them. It shows at once; if the server misses it, they come back unread. */
export function markRead(ids?: string[]): Promise<void> {
  queryClient.setQueryData<Pages>(LIST, (data) => data && withRead(data, ids));
  return notificationsApi.markRead(ids);
}

type Change = Parameters<typeof notificationsApi.changePreferences>[0];

/** A switch moves at once, and moves back if the change fails. */
export function useNotificationPreferences(onError: (error: Error) => void) {
  const query = useQuery({ queryKey: PREFERENCES, queryFn: notificationsApi.preferences });
  const { mutate } = useMutation({
    scope: { id: 'preferences' },
    mutationFn: notificationsApi.changePreferences,
    onMutate({ kinds, byMail }: Change) {
      const before = queryClient.getQueryData<NotificationPreferences>(PREFERENCES);
      if (before) {
        queryClient.setQueryData(PREFERENCES, {
          kinds: { ...before.kinds, ...kinds },
          byMail: byMail ?? before.byMail,
        });
      }
      return before;
    },
    onError(error, _change, before) {
      queryClient.setQueryData(PREFERENCES, before);
      onError(error);
    },
  });
  return { query, change: mutate };
}
