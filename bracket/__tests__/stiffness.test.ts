import { describe, expect, test } from 'vitest';

import { BODY, PRONG_MARKS, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { body } from '../parts/body';
import { boltedBody } from '../parts/joint';
import { stiffnessOf } from '../stiffness';

const whole = stiffnessOf([body()]);
const bolted = stiffnessOf(Object.values(boltedBody()));

describe.each([
  { name: 'whole', stiffness: whole, camberDeg: 0.021, toeDeg: 0.005 },
  { name: 'bolted', stiffness: bolted, camberDeg: 0.025, toeDeg: 0.01 },
])('the $name body', ({ stiffness, camberDeg, toeDeg }) => {
  test.each(PRONG_MARKS)(`at mark %s moves camber by under ${camberDeg}° under 20 N`, (mark) => {
    expect(stiffness.evenPush(20, riseAtMarkMm(mark)).camberDeg).toBeLessThan(camberDeg);
  });

  test(`moves toe by under ${toeDeg}° when 20 N is split 3 to 1 between the hands`, () => {
    expect(stiffness.unevenPushToeDeg(10)).toBeLessThan(toeDeg);
  });
});

test('the laps count against the bolted body', () => {
  expect(bolted.unevenPushToeDeg(10)).toBeGreaterThan(1.1 * whole.unevenPushToeDeg(10));
});

test.each(PRONG_MARKS)('at mark %s the thumbs put at least 15% of their push on each prong', (mark) => {
  const centreShare = BODY.thumbMm[1] / riseAtMarkMm(mark);
  expect(Math.min(centreShare, (1 - centreShare) / 2)).toBeGreaterThan(0.15);
});

test('a hand calculation, for a bent beam of one section, agrees within a fifth', () => {
  const [width, depth, wall, skin] = [28, 34.8, 0.94, 1.2];
  const bending = (2100 * (width * depth ** 3 - (width - 2 * wall) * (depth - 2 * skin) ** 3)) / 12;
  const torsion = (760 * 2 * (27 * 33.6) ** 2) / (27 / skin + 33.6 / wall);
  // 5 N at the thumb, 23 mm from the tip along a leg 74 mm long that joins a level one 72 mm long, 28 mm up.
  const tipN = (5 * 119) / 140;
  const legMoments = [0, 23 * tipN, 74 * tipN - 51 * 5];
  const products = (length: number, [m0, m1]: number[], [u0, u1]: number[]) =>
    (length * (m0 * (2 * u0 + u1) + m1 * (u0 + 2 * u1))) / 6;
  const bentMm =
    (products(23, legMoments, [0, 23]) +
      products(51, legMoments.slice(1), [23, 74]) +
      products(72, [68 * tipN - 47 * 5, 0], [68, 140])) /
    bending;
  const twistedMm = (72 * (28 * tipN - 17 * 5) * 28) / torsion;
  const prongMm = (tipN * 30) / (2100 * 33);
  const toeDeg = ((bentMm + twistedMm + prongMm) / 140) * (180 / Math.PI);
  expect(Math.abs(whole.unevenPushToeDeg(10) / toeDeg - 1)).toBeLessThan(0.2);
});
