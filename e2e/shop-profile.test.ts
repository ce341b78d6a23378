import { expect, test } from 'vitest';

import { expectAccessible } from './support/access';
import { field, screenshot, see, tap } from './support/actions';
import { openApp } from './support/browser';
import { seed } from './support/seed';

const openProfile = () => openApp('/shop-profile', { storage: seed({ plan: 'mech_pro' }) });
const logo = (page) => page.getByRole('img', { name: 'Shop logo' });
const logoSize = (page) => logo(page).evaluate((image) => [image.naturalWidth, image.naturalHeight]);

async function choose(page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /Choose a logo|Change logo/),
  ]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function picture(page, width: number, height: number) {
  const dataUri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d').fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

test('the shop profile keeps its words and a scaled-down logo, which can be removed', async () => {
  const page = await openProfile();
  await field(page, 'Shop name').fill('Shop A');
  await choose(page, await picture(page, 6000, 4));
  await expect.poll(() => logoSize(page)).toEqual([600, 1]);
  await choose(page, await picture(page, 2400, 1800));
  await expect.poll(() => logoSize(page)).toEqual([320, 240]);
  await expectAccessible(page);
  await screenshot(page, 'shop');
  await tap(page, 'Save');
  await see(page, 'Your vehicles');

  await page.goto('/shop-profile');
  expect(await field(page, 'Shop name').inputValue()).toBe('Shop A');
  await expect.poll(() => logoSize(page)).toEqual([320, 240]);

  await tap(page, 'Remove logo');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await see(page, 'Your vehicles');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('image/png');
});

test('a file that is no picture is refused, and the form carries on', async () => {
  const page = await openProfile();
  await choose(page, Buffer.from('not a picture'));
  await see(page, /could not be opened/);
  await screenshot(page, 'toast');
  await choose(page, await picture(page, 100, 50));
  await expect.poll(() => logoSize(page)).toEqual([100, 50]);
});
