import { z } from 'zod';

const figure = z.number().nonnegative().nullable();

/** A figure is null when the phone gave too few samples to work it out. */
export const phoneCheckResultSchema = z.object({
  /** `retry` says nothing about the phone: it was moved, or the check was cut short. */
  verdict: z.enum(['pass', 'fail', 'retry']),
  reasons: z.array(z.string()),
  hasGyroscope: z.boolean(),
  /** RMS about each second's mean, per axis. */
  gyroNoiseDegPerS: figure,
  /** Allan deviation at 1 s, per axis. */
  allanDeviationDegPerS: figure,
  /** Allan deviation at 10 s, on the worst axis. */
  biasStabilityDegPerS: figure,
  sampleHz: figure,
});
export type PhoneCheckResult = z.infer<typeof phoneCheckResultSchema>;

export type PhoneFigures = Omit<PhoneCheckResult, 'verdict' | 'reasons'>;
