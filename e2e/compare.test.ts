import { subHours } from 'date-fns';
import { expect, test } from 'vitest';

import { sampleMeasurement } from '@/state/dev/sample-data';

import { expectAccessible } from './support/access';
import { screenshot, see, tap } from './support/actions';
import { openApp } from './support/browser';
import { seed } from './support/seed';

const hoursAgo = (hours) => subHours(new Date(), hours).toISOString();

const alignments = [
  {
    startedAt: hoursAgo(5),
    label: 'before',
    measurement: sampleMeasurement({ FL: 0.25, FR: -0.1, RL: 0.2 }, { FL: -1.9 }),
  },
  { startedAt: hoursAgo(4), state: 'failed', reasons: ['The steering wheel moved.'] },
  { startedAt: hoursAgo(3), label: 'after', measurement: sampleMeasurement({ RR: 0.16 }) },
  { startedAt: hoursAgo(2), vehicleId: 'vehicle-2' },
  { startedAt: hoursAgo(1), measurement: sampleMeasurement({ FL: 0.1 }) },
];

const openCompare = (options = {}, vehicleId = 'vehicle-1') =>
  openApp(`/vehicle/${vehicleId}/compare`, {
    storage: seed({ plan: 'mech_pro', vehicles: [{}, {}], alignments, ...options }),
  });

async function deltas(page) {
  const rows = page.getByRole('group', { name: /: change / });
  await rows.first().waitFor();
  const texts = await rows.allInnerTexts();
  return Object.fromEntries(texts.map((text) => text.split('\n').slice(0, 2)));
}

test('Acceptance 11: choosing the laps labeled before and after shows a delta for each value', async () => {
  const page = await openCompare();
  await tap(page, /After: /);
  await tap(page, /[AP]M High confidence/);
  expect((await deltas(page))['Front left toe']).toBe('−0.15°');

  await tap(page, /Before: /);
  await tap(page, /[AP]M Before/);
  await tap(page, /After: /);
  await tap(page, /[AP]M After/);
  expect(await deltas(page)).toEqual({
    'Front total toe': '−0.05°',
    'Front left toe': '−0.20°',
    'Front right toe': '+0.15°',
    'Rear total toe': '−0.04°',
    'Rear left toe': '−0.15°',
    'Rear right toe': '+0.11°',
    'Front left camber': '+1.20°',
    'Front right camber': '0.00°',
    'Rear left camber': '0.00°',
    'Rear right camber': '0.00°',
    'Thrust angle': '−0.14°',
    'Steer-ahead': '−0.04°',
  });
  expect(await page.getByRole('img', { name: /Bar chart/ }).count()).toBe(2);
  await expectAccessible(page);
  await screenshot(page, 'compare');
});

test('Compare starts from the labels, offers only this vehicle’s complete laps, and swaps a lap chosen twice', async () => {
  const page = await openCompare();
  expect((await deltas(page))['Front left toe']).toBe('−0.20°');

  await tap(page, /Before: /);
  await see(page, 'The before lap');
  await tap(page, 'Back');
  await tap(page, /Before: /);
  await expect.poll(() => page.getByRole('button', { name: /confidence/ }).count()).toBe(3);
  await tap(page, /[AP]M After/);
  expect((await deltas(page))['Front left toe']).toBe('+0.20°');
  await see(page, 'The before lap was measured later than the after lap.');
});

test('Compare says what it needs: a Mechanic plan and two laps', async () => {
  await see(await openCompare({ plan: 'garage' }), 'See plans');
  await see(await openCompare({}, 'vehicle-2'), 'Two laps needed');
});
