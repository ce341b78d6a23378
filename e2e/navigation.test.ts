import { expect, test } from 'vitest';

import { expectAccessible } from './support/access';
import { screenshot, see, tap } from './support/actions';
import { openApp } from './support/browser';

test('a wrong link says so, and Back leads to Home', async () => {
  const page = await openApp('/no/such/page');
  await see(page, 'No such page');
  await expectAccessible(page);
  await screenshot(page, 'not found');

  await tap(page, 'Back');
  await expect.poll(() => new URL(page.url()).pathname).toBe('/');
  await screenshot(page, 'home');
});
