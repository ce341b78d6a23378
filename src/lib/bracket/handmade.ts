import { DEG_PER_RAD, RAD_PER_DEG } from '@/lib/inertial/vector';

import {
  BODY,
  CRADLE,
  LEAN,
  type PointMm,
  PRONG,
  prongTipsMm,
  riseForRimMm,
  type RimInches,
  WEDGE,
  wedgeTiltDeg,
} from './dimensions';
import { formatBothUnits, formatInches, formatMm, type Step } from './words';

/** The bracket in plywood and dowel: the printed one's contacts, fixed for one rim size. */
export const BOARD_MM = { width: 310, height: 150, thickness: 12, bottomY: -60 } as const;

export const DOWEL_MM = PRONG.tipDiameterMm;
export const STRIP_MM = 20;
export const WEDGE_BLOCK_MM = { width: STRIP_MM, socket: 6 } as const;

/** The strip that the phone's left edge bears on, seen at its foot. */
export const FENCE_MM = {
  rightX: CRADLE.leftXMm - CRADLE.padHeightMm * LEAN,
  bottomY: CRADLE.sideStopYsMm[0] - 5,
  width: STRIP_MM * (1 - LEAN),
  length: CRADLE.sideStopYsMm[1] - CRADLE.sideStopYsMm[0] + 10,
} as const;

export const DOWELS = {
  A: { name: 'Prongs', proudMm: PRONG.standOffMm },
  B: { name: 'Pads', proudMm: CRADLE.padHeightMm },
  C: { name: 'Posts', proudMm: CRADLE.guardHeightMm },
} as const;

type DowelLetter = keyof typeof DOWELS;

/** To the half millimetre, as a rule is read. */
export const handmadeRiseMm = (rim: RimInches): number => Math.round(2 * riseForRimMm(rim)) / 2;

export function dowelHoles(rim: RimInches): { letter: DowelLetter; atMm: PointMm }[] {
  const [guardX, guardY] = BODY.guardMm;
  const places: Record<DowelLetter, readonly PointMm[]> = {
    A: prongTipsMm(handmadeRiseMm(rim)),
    B: CRADLE.padsMm,
    C: [
      [-guardX, guardY],
      [guardX, guardY],
      [CRADLE.bottomStopXMm, CRADLE.bottomYMm - DOWEL_MM / 2],
    ],
  };
  return (['A', 'B', 'C'] as const).flatMap((letter) => places[letter].map((atMm) => ({ letter, atMm })));
}

export interface Requirement {
  name: string;
  sizeMm: number;
  /** Absent where the size is an upper limit. */
  toleranceMm?: number;
  effect: string;
}

const GRIT_MM = 0.07;
const TIP_FLATNESS_MM = 0.05;
const RUINOUS_SLIP_DEG = 0.1;

const tiltOver = (stepMm: number, leverMm: number, digits: number): string =>
  `${(Math.atan2(stepMm, leverMm) * DEG_PER_RAD).toFixed(digits)}°`;

export function requirements(rim: RimInches): Requirement[] {
  const riseMm = handmadeRiseMm(rim);
  const padSpreadMm = CRADLE.padsMm[1][0] - CRADLE.padsMm[0][0];
  return [
    {
      name: 'Span of the outer prongs',
      sizeMm: PRONG.spanMm,
      toleranceMm: 1,
      effect: `Sets toe’s leverage. ${GRIT_MM} mm of grit under one tip is ${tiltOver(GRIT_MM, PRONG.spanMm, 3)}; on half the span it would be ${tiltOver(GRIT_MM, PRONG.spanMm / 2, 3)}.`,
    },
    {
      name: 'Rise to the center prong',
      sizeMm: riseMm,
      toleranceMm: 1,
      effect: `Puts all three tips on the lip, and sets camber’s leverage. The same grit under this tip is ${tiltOver(GRIT_MM, riseMm, 2)} of camber.`,
    },
    {
      name: 'Stand-off',
      sizeMm: PRONG.standOffMm,
      toleranceMm: 1,
      effect:
        'Keeps the board off the tire and spokes. Unequal prongs cost nothing: calibration takes them out.',
    },
    {
      name: 'Tips flat within',
      sizeMm: TIP_FLATNESS_MM,
      effect: `A sloping tip reads differently each time it lands. This much is up to ${tiltOver(TIP_FLATNESS_MM, PRONG.spanMm, 2)} of toe and ${tiltOver(TIP_FLATNESS_MM, riseMm, 2)} of camber.`,
    },
    {
      name: 'Phone’s play under',
      sizeMm: 0.02,
      effect: `None that you can feel. ${(padSpreadMm * RUINOUS_SLIP_DEG * RAD_PER_DEG).toFixed(2)} mm at one pad is ${RUINOUS_SLIP_DEG}°, which spoils a lap.`,
    },
    {
      name: 'Wedge’s lift',
      sizeMm: WEDGE.liftMm,
      toleranceMm: 1,
      effect: `Tilts the bracket about ${wedgeTiltDeg(riseMm).toFixed(0)}°. Calibration measures the angle, so it need not be exact.`,
    },
  ];
}

export const MATERIALS = [
  `Birch plywood, ${BOARD_MM.thickness} mm (1/2 in) thick`,
  `Hardwood dowel, ${DOWEL_MM} mm (5/16 in), 40 cm (16 in) long`,
  `Hardwood strip, ${STRIP_MM} mm (3/4 in) square, 15 cm (6 in) long`,
  'Three 4 × 30 mm (#8 × 1 1/4 in) wood screws',
  'Wood glue, varnish, tape and 240 grit sandpaper',
] as const;

export const TOOLS = `A saw, a screwdriver, and a drill with 3, 4.5 and ${DOWEL_MM} mm (1/8, 3/16 and 5/16 in) bits.`;

export const CUT_LIST: readonly { piece: string; size: string }[] = [
  {
    piece: 'Board',
    size: `${BOARD_MM.width} × ${formatMm(BOARD_MM.height)} (${parseFloat(formatInches(BOARD_MM.width))} × ${formatInches(BOARD_MM.height)})`,
  },
  ...Object.entries(DOWELS).map(([letter, { name, proudMm }]) => ({
    piece: `${name} (${letter}), 3 dowels`,
    size: formatBothUnits(BOARD_MM.thickness + proudMm),
  })),
  { piece: 'Fence, strip', size: formatBothUnits(FENCE_MM.length) },
  { piece: 'Clamp, strip', size: formatBothUnits(STRIP_MM) },
  { piece: 'Wedge, strip', size: formatBothUnits(WEDGE.liftMm + WEDGE_BLOCK_MM.socket + 2) },
];

export const MAKING_STEPS: readonly Step[] = [
  {
    title: 'Drill the board',
    text: `Tape the template to the front. Punch the nine centers and drill each ${DOWEL_MM} mm, square and right through. Mark the two spots where your thumbs will press.`,
  },
  {
    title: 'Glue the dowels',
    text: 'Prongs (A) stick out of the back, flush with the front. Pads (B) and posts (C) stick out of the front, flush with the back. Leave overnight.',
  },
  {
    title: 'Flatten the tips',
    text: 'Tape sandpaper to a flat worktop. Rub all three prongs on it together until each tip is sanded right across. Varnish the board, so that damp cannot warp it.',
  },
  {
    title: 'Fit the fence',
    text: `Bevel the strip by ${CRADLE.leanDeg}° along half its length, and cut the fence and the clamp from that half. Glue and screw the fence where the template shows, leaning over the phone.`,
  },
  {
    title: 'Fit the clamp',
    text: 'Lay the phone on the pads, against the fence and the bottom post. Stand the clamp on thin card, bevel against the phone’s right edge, opposite the middle of the fence. Drill for its screw, take out the card and tighten gently.',
  },
];

export const WEDGE_STEPS: readonly Step[] = [
  {
    title: 'Drill the socket',
    text: `Drill ${DOWEL_MM} mm into one end of the wedge block, ${formatBothUnits(WEDGE_BLOCK_MM.socket)} deep.`,
  },
  {
    title: 'Slope the sole',
    text: `Sand the other end to about ${WEDGE.angleDeg}°, leaving ${formatBothUnits(WEDGE.liftMm)} under the socket. Line the socket’s side with tape until the wedge hangs on the center prong by itself.`,
  },
];
