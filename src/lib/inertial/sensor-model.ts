import { apply, type Mat3 } from './rotation';
import { GRAVITY_M_S2 } from './sample';
import { add, scale, subtract, type Vec3 } from './vector';

/**
 * Where each unknown stands in the fit's state. The first `MODEL_SIZE` are what a calibration stores:
 *
 *     rate  = (I + gyroMatrix) (gyro − bias − gSensitivity · accel / g)
 *     force = (I + accelMatrix) (accel − accelBias)
 */
export const STATE = {
  /** 3×3 by rows. */
  gyroMatrix: 0,
  /** 3×3 by rows, rad/s per g. */
  gSensitivity: 9,
  /** m/s². */
  accelBias: 18,
  /** Symmetric, which fixes the phone's axes: xx, yy, zz, xy, xz, yz. */
  accelMatrix: 21,
  /** A small turn about the bracket's axes on top of the mount, rad. */
  mount: 27,
  /** rad/s, and its ramp in rad/s². */
  bias: 30,
  ramp: 33,
  /** In the world's axes, rad/s. */
  earth: 36,
  /** A small turn about the world's axes on top of the integrated attitude, rad. */
  attitude: 39,
} as const;
export const MODEL_SIZE = 30;
export const STATE_SIZE = 42;

/** The entry of `accelMatrix` for each row and column. */
export const SYMMETRIC_ENTRY: Mat3 = [0, 3, 4, 3, 1, 5, 4, 5, 2];

export const vectorAt = (values: ArrayLike<number>, at: number): Vec3 => [
  values[at],
  values[at + 1],
  values[at + 2],
];

export const matrixAt = (values: ArrayLike<number>, at: number): Mat3 => [
  ...vectorAt(values, at),
  ...vectorAt(values, at + 3),
  ...vectorAt(values, at + 6),
];

/** The corrections that one set of model values makes to raw samples. */
export class SensorModel {
  readonly accelBias: Vec3;
  private readonly gyroMatrix: Mat3;
  private readonly gSensitivity: Mat3;
  private readonly accelMatrix: Mat3;

  constructor(readonly values: readonly number[] = new Array<number>(MODEL_SIZE).fill(0)) {
    this.gyroMatrix = matrixAt(values, STATE.gyroMatrix);
    this.gSensitivity = matrixAt(values, STATE.gSensitivity);
    this.accelBias = vectorAt(values, STATE.accelBias);
    this.accelMatrix = matrixAt(
      SYMMETRIC_ENTRY.map((entry) => values[STATE.accelMatrix + entry]),
      0,
    );
  }

  /** The gyroscope's reading without the part that the accelerometer's explains. */
  withoutG(gyro: Vec3, accel: Vec3): Vec3 {
    return subtract(gyro, scale(apply(this.gSensitivity, accel), 1 / GRAVITY_M_S2));
  }

  /** Applies the gyroscope's matrix to a bias-free rate or angle. */
  scaled(turn: Vec3): Vec3 {
    return add(turn, apply(this.gyroMatrix, turn));
  }

  force(accel: Vec3): Vec3 {
    const centred = subtract(accel, this.accelBias);
    return add(centred, apply(this.accelMatrix, centred));
  }
}
