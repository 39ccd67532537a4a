import { addGuest, addProperty } from '../backend/test/support/client';
import { cabinWithCrew } from '../backend/test/support/crew';
import { jpeg } from '../backend/test/support/pictures';
import { addCleaner, upload } from '../backend/test/support/turnovers';
import { choosePhotos, expect, expectAccessible, field, press, shown, test } from './support/test';

const task = (page, name) => page.getByRole('checkbox', { name });

async function tick(page, name) {
  await task(page, name).click();
  await expect(task(page, name)).toBeChecked();
}

async function opened(device, client, path, options) {
  const page = await device(client, options);
  await page.goto(path);
  return page;
}

async function printed(page) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), press(page, 'Print report')]);
  return tab;
}

test('check 7: a cleaner starts, checks every item and submits, and the host sees it live', async ({
  device,
  server,
}) => {
  const { host, cleaner, board } = await cabinWithCrew(server.url);
  const desk = await opened(device, host, board);
  await press(desk, 'Assign');
  await press(desk, /Cleo Cleaner/, 'radio');
  await press(desk, /Usual cleaner/, 'switch');
  await press(desk, 'Tomorrow', 'radio');
  await press(desk, /^Due time/);
  await press(desk, '11', 'radio');
  await press(desk, 'AM', 'radio');
  await expectAccessible(desk);
  await press(desk, 'Save');
  await expect(shown(desk, 'Assigned to Cleo Cleaner')).toBeVisible();
  await press(desk, 'Back');
  await expect(shown(desk, 'Due tomorrow, 11:00 AM')).toBeVisible();

  const phone = await opened(device, cleaner, '/home');
  await expect(shown(phone, 'Your jobs')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, /Lake Cabin.*Assigned to you/);
  await expect(shown(phone, '0042#')).toBeVisible();
  await press(phone, 'Start turnover');
  await press(phone, 'Undo start');
  await press(phone, 'Start turnover');
  await tick(phone, 'Put away the dishes');
  await expect(shown(desk, 'Cleo Cleaner is cleaning')).toBeVisible();
  await expect(shown(desk, '1 of 3 done')).toBeVisible();
  await expectAccessible(phone);

  await press(phone, 'Submit turnover');
  await expect(shown(phone, '2 tasks and 1 photo missing')).toBeVisible();
  await press(phone, 'Submit incomplete');
  await expect(shown(phone, 'Say what was left undone, and why.')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, /Make the bed.*Needs a photo/);
  await expect(task(phone, 'Make the bed')).toBeInViewport();
  await expect(task(phone, 'Put away the dishes')).toBeHidden();
  await tick(phone, 'Make the bed');
  await choosePhotos(phone, 'Take photo: Make the bed', [await jpeg()]);
  await expect(shown(phone, 'Photos (1)')).toBeVisible();
  await tick(phone, 'Wipe the counters');
  await press(phone, 'Submit turnover');
  await field(phone, 'Note for the host (optional)').fill('Low on coffee');
  await press(phone, 'Submit');

  await expect(shown(phone, 'Ready for Guests')).toBeVisible();
  await press(phone, 'Done');
  await expect(shown(phone, 'Cleaned by Cleo Cleaner')).toBeVisible();
  await expect(shown(desk, 'Ready for Guests')).toBeVisible();
  await press(desk, /^Notifications, 1 new/);
  await press(desk, /Cleo Cleaner submitted the turnover/);
  await expect(shown(desk, 'Low on coffee')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Open photo 1', exact: true })).toBeVisible();
  await expectAccessible(desk);
  await expect((await printed(desk)).getByText('Make the bed').first()).toBeVisible();
});

test('two cleaners share a turnover, and the host resets it with a note', async ({ device, server }) => {
  const { id, host, cleaner, board, current } = await cabinWithCrew(server.url);
  const cleo = await opened(device, cleaner, board);
  const dev = await opened(device, await addCleaner(host, 'Dev Helper', [id]), board);
  await Promise.all([tick(cleo, 'Put away the dishes'), tick(dev, 'Wipe the counters')]);
  await expect(task(cleo, /Wipe the counters.*Dev Helper/)).toBeChecked();
  await expect(task(dev, /Put away the dishes.*Cleo Cleaner/)).toBeChecked();

  await press(dev, 'Notes');
  await field(dev, 'Write a note').fill('<b>No</b> clean sheets left');
  await press(dev, 'Send note');
  await press(dev, 'Close');
  await expect(shown(cleo, '<b>No</b> clean sheets left')).toBeVisible();

  await test.step("the newest note is first, and a person's own never hides another's", async () => {
    await press(cleo, 'Notes (1)');
    await field(cleo, 'Write a note').fill('Try the dryer');
    await press(cleo, 'Send note');
    await expect(cleo.getByRole('dialog')).toContainText(/Try the dryer.*clean sheets left/);
    await press(cleo, 'Close');
    await expect(shown(cleo, 'Note from Dev Helper')).toBeVisible();
  });

  await test.step('a photo can be removed by its sender, and not by a namesake', async () => {
    const namesake = await addCleaner(host, 'Cleo Cleaner', [id]);
    const target = { ownerType: 'turnover', ownerId: (await current()).id };
    await upload(namesake, target);
    await upload(cleaner, target);
    await press(cleo, 'Photos (2)');
    await expect(cleo.getByRole('button', { name: /^Remove photo/ })).toHaveAccessibleName('Remove photo 2');
    // Escape takes the same path as Android's back gesture: each closes only what is on top.
    await press(cleo, 'Open photo 2');
    await expect(cleo.getByRole('button', { name: 'Zoom in' })).toBeVisible();
    await cleo.keyboard.press('Escape');
    await expect(cleo.getByRole('button', { name: 'Zoom in' })).toHaveCount(0);
    await expect(cleo.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
    await press(cleo, 'Close');
  });

  await press(cleo, 'More');
  await expect(shown(cleo, 'History')).toBeVisible();
  await expect(shown(cleo, /Reset|Cleaner and due time|Checklist/)).toHaveCount(0);
  await press(cleo, 'Close');
  await press(dev, 'Submit turnover');
  await field(dev, "Can't finish? Tell the host why").fill('Half a thought');
  await press(cleo, 'Submit turnover');
  await field(cleo, "Can't finish? Tell the host why").fill('The sheets are still wet');
  await press(cleo, 'Submit incomplete');
  await expect(shown(dev, 'The sheets are still wet')).toBeVisible();
  await expect(task(dev, 'Make the bed')).toBeDisabled();
  await press(dev, /^Notes/);
  await expect(field(dev, 'Write a note')).toHaveValue('Half a thought');

  const desk = await opened(device, host, board);
  await press(desk, 'Reset to Needs Cleaning');
  await field(desk, 'What to redo (optional)').fill('Use the spare sheets');
  await press(desk, 'Reset');
  await expect(shown(cleo, 'Use the spare sheets')).toBeVisible();
  await expect(task(cleo, 'Put away the dishes')).not.toBeChecked();
  expect((await current()).status).toBe('needs_cleaning');
  await cleo.goto('/home');
  await expect(shown(cleo, 'Reset by Ana Host')).toBeVisible();
  const guest = await addGuest(server.url, await host.call('GET /properties/:id', { params: { id } }));
  await guest.call('POST /guest/checkout', { body: { checkedItemIds: [] } });
  await expect(shown(cleo, 'Reset by Ana Host, then a guest checked out')).toBeVisible();
  await expect(shown(desk, /^Guest checked out, today/)).toBeVisible();
  const report = { propertyId: id, turnoverId: (await current()).id, kind: 'damage', description: 'Torn sheet' };
  await host.call('POST /issues', { body: report });

  await press(desk, 'More');
  await press(desk, 'History');
  await expect(shown(desk, '2 of 3 tasks')).toBeVisible();
  await expect(shown(desk, '1 issue reported')).toHaveCount(1);
  await expect(shown(desk, 'Reset by Ana Host', { exact: true })).toBeVisible();
  await expectAccessible(desk);
  await press(desk, /Incomplete.*2 of 3 tasks/);
  await expect(shown(desk, 'Skipped')).toHaveCount(1);
  await expect(shown(desk, 'Photo missing')).toHaveCount(1);
});

test('a damage report survives a reload, and the host resolves it from the evidence', async ({ device, server }) => {
  const { host, cleaner, board } = await cabinWithCrew(server.url);
  await addProperty(host, { name: 'Dune House' });
  const desk = await opened(device, host, '/issues');
  await expect(shown(desk, 'No open issues')).toBeVisible();

  const phone = await opened(device, cleaner, board);
  await press(phone, 'Report');
  await press(phone, 'Send report');
  await expect(shown(phone, 'Choose damage or maintenance.')).toBeVisible();
  await press(phone, /^Damage/, 'radio');
  await phone.keyboard.type('The hob is cracked');
  await press(phone, 'Kitchen', 'radio');
  await press(phone, /^Urgent/, 'switch');
  await choosePhotos(phone, 'Add photos', [await jpeg(), await jpeg(480, 640, 'tomato')]);
  await expect(phone.getByRole('button', { name: 'Open photo 2' })).toBeVisible();
  await phone.reload();
  await expect(field(phone, 'What is wrong?')).toHaveValue('The hob is cracked');
  await expect(phone.getByRole('button', { name: 'Open photo 2' })).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Send report');
  await expect(shown(phone, 'Start turnover')).toBeVisible();
  await expect(shown(phone, 'Kitchen: The hob is cracked')).toBeVisible();

  await expect(shown(desk, 'Lake Cabin · Kitchen')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Maintenance', 'radio');
  await expect(shown(desk, 'No open maintenance issues')).toBeVisible();
  await press(desk, 'All', 'radio');
  await press(desk, 'All properties');
  await press(desk, 'Dune House');
  await expect(shown(desk, 'No open issues')).toBeVisible();
  await press(desk, 'Dune House');
  await press(desk, 'Show all properties');
  await press(desk, /The hob is cracked/);

  await press(desk, 'Photo details and downloads');
  await expect(shown(desk, /^SHA-256/)).toHaveCount(2);
  const [issue] = (await host.call('GET /issues')).items;
  await expect(shown(desk, issue.media[0].sha256)).toBeVisible();
  await expectAccessible(desk);
  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Download photo 1')]);
  expect(await download.failure()).toBeNull();
  await expect((await printed(desk)).getByText('The hob is cracked').first()).toBeVisible();

  await field(desk, 'Write a note').fill('New glass fitted');
  await press(desk, 'Resolve');
  await expect(field(desk, 'What was done (optional)')).toHaveValue('New glass fitted');
  await press(desk, 'Mark resolved');
  await expect(shown(desk, /Resolved by Ana Host/)).toBeVisible();
  await expect(field(desk, 'Write a note')).toHaveValue('');
  await expect(shown(phone, 'Already reported')).toBeHidden();
  await press(desk, 'Reopen');
  await press(desk, 'Reopen issue');
  await expect(shown(phone, 'Kitchen: The hob is cracked')).toBeVisible();

  await desk.context().setOffline(true);
  await expect(shown(desk, /^Offline/).first()).toBeVisible();
  await press(desk, 'Download photo 1');
  await expect(shown(desk, "Can't connect")).toBeVisible();
});

test('a checkout in mid-clean reaches the cleaner, and the host confirms from the notification', async ({
  device,
  server,
}) => {
  const { id, host, cleaner, board } = await cabinWithCrew(server.url, [{ text: 'Sweep' }]);
  const phone = await opened(device, cleaner, board);
  await tick(phone, 'Sweep');
  await expect(shown(phone, 'All sent')).toBeVisible();
  const guest = await addGuest(server.url, await host.call('GET /properties/:id', { params: { id } }));
  await guest.call('POST /guest/checkout', { body: {} });
  await expect(shown(phone, 'A guest has just checked out')).toBeVisible();
  await press(phone, 'Submit turnover');
  await expect(phone.getByRole('dialog')).toContainText('A guest checked out after this cleaning began');
  await press(phone, 'Submit');
  await expect(shown(phone, 'Waiting for the host to confirm')).toBeVisible();

  const desk = await opened(device, host, '/notifications');
  await press(desk, /Cleo Cleaner submitted the turnover/);
  await press(desk, 'Yes, it is ready');
  await expect(shown(phone, 'Ready for Guests')).toBeVisible();

  await phone.reload();
  await press(phone, 'Start a new cleaning');
  await press(phone, 'Start cleaning');
  await expect(task(phone, 'Sweep')).not.toBeChecked();
});

test('a job given for today in the evening is not overdue at once, and its time opens in view', async ({
  device,
  server,
}) => {
  const { id, host, current } = await cabinWithCrew(server.url);
  const desk = await device(host, { viewport: { width: 390, height: 640 }, timezoneId: 'UTC' });
  await desk.clock.setFixedTime('2040-03-03T16:49:00Z');
  await desk.goto(`/properties/${id}`);
  await press(desk, /^(Assign|Cleaner and due time)/);
  await press(desk, 'Tomorrow', 'radio');
  await expect(shown(desk, '3:00 PM')).toBeVisible();
  await press(desk, 'Today', 'radio');
  await press(desk, 'Due time: 7:00 PM');
  await expect(desk.getByRole('radio', { name: 'AM' })).toBeInViewport();
  await press(desk, 'AM', 'radio');
  await expect(shown(desk, 'This time has passed')).toBeVisible();
  await press(desk, 'PM', 'radio');
  await press(desk, 'Save');
  await expect.poll(async () => (await current()).dueAt).toBe('2040-03-03T19:00:00.000Z');
});

test('with nobody to choose, a host invites a cleaner to that property, or adds one from the team', async ({
  device,
  server,
}) => {
  const { host, cleaner } = await cabinWithCrew(server.url);
  const { id } = await addProperty(host, { name: 'Dune House' });
  await host.call('POST /team', { body: { name: 'Dov', role: 'Cleaner', canRunTurnovers: true, propertyIds: [id] } });
  const desk = await opened(device, host, `/properties/${id}`);
  await press(desk, /^Cleaner and due time/);
  await expect(shown(desk, 'Invited. You can choose them once they join.')).toBeVisible();
  await press(desk, 'Tomorrow', 'radio');
  await press(desk, 'Invite a cleaner');
  await expect(desk.getByRole('checkbox', { name: 'Dune House', checked: true })).toBeVisible();
  await expect(desk.getByRole('checkbox', { name: 'Lake Cabin', checked: false })).toBeVisible();

  await press(desk, 'Back');
  await press(desk, /^Cleo Cleaner.*Not on this property yet/, 'radio');
  expect((await cleaner.call('GET /workspace')).items).toHaveLength(1);
  await press(desk, 'Save');
  await expect(shown(desk, 'Assigned to Cleo Cleaner')).toBeVisible();
  await expect(shown(desk, /^Due tomorrow/)).toBeVisible();
  expect((await cleaner.call('GET /workspace')).items).toHaveLength(2);
});

test("the browser's Back closes a sheet first, and then leaves the screen", async ({ device, server }) => {
  const { cleaner, board } = await cabinWithCrew(server.url);
  const phone = await opened(device, cleaner, '/home');
  await press(phone, /Lake Cabin/);
  await press(phone, /^Notes/);
  await expect(phone.getByRole('dialog')).toBeVisible();
  const browser = await phone.context().newCDPSession(phone);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  const back = () => browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });

  await back();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await expect(phone).toHaveURL(board);
  await back();
  await expect(phone).toHaveURL('/home');
});

test('leaving a reloaded screen puts no screen twice in the history', async ({ device, server }) => {
  const { cleaner, board } = await cabinWithCrew(server.url);
  const phone = await opened(device, cleaner, '/home');
  await press(phone, /Lake Cabin/);
  await press(phone, 'Report');
  await expect(field(phone, 'What is wrong?')).toBeVisible();
  await phone.reload();
  await press(phone, /^Damage/, 'radio');
  await field(phone, 'What is wrong?').fill('The hob is cracked');
  await press(phone, 'Send report');
  await expect(phone).toHaveURL(board);
  await expect(task(phone, 'Put away the dishes')).toBeVisible();
  await phone.goBack();
  await expect(phone).toHaveURL('/home');
  await expect(shown(phone, '1 open issue')).toBeVisible();
  await press(phone, /Lake Cabin/);
  await press(phone, 'Back');
  await expect(phone).toHaveURL('/home');
});

test('a host builds a checklist by pasting, editing, reordering and copying', async ({ device, server }) => {
  const { host } = await cabinWithCrew(server.url);
  const { id } = await addProperty(host, { name: 'Dune House' });
  const desk = await opened(device, host, `/properties/${id}/checklist`);
  await press(desk, 'Paste a list');
  await field(desk, 'Your list').fill(
    'Porch:\r\n☐ Sweep\r\n- Sweep\r\n\r\n2. Shake the mat\r\nKitchen:\r\n• Wipe the counters',
  );
  await expect(shown(desk, 'Preview: 3 tasks in 2 rooms')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Add 3 tasks');

  await press(desk, 'Sweep');
  await field(desk, 'Instruction (optional)').fill('The broom is behind the door');
  await press(desk, /^Photo required/, 'switch');
  await choosePhotos(desk, 'Add photo', [await jpeg()]);
  await expect(desk.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Done');

  await press(desk, 'Copy from another property');
  await expect(shown(desk, '1 task already on the list will be left out.')).toBeVisible();
  await press(desk, 'Add 2 tasks');

  await desk.reload();
  await press(desk, 'Reorder');
  await press(desk, 'Move Porch');
  await press(desk, 'Move down');
  await press(desk, 'Done reordering');
  await expectAccessible(desk);
  await press(desk, 'Save');
  await expect(shown(desk, 'Checklist saved')).toBeVisible();

  const { items } = await host.call('GET /properties/:id/checklists/:kind', { params: { id, kind: 'turnover' } });
  expect(items.map(({ section, text }) => `${section}: ${text}`)).toEqual([
    'Kitchen: Wipe the counters',
    'Kitchen: Put away the dishes',
    'Porch: Sweep',
    'Porch: Shake the mat',
    'Bedroom: Make the bed',
  ]);
  expect(items[2]).toMatchObject({
    instruction: 'The broom is behind the door',
    photoRequired: true,
    referencePhoto: { kind: 'image' },
  });
});

test('history names ticks that arrived after a reset, and does not call them skipped', async ({ device, server }) => {
  const { host, cleaner, board } = await cabinWithCrew(server.url);
  const phone = await opened(device, cleaner, board);
  await tick(phone, 'Put away the dishes');
  const desk = await opened(device, host, board);
  await expect(task(desk, /Put away the dishes/)).toBeChecked();
  await phone.context().setOffline(true);
  await tick(phone, 'Wipe the counters');
  await press(desk, 'More');
  await press(desk, /^Reset/);
  await press(desk, 'Reset');
  await expect(task(desk, /Put away the dishes/)).not.toBeChecked();
  await phone.context().setOffline(false);
  await expect(shown(phone, 'Ana Host reset this turnover before your ticks arrived')).toBeVisible();
  await press(phone, 'Got it');
  await expect(shown(phone, 'All sent', { exact: true })).toBeVisible();

  await press(desk, 'More');
  await press(desk, 'History');
  await press(desk, /1 tick by Cleo Cleaner arrived late/);
  await expect(shown(desk, /^Late: arrived/)).toHaveCount(1);
  await expect(shown(desk, 'Skipped')).toHaveCount(1);
});

test('between turnovers, a host changes the usual cleaner, and sees which edits were left unsaved', async ({
  device,
  server,
}) => {
  const { id, host, cleaner, current } = await cabinWithCrew(server.url);
  const params = { id: (await current()).id };
  await cleaner.call('POST /turnovers/:id/start', { params, body: {} });
  await cleaner.call('POST /turnovers/:id/submit', { params, body: { incomplete: true, note: 'No linen' } });
  const desk = await opened(device, host, `/properties/${id}`);
  await press(desk, /^Usual cleaner/);
  await press(desk, /^Cleo Cleaner/, 'radio');
  await expectAccessible(desk);
  await press(desk, 'Save');
  await expect(desk.getByRole('button', { name: /^Usual cleaner/ })).toContainText('Cleo Cleaner');

  const checklist = desk.getByRole('button', { name: /^Checklist/ });
  await checklist.click();
  await desk
    .getByRole('button', { name: /^Add task to/ })
    .first()
    .click();
  await field(desk, 'Task').fill('Sweep the porch');
  await field(desk, 'Task').press('Enter');
  await expect(field(desk, 'Task')).toHaveValue('');
  await press(desk, 'Done');
  await press(desk, 'Back');
  await expect(checklist).toContainText('Not saved');

  const arrival = desk.getByRole('button', { name: /^Arrival/ });
  await arrival.click();
  await field(desk, 'Door access').fill('7781#');
  await press(desk, 'Back');
  await expect(arrival).toContainText('Not saved');
  await arrival.click();
  await press(desk, 'Save');
  await expect(arrival).not.toContainText('Not saved');
});
