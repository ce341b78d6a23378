import { z } from 'zod';
import { sensorCalibrationSchema } from '@/lib/calibration/record';
import { noiseModelSchema } from '@/lib/estimator/noise-model';
import { phoneCheckResultSchema } from '@/lib/phone-check/result';
import { id, moment } from './fields';

/** The phone, or the simulator, that a check, calibration or lap was made on. */
const deviceSchema = z.object({ deviceModel: z.string(), simulated: z.boolean() });
export type Device = z.infer<typeof deviceSchema>;

export const phoneCheckSchema = phoneCheckResultSchema.extend({ ...deviceSchema.shape, takenAt: moment });
export type PhoneCheck = z.infer<typeof phoneCheckSchema>;

export const sensorNoiseSchema = noiseModelSchema.extend(deviceSchema.shape);
export type SensorNoise = z.infer<typeof sensorNoiseSchema>;

export const calibrationSchema = sensorCalibrationSchema.extend({
  ...deviceSchema.shape,
  id,
  takenAt: moment,
  /** What the user has since done to the bracket that ends it. */
  voidedBy: z.enum(['phone-removed', 'prong-moved']).nullable(),
});
export type Calibration = z.infer<typeof calibrationSchema>;
