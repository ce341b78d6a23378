import { CRADLE, PRONG, prongTipsMm, WEDGE } from '@/lib/bracket/dimensions';
import { BOLT_LENGTH_MM } from '@/lib/bracket/parts';

import { Solid } from './kernel';
import type { PhoneSize } from './models/phone';
import { body, BOLT_SEAT_Z_MM } from './parts/body';
import { CLAMP_AXIS_Z_MM, CLAMP_NUT_X_MM, jaw, JAW_THICKNESS_MM, jawXMm, knob, KNOB_MM } from './parts/clamp';
import { bolt, M5_MM, nut, NUT_SLOT_MM, SEAT_MM } from './parts/fasteners';
import { boltedBody, JOINT_MM } from './parts/joint';
import { prong } from './parts/prong';
import { wedge } from './parts/wedge';

const BODY_SOLID = body();
const PRONG_TIP_DOWN = prong().rotate(180, 0, 0).translate(0, 0, PRONG.standOffMm);

export interface Assembly {
  body: Solid;
  /** Left, centre and right, as are their bolts and nuts. */
  prongs: Solid[];
  prongBolts: Solid[];
  prongNuts: Solid[];
  jaw: Solid;
  knob: Solid;
  clampBolt: Solid;
  knobNut: Solid;
  wallNut: Solid;
}

/** Every piece in the bracket's frame, with the centre prong at this rise and the jaw shut on this phone. */
export function assemble(riseMm: number, { widthMm, thicknessMm }: PhoneSize): Assembly {
  const atTips = (solid: Solid, z: number): Solid[] =>
    prongTipsMm(riseMm).map(([x, y]) => solid.translate(x, y, z));
  const onClampAxis = (solid: Solid, x: number): Solid =>
    solid.rotate(90, 0, 90).translate(x, CRADLE.jawYMm, CLAMP_AXIS_Z_MM);
  const jawX = jawXMm(widthMm, thicknessMm);
  const headX = jawX + JAW_THICKNESS_MM + BOLT_LENGTH_MM.clamp;
  return {
    body: BODY_SOLID,
    prongs: atTips(PRONG_TIP_DOWN, 0),
    prongBolts: atTips(bolt(BOLT_LENGTH_MM.prong), BOLT_SEAT_Z_MM),
    prongNuts: atTips(nut(), PRONG.standOffMm - SEAT_MM - M5_MM.nutHeight),
    jaw: jaw().translate(jawX, CRADLE.jawYMm, 0),
    knob: onClampAxis(knob(), headX - KNOB_MM.floor),
    clampBolt: onClampAxis(bolt(BOLT_LENGTH_MM.clamp), headX),
    knobNut: onClampAxis(nut(), headX - KNOB_MM.floor - M5_MM.nutHeight),
    wallNut: onClampAxis(nut(), CLAMP_NUT_X_MM + NUT_SLOT_MM - M5_MM.nutHeight),
  };
}

/** The small bed's body: its three pieces, and the bolts and nuts that join them. */
export function assembleBoltedBody(): Record<'pieces' | 'bolts' | 'nuts', Solid[]> {
  const { boltXs, boltZ, headY, nutY } = JOINT_MM;
  const atJoints = (solid: Solid, y: number): Solid[] =>
    boltXs.flatMap((x) => [-x, x]).map((x) => solid.rotate(-90, 0, 0).translate(x, y, boltZ));
  return {
    pieces: Object.values(boltedBody()),
    bolts: atJoints(bolt(BOLT_LENGTH_MM.joint), headY),
    nuts: atJoints(nut(), nutY - M5_MM.nutHeight),
  };
}

export const piecesOf = (assembly: Assembly): Solid[] => Object.values(assembly).flat();

export const asOneSolid = (assembly: Assembly): Solid => Solid.union(piecesOf(assembly));

/** On the centre prong, thick end away from the outer prongs, so that its sole lies on the wall. */
export const fittedWedge = (riseMm: number): Solid => wedge().translate(0, riseMm, -WEDGE.liftMm);
