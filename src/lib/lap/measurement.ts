import { z } from 'zod';
import { AXLES, WHEELS } from '../alignment/wheels';

export const HOLD_KINDS = ['A', 'B', 'sill', 'floor'] as const;
export type HoldKind = (typeof HOLD_KINDS)[number];

const readingSchema = z.object({
  wheel: z.enum(WHEELS),
  visit: z.literal([1, 2]),
  kind: z.enum(HOLD_KINDS),
  /** Seconds from the lap's first sample. */
  t: z.number(),
  headingDeg: z.number(),
  pitchDeg: z.number(),
  rollDeg: z.number(),
  stdDevDeg: z.number(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Toe-in is positive; camber is negative when the top leans in. An interval is a half-width at 95%. */
const wheelMeasurementSchema = z.object({
  toeDeg: z.number(),
  toeIntervalDeg: z.number(),
  /** Against the floor: the slope is already taken out. */
  camberDeg: z.number(),
  camberIntervalDeg: z.number(),
  /** Across the car, beside this tire; positive when the floor falls away from the car. */
  floorSlopeDeg: z.number(),
  /** The larger |A − B| of the two visits. */
  repeatDiffDeg: z.number(),
});
export type WheelMeasurement = z.infer<typeof wheelMeasurementSchema>;

/** What a lap that passed every gate measured, unrounded. */
export const lapMeasurementSchema = z.object({
  wheels: z.record(z.enum(WHEELS), wheelMeasurementSchema),
  /** Along the car; positive when the nose is up. */
  floorPitchDeg: z.number(),
  totalToeIntervalDeg: z.record(z.enum(AXLES), z.number()),
  thrustIntervalDeg: z.number(),
  steerAheadIntervalDeg: z.number(),
  closureResidualDeg: z.number(),
  spreadDeg: z.number(),
  driftRateDegPerS: z.number(),
  readings: z.array(readingSchema),
});
export type LapMeasurement = z.infer<typeof lapMeasurementSchema>;

/** Reasons are whole sentences that name the likely cause and hold no angle. */
export type LapOutcome =
  { state: 'complete'; measurement: LapMeasurement } | { state: 'failed'; reasons: string[] };
