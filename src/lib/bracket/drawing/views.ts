import { RAD_PER_DEG } from '@/lib/inertial/vector';

import {
  CRADLE,
  FRONT_OUTLINE_MM,
  LEAN,
  type PointMm,
  PRONG,
  prongTipsMm,
  riseAtMarkMm,
  type RimInches,
  USUAL_MARK,
  WEDGE,
} from '../dimensions';
import {
  BOARD_MM,
  DOWEL_MM,
  dowelHoles,
  DOWELS,
  FENCE_MM,
  handmadeRiseMm,
  STRIP_MM,
  WEDGE_BLOCK_MM,
} from '../handmade';
import { circle, dimension, type Drawing, label, line, type Mark, placed, rectangle, shape } from './marks';

const HALF_SPAN_MM = PRONG.spanMm / 2;
const HALF_BOARD_MM = BOARD_MM.width / 2;
const BOARD_TOP_MM = BOARD_MM.bottomY + BOARD_MM.height;

/** Span below the part, and rise at this X. */
function prongDimensions(riseMm: number, spanY: number, riseX: number, textMm: number): Mark[] {
  return [
    ...[-HALF_SPAN_MM, HALF_SPAN_MM].map((x) => line([x, 0], [x, spanY - 3], 'guide')),
    line([-HALF_SPAN_MM, 0], [Math.max(HALF_SPAN_MM, riseX + 3), 0], 'guide'),
    line([0, riseMm], [riseX + 3, riseMm], 'guide'),
    ...dimension([-HALF_SPAN_MM, spanY], [HALF_SPAN_MM, spanY], textMm),
    ...dimension([riseX, 0], [riseX, riseMm], textMm),
  ];
}

export function fence(): Mark {
  return rectangle([FENCE_MM.rightX - FENCE_MM.width, FENCE_MM.bottomY], FENCE_MM.width, FENCE_MM.length);
}

/** The board from its lower edge, with the back of the board on Y = 0. */
function edgeView(rim: RimInches, textMm: number): Mark[] {
  const dowels = dowelHoles(rim).map(({ letter, atMm: [x] }) => {
    const { proudMm } = DOWELS[letter];
    const [y, fill] =
      letter === 'A' ? ([-proudMm, 'prong'] as const) : ([BOARD_MM.thickness, 'board'] as const);
    return rectangle([x - DOWEL_MM / 2, y], DOWEL_MM, proudMm, fill);
  });
  const postTop = BOARD_MM.thickness + CRADLE.guardHeightMm;
  return [
    rectangle([-HALF_BOARD_MM, 0], BOARD_MM.width, BOARD_MM.thickness, 'board'),
    ...dowels,
    line([-HALF_BOARD_MM, -PRONG.standOffMm], [HALF_BOARD_MM, -PRONG.standOffMm], 'guide'),
    ...dimension([100, -PRONG.standOffMm], [100, 0], textMm),
    line([66, postTop], [103, postTop], 'guide'),
    ...dimension([100, BOARD_MM.thickness], [100, postTop], textMm),
  ];
}

/** From the front, and under that from the lower edge. */
export function handmadeDrawing(rim: RimInches): Drawing {
  const textMm = 14;
  const holes = dowelHoles(rim).flatMap(({ letter, atMm: [x, y] }) => {
    // The three holes up the middle are lettered at the side, where there is room.
    const letterAt: PointMm = Math.abs(x) < DOWEL_MM ? [-13, y - 5] : [x, y + 7];
    return [
      circle([x, y], DOWEL_MM, letter === 'A' ? 'prong' : 'board'),
      label(letterAt, letter, textMm, 'solid', true),
    ];
  });
  return {
    marks: [
      rectangle([-HALF_BOARD_MM, BOARD_MM.bottomY], BOARD_MM.width, BOARD_MM.height, 'board'),
      fence(),
      label([FENCE_MM.rightX - 26, FENCE_MM.bottomY - 14], 'Fence', 12, 'solid', true),
      ...prongDimensions(handmadeRiseMm(rim), BOARD_MM.bottomY - 22, 92, textMm),
      ...dimension([-HALF_BOARD_MM, BOARD_TOP_MM + 9], [HALF_BOARD_MM, BOARD_TOP_MM + 9], textMm),
      ...dimension([HALF_BOARD_MM + 7, BOARD_MM.bottomY], [HALF_BOARD_MM + 7, BOARD_TOP_MM], textMm),
      ...dimension([-120, BOARD_MM.bottomY], [-120, 0], textMm),
      ...holes,
      ...placed(edgeView(rim, textMm), [0, -136]),
    ],
    leftMm: -HALF_BOARD_MM - 3,
    bottomMm: -170,
    widthMm: BOARD_MM.width + 43,
    heightMm: 288,
  };
}

/** The fence and the clamp gripping a phone, seen from its lower end. */
export function handmadeClampDrawing(): Drawing {
  const textMm = 5.4;
  const [widthMm, thicknessMm] = [72, 9];
  const glassMm = CRADLE.padHeightMm + thicknessMm;
  const foot = widthMm / 2 + glassMm * LEAN;
  const back = foot + FENCE_MM.width;
  const blocks = [-1, 1].flatMap((side) => {
    const corners: PointMm[] = [
      [foot, 0],
      [back, 0],
      [back, STRIP_MM],
      [back - STRIP_MM, STRIP_MM],
    ];
    const screwX = (side * (foot + back)) / 2;
    return [
      shape(
        corners.map(([x, y]) => [side * x, y]),
        'prong',
      ),
      line([screwX, STRIP_MM + 2], [screwX, -10], 'outline'),
      label([side * 44, STRIP_MM + 5], side < 0 ? 'Fence' : 'Clamp', textMm, 'solid', true),
    ];
  });
  return {
    marks: [
      rectangle([-62, -BOARD_MM.thickness], 124, BOARD_MM.thickness, 'board'),
      ...CRADLE.padsMm.map(([x]) => rectangle([x - DOWEL_MM / 2, 0], DOWEL_MM, CRADLE.padHeightMm, 'board')),
      rectangle([-widthMm / 2, CRADLE.padHeightMm], widthMm, thicknessMm),
      label([0, CRADLE.padHeightMm + 2.6], 'Phone', textMm, 'solid', true),
      ...blocks,
    ],
    leftMm: -65,
    bottomMm: -14,
    widthMm: 130,
    heightMm: 46,
  };
}

/** Cut through the middle, with the prong in its socket. */
export function handmadeWedgeDrawing(): Drawing {
  const textMm = 3;
  const half = WEDGE_BLOCK_MM.width / 2;
  const bore = DOWEL_MM / 2;
  const top = WEDGE.liftMm + WEDGE_BLOCK_MM.socket;
  const drop = half * Math.tan(WEDGE.angleDeg * RAD_PER_DEG);
  return {
    marks: [
      shape(
        [
          [-half, drop],
          [half, -drop],
          [half, top],
          [-half, top],
        ],
        'board',
      ),
      rectangle([-bore, WEDGE.liftMm], DOWEL_MM, 13, 'prong'),
      line([-half - 12, -drop], [half, -drop], 'guide'),
      label([-half - 9, 0], `${WEDGE.angleDeg}°`, textMm, 'measure'),
      ...[0, WEDGE.liftMm, top].map((y) => line([y === 0 ? 0 : bore, y], [half + 6, y], 'guide')),
      ...dimension([half + 5, 0], [half + 5, WEDGE.liftMm], textMm),
      ...dimension([half + 5, WEDGE.liftMm], [half + 5, top], textMm),
    ],
    leftMm: -36,
    bottomMm: -4,
    widthMm: 72,
    heightMm: 28,
  };
}

/** The printed body's outline and prongs, for checking a print's size. */
export function printedBodyMarks(textMm: number): Mark[] {
  const riseMm = riseAtMarkMm(USUAL_MARK);
  return [
    shape(FRONT_OUTLINE_MM),
    ...prongTipsMm(riseMm).map((tip) => circle(tip, PRONG.tipDiameterMm, 'prong')),
    ...prongDimensions(riseMm, -68, 160, textMm),
  ];
}
