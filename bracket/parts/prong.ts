import { BOLT_HOLE_MM, PRONG } from '@/lib/bracket/dimensions';

import { alongZ, disc, fluted, Solid, turned } from '../kernel';
import { NUT_SLOT_MM, nutSlot, SEAT_MM } from './fasteners';

const GRIP_MM = 11;
const BOLT_HOLE_DEPTH_MM = 16;
const ROOF_RISE_MM = 5.2;
/** Left unfluted: its edge is the pointer for the rim scale. */
const FLANGE_MM = 1.6;

/** The nut slides in from the side. Its roof is pitched, since a flat one with a hole in it would need support. */
function nutPocket(): Solid {
  const eaves = SEAT_MM + NUT_SLOT_MM;
  const length = PRONG.baseDiameterMm;
  const ridge = eaves + ROOF_RISE_MM;
  return Solid.hull([alongZ(nutSlot(length), [SEAT_MM, eaves]), [0, 0, ridge], [0, length, ridge]]);
}

/** A thumb nut with a slim flat tip. It stands on its seat, so the three tips end on the same layer. */
export function prong(): Solid {
  const { standOffMm, baseDiameterMm, tipDiameterMm, tipLengthMm } = PRONG;
  const cone = turned([
    [0, 0],
    [baseDiameterMm / 2, 0],
    [baseDiameterMm / 2, GRIP_MM],
    [tipDiameterMm / 2, standOffMm - tipLengthMm],
    [tipDiameterMm / 2, standOffMm],
    [0, standOffMm],
  ]);
  const flutes = disc(baseDiameterMm + 4).subtract(fluted(baseDiameterMm + 0.2, 8));
  return cone
    .subtract(alongZ(flutes, [FLANGE_MM, standOffMm]))
    .subtract(
      Solid.hull([alongZ(disc(BOLT_HOLE_MM), [-1, BOLT_HOLE_DEPTH_MM]), [0, 0, BOLT_HOLE_DEPTH_MM + 3.4]]),
    )
    .subtract(nutPocket());
}
