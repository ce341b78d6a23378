import { shownDeg } from './angle';
import type { AlignmentResults } from './results';
import { midpointDeg } from './spec';
import { allValues, type NamedValue } from './values';

/** `unclear`: the change is no larger than the two laps' ± can explain. */
export type Trend = 'closer' | 'farther' | 'in-range' | 'unclear';

export const TREND_WORDS: Record<Trend, string> = {
  closer: 'Closer to target',
  farther: 'Farther from target',
  'in-range': 'Still in range',
  unclear: 'No clear change',
};

export interface Change {
  before: NamedValue;
  after: NamedValue;
  /** After less before, from the values as shown, so that the three figures add up. */
  deltaDeg: number;
  trend: Trend;
}

function trendOf(before: NamedValue, after: NamedValue): Trend {
  if (Math.abs(after.deg - before.deg) <= Math.hypot(before.repeatIntervalDeg, after.repeatIntervalDeg))
    return 'unclear';
  if (before.state === 'in' && after.state === 'in') return 'in-range';
  const miss = (value: NamedValue): number => Math.abs(value.deg - midpointDeg(after.range));
  return miss(after) <= miss(before) ? 'closer' : 'farther';
}

export function compareResults(earlier: AlignmentResults, later: AlignmentResults): Change[] {
  const befores = allValues(earlier);
  return allValues(later).map((after, index) => {
    const before = befores[index];
    const deltaDeg = shownDeg(after.deg).minus(shownDeg(before.deg)).toNumber();
    return { before, after, deltaDeg, trend: trendOf(before, after) };
  });
}
