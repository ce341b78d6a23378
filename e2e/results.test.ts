import { subHours } from 'date-fns';
import { expect, test } from 'vitest';

import { GENERIC_SPEC } from '@/lib/alignment/spec';
import { sampleMeasurement } from '@/state/dev/sample-data';

import { expectAccessible } from './support/access';
import { field, screenshot, see, shown, tap } from './support/actions';
import { LARGE_PHONE, openApp, SMALL_PHONE } from './support/browser';
import { seed } from './support/seed';

const TOE = { FL: 0.25, FR: -0.02, RL: 0.2, RR: 0 };
const pothole = () => sampleMeasurement(TOE, { FL: -1.72, RR: -1.2 });

const openResults = (alignment, options = {}, viewport = SMALL_PHONE) =>
  openApp('/alignment/alignment-1', { storage: seed({ alignments: [alignment], ...options }), viewport });

const gauge = (page, label) => page.getByRole('button', { name: new RegExp(`^${label} `) });
const spoken = (page, label) => gauge(page, label).ariaSnapshot();

test.each([SMALL_PHONE, LARGE_PHONE])(
  'Results shows every value with its ±, state and confidence at $width wide',
  async (viewport) => {
    const page = await openResults({ measurement: pothole() }, {}, viewport);
    await see(page, 'Needs attention');
    await screenshot(page, `results ${viewport.width}`);

    expect(await spoken(page, 'Front total toe')).toContain(
      'Front total toe +0.23° Toe-in ±0.04° Generic target 0.00° to +0.20° Just outside High confidence',
    );
    expect(await spoken(page, 'Front right toe')).toContain('−0.02° Toe-out ±0.03°');
    expect(await spoken(page, 'Front left camber')).toContain(
      '−1.72° Top leans in · floor slope 0.30° ±0.10°',
    );
    expect(await spoken(page, 'Thrust angle')).toMatch(/\+0\.10°.*Points right.*In range/);
    expect(await spoken(page, 'Steer-ahead')).toContain('+0.04°');
    expect(await page.getByRole('button', { name: /±.*(range|outside) High confidence/ }).count()).toBe(12);
    for (const words of [
      'mostly from the rear left wheel (RL). That is within the target',
      'about 0.5° left of center',
      'Turn the front of the tire out 0.20°',
      'Turn the front of the tire in 0.07°',
      'Adjust can also aim along the thrust line',
      'These are generic targets',
      'Simulated',
      'Have a qualified shop check',
    ]) {
      await see(page, words);
    }
    await expectAccessible(page);
  },
);

test('Results judges against the vehicle’s own spec, and marks only simulated laps', async () => {
  const front = { totalToe: { minDeg: 0.2, maxDeg: 0.4 }, camber: { minDeg: -2, maxDeg: -1 } };
  const vehicles = [{ spec: { ...GENERIC_SPEC, mode: 'custom', front } }];
  const page = await openResults({ measurement: pothole(), simulated: false }, { vehicles });
  expect(await spoken(page, 'Front total toe')).toContain('Vehicle’s spec +0.20° to +0.40° In range');
  expect(await spoken(page, 'Rear total toe')).toContain('Generic target 0.00° to +0.30°');
  expect(await shown(page, /These are generic|Simulated/).count()).toBe(0);
});

test('Results gives the reasons for a lowered confidence, and what to do', async () => {
  const measurement = pothole();
  measurement.wheels.RR.floorSlopeDeg = -2.4;
  const page = await openResults({ measurement });
  await see(page, 'Low confidence in this lap');
  expect(await spoken(page, 'Front total toe')).toContain('High confidence');

  await gauge(page, 'Rear total toe').click();
  await expect.poll(() => shown(page, 'The floor slopes 2.40° beside the rear right tire').count()).toBe(2);
  await see(page, 'Move the car to flatter ground');
  await expectAccessible(page);
});

test('Results shows toe in minutes, mm and inches at a stated diameter, and remembers the choice', async () => {
  const page = await openResults({ measurement: pothole() });
  await tap(page, 'Deg-min', 'radio');
  expect(await spoken(page, 'Front left toe')).toContain('+0°15′ Toe-in ±0°02′');
  expect(await spoken(page, 'Front left camber')).toContain('−1.72°');

  await tap(page, 'Inches', 'radio');
  await field(page, /Diameter/).fill('28,65');
  expect(await spoken(page, 'Front left toe')).toContain('+0.125″');
  await expectAccessible(page);

  await tap(page, 'mm', 'radio');
  await field(page, /Diameter/).fill('635');
  await field(page, /Diameter/).fill('5');
  await see(page, /Give the diameter as.*25 in \(635 mm\)/);
  await page.reload();
  await see(page, 'Turn the front of the tire out 2.2 mm');
  await expectAccessible(page);
});

test('Results offers the rim check only soon after the lap', async () => {
  const page = await openResults({});
  await see(page, 'Rim runout (wobble) has not been removed');
  await tap(page, 'Check the rims');
  await page.waitForURL('**/vehicle/vehicle-1/lap?rimCheckOf=alignment-1');

  const later = await openResults({ startedAt: subHours(new Date(), 3).toISOString() });
  await see(later, 'A rim check must follow');
  expect(await shown(later, 'Check the rims').count()).toBe(0);
});

test('Results removes and shows each rim’s runout', async () => {
  const rimCheck = sampleMeasurement({ ...TOE, FL: 0.21, RL: -0.1 }, { FL: -1.52, RR: -1.2 });
  const page = await openResults({ measurement: pothole(), rimCheck });
  await see(page, 'Rim runout has been removed');
  expect(await spoken(page, 'Rear left toe')).toContain('+0.05°');
  expect(await spoken(page, 'Front left toe')).toMatch(/\+0\.23° Toe-in ±0\.08°.*Medium confidence/);
  await see(page, 'Toe 0.02° (pair) · camber 0.10°');
  await see(page, 'Toe 0.15° · camber 0.00°');
  expect(await shown(page, 'More runout than makers allow').count()).toBe(1);
  await expectAccessible(page);
});

test('Results does not combine a rim check that no rim explains', async () => {
  const page = await openResults({
    measurement: sampleMeasurement(),
    rimCheck: sampleMeasurement({ RR: 0.9 }),
  });
  await see(page, /has not been removed.*differ at the rear right wheel/);
  expect(await spoken(page, 'Rear right toe')).toMatch(/\+0\.05°.*Low confidence/);
});

test.each(['', '/report', '/notes'])(
  'A failed lap shows its reasons and no angle at its address%s',
  async (path) => {
    const storage = seed({ alignments: [{ state: 'failed', reasons: ['The steering wheel moved.'] }] });
    const page = await openApp(`/alignment/alignment-1${path}`, { storage });
    await see(page, 'Lap inconsistent — no results');
    await see(page, 'The steering wheel moved.');
    expect(await page.getByRole('main').innerText()).not.toMatch(/\d|°/);
    await expectAccessible(page);
    await screenshot(page, 'results failed');
    await tap(page, 'Re-measure');
    await page.waitForURL('**/vehicle/vehicle-1/lap');
  },
);

test('Notes and a label are saved, asked about before they are lost, and never cut', async () => {
  const page = await openResults({}, { plan: 'mech_pro' });
  await tap(page, /^Notes|Notes.*Add notes/);
  await field(page, 'Notes').fill('x'.repeat(601));
  await tap(page, 'Save');
  await see(page, 'Use at most 600 characters.');

  await field(page, 'Notes').fill('Replaced the left tie rod end.');
  await tap(page, 'After', 'radio');
  await expectAccessible(page);
  await screenshot(page, 'notes');
  await tap(page, 'Cancel');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await page.getByRole('button', { name: /Replaced the left tie rod end\..*After/ }).waitFor();
  await page.reload();
  await see(page, 'Replaced the left tie rod end.');
});

test('Notes need a Mechanic plan, and stay readable when the yearly one has ended', async () => {
  const alignments = [{ notes: 'Worn bushing.' }];
  const free = await openApp('/alignment/alignment-1/notes', { storage: seed({ alignments }) });
  await see(free, 'See plans');

  const entitlement = { expiresAt: subHours(new Date(), 48).toISOString() };
  const ended = await openApp('/alignment/alignment-1/notes', {
    storage: seed({ alignments, plan: 'mech_yearly', entitlement }),
  });
  await see(ended, 'Worn bushing.');
  expect(await ended.getByRole('textbox').count()).toBe(0);
});
