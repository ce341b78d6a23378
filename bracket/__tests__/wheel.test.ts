import { describe, expect, test } from 'vitest';

import { markForRim, PRONG_MARKS, RIM_SIZES, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { asOneSolid, assemble } from '../assembly';
import { Solid } from '../kernel';
import { USUAL_PHONE } from '../models/phone';
import { hubYMm, wheel } from '../models/wheel';
import { centroid, overlap, TOUCHING } from './support';

test.each(PRONG_MARKS)('at mark %s the three tips, and nothing else, lie in one plane', (mark) => {
  const whole = asOneSolid(assemble(riseAtMarkMm(mark), USUAL_PHONE));
  expect(whole.boundingBox().min[2]).toBeCloseTo(0, 6);

  expect(whole.trimByPlane([0, 0, -1], -14).decompose()).toHaveLength(3);
  expect(whole.slice(29.9).area(), 'only prongs within the stand-off').toBeLessThan(3 * Math.PI * 10 ** 2);
  const tips = whole.trimByPlane([0, 0, -1], -0.001).decompose();
  const [left, centre, right] = tips.map(centroid).sort((a, b) => a[0] - b[0]);
  expect(right[0] - left[0]).toBeCloseTo(280, 2);
  expect(centre[1] - left[1]).toBeCloseTo(riseAtMarkMm(mark), 2);
  for (const tip of tips) expect(tip.volume() / 0.001).toBeCloseTo(50, 0);
});

describe.each(RIM_SIZES)('on a %i in rim', (rim) => {
  const riseMm = riseAtMarkMm(markForRim(rim));
  const bracket = assemble(riseMm, USUAL_PHONE);
  const whole = asOneSolid(bracket);

  test.each([-1, 0, 1])(
    'held %i mm off, each tip rests on the lip and nothing touches tire or spokes',
    (offMm) => {
      const { lip, tire, spokes } = wheel(rim, hubYMm(rim, riseMm) + offMm);
      expect(overlap(whole, lip)).toBeLessThan(TOUCHING);
      for (const prong of bracket.prongs) expect(prong.minGap(lip, 1)).toBeLessThan(1e-6);

      const others = Solid.union([tire, spokes]);
      expect(whole.minGap(others, 6)).toBeGreaterThan(0);
      expect(bracket.body.minGap(others, 6)).toBeGreaterThan(5);
    },
  );
});

test('one fixed rise would not do: at the 17-18 mark the smallest and largest wheels are missed', () => {
  const riseMm = riseAtMarkMm('17-18');
  const whole = asOneSolid(assemble(riseMm, USUAL_PHONE));
  for (const rim of [13, 22] as const) {
    expect(overlap(whole, wheel(rim, hubYMm(rim, riseMm)).tire)).toBeGreaterThan(1);
  }
});
