import { z } from 'zod';
import { DEFAULT_TOE_DISPLAY, toeDisplaySchema } from '@/lib/alignment/format';
import { DEFAULT_STEERING_RATIO, GENERIC_SPEC, vehicleSpecSchema } from '@/lib/alignment/spec';
import { PRONG_MARKS, USUAL_MARK } from '@/lib/bracket/dimensions';
import { sensorCalibrationSchema } from '@/lib/calibration/record';
import { lapMeasurementSchema } from '@/lib/lap/measurement';
import { phoneCheckResultSchema } from '@/lib/phone-check/result';
import { limitedText } from './field-limits';

const id = z.string().min(1);
const moment = z.iso.datetime();

/** The phone, or the simulator, that a check, calibration or lap was made on. */
const deviceSchema = z.object({ deviceModel: z.string(), simulated: z.boolean() });
export type Device = z.infer<typeof deviceSchema>;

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

export const customerFieldsSchema = z.object({
  name: limitedText('customerName').min(1, 'Enter a name.'),
  phone: limitedText('phone'),
  email: limitedText('email'),
  notes: limitedText('customerNotes'),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export const customerSchema = customerFieldsSchema.extend({ id });
export type Customer = z.infer<typeof customerSchema>;

export const shopProfileSchema = z.object({
  name: limitedText('shopName').default(''),
  contactLine: limitedText('contactLine').default(''),
  /** Names the kept copy of the logo. */
  logoUri: z.string().nullable().default(null),
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;

export const settingsSchema = z.object({
  safetyAccepted: z.boolean().default(false),
  toeDisplay: toeDisplaySchema.default(DEFAULT_TOE_DISPLAY),
  speechOn: z.boolean().default(true),
  paper: z.enum(['a4', 'letter']).default('letter'),
  /** The rim size that the bracket's guides are shown for. */
  rimSizeIn: z.number().positive().default(17),
  /** Where the bracket's center prong is set. */
  prongMark: z.enum(PRONG_MARKS).default(USUAL_MARK),
  /** How many of the damaged records that were set aside the user has been told of. */
  setAsideSeen: z.int().nonnegative().default(0),
});
export type Settings = z.infer<typeof settingsSchema>;

export const phoneCheckSchema = phoneCheckResultSchema.extend({ ...deviceSchema.shape, takenAt: moment });
export type PhoneCheck = z.infer<typeof phoneCheckSchema>;

export const calibrationSchema = sensorCalibrationSchema.extend({
  ...deviceSchema.shape,
  id,
  takenAt: moment,
  /** What the user has since done to the bracket that ends it. */
  voidedBy: z.enum(['phone-removed', 'prong-moved']).nullable(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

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
