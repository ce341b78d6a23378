import type { Prior } from '../inertial/fit';
import { Gaussian } from '../inertial/gaussian';
import { MODEL_SIZE } from '../inertial/sensor-model';
import { RAD_PER_DEG } from '../inertial/vector';
import type { SensorCalibration } from './record';

/** 1σ for each part of the sensor model. */
interface Spread {
  gyroScale: number;
  gyroCross: number;
  gSensitivityDegPerS: number;
  accelBiasMS2: number;
  accelScale: number;
  accelCross: number;
  mountDeg: number;
}

const BETWEEN_PHONES: Spread = {
  gyroScale: 0.02,
  gyroCross: 0.007,
  gSensitivityDegPerS: 0.03,
  accelBiasMS2: 0.4,
  accelScale: 0.02,
  accelCross: 0.01,
  mountDeg: 10,
};

/** Mostly temperature: a lap may be in a cold driveway, and its calibration indoors. */
const BETWEEN_DAYS: Spread = {
  gyroScale: 0.001,
  gyroCross: 0.0002,
  gSensitivityDegPerS: 0.001,
  accelBiasMS2: 0.02,
  accelScale: 0.0005,
  accelCross: 0.0001,
  mountDeg: 0.01,
};

function widened(mean: readonly number[], covariance: readonly number[], spread: Spread): Prior {
  const times = (count: number, sigma: number): number[] => new Array<number>(count).fill(sigma);
  const belief = new Gaussian(MODEL_SIZE);
  belief.covariance.set(covariance);
  [
    ...times(9, spread.gyroCross).map((sigma, entry) => (entry % 4 === 0 ? spread.gyroScale : sigma)),
    ...times(9, spread.gSensitivityDegPerS * RAD_PER_DEG),
    ...times(3, spread.accelBiasMS2),
    ...times(3, spread.accelScale),
    ...times(3, spread.accelCross),
    ...times(3, spread.mountDeg * RAD_PER_DEG),
  ].forEach((sigma, i) => belief.widen(i, i, sigma ** 2));
  return { mean, covariance: Array.from(belief.covariance) };
}

export const UNCALIBRATED: Prior = widened(new Array<number>(MODEL_SIZE).fill(0), [], BETWEEN_PHONES);

/** What a calibration still says on another day. */
export const priorFrom = ({ model, covariance }: SensorCalibration): Prior =>
  widened(model, covariance, BETWEEN_DAYS);

/** 1σ of the g-sensitivity left in the rates, rad/s per g, without a calibration and with one. */
export const POSE_DOUBT = { uncalibrated: 0.04 * RAD_PER_DEG, calibrated: 0.004 * RAD_PER_DEG } as const;
