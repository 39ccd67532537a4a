import { z } from 'zod';
import { limits } from '../limits';
import { pageTypes } from '../pageTypes';
import type { Endpoints } from './endpoint';
import { exactText, id, listOf, paging, requiredText, text } from './fields';
import { picture } from './media';

const mark = z.literal(true).optional();

export const span = z.object({
  text: z.string().describe('Plain text; a line break is \\n'),
  bold: mark,
  italic: mark,
  underline: mark,
  strike: mark,
  href: z.string().optional().describe('An http, https, mailto or tel address'),
});
export type Span = z.infer<typeof span>;

const spans = z.array(span);

/** Rich text as a flat list, so that readers need no HTML parser. */
export const block = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paragraph'), spans }),
  z.object({ type: z.literal('quote'), spans }),
  z.object({ type: z.literal('heading'), level: z.literal([2, 3]), spans }),
  z.object({
    type: z.literal('item'),
    depth: z.number().describe('0 to 3'),
    number: z.number().optional().describe('Left out for a bullet'),
    spans,
  }),
]);
export type Block = z.infer<typeof block>;

export const page = z.object({
  id: z.string(),
  propertyId: z.string(),
  type: z.enum(pageTypes),
  title: z.string(),
  bodyHtml: z.string().describe('Sanitized'),
  blocks: z.array(block).describe('The same text, parsed'),
  excerpt: z.string().describe('Its first words, as plain text'),
  media: z.array(picture),
  position: z.number(),
  visible: z.boolean(),
  offline: z.boolean(),
  awaitingContent: z.boolean().describe('Hidden only because it is empty: its first content shows it'),
  updatedAt: z.string(),
});
export type Page = z.infer<typeof page>;

export const outline = z.object({
  pages: z.array(page.omit({ bodyHtml: true, blocks: true, media: true }).extend({ empty: z.boolean() })),
  hasDoorAccess: z.boolean(),
  hasWifi: z.boolean(),
  devices: z.number().describe('How many devices have opened the current code'),
});
export type Outline = z.infer<typeof outline>;
export type OutlinePage = Outline['pages'][number];

const emergencyContact = z.object({
  name: requiredText('Give the contact a name.', limits.nameChars),
  phone: requiredText('Enter a phone number.', limits.nameChars).regex(/\p{Nd}/u, { error: 'Enter a phone number.' }),
});
export type EmergencyContact = z.infer<typeof emergencyContact>;

export const arrivalInfo = z.object({
  wifiName: exactText(limits.lineChars),
  wifiPassword: exactText(limits.lineChars),
  doorAccess: exactText(limits.textChars),
  parking: text(),
  thermostat: text(),
  emergencyContacts: z
    .array(emergencyContact)
    .max(limits.emergencyContacts, { error: `A property can list ${limits.emergencyContacts} emergency contacts.` }),
  walkthrough: text(),
});
export type ArrivalInfo = z.infer<typeof arrivalInfo>;

export const wifi = arrivalInfo.pick({ wifiName: true, wifiPassword: true });
export type Wifi = z.infer<typeof wifi>;

/** All that a team member with `canViewAccess` gets. */
export const accessDetails = wifi.extend(arrivalInfo.pick({ doorAccess: true, parking: true }).shape);
export type AccessDetails = z.infer<typeof accessDetails>;

const hostArrival = arrivalInfo.extend({
  ...page.pick({ propertyId: true, visible: true, offline: true, awaitingContent: true, media: true }).shape,
  pageId: z.string().describe('The Arrival page, which holds the walkthrough video'),
  devices: outline.shape.devices,
  wifiPageVisible: z.boolean().describe('Guests see the network while either page is visible'),
});
export type HostArrival = z.infer<typeof hostArrival>;

export const pageFields = z.object({
  title: requiredText('Give the page a title.', limits.nameChars),
  bodyHtml: z.string({ error: 'Enter some text.' }).describe(`At most ${limits.pageBodyBytes / 1024} kB`),
  visible: z.boolean(),
  offline: z.boolean(),
});

export const arrivalFields = arrivalInfo.extend(pageFields.pick({ visible: true, offline: true }).shape);

export const pageEndpoints = {
  'GET /properties/:id/outline': { summary: "A guidebook's pages without their content", response: outline },
  'GET /properties/:id/pages': {
    summary: "A property's pages, in order",
    query: paging(limits.pagesPerProperty, limits.pagesPerProperty),
    response: listOf(page),
  },
  'POST /properties/:id/pages': {
    summary: 'Add a custom page at the end',
    body: pageFields.partial().extend({ id: id.optional(), title: pageFields.shape.title }),
    response: page,
    status: 201,
  },
  'PUT /properties/:id/pages/order': {
    summary: 'Put pages in this order; any left out follow them',
    body: z.object({ pageIds: z.array(id).max(limits.pagesPerProperty) }),
  },
  'GET /pages/:id': { summary: 'One page', response: page },
  'PATCH /pages/:id': {
    summary: 'Change a page; the WiFi page also takes the network name and password',
    body: pageFields.extend(wifi.shape).partial(),
    response: page,
  },
  'DELETE /pages/:id': { summary: 'Delete a custom page with its photos and videos' },
  'GET /properties/:id/arrival': {
    summary: 'Arrival details; a team member gets only the door, parking and WiFi',
    response: z.union([hostArrival, accessDetails]),
  },
  'PATCH /properties/:id/arrival': {
    summary: 'Change arrival details',
    body: arrivalFields.extend({ newGuests: z.boolean().describe('Also replace the guest code') }).partial(),
    response: hostArrival,
  },
  'GET /properties/:id/share': {
    summary: 'How far the guest code has spread, and a link to its printable sign',
    response: z.object({ devices: outline.shape.devices, visiblePages: z.number(), signUrl: z.string() }),
  },
  'GET /properties/:id/sign': { summary: 'A printable sign with the QR code', produces: 'text/html' },
} satisfies Endpoints;
