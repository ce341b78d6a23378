import { differenceInMinutes } from 'date-fns';
import { findById } from './lists';
import type { Alignment } from './records';
import type { Collections } from './store';

type Laps = Pick<Collections, 'alignments'>;

/** Later than this the car has probably been driven, and its wheels no longer stand as they were measured. */
const STANDS_FOR_HOURS = 2;

/** Every lap starts by rolling the car, so a later one counts even if it failed. */
function isLatestAndRecent({ alignments }: Laps, lap: Alignment, now: Date): boolean {
  return (
    alignments.findLast(({ vehicleId }) => vehicleId === lap.vehicleId)?.id === lap.id &&
    Math.abs(differenceInMinutes(now, lap.startedAt)) <= 60 * STANDS_FOR_HOURS
  );
}

/** Why an alignment can no longer have a rim check, or null if it can. */
export function rimCheckRefusal(data: Laps, alignmentId: string, now = new Date()): string | null {
  const first = findById(data.alignments, alignmentId);
  if (first?.state !== 'complete') return 'A rim check needs a complete lap.';
  if (first.rimChecked) return 'This alignment already has its rim check.';
  if (first.carSince === 'adjusted') {
    return 'The toe has been adjusted since this lap, and a rim check would take that for a bent rim. Measure again, then check the rims.';
  }
  return isLatestAndRecent(data, first, now)
    ? null
    : `A rim check must follow the vehicle’s latest lap within ${STANDS_FOR_HOURS} hours.`;
}

/** Why Adjust's reference, a rear rim as the lap found it, may have turned since; null if nothing suggests so. */
export function referenceDoubt(data: Laps, lap: Alignment, now = new Date()): string | null {
  if (!isLatestAndRecent(data, lap, now)) {
    return 'Adjust goes by the rear wheels as they stood in that lap. If the car has been driven or rolled since, measure again first.';
  }
  return lap.carSince === 'rolled' && !lap.rimChecked
    ? 'It was rolled for a rim check that was not finished. Finish that, or roll it back until your mark is at the top again.'
    : null;
}
