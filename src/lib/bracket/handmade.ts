/** The bracket in plywood and dowel: the printed one's contacts, fixed for one vehicle's rims. */
import {
  BODY,
  CRADLE,
  LEAN,
  PHONE_RANGE,
  type PointMm,
  PRONG,
  prongTipsMm,
  riseForRimMm,
} from './dimensions';
import { riseAtSettingMm, settingFor } from './grip';
import type { Rims } from './rims';

export const BOARD_MM = { width: 310, height: 150, thickness: 12, bottomY: -67 } as const;

const HALF_WIDTH_MM = BOARD_MM.width / 2;
const TOP_MM = BOARD_MM.bottomY + BOARD_MM.height;
const TONGUE_MM = { halfWidth: 20, rootY: 51 } as const;

/** The board's right half, from the top of its centre line. Its top corners are cut out, so that the centre tip shows. */
export const HALF_BOARD_OUTLINE_MM: readonly PointMm[] = [
  [0, TOP_MM],
  [TONGUE_MM.halfWidth, TOP_MM],
  [TONGUE_MM.halfWidth, TONGUE_MM.rootY],
  [HALF_WIDTH_MM, TONGUE_MM.rootY],
  [HALF_WIDTH_MM, BOARD_MM.bottomY],
  [0, BOARD_MM.bottomY],
];

export const DOWEL_MM = PRONG.tipDiameterMm;
export const STRIP_MM = 25;
/** What is left of the strip's foot once one side leans over the phone. */
export const BEVELED_FOOT_MM = STRIP_MM * (1 - LEAN);
export const JAW_LENGTH_MM = 30;
export const WEDGE_SOCKET_MM = 6;

/** It runs through a tee nut in the block, into a socket in the loose jaw. The socket keeps the jaw from lifting. */
export const CLAMP_BOLT = { lengthMm: 75, axisMm: 15, socketMm: 5, wingNutMm: 10 } as const;

/** A strip that is glued and screwed to the board, seen at its foot. */
export interface FixedStrip {
  name: string;
  leftX: number;
  rightX: number;
  bottomY: number;
  length: number;
  screws: PointMm[];
}

function fixedStrip(name: string, leftX: number, width: number, length: number): FixedStrip {
  const screws = [-1, 1].map((end): PointMm => [leftX + width / 2, CRADLE.jawYMm + end * (length / 2 - 9)]);
  return { name, leftX, rightX: leftX + width, bottomY: CRADLE.jawYMm - length / 2, length, screws };
}

/** The phone's left edge bears on it. */
export const FENCE = fixedStrip(
  'Fence',
  CRADLE.leftXMm - CRADLE.padHeightMm * LEAN - BEVELED_FOOT_MM,
  BEVELED_FOOT_MM,
  40,
);

/** Where the foot of the jaw's face is when it grips a phone. */
export const jawFootXMm = (widthMm: number, thicknessMm: number): number =>
  FENCE.rightX + widthMm + 2 * (CRADLE.padHeightMm + thicknessMm) * LEAN;

/** For the tee nut's flange, and to let the largest phone in. */
const BLOCK_GAP_MM = 3;

/** It holds the clamp's nut. */
export const BLOCK = fixedStrip(
  'Block',
  jawFootXMm(PHONE_RANGE.widthMm[1], PHONE_RANGE.thicknessMm[1]) + BEVELED_FOOT_MM + BLOCK_GAP_MM,
  STRIP_MM,
  54,
);

export const DOWELS = {
  A: { name: 'Prongs', proudMm: PRONG.standOffMm },
  B: { name: 'Pads', proudMm: CRADLE.padHeightMm },
  C: { name: 'Posts', proudMm: STRIP_MM + 5 },
} as const;

type DowelLetter = keyof typeof DOWELS;

/** To the half millimetre, as a rule is read. Staggered rims take the printed bracket's setting. */
export function handmadeRiseMm(rims: Rims): number {
  const shared = rims.front === rims.rear ? null : settingFor(rims);
  return Math.round(2 * (shared ? riseAtSettingMm(shared) : riseForRimMm(rims.front))) / 2;
}

export function dowelHoles(rims: Rims): { letter: DowelLetter; atMm: PointMm }[] {
  const [guardX, guardY] = BODY.guardMm;
  const places: Record<DowelLetter, readonly PointMm[]> = {
    A: prongTipsMm(handmadeRiseMm(rims)),
    B: CRADLE.padsMm,
    C: [
      [-guardX, guardY],
      [guardX, guardY],
      [0, CRADLE.bottomYMm - DOWEL_MM / 2],
    ],
  };
  return (['A', 'B', 'C'] as const).flatMap((letter) => places[letter].map((atMm) => ({ letter, atMm })));
}
