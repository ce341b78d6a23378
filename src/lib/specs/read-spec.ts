import Decimal from 'decimal.js';

import { formatSigned, formatSize } from '../alignment/format';
import type { Range } from '../alignment/spec';
import { LIMITS } from '../limits';
import { amountToDeg, fillUnits, isDistance, type PlainUnit } from './amount';
import { readDiameterMm } from './diameter';
import { SpecProblem } from './problem';
import { scan, type SpecKind } from './scan';
import { limitsOf } from './shapes';
import { tidy } from './tidy';

/** How the manual states toe, where the text itself does not say. */
export interface ToeConvention {
  plainUnit: PlainUnit;
  perWheel: boolean;
  diameterMm?: number;
}

export interface ToeReading {
  /** The axle's total. */
  range: Range;
  perWheel: boolean;
  /** Set when the spec was a length. */
  diameterMm?: number;
}

export const NEEDS_DIAMETER =
  'A length needs the diameter that the manual measures it at: the rim or the tire.';

const LONGEST_TEXT = 200;
/** Past these, a unit has been left out or mistaken. */
const LARGEST_DEG: Record<SpecKind, number> = { toe: 3, camber: LIMITS.wheelTiltDeg, thrust: 1.5 };

const PER_WHEEL = /(per|each) (wheel|side)|each|individual/;
const TOTAL = /total/;
const DIAMETER = /(?:\bat\b|@)(.*)$/;
const UNSIZED_DIAMETER = /^ ?(the )?(tire|tyre|rim) ?$/;

function refuseAmbiguity(text: string, shape: string, kind: SpecKind): void {
  if (/\d.*\( ?[+-]?[\d.]/.test(text) && !/^[^N]*N[io]?[+-]N\/?[+-]N$/.test(shape)) {
    throw new SpecProblem('This gives the spec in two forms. Keep one, without the brackets.');
  }
  if (/° ?\d+(?![\d.]| ?['"])/.test(text))
    throw new SpecProblem("Is the number after ° minutes? Add ' to it.");
  if (/(^|[^\d./])[1-9]-\d+\//.test(text)) {
    throw new SpecProblem('Is the dash part of a fraction or a range? Write 1 1/2, or use "to".');
  }
  // Camber is mostly negative at both ends, so "-0.5-1.5" may mean either; for toe it is out to in.
  const dashMayBeMinus = /\S -[\d.]/.test(text) || (kind === 'camber' && shape.startsWith('-'));
  if (/^[^N]*N[io]?-N[io]?$/.test(shape) && dashMayBeMinus) {
    throw new SpecProblem('Is the dash before the second number a minus? Put "to" between the limits.');
  }
}

function readLimitsDeg(
  text: string,
  kind: SpecKind,
  plainUnit: PlainUnit,
  diameterMm: () => number,
): number[] {
  const { shape, amounts } = scan(text, kind, plainUnit);
  refuseAmbiguity(text, shape, kind);
  const filled = fillUnits(amounts, plainUnit);
  if (kind !== 'toe' && filled.some(isDistance))
    throw new SpecProblem(`Give ${kind} as an angle, not a length.`);

  const limits = limitsOf(
    shape,
    filled.map((amount) => amountToDeg(amount, diameterMm)),
  );
  const largestDeg = Decimal.max(...limits.map((limit) => limit.abs())).toNumber();
  if (largestDeg > LARGEST_DEG[kind]) {
    throw new SpecProblem(
      `That reads as ${formatSize(largestDeg)}, too much for ${kind}. Check the unit: minutes need a '.`,
    );
  }
  // Adding zero turns a negative zero into a plain one.
  return limits.map((limit) => limit.toNumber() + 0).sort((a, b) => a - b);
}

function asRange([minDeg, maxDeg = minDeg]: number[]): Range {
  if (minDeg === maxDeg) {
    throw new SpecProblem(
      `That is one value, ${formatSigned(minDeg)}. Add "to" and the other limit, or a ± tolerance.`,
    );
  }
  return { minDeg, maxDeg };
}

function tidyWithinLimit(text: string): string {
  if (text.length > LONGEST_TEXT) throw new SpecProblem('That is too long for one spec.');
  return tidy(text);
}

const readAngleDeg = (text: string, kind: SpecKind): number[] =>
  readLimitsDeg(tidyWithinLimit(text), kind, 'degrees', () => NaN);

/** Toe as a manual prints it. Words in the text outrank the convention. Throws a SpecProblem. */
export function readToe(text: string, convention: ToeConvention): ToeReading {
  const tidied = tidyWithinLimit(text);
  if (PER_WHEEL.test(tidied) && TOTAL.test(tidied))
    throw new SpecProblem('Is this per wheel or the total? Keep one.');
  const perWheel = PER_WHEEL.test(tidied) || (convention.perWheel && !TOTAL.test(tidied));
  const spec = tidied.replace(PER_WHEEL, '').replace(TOTAL, '');
  const stated = DIAMETER.exec(spec)?.[1];
  const knownMm = stated && !UNSIZED_DIAMETER.test(stated) ? readDiameterMm(stated) : convention.diameterMm;

  let diameterMm: number | undefined;
  const limitsDeg = readLimitsDeg(spec.replace(DIAMETER, '').trim(), 'toe', convention.plainUnit, () => {
    if (knownMm === undefined) throw new SpecProblem(NEEDS_DIAMETER);
    diameterMm = knownMm;
    return knownMm;
  });
  const { minDeg, maxDeg } = asRange(limitsDeg);
  const wheels = perWheel ? 2 : 1;
  return { range: { minDeg: wheels * minDeg, maxDeg: wheels * maxDeg }, perWheel, diameterMm };
}

export const readCamber = (text: string): Range => asRange(readAngleDeg(text, 'camber'));

/** The largest thrust angle allowed to either side. */
export function readThrustMaxDeg(text: string): number {
  const [minDeg, maxDeg = -minDeg] = readAngleDeg(text, 'thrust');
  if (minDeg !== -maxDeg || maxDeg === 0)
    throw new SpecProblem('Give one limit for both sides, such as ±0.15°.');
  return Math.abs(maxDeg);
}
