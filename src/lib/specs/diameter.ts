import { inchesToMm } from '../alignment/angle';
import { TOE_DIAMETER_IN } from '../alignment/format';
import { leadingAmount } from './amount';
import { SpecProblem } from './problem';
import { tidy } from './tidy';

const [LEAST_MM, MOST_MM] = [TOE_DIAMETER_IN.min, TOE_DIAMETER_IN.max].map(inchesToMm);

/** A rim's or tire's diameter. It needs no unit, since no wheel's inches could be another's millimetres. */
export function readDiameterMm(text: string): number {
  const tidied = tidy(text).replace(/in$/, 'inch');
  const found = leadingAmount(tidied);
  if (found?.length === tidied.length) {
    const size = found.amount.size.toNumber();
    const unit = found.amount.unit ?? (size < LEAST_MM ? 'inches' : 'mm');
    const diameterMm = unit === 'inches' ? inchesToMm(size) : size;
    if ((unit === 'inches' || unit === 'mm') && diameterMm >= LEAST_MM && diameterMm <= MOST_MM)
      return diameterMm;
  }
  throw new SpecProblem(
    `Give the diameter as ${TOE_DIAMETER_IN.min} to ${TOE_DIAMETER_IN.max} in, or ${LEAST_MM} to ${MOST_MM} mm.`,
  );
}
