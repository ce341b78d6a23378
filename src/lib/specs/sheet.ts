import { z } from 'zod';

import { formatRange } from '../alignment/format';
import { eitherSide, GENERIC_SPEC, type Range, type VehicleSpec } from '../alignment/spec';
import { PLAIN_UNITS } from './amount';
import { readDiameterMm } from './diameter';
import { attempt, type Reading } from './problem';
import { NEEDS_DIAMETER, readCamber, readThrustMaxDeg, readToe } from './read-spec';

/** A vehicle's specs as the user typed them. What a stored sheet lacks comes back blank. */
export const specSheetSchema = z.object({
  toeUnit: z.enum(PLAIN_UNITS).catch('degrees'),
  toePerWheel: z.boolean().catch(false),
  diameter: z.string().catch(''),
  frontToe: z.string().catch(''),
  frontCamber: z.string().catch(''),
  rearToe: z.string().catch(''),
  rearCamber: z.string().catch(''),
  thrust: z.string().catch(''),
});
export type SpecSheet = z.infer<typeof specSheetSchema>;

export const SPEC_LINES = ['frontToe', 'frontCamber', 'rearToe', 'rearCamber', 'thrust'] as const;
export type SpecLine = (typeof SPEC_LINES)[number];

export const SPEC_LINE_NAMES: Record<SpecLine, string> = {
  frontToe: 'Front toe',
  frontCamber: 'Front camber',
  rearToe: 'Rear toe',
  rearCamber: 'Rear camber',
  thrust: 'Thrust angle',
};

export const rangesOf = ({ front, rear, thrustMaxDeg }: VehicleSpec): Record<SpecLine, Range> => ({
  frontToe: front.totalToe,
  frontCamber: front.camber,
  rearToe: rear.totalToe,
  rearCamber: rear.camber,
  thrust: eitherSide(thrustMaxDeg),
});

export const isToeLine = (line: SpecLine): boolean => line.endsWith('Toe');

/** A line's generic target as it would be typed, for a manual that gives none. It reads the same under any convention. */
export const genericText = (line: SpecLine): string =>
  `${formatRange(rangesOf(GENERIC_SPEC)[line])}${isToeLine(line) ? ' total' : ''}`;

/** A line's range, and the words that say how it was understood. */
interface Understood {
  range: Range;
  echo: string;
}

function understand(sheet: SpecSheet, line: SpecLine, diameterMm?: number): Understood {
  if (!isToeLine(line)) {
    const range = line === 'thrust' ? eitherSide(readThrustMaxDeg(sheet[line])) : readCamber(sheet[line]);
    return { range, echo: formatRange(range) };
  }
  const toe = readToe(sheet[line], { plainUnit: sheet.toeUnit, perWheel: sheet.toePerWheel, diameterMm });
  const doubled = toe.perWheel ? ', twice the figure for one wheel' : '';
  const across = toe.diameterMm ? `, from a length at ${Math.round(toe.diameterMm)} mm diameter` : '';
  return { range: toe.range, echo: `${formatRange(toe.range)} total${doubled}${across}` };
}

export interface SheetReading {
  lines: Record<SpecLine, Reading<Understood>>;
  /** Null while no line depends on the diameter field. */
  diameterMm: Reading<number> | null;
  /** Null until every line can be read. */
  spec: VehicleSpec | null;
}

export function readSheet(sheet: SpecSheet): SheetReading {
  const readLine = (line: SpecLine, diameterMm?: number): Reading<Understood> =>
    sheet[line].trim() ? attempt(() => understand(sheet, line, diameterMm)) : { problem: 'Type the range.' };

  const needsDiameter = SPEC_LINES.some((line) => readLine(line).problem === NEEDS_DIAMETER);
  const diameterMm = needsDiameter ? attempt(() => readDiameterMm(sheet.diameter)) : null;
  const lines = Object.fromEntries(
    SPEC_LINES.map((line) => [line, readLine(line, diameterMm?.value)]),
  ) as SheetReading['lines'];
  if (SPEC_LINES.some((line) => lines[line].problem)) return { lines, diameterMm, spec: null };

  const range = (line: SpecLine): Range => lines[line].value!.range;
  const spec: VehicleSpec = {
    mode: 'custom',
    genericLines: ['frontCrossCamber', 'rearCrossCamber'],
    front: { ...GENERIC_SPEC.front, totalToe: range('frontToe'), camber: range('frontCamber') },
    rear: { ...GENERIC_SPEC.rear, totalToe: range('rearToe'), camber: range('rearCamber') },
    thrustMaxDeg: range('thrust').maxDeg,
  };
  return { lines, diameterMm, spec };
}
