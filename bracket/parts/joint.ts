/**
 * The body in three pieces, for a small bed. Each arm laps the hub side by side, so both keep their full depth and
 * print on their backs. Their faces meet in a shallow V, which two bolts draw into one position.
 */
import { ARM_MM, BODY, BODY_FACE_Z_MM, PRONG } from '@/lib/bracket/dimensions';

import { alongX, alongY, box, polygon, type Shape, Solid, withTwin } from '../kernel';
import { body } from './body';
import { HEX_SLOT_MM, hexagon, teardrop } from './fasteners';

const { low, high } = ARM_MM[0];

export const JOINT_MM = {
  lapX: [31, 61],
  boltXs: [38, 54],
  boltZ: PRONG.standOffMm + BODY.thicknessMm / 2,
  /** Where the bolts' heads and their nuts bear. */
  headY: high,
  nutY: low + 3,
  vDepth: 5,
  /** At each end of the lap, so that only the V's faces touch. */
  endGap: 0.3,
} as const;

const FAR_MM = 200;

/** The right arm's share of space, reaching this much further along the arch than the arm does. */
function armSide(gapMm: number): Solid {
  const { lapX, boltZ, vDepth } = JOINT_MM;
  const middle = (low + high) / 2;
  const aboveV = polygon([
    [middle + vDepth / 2, PRONG.standOffMm],
    [middle + vDepth / 2, 0],
    [FAR_MM, 0],
    [FAR_MM, FAR_MM],
    [middle + vDepth / 2, FAR_MM],
    [middle + vDepth / 2, BODY_FACE_Z_MM],
    [middle - vDepth / 2, boltZ],
  ]);
  return Solid.union([
    alongX(aboveV, [lapX[0] - gapMm, lapX[1]]),
    box([lapX[1] - gapMm, FAR_MM], [0, FAR_MM], [0, FAR_MM]),
    // Past the end of the crossbar, the arm drops below the outer prongs' line.
    box([90, FAR_MM], [-FAR_MM, 1], [0, FAR_MM]),
  ]);
}

function boltWays(): Solid {
  const { boltXs, boltZ, nutY } = JOINT_MM;
  const roof = polygon([
    [-1, 0],
    [1, 0],
    [0, HEX_SLOT_MM * 0.9],
  ]);
  const nutPocket: Shape = hexagon(HEX_SLOT_MM).add(roof).hull();
  const way = alongY(teardrop(), [low - 1, high + 1]).add(alongY(nutPocket, [low - 1, nutY]));
  return Solid.union(boltXs.map((x) => way.translate(x, 0, boltZ)));
}

/** In the bracket's frame. */
export function boltedBody(): Record<'hub' | 'left-arm' | 'right-arm', Solid> {
  const drilled = body().subtract(withTwin(boltWays()));
  const arm = drilled.intersect(armSide(0));
  return {
    hub: drilled.subtract(withTwin(armSide(JOINT_MM.endGap))),
    'left-arm': arm.mirror([1, 0, 0]),
    'right-arm': arm,
  };
}
