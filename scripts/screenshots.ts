import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import build from './build';
import { launchOptions } from './lib/browser';

const viewport = { width: 390, height: 844 };
const SCALE = 1.5;
const GAP = 36;
const width = viewport.width * SCALE;
const height = viewport.height * SCALE;

const outline = (paint: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="36" ${paint}/></svg>`,
  );

/** The screen with rounded corners, once it shows `text` and its pictures have loaded. */
async function capture(page: Page, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  return sharp(await page.screenshot())
    .composite([
      { input: outline('fill="white"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#CBD5E1" stroke-width="2"') },
    ])
    .toBuffer();
}

async function readBanner(output: NodeJS.ReadableStream) {
  let banner = '';
  for await (const line of createInterface(output)) {
    banner += `${line}\n`;
    const [, email, password, guestUrl] = /as (\S+) with the password (\S+)\s+Guest link: (\S+)/.exec(banner) ?? [];
    if (email && password && guestUrl) return { email, password, guestUrl };
  }
  throw new Error(`The demo did not start: ${banner}`);
}

async function captureAll({ email, password, guestUrl }: Awaited<ReturnType<typeof readBanner>>) {
  const browser = await chromium.launch(launchOptions);
  try {
    const guest = await browser.newPage({ viewport, deviceScaleFactor: SCALE });
    await guest.goto(guestUrl);
    const shots = [await capture(guest, 'I just arrived')];
    await guest.getByRole('button', { name: /^I just arrived/ }).click();
    shots.push(await capture(guest, '0428#'));

    const host = await browser.newPage({ viewport, deviceScaleFactor: SCALE });
    await host.goto(new URL('/sign-in', guestUrl).href);
    await host.getByLabel('Email', { exact: true }).fill(email);
    await host.getByLabel('Password', { exact: true }).fill(password);
    await host.getByRole('button', { name: 'Sign in', exact: true }).click();
    shots.push(await capture(host, 'Lake Cabin'));
    await host
      .getByRole('button', { name: /Lake Cabin/ })
      .first()
      .click();
    await host.waitForURL(/properties\//);
    await host.goto(`${/.*properties\/[\w-]+/.exec(host.url())?.[0]}/turnover`);
    shots.push(await capture(host, 'Submit turnover'));
    return shots;
  } finally {
    await browser.close();
  }
}

/** Makes the README's picture from the demo: `node scripts/run.mjs screenshots`. */
export default async function screenshots(): Promise<void> {
  await build();
  const demo = spawn(process.execPath, ['dist/guestbook.js', 'demo'], {
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const shots = await captureAll(await readBanner(demo.stdout));
    await sharp({ create: { width: shots.length * (width + GAP) - GAP, height, channels: 4, background: '#0000' } })
      .composite(shots.map((input, index) => ({ input, top: 0, left: index * (width + GAP) })))
      .png({ palette: true })
      .toFile('docs/screens.png');
  } finally {
    demo.kill();
  }
}
