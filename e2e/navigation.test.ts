import { expect, test } from 'vitest';

import { expectAccessible } from './support/access';
import { pathOf, see, tap } from './support/actions';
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
