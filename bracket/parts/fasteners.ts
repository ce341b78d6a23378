import { BOLT_HOLE_MM } from '@/lib/bracket/dimensions';

import { alongZ, disc, polygon, type Shape, type Solid } from '../kernel';

/** ISO 4017 bolts and ISO 4032 nuts. */
export const M5_MM = { shank: 5, acrossFlats: 8, headHeight: 3.5, nutHeight: 4.7 } as const;

/** Added to every hole and slot, since they print undersize. */
export const FIT_MM = 0.4;

/** Plastic under a prong's bolt head or nut. This thin, it prints solid, so tightening squeezes no infill. */
export const SEAT_MM = 2.4;

export const HEX_SLOT_MM = M5_MM.acrossFlats + FIT_MM;
export const NUT_SLOT_MM = M5_MM.nutHeight + FIT_MM;

/** A hexagon with two corners on the Y axis. */
export const hexagon = (acrossFlats: number): Shape =>
  disc(acrossFlats / Math.cos(Math.PI / 6), [0, 0], 6).rotate(90);

/** The way in for a nut that slides down Y to the origin, and cannot turn there. */
export const nutSlot = (length: number): Shape =>
  hexagon(HEX_SLOT_MM).add(hexagon(HEX_SLOT_MM).translate(0, length)).hull();

/** A bolt hole with a pointed roof, for printing on its side. */
export function teardrop(): Shape {
  const peak = polygon([
    [-1, 0],
    [1, 0],
    [0, BOLT_HOLE_MM * 0.85],
  ]);
  return disc(BOLT_HOLE_MM).add(peak).hull();
}

/** Its head stands on Z = 0 and its shank hangs below. */
export function bolt(lengthMm: number): Solid {
  return alongZ(hexagon(M5_MM.acrossFlats), [0, M5_MM.headHeight]).add(
    alongZ(disc(M5_MM.shank), [-lengthMm, 1]),
  );
}

export function nut(): Solid {
  return alongZ(hexagon(M5_MM.acrossFlats).subtract(disc(M5_MM.shank + 0.1)), [0, M5_MM.nutHeight]);
}
