import { median } from '../statistics';
import { GRAVITY_M_S2 } from './sample';
import type { Span, TickLog } from './ticks';
import { TUNING } from './tuning';
import { add, norm, scale, subtract, type Vec3 } from './vector';

/** What the accelerometer read through a rest. */
export interface Gravity {
  accel: Vec3;
  /** Of `accel`, on each axis. */
  accelVariance: number;
  /** Gravity moved through it: the bracket was turning slowly, as when it slides along the rim. */
  tilting: boolean;
}

/** A tick this many times the usual distance from the median is not gravity alone. */
const STRAY = 2.3;
/** The median distance of three normal errors, in standard deviations. */
const MEDIAN_DISTANCE = 1.54;
/** Standard deviations by which the two halves of a rest must differ to show a tilt. */
const TILT_SIGMAS = 5;

/** The bracket can be brought up and taken off without turning, so ticks that stray are left out. */
function steadyPart(ticks: TickLog, span: Span): { accel: Vec3; sigma: number } {
  const accels = Array.from({ length: span.to - span.from }, (_, k) => ticks.accel(span.from + k));
  const [x, y, z] = [0, 1, 2].map((axis) => median(accels.map((accel) => accel[axis])));
  const strays = accels.map((accel) => norm(subtract(accel, [x, y, z])));
  const usual = median(strays);
  const kept = strays.map((stray) => (stray <= STRAY * usual ? 1 : 0));
  return {
    accel: ticks.meanAccel(span, (i) => kept[i - span.from]),
    sigma: usual / MEDIAN_DISTANCE / Math.sqrt(kept.filter(Boolean).length),
  };
}

export function gravityIn(ticks: TickLog, span: Span): Gravity {
  const middle = (span.from + span.to) >> 1;
  const early = steadyPart(ticks, { from: span.from, to: middle });
  const late = steadyPart(ticks, { from: middle, to: span.to });
  const moved = norm(subtract(late.accel, early.accel));
  const sigma = Math.hypot(early.sigma, late.sigma);
  const least = (TUNING.slowestTiltRadPerS * GRAVITY_M_S2 * ticks.spanS(span)) / 2;
  return {
    accel: scale(add(early.accel, late.accel), 0.5),
    accelVariance: (sigma / 2) ** 2,
    tilting: moved > Math.max(least, TILT_SIGMAS * sigma),
  };
}
