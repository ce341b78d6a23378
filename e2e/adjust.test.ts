import { expect, test } from 'vitest';

import { sampleMeasurement } from '@/state/dev/sample-data';

import { screenshot, see, shown, tap } from './support/actions';
import { expectToFit, inspect, LAP, measureLap, openGauge, RUN_MS } from './support/measuring';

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

  await see(page, /^On target$/, RUN_MS);
  await inspect(page, 'adjust green');
  await tap(page, 'Done with this wheel');
  await tap(page, 'Check with a new lap');
  await measureLap(page);
  expect(await shown(page, /Turn the front of the tire out 0\.[12]/).count()).toBe(0);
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

test.each([
  ['a lap that a later one has replaced', { alignments: [{}, {}] }, 'measured since'],
  ['an overdue calibration', { alignments: [{}], calibration: { ageDays: 31 } }, 'Calibrate first'],
])('Adjust refuses %s', async (_, stored, words) => {
  await see(await openGauge(ADJUST, {}, stored), words);
});
