import type { RatedAngle } from './results';
import { midpointDeg, NEAR_SHARE, type SpecState } from './spec';

/** Places along a bar are percentages of its length. The range takes the middle of it. */
const RANGE_PERCENT = 40;
const NEAR_PERCENT = RANGE_PERCENT * NEAR_SHARE;
export const RANGE_START_PERCENT = 50 - RANGE_PERCENT / 2;

/** A range with no width still needs a scale. */
const NARROWEST_DEG = 0.01;
const END_MARGIN_PERCENT = 2;

/** Painted in this order, each over the one before. */
export const BAR_ZONES: { state: SpecState; from: number; width: number }[] = [
  { state: 'out', from: 0, width: 100 },
  { state: 'near', from: RANGE_START_PERCENT - NEAR_PERCENT, width: RANGE_PERCENT + 2 * NEAR_PERCENT },
  { state: 'in', from: RANGE_START_PERCENT, width: RANGE_PERCENT },
];

/** Where the value and the ends of its ± fall. What lies off the scale stops at the bar's end. */
export function barMarks({ deg, intervalDeg, range }: RatedAngle): { at: number; from: number; to: number } {
  const percentPerDeg = RANGE_PERCENT / Math.max(range.maxDeg - range.minDeg, NARROWEST_DEG);
  const place = (valueDeg: number): number => {
    const percent = 50 + (valueDeg - midpointDeg(range)) * percentPerDeg;
    return Math.min(Math.max(percent, END_MARGIN_PERCENT), 100 - END_MARGIN_PERCENT);
  };
  return { at: place(deg), from: place(deg - intervalDeg), to: place(deg + intervalDeg) };
}
