import { expect, it } from 'vitest';
import { trackBias } from '../bias-steps';
import { SensorModel } from '../sensor-model';
import { RAD_PER_DEG } from '../vector';

const [FLAT, UPRIGHT] = [
  [0, 0, 9.81],
  [0, 9.81, 0],
];

/** Each plateau is [start, end, rate in °/s, gravity]. Ticks are 25 ms long. */
function track(...rows) {
  const plateaus = rows.map(([fromS, toS, degPerS, accel]) => ({
    from: fromS * 40,
    to: toS * 40,
    middleS: (fromS + toS) / 2,
    weightS: toS - fromS,
    rate: [degPerS * RAD_PER_DEG, 0, 0],
    accel,
    handVariance: 0,
    tilting: false,
  }));
  const { steps, turning } = trackBias(plateaus, new SensorModel(), 0.005 * RAD_PER_DEG, 0.04 * RAD_PER_DEG);
  return {
    steps: steps.flatMap((step, i) => (step ? [i] : [])),
    turning: plateaus.flatMap((plateau, i) => (turning.has(plateau) ? [i] : [])),
  };
}

it('takes a change that lasts for a step', () => {
  expect(track([0, 3, 0, FLAT], [3, 3.5, 0.11, FLAT], [6, 9, 0.11, UPRIGHT])).toEqual({
    steps: [1],
    turning: [],
  });
});

it('takes a change that is gone by the next rest for creep, even when that rest is in another pose', () => {
  expect(track([0, 3, 0, FLAT], [3, 3.5, 0.11, FLAT], [6, 9, 0, UPRIGHT])).toEqual({
    steps: [],
    turning: [1],
  });
});

it('learns no bias from a hand that nearly stopped', () => {
  const found = track([0, 3, 0, FLAT], [5, 5.5, 0.2, UPRIGHT], [5.5, 6, 0.1, UPRIGHT], [9, 12, 0, FLAT]);
  expect(found).toEqual({ steps: [], turning: [1, 2] });
});
