import type { Change } from '../alignment/comparison';
import { labeledBefore } from '../alignment/pairing';

type Lap = Parameters<typeof labeledBefore>[0][number];

/**
 * The lap to offer as "before" for one of a vehicle's complete laps, which are given newest first. A lap labeled
 * "after" ends an earlier job, so the laps since then come first.
 */
export function offeredBefore<Each extends Lap>(laps: Each[], afterId: string): Each | undefined {
  const earlier = laps.slice(laps.findIndex(({ id }) => id === afterId) + 1);
  const jobStart = earlier.findIndex(({ label }) => label === 'after');
  const thisJob = jobStart < 0 ? earlier : earlier.slice(0, jobStart);
  return thisJob.find(({ label }) => label === 'before') ?? thisJob[0] ?? labeledBefore(laps, afterId);
}

export function progressText(changes: Change[]): string {
  const inRange = (side: 'before' | 'after'): number =>
    changes.filter((change) => change[side].state === 'in').length;
  return `Values in range: ${inRange('before')} before, ${inRange('after')} after`;
}
