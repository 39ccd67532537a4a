import { useQuery } from '@tanstack/react-query';
import type { GuestPlace } from '@guestbook/domain/contract/places';
import { placesApi } from '@/lib/api/places';
import { useStay } from './guidebook';
import { useInstantChange } from './useInstantChange';

type Heart = Pick<GuestPlace, 'id' | 'favorite'>;

export function useGuestPlaces() {
  const { stayId, token } = useStay();
  const queryKey = ['guestPlaces', stayId, token];
  const query = useQuery({
    queryKey,
    queryFn: async () => (await placesApi.forGuest(token)).items,
    meta: { topics: ['property'] },
  });
  const { data, change } = useInstantChange({
    queryKey,
    data: query.data,
    send: ({ id, favorite }: Heart) => placesApi.setFavorite(token, id, favorite),
    apply: (places, heart) => places.map((place) => (place.id === heart.id ? { ...place, ...heart } : place)),
  });
  return { data, error: query.error, refetch: query.refetch, setFavorite: change };
}
