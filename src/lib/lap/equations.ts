import { WHEELS, type Wheel } from '../alignment/wheels';
import { X, Y, Z } from '../inertial/bracket-attitude';
import type { Gaussian, Linear } from '../inertial/gaussian';
import type { Equation } from '../inertial/least-squares';
import { apply, column, fromColumns, transpose, type Mat3 } from '../inertial/rotation';
import { vectorAt } from '../inertial/sensor-model';
import { add, cross, dot, scale, unit, type Vec3 } from '../inertial/vector';
import { headingOf, pointerOf, type FittedHold } from './bearings';
import { stanceOf } from './order';

/** Where each unknown of the car and its floor stands, all in radians. */
export const UNKNOWN = {
  /** One for each wheel. Camber is against the plane that the car stands on. */
  toe: 0,
  camber: 4,
  /** How the floor beside each tire leans from that plane, toward the car's x and y. */
  unevenAlong: 8,
  unevenAcross: 12,
  /** A small turn of the car about its own x, y and z. */
  car: 16,
  /** Each sill's angle to the centerline. */
  taper: 19,
  /** A floor that falls away on both sides, or along one side and not the other. Neither tilts the car. */
  crown: 20,
  twist: 21,
  /** The phone's turn in its cradle about the bracket's X and Y: since calibration, and during the lap. */
  reseat: 22,
  slip: 24,
} as const;

export const unknownOf = (first: number, wheel: Wheel): number => first + WHEELS.indexOf(wheel);

/** One thing that a hold says about the car. */
export interface HoldEquation extends Omit<Equation, 'variance'> {
  /** Its place in the lap. */
  hold: number;
  subject: 'toe' | 'camber' | 'sill' | 'floor';
  /** The bracket's axis whose seating limits it. */
  axis: number;
  measured: Linear;
  /** Its change for a turn of the phone in its cradle about the bracket's X and Y. */
  cradle: [number, number];
}

/** `worldFromCar` closely enough for the rest to be linear: z is the floor's normal, so toe is taken in its plane. */
export function roughCar(holds: readonly FittedHold[]): Mat3 {
  const total = (stance: string, direction: (hold: FittedHold) => Vec3): Vec3 =>
    holds
      .filter(({ kind }) => stanceOf(kind) === stance)
      .map(direction)
      .reduce(add);
  const up = unit(total('floor', ({ attitude }) => attitude.axis(Z)));
  const forward = unit(cross(total('wheel', pointerOf), up));
  return fromColumns(forward, cross(up, forward), up);
}

export function holdEquations(
  holds: readonly FittedHold[],
  belief: Gaussian,
  worldFromCar: Mat3,
): HoldEquation[] {
  const [forward, left, up] = [X, Y, Z].map((axis) => column(worldFromCar, axis));
  return holds.flatMap((fitted, hold) => {
    const { attitude, wheel, kind, side } = fitted;
    const equation = (
      subject: HoldEquation['subject'],
      axis: number,
      measured: Linear,
      own: [unknown: number, weight: number][],
    ): HoldEquation => {
      const byCar = apply(transpose(worldFromCar), vectorAt(measured.weight, 0));
      const [byX, byY] = vectorAt(measured.weight, 3);
      const terms = [
        ...own,
        ...byCar.map((weight, k) => [UNKNOWN.car + k, weight]),
        [UNKNOWN.reseat, byX],
        [UNKNOWN.reseat + 1, byY],
      ];
      const unknowns = { index: terms.map(([index]) => index), weight: terms.map(([, weight]) => weight) };
      return {
        hold,
        subject,
        axis,
        measured,
        unknowns,
        cradle: [byX, byY],
        residual: belief.meanOf(measured),
      };
    };

    if (kind === 'sill') {
      return [equation('sill', X, headingOf(fitted, scale(forward, -1), up), [[UNKNOWN.taper, side]])];
    }
    if (kind === 'floor') {
      return [X, Y].map((axis) => {
        const [along, across] = [dot(attitude.axis(axis), forward), dot(attitude.axis(axis), left)];
        return equation('floor', axis, attitude.along(axis, up), [
          [unknownOf(UNKNOWN.unevenAlong, wheel), -along],
          [unknownOf(UNKNOWN.unevenAcross, wheel), -across],
          [UNKNOWN.twist, -side * along],
          [UNKNOWN.crown, -side * across],
        ]);
      });
    }
    const outward = attitude.axis(Z);
    const lean = attitude.angle(Math.asin(dot(outward, up)), unit(cross(outward, up)));
    return [
      equation('toe', X, headingOf(fitted, left, up), [[unknownOf(UNKNOWN.toe, wheel), -side]]),
      equation('camber', Y, lean, [[unknownOf(UNKNOWN.camber, wheel), -1]]),
    ];
  });
}
