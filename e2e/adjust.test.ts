import { expect, test } from 'vitest';

import { sampleMeasurement } from '@/state/dev/sample-data';

import { screenshot, see, shown, tap } from './support/actions';
import {
  calibrate,
  expectToFit,
  goToBackground,
  inspect,
  LAP,
  measureLap,
  openGauge,
  RUN_MS,
  shareAndReplay,
  startRimCheck,
  storedWheels,
} from './support/measuring';

const ADJUST = '/alignment/alignment-1/adjust';

const comeBack = (page) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'visible', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

async function finishWheel(page) {
  await see(page, /^On target$/, RUN_MS);
  await tap(page, 'Done with this wheel');
}

test('Acceptance 8: with FL at 0.25° and a target of 0.05°, the live line says out 0.20°, then turns green', async () => {
  const page = await openGauge(LAP, { speed: '10', phone: 'ideal', car: 'toe-in' }, { calibration: null });
  await tap(page, 'Calibrate');
  await calibrate(page);
  await measureLap(page);
  await tap(page, 'Adjust');
  await see(page, 'A new lap afterward needs a plan');
  await inspect(page, 'adjust choose');
  await tap(page, /^Front left/);
  await inspect(page, 'adjust rod');
  await tap(page, /^Behind the axle/);
  await see(page, /^Turn the front of the tire out 0\.20°$/);
  await see(page, 'Shorten the rod about 1 flat');
  await screenshot(page, 'adjust line');
  await expectToFit(page);

  await see(page, /^On target$/, RUN_MS);
  await screenshot(page, 'adjust green');
  await finishWheel(page);
  expect(await shown(page, 'Check the rims first').count()).toBe(0);

  await tap(page, 'Back');
  await see(page, 'Adjusted since this lap');
  await see(page, /Front left: Toe \+0\.0\d° ±0\.\d\d°, on target/);
  await inspect(page, 'results after adjusting');
  await tap(page, /^Rim check/);
  await see(page, 'a rim check would take that for a bent rim');
  expect(await shown(page, /^Check the rims$|Turn the front of the tire/).count()).toBe(0);

  await tap(page, 'Back');
  await tap(page, /Gauge/, 'tab');
  const { adjust } = await shareAndReplay(page);
  expect(adjust.FL.at(-1).toe).toBeCloseTo(0.05, 1);
});

test('one person takes a car with rear and front toe out to all in range, and the next lap agrees', async () => {
  const page = await openGauge(LAP, { car: 'all-out' }, { plan: 'diyer' });
  await measureLap(page);
  await see(page, 'Needs attention');
  await tap(page, 'Adjust');
  await see(page, 'Set the rear first');

  await tap(page, 'Set the rear left');
  await tap(page, /^Ahead of the axle/);
  await see(page, /^Lengthen the rod about/, RUN_MS);
  await goToBackground(page);
  await comeBack(page);
  await finishWheel(page);
  await tap(page, /^Rear right/);
  await finishWheel(page);
  await tap(page, /^Front left/);
  await tap(page, /^Behind the axle/);
  await see(page, /^Last read: Toe/m, RUN_MS);
  await screenshot(page, 'adjust turn');
  await finishWheel(page);
  await tap(page, /^Front right/);
  await finishWheel(page);

  await tap(page, /^Last check, front/);
  await see(page, 'Last check · front right', RUN_MS);
  await finishWheel(page);
  expect(await shown(page, 'On target, locked and checked').count()).toBeGreaterThan(0);
  await see(page, /^0\.[67]\d° a turn$/);
  await inspect(page, 'adjust finished');

  await tap(page, 'Check with a new lap');
  await measureLap(page);
  await see(page, 'All in range');
  const { FL, FR, RL, RR } = await storedWheels(page);
  expect(Math.abs(FL.toeDeg + FR.toeDeg - 0.1)).toBeLessThan(0.1);
  expect(Math.abs(RL.toeDeg + RR.toeDeg - 0.15)).toBeLessThan(0.1);
}, 240_000);

test('a look with Adjust takes away neither what to turn nor the rim check', async () => {
  const measurement = sampleMeasurement({ FL: 0.25, RL: 0.08, RR: 0.08 });
  const page = await openGauge(
    '/alignment/alignment-1',
    { speed: '4', car: 'toe-in' },
    { alignments: [{ measurement }] },
  );
  await tap(page, 'Adjust');
  await tap(page, /^Front left/);
  await tap(page, /^A cam bolt/);
  await see(page, 'rear left wheel');
  await expectToFit(page);
  await screenshot(page, 'adjust reference');
  await see(page, 'Adjust · front left');
  await goToBackground(page);
  await tap(page, 'Results');
  await see(page, 'Read in Adjust');
  await see(page, 'Turn the front of the tire out 0.20°');
  await tap(page, /^Rim check/);
  await see(page, /^Check the rims$/);
});

test('after a rim check that was not finished, Adjust asks where the car stands', async () => {
  const page = await openGauge(ADJUST, { speed: '1' }, { alignments: [{}] });
  await tap(page, /Check the rims first/);
  await startRimCheck(page);
  await tap(page, 'Cancel');
  await tap(page, 'Discard the lap');
  await tap(page, /^Front left/);
  await see(page, 'rolled for a rim check that was not finished');
  await tap(page, 'Not sure');
  await tap(page, /Check the rims first/);
  await see(page, 'Leave the car where it is');
});

test('Adjust refuses a lap that a later one has replaced, and an overdue calibration', async () => {
  const page = await openGauge(ADJUST, {}, { alignments: [{}, {}], calibration: { ageDays: 31 } });
  await see(page, 'measured since');
  await tap(page, 'Open the latest results');
  await tap(page, 'Adjust');
  await see(page, 'Calibrate first');
});
