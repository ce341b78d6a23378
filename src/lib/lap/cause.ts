import { axleOf, WHEEL_NAMES, WHEELS, type Wheel } from '../alignment/wheels';
import { FAULT_REASONS } from '../capture/faults';
import { X } from '../inertial/bracket-attitude';
import type { Segment } from '../inertial/evidence';
import type { Roughness } from '../inertial/fit';
import { LeastSquares } from '../inertial/least-squares';
import { USUAL_ROUGHNESS } from '../inertial/roughness';
import { RIM_SEAT_MM, seatVariance } from '../inertial/seating';
import { RAD_PER_DEG } from '../inertial/vector';

/** Something that happens between two visits, and the wheels whose heading it changes. */
interface Mishap {
  wheels: Wheel[];
  reason: string;
}

const RECENTER = 'Center the steering wheel, fix it in place, and measure again.';

const MISHAPS: Mishap[] = [
  {
    wheels: ['FL', 'FR'],
    reason: 'Both front wheels turned the same way, so the steering most likely moved.',
  },
  {
    wheels: ['RR', 'FR'],
    reason: 'The heading jumped part way round: the car moved, or the phone was jolted in its cradle.',
  },
  ...WHEELS.map((wheel) => ({
    wheels: [wheel],
    reason: `The ${WHEEL_NAMES[wheel]} wheel stands out: ${axleOf(wheel) === 'front' ? 'the steering moved, ' : ''}the wheel has play, or a prong was off the lip.`,
  })),
];

const MISHAP_RAD = 0.3 * RAD_PER_DEG;
const SHARED_RAD = 5 * RAD_PER_DEG;
/** Noise is the usual cause. These are the log odds against it from which a mishap is named, and acted on. */
const MISHAP_ODDS = { named: 2, sure: 4 };
/** Lost samples are named when they may hide this much turn. */
const LOST_RAD = 0.03 * RAD_PER_DEG;

/**
 * The mishap that best explains each wheel's change between visits, or null when sensor error alone does.
 * Another round would agree with steering that is off center, so it cannot mend that.
 */
export function likelyMishap(
  residualsDeg: readonly number[],
  covariance: number[][],
): { reason: string; mendable: boolean } | null {
  const logLikelihood = (moved: Wheel[]): number => {
    const equations = WHEELS.map((wheel, i) => ({
      residual: residualsDeg[i] * RAD_PER_DEG,
      unknowns: { index: [0, 1], weight: [1, Number(moved.includes(wheel))] },
      variance: seatVariance(X, RIM_SEAT_MM[0]),
    }));
    return new LeastSquares(equations, covariance, [SHARED_RAD ** 2, MISHAP_RAD ** 2]).logLikelihood;
  };
  const scores = MISHAPS.map(({ wheels }) => logLikelihood(wheels));
  const best = Math.max(...scores);
  const odds = best - logLikelihood([]);
  if (odds < MISHAP_ODDS.named) return null;
  const { wheels, reason } = MISHAPS[scores.indexOf(best)];
  const steered = odds > MISHAP_ODDS.sure && wheels.every((wheel) => axleOf(wheel) === 'front');
  return { reason: steered ? `${reason} ${RECENTER}` : reason, mendable: !steered };
}

/** What the sensors did in these moves, beyond their usual noise, that spoils a heading. */
export function sensorReason(
  segments: readonly Segment[],
  roughness: Roughness = USUAL_ROUGHNESS,
): string | null {
  const doubt = segments.reduce((sum, { move }) => sum + (move?.doubt ?? 0), 0);
  if (doubt > LOST_RAD ** 2) return FAULT_REASONS.gap;
  if (segments.some(({ step, move }) => step && move))
    return "The gyroscope's zero jumped during the lap, which some phones do by themselves.";
  if (roughness.biasWalk > 3 * USUAL_ROUGHNESS.biasWalk)
    return "The gyroscope's zero wandered. Let the phone settle to the temperature here, and keep the moves short.";
  return null;
}

export const NOISE_REASON =
  'The likeliest cause is gyroscope noise, which adds up while the bracket is carried. Keep the moves short, and lay the bracket down if you pause.';
