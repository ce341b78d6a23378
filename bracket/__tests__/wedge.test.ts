import { describe, expect, test } from 'vitest';

import { PRONG_MARKS, riseAtMarkMm, USUAL_MARK, wedgeTiltDeg } from '@/lib/bracket/dimensions';
import { PETG } from '@/lib/bracket/print-settings';
import sliced from '@/lib/bracket/sliced.json';

import { asOneSolid, assemble, fittedWedge } from '../assembly';
import { Solid } from '../kernel';
import { USUAL_PHONE } from '../models/phone';

/** Tips the bracket about X until the outer prongs and the wedge reach the same wall. */
function tiltOnWallDeg(outerProngs: Solid, wedge: Solid) {
  let [low, high] = [0, 30];
  while (high - low > 0.001) {
    const tilt = (low + high) / 2;
    if (lowest(wedge, tilt) < lowest(outerProngs, tilt)) low = tilt;
    else high = tilt;
  }
  return low;
}

const lowest = (solid: Solid, tiltDeg: number) => solid.rotate(tiltDeg, 0, 0).boundingBox().min[2];

describe.each(PRONG_MARKS)('at mark %s', (mark) => {
  const riseMm = riseAtMarkMm(mark);
  const bracket = assemble(riseMm, USUAL_PHONE);
  const outer = Solid.union([bracket.prongs[0], bracket.prongs[2]]);

  test('the wedge tilts the bracket by the angle that the simulator uses, and the body stays off the wall', () => {
    const tiltDeg = tiltOnWallDeg(outer, fittedWedge(riseMm));
    expect(Math.abs(tiltDeg - wedgeTiltDeg(riseMm))).toBeLessThan(0.01);
    expect(lowest(bracket.body, tiltDeg) - lowest(outer, tiltDeg)).toBeGreaterThan(15);
  });

  test('put on the wrong way round, it still tilts within the 4° to 25° that calibration takes', () => {
    const tiltDeg = tiltOnWallDeg(outer, fittedWedge(0).rotate(0, 0, 180).translate(0, riseMm, 0));
    expect(tiltDeg).toBeGreaterThan(4);
    expect(tiltDeg).toBeLessThan(25);
  });
});

test('four fingers grip the tip with over twenty times the wedge’s weight', () => {
  const riseMm = riseAtMarkMm(USUAL_MARK);
  const wedge = fittedWedge(riseMm);
  const grips = wedge.intersect(asOneSolid(assemble(riseMm, USUAL_PHONE))).decompose();
  const pressed = grips.filter((grip) => grip.volume() > 0.1);
  expect(pressed).toHaveLength(4);

  // Each finger as a flat cantilever 4 mm wide, 1.8 mm thick and 12 mm long, with friction 0.2.
  const { min, max } = pressed[0].boundingBox();
  const bendMm = pressed[0].volume() / (max[2] - min[2]) / 4.7;
  const stiffnessNPerMm = (PETG.modulusMpa * 4 * 1.8 ** 3) / (4 * 12 ** 3);
  expect(4 * 0.2 * stiffnessNPerMm * bendMm).toBeGreaterThan(20 * sliced.gramsEach.wedge * 0.00981);
});
