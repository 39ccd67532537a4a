import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect } from '@playwright/test';

export async function decodeQr(png) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** What a camera pointed at the screen would read. */
export async function scanScreen(page) {
  await expect(page.getByRole('img', { name: /^QR code/ }).locator('svg')).toBeVisible();
  return decodeQr(await page.screenshot());
}
