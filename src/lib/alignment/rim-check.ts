import type { LapMeasurement, WheelMeasurement } from '../lap/measurement';
import { halfDifference, mean, sum } from './angle';
import { perAxle, perWheel, wheelList, WHEELS, type Wheel } from './wheels';

/** The runout that wheel makers allow, 0.7 to 1 mm at the lip, as an angle. */
export const USUAL_RUNOUT_DEG = 0.1;

/** Past these, two laps are not one car on bent rims. Camber's is wider as its readings are coarser. */
const PLAUSIBLE_RUNOUT_DEG = { toe: 0.25, frontPairToe: 0.25 + USUAL_RUNOUT_DEG, camber: 0.5 };

/**
 * How far two usual front rims can imitate, and so hide, a steering shift: the one-sided 95% bound on
 * half the difference of two runouts that are each within `USUAL_RUNOUT_DEG` 95% of the time.
 */
const HIDDEN_SHIFT_DEG = 0.06;

/** The part of a lap's measurement that results are derived from. */
export type Angles = Pick<
  LapMeasurement,
  'wheels' | 'totalToeIntervalDeg' | 'thrustIntervalDeg' | 'steerAheadIntervalDeg'
>;

/** What each rim added to the first lap's readings, and took from the second's. */
export interface Runout {
  /** The front rims are known only as a sum, as a steering shift moves them by opposite amounts. */
  toeDeg: { frontPair: number; RL: number; RR: number };
  camberDeg: Record<Wheel, number>;
  /** Half the change in where the front wheels point: their rims, a steering shift, or both. */
  steeringDeg: number;
}

export type RimCheck =
  | { state: 'none' }
  | { state: 'removed'; runout: Runout }
  | { state: 'refused'; reason: string; wheels: Wheel[] };

function runoutOf(first: Angles, second: Angles): Runout {
  const toe = perWheel((wheel) => halfDifference(first.wheels[wheel].toeDeg, second.wheels[wheel].toeDeg));
  return {
    toeDeg: { frontPair: sum(toe.FL, toe.FR), RL: toe.RL, RR: toe.RR },
    camberDeg: perWheel((wheel) =>
      halfDifference(first.wheels[wheel].camberDeg, second.wheels[wheel].camberDeg),
    ),
    steeringDeg: halfDifference(toe.FL, toe.FR),
  };
}

function refusalOf({ toeDeg, camberDeg, steeringDeg }: Runout): RimCheck | null {
  const wheels = WHEELS.filter(
    (wheel) =>
      Math.abs(camberDeg[wheel]) > PLAUSIBLE_RUNOUT_DEG.camber ||
      (wheel === 'RL' || wheel === 'RR'
        ? Math.abs(toeDeg[wheel]) > PLAUSIBLE_RUNOUT_DEG.toe
        : Math.abs(toeDeg.frontPair) > PLAUSIBLE_RUNOUT_DEG.frontPairToe),
  );
  if (wheels.length > 0) {
    const reason = `The two laps differ at ${wheelList(wheels)} by more than a usable rim can explain. Something was adjusted or loaded in between, a prong missed the lip, or a rim or joint is damaged.`;
    return { state: 'refused', reason, wheels };
  }
  if (Math.abs(steeringDeg) > PLAUSIBLE_RUNOUT_DEG.frontPairToe) {
    const reason =
      'The front wheels pointed different ways in the two laps: the steering wheel was not centered in one of them.';
    return { state: 'refused', reason, wheels: ['FL', 'FR'] };
  }
  return null;
}

const larger = (a: number, b: number): number => (Math.abs(b) > Math.abs(a) ? b : a);

/** The interval of the mean of two laps whose errors are independent, as toe's are. */
const ofMean = (a: number, b: number): number => Math.hypot(a, b) / 2;

function meanWheel(a: WheelMeasurement, b: WheelMeasurement): WheelMeasurement {
  return {
    toeDeg: mean(a.toeDeg, b.toeDeg),
    toeIntervalDeg: ofMean(a.toeIntervalDeg, b.toeIntervalDeg),
    camberDeg: mean(a.camberDeg, b.camberDeg),
    // Both laps share the calibration's camber zero, so their mean is no surer.
    camberIntervalDeg: mean(a.camberIntervalDeg, b.camberIntervalDeg),
    floorSlopeDeg: larger(a.floorSlopeDeg, b.floorSlopeDeg),
    repeatDiffDeg: larger(a.repeatDiffDeg, b.repeatDiffDeg),
  };
}

/**
 * Combines a lap with a second one taken after half a wheel turn, in which runout has the other sign.
 * A refused pair gives the first lap's angles.
 */
export function applyRimCheck(first: Angles, second: Angles | null): { angles: Angles; rimCheck: RimCheck } {
  if (!second) return { angles: first, rimCheck: { state: 'none' } };
  const runout = runoutOf(first, second);
  const refusal = refusalOf(runout);
  if (refusal) return { angles: first, rimCheck: refusal };

  // The mean is half a steering shift away from either lap: what was seen, plus what the rims could hide.
  const withShift = (intervalDeg: number): number =>
    Math.abs(runout.steeringDeg) + Math.hypot(intervalDeg, HIDDEN_SHIFT_DEG);
  const wheels = perWheel((wheel) => meanWheel(first.wheels[wheel], second.wheels[wheel]));
  for (const front of [wheels.FL, wheels.FR]) front.toeIntervalDeg = withShift(front.toeIntervalDeg);

  return {
    angles: {
      wheels,
      totalToeIntervalDeg: perAxle((axle) =>
        ofMean(first.totalToeIntervalDeg[axle], second.totalToeIntervalDeg[axle]),
      ),
      thrustIntervalDeg: ofMean(first.thrustIntervalDeg, second.thrustIntervalDeg),
      steerAheadIntervalDeg: withShift(ofMean(first.steerAheadIntervalDeg, second.steerAheadIntervalDeg)),
    },
    rimCheck: { state: 'removed', runout },
  };
}
