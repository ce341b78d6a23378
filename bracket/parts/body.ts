import {
  BODY,
  BODY_FACE_Z_MM,
  CRADLE,
  FRONT_OUTLINE_MM,
  PHONE_BACK_Z_MM,
  PRONG,
  PRONG_MARKS,
  riseAtMarkMm,
} from '@/lib/bracket/dimensions';

import { alongY, alongZ, around, box, disc, polygon, rounded, Shape, Solid, turned } from '../kernel';
import { clampTrack, leaningStop } from './clamp';
import { HEX_SLOT_MM, hexagon, HOLE_MM } from './fasteners';
import { rimScale } from './rim-scale';

/** Where the heads of the prongs' bolts bear, well under the phone. */
export const BOLT_SEAT_Z_MM = BODY_FACE_Z_MM - 9;

const BACK_Z_MM = PRONG.standOffMm;
const GUARD_TOP_Z_MM = BODY_FACE_Z_MM + CRADLE.guardHeightMm;
/** Posts start under the face, so that they fuse with it. */
const ROOT_Z_MM = BODY_FACE_Z_MM - 1;
/** Slot to spare at either end, for a rim whose lip is not as estimated. */
const OVERTRAVEL_MM = 2;
const PAD_DIAMETER_MM = 8;

const withTwin = (solid: Solid): Solid => solid.add(solid.mirror([1, 0, 0]));

/** Holes for the outer prongs and the slot for the centre one. Each holds its bolt's head against turning. */
function boltWays(): Solid {
  const rises = PRONG_MARKS.map(riseAtMarkMm);
  const ends = [Math.min(...rises) - OVERTRAVEL_MM, Math.max(...rises) + OVERTRAVEL_MM];
  const places = (shape: Shape): Shape =>
    Shape.union([
      shape.translate(-PRONG.spanMm / 2, 0),
      shape.translate(PRONG.spanMm / 2, 0),
      Shape.hull(ends.map((y) => shape.translate(0, y))),
    ]);
  return alongZ(places(disc(HOLE_MM)), [0, BODY_FACE_Z_MM]).add(
    alongZ(places(hexagon(HEX_SLOT_MM)), [BOLT_SEAT_Z_MM, BODY_FACE_Z_MM + 1]),
  );
}

function thumbDish(): Solid {
  return turned([
    [0, -2.4],
    [6, -2.4],
    [11, 0],
    [11, 1],
    [0, 1],
  ]).translate(...BODY.thumbMm, BODY_FACE_Z_MM);
}

function guardPost(): Solid {
  return turned([
    [0, ROOT_Z_MM],
    [6, ROOT_Z_MM],
    [4, GUARD_TOP_Z_MM],
    [0, GUARD_TOP_Z_MM],
  ]).translate(...BODY.guardMm, 0);
}

function phoneStops(): Solid {
  const pads = CRADLE.padsMm.map((pad) => alongZ(disc(PAD_DIAMETER_MM, pad), [ROOT_Z_MM, PHONE_BACK_Z_MM]));
  const sides = CRADLE.sideStopYsMm.map((y) =>
    alongY(leaningStop(10).mirror([1, 0]), around(y, 10)).translate(CRADLE.leftXMm, 0, 0),
  );
  const bottom = box(
    around(CRADLE.bottomStopXMm, 8),
    [CRADLE.bottomYMm - 8, CRADLE.bottomYMm],
    [ROOT_Z_MM, GUARD_TOP_Z_MM],
  );
  return Solid.union([...pads, ...sides, bottom]);
}

/** In the bracket's frame. It prints on its back, so the bed gives the prongs a flat seat. */
export function body(): Solid {
  const slab = alongZ(rounded(polygon(FRONT_OUTLINE_MM), 6, 14), [BACK_Z_MM, BODY_FACE_Z_MM]);
  return Solid.union([slab, phoneStops(), clampTrack(), withTwin(guardPost())])
    .subtract(boltWays())
    .subtract(withTwin(thumbDish()))
    .subtract(rimScale());
}
