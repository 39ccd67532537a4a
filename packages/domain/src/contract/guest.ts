import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { picture } from './media';
import { arrivalInfo, page, wifi } from './pages';
import { property } from './properties';

export const guidePage = page
  .omit({ propertyId: true, media: true, awaitingContent: true })
  .extend({ images: z.array(picture), videos: z.array(picture) });
export type GuidePage = z.infer<typeof guidePage>;

/** Everything that a guest may read of a property. */
export const guidebook = z.object({
  property: property.pick({
    id: true,
    name: true,
    address: true,
    lat: true,
    lng: true,
    cover: true,
    themeFont: true,
    themeColor: true,
    layout: true,
  }),
  pages: z.array(guidePage).describe('The visible pages, in order'),
  arrival: arrivalInfo.nullable().describe('Null while the Arrival page is hidden'),
  wifi: wifi.nullable().describe('Null while both the Arrival and WiFi pages are hidden'),
  checkoutTasks: z.array(z.object({ id: z.string(), text: z.string() })),
  checkedOutAt: z.string().nullable(),
  codeVersion: z.number(),
});
export type Guidebook = z.infer<typeof guidebook>;

export const guestEndpoints = {
  'GET /guest/property/:code': {
    summary: "Open a guidebook by its code. The header `X-Device-Id`, a secret random UUID, names the device's stay.",
    query: z.object({
      via: z
        .enum(['qr', 'code', 'resume'])
        .default('code')
        .describe('Counted as a scan, as a code entry, or not at all'),
    }),
    response: guidebook.extend({ token: z.string(), stayId: z.string() }),
  },
  'GET /guest/sync': {
    summary: 'The guidebook, or 304 when `If-None-Match` has its ETag. `X-Url-Signature` is a fresh `sig` for media.',
    query: z.object({
      urls: z
        .enum(['signed', 'unsigned'])
        .default('signed')
        .describe('`unsigned` is quicker, and leaves each `sig` empty for a client that adds its own'),
    }),
    response: guidebook,
  },
  'GET /guest/pages/:id': { summary: 'One visible page, with freshly signed media', response: guidePage },
  'DELETE /guest/stay': {
    summary: "Delete the stay's plans, favorites and messages. Issues and the checkout stay with the host, unlinked.",
  },
  'GET /properties/:id/preview': { summary: 'The guidebook as a guest would get it', response: guidebook },
} satisfies Endpoints;
