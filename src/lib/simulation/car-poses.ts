import { isLeft, WHEELS, type Wheel } from '../alignment/wheels';
import { toeAsHeadingDeg, worldFromCar, type Car } from './car';
import { restingOn, seatedWithin, tilted, type Pose } from './pose';
import type { Rig } from './rig';

/** Standard deviations, new at each placing. */
export const PLACING = {
  /** At each prong. */
  rimMm: 0.02,
  wallMm: 0.045,
  sillMm: 0.05,
  floorMm: 0.09,
  /** How well the hand follows the bubbles. */
  levelDeg: 0.2,
  sillLeanDeg: 0.25,
  /** How square to the tire the bracket is laid. */
  floorHeadingDeg: 6,
} as const;

/** Stations count the wheels counter-clockwise round the car from the first FL, on past the fourth and back below 0. */
export const wheelAt = (station: number): Wheel => WHEELS[((station % 4) + 4) % 4];

/** Of a user who faces the car there, with every turn walked so far. */
export const headingAtDeg = (station: number): number => 180 * (1 + Math.floor(station / 2));

/** Upright against a face of the car, and levelled by the bubble. */
function upright(rig: Rig, car: Car, station: number, toeDeg: number, leanDeg: number, seatMm: number): Pose {
  const { random, world } = rig;
  const { imprecision } = world.user;
  const wheel = wheelAt(station);
  const levelDeg = (isLeft(wheel) ? 1 : -1) * car.slopeAlongDeg;
  const spinDeg = levelDeg + random.normal(PLACING.levelDeg * imprecision);
  return restingOn(
    worldFromCar(car),
    [headingAtDeg(station) + toeAsHeadingDeg(wheel, toeDeg), leanDeg, spinDeg],
    seatedWithin(random, seatMm * imprecision, world.riseMm),
  );
}

export function onWheel(rig: Rig, car: Car, station: number): Pose {
  const wheel = wheelAt(station);
  const { toe, camber } = car.runoutDeg[wheel];
  const sign = car.rolled ? -1 : 1;
  return upright(
    rig,
    car,
    station,
    car.toeDeg[wheel] + sign * toe,
    -car.camberDeg[wheel] - sign * camber,
    PLACING.rimMm,
  );
}

/** Only the outer prongs touch, so the hand sets the lean. */
export function onSill(rig: Rig, car: Car, station: number): Pose {
  const faceLeanDeg = car.sillSlantDeg + (isLeft(wheelAt(station)) ? 1 : -1) * car.slopeAcrossDeg;
  const onFace = upright(rig, car, station, car.sillTaperDeg, car.sillSlantDeg, PLACING.sillMm);
  const leanDeg = rig.random.normal(PLACING.sillLeanDeg * rig.world.user.imprecision);
  return tilted(onFace, [faceLeanDeg - leanDeg, 0, 0]);
}

/** `spinDeg` is ±90, by which end the user points at the tire. */
export function onFloor(rig: Rig, car: Car, station: number, spinDeg: number): Pose {
  const { random, world } = rig;
  return restingOn(
    worldFromCar(car),
    [headingAtDeg(station) + random.normal(PLACING.floorHeadingDeg), 90, spinDeg],
    seatedWithin(random, PLACING.floorMm * world.user.imprecision, world.riseMm),
  );
}
