import Decimal from 'decimal.js';
import { LIMITS } from '../limits';
import { difference, halfDifference, sum } from './angle';
import {
  calibrationDoubts,
  confidenceFrom,
  floorDoubts,
  intervalDoubts,
  repeatDoubts,
  type Confidence,
  type Doubt,
} from './confidence';
import { showsAsZero } from './format';
import { applyRimCheck, type Angles, type RimCheck } from './rim-check';
import {
  DEFAULT_STEERING_RATIO,
  eitherSide,
  midpointDeg,
  perWheelRange,
  specState,
  STEER_AHEAD_MAX_DEG,
  worstState,
  type Range,
  type SpecState,
  type VehicleSpec,
} from './spec';
import { AXLE_WHEELS, axleOf, perAxle, perWheel, WHEELS, type Axle, type Wheel } from './wheels';

/** An unrounded angle with its 95% half-width, its range and its two verdicts. */
export interface RatedAngle {
  deg: number;
  intervalDeg: number;
  range: Range;
  state: SpecState;
  confidence: Confidence;
}

interface WheelResult {
  toe: RatedAngle;
  camber: RatedAngle;
  floorSlopeDeg: number;
  confidence: Confidence;
}

export interface AlignmentResults {
  spec: VehicleSpec;
  wheels: Record<Wheel, WheelResult>;
  totalToe: Record<Axle, RatedAngle>;
  /** Positive when the rear axle points right. */
  thrust: RatedAngle;
  offendingWheel: 'RL' | 'RR' | null;
  /** At the road wheels; positive when they point right of the thrust line. */
  steerAhead: RatedAngle;
  steeringRatio: number;
  /** Where the driver holds the steering wheel to go straight; positive to the right. */
  steeringWheelDeg: number;
  rimCheck: RimCheck;
  /** The worst of any value. */
  state: SpecState;
  /** The lowest of the four wheels, or Low when the steering clearly shifted in a rim check. */
  confidence: Confidence;
}

interface AlignmentInput {
  measurement: Angles;
  /** The second lap, with the car rolled half a wheel turn. */
  rimCheck?: Angles | null;
  spec: VehicleSpec;
  calibrationAgeDays: number;
  steeringRatio?: number;
}

function rated(deg: number, intervalDeg: number, range: Range, doubts: Doubt[]): RatedAngle {
  return { deg, intervalDeg, range, state: specState(deg, range), confidence: confidenceFrom(doubts) };
}

function offendingWheelOf(angles: Angles, thrustDeg: number, rearTotal: Range): 'RL' | 'RR' | null {
  if (showsAsZero(thrustDeg)) return null;
  const idealDeg = midpointDeg(perWheelRange(rearTotal));
  const distance = (wheel: Wheel): number => Math.abs(difference(angles.wheels[wheel].toeDeg, idealDeg));
  return distance('RR') > distance('RL') ? 'RR' : 'RL';
}

function refusalDoubts(wheel: Wheel, rimCheck: RimCheck): Doubt[] {
  if (rimCheck.state !== 'refused' || !rimCheck.wheels.includes(wheel)) return [];
  const remedy = 'Look over the rim and its joints, center the steering wheel, then measure again.';
  return [{ level: 'Low', reason: 'The rim check disagreed with the first lap.', remedy }];
}

/** After a rim check, on the values that depend on where the steering stood. */
function steeringDoubts(rimCheck: RimCheck): Doubt[] {
  if (rimCheck.state !== 'removed') return [];
  const shifted = Math.abs(rimCheck.runout.steeringDeg) > LIMITS.mediumIntervalDeg;
  return [
    {
      level: shifted ? 'Low' : 'Medium',
      reason: `The steering ${shifted ? 'seems to' : 'may'} have shifted as the car was rolled, which widens the ± of each front wheel. Total toe is not affected.`,
      remedy: 'Set the total, then check on a straight road that the steering wheel is centered.',
    },
  ];
}

/** Everything that is shown of a lap that passed its gates. */
export function deriveResults(input: AlignmentInput): AlignmentResults {
  const { measurement, spec, calibrationAgeDays, steeringRatio = DEFAULT_STEERING_RATIO } = input;
  const { angles, rimCheck } = applyRimCheck(measurement, input.rimCheck ?? null);
  const steering = steeringDoubts(rimCheck);
  const doubts = perWheel((wheel) => [
    ...refusalDoubts(wheel, rimCheck),
    ...repeatDoubts(wheel, angles.wheels[wheel].repeatDiffDeg),
    ...floorDoubts(wheel, angles.wheels[wheel].floorSlopeDeg),
    ...calibrationDoubts(calibrationAgeDays),
    ...intervalDoubts(`Total toe on the ${axleOf(wheel)} axle`, angles.totalToeIntervalDeg[axleOf(wheel)]),
  ]);
  const allDoubts = WHEELS.flatMap((wheel) => doubts[wheel]);

  const wheels = perWheel((wheel): WheelResult => {
    const { toeDeg, toeIntervalDeg, camberDeg, camberIntervalDeg, floorSlopeDeg } = angles.wheels[wheel];
    const { totalToe, camber } = spec[axleOf(wheel)];
    const toeDoubts = axleOf(wheel) === 'front' ? [...doubts[wheel], ...steering] : doubts[wheel];
    return {
      toe: rated(toeDeg, toeIntervalDeg, perWheelRange(totalToe), toeDoubts),
      camber: rated(camberDeg, camberIntervalDeg, camber, doubts[wheel]),
      floorSlopeDeg,
      confidence: confidenceFrom(doubts[wheel]),
    };
  });

  const totalToe = perAxle((axle) => {
    const { left, right } = AXLE_WHEELS[axle];
    const totalDeg = sum(wheels[left].toe.deg, wheels[right].toe.deg);
    return rated(totalDeg, angles.totalToeIntervalDeg[axle], spec[axle].totalToe, [
      ...doubts[left],
      ...doubts[right],
    ]);
  });

  const thrustDeg = halfDifference(wheels.RL.toe.deg, wheels.RR.toe.deg);
  const thrust = rated(thrustDeg, angles.thrustIntervalDeg, eitherSide(spec.thrustMaxDeg), [
    ...doubts.RL,
    ...doubts.RR,
  ]);
  const steerAheadDeg = difference(halfDifference(wheels.FL.toe.deg, wheels.FR.toe.deg), thrustDeg);
  const steerAhead = rated(steerAheadDeg, angles.steerAheadIntervalDeg, eitherSide(STEER_AHEAD_MAX_DEG), [
    ...allDoubts,
    ...steering,
  ]);

  const perWheelValues = WHEELS.flatMap((wheel) => [wheels[wheel].toe, wheels[wheel].camber]);
  return {
    spec,
    wheels,
    totalToe,
    thrust,
    offendingWheel: offendingWheelOf(angles, thrustDeg, spec.rear.totalToe),
    steerAhead,
    steeringRatio,
    steeringWheelDeg: Decimal.mul(steerAheadDeg, -steeringRatio).toNumber(),
    rimCheck,
    state: worstState(
      [...perWheelValues, totalToe.front, totalToe.rear, thrust, steerAhead].map((value) => value.state),
    ),
    confidence: confidenceFrom([...allDoubts, ...steering.filter(({ level }) => level === 'Low')]),
  };
}
