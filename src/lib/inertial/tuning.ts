import { RAD_PER_DEG } from './vector';

const DEG = RAD_PER_DEG;

/** Every tuning value of the front end, in SI units. None depends on the sample rate. */
export const TUNING = {
  /** Samples are summed into ticks at least this long. */
  tickS: 0.024,
  /** Rates are smoothed over this long to judge stillness and to find a rest's edges. */
  smoothingS: 0.25,

  /** A longer wait between samples loses the heading even at rest. */
  longestGapS: 0.5,
  /** Lost or mistimed samples that could hide more turn than this lose the heading. */
  mostDoubtRad: 0.06 * DEG,
  /** A hand's tremor and sway reach about this frequency, which bounds what a gap can hide. */
  swayRadPerS: 2 * Math.PI * 6,

  /** A plateau fades in and out over this long, so that tremor at its ends averages away. */
  fadeS: 0.3,
  /** Angle of a hand's tremor while it presses the bracket on a wheel. */
  tremorRad: 0.004 * DEG,
  /** A rest that was not asked for counts as evidence from this length. */
  shortestRestS: 1.2,
  /** In a plateau shorter than this, rest cannot be told from the slow start of a move. */
  scrapS: 0.7,
  /** A slower change of gravity is put down to the accelerometer, not to a turn. */
  slowestTiltRadPerS: 0.04 * DEG,
  /** Longer rests are cut into pieces, so that the bias can wander through them. */
  longestPlateauS: 5,
  /** χ² (3 degrees of freedom) from which a change in rate is taken for a step in the bias. */
  stepChiSquared: 24,
  /** How fast the bias may wander before the change is taken for a step, per √s. */
  stepWalkRadPerS: 0.0007 * DEG,
  /** No gyroscope is quieter than this (Allan deviation at 1 s), whatever its driver makes of a rest. */
  leastNoiseRadPerS: 0.001 * DEG,

  /** As the phone warms, the bias's ramp changes by its own size in about this long. */
  warmingS: 1200,
  /** 1σ of each part of the Earth's rotation, whose direction is not known. */
  earthRadPerS: 0.0025 * DEG,
} as const;
