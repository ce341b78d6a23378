import { inchesToMm } from '@/lib/alignment/angle';
import { type Paper, PAPERS } from '@/lib/paper';

import { BODY, type PointMm, PRONG, type RimInches } from './dimensions';
import { circle, label, line, type Mark, placed, rectangle } from './drawing/marks';
import { drawingPdf } from './drawing/pdf';
import { fence } from './drawing/views';
import { BOARD_MM, DOWEL_MM, dowelHoles, FENCE_MM, handmadeRiseMm } from './handmade';
import { formatBothUnits } from './words';

const MARGIN_MM = 18;
/** From the foot of the sheet to the line of the outer prongs. */
const BASELINE_MM = 128;
const TEXT_MM = 3.6;
const SCALE_BAR_MM = 100;

function crosshair([x, y]: PointMm, reach: number): Mark[] {
  return [line([x - reach, y], [x + reach, y], 'outline'), line([x, y - reach], [x, y + reach], 'outline')];
}

/** One half of the board, with the holes on the centre line, which both halves carry. */
function halfBoard(rim: RimInches, side: -1 | 1): Mark[] {
  const edge = (side * BOARD_MM.width) / 2;
  const [bottom, top] = [BOARD_MM.bottomY, BOARD_MM.bottomY + BOARD_MM.height];
  const holes = dowelHoles(rim)
    .filter(({ atMm: [x] }) => side * x > -DOWEL_MM)
    .flatMap(({ letter, atMm }) => [
      circle(atMm, DOWEL_MM, letter === 'A' ? 'prong' : undefined),
      ...crosshair(atMm, DOWEL_MM * 0.7),
      label([atMm[0] + side * 7, atMm[1] + 3], letter, TEXT_MM, 'solid', true),
    ]);
  const fenceX = FENCE_MM.rightX - FENCE_MM.width / 2;
  const fenceMarks = [
    fence(),
    ...[0.2, 0.8].flatMap((share) => crosshair([fenceX, FENCE_MM.bottomY + share * FENCE_MM.length], 2)),
    label([fenceX, FENCE_MM.bottomY + FENCE_MM.length / 2 - 1], 'Fence', TEXT_MM, 'solid', true),
  ];
  const outline: PointMm[] = [
    [0, top],
    [edge, top],
    [edge, bottom],
    [0, bottom],
  ];
  return [
    { kind: 'path', points: outline, ink: 'outline' },
    line([0, bottom - 6], [0, top + 6], 'guide'),
    line([-side * 8, 0], [edge, 0], 'guide'),
    label([0, top + 8], 'Center line', TEXT_MM, 'solid', true),
    label([side * BODY.thumbMm[0], BODY.thumbMm[1] - 1], 'Press here', TEXT_MM, 'guide', true),
    ...holes,
    ...(side < 0 ? fenceMarks : []),
  ];
}

function scaleBar(lengthMm: number, divisions: number, name: string): Mark[] {
  const ticks = Array.from({ length: divisions + 1 }, (_, index) => (index * lengthMm) / divisions);
  return [
    rectangle([0, 0], lengthMm, 2, 'solid'),
    ...ticks.map((x) => line([x, 2], [x, 4.5], 'outline')),
    label([lengthMm + 4, 0], name, TEXT_MM),
  ];
}

function sheet(rim: RimInches, paper: Paper, side: -1 | 1): Mark[] {
  const { widthMm, heightMm } = PAPERS[paper];
  const notes = [
    'Print at 100% or "actual size", not "fit to page". Check a bar below with a rule.',
    'Cut this sheet or the other along the center line, and tape the two together on that line.',
    `Tape them to the front of the board. Drill A, B and C ${DOWEL_MM} mm (5/16 in); the fence screws 3 mm.`,
    `Span ${formatBothUnits(PRONG.spanMm)}. Rise ${formatBothUnits(handmadeRiseMm(rim))}. A: prongs. B: pads. C: posts.`,
  ];
  const titleY = heightMm - MARGIN_MM - 2;
  return [
    label(
      [MARGIN_MM, titleY],
      `Drilling template for ${rim} in rims: ${side < 0 ? 'left' : 'right'} half`,
      6,
    ),
    ...notes.map((note, index) => label([MARGIN_MM, titleY - 8 - 5.2 * index], note, TEXT_MM)),
    ...placed(halfBoard(rim, side), [(widthMm - (side * BOARD_MM.width) / 2) / 2, BASELINE_MM]),
    ...placed(scaleBar(SCALE_BAR_MM, 10, `${SCALE_BAR_MM} mm`), [MARGIN_MM, 40]),
    ...placed(scaleBar(inchesToMm(4), 4, '4 in'), [MARGIN_MM, 26]),
  ];
}

/** Full size, on two sheets: the span is longer than a Letter sheet. */
export function templatePdf(rim: RimInches, paper: Paper): Uint8Array {
  return drawingPdf([sheet(rim, paper, -1), sheet(rim, paper, 1)], paper);
}
