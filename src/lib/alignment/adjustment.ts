import { LIMITS } from '../limits';
import { difference, half, shownDeg, sum } from './angle';
import { DEFAULT_TOE_DISPLAY, formatSize, type ToeDisplay } from './format';
import type { AlignmentResults } from './results';
import { midpointDeg, perWheelRange } from './spec';

export const FRONT_WHEELS = ['FL', 'FR'] as const;
export type FrontWheel = (typeof FRONT_WHEELS)[number];

interface Instruction {
  /** Toe less its target: positive when the front of the tire must go out. */
  amountDeg: number;
  onTarget: boolean;
  /** "Turn the front of the tire out 0.20°", or that it is on target. */
  text: string;
}

interface AdjustPlan {
  /** The toe to aim for. */
  targetToeDeg: number;
  /** What the bracket reads there: after a rim check, the target with the rim's runout as the wheel now stands. */
  rimTargetToeDeg: number;
}

const withinBand = (deg: number): boolean => shownDeg(deg).abs().lte(LIMITS.adjustBandDeg);

export const TURN_WORDS = 'Turn the front of the tire';

export const wayToTurn = (amountDeg: number): 'in' | 'out' => (amountDeg > 0 ? 'out' : 'in');

export function instructionFor(
  toeDeg: number,
  targetToeDeg: number,
  display = DEFAULT_TOE_DISPLAY,
): Instruction {
  const amountDeg = difference(toeDeg, targetToeDeg);
  const onTarget = withinBand(amountDeg);
  const turn = `${TURN_WORDS} ${wayToTurn(amountDeg)} ${formatSize(amountDeg, display)}`;
  return { amountDeg, onTarget, text: onTarget ? 'On target: leave it as it is' : turn };
}

/** On the thrust line, both front wheels point where the rear axle does, which centers the steering wheel. */
export function adjustPlan(results: AlignmentResults, wheel: FrontWheel, onThrustLine: boolean): AdjustPlan {
  const { spec, thrust, rimCheck } = results;
  const shiftDeg = onThrustLine ? thrust.deg : 0;
  const targetToeDeg = sum(
    midpointDeg(perWheelRange(spec.front.totalToe)),
    wheel === 'FL' ? shiftDeg : -shiftDeg,
  );
  // Only the pair's runout is known. Half on each wheel leaves total toe right.
  const runoutDeg = rimCheck.state === 'removed' ? half(rimCheck.runout.toeDeg.frontPair) : 0;
  return {
    targetToeDeg,
    rimTargetToeDeg: difference(targetToeDeg, runoutDeg),
  };
}

export const offersThrustLine = (results: AlignmentResults): boolean => !withinBand(results.thrust.deg);

/** The front is set against the rear, so a rear axle that is out comes first. */
export const rearNeedsWork = (results: AlignmentResults): boolean =>
  results.totalToe.rear.state !== 'in' || results.thrust.state !== 'in';

export const REAR_FIRST_ADVICE =
  'Fix the rear first, then measure again: the front wheels are set against the rear axle.';

/** What to do at one front wheel, going by the lap. */
export const lapInstruction = (
  results: AlignmentResults,
  wheel: FrontWheel,
  display: ToeDisplay,
): Instruction =>
  instructionFor(results.wheels[wheel].toe.deg, adjustPlan(results, wheel, false).targetToeDeg, display);
