import type { Fit } from './fit';
import type { Linear } from './gaussian';
import { apply, column, fromRotationVector, multiply, transpose, type Mat3 } from './rotation';
import { STATE, vectorAt } from './sensor-model';
import { cross, dot, type Vec3 } from './vector';

export const X = 0;
export const Y = 1;
export const Z = 2;

/** The bracket in one hold, as the fit has it. */
export class BracketAttitude {
  readonly worldFromBracket: Mat3;
  private readonly index: number;
  private readonly correction: Vec3;
  private readonly mountTurn: Vec3;

  constructor({ belief, holds }: Fit, hold: number, phoneFromBracket: Mat3) {
    const { index, worldFromPhone } = holds[hold];
    this.index = index;
    this.correction = vectorAt(belief.mean, index);
    this.mountTurn = vectorAt(belief.mean, STATE.mount);
    this.worldFromBracket = multiply(
      multiply(fromRotationVector(this.correction), worldFromPhone),
      multiply(phoneFromBracket, fromRotationVector(this.mountTurn)),
    );
  }

  axis(axis: number): Vec3 {
    return column(this.worldFromBracket, axis);
  }

  inBracketAxes(world: Vec3): Vec3 {
    return apply(transpose(this.worldFromBracket), world);
  }

  /** An angle that is `value` now, and grows by `gradient` · a small turn about the world's axes. */
  angle(value: number, gradient: Vec3): Linear {
    const local = this.inBracketAxes(gradient);
    const { index } = this;
    return {
      value: value - dot(gradient, this.correction) - dot(local, this.mountTurn),
      index: [index, index + 1, index + 2, STATE.mount, STATE.mount + 1, STATE.mount + 2],
      weight: [...gradient, ...local],
    };
  }

  /** How far one of the bracket's axes points along a direction in the world. */
  along(axis: number, direction: Vec3): Linear {
    return this.angle(dot(this.axis(axis), direction), cross(this.axis(axis), direction));
  }
}
