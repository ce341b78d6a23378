import { BODY_FACE_Z_MM, CRADLE, PHONE_BACK_Z_MM, type PointMm } from '@/lib/bracket/dimensions';

import { alongY, alongZ, around, box, disc, type Solid } from '../kernel';
import { leaningStop } from './clamp';

export const GUARD_TOP_Z_MM = BODY_FACE_Z_MM + CRADLE.guardHeightMm;
/** Posts start under the face, so that they fuse with it. */
export const ROOT_Z_MM = BODY_FACE_Z_MM - 1;

const SIDE_STOP_MM = 10;

export const pad = (atMm: PointMm): Solid => alongZ(disc(7, atMm), [ROOT_Z_MM, PHONE_BACK_Z_MM]);

export const sideStop = (yMm: number): Solid =>
  alongY(leaningStop(SIDE_STOP_MM).mirror([1, 0]), around(yMm, SIDE_STOP_MM)).translate(CRADLE.leftXMm, 0, 0);

/** Narrow, so that it sits under the charging port of every phone in the range and leaves the speakers free. */
export const bottomStop = (): Solid =>
  box(around(-0.2, 5), [CRADLE.bottomYMm - 9, CRADLE.bottomYMm], [ROOT_Z_MM, GUARD_TOP_Z_MM]);
