import { z } from 'zod';
import { limits } from '../limits';
import { layouts, themeFonts, turnoverStatuses } from '../vocabulary';
import type { Endpoints } from './endpoint';
import { id, latitude, listOf, longitude, paging, requiredText, text } from './fields';
import { picture } from './media';

export const permissions = z.object({
  canRunTurnovers: z.boolean(),
  canReportIssues: z.boolean(),
  canViewMessages: z.boolean(),
  canViewAccess: z.boolean(),
  canManageTurnovers: z.boolean(),
});

export const property = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  cover: picture.nullable(),
  coverImageKey: z.string().nullable(),
  themeFont: z.enum(themeFonts),
  themeColor: z.string(),
  layout: z.enum(layouts),
  createdAt: z.string(),
  access: permissions.extend({ isOwner: z.boolean() }).describe("The caller's access"),
  turnoverStatus: z.enum(turnoverStatuses),
  unreadMessages: z.number().describe('Zero for those who may not read messages'),
  guestCode: z.string().optional().describe('For the owner only'),
  guestUrl: z.string().optional().describe('For the owner only'),
  codeVersion: z.number().optional().describe('For the owner only'),
});
export type Property = z.infer<typeof property>;

export const propertyFields = z.object({
  name: requiredText('Give the property a name.', limits.nameChars),
  address: text(limits.lineChars),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  themeFont: z.enum(themeFonts),
  themeColor: z
    .string()
    .trim()
    .regex(/^#[0-9a-f]{6}$/i, { error: 'Enter a color as # and six digits or letters A to F.' }),
  layout: z.enum(layouts),
});

export const propertyEndpoints = {
  'GET /properties': {
    summary: 'The properties that the caller owns or is assigned to',
    query: paging(1000, 1000),
    response: listOf(property),
  },
  'POST /properties': {
    summary: 'Create a property',
    body: propertyFields.partial().extend({ id: id.optional(), name: propertyFields.shape.name }),
    response: property,
    status: 201,
  },
  'GET /properties/:id': { summary: 'One property', response: property },
  'PATCH /properties/:id': { summary: 'Change a property', body: propertyFields.partial(), response: property },
  'DELETE /properties/:id': { summary: 'Delete a property with all its records and files' },
  'POST /properties/:id/code': { summary: 'Replace the guest code; the old one stops working', response: property },
} satisfies Endpoints;
