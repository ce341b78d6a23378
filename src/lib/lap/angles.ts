import { AXLE_WHEELS, isLeft, perAxle, perWheel, type Wheel } from '../alignment/wheels';
import { halfWidthDeg } from '../inertial/gaussian';
import type { LeastSquares } from '../inertial/least-squares';
import { row, type Mat3 } from '../inertial/rotation';
import { DEG_PER_RAD } from '../inertial/vector';
import type { Drift } from './drift';
import { UNKNOWN, unknownOf } from './equations';
import type { LapMeasurement } from './measurement';

type Angles = Omit<LapMeasurement, keyof Drift | 'readings'>;

/** Reads the alignment, and how well it is known, out of the car's fit. */
export function anglesOf(
  fit: LeastSquares,
  worldFromCar: Mat3,
  repeatDiffDeg: Record<Wheel, number>,
): Angles {
  const estimate = (...terms: [unknown: number, weight: number][]): { deg: number; intervalDeg: number } => {
    const sum = fit.estimate({
      index: terms.map(([index]) => index),
      weight: terms.map(([, weight]) => weight),
    });
    return { deg: sum.mean * DEG_PER_RAD, intervalDeg: halfWidthDeg(sum.variance) };
  };
  const toe = (wheel: Wheel, weight = 1): [number, number] => [unknownOf(UNKNOWN.toe, wheel), weight];
  const [noseUpDeg, leftUpDeg] = row(worldFromCar, 2).map((rise) => Math.asin(rise) * DEG_PER_RAD);

  return {
    wheels: perWheel((wheel) => {
      const side = isLeft(wheel) ? 1 : -1;
      const uneven = unknownOf(UNKNOWN.unevenAcross, wheel);
      const ownToe = estimate(toe(wheel));
      const camber = estimate([unknownOf(UNKNOWN.camber, wheel), 1], [uneven, -side]);
      return {
        toeDeg: ownToe.deg,
        toeIntervalDeg: ownToe.intervalDeg,
        camberDeg: camber.deg,
        camberIntervalDeg: camber.intervalDeg,
        floorSlopeDeg: side * (estimate([uneven, 1], [UNKNOWN.car, -1]).deg - leftUpDeg),
        repeatDiffDeg: repeatDiffDeg[wheel],
      };
    }),
    floorPitchDeg: noseUpDeg - estimate([UNKNOWN.car + 1, 1]).deg,
    totalToeIntervalDeg: perAxle(
      (axle) => estimate(toe(AXLE_WHEELS[axle].left), toe(AXLE_WHEELS[axle].right)).intervalDeg,
    ),
    thrustIntervalDeg: estimate(toe('RL', 0.5), toe('RR', -0.5)).intervalDeg,
    steerAheadIntervalDeg: estimate(toe('FL', 0.5), toe('FR', -0.5), toe('RL', -0.5), toe('RR', 0.5))
      .intervalDeg,
  };
}
