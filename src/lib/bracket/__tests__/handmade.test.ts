import { expect, test } from 'vitest';

import { LIP_DIAMETER_MM, RIM_SIZES } from '../dimensions';
import { BOARD_MM, dowelHoles, DOWEL_MM, FENCE_MM, requirements } from '../handmade';
import { formatBothUnits } from '../words';

test.each(RIM_SIZES)('the prongs drilled for %i in lie on the crown of that lip', (rim) => {
  const [, [, rise], [halfSpan]] = dowelHoles(rim).map(({ atMm }) => atMm);
  const crownRadius = LIP_DIAMETER_MM[rim] / 2 - 4;
  const missMm = Math.hypot(halfSpan, crownRadius - rise) - crownRadius;
  expect(Math.abs(missMm)).toBeLessThan(0.25);
});

test.each(RIM_SIZES)('for %i in, every hole has wood round it and is clear of the fence', (rim) => {
  const holes = dowelHoles(rim).map(({ atMm }) => atMm);
  holes.forEach(([x, y], index) => {
    const toEdge = Math.min(
      BOARD_MM.width / 2 - Math.abs(x),
      y - BOARD_MM.bottomY,
      BOARD_MM.bottomY + BOARD_MM.height - y,
    );
    expect(toEdge - DOWEL_MM / 2).toBeGreaterThanOrEqual(8);
    for (const [otherX, otherY] of holes.slice(index + 1)) {
      expect(Math.hypot(x - otherX, y - otherY) - DOWEL_MM).toBeGreaterThanOrEqual(5);
    }
    const besideFence = Math.abs(x - FENCE_MM.rightX + FENCE_MM.width / 2) > (FENCE_MM.width + DOWEL_MM) / 2;
    expect(besideFence || y > FENCE_MM.bottomY + FENCE_MM.length + DOWEL_MM).toBe(true);
  });
});

test('a larger rim has less rise, and its requirement says what that costs', () => {
  const rise = (rim: 13 | 22) => requirements(rim).find(({ name }) => name.startsWith('Rise'))!;
  expect(rise(13)).toMatchObject({ sizeMm: 70, effect: expect.stringContaining('0.06° of camber') });
  expect(rise(22)).toMatchObject({ sizeMm: 35.5, effect: expect.stringContaining('0.11° of camber') });
});

test('sizes are given in inches too, and a small one does not round to nothing', () => {
  expect(formatBothUnits(280)).toBe('280\u00a0mm (11.02\u00a0in)');
  expect(formatBothUnits(0.05)).toBe('0.05\u00a0mm (0.002\u00a0in)');
});
