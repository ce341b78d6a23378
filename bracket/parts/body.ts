import {
  BODY,
  BODY_FACE_Z_MM,
  BOLT_HOLE_MM,
  CRADLE,
  FRONT_OUTLINE_MM,
  PRONG,
  SCALE_PLATE_MM,
  SLOT_ENDS_MM,
} from '@/lib/bracket/dimensions';

import { alongZ, disc, polygon, rounded, Shape, Solid, type Span, turned, withTwin } from '../kernel';
import { clampTrack } from './clamp';
import { HEX_SLOT_MM, hexagon, SEAT_MM } from './fasteners';
import { rimScale } from './rim-scale';
import { bottomStop, GUARD_TOP_Z_MM, pad, ROOT_Z_MM, sideStop } from './stops';

/** Where the heads of the prongs' bolts bear, at the foot of their wells. */
export const BOLT_SEAT_Z_MM = PRONG.standOffMm + SEAT_MM;

const BACK_Z_MM = PRONG.standOffMm;

/** Holes for the outer prongs and the slot for the centre one. Each holds its bolt's head against turning. */
function boltWays(): Solid {
  const places = (shape: Shape): Shape =>
    Shape.union([
      shape.translate(-PRONG.spanMm / 2, 0),
      shape.translate(PRONG.spanMm / 2, 0),
      Shape.hull(SLOT_ENDS_MM.map((y) => shape.translate(0, y))),
    ]);
  return alongZ(places(disc(BOLT_HOLE_MM)), [0, BODY_FACE_Z_MM]).add(
    alongZ(places(hexagon(HEX_SLOT_MM)), [BOLT_SEAT_Z_MM, BODY_FACE_Z_MM + 1]),
  );
}

function thumbDish(): Solid {
  return turned([
    [0, -2.4],
    [5, -2.4],
    [10, 0],
    [10, 1],
    [0, 1],
  ]).translate(...BODY.thumbMm, BODY_FACE_Z_MM);
}

function guardPost(): Solid {
  return turned([
    [0, ROOT_Z_MM],
    [5.5, ROOT_Z_MM],
    [4, GUARD_TOP_Z_MM],
    [0, GUARD_TOP_Z_MM],
  ]).translate(...BODY.guardMm, 0);
}

function scalePlate(): Solid {
  const { halfWidth, y, thickness } = SCALE_PLATE_MM;
  const plate = Shape.square([2 * halfWidth, y[1] - y[0]]).translate(-halfWidth, y[0]);
  return alongZ(rounded(plate, 4), [BACK_Z_MM, BACK_Z_MM + thickness]);
}

/**
 * Room for the body, lying corner to corner. It bevels the arms' ends where they meet the bed, which leaves space
 * for a slicer's skirt on a 210 × 220 mm bed.
 */
function bedRoom(): Solid {
  const diamond = (reachMm: number, z: Span): Solid => alongZ(disc(2 * reachMm, [0, 0], 4), z);
  return Solid.hull([
    diamond(146, [BACK_Z_MM, BACK_Z_MM + 1]),
    diamond(149, [BACK_Z_MM + 3, GUARD_TOP_Z_MM + 1]),
  ]);
}

/** In the bracket's frame. It prints on its back, so the bed gives the prongs a flat seat. */
export function body(): Solid {
  return Solid.union([
    alongZ(rounded(polygon(FRONT_OUTLINE_MM), 1, 3), [BACK_Z_MM, BODY_FACE_Z_MM]),
    scalePlate(),
    ...CRADLE.padsMm.map(pad),
    ...CRADLE.sideStopYsMm.map(sideStop),
    bottomStop(),
    clampTrack(),
    withTwin(guardPost()),
  ])
    .intersect(bedRoom())
    .subtract(boltWays())
    .subtract(withTwin(thumbDish()))
    .subtract(rimScale());
}
