import { z } from 'zod';
import { half, mean, shownDeg } from './angle';

const rangeSchema = z
  .object({ minDeg: z.number(), maxDeg: z.number() })
  .refine((range) => range.minDeg <= range.maxDeg, 'The minimum is above the maximum');
export type Range = z.infer<typeof rangeSchema>;

const axleSpecSchema = z.object({ totalToe: rangeSchema, camber: rangeSchema });

export const vehicleSpecSchema = z.object({
  mode: z.enum(['generic', 'custom']),
  front: axleSpecSchema,
  rear: axleSpecSchema,
  thrustMaxDeg: z.number().nonnegative(),
});
export type VehicleSpec = z.infer<typeof vehicleSpecSchema>;

export const GENERIC_SPEC: VehicleSpec = {
  mode: 'generic',
  front: { totalToe: { minDeg: 0, maxDeg: 0.2 }, camber: { minDeg: -1.5, maxDeg: 0 } },
  rear: { totalToe: { minDeg: 0, maxDeg: 0.3 }, camber: { minDeg: -1.5, maxDeg: 0 } },
  thrustMaxDeg: 0.1,
};

/** Manuals give no steer-ahead, so its range is always this generic one: 1.5° at a usual steering wheel. */
export const STEER_AHEAD_MAX_DEG = 0.1;

export const DEFAULT_STEERING_RATIO = 15;

/** Green, amber and red, from best to worst. */
const SPEC_STATES = ['in', 'near', 'out'] as const;
export type SpecState = (typeof SPEC_STATES)[number];

export const SPEC_STATE_WORDS: Record<SpecState, string> = {
  in: 'In range',
  near: 'Just outside',
  out: 'Out of range',
};

export const midpointDeg = (range: Range): number => mean(range.minDeg, range.maxDeg);

/** One wheel's share of its axle's total toe. */
export const perWheelRange = (total: Range): Range => ({
  minDeg: half(total.minDeg),
  maxDeg: half(total.maxDeg),
});

export const eitherSide = (maxDeg: number): Range => ({ minDeg: -maxDeg, maxDeg });

/** A value is near when it is outside by at most this share of the range's width. */
export const NEAR_SHARE = 0.25;

/** Judged at the two decimals shown, ends included. */
export function specState(deg: number, range: Range): SpecState {
  const [value, min, max] = [deg, range.minDeg, range.maxDeg].map(shownDeg);
  const outside = value.lt(min) ? min.minus(value) : value.minus(max);
  if (outside.lte(0)) return 'in';
  return outside.lte(max.minus(min).times(NEAR_SHARE)) ? 'near' : 'out';
}

export const worstState = (states: SpecState[]): SpecState =>
  SPEC_STATES.findLast((state) => states.includes(state)) ?? 'in';
