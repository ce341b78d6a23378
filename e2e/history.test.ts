import { expect, test } from 'vitest';

import { sampleMeasurement } from '@/state/dev/sample-data';

import { expectAccessible } from './support/access';
import { screenshot, see, shown, tap } from './support/actions';
import { LARGE_PHONE, openApp } from './support/browser';
import { seed } from './support/seed';

const HISTORY = '/vehicle/vehicle-1/history';

const onJanuary = (day) => new Date(2026, 0, day, 14, 5).toISOString();
const deleteButtons = (page) => page.getByRole('button', { name: /^Delete the alignment/ });

test('History lists a vehicle’s laps newest first, with no numbers, and opens them', async () => {
  const storage = seed({
    plan: 'mech_pro',
    vehicles: [{}, {}],
    alignments: [
      { startedAt: onJanuary(1), label: 'before', rimCheck: sampleMeasurement() },
      { startedAt: onJanuary(2), state: 'failed', reasons: ['The bracket slipped.'] },
      { startedAt: onJanuary(3), state: 'in_progress' },
      { startedAt: onJanuary(4), label: 'after' },
      { startedAt: onJanuary(5), vehicleId: 'vehicle-2' },
    ],
  });
  const page = await openApp(HISTORY, { storage });
  await see(page, 'Newest first');
  await expectAccessible(page);
  await screenshot(page, 'history');
  const text = await page.getByRole('main').innerText();
  expect(text).toMatch(/Jan 4.*After.*High confidence.*Jan 3.*Cancelled.*Jan 2.*no results.*Jan 1.*Before/s);
  expect(text).not.toMatch(/Jan 5|°/);

  await tap(page, /^Jan 2/);
  await see(page, 'The bracket slipped.');
  await tap(page, 'Back');
  await tap(page, /^Jan 4/);
  await page.waitForURL('**/alignment/alignment-4');
});

test('deleting asks first, lasts, and does not give the free alignment back', async () => {
  const page = await openApp(HISTORY, { storage: seed({ alignments: [{}] }), viewport: LARGE_PHONE });
  await deleteButtons(page).click();
  await see(page, 'does not give the free alignment back');
  await tap(page, 'Cancel');
  await deleteButtons(page).click();
  await tap(page, 'Delete');
  await see(page, 'No alignments yet');
  await page.reload();
  await see(page, 'No alignments yet');
  await screenshot(page, 'history empty');
  await page.goto('/plans');
  await see(page, 'Free alignment used');
});

test('a long history draws only the rows near the screen', async () => {
  const alignments = Array.from({ length: 3000 }, () => ({ state: 'cancelled' as const }));
  const page = await openApp(HISTORY, { storage: seed({ alignments }) });
  await see(page, 'Cancelled');
  expect(await shown(page, 'Cancelled').count()).toBeLessThan(100);
});
