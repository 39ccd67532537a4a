import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { messagesApi, type ThreadAccess } from '@/lib/api/messages';

const paged = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next?: string }) => page.next,
  meta: { topics: ['message' as const] },
};

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the one in front of the person. */
export function useLooking(): boolean {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}

/** A thread, oldest first. What the other side wrote is marked as read while someone is looking at it. */
export function useThread({ stayId, token }: ThreadAccess) {
  const query = useInfiniteQuery({
    ...paged,
    queryKey: ['thread', stayId, token],
    queryFn: ({ pageParam }) => messagesApi.list({ stayId, token }, pageParam),
    select: ({ pages }) => ({ stay: pages[0]?.stay, messages: [...pages].reverse().flatMap(({ items }) => items) }),
  });

  const looking = useLooking();
  const theirs = query.data?.messages.filter(({ senderRole }) => (senderRole === 'guest') !== Boolean(token));
  const unread = theirs?.filter(({ readAt }) => !readAt).at(-1)?.position;
  const { mutate } = useMutation({
    mutationFn: (upTo: number) => messagesApi.markRead({ stayId, token }, upTo),
    retry: 3,
  });
  useEffect(() => {
    if (unread && looking) mutate(unread);
  }, [unread, looking, mutate]);

  return query;
}

export const useInbox = () =>
  useInfiniteQuery({
    ...paged,
    queryKey: ['inbox'],
    queryFn: ({ pageParam }) => messagesApi.inbox(pageParam),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const useCheckouts = () =>
  useInfiniteQuery({
    ...paged,
    queryKey: ['checkouts'],
    queryFn: ({ pageParam }) => messagesApi.checkouts(pageParam),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const useCheckout = (id: string) =>
  useQuery({ queryKey: ['checkout', id], queryFn: () => messagesApi.checkout(id), meta: { topics: ['message'] } });
