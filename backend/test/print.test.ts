import { expect, test } from 'vitest';
import { addGuest, signUp } from './support/client';
import { openGuidebook } from './support/guidebooks';
import { jpeg } from './support/pictures';
import { serverForSuite } from './support/suite';

const server = serverForSuite();
const HOSTILE = '"><img src=x onerror=alert(1)>';

async function writtenGuidebook(fields) {
  const book = await openGuidebook(await signUp(server.url), fields);
  await book.editArrival({ doorAccess: 'Keypad 0042#', wifiName: 'Pine', wifiPassword: 'l0ons ' });
  return Object.assign(book, { guest: await addGuest(server.url, book.property) });
}

const guestLink = async (guest) => (await guest.call('GET /guest/print-link')).url;
const read = async (url) => (await fetch(url)).text();

test('the print view has every visible page, its photos and the arrival details, and nothing hidden', async () => {
  const book = await writtenGuidebook();
  await book.edit('amenities', { bodyHtml: '<ul><li>Two <b>kayaks</b></li></ul>', offline: false });
  await book.upload('amenities', await jpeg());
  await book.edit('rules', { bodyHtml: '<p>Draft rules</p>', visible: false });
  await book.host.call('PUT /properties/:id/checklists/:kind', {
    params: { id: book.id, kind: 'checkout' },
    body: { items: [{ text: 'Take out the bins' }] },
  });
  const hostLink = (await book.host.call('GET /properties/:id/print-link', { params: book.params })).url;

  for (const url of [await guestLink(book.guest), hostLink]) {
    const response = await fetch(url);
    const html = await response.text();
    expect(response.headers.get('cache-control')).toBe('no-store');
    for (const words of ['0042#', 'l0ons <', 'ends with a space', '<strong>kayaks</strong>', 'Take out the bins']) {
      expect(html).toContain(words);
    }
    expect(html).not.toContain('Draft rules');
    const photo = await fetch(/<img src="(http[^"]+)"/.exec(html)[1].replaceAll('&amp;', '&'));
    expect(photo.headers.get('content-type')).toBe('image/jpeg');
  }
});

test('what a host typed stays text', async () => {
  const book = await writtenGuidebook({ name: HOSTILE, address: HOSTILE });
  await book.editArrival({
    parking: HOSTILE,
    wifiPassword: HOSTILE,
    emergencyContacts: [{ name: HOSTILE, phone: '911' }],
  });
  await book.edit('rules', { title: HOSTILE, bodyHtml: `<p>&lt;script&gt;</p>${HOSTILE}` });

  const html = await read(await guestLink(book.guest));
  expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
  expect(html).not.toMatch(/<img src=x|<script/);
});

test('a guest who has checked out cannot print a later door code, and a new guest code ends the link', async () => {
  const book = await writtenGuidebook();
  const url = await guestLink(book.guest);
  await book.guest.call('POST /guest/checkout', { body: {} });
  await book.editArrival({ doorAccess: '7781#' });

  expect(await read(url)).toContain('0042#');
  expect(await read(url)).not.toContain('7781#');
  await book.host.call('POST /properties/:id/code', { params: book.params });
  expect((await fetch(url)).status).toBe(410);
});

test("a link to one guidebook does not open another of the same host's", async () => {
  const book = await writtenGuidebook();
  const other = await openGuidebook(book.host);
  const { url } = await book.host.call('GET /properties/:id/print-link', { params: book.params });
  expect((await fetch(url.replace(book.id, other.id))).status).toBe(401);
});
