import { useMutation, useQuery } from '@tanstack/react-query';
import type { AnalyticsPeriod } from '@guestbook/domain/contract/analytics';
import type { RequestOf } from '@guestbook/domain/contract';
import type { Property } from '@guestbook/domain/contract/properties';
import { reachableUrl } from '@/lib/api/media';
import { propertiesApi } from '@/lib/api/properties';
import { queryClient } from './queryClient';
import { useAddOnce } from './useAddOnce';

const remember = (property: Property) => void queryClient.setQueryData(['property', property.id], property);

export const useProperty = (id: string) =>
  useQuery({
    queryKey: ['property', id],
    queryFn: () => propertiesApi.read(id),
    meta: { topics: ['property'], propertyId: id },
  });

/** Creates a property when there is no `id`. */
export function useSaveProperty(id?: string) {
  const create = useAddOnce(propertiesApi.create, propertiesApi.update);
  return useMutation({
    mutationFn: (fields: RequestOf<'PATCH /properties/:id'>['body']) =>
      id ? propertiesApi.update(id, fields) : create({ name: '', ...fields }),
    onSuccess: remember,
  });
}

export const useDeleteProperty = (id: string) => useMutation({ mutationFn: () => propertiesApi.remove(id) });

export const useReplaceCode = (id: string) =>
  useMutation({ mutationFn: () => propertiesApi.replaceCode(id), onSuccess: remember });

export const useSharing = (id: string) =>
  useQuery({
    queryKey: ['sharing', id],
    queryFn: () => propertiesApi.sharing(id),
    staleTime: 0,
    meta: { topics: ['property'], propertyId: id },
  });

/** Asked for at the tap, because the link expires. */
export const freshSignUrl = async (id: string) => reachableUrl((await propertiesApi.sharing(id)).signUrl);

export const useAnalytics = (days: AnalyticsPeriod, propertyId: string | undefined) =>
  useQuery({ queryKey: ['analytics', days, propertyId], queryFn: () => propertiesApi.analytics(days, propertyId) });
