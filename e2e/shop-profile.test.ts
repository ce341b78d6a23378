import { expect, test } from 'vitest';

import { expectAccessible } from './support/access';
import { field, screenshot, see, tap } from './support/actions';
import { openApp } from './support/browser';
import { chooseLogo, drawLogo } from './support/logo';
import { seed } from './support/seed';

const openProfile = () => openApp('/shop-profile', { storage: seed({ plan: 'mech_pro' }) });
const logo = (page) => page.getByRole('img', { name: 'Shop logo' });
const logoSize = (page) => logo(page).evaluate((image) => [image.naturalWidth, image.naturalHeight]);

test('the shop profile keeps its words and a scaled-down logo, which can be removed', async () => {
  const page = await openProfile();
  await field(page, 'Shop name').fill('Shop A');
  await chooseLogo(page, await drawLogo(page, 6000, 4));
  await expect.poll(() => logoSize(page)).toEqual([600, 1]);
  await chooseLogo(page, await drawLogo(page, 2400, 1800));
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

test('Save waits for a logo that is still loading', async () => {
  const page = await openProfile();
  const picture = await drawLogo(page, 100, 50);
  await page.evaluate(`{
    const real = HTMLCanvasElement.prototype.toBlob;
    const loaded = new Promise((resolve) => (window.finishLoading = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      loaded.then(() => real.apply(this, args));
    };
  }`);
  await chooseLogo(page, picture);
  expect(await page.getByRole('button', { name: 'Loading the logo' }).isDisabled()).toBe(true);
  await page.evaluate('window.finishLoading()');
  await tap(page, 'Save');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('shopProfile'))).toContain('image/png');
});

test('a file that is no picture is refused, and the form carries on', async () => {
  const page = await openProfile();
  await chooseLogo(page, `data:image/png;base64,${btoa('not a picture')}`);
  await see(page, /could not be opened/);
  await screenshot(page, 'toast');
  await chooseLogo(page, await drawLogo(page, 100, 50));
  await expect.poll(() => logoSize(page)).toEqual([100, 50]);
});
