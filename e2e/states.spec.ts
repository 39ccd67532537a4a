import { addProperty, signUp } from '../backend/test/support/client';
import { cabinWithCrew } from '../backend/test/support/crew';
import { expect, expectAccessible, field, press, shown, test } from './support/test';

const small = { viewport: { width: 320, height: 568 } };
const LONG_NAME = 'The Old Boathouse at Whispering Pines Lakeside Retreat';

const failWith500 = (route) =>
  route.fulfill({ status: 500, json: { error: { code: 'server_trouble', message: 'The server had a problem.' } } });

const doubleText = (page) =>
  page.locator('[dir=auto]').evaluateAll((texts) => {
    const sizes = texts
      .map((text) => getComputedStyle(text))
      .map(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }));
    texts.forEach(({ style }, index) => {
      for (const [name, size] of Object.entries(sizes[index])) style[name] = `calc(2 * ${size})`;
    });
  });

test('a screen tells a slow server, a failing one and no connection apart, and recovers', async ({
  device,
  server,
}) => {
  const { id, host } = await cabinWithCrew(server.url);
  const page = await device(host, { serviceWorkers: 'block' });
  let answer = () => undefined;
  await page.route('**/api/v1/properties/*/turnovers*', (route) => answer(route));
  await page.goto(`/properties/${id}/history`);
  await expect(shown(page, 'The connection is slow. Still trying.')).toBeVisible();
  await expectAccessible(page);

  answer = failWith500;
  await page.reload();
  await expect(shown(page, "Couldn't load this")).toBeVisible();
  await expect(shown(page, 'The server had a problem.')).toBeVisible();

  answer = (route) => route.abort();
  await press(page, 'Try again');
  await expect(shown(page, 'This needs a connection.')).toBeVisible();

  answer = (route) => route.continue();
  await press(page, 'Try again');
  await expect(shown(page, 'No turnovers yet')).toBeVisible();
});

test('saved properties say that they may be out of date while the server fails', async ({ device, server }) => {
  const { host } = await cabinWithCrew(server.url);
  const page = await device(host);
  await page.goto('/home');
  await expect(shown(page, 'All sent', { exact: true })).toBeVisible();
  await page.context().route('**/api/v1/**', failWith500);
  await page.reload();
  await expect(shown(page, "All sent, but can't update right now")).toBeVisible();
  await expect(shown(page, 'Lake Cabin')).toBeVisible();
  await page.context().unroute('**/api/v1/**');
  await expect(shown(page, 'All sent', { exact: true })).toBeVisible({ timeout: 20_000 });
});

test('on a small phone, the first task shows under the whole summary', async ({ device, server }) => {
  const { id, host, cleaner, board, current } = await cabinWithCrew(server.url);
  const params = { id: (await current()).id };
  const dueAt = new Date(Date.now() + 3_600_000).toISOString();
  await host.call('PATCH /turnovers/:id', { params, body: { assigneeId: cleaner.user.id, dueAt } });
  await host.call('POST /turnovers/:id/notes', { params, body: { text: 'Set up the crib. '.repeat(9) } });
  for (const description of ['Cracked hob', 'Dark porch', 'Dripping tap']) {
    await host.call('POST /issues', { body: { propertyId: id, kind: 'damage', description } });
  }
  const page = await device(cleaner, small);
  await page.goto(board);
  await expect(shown(page, '0042#')).toBeInViewport();
  await expect(shown(page, 'Put away the dishes')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await press(page, 'Already reported: 3 open issues');
  await expect(shown(page, 'Dripping tap')).toBeVisible();
});

test('with doubled text, a title and a status stay whole, and a failed list scrolls to its retry', async ({
  device,
  server,
}) => {
  const host = await signUp(server.url);
  const { id } = await addProperty(host, { name: LONG_NAME });
  const page = await device(host, { ...small, serviceWorkers: 'block' });
  await page.goto(`/properties/${id}`);
  const status = shown(page, 'Needs Cleaning');
  await expect(status).toBeVisible();
  const oneLine = (await status.boundingBox()).height;
  await doubleText(page);
  const title = page.getByRole('heading', { name: LONG_NAME });
  expect(await title.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(oneLine);
  expect((await status.boundingBox()).height).toBe(2 * oneLine);

  await page.route('**/api/v1/issues*', failWith500);
  await page.goto('/issues');
  await press(page, 'Resolved', 'tab');
  const retry = page.getByRole('button', { name: 'Try again' });
  await expect(retry).toBeVisible();
  await doubleText(page);
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 1000);
  await expect(retry).toBeInViewport({ ratio: 1 });
});

test('many properties can be searched, and their counts stay whole with doubled text', async ({ device, server }) => {
  const host = await signUp(server.url);
  for (let number = 1; number <= 9; number++) await addProperty(host, { name: `House ${number}` });
  const page = await device(host, small);
  await page.goto('/home');
  const search = field(page, 'Search by name, address or cleaner');
  await search.fill('house 7');
  await expect(shown(page, /^House/)).toHaveText(['House 7']);
  await search.fill('barn');
  await press(page, 'Show all');
  await expect(search).toHaveValue('');

  const label = shown(page, 'In Progress');
  const oneLine = await label.evaluate((text) => parseFloat(getComputedStyle(text).lineHeight));
  await doubleText(page);
  expect((await label.boundingBox()).height / (2 * oneLine)).toBeLessThanOrEqual(2);
});
