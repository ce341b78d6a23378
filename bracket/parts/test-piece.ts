import { BODY_FACE_Z_MM, CRADLE, PHONE_BACK_Z_MM } from '@/lib/bracket/dimensions';

import { around, box, Solid, type Span } from '../kernel';
import { CLAMP_AXIS_Z_MM, clampTrack } from './clamp';
import { sideStop } from './stops';

const FRAME_MM = { width: 24, stringer: 1.4, floor: 0.6, stop: 5 } as const;

/** The cradle in one line, as little as will grip a phone: a stop and the body's own clamp, joined by two stringers. */
export function testPiece(): Solid {
  const { width, stringer, floor } = FRAME_MM;
  const across = around(CRADLE.jawYMm, width);
  const [leftX, bedZ] = [CRADLE.leftXMm - FRAME_MM.stop, BODY_FACE_Z_MM - floor];
  const track = clampTrack().intersect(box([leftX, 200], across, [bedZ, CLAMP_AXIS_Z_MM + 6]));
  const length: Span = [leftX, track.boundingBox().max[0]];
  // They stand as high as the pads, and take their place.
  const stringers = [-1, 1].map((side) =>
    box(length, around(CRADLE.jawYMm + (side * (width - stringer)) / 2, stringer), [bedZ, PHONE_BACK_Z_MM]),
  );
  const end = box([leftX, CRADLE.leftXMm], across, [bedZ, BODY_FACE_Z_MM + 1.2]);
  return Solid.union([track, end, sideStop(CRADLE.jawYMm).trimByPlane([1, 0, 0], leftX), ...stringers]);
}
