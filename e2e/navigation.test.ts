import { expect, test } from 'vitest';

import { expectAccessible } from './support/access';
import { doubleTap, fill, pathOf, see, shown, tap } from './support/actions';
import { openApp } from './support/browser';
import { seed } from './support/seed';

test('a wrong link says so, and Back leads to Home', async () => {
  const page = await openApp('/no/such/page', { storage: seed() });
  await see(page, 'No such page');
  await expectAccessible(page);

  await tap(page, 'Back');
  await expect.poll(() => pathOf(page)).toBe('/');
});

test.each([
  ['no-preference', true],
  ['reduce', false],
] as const)('with the motion setting at %s, a page fades in: %s', async (reducedMotion, fades) => {
  const page = await openApp('/more', {
    storage: seed(),
    prepare: (each) => each.emulateMedia({ reducedMotion }),
  });
  const heading = page.getByRole('heading', { name: 'Plan and shop' });
  const content = heading.locator('../..');
  const style = (name: string) => content.evaluate((view, key) => getComputedStyle(view)[key], name);
  await expect.poll(() => style('animationDuration')).toBe(fades ? '0.22s' : '0s');
  await expect.poll(() => style('opacity')).toBe('1');
});

test('a double tap does one thing', async () => {
  const page = await openApp('/', { storage: seed({ plan: 'diyer' }) });
  await tap(page, 'Add vehicle');
  await doubleTap(page, 'Buy Extra vehicle');
  await see(page, '1 of 2');
  await tap(page, 'Back');

  // Each of these footer buttons lies over the next screen's.
  await doubleTap(page, 'Add vehicle');
  expect(await shown(page, /Give a make/).count()).toBe(0);
  await fill(page, { Make: 'Saab' });
  await doubleTap(page, 'Save');
  await see(page, /No result yet/);
  expect(pathOf(page)).toMatch(/^\/vehicle\/[^/]+$/);
  await tap(page, 'Edit vehicle');
  await tap(page, 'Delete vehicle');
  await doubleTap(page, 'Delete');
  await see(page, 'Your vehicles');
  expect(pathOf(page)).toBe('/');
});

test('a double tap does not confirm the question that it opens', async () => {
  const storage = seed({ plan: 'mech_pro', customers: [{}] });
  const page = await openApp('/customers/customer-1', { storage });
  const middleOf = async (name) => {
    const { y, height } = await page.getByRole('button', { name, exact: true }).boundingBox();
    return y + height / 2;
  };
  // The dialog is centered, so the screen's height can put its Delete over the button that opens it.
  const opener = await middleOf('Delete customer');
  await tap(page, 'Delete customer');
  const height = Math.round(640 + 2 * (opener - (await middleOf('Delete'))));
  await tap(page, 'Cancel');
  await page.setViewportSize({ width: 360, height });

  await doubleTap(page, 'Delete customer');
  await see(page, 'Delete this customer?');
  expect(Math.abs((await middleOf('Delete')) - opener)).toBeLessThan(20);
});
