import { z } from 'zod';
import { lapMeasurementSchema } from '@/lib/lap/measurement';
import { limitedText } from '../field-limits';
import { id, moment } from './fields';

/** What lists need of a lap. It holds no angle. */
export const alignmentSchema = z.object({
  id,
  vehicleId: id,
  calibrationId: id,
  calibrationAgeDays: z.int().nonnegative(),
  startedAt: moment,
  state: z.enum(['in_progress', 'complete', 'failed', 'cancelled']),
  label: z.enum(['before', 'after']).nullable(),
  simulated: z.boolean(),
  /** The lowest rating among its values; null unless complete. */
  confidence: z.enum(['High', 'Medium', 'Low']).nullable(),
  rimChecked: z.boolean(),
  /** What the app knows has been done to the car since: rolled for a rim check, or adjusted. Not in format 1. */
  carSince: z.enum(['rolled', 'adjusted']).nullable().default(null),
  /** Why it failed. */
  reasons: z.array(z.string()),
});
export type Alignment = z.infer<typeof alignmentSchema>;

/** The rest of a complete alignment, read when it is opened. */
export const alignmentDetailSchema = z.object({
  measurement: lapMeasurementSchema,
  /** The second lap, with the car rolled half a wheel turn. */
  rimCheck: lapMeasurementSchema.nullable(),
  notes: limitedText('alignmentNotes'),
});
export type AlignmentDetail = z.infer<typeof alignmentDetailSchema>;
