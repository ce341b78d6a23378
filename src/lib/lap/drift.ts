import Decimal from 'decimal.js';
import { axleOf, WHEEL_NAMES, WHEELS, type Wheel } from '../alignment/wheels';
import { LIMITS } from '../limits';
import type { Reading } from './measurement';

export interface Drift {
  driftRateDegPerS: number;
  spreadDeg: number;
  closureResidualDeg: number;
  /** Lowest first, for the wheels that have been visited twice. */
  residuals: { wheel: Wheel; deg: number }[];
}

/** Noise alone does not take the spread past this. */
const NOISE_SPREAD_DEG = 0.15;

const average = (values: Decimal.Value[]): Decimal => Decimal.sum(...values).div(values.length);

export function measureDrift(readings: readonly Reading[]): Drift {
  const changes = WHEELS.flatMap((wheel) => {
    const [first, second] = [1, 2].map((visit) =>
      readings.filter(
        (it) => it.wheel === wheel && it.visit === visit && (it.kind === 'A' || it.kind === 'B'),
      ),
    );
    const change = (field: 'headingDeg' | 't'): Decimal =>
      average(second.map((it) => it[field])).minus(average(first.map((it) => it[field])));
    return second.length ? [{ wheel, deg: change('headingDeg'), seconds: change('t') }] : [];
  });
  const rate = average(changes.map(({ deg }) => deg)).div(average(changes.map(({ seconds }) => seconds)));
  const residuals = changes.map(({ deg, seconds }) => deg.minus(rate.times(seconds)));
  return {
    driftRateDegPerS: rate.toNumber(),
    spreadDeg: Decimal.max(...residuals)
      .minus(Decimal.min(...residuals))
      .toNumber(),
    closureResidualDeg: Decimal.max(...residuals.map((residual) => residual.abs())).toNumber(),
    residuals: changes
      .map(({ wheel }, i) => ({ wheel, deg: residuals[i].toNumber() }))
      .sort((a, b) => a.deg - b.deg),
  };
}

/** The spread and closure gates. Empty when both pass. */
export function driftReasons(drift: Drift, biasStepped: boolean): string[] {
  const broken = [
    ...(drift.spreadDeg <= LIMITS.spreadDeg
      ? []
      : ['The four wheels did not drift alike between the two rounds.']),
    ...(drift.closureResidualDeg <= LIMITS.closureDeg
      ? []
      : ['The lap did not close: with drift removed, a wheel still reads differently on its second visit.']),
  ];
  return broken.length ? [...broken, likelyCause(drift, biasStepped)] : [];
}

function likelyCause({ residuals, spreadDeg }: Drift, biasStepped: boolean): string {
  if (biasStepped) return "The gyroscope's zero jumped during the lap, which some phones do by themselves.";
  if (spreadDeg < NOISE_SPREAD_DEG)
    return 'It missed narrowly, most likely through sensor noise. Keep the moves short.';
  const gaps = [1, 2, 3].map((i) => residuals[i].deg - residuals[i - 1].deg);
  const widest = gaps.indexOf(Math.max(...gaps));
  if (widest !== 1) {
    const { wheel } = residuals[widest === 0 ? 0 : 3];
    const steering = axleOf(wheel) === 'front' ? 'the steering moved, ' : '';
    return `The ${WHEEL_NAMES[wheel]} wheel stands out: ${steering}the wheel has play, or a prong was off the lip.`;
  }
  return axleOf(residuals[0].wheel) === axleOf(residuals[1].wheel)
    ? 'Both front wheels turned the same way, so the steering most likely moved. Hold the steering wheel still.'
    : 'The heading jumped part way round: the car moved, or the bracket was jolted.';
}
