import { describe, expect, test } from 'vitest';

import { type PointMm, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { alongX, polygon, type Solid } from '../kernel';
import { phone } from '../models/phone';
import { LARGEST_PHONE, overlap, TOUCHING, withPhone } from './support';

const RAD = Math.PI / 180;

/**
 * A car's side in section, as [height above the ground, distance outward], and the height of the middle of the face
 * that takes the tips, with its lean (positive when its top is further out).
 */
interface Side {
  section: PointMm[];
  middle: PointMm;
  leanDeg: number;
}

/** A face 96 mm tall whose foot is 110 mm off the ground, under a door that swells out by 25 mm. */
function slanted(leanDeg: number, under: PointMm[] = [[-1, -60]]): Side {
  const [up, out] = [96 * Math.cos(leanDeg * RAD), 96 * Math.sin(leanDeg * RAD)];
  const door: PointMm[] = [
    [110 + up + 30, out],
    [110 + up + 220, out + 25],
    [700, out + 25],
  ];
  const foot = under.map(([below, z]): PointMm => [110 + below, z]);
  return { section: [...foot, [110, 0], [110 + up, out], ...door], middle: [110 + up / 2, out / 2], leanDeg };
}

/** A quarter round that tucks under from an upright door, met 25° down. */
function rounded(radiusMm: number): Side {
  const at = (deg: number): PointMm => [
    110 + radiusMm * (1 - Math.sin(deg * RAD)),
    radiusMm * Math.cos(deg * RAD),
  ];
  const arc = Array.from({ length: 46 }, (_, step) => at(90 - 2 * step));
  return { section: [...arc, [700, radiusMm]], middle: at(25), leanDeg: 25 };
}

const SIDES: Record<string, Side> = {
  'a flat sill': slanted(0),
  'a sill that tucks under by 35°': slanted(35),
  'a sill that flares by 25°': slanted(-25),
  'a rounded sill': rounded(100),
  'a side skirt with a 25 mm blade': slanted(0, [
    [-10, 25],
    [-2, 25],
  ]),
};

const carOf = ({ section }: Side) =>
  alongX(polygon([...section, [700, -200], [section[0][0], -200]]), [-600, 600]);

describe.each(['13', '21-22'] as const)('at mark %s, with the largest phone', (mark) => {
  const riseMm = riseAtMarkMm(mark);
  const whole = withPhone(riseMm, LARGEST_PHONE).add(phone(LARGEST_PHONE).cameraBump);
  const tips = whole.trimByPlane([0, 0, -1], -1);
  const rest = whole.trimByPlane([0, 0, 1], 15);

  /** Leans the bracket as the face does, and pushes it in until something touches. */
  function pressed(side: Side) {
    const car = carOf(side);
    const held = (solid: Solid, outMm: number) =>
      solid
        .translate(0, -riseMm / 2, outMm)
        .rotate(side.leanDeg, 0, 0)
        .translate(0, ...side.middle);
    let [inside, clear] = [-20, 60];
    while (clear - inside > 0.01) {
      const outMm = (inside + clear) / 2;
      if (overlap(held(whole, outMm), car) > TOUCHING) inside = outMm;
      else clear = outMm;
    }
    return {
      tipGapsMm: held(tips, clear)
        .decompose()
        .map((tip) => tip.minGap(car, 50)),
      restGapMm: held(rest, clear).minGap(car, 10),
      groundGapMm: held(whole, clear).boundingBox().min[1],
    };
  }

  test.each(Object.keys(SIDES))('all three tips, and nothing else, reach %s', (name) => {
    const { tipGapsMm, restGapMm, groundGapMm } = pressed(SIDES[name]);
    expect(tipGapsMm).toHaveLength(3);
    expect(Math.max(...tipGapsMm)).toBeLessThan(0.1);
    expect(restGapMm).toBeGreaterThan(2);
    expect(groundGapMm).toBeGreaterThan(10);
  });

  test('a running board keeps the tips off, and would be noticed', () => {
    const board = slanted(0, [
      [-10, 60],
      [-2, 60],
    ]);
    expect(Math.min(...pressed(board).tipGapsMm)).toBeGreaterThan(5);
  });
});
