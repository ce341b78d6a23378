import type { Span, TickLog } from './ticks';
import { TUNING } from './tuning';
import { subtract, type Vec3 } from './vector';

/** Long enough for a Hann window to shut out a hand's tremor. */
const WINDOW_S = 0.6;
/** The variance of a Hann-weighted mean over that of a plain one. */
const HANN_VARIANCE = 1.5;
/** The median of χ² with one degree of freedom. */
const MEDIAN_SQUARE = 0.455;
/** Squares above this many variances come from a step or a nudge, not from noise. */
const OUTLIER = 16;

/** Estimates of the white noise's density, in rad²/s, one for each axis and pair of windows in a rest. */
export function noiseSquares(ticks: TickLog, rest: Span): number[] {
  const means: Vec3[] = [];
  for (let from = rest.from; ; from = ticks.offset(from, WINDOW_S / 2)) {
    const to = ticks.offset(from, WINDOW_S);
    if (to > rest.to || ticks.spanS({ from, to }) < WINDOW_S) break;
    means.push(
      ticks.meanRate({ from, to }, (i) => Math.sin((Math.PI * (i - from + 0.5)) / (to - from)) ** 2),
    );
  }
  return means
    .slice(2)
    .flatMap((mean, i) =>
      subtract(mean, means[i]).map((step) => (step * step * WINDOW_S) / (2 * HANN_VARIANCE)),
    );
}

/** The Allan deviation at 1 s, rad/s, from `noiseSquares`. */
export function pooledNoise(squares: readonly number[]): number {
  const sorted = Float64Array.from(squares).sort();
  const limit = (OUTLIER * sorted[sorted.length >> 1]) / MEDIAN_SQUARE;
  let sum = 0;
  let count = 0;
  while (count < sorted.length && sorted[count] <= limit) sum += sorted[count++];
  return Math.max(TUNING.leastNoiseRadPerS, count ? Math.sqrt(sum / count) : 0);
}
