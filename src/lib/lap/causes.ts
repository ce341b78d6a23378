import { axleOf } from '../alignment/wheels';
import type { SensorLevels } from '../estimator/noise-model';
import type { LabelledLeg } from '../estimator/sensor-graph';
import type { SensorFit } from '../estimator/smoother';
import { apply, column, Y } from '../inertial/rotation';
import { matrixAt } from '../inertial/sensor-model';
import { dot, norm } from '../inertial/vector';
import { LAP_GATES, SEATS } from '../tuning';
import type { Finding } from './findings';
import type { Mishap } from './mishaps';
import type { TiedFit } from './tied-fit';

/** What the sensors did in these legs, beyond their usual noise, that spoils a heading. */
export function sensorCause(legs: readonly LabelledLeg[], { white, walk }: SensorLevels): Finding | null {
  const doubt = legs.reduce((sum, { move }) => sum + (move?.doubt ?? 0), 0);
  if (doubt > LAP_GATES.lostRad ** 2) return { kind: 'samples-lost' };
  if (legs.some(({ label, move }) => label === 'step' && move)) return { kind: 'bias-step' };
  return norm(walk) > LAP_GATES.wanderShare * norm(white) ? { kind: 'bias-wander' } : null;
}

/** Null for the seat check, which is no part of the rounds. */
export function mishapCause({ what, wheel }: Mishap): Finding | null {
  const causes: Record<typeof what, Finding | null> = {
    wheel: { kind: 'wheel-moved', wheel },
    sill: { kind: 'sill-revisit', wheel },
    steering: { kind: 'steering-moved' },
    car: { kind: 'car-moved' },
    slip: { kind: 'slip', wheel },
    spot: null,
  };
  return causes[what];
}

/** Whether the other rounds still describe the car as it stands. A front wheel's outlier may be the steering. */
export const isOutlier = ({ what, wheel, round }: Mishap, rounds: number): boolean =>
  what === 'sill' || (what === 'wheel' && axleOf(wheel) === 'rear' && round < rounds);

/** What the lap shows that the stored calibration no longer fits. */
export function calibrationFinding({ posterior }: TiedFit, { state }: SensorFit): Finding | null {
  const { reseat, gyroMatrix, mount } = state;
  const doubtRad = Math.sqrt(posterior.between(reseat, 0) + posterior.between(reseat, 1));
  if (Math.hypot(...posterior.get(reseat)) - doubtRad > SEATS.farthestRad) return { kind: 'other-mount' };
  const up = column(mount.initial, Y);
  const scaleOf = (matrix: readonly number[]): number => dot(up, apply(matrixAt(matrix, 0), up));
  const change = scaleOf(posterior.get(gyroMatrix)) - scaleOf(gyroMatrix.initial);
  return Math.abs(change) > LAP_GATES.scaleChange ? { kind: 'scale' } : null;
}
