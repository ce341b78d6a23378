import { z } from 'zod';
import { DEFAULT_STEERING_RATIO, GENERIC_SPEC, vehicleSpecSchema } from '@/lib/alignment/spec';
import { limitedText } from '../field-limits';
import { id, moment } from './fields';

export const vehicleFieldsSchema = z.object({
  /** The nickname; it may be empty. */
  name: limitedText('nickname'),
  make: limitedText('make'),
  model: limitedText('model'),
  year: z.int().nullable().default(null),
  customerId: id.nullable().default(null),
  spec: vehicleSpecSchema.default(GENERIC_SPEC),
  /** The custom spec's form as it was typed, by field name. */
  specText: z.record(z.string(), z.union([limitedText('specText'), z.boolean()])).default({}),
  steeringRatio: z.number().positive().default(DEFAULT_STEERING_RATIO),
});
export type VehicleFields = z.input<typeof vehicleFieldsSchema>;

export const vehicleSchema = vehicleFieldsSchema.extend({ id, createdAt: moment });
export type Vehicle = z.infer<typeof vehicleSchema>;
