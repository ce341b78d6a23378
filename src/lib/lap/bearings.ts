import { isLeft } from '../alignment/wheels';
import { BracketAttitude, X, Z } from '../inertial/bracket-attitude';
import type { Fit } from '../inertial/fit';
import type { Linear } from '../inertial/gaussian';
import type { Mat3 } from '../inertial/rotation';
import { cross, dot, scale, subtract, UNIT_Z, type Vec3 } from '../inertial/vector';
import type { LapHold } from './order';

export interface FittedHold extends LapHold {
  attitude: BracketAttitude;
  middleS: number;
  /** +1 on the car's left, −1 on its right. */
  side: number;
}

export function fittedHolds(holds: readonly LapHold[], fit: Fit, phoneFromBracket: Mat3): FittedHold[] {
  return holds.map((hold, i) => ({
    ...hold,
    attitude: new BracketAttitude(fit, i, phoneFromBracket),
    middleS: fit.holds[i].plateau.middleS,
    side: isLeft(hold.wheel) ? 1 : -1,
  }));
}

/** The direction that a hold measures: to the car's left on a wheel, to its rear on a sill. */
export function pointerOf({ attitude, kind, side }: FittedHold): Vec3 {
  return scale(attitude.axis(kind === 'A' || kind === 'B' ? Z : X), side);
}

/** The heading of a hold's pointer, counter-clockwise about `up` from `zero`. */
export function headingOf(hold: FittedHold, zero: Vec3, up: Vec3 = UNIT_Z): Linear {
  const pointer = pointerOf(hold);
  const rise = dot(pointer, up);
  const flat = subtract(pointer, scale(up, rise));
  const value = Math.atan2(dot(cross(zero, flat), up), dot(zero, flat));
  return hold.attitude.angle(value, subtract(up, scale(flat, rise / dot(flat, flat))));
}
