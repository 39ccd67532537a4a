import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { phoneOptions } from './devices';
import { launchServer } from './process';

export { expect };
export { choosePhotos, field, press, shown } from './devices';

export const test = base.extend({
  serverSettings: [{}, { option: true }],

  /** A fresh server for each test. */
  async server({ serverSettings }, use) {
    const server = await launchServer(serverSettings);
    await use(server);
    await server.remove();
  },

  /** `await device(client?)` is a page in a browser context of its own. A script error or a request to another host fails the test. */
  async device({ browser, server }, use) {
    const contexts = [];
    const faults = [];
    await use(async (client, options) => {
      const context = await browser.newContext({ ...phoneOptions(server.url, client), ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('console', (message) => {
        const network = /Failed to load resource|WebSocket connection|fetching the script/.test(message.text());
        if (message.type() === 'error' && !network) faults.push(message.text());
      });
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && new URL(request.url()).hostname !== '127.0.0.1') faults.push(request.url());
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export async function expectAccessible(page) {
  // A sheet becomes a dialog only once it has faded in.
  await expect(page.locator('[aria-modal=true]:not([role=dialog])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`),
  ).toEqual([]);
}
