import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { PHOTO_MAX_BYTES } from '../../domain/limits';
import { test } from './adapterPage';

async function pick(page: Page, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  const picking = page.evaluate(() => adapters.photos.pick('library'));
  await (await choosing).setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer });
  return picking;
}

async function uploadOf(page: Page, photo: unknown) {
  const bytes = await page.evaluate(
    async kept => [...new Uint8Array(await (await adapters.photos.body(kept)).arrayBuffer())],
    photo,
  );
  return Buffer.from(bytes);
}

const colourAt = async (image: Buffer, left: number, top: number) =>
  [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())].map(value =>
    Math.round(value / 255),
  );

test('a sideways 12-megapixel photo becomes an upright JPEG of 1600 px without metadata', async ({ page }) => {
  // Orientation 6 turns the stored left half to the top.
  const original = await sharp({ create: { width: 2000, height: 3000, channels: 3, background: 'red' } })
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const {
    photos: [photo],
  } = await pick(page, original);
  const upload = await uploadOf(page, photo);

  const { format, width, height, exif } = await sharp(upload).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1200, height: 1600, exif: undefined });
  expect([await colourAt(upload, 600, 100), await colourAt(upload, 600, 1500)]).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ]);
});

test('a small, transparent PNG keeps its size and lands on white', async ({ page }) => {
  const png = await sharp({ create: { width: 40, height: 30, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const {
    photos: [photo],
  } = await pick(page, png);

  expect(photo).toMatchObject({ width: 40, height: 30 });
  expect(await colourAt(await uploadOf(page, photo), 20, 15)).toEqual([1, 1, 1]);
});

test('two very grainy photos stay within the limit, and fit in a draft', async ({ page }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 50 } as const;
  const grainy = sharp({ create: { width: 1600, height: 1600, channels: 3, background: 'grey', noise } });
  const {
    photos: [photo],
  } = await pick(page, await grainy.png().toBuffer());

  expect(await page.evaluate(async kept => (await adapters.photos.body(kept)).size, photo)).toBeLessThan(
    PHOTO_MAX_BYTES,
  );
  expect(await page.evaluate(kept => adapters.deviceCache.set('draft', [kept, kept]), photo)).toBe(true);
});

test('a file that is no image is refused by name, and a closed dialog is a cancel', async ({ page }) => {
  expect(await pick(page, Buffer.from('%PDF-1.7'))).toMatchObject({ kind: 'refused', reason: 'unreadable' });

  const choosing = page.waitForEvent('filechooser');
  const picking = page.evaluate(() => adapters.photos.pick('camera'));
  await (await choosing).element().dispatchEvent('cancel');
  expect(await picking).toEqual({ kind: 'cancelled' });
});
