import { type PointMm, WEDGE } from '@/lib/bracket/dimensions';
import { type PartId, type PlateFile, PLATES } from '@/lib/bracket/parts';

import type { PlateItem } from './formats/three-mf';
import type { Solid } from './kernel';
import { body } from './parts/body';
import { jaw, knob } from './parts/clamp';
import { boltedBody } from './parts/joint';
import { prong } from './parts/prong';
import { testPiece } from './parts/test-piece';
import { wedge } from './parts/wedge';

/** Centred over the origin, on Z = 0, and free of slivers that would not survive an STL's 32-bit numbers. */
function onBed(solid: Solid): Solid {
  const { min, max } = solid.boundingBox();
  return solid
    .translate(-(min[0] + max[0]) / 2, -(min[1] + max[1]) / 2, -min[2])
    .asOriginal()
    .simplify(0.002);
}

const [whole, bolted] = [body(), boltedBody()];

/** Each part as it lies in the printer. */
export const PRINTED: Record<PartId, Solid> = {
  'body-220x220': onBed(whole.rotate(0, 0, 46.45)),
  'body-250x210': onBed(whole.rotate(0, 0, 40)),
  hub: onBed(bolted.hub),
  'left-arm': onBed(bolted['left-arm']),
  'right-arm': onBed(bolted['right-arm']),
  prong: onBed(prong()),
  jaw: onBed(jaw()),
  knob: onBed(knob()),
  wedge: onBed(wedge().rotate(WEDGE.angleDeg, 0, 0)),
  'test-piece': onBed(testPiece()),
};

/** The four kinds of small part in two rows, from the middle of the first prong. */
function smallParts(x: number, y: number): Record<'prong' | 'jaw' | 'knob' | 'wedge', PointMm[]> {
  return {
    prong: [0, 28, 56].map((along) => [x + along, y]),
    knob: [[x, y + 28]],
    wedge: [[x + 27, y + 28]],
    jaw: [[x + 56, y + 28]],
  };
}

/** From the bed's front left corner. */
const PLACES_MM: { [Plate in PlateFile]: Record<(typeof PLATES)[Plate][number], PointMm[]> } = {
  'bracket-220x220.3mf': { 'body-220x220': [[110, 110]], ...smallParts(140, 20) },
  'bracket-250x210.3mf': { 'body-250x210': [[125, 105]], ...smallParts(174, 17) },
  'bracket-180-hub.3mf': { hub: [[90, 90]] },
  'bracket-180-arms.3mf': { 'left-arm': [[90, 146]], 'right-arm': [[90, 88]], ...smallParts(62, 20) },
  'cradle-test.3mf': { 'test-piece': [[90, 105]], jaw: [[105, 75]] },
};

export const plateItems = (plate: PlateFile): PlateItem[] =>
  Object.entries(PLACES_MM[plate]).map(([id, placesMm]) => ({ id, solid: PRINTED[id as PartId], placesMm }));

export const plateSolids = (plate: PlateFile): Solid[] =>
  plateItems(plate).flatMap(({ solid, placesMm }) => placesMm.map(([x, y]) => solid.translate(x, y, 0)));
