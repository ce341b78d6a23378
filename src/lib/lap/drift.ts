import Decimal from 'decimal.js';
import { WHEELS } from '../alignment/wheels';
import { LIMITS } from '../limits';
import type { Reading } from './measurement';

export interface Drift {
  driftRateDegPerS: number;
  spreadDeg: number;
  closureResidualDeg: number;
}

const average = (values: Decimal.Value[]): Decimal => Decimal.sum(...values).div(values.length);

/** Of the wheels that have been visited twice. `residualsDeg` are in the lap's order. */
export function measureDrift(readings: readonly Reading[]): Drift & { residualsDeg: number[] } {
  const changes = WHEELS.flatMap((wheel) => {
    const [first, second] = [1, 2].map((visit) =>
      readings.filter(
        (it) => it.wheel === wheel && it.visit === visit && (it.kind === 'A' || it.kind === 'B'),
      ),
    );
    const change = (field: 'headingDeg' | 't'): Decimal =>
      average(second.map((it) => it[field])).minus(average(first.map((it) => it[field])));
    return second.length ? [{ deg: change('headingDeg'), seconds: change('t') }] : [];
  });
  const rate = average(changes.map(({ deg }) => deg)).div(average(changes.map(({ seconds }) => seconds)));
  const residuals = changes.map(({ deg, seconds }) => deg.minus(rate.times(seconds)));
  return {
    driftRateDegPerS: rate.toNumber(),
    spreadDeg: Decimal.max(...residuals)
      .minus(Decimal.min(...residuals))
      .toNumber(),
    closureResidualDeg: Decimal.max(...residuals.map((residual) => residual.abs())).toNumber(),
    residualsDeg: residuals.map((residual) => residual.toNumber()),
  };
}

/** The spread and closure gates. Empty when both pass. */
export const driftReasons = ({ spreadDeg, closureResidualDeg }: Drift): string[] => [
  ...(spreadDeg <= LIMITS.spreadDeg ? [] : ['The four wheels did not drift alike between the two rounds.']),
  ...(closureResidualDeg <= LIMITS.closureDeg
    ? []
    : ['The lap did not close: with drift removed, a wheel still reads differently on its second visit.']),
];
