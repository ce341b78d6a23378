import { type Paper, PAPERS } from '@/lib/paper';

import { PRONG } from './dimensions';
import { label, type Mark, placed } from './drawing/marks';
import { drawingPdf } from './drawing/pdf';
import { printedBodyMarks } from './drawing/views';
import { HARDWARE, PART_IDS, PARTS, PLATE_FILE, stlFileName } from './parts';
import { PRINT_SETTING_ROWS, PRINTER_MM } from './print-settings';
import sliced from './sliced.json';
import { formatDuration } from './words';

type Row = readonly [string, string];

export const PRINT_TOLERANCE_ROWS: readonly Row[] = [
  ['Outer prong holes apart', `${PRONG.spanMm} ± 1 mm`],
  ['Prong height', `${PRONG.standOffMm} ± 0.2 mm`],
  ['Prong tips flat within', '0.05 mm'],
  ['Back of the body flat within', '0.5 mm'],
  ['Holes and slots', '± 0.2 mm'],
];

const SECTIONS: readonly (readonly [string, readonly Row[]])[] = [
  [
    'Print one set, lying as in the files (units: mm)',
    [
      [PLATE_FILE, `Every part on one ${PRINTER_MM.bed} × ${PRINTER_MM.bed} mm bed. Or, part by part:`],
      ...PART_IDS.map((id): Row => [stlFileName(id), `${PARTS[id].count} × ${PARTS[id].name}`]),
      [
        'Filament and time',
        `${Math.round(sliced.plate.grams)} g, ${formatDuration(sliced.plate.minutes)} by ${sliced.plate.slicer}`,
      ],
    ],
  ],
  ['Material and settings (FDM)', PRINT_SETTING_ROWS],
  ['Tolerances', PRINT_TOLERANCE_ROWS],
  ['Hardware, not printed', HARDWARE.map(({ name, count }): Row => [name, `${count}`])],
];

const MARGIN_MM = 18;
const LINE_MM = 5.2;

/** One page that tells any print shop what to make. */
export function orderSheetPdf(paper: Paper): Uint8Array {
  const { widthMm, heightMm } = PAPERS[paper];
  let y = heightMm - MARGIN_MM - 2;
  const marks: Mark[] = [
    label([MARGIN_MM, y], 'Wheel alignment bracket: order sheet', 6),
    ...placed(printedBodyMarks(9), [widthMm / 2 - 5, y - 42], 0.4),
  ];
  y -= 72;
  for (const [title, rows] of SECTIONS) {
    y -= 1.7 * LINE_MM;
    marks.push(label([MARGIN_MM, y], title, 4.4));
    for (const [name, value] of rows) {
      y -= LINE_MM;
      marks.push(label([MARGIN_MM, y], name, 3.4), label([MARGIN_MM + 66, y], value, 3.4));
    }
  }
  return drawingPdf([marks], paper);
}
