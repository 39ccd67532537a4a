import type { PlaceFields } from '@guestbook/domain/contract/places';
import { call } from './client';

export const placesApi = {
  list: (id: string) => call('GET /properties/:id/places', { params: { id } }),
  add: (id: string, body: PlaceFields) => call('POST /properties/:id/places', { params: { id }, body }),
  change: (id: string, body: PlaceFields) => call('PATCH /places/:id', { params: { id }, body }),
  remove: (id: string) => call('DELETE /places/:id', { params: { id } }),
  forGuest: (token: string) => call('GET /guest/places', { token }),
  setFavorite: (token: string, placeId: string, favorite: boolean) =>
    call(favorite ? 'PUT /guest/favorites/:placeId' : 'DELETE /guest/favorites/:placeId', {
      params: { placeId },
      token,
    }),
};
