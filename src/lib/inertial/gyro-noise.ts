import { mean, median } from '../statistics';
import type { Span, TickLog } from './ticks';
import { TUNING } from './tuning';
import { subtract, type Vec3 } from './vector';

/**
 * Squared differences between neighbouring Hann-weighted means of a rest, scaled to a density in rad²/s.
 * White noise gives the same at both window lengths. A hand's tremor, whose angle is bounded, falls with the
 * square of the length, and that tells the two apart.
 */
export interface Scatter {
  short: number[];
  long: number[];
}

const SHORT_S = 0.3;
const LONG_S = 1;
/** The variance of a Hann-weighted mean over that of a plain one. */
const HANN_VARIANCE = 1.5;
/** A unit density of angle adds this over the window's length squared. */
const TREMOR_GAIN = (4 * Math.PI ** 2) / 3;
/** Squares this many times the median come from a step or a nudge, not from noise. */
const OUTLIER = 40;

function squares(ticks: TickLog, rest: Span, windowS: number, overlap: number): number[] {
  const tickS = ticks.spanS(rest) / (rest.to - rest.from);
  const stride = Math.max(1, Math.round(windowS / overlap / tickS));
  const length = stride * overlap;
  const hann = Array.from({ length }, (_, k) => Math.sin((Math.PI * (k + 0.5)) / length) ** 2);
  const means: Vec3[] = [];
  for (let from = rest.from; from + length <= rest.to; from += stride) {
    means.push(ticks.meanRate({ from, to: from + length }, (i) => hann[i - from]));
  }
  const toDensity = (length * tickS) / (2 * HANN_VARIANCE);
  return means
    .slice(overlap)
    .flatMap((later, i) => subtract(later, means[i]).map((step) => step * step * toDensity));
}

export const scatterOf = (ticks: TickLog, rest: Span): Scatter => ({
  short: squares(ticks, rest, SHORT_S, 1),
  long: squares(ticks, rest, LONG_S, 4),
});

function trimmedMean(values: number[]): number {
  const limit = OUTLIER * median(values);
  return mean(values.filter((value) => value <= limit));
}

/** The gyroscope's own Allan deviation at 1 s, rad/s. */
export function pooledNoise(rests: readonly Scatter[]): number {
  const short = trimmedMean(rests.flatMap((rest) => rest.short));
  const long = trimmedMean(rests.flatMap((rest) => rest.long));
  const share = (SHORT_S / LONG_S) ** 2;
  // With few rests, or none long enough, the difference alone could come out near nothing.
  const density = Number.isNaN(long) ? short : Math.max(long / 3, (long - share * short) / (1 - share));
  return Math.max(TUNING.leastNoiseRadPerS, Math.sqrt(density) || 0);
}

/** What one plateau has beyond the phone's noise. */
export interface Unsteadiness {
  /** Density of a bounded angle, rad²·s. */
  tremor: number;
  /** Density of a rate, rad²/s: a sliding bracket or a swaying car. */
  wobble: number;
}

/** A plateau has wobble from this many times the slow scatter that noise and tremor explain. */
const WOBBLY = 8;

export function unsteadinessOf({ short, long }: Scatter, noise: number): Unsteadiness {
  const excess = Math.max(0, (mean(short) || 0) - noise ** 2) * SHORT_S ** 2;
  const wobbly = mean(long) > WOBBLY * (noise ** 2 + excess / LONG_S ** 2);
  return { tremor: excess / TREMOR_GAIN, wobble: wobbly ? mean(long) : 0 };
}
