import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import type { Outline, OutlinePage, Page } from '@guestbook/domain/contract/pages';
import { pagesApi, type ArrivalChanges, type PageChanges } from '@/lib/api/pages';
import { queryClient } from './queryClient';
import { useAddOnce } from './useAddOnce';

const followsProperty = (propertyId: string) => ({ topics: ['property' as const], propertyId });
const remember = (page: Page) => void queryClient.setQueryData(['page', page.id], page);

export const useOutline = (propertyId: string) =>
  useQuery({
    queryKey: ['outline', propertyId],
    queryFn: () => pagesApi.outline(propertyId),
    meta: followsProperty(propertyId),
  });

export const usePreview = (propertyId: string) =>
  useQuery({
    queryKey: ['preview', propertyId],
    queryFn: () => pagesApi.preview(propertyId),
    meta: followsProperty(propertyId),
  });

export const usePage = (propertyId: string, pageId: string) =>
  useQuery({ queryKey: ['page', pageId], queryFn: () => pagesApi.read(pageId), meta: followsProperty(propertyId) });

export const useArrival = (propertyId: string) =>
  useQuery({
    queryKey: ['arrival', propertyId],
    queryFn: () => pagesApi.arrival(propertyId),
    meta: followsProperty(propertyId),
  });

export function useAddPage(propertyId: string) {
  const add = useAddOnce(
    (title: string) => pagesApi.add(propertyId, title),
    (id, title) => pagesApi.update(id, { title }),
  );
  return useMutation({ mutationFn: add, onSuccess: remember });
}

export const useSavePage = (pageId: string) =>
  useMutation({ mutationFn: (changes: PageChanges) => pagesApi.update(pageId, changes), onSuccess: remember });

export const useDeletePage = (pageId: string) => useMutation({ mutationFn: () => pagesApi.remove(pageId) });

export const useSaveArrival = (propertyId: string) =>
  useMutation({
    mutationFn: (changes: ArrivalChanges) => pagesApi.updateArrival(propertyId, changes),
    onSuccess: (arrival) => void queryClient.setQueryData(['arrival', propertyId], arrival),
  });

type Arrangement = { order: string[] } | { pageId: string; visible: boolean };

function arranged(pages: OutlinePage[], change: Arrangement): OutlinePage[] {
  if ('pageId' in change) {
    return pages.map((page) => (page.id === change.pageId ? { ...page, visible: change.visible } : page));
  }
  const places = new Map(change.order.map((id, place) => [id, place]));
  const placeOf = ({ id }: OutlinePage) => places.get(id) ?? pages.length;
  return [...pages].sort((one, other) => placeOf(one) - placeOf(other));
}

/** Moves and switches show at once, are sent in turn, and spring back if they fail. */
export function useArrangedPages(propertyId: string, saved: OutlinePage[], onError: (error: Error) => void) {
  const mutationKey = ['arrange', propertyId];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    async mutationFn(change: Arrangement) {
      if ('order' in change) await pagesApi.reorder(propertyId, change.order);
      else await pagesApi.update(change.pageId, { visible: change.visible });
      queryClient.setQueryData<Outline>(
        ['outline', propertyId],
        (outline) => outline && { ...outline, pages: arranged(outline.pages, change) },
      );
    },
    onError,
  });
  const unsent = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Arrangement,
  });
  return { pages: unsent.reduce(arranged, saved), arrange: mutate };
}
