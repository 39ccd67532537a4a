import { signUp } from '../backend/test/support/client';
import { openGuidebook } from '../backend/test/support/guidebooks';
import { expect, press, shown, test } from './support/test';

const FIRST_LOAD_BYTES = 320_000;
/** Words that only the staff's screens and their heavy libraries hold. */
const STAFF_ONLY = ['Start turnover', 'Add your first property', 'ZodError', 'Reanimated', 'ProseMirror'];

/** Which of those words are in the scripts that this page has loaded or its service worker has stored. */
const staffWordsIn = (page) =>
  page.evaluate(async (words) => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const stored = (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
    const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
    const scripts = [...new Set([...loaded, ...stored])].filter((url) => url.endsWith('.js'));
    const code = (await Promise.all(scripts.map(async (url) => (await fetch(url)).text()))).join('');
    return words.filter((word) => code.includes(word));
  }, STAFF_ONLY);

test("a guest's first load is light, and no guest screen brings staff code", async ({ server, device }) => {
  const book = await openGuidebook(await signUp(server.url));
  await book.editArrival({ doorAccess: '0042#', wifiName: 'Pine' });
  const page = await device();
  await page.goto(book.property.guestUrl);
  await expect(shown(page, 'Saved for offline ·')).toBeVisible();

  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(FIRST_LOAD_BYTES);

  const tabs = { Places: '/places', 'My plans': '/plans', Messages: '/messages', Checkout: '/checkout', Guide: '' };
  for (const [name, path] of Object.entries(tabs)) {
    await press(page, name, 'tab');
    await expect(page).toHaveURL(`/g/${book.property.guestCode}${path}`);
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
  }
  expect(await staffWordsIn(page)).toEqual([]);

  const hostPage = await device(book.host);
  await hostPage.goto('/home');
  await expect(shown(hostPage, 'Lake Cabin')).toBeVisible();
  expect(await staffWordsIn(hostPage)).toEqual(expect.arrayContaining(STAFF_ONLY.slice(0, 3)));
});
