import { gravityIn, type Gravity } from './gravity';
import { scatterOf, unsteadinessOf } from './gyro-noise';
import type { Span, TickLog } from './ticks';
import { TUNING } from './tuning';
import { add, dot, scale, subtract, ZERO, type Vec3 } from './vector';

/** A stretch in which the gyroscope reads one steady rate: its bias, if the phone is at rest. */
export interface Plateau extends Span, Gravity {
  middleS: number;
  /** The plain mean over this long would be as noisy as `rate`. */
  weightS: number;
  rate: Vec3;
  /** What an unsteady hand adds to the variance of `rate`, on each axis. */
  handVariance: number;
  /** Of the turn that an unsteady hand hid between the plateau's two ends, on each axis. */
  turnVariance: number;
}

/** Left out at each end of a rest until its edges are known. */
const MARGIN_S = 0.3;
const SHORTEST_S = 0.3;
/** χ² above which a smoothed rate at a rest's edge still belongs to the move. */
const EDGE_CHI_SQUARED = 7;
/** The slow first or last part of a move hides in the noise for about this long. */
const EDGE_GUARD_S = 0.05;

const squared = (v: Vec3): number => dot(v, v);

/** The variance of a plain mean rate over `seconds` in a hand's hold. */
const meanVariance = (noise: number, seconds: number): number =>
  noise ** 2 / seconds + 2 * (TUNING.tremorRad / seconds) ** 2;

export const rateVariance = ({ weightS, handVariance }: Plateau, noise: number): number =>
  noise ** 2 / weightS + handVariance;

export function interiorOf(ticks: TickLog, rest: Span): Span {
  return { from: ticks.offset(rest.from, MARGIN_S), to: ticks.offset(rest.to, -MARGIN_S) };
}

/** How much of tick `i` belongs to the plateau; the rest belongs to the move beside it. */
export function fade(ticks: TickLog, { from, to }: Span, i: number): number {
  const middleS = ticks.startS(i) + ticks.durationS(i) / 2;
  return Math.min(
    1,
    (middleS - ticks.startS(from)) / TUNING.fadeS,
    (ticks.startS(to) - middleS) / TUNING.fadeS,
  );
}

function summarisePlateau(ticks: TickLog, span: Span, noise: number): Plateau {
  const { from, to } = span;
  const shares = Array.from({ length: to - from }, (_, k) => fade(ticks, span, from + k));
  const share = (i: number): number => shares[i - from];
  let sum = 0;
  let sumOfSquares = 0;
  for (let i = from; i < to; i++) {
    sum += share(i) * ticks.durationS(i);
    sumOfSquares += share(i) ** 2 * ticks.durationS(i);
  }
  const { tremor, wobble } = unsteadinessOf(scatterOf(ticks, span), noise);
  const turnVariance = (2 * tremor) / TUNING.fadeS + wobble * sum;
  return {
    from,
    to,
    middleS: (ticks.startS(from) + ticks.startS(to)) / 2,
    weightS: (sum * sum) / sumOfSquares,
    rate: ticks.meanRate(span, share),
    ...gravityIn(ticks, span),
    handVariance: turnVariance / (sum * sum),
    turnVariance,
  };
}

/** Cuts a rest where its rate steps, and leaves out the ends that still belong to the moves. */
export function findPlateaus(ticks: TickLog, rest: Span, noise: number): Plateau[] {
  const interior = interiorOf(ticks, rest);
  const count = interior.to - interior.from;
  const restS = ticks.spanS(interior);
  // A pause of minutes gets longer pieces, so that it does not slow the fit.
  const pieces = Math.ceil(Math.min(restS / TUNING.longestPlateauS, Math.sqrt(restS)));
  const cut = (k: number): number => interior.from + Math.round((k * count) / pieces);
  const spans = Array.from({ length: pieces }, (_, k) =>
    splitAtStep(ticks, { from: cut(k), to: cut(k + 1) }, noise),
  ).flat();
  const first = spans[0];
  const last = spans[spans.length - 1];
  const from = findEdge(ticks, first, rest.from, 1, noise);
  last.to = findEdge(ticks, last, rest.to, -1, noise);
  first.from = from;
  return spans.map((span) => summarisePlateau(ticks, span, noise));
}

function splitAtStep(ticks: TickLog, span: Span, noise: number): Span[] {
  const totalS = ticks.spanS(span);
  const total = scale(ticks.meanRate(span), totalS);
  let before = ZERO;
  let best = { at: 0, chiSquared: TUNING.stepChiSquared as number };
  for (let at = span.from + 1; at < span.to; at++) {
    before = add(before, ticks.angle(at - 1));
    const beforeS = ticks.spanS({ from: span.from, to: at });
    const afterS = totalS - beforeS;
    if (beforeS < SHORTEST_S || afterS < SHORTEST_S) continue;
    const step = subtract(scale(subtract(total, before), 1 / afterS), scale(before, 1 / beforeS));
    const chiSquared = squared(step) / (meanVariance(noise, beforeS) + meanVariance(noise, afterS));
    if (chiSquared > best.chiSquared) best = { at, chiSquared };
  }
  if (!best.at) return [span];
  return [
    { from: span.from, to: best.at },
    { from: best.at, to: span.to },
  ];
}

/** Walks in from a rest's `outer` end until the smoothed rate is the plateau's. */
function findEdge(ticks: TickLog, span: Span, outer: number, inward: 1 | -1, noise: number): number {
  const level = ticks.meanRate(span);
  const limit = EDGE_CHI_SQUARED * meanVariance(noise, TUNING.smoothingS);
  const farthest = ticks.offset(inward > 0 ? span.to : span.from, -inward * SHORTEST_S);
  let edge = outer;
  for (; (farthest - edge) * inward > 0; edge += inward) {
    const inner = ticks.offset(edge, inward * TUNING.smoothingS);
    const window = { from: Math.min(edge, inner), to: Math.max(edge, inner) };
    if (squared(subtract(ticks.meanRate(window), level)) < limit) break;
  }
  const guarded = ticks.offset(edge, inward * EDGE_GUARD_S);
  return (farthest - guarded) * inward > 0 ? guarded : edge;
}
