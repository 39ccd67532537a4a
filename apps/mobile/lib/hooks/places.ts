import { useMutation, useQuery } from '@tanstack/react-query';
import type { PlaceFields } from '@guestbook/domain/contract/places';
import { placesApi } from '@/lib/api/places';

export const usePlaces = (propertyId: string) =>
  useQuery({
    queryKey: ['places', propertyId],
    queryFn: async () => (await placesApi.list(propertyId)).items,
    meta: { topics: ['property'], propertyId },
  });

/** Changes the place with this id, or with none adds one. */
export const useSavePlace = (propertyId: string, id: string | undefined) =>
  useMutation({
    mutationFn: (fields: PlaceFields) => (id ? placesApi.change(id, fields) : placesApi.add(propertyId, fields)),
  });

export const useDeletePlace = () => useMutation({ mutationFn: placesApi.remove });
