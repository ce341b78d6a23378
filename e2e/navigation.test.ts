import { expect, test } from 'vitest';

import { expectAccessible } from './support/access';
import { see, tap } from './support/actions';
import { openApp } from './support/browser';
import { seed } from './support/seed';

test('a wrong link says so, and Back leads to Home', async () => {
  const page = await openApp('/no/such/page', { storage: seed() });
  await see(page, 'No such page');
  await expectAccessible(page);

  await tap(page, 'Back');
  await expect.poll(() => new URL(page.url()).pathname).toBe('/');
});
