import { z } from 'zod';
import { imageWidths, mediaOwnerTypes } from '../vocabulary';
import type { Endpoints } from './endpoint';
import { id, moment, requiredText } from './fields';

export const media = z.object({
  id: z.string(),
  propertyId: z.string(),
  ownerType: z.enum(mediaOwnerTypes),
  ownerId: z.string(),
  itemId: z.string().nullable(),
  kind: z.enum(['image', 'video']),
  status: z.enum(['uploading', 'ready', 'failed']),
  bytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  color: z
    .string()
    .nullable()
    .describe('For a guidebook or checklist photo, the average color, to show while it loads'),
  url: z.string().describe('Signed for the caller for at least an hour. Add `&w=` for a smaller image.'),
  sha256: z.string().nullable().describe('Of the file as stored'),
  senderName: z.string().nullable(),
  takenAt: z.string().nullable(),
  receivedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Media = z.infer<typeof media>;

/** What a guidebook's readers get: the file, without who sent it or when. */
export const picture = media.pick({
  id: true,
  kind: true,
  bytes: true,
  width: true,
  height: true,
  durationSec: true,
  color: true,
  url: true,
});
export type Picture = z.infer<typeof picture>;

const mediaTarget = z.object({
  id: id.optional(),
  ownerType: z.enum(mediaOwnerTypes),
  ownerId: id,
  itemId: requiredText('Name the checklist item.', 100).optional(),
  takenAt: moment.optional(),
});
export type MediaTarget = z.infer<typeof mediaTarget>;

export const mediaEndpoints = {
  'POST /media': {
    summary: 'Upload a photo or video for a saved record',
    body: mediaTarget,
    multipart: true,
    response: media,
    status: 201,
  },
  'POST /media/expected': {
    summary: 'Say that a photo is on its way; it shows as uploading until a file with this id arrives',
    body: mediaTarget.extend({ id }),
    response: media,
    status: 201,
  },
  'POST /media/:id/failed': { summary: 'Say that an expected photo will not arrive' },
  'GET /media/:id/file': {
    summary: 'The file, with range requests',
    query: z.object({
      w: z.coerce.number<number>().pipe(z.literal(imageWidths)).optional(),
      download: z.literal('1').optional(),
    }),
    produces: 'application/octet-stream',
  },
  'DELETE /media/:id': { summary: 'Remove a photo or video' },
} satisfies Endpoints;
