import { Client, signUp } from '../backend/test/support/client';
import { openGuidebook } from '../backend/test/support/guidebooks';
import { expect, expectAccessible, field, press, shown, test } from './support/test';

const HOSTILE = '</script></title>"><img src=x onerror=alert(1)> $& $1';

async function cabin(server, fields) {
  const host = await signUp(server.url);
  const book = await openGuidebook(host, fields);
  await book.editArrival({
    doorAccess: '0042#',
    wifiName: 'Pine:5G',
    wifiPassword: 'lake;house\\1',
    parking: 'By the woodshed',
    emergencyContacts: [{ name: 'Ana', phone: '(555) 010-0199 ext. 12' }],
  });
  for (const type of ['welcome', 'rules', 'amenities', 'transport', 'thank_you'])
    await book.edit(type, { bodyHtml: `<p>About ${type}</p>` });
  await book.edit('things_to_do', { bodyHtml: '<p>Secret cove</p>', visible: false });
  return { host, ...book };
}

test('the first response shows the arrival essentials with no script, keeps them private and counts no scan', async ({
  server,
  device,
}) => {
  const { host, property } = await cabin(server, { name: HOSTILE });
  const page = await device(undefined, { javaScriptEnabled: false });
  const response = await page.goto(property.guestUrl);

  for (const words of [HOSTILE, '0042#', 'Pine:5G', 'lake;house\\1', 'By the woodshed'])
    await expect(shown(page, words)).toBeVisible();
  await expect(page.getByRole('link', { name: /Ana/ })).toHaveAttribute('href', 'tel:5550100199');
  await expect(page).toHaveTitle(HOSTILE);
  await expect(page.locator('img')).toHaveCount(0);
  expect(response.headers()).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
  });
  const html = await response.text();
  expect(html.slice(0, html.indexOf('</head>'))).not.toMatch(/0042#|woodshed/);
  expect(html).not.toContain('Secret cove');
  expect(await host.call('GET /analytics', { query: { days: 7 } })).toMatchObject({
    qrScans: 0,
    codeOpens: 0,
    uniqueStays: 0,
  });
});

test('the app takes over with no blank frame and no jump, where the guest had scrolled to', async ({
  server,
  device,
}) => {
  const { property } = await cabin(server);
  const page = await device();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/_expo/**', (route) => held.then(() => route.continue()));
  await page.goto(property.guestUrl, { waitUntil: 'commit' });
  await expect(shown(page, '0042#')).toBeVisible();

  await page.evaluate(async () => {
    await Promise.all([...document.fonts].filter(({ status }) => status === 'loading').map(({ loaded }) => loaded));
    document.querySelector('[data-testid=scroller]').scrollTop = 120;
    window.places = new Set();
    (function watch() {
      const screen = document.getElementById('first') ?? document.getElementById('root');
      const topOf = (words) =>
        [...screen.querySelectorAll('*')].findLast(({ textContent }) => textContent === words)?.getBoundingClientRect()
          .top;
      window.places.add(`${topOf('0042#')} ${topOf('Your guidebook')}`);
      requestAnimationFrame(watch);
    })();
  });
  release();
  await expect(shown(page, /Saved for offline/)).toBeVisible();
  await expect(page.locator('#first')).toHaveCount(0);
  expect(await page.evaluate(() => [...window.places])).toEqual([expect.stringMatching(/^[\d.]+ [\d.]+$/)]);
});

test('a tap made before the script comes is not lost, and the saved copy shows its door code with no script', async ({
  server,
  device,
}) => {
  const { property } = await cabin(server, { name: HOSTILE });
  const page = await device();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/_expo/**', (route) => held.then(() => route.continue()));
  await page.goto(property.guestUrl, { waitUntil: 'commit' });
  await expect(shown(page, 'Loading…')).toBeVisible();
  await press(page, /^Copy password/);
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('lake;house\\1');
  await press(page, /^House rules/i);
  release();
  await expect(shown(page, 'About rules')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, /Saved for offline/)).toBeVisible();

  await page.context().setOffline(true);
  const response = await page.goto('/');
  expect(response.url()).toBe(`${server.url}/g/${property.guestCode}`);
  expect(response.headers()['content-security-policy']).toContain("script-src 'self'");
  const html = await response.text();
  expect(html).toContain('Pine:5G');
  expect(html).not.toContain('<img src=x');
  await expect(page.locator('#first')).toHaveCount(0);
  await expect(shown(page, '0042#')).toBeVisible();
});

test('a wrong link gets the code field, with or without scripts, and counts toward the limit', async ({
  server,
  device,
}) => {
  const { property } = await cabin(server);
  const bare = await device(undefined, { javaScriptEnabled: false });
  expect((await bare.goto('/g/ZZZZ2222')).status()).toBe(404);
  await expect(shown(bare, 'Code not found')).toBeVisible();
  await field(bare, 'Guest code').fill(` ${property.guestCode.toLowerCase()} `);
  await press(bare, 'Open guidebook');
  await expect(shown(bare, '0042#')).toBeVisible();

  const page = await device();
  await page.goto('/g/ZZZZ2220');
  await expect(shown(page, 'Open a shared plan')).toBeVisible();
  await expect(shown(page, /Code not found.*never hold/)).toBeVisible();
  await expectAccessible(page);

  for (let wrong = 0; wrong < 20; wrong++) await fetch(`${server.url}/g/ZZZZ2222`);
  const refused = await fetch(property.guestUrl);
  expect([refused.status, refused.headers.has('retry-after'), (await refused.text()).includes('0042#')]).toEqual([
    429,
    true,
    false,
  ]);
});

test('a browser with no service worker does not get a door code that changed after its checkout', async ({
  server,
  device,
}) => {
  const { property, editArrival } = await cabin(server);
  const page = await device(undefined, { serviceWorkers: 'block' });
  const [lookup] = await Promise.all([page.waitForResponse(/guest\/property/), page.goto(property.guestUrl)]);
  await new Client(server.url, (await lookup.json()).token).call('POST /guest/checkout', { body: {} });
  await editArrival({ doorAccess: '7781#', parking: 'On the lane' });
  await expect(shown(page, 'On the lane')).toBeVisible();

  expect(await (await page.reload()).text()).not.toContain('7781#');
  await expect(shown(page, '0042#')).toBeVisible();
  await expect(shown(page, 'You have checked out, so this no longer updates.')).toBeVisible();
  expect(await (await fetch(property.guestUrl)).text()).toContain('7781#');
});
