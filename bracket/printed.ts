import { type PointMm, WEDGE } from '@/lib/bracket/dimensions';
import { PART_IDS, type PartId } from '@/lib/bracket/parts';

import type { Solid } from './kernel';
import { body } from './parts/body';
import { jaw, knob } from './parts/clamp';
import { prong } from './parts/prong';
import { wedge } from './parts/wedge';

/** Centred over the origin, on Z = 0, and free of slivers that would not survive an STL's 32-bit numbers. */
function onBed(solid: Solid): Solid {
  const { min, max } = solid.boundingBox();
  return solid
    .translate(-(min[0] + max[0]) / 2, -(min[1] + max[1]) / 2, -min[2])
    .asOriginal()
    .simplify(0.002);
}

/** Each part as it lies in the printer. */
export const PRINTED: Record<PartId, Solid> = {
  body: onBed(body().rotate(0, 0, 45)),
  prong: onBed(prong()),
  jaw: onBed(jaw()),
  knob: onBed(knob()),
  wedge: onBed(wedge().rotate(WEDGE.angleDeg, 0, 0)),
};

/** From the bed's front left corner. The small parts share the corner that the body leaves free. */
const PLACES_MM: Record<PartId, PointMm[]> = {
  body: [[110, 110]],
  prong: [
    [135, 25],
    [162, 25],
    [189, 25],
  ],
  jaw: [[189, 55]],
  knob: [[162, 52]],
  wedge: [[189, 84]],
};

export const PLATE = PART_IDS.map((id) => ({ id, solid: PRINTED[id], placesMm: PLACES_MM[id] }));

export const plateSolids = (): Solid[] =>
  PLATE.flatMap(({ solid, placesMm }) => placesMm.map(([x, y]) => solid.translate(x, y, 0)));
