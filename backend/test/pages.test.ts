import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { templateTypes } from '@guestbook/domain/pageTypes';
import { addGuest, addMember, addProperty, signUp } from './support/client';
import { openGuidebook } from './support/guidebooks';
import { jpeg } from './support/pictures';
import { serverForSuite } from './support/suite';

const server = serverForSuite();
let account;
const start = async () => openGuidebook((account ??= await signUp(server.url)));

test('a new property has eleven empty, hidden pages, and the essential ones are offline', async () => {
  const book = await start();
  const pages = await book.pages();
  expect(pages.map(({ type }) => type)).toEqual(templateTypes);
  expect(pages).toHaveLength(11);
  expect(pages.filter(({ visible, bodyHtml }) => visible || bodyHtml)).toEqual([]);
  expect(pages.filter(({ offline }) => offline).map(({ type }) => type)).toEqual([
    'arrival',
    'wifi',
    'checkin_checkout',
    'rules',
  ]);
});

describe('the first content', () => {
  test('shows its page, but a title or blank text does not', async () => {
    const book = await start();
    await book.edit('rules', { title: 'Rules', bodyHtml: '<p> &nbsp;</p><script>hello</script>' });
    expect(await book.visible()).toEqual([]);
    await book.edit('rules', { bodyHtml: '<p>No parties</p>' });
    expect(await book.visible()).toEqual(['rules']);
  });

  test('stays hidden when its save says so, and so does all later content', async () => {
    const book = await start();
    await book.edit('rules', { bodyHtml: 'Draft', visible: false });
    await book.edit('rules', { bodyHtml: '' });
    await book.edit('rules', { bodyHtml: 'Second draft' });
    await book.upload('rules', await jpeg());
    expect(await book.visible()).toEqual([]);
  });

  test('can be a photo or the checkout tasks', async () => {
    const book = await start();
    await book.upload('amenities', await jpeg());
    await book.host.call('PUT /properties/:id/checklists/:kind', {
      params: { id: book.id, kind: 'checkout' },
      body: { items: [{ text: 'Lock the door' }] },
    });
    expect(await book.visible()).toEqual(['amenities', 'checkout_list']);
    const { pages } = await book.host.call('GET /properties/:id/outline', { params: book.params });
    expect(pages.filter(({ empty }) => !empty).map(({ type }) => type)).toEqual(['amenities', 'checkout_list']);
  });
});

describe('custom pages', () => {
  const add = ({ host, params }, body) => host.send('POST /properties/:id/pages', { params, body });

  test('go last, and are deleted with their files; template pages cannot be', async () => {
    const book = await start();
    const { body: page } = await add(book, { title: 'Sauna', bodyHtml: 'Heats in an hour' });
    expect(page).toMatchObject({ type: 'custom', position: 11, visible: true, offline: false });
    await book.host.call('POST /media', { body: { ownerType: 'page', ownerId: page.id }, file: await jpeg() });

    await book.host.call('DELETE /pages/:id', { params: { id: page.id } });
    expect(await server.db.selectFrom('media').select('id').where('ownerId', '=', page.id).execute()).toEqual([]);
    expect((await book.host.send('DELETE /pages/:id', { params: { id: book.pageIds.wifi } })).status).toBe(400);
    expect(await book.pages()).toHaveLength(11);
  });

  test('stop at 200, which can be reordered and read a few at a time', async () => {
    const book = await start();
    await Promise.all(Array.from({ length: 189 }, (_, index) => add(book, { title: `Page ${index}` })));
    expect((await add(book, { title: 'One more' })).body.error.message).toBe('A guidebook can hold 200 pages.');

    const pageIds = (await book.pages()).map(({ id }) => id).reverse();
    await book.host.call('PUT /properties/:id/pages/order', { params: book.params, body: { pageIds } });
    const read = (query) => book.host.call('GET /properties/:id/pages', { params: book.params, query });
    const first = await read({ limit: 150 });
    const rest = await read({ cursor: first.next });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(pageIds);
  });
});

test("an order that is out of date loses no page and moves no other property's", async () => {
  const [book, other] = [await start(), await start()];
  const { rules, wifi } = book.pageIds;
  const pageIds = [rules, other.pageIds.thank_you, randomUUID(), wifi, rules];
  await book.host.call('PUT /properties/:id/pages/order', { params: book.params, body: { pageIds } });
  const rest = templateTypes.filter((type) => type !== 'rules' && type !== 'wifi');
  expect((await book.pages()).map(({ type }) => type)).toEqual(['rules', 'wifi', ...rest]);
  expect((await other.pages()).map(({ type }) => type)).toEqual(templateTypes);
});

test('a refused save changes nothing, and says why beside its field', async () => {
  const book = await start();
  await book.edit('welcome', { bodyHtml: '<p>Hello</p>' });
  for (const [body, field, words] of [
    [{ bodyHtml: 'é'.repeat(110_000) }, 'bodyHtml', '200 kB'],
    [{ bodyHtml: '<div>'.repeat(30_000) }, 'bodyHtml', 'nested too deeply'],
    [{ title: ' ', bodyHtml: 'Bye' }, 'title', 'a title'],
    [{ wifiName: 'Pine' }, 'wifiName', 'WiFi page'],
  ]) {
    const answer = await book.host.send('PATCH /pages/:id', { params: { id: book.pageIds.welcome }, body });
    expect(answer.body.error.fields[field]).toContain(words);
  }
  expect((await book.page('welcome')).bodyHtml).toBe('<p>Hello</p>');
});

test('a long text gets a short excerpt that ends between words', async () => {
  const book = await start();
  const { excerpt } = await book.edit('welcome', { bodyHtml: `<h2>Hello</h2><p>${'canoe 🛶 '.repeat(99)}</p>` });
  expect(excerpt).toMatch(/^Hello · (canoe 🛶 ){10,14}(canoe|canoe 🛶)…$/u);
});

describe("a page's files", () => {
  test('stop at ten photos', async () => {
    const book = await start();
    const photo = await jpeg();
    for (let count = 0; count < 10; count++) await book.upload('welcome', photo);
    expect((await book.upload('welcome', photo)).body.error.message).toBe('One page can hold 10 photos.');
  });

  test("go to the property's guests only while the page is visible, and never to the team", async () => {
    const book = await start();
    const params = { id: (await book.upload('welcome', await jpeg())).body.id };
    const guest = await addGuest(server.url, book.property);
    const neighbor = await addGuest(server.url, await addProperty(book.host));
    const member = await addMember(book.host, { propertyIds: [book.id], canViewAccess: true });
    const status = async (caller) => (await caller.send('GET /media/:id/file', { params })).status;

    expect([await status(guest), await status(neighbor), await status(member)]).toEqual([200, 404, 403]);
    expect((await guest.send('DELETE /media/:id', { params })).status).toBe(404);
    await book.edit('welcome', { visible: false });
    expect([await status(guest), await status(book.host)]).toEqual([404, 200]);
  });
});

test('the team hears once of a run of edits', async () => {
  const book = await start();
  const member = await addMember(book.host, { propertyIds: [book.id] });
  await book.edit('rules', { bodyHtml: 'No parties' });
  await book.editArrival({ parking: 'By the shed' });
  await book.host.call('PATCH /properties/:id', { params: book.params, body: { name: 'Pine Cabin' } });
  const { items } = await member.call('GET /notifications');
  expect(items.map(({ kind }) => kind)).toEqual(['property_updated']);
});
