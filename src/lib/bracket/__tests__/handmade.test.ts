import { expect, test } from 'vitest';

import { LIP_DIAMETER_MM, RIM_SIZES } from '../dimensions';
import { BLOCK, BOARD_MM, CLAMP_BOLT, dowelHoles, DOWEL_MM, DOWELS, FENCE, STRIP_MM } from '../handmade';
import { requirements } from '../handmade-requirements';
import { BITS_MM, MAKING_STEPS, TOOLS } from '../handmade-steps';
import { formatBothUnits } from '../words';

test.each(RIM_SIZES)('the prongs drilled for %i in lie on the crown of that lip', (rim) => {
  const [, [, rise], [halfSpan]] = dowelHoles({ front: rim, rear: rim }).map(({ atMm }) => atMm);
  const crownRadius = LIP_DIAMETER_MM[rim] / 2 - 4;
  const missMm = Math.hypot(halfSpan, crownRadius - rise) - crownRadius;
  expect(Math.abs(missMm)).toBeLessThan(0.25);
});

test.each(RIM_SIZES)('for %i in, every hole has wood round it and is clear of the fence and block', (rim) => {
  const holes = dowelHoles({ front: rim, rear: rim }).map(({ atMm }) => atMm);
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
    for (const { leftX, rightX, bottomY, length } of [FENCE, BLOCK]) {
      expect(Math.max(leftX - x, x - rightX, y - bottomY - length)).toBeGreaterThan(DOWEL_MM / 2);
    }
  });
});

test.each([
  [64, 7],
  [88, 14],
])(
  'the clamp closes on a phone %i mm wide and %i mm thick, with thread to spare both ways',
  (widthMm, thicknessMm) => {
    // Both bevels meet the edges of the glass, 6 mm and the phone's thickness above the board.
    const jawBackX =
      FENCE.rightX + widthMm + (2 * (6 + thicknessMm) - STRIP_MM) * Math.tan(Math.PI / 9) + STRIP_MM;
    const wingNutX = jawBackX - CLAMP_BOLT.socketMm + CLAMP_BOLT.lengthMm - CLAMP_BOLT.wingNutMm;
    expect(wingNutX - BLOCK.rightX, 'to tighten').toBeGreaterThan(2);
    expect(BLOCK.leftX - 1.5 - jawBackX, 'to loosen').toBeGreaterThan(1);
    expect(STRIP_MM, 'the bevels reach over the glass').toBeGreaterThan(6 + thicknessMm + 2);
    expect(DOWELS.C.proudMm, 'face down, only the posts touch').toBeGreaterThan(
      Math.max(STRIP_MM, CLAMP_BOLT.axisMm + 12) + 2,
    );
  },
);

test('the block’s screws miss its tee nut', () => {
  for (const [, y] of BLOCK.screws)
    expect(Math.abs(y - BLOCK.bottomY - BLOCK.length / 2)).toBeGreaterThan(12);
});

test('the steps mark before they drill, glue before they varnish, and use every bit that is listed', () => {
  const stepOf = (words: RegExp) =>
    MAKING_STEPS.findIndex(({ title, text }) => words.test(`${title}. ${text}`));
  const order = [
    /lip’s outer edge/,
    /screw holes, the corners of the fence/,
    /Drill the board/,
    /Glue, and screw/,
    /Varnish/,
  ];
  const steps = order.map(stepOf);
  expect(steps[0]).toBe(0);
  expect(steps).toEqual([...new Set(steps)].sort((a, b) => a - b));
  expect(MAKING_STEPS.findLastIndex(({ title, text }) => /glue/i.test(title + text))).toBeLessThan(
    stepOf(/Varnish/),
  );
  for (const bitMm of Object.values(BITS_MM)) {
    expect(TOOLS).toContain(`${bitMm}`);
    expect(stepOf(new RegExp(` ${bitMm} mm (for|bit|pilot)`))).toBeGreaterThan(0);
  }
});

test('a larger rim has less rise, and its requirement says what that costs', () => {
  const rise = (rim: 13 | 22) =>
    requirements({ front: rim, rear: rim }).find(({ name }) => name.startsWith('Rise'))!;
  expect(rise(13)).toMatchObject({ sizeMm: 70, effect: expect.stringContaining('0.06° of camber') });
  expect(rise(22)).toMatchObject({ sizeMm: 35.5, effect: expect.stringContaining('0.11° of camber') });
});

test('sizes are given in inches too, and a small one does not round to nothing', () => {
  expect(formatBothUnits(280)).toBe('280\u00a0mm (11.02\u00a0in)');
  expect(formatBothUnits(0.05)).toBe('0.05\u00a0mm (0.002\u00a0in)');
});
