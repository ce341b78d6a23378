/**
 * The one source of the bracket's dimensions, in millimetres, for the meshes, drawings, screens and simulator.
 *
 * Facing the phone, X runs right, Y up and Z out at the user. The origin lies in the plane of the prong tips,
 * midway between the two outer prongs.
 */
import { RAD_PER_DEG } from '../inertial/vector';

export type PointMm = readonly [x: number, y: number];

export const PRONG = {
  /** Between the centres of the outer tips. They never move, so no rim size changes the line that gives toe. */
  spanMm: 280,
  /** From the tips to the back of the body: room for sidewalls, rim protectors and spokes. */
  standOffMm: 30,
  /** Tips are flat, so they rest on the crown of a rounded lip wherever the hand puts them. */
  tipDiameterMm: 8,
  /** The tip stays this slim for long enough to pass a rim protector. */
  tipLengthMm: 7,
  baseDiameterMm: 20,
} as const;

/** Outside diameter of the lip by rim size in inches: estimates from the flange heights of JIS D 4218. */
export const LIP_DIAMETER_MM = {
  13: 358,
  14: 390,
  15: 415,
  16: 441,
  17: 472,
  18: 497,
  19: 522,
  20: 548,
  21: 573,
  22: 599,
} as const;

export type RimInches = keyof typeof LIP_DIAMETER_MM;
export const RIM_SIZES = Object.keys(LIP_DIAMETER_MM).map(Number) as RimInches[];

/** The crown of the lip, where a tip belongs, lies this far inside its outer edge. */
export const LIP_CROWN_INSET_MM = 4;

/** The marks that the centre prong slides to. Neighbouring sizes share one where a tip covers both lips. */
export const PRONG_MARKS = ['13', '14', '15-16', '17-18', '19-20', '21-22'] as const;
export type ProngMark = (typeof PRONG_MARKS)[number];

/** The mark that drawings show and that a new bracket is assembled at. */
export const USUAL_MARK: ProngMark = '17-18';

function rimsAtMark(mark: ProngMark): RimInches[] {
  return mark.split('-').map(Number) as RimInches[];
}

export function markForRim(rim: RimInches): ProngMark {
  return PRONG_MARKS.find((mark) => rimsAtMark(mark).includes(rim))!;
}

/** Height of the centre tip above the outer two when all three sit exactly on the crown of this rim's lip. */
export function riseForRimMm(rim: RimInches): number {
  const radiusMm = LIP_DIAMETER_MM[rim] / 2 - LIP_CROWN_INSET_MM;
  return radiusMm - Math.sqrt(radiusMm ** 2 - (PRONG.spanMm / 2) ** 2);
}

export function riseAtMarkMm(mark: ProngMark): number {
  const risesMm = rimsAtMark(mark).map(riseForRimMm);
  return (Math.min(...risesMm) + Math.max(...risesMm)) / 2;
}

/** Left, centre and right tip. */
export function prongTipsMm(riseMm: number): [PointMm, PointMm, PointMm] {
  return [
    [-PRONG.spanMm / 2, 0],
    [0, riseMm],
    [PRONG.spanMm / 2, 0],
  ];
}

export const WEDGE = {
  /** Slope of the sole, and the tilt that it gives at the usual mark. */
  angleDeg: 10,
  /** How far it holds the centre tip off the wall. */
  liftMm: 9,
  soleMm: 18,
} as const;

/** The tilt with the wedge on. The bracket rests on the far edges of the outer tips and on one edge of the sole. */
export function wedgeTiltDeg(riseMm: number): number {
  const slope = Math.tan(WEDGE.angleDeg * RAD_PER_DEG);
  const tiltsRad = [-WEDGE.soleMm / 2, WEDGE.soleMm / 2].map((edgeMm) =>
    Math.atan2(WEDGE.liftMm + edgeMm * slope, riseMm + PRONG.tipDiameterMm / 2 + edgeMm),
  );
  return Math.max(...tiltsRad) / RAD_PER_DEG;
}

export const PHONE_RANGE = {
  lengthMm: [130, 170],
  widthMm: [64, 82],
  thicknessMm: [7, 13],
  cameraBumpMm: 5,
} as const;

export const BODY = {
  thicknessMm: 24,
  /** Right-hand thumb dish. Pressing here loads all three prongs, and the bending of the arms nearly cancels. */
  thumbMm: [110, 13],
  /** Right-hand post. With its twin and the bottom stop it carries the bracket face down. */
  guardMm: [62, 42],
} as const;

/** The phone is held by six hard contacts: three pads behind it, two stops at its left and one under it. */
export const CRADLE = {
  bottomYMm: -44,
  /** The left stops' faces, level with the phone's back. */
  leftXMm: -39,
  /** The stops and the jaw lean over the phone's edges, so clamping also holds it on its pads. */
  leanDeg: 20,
  padHeightMm: 6,
  /** The bottom stop is narrow, and sits under the charging port of every phone in the range. */
  bottomStopXMm: 1,
  padsMm: [
    [-25, 22],
    [17, 22],
    [0, -35],
  ],
  /** Low on the phone, under its buttons. */
  sideStopYsMm: [-27, 7],
  jawYMm: -13,
  /** Above the body's face. */
  guardHeightMm: 23,
} as const;

/** How far a stop overhangs for each millimetre that it rises. */
export const LEAN = Math.tan(CRADLE.leanDeg * RAD_PER_DEG);

export const BODY_FACE_Z_MM = PRONG.standOffMm + BODY.thicknessMm;
export const PHONE_BACK_Z_MM = BODY_FACE_Z_MM + CRADLE.padHeightMm;

const RIGHT_HALF_OUTLINE_MM: PointMm[] = [
  [20, 88],
  [33, 66],
  [38, 50],
  [68, 50],
  [120, 23],
  [148, 3],
  [148, -4],
  [142, -9],
  [74, -28],
  [48, -35],
  [12, -53],
];

/** The body seen from the front, clockwise, before its corners are rounded. It fits a print bed corner to corner. */
export const FRONT_OUTLINE_MM: readonly PointMm[] = [
  ...RIGHT_HALF_OUTLINE_MM,
  ...RIGHT_HALF_OUTLINE_MM.map(([x, y]): PointMm => [-x, y]).reverse(),
];

/** Boxes for simple drawings, with a phone of middling size. A side view is Z across and Y up. */
export const SKETCH_MM = {
  body: { y: [-53, 88], z: [PRONG.standOffMm, BODY_FACE_Z_MM] },
  phone: {
    x: [-36, 36],
    y: [CRADLE.bottomYMm, CRADLE.bottomYMm + 150],
    z: [PHONE_BACK_Z_MM, PHONE_BACK_Z_MM + 9],
  },
  guardTopZ: BODY_FACE_Z_MM + CRADLE.guardHeightMm,
} as const;
