import { mean, median, rms } from '../statistics';
import { CHECK_TUNING } from './limits';
import type { PhoneFigures } from './result';
import type { Second } from './seconds';

const AXES = [0, 1, 2];

const change = (from: number[], to: number[]): number[] => AXES.map((axis) => to[axis] - from[axis]);

export const hasTilted = (last: Second, next: Second): boolean =>
  Math.hypot(...change(last.meanGravityMS2, next.meanGravityMS2)) > CHECK_TUNING.gravityChangeMS2;

/** Whether `next` shows motion, judged against the seconds of rest before it. */
export function showsMotion(atRest: Second[], next: Second): boolean {
  if (next.noiseDegPerS > CHECK_TUNING.motionDegPerS) return true;
  if (atRest.length === 0) return false;
  const last = atRest[atRest.length - 1];
  const usualNoise = median(atRest.map((second) => second.noiseDegPerS));
  return (
    next.noiseDegPerS > Math.max(CHECK_TUNING.bumpFloorDegPerS, CHECK_TUNING.bumpRatio * usualNoise) ||
    Math.hypot(...change(last.meanRateDegPerS, next.meanRateDegPerS)) > CHECK_TUNING.rateChangeDegPerS ||
    hasTilted(last, next)
  );
}

/** The bias's change from each second to the next, less the steps that Android makes when it re-estimates it. */
function biasChanges(seconds: Second[]): { smooth: number[][]; steps: number } {
  const changes = seconds.slice(1).map((to, i) => change(seconds[i].meanRateDegPerS, to.meanRateDegPerS));
  const usual = median(changes.map((each) => Math.hypot(...each)));
  const largest = Math.max(CHECK_TUNING.stepFloorDegPerS, CHECK_TUNING.stepRatio * usual);
  const smooth = changes.filter((each) => Math.hypot(...each) <= largest);
  return { smooth, steps: changes.length - smooth.length };
}

/** Overlapping Allan deviation of a series, given as its changes from second to second. */
function allanDeviation(changes: number[], windowS: number): number {
  const series = [0];
  for (const each of changes) series.push(series[series.length - 1] + each);
  const windowMean = (start: number): number => mean(series.slice(start, start + windowS));
  const differences = series.slice(2 * windowS - 1).map((_, i) => windowMean(i + windowS) - windowMean(i));
  return rms(differences) / Math.SQRT2;
}

export function figuresOf(seconds: Second[]): { figures: PhoneFigures; steps: number } {
  const { smooth, steps } = biasChanges(seconds);
  const perAxis = (windowS: number): number[] =>
    AXES.map((axis) =>
      allanDeviation(
        smooth.map((each) => each[axis]),
        windowS,
      ),
    );
  const biasWindowS = Math.min(CHECK_TUNING.biasWindowS, Math.ceil(smooth.length / 2));
  const figures = {
    hasGyroscope: true,
    gyroNoiseDegPerS: seconds.length > 0 ? rms(seconds.map((second) => second.noiseDegPerS)) : null,
    allanDeviationDegPerS: smooth.length > 0 ? rms(perAxis(1)) : null,
    biasStabilityDegPerS: smooth.length > 0 ? Math.max(...perAxis(biasWindowS)) : null,
    sampleHz: seconds.length > 0 ? Math.round(mean(seconds.map((second) => second.samples))) : null,
  };
  return { figures, steps };
}
