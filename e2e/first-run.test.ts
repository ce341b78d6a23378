import { expect, test } from 'vitest';

import { see, shown, tap } from './support/actions';
import { openApp } from './support/browser';
import { goToBackground, inspect, LAP, RUN_MS } from './support/measuring';
import { seed } from './support/seed';

test('Acceptance 1: on a fresh install Phone Check passes, and Home asks for the first vehicle', async () => {
  const page = await openApp('/');
  await see(page, 'Chock the wheels');
  await inspect(page, 'welcome');
  await tap(page, 'I understand');
  await see(page, 'Leave it for two minutes');
  await inspect(page, 'phone check ready');
  await tap(page, 'Start Phone Check');
  await see(page, 'Leave it still');
  await see(page, /^1:[0-3]\d$/);
  await inspect(page, 'phone check running');

  await see(page, 'This phone passed', RUN_MS);
  await see(page, /Expect total toe within ±0\.0\d°/);
  await see(page, /^\d+ Hz$/);
  expect(await shown(page, /^Pass$/).count()).toBe(5);
  await inspect(page, 'phone check passed');
  await tap(page, 'Continue');
  await see(page, 'Add your first vehicle');
});

test.each([
  ['bad', /too noisy/],
  ['no-gyroscope', /no gyroscope/],
])('a %s phone fails Phone Check, which then blocks the lap with the reason', async (phone, reason) => {
  const page = await openApp(LAP, { storage: { ...seed(), simulator: `speed=30&phone=${phone}` } });
  await tap(page, 'Run Phone Check');
  await tap(page, 'Start Phone Check');
  await see(page, 'This phone failed', RUN_MS);
  await inspect(page, `phone check ${phone}`);
  await tap(page, 'Continue');
  await see(page, 'Phone Check first');
  await see(page, reason);
});

test('an interrupted Phone Check gives no verdict and leaves the last one standing', async () => {
  const page = await openApp('/gauge', { storage: seed() });
  await tap(page, 'Run Phone Check');
  await tap(page, 'Start Phone Check');
  await see(page, 'Leave it still');
  await goToBackground(page);
  await see(page, 'No verdict yet');
  await inspect(page, 'phone check interrupted');
  await tap(page, 'Back');
  await see(page, 'Expect total toe within');
});
