import { AXLE_WHEELS, perAxle, perWheel, type Wheel } from '../alignment/wheels';
import type { Mixture } from '../estimator/mixture';
import { halfWidthDeg, type Posterior, type Sum } from '../estimator/posterior';
import { row } from '../inertial/rotation';
import { DEG_PER_RAD } from '../inertial/vector';
import type { CarState } from './car-graph';
import type { Drift } from './drift';
import type { LapMeasurement } from './measurement';
import { sideOf } from './mishaps';

export type Angles = Omit<LapMeasurement, keyof Drift | 'readings'>;

/** Reads the alignment, and how well it is known, out of the car's fit. `floor` has the car's frame and its floor. */
export function anglesOf(
  fit: Pick<Mixture, 'of'>,
  floor: Posterior,
  car: CarState,
  repeatDiffDeg: Record<Wheel, number>,
): Angles {
  const deg = (sum: Sum): number => fit.of(sum).mean * DEG_PER_RAD;
  const interval = (...sum: Sum): number => halfWidthDeg(fit.of(sum).variance);
  const toe = (wheel: Wheel, weight = 1): Sum[number] => [car.toe[wheel], weight];
  const thrust = (weight: number): Sum => [toe('RL', weight / 2), toe('RR', -weight / 2)];
  const [noseUpRad, leftUpRad] = row(floor.get(car.frame), 2).map(Math.asin);

  return {
    wheels: perWheel((wheel) => ({
      toeDeg: deg([toe(wheel)]),
      toeIntervalDeg: interval(toe(wheel)),
      camberDeg: deg([[car.camber[wheel], 1]]),
      camberIntervalDeg: interval([car.camber[wheel], 1]),
      floorSlopeDeg:
        (sideOf(wheel) * (floor.get(car.across[wheel])[0] - leftUpRad) + floor.get(car.crown)[0]) *
        DEG_PER_RAD,
      repeatDiffDeg: repeatDiffDeg[wheel],
    })),
    floorPitchDeg: noseUpRad * DEG_PER_RAD,
    totalToeIntervalDeg: perAxle((axle) =>
      interval(toe(AXLE_WHEELS[axle].left), toe(AXLE_WHEELS[axle].right)),
    ),
    crossCamberIntervalDeg: perAxle((axle) =>
      interval([car.camber[AXLE_WHEELS[axle].left], 1], [car.camber[AXLE_WHEELS[axle].right], -1]),
    ),
    thrustLineToeIntervalDeg: {
      FL: interval(toe('FL'), ...thrust(-1)),
      FR: interval(toe('FR'), ...thrust(1)),
    },
    thrustIntervalDeg: interval(...thrust(1)),
    steerAheadIntervalDeg: interval(toe('FL', 0.5), toe('FR', -0.5), ...thrust(-1)),
  };
}
