import { describe, expect, test } from 'vitest';

import { PRONG_MARKS, RIM_SIZES, riseAtMarkMm, type RimInches } from '@/lib/bracket/dimensions';
import { riseAtSettingMm, settingFor } from '@/lib/bracket/grip';
import { HALF_BOARD_OUTLINE_MM, handmadeRiseMm } from '@/lib/bracket/handmade';

import { asOneSolid, assemble, assembleBoltedBody } from '../assembly';
import { alongZ, box, polygon, Solid, withTwin } from '../kernel';
import { phone, USUAL_PHONE } from '../models/phone';
import { SIGHT_LINE, wheel } from '../models/wheel';
import { centroid, LARGEST_PHONE, overlap, TOUCHING, withPhone } from './support';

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

test('the marks are where they are on every bracket already printed', () => {
  expect(PRONG_MARKS.map((mark) => `${mark}: ${riseAtMarkMm(mark).toFixed(1)}`)).toEqual([
    '13: 70.0',
    '14: 61.1',
    '15-16: 53.6',
    '17-18: 45.5',
    '19-20: 40.3',
    '21-22: 36.2',
  ]);
});

/** The top of each wheel, with its hub at the origin. */
const WHEELS = Object.fromEntries(
  RIM_SIZES.map((rim) => {
    const { lip, tire, spokes } = wheel(rim, [0, 0]);
    const top = box([-170, 170], [0, 500], [-5, 50]);
    const edgeMm = lip.boundingBox().max[1];
    return [rim, { edgeMm, crown: lip.slice(-0.002), others: tire.add(spokes).intersect(top) }];
  }),
);

/** As taught: the bracket slides up until the first tip's edge is this far past the lip's. Gives its height. */
function taughtHeightMm(rim: RimInches, prongs: Solid[], overhangMm: number) {
  const edges = prongs.flatMap((prong) => prong.slice(0.01).toPolygons().flat());
  const reachMm = WHEELS[rim].edgeMm + overhangMm;
  return Math.min(...edges.map(([x, y]) => Math.sqrt(reachMm ** 2 - x ** 2) - y));
}

/** What goes wrong when the hand misses the taught grip by this much, in any of eight directions. */
function faults(rim: RimInches, riseMm: number, overhangMm: number, missMm: number) {
  const { prongs } = assemble(riseMm, USUAL_PHONE);
  const { crown, others } = WHEELS[rim];
  const heightMm = taughtHeightMm(rim, prongs, overhangMm);
  const found = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((eighth) => {
    const [x, y] = [Math.cos, Math.sin].map((part) => missMm * part((eighth * Math.PI) / 4));
    return prongs.flatMap((prong, index) => {
      const held = prong.translate(x, heightMm + y, 0);
      const name = ['left', 'centre', 'right'][index];
      if (overlap(held, others) > TOUCHING) return [`${name} tip on the tire or a spoke`];
      return held.slice(0.01).intersect(crown).isEmpty() ? [`${name} tip off the crown`] : [];
    });
  });
  return [...new Set(found)];
}

/** From the left of the centre tip, towards the eye. */
function sightRay(riseMm: number, [x, y, z]: readonly number[]) {
  const start = box([-4.6, -4.1], [-1, 1], [0.5, 1.5]).translate(0, riseMm, 0);
  return start.add(start.translate(150 * x, 150 * y, 150 * z)).hull();
}

describe.each(RIM_SIZES)('on a %i in rim', (rim) => {
  const rims = { front: rim, rear: rim };
  const setting = settingFor(rims)!;
  const riseMm = riseAtSettingMm(setting);
  const heightMm = taughtHeightMm(rim, assemble(riseMm, USUAL_PHONE).prongs, 0);
  const others = WHEELS[rim].others.translate(0, -heightMm, 0);

  test('the taught grip seats all three tips, printed or plywood, when the hand is 1.5 mm out', () => {
    expect(setting).toMatchObject({ offsetMm: 0, overhangMm: 0, mark: expect.stringContaining(`${rim}`) });
    expect(faults(rim, riseMm, 0, 1.5)).toEqual([]);
    expect(faults(rim, handmadeRiseMm(rims), 0, 1.5)).toEqual([]);
  });

  test('the body clears tire and spokes, and the centre tip can be seen past the largest phone', () => {
    const whole = withPhone(riseMm, LARGEST_PHONE).add(Solid.union(assembleBoltedBody().bolts));
    expect(whole.trimByPlane([0, 0, 1], 29.9).minGap(others, 6)).toBeGreaterThan(5);

    const ray = sightRay(riseMm, SIGHT_LINE);
    expect(overlap(ray, whole) + overlap(ray, others)).toBeLessThan(TOUCHING);
  });

  test('the centre tip can be seen over the plywood board, from a little higher', () => {
    const board = withTwin(alongZ(polygon(HALF_BOARD_OUTLINE_MM), [30, 42]));
    const ray = sightRay(handmadeRiseMm(rims), [-1.6, 0.62, 1]);
    expect(overlap(ray, board) + overlap(ray, others)).toBeLessThan(TOUCHING);
  });

  test('the phone clears a fender 60 mm above the lip and 50 mm proud of it', () => {
    const arch = wheel(rim, [0, -heightMm]).lip.hull().slice(-10).offset(60);
    const fender = box([-200, 200], [0, 300], [-50, 50]).subtract(arch.extrude(200).translate(0, 0, -100));
    const { cameraBump } = phone(LARGEST_PHONE);
    expect(withPhone(riseMm, LARGEST_PHONE).add(cameraBump).minGap(fender, 20)).toBeGreaterThan(10);
  });
});

const STAGGERED = RIM_SIZES.flatMap((front) =>
  RIM_SIZES.filter((rear) => rear > front && rear <= front + 2).map((rear) => ({ front, rear })),
).filter(({ front, rear }) => front !== 13 || rear !== 15);

test.each(STAGGERED)(
  '$front and $rear in rims share one setting, as closely held as the app says',
  (rims) => {
    const setting = settingFor(rims)!;
    expect(setting.toleranceMm).toBeGreaterThan(rims.front >= 17 ? 1.4 : 0.75);
    for (const rim of [rims.front, rims.rear]) {
      expect(faults(rim, riseAtSettingMm(setting), setting.overhangMm, setting.toleranceMm - 0.05)).toEqual(
        [],
      );
    }
  },
);

test('13 and 15 in rims are refused, and rightly: no rise seats on both with a hand 0.75 mm out', () => {
  expect(settingFor({ front: 13, rear: 15 })).toBeNull();
  for (const riseMm of [61, 63, 65]) {
    expect([...faults(13, riseMm, 1, 0.75), ...faults(15, riseMm, 1, 0.75)]).not.toEqual([]);
  }
});

test('a wrong hold would be noticed', () => {
  // With the outer tips level with the edge of a 16 in lip, the centre one is 2.2 mm past it.
  expect(faults(16, riseAtMarkMm('15-16'), 2.2, 0)).toEqual(['centre tip on the tire or a spoke']);
  expect(faults(15, riseAtMarkMm('17-18'), 0, 0)).toEqual(['centre tip on the tire or a spoke']);
  expect(faults(16, riseAtMarkMm('17-18'), 0, 0)).toHaveLength(1);
});
