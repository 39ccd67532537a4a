import { useMutation, useQuery } from '@tanstack/react-query';
import type { PlaceFields } from '@guestbook/domain/contract/places';
import { placesApi } from '@/lib/api/places';
import { useAddOnce } from './useAddOnce';

export const usePlaces = (propertyId: string) =>
  useQuery({
    queryKey: ['places', propertyId],
    queryFn: async () => (await placesApi.list(propertyId)).items,
    meta: { topics: ['property'], propertyId },
  });

/** Changes the place with this id, or with none adds one. */
export function useSavePlace(propertyId: string, id: string | undefined) {
  const add = useAddOnce((fields: PlaceFields) => placesApi.add(propertyId, fields), placesApi.change);
  return useMutation({ mutationFn: (fields: PlaceFields) => (id ? placesApi.change(id, fields) : add(fields)) });
}

export const useDeletePlace = () => useMutation({ mutationFn: placesApi.remove });
