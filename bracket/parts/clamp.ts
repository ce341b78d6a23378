import {
  BODY_FACE_Z_MM,
  BOLT_HOLE_MM,
  CRADLE,
  LEAN,
  PHONE_BACK_Z_MM,
  PHONE_RANGE,
} from '@/lib/bracket/dimensions';

import { alongX, alongY, alongZ, around, box, disc, fluted, polygon, type Shape, Solid } from '../kernel';
import { FIT_MM, HEX_SLOT_MM, hexagon, NUT_SLOT_MM, nutSlot, teardrop } from './fasteners';

const STOP_TOP_Z_MM = PHONE_BACK_Z_MM + PHONE_RANGE.thicknessMm[1] + 1.2;

export const JAW_THICKNESS_MM = 8;
const JAW_WIDTH_MM = 13;
/** It runs on under the phone, so that the jaw cannot tip in its rails. */
const TONGUE_MM = { reach: 14, height: 4.4, flare: 3.5 } as const;

export const KNOB_MM = { diameter: 18, height: 8, floor: 2 } as const;

/** The leaning stops meet the phone's front edge, so a thicker phone lies further right. */
export const phoneLeftXMm = (thicknessMm: number): number => CRADLE.leftXMm + thicknessMm * LEAN;

/** Where the foot of the jaw's face is when it grips a phone. */
export function jawXMm(widthMm: number, thicknessMm: number): number {
  return phoneLeftXMm(thicknessMm) + widthMm + thicknessMm * LEAN;
}

const OPEN_JAW_X_MM = jawXMm(PHONE_RANGE.widthMm[1], PHONE_RANGE.thicknessMm[1]) + 0.5;
const SHUT_JAW_X_MM = jawXMm(PHONE_RANGE.widthMm[0], PHONE_RANGE.thicknessMm[0]);

const WALL_X_MM = OPEN_JAW_X_MM + JAW_THICKNESS_MM;
const WALL_MM = { thickness: 10, width: 17, nutInset: 1.4 } as const;
const TRACK_MM = { width: 26, floor: 1.5, corbel: 11 } as const;

export const CLAMP_AXIS_Z_MM = BODY_FACE_Z_MM + 11.5;
export const CLAMP_NUT_X_MM = WALL_X_MM + WALL_MM.nutInset;

/** A stop in the XZ plane whose face, at X = 0, leans over a phone on its left. */
export function leaningStop(thicknessMm: number): Shape {
  return polygon([
    [0, BODY_FACE_Z_MM],
    [thicknessMm, BODY_FACE_Z_MM],
    [thicknessMm, STOP_TOP_Z_MM],
    [-(STOP_TOP_Z_MM - PHONE_BACK_Z_MM) * LEAN, STOP_TOP_Z_MM],
    [0, PHONE_BACK_Z_MM],
  ]);
}

function dovetail(): Shape {
  const neck = JAW_WIDTH_MM / 2;
  const foot = neck + TONGUE_MM.flare;
  const top = BODY_FACE_Z_MM + TONGUE_MM.height;
  return polygon([
    [-foot, BODY_FACE_Z_MM],
    [foot, BODY_FACE_Z_MM],
    [neck, top],
    [-neck, top],
  ]);
}

/** A rubber band lies in one of these on the jaw and one on the wall. It opens the jaw and keeps it captive. */
function bandNotch(xMm: number): Solid {
  return box(around(xMm, 2.6), around(0, WALL_MM.width + 2), [STOP_TOP_Z_MM - 3, STOP_TOP_Z_MM + 1]);
}

/** At its height in the bracket, with the foot of its face on the Z axis. */
export function jaw(): Solid {
  const profile = leaningStop(JAW_THICKNESS_MM);
  // A slicer lines this slit with walls, which carry the bolt's push across the hollow jaw to its face.
  const core = profile.offset(-2);
  const slit = alongY(core.add(core.translate(0, 3)), around(0, 0.8));
  return alongY(profile, around(0, JAW_WIDTH_MM))
    .subtract(slit)
    .add(alongX(dovetail(), [-TONGUE_MM.reach, JAW_THICKNESS_MM]))
    .subtract(bandNotch(JAW_THICKNESS_MM - 5));
}

/** The jaw's rails and the wall that holds the clamp's nut: part of the body. */
export function clampTrack(): Solid {
  const railX = SHUT_JAW_X_MM - TONGUE_MM.reach - 1;
  const wallEnd = WALL_X_MM + WALL_MM.thickness;
  // Wider than the crossbar, so it grows out of it at a slope that needs no support.
  const underside = BODY_FACE_Z_MM - TRACK_MM.floor;
  const rails = Solid.hull([
    box([railX, wallEnd], around(0, TRACK_MM.width), [underside, BODY_FACE_Z_MM + TONGUE_MM.height]),
    box([railX, wallEnd], around(0, 10), [underside - TRACK_MM.corbel, underside]),
  ]);
  const channel = dovetail().translate(-FIT_MM, 0).add(dovetail().translate(FIT_MM, 0)).hull();
  const onAxis = (shape: Shape): Shape => shape.translate(0, CLAMP_AXIS_Z_MM);
  const wall = box([WALL_X_MM, wallEnd], around(0, WALL_MM.width), [BODY_FACE_Z_MM - 1, STOP_TOP_Z_MM])
    .subtract(alongX(onAxis(teardrop()), [WALL_X_MM - 1, wallEnd + 1]))
    .subtract(alongX(onAxis(nutSlot(20)), [CLAMP_NUT_X_MM, CLAMP_NUT_X_MM + NUT_SLOT_MM]))
    .subtract(bandNotch(CLAMP_NUT_X_MM + NUT_SLOT_MM / 2));
  return rails
    .subtract(alongX(channel, [railX - 1, WALL_X_MM]))
    .add(wall)
    .translate(0, CRADLE.jawYMm, 0);
}

/** Small on purpose: fingers cannot turn it hard enough to hurt a phone. */
export function knob(): Solid {
  return alongZ(fluted(KNOB_MM.diameter, 8).subtract(disc(BOLT_HOLE_MM)), [0, KNOB_MM.height]).subtract(
    alongZ(hexagon(HEX_SLOT_MM), [KNOB_MM.floor, KNOB_MM.height + 1]),
  );
}
