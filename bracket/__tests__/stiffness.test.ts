import { expect, test } from 'vitest';

import { BODY, PRONG, PRONG_MARKS, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { evenPush, unevenPushToeDeg } from '../stiffness';

test.each(PRONG_MARKS)('at mark %s a 20 N push moves camber by under 0.025°', (mark) => {
  expect(evenPush(20, riseAtMarkMm(mark)).camberDeg).toBeLessThan(0.025);
});

test.each(PRONG_MARKS)('at mark %s the thumbs put at least 15% of their push on each prong', (mark) => {
  const centreShare = BODY.thumbMm[1] / riseAtMarkMm(mark);
  expect(Math.min(centreShare, (1 - centreShare) / 2)).toBeGreaterThan(0.15);
});

test('20 N split 3 to 1 between the hands moves toe by under 0.01°, as a plain beam says it should', () => {
  const half = PRONG.spanMm / 2;
  const [a, b] = [BODY.thumbMm[0], half - BODY.thumbMm[0]];
  // The end slope of a simply supported beam of one section, with 5 N at a point.
  const slopeDeg = (widthMm: number) => {
    const secondMoment = (widthMm * 24 ** 3 - (widthMm - 2.4) * 21.6 ** 3) / 12;
    return ((5 * a * b * (half + b)) / (6 * half * 2100 * secondMoment)) * (180 / Math.PI);
  };
  expect(unevenPushToeDeg(10)).toBeGreaterThan(slopeDeg(78));
  expect(unevenPushToeDeg(10)).toBeLessThan(slopeDeg(20));
  expect(unevenPushToeDeg(10)).toBeLessThan(0.01);
});
