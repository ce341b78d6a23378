import { expect, test } from 'vitest';

import { sampleMeasurement } from '@/state/dev/sample-data';

import { screenshot, see, shown, tap } from './support/actions';
import { expectToFit, inspect, LAP, measureLap, openGauge, RUN_MS, startRimCheck } from './support/measuring';

const ADJUST = '/alignment/alignment-1/adjust';

test('Acceptance 8: with FL at 0.25° and a target of 0.05°, the live line says out 0.20°, then turns green', async () => {
  const page = await openGauge(LAP, { speed: '10', phone: 'ideal', car: 'toe-in' }, { plan: 'diyer' });
  await measureLap(page);
  await tap(page, 'Adjust');
  await see(page, 'Choose a front wheel');
  await inspect(page, 'adjust choose');
  await tap(page, /^front left/i);
  await see(page, 'Adjust · front left');
  await see(page, /^Turn the front of the tire out 0\.20°$/);
  await screenshot(page, 'adjust line');
  await expectToFit(page);

  await tap(page, /^Simulated 10×/);
  await see(page, /^On target$/, RUN_MS);
  await inspect(page, 'adjust green');
  await tap(page, 'Done with this wheel');
  expect(await shown(page, 'Check the rims first').count()).toBe(0);

  await tap(page, 'Back');
  await page.reload();
  await see(page, 'Adjusted since this lap');
  await see(page, 'a rim check would take that for a bent rim');
  expect(await shown(page, /^Check the rims$|Turn the front of the tire/).count()).toBe(0);
  await inspect(page, 'results after adjusting');
  await page.goto(`${LAP}?rimCheckOf=${page.url().split('/').pop()}`);
  await see(page, 'Not available');
  await tap(page, 'Go back');
  await see(page, 'Your vehicles');
});

test('with the rear out, Adjust says to fix it first and can aim along the thrust line', async () => {
  const measurement = sampleMeasurement({ FL: 0.05, FR: 0.05, RL: 0.3, RR: 0 });
  const page = await openGauge(ADJUST, { speed: '1' }, { alignments: [{ measurement }] });
  await see(page, 'Fix the rear first');
  await tap(page, 'Aim along the thrust line', 'switch');
  await see(page, 'Turn the front of the tire in 0.15°');
  await see(page, 'Turn the front of the tire out 0.15°');
  await tap(page, /^front right/i);
  await see(page, 'rear right wheel');
  await expectToFit(page);
  await inspect(page, 'adjust reference');
});

test('after a rim check that was not finished, Adjust asks where the car stands', async () => {
  const page = await openGauge(ADJUST, { speed: '1' }, { alignments: [{}] });
  await tap(page, /Check the rims first/);
  await startRimCheck(page);
  await tap(page, 'Cancel');
  await tap(page, 'Discard the lap');
  await tap(page, /^front left/i);
  await see(page, 'rolled for a rim check that was not finished');
  await tap(page, 'Not sure');
  await tap(page, /^front left/i);
  await tap(page, 'It stands as it did');
  await see(page, 'rear left wheel');
});

test('Adjust refuses a lap that a later one has replaced, and leads to that one', async () => {
  const page = await openGauge(ADJUST, {}, { alignments: [{}, {}] });
  await see(page, 'measured since');
  await inspect(page, 'adjust not available');
  await tap(page, 'Open the latest results');
  await page.waitForURL('**/alignment/alignment-2');
});

test('Adjust refuses an overdue calibration', async () => {
  await see(
    await openGauge(ADJUST, {}, { alignments: [{}], calibration: { ageDays: 31 } }),
    'Calibrate first',
  );
});
