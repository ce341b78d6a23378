import { z } from 'zod';

/** Length of `model`; its layout is in `inertial/sensor-model.ts`. */
const MODEL_SIZE = 30;

/** What a calibration finds out about one phone in one bracket. */
export const sensorCalibrationSchema = z.object({
  /** The mount: the bracket's axes in the phone's, as turns about X, then Y, then Z. */
  pitchOffsetDeg: z.number(),
  rollOffsetDeg: z.number(),
  yawBracketOffsetDeg: z.number(),
  model: z.array(z.number()).length(MODEL_SIZE),
  /** Lower triangle of the model's covariance, by rows. */
  covariance: z.array(z.number()).length((MODEL_SIZE * (MODEL_SIZE + 1)) / 2),
  /** Gyroscope Allan deviation at 1 s. */
  gyroNoiseDegPerS: z.number().nonnegative(),
  /** 95% half-width of the camber zero. */
  camberZeroIntervalDeg: z.number().nonnegative(),
  quality: z.enum(['good', 'fair']),
});
export type SensorCalibration = z.infer<typeof sensorCalibrationSchema>;
