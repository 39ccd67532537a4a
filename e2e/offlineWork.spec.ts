import { readFileSync } from 'node:fs';
import { cabinWithCrew } from '../backend/test/support/crew';
import { jpeg } from '../backend/test/support/pictures';
import { launchOptions } from '../scripts/lib/browser';
import { phoneOptions } from './support/devices';
import { choosePhotos, expect, expectAccessible, field, press, shown, test } from './support/test';

const FORTY = Array.from({ length: 40 }, (_, index) => ({ id: `task-${index}`, text: `Task ${index + 1}.` }));

async function tick(page, name) {
  await press(page, name, 'checkbox');
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
}

async function reportDamage(page, words, photo) {
  await press(page, 'Report');
  await press(page, /^Damage/, 'radio');
  await field(page, 'What is wrong?').fill(words);
  await choosePhotos(page, 'Add photos', [photo]);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await press(page, 'Send report');
}

test('a whole turnover done offline survives closing the browser, and reaches the host once', async ({
  playwright,
  device,
  server,
}, { outputDir }) => {
  test.slow();
  const { id, host, cleaner, board, current } = await cabinWithCrew(server.url, FORTY);
  const photo = await jpeg();
  await host.call('POST /media', { body: { ownerType: 'checklist', ownerId: id, itemId: 'task-0' }, file: photo });
  const { storageState, ...options } = phoneOptions(server.url, cleaner);
  const launch = () =>
    playwright.chromium.launchPersistentContext(`${outputDir}/profile`, { ...launchOptions, ...options });

  let browser = await launch();
  try {
    let page = await browser.newPage();
    await page.goto('/health');
    await page.evaluate(
      ({ name, value }) => localStorage.setItem(name, value),
      storageState.origins[0].localStorage[0],
    );
    await page.goto('/home');
    await expect(shown(page, 'All sent', { exact: true })).toBeVisible();

    await server.stop();
    await page.goto(board);
    await expect(shown(page, '0042#')).toBeVisible();
    await press(page, 'Start turnover');
    await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 640);
    for (const { text } of FORTY) await tick(page, text);
    await press(page, 'Photos');
    await choosePhotos(page, 'Add photos', Array(10).fill(photo));
    await expect(page.getByRole('button', { name: /^Open photo 10/ })).toBeVisible();
    await press(page, 'Close');
    await reportDamage(page, 'The hob is cracked', photo);
    await press(page, 'Submit turnover');
    await press(page, 'Submit');
    await expect(shown(page, 'Offline: 43 changes and 11 photos waiting')).toBeVisible();

    await browser.close();
    browser = await launch();
    page = await browser.newPage();
    await page.goto(board);
    await expect(shown(page, /waiting for signal/i).first()).toBeVisible();
    await expect(shown(page, 'Ready for Guests')).toBeHidden();
    await press(page, 'Offline: 43 changes and 11 photos waiting');
    await expect(shown(page, 'Tick: Task 1.')).toBeVisible();
    await expectAccessible(page);

    await server.start();
    await browser.setOffline(true);
    await browser.setOffline(false);
    await expect(shown(page, 'Nothing is waiting')).toBeVisible({ timeout: 30_000 });
  } finally {
    await browser.close();
  }

  const turnover = await current();
  expect([turnover.status, turnover.ticks.length]).toEqual(['ready', 40]);
  expect(turnover.media.map(({ status }) => status)).toEqual(Array(10).fill('ready'));
  const kinds = (await host.call('GET /notifications')).items.map(({ kind }) => kind);
  expect(kinds.filter((kind) => /submitted|issue/.test(kind)).sort()).toEqual(['issue_created', 'turnover_submitted']);
  const desk = await device(host);
  await desk.goto(`/turnovers/${turnover.id}`);
  await expect(shown(desk, 'Ready for Guests').first()).toBeVisible();
  await desk.goto('/issues');
  await expect(shown(desk, 'The hob is cracked')).toHaveCount(1);
  expect((await host.call('GET /issues')).items).toMatchObject([{ media: [{ status: 'ready' }] }]);
});

test('two tabs share one queue; refused work can be copied and saved; signing out warns', async ({
  device,
  server,
}) => {
  const { host, cleaner, board, current } = await cabinWithCrew(server.url, FORTY.slice(0, 3));
  const one = await device(cleaner);
  const context = one.context();
  const two = await context.newPage();
  for (const tab of [one, two]) {
    await tab.goto(board);
    await expect(shown(tab, 'All sent', { exact: true })).toBeVisible();
  }
  await context.setOffline(true);
  await press(one, 'Start turnover');
  await tick(two, 'Task 1.');
  await tick(one, 'Task 2.');
  await expect(shown(two, 'Offline: 3 changes waiting')).toBeVisible();

  const sent = [];
  context.on('response', (response) => {
    if (response.url().endsWith('/batch')) sent.push(...response.request().postDataJSON().operations);
  });
  await context.setOffline(false);
  for (const tab of [one, two]) await expect(shown(tab, 'All sent', { exact: true })).toBeVisible();
  expect(sent.map(({ params }) => params.itemId)).toEqual([undefined, 'task-0', 'task-1']);
  expect((await current()).checkedItemIds).toEqual(['task-0', 'task-1']);
  await two.close();

  await context.setOffline(true);
  await reportDamage(one, 'The hob is cracked', await jpeg());
  await expect(shown(one, 'Offline: 1 change and 1 photo waiting')).toBeVisible();
  await press(one, 'Back');
  await press(one, 'Settings', 'tab');
  await press(one, 'Sign out');
  await expect(shown(one, /1 photo yet.*Signing in again needs a connection/s)).toBeVisible();
  await press(one, 'Cancel');
  await press(one, 'Properties', 'tab');
  await press(one, 'Offline: 1 change and 1 photo waiting');
  await host.call('DELETE /team/:id', { params: { id: cleaner.member.id } });
  await context.setOffline(false);
  await expect(shown(one, /you no longer have access/).first()).toBeVisible();
  await expectAccessible(one);
  await press(one, 'Copy all');
  expect(await one.evaluate(() => navigator.clipboard.readText())).toContain('The hob is cracked');
  const [download] = await Promise.all([one.waitForEvent('download'), press(one, 'Save photo')]);
  expect(readFileSync(await download.path()).toString('hex', 0, 2)).toBe('ffd8');
  await press(one, 'Discard Photo for a report');
  await press(one, 'Discard');
  await expect(shown(one, '1 not sent')).toBeVisible();
  await press(one, 'Back');
  await expect(shown(one, '1 item not sent')).toBeVisible();

  await one.goto('/settings');
  await press(one, 'Sign out');
  await expect(shown(one, /The host doesn't have 1 change yet/)).toBeVisible();
});
