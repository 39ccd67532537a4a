import { z } from 'zod';
import { limits } from '../limits';
import { placeCategories } from '../placeCategories';
import type { Endpoints } from './endpoint';
import { id, latitude, listOf, longitude, requiredText, text } from './fields';
import { picture } from './media';

export const place = z.object({
  id: z.string(),
  propertyId: z.string(),
  name: z.string(),
  category: z.enum(placeCategories),
  note: z.string(),
  address: z.string().describe('Where it is, as the host typed it'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  photo: picture.nullable(),
  photoKey: z.string().nullable(),
});
export type Place = z.infer<typeof place>;

const guestPlace = place.extend({ favorite: z.boolean() });
export type GuestPlace = z.infer<typeof guestPlace>;

export const placeFields = z.object({
  name: requiredText('Give the place a name.', limits.nameChars),
  category: z.enum(placeCategories, { error: 'Choose a category.' }),
  note: text(),
  address: text(limits.lineChars),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
});
export type PlaceFields = z.infer<typeof placeFields>;

export const placeEndpoints = {
  'GET /properties/:id/places': { summary: "A property's local guide, by name", response: listOf(place) },
  'POST /properties/:id/places': {
    summary: 'Add a place',
    body: placeFields.partial({ note: true, address: true, lat: true, lng: true }).extend({ id: id.optional() }),
    response: place,
    status: 201,
  },
  'PATCH /places/:id': { summary: 'Change a place', body: placeFields.partial(), response: place },
  'DELETE /places/:id': { summary: "Delete a place; guests' plans keep its name" },
  'GET /guest/places': { summary: "The local guide with this stay's favorites", response: listOf(guestPlace) },
  'PUT /guest/favorites/:placeId': { summary: 'Save a place as a favorite' },
  'DELETE /guest/favorites/:placeId': { summary: 'Take a place out of the favorites' },
} satisfies Endpoints;
