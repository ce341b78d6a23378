import { RAD_PER_DEG } from '../inertial/vector';
import { LIMITS } from '../limits';

const DEG = RAD_PER_DEG;

/** Every tuning value of Adjust, in SI units unless its name says otherwise. Spreads are 1σ. */
export const ADJUST = {
  /** A spec can be narrower than any reading. The target is then this wide on either side. */
  narrowestBandDeg: 0.015,

  /** The heading is averaged, and the toe updated, this often. */
  blockS: 0.24,

  /** Green needs a 95% interval no wider than this, which is 1σ within the band. */
  greenIntervalDeg: 1.96 * LIMITS.adjustBandDeg,
  /** A lap whose rear toe takes up more of that interval leaves too little for the gyroscope. */
  widestLapShare: 0.85,
  /** Then the reference is asked for only when the gyroscope adds this much. */
  coarseIntervalDeg: 0.1,
  /** The interval must stay too wide for this long: it swells for a moment as each turn begins. */
  askAfterS: 1.5,
  /** Green also needs the wheel to be turning more slowly than this. */
  settledRadPerS: 0.012 * DEG,
  /**
   * A step in the bias looks like a turn that never ends. The reading is dropped when a turn at this rate
   * lasts this long, or is already under way at the second tone.
   */
  runawayRadPerS: 0.018 * DEG,
  runawayS: 10,
  /** Or when a hold's rate is off the known bias by this, plus so many times the noise at 1 s. */
  stepRadPerS: 0.015 * DEG,
  stepNoises: 4,

  /** No tie rod turns a wheel this fast, and nothing turns the rear wheel. */
  liftRadPerS: { front: 1.5 * DEG, rear: LIMITS.stillDegPerS * DEG },
  /** A prong has left the lip when the lean changes by this, plus what caster makes of the turn. */
  liftLeanRad: 0.25 * DEG,
  leanPerTurn: 0.2,
  /** This much before a lift is seen already belongs to it, and this much of a hold to its landing. */
  liftGuardS: 0.7,
  landingGuardS: 0.15,

  /** A hold is on another wheel when its lean is this far from the wanted one's, and this near that one's. */
  wrongLeanDeg: 0.25,
  sameLeanDeg: 0.12,

  /** Below this rate the bracket's tilt is levelled by gravity and its level axes' bias is learnt. */
  quietRadPerS: 0.1 * DEG,
  levellingS: 1,
  levelBiasS: 20,
  /** Of the bias about the level axes, which enters the heading while the bracket is tipped. */
  levelBiasRadPerS: 0.004 * DEG,
  /** Of the gyroscope's scale since calibration, for a user who spins round on the way. */
  scaleError: 0.001,
  /** Heading error for each radian of swing. */
  swingError: 2e-5,
  /** Of the bias after 1 s, as a share of the gyroscope's noise at 1 s. */
  biasWalkShare: 0.08,
  /** Of the bias's ramp as the phone warms, as a share of the same. */
  rampSharePerS: 0.014,
  /** What tremor leaves in a block's mean heading. */
  blockRad: 0.002 * DEG,
} as const;

export type Mode = 'still' | 'creeping' | 'turning' | 'spinning' | 'upset';

interface ModeTuning {
  /** Of the wheel's rate as the mode begins. */
  rateRadPerS: number;
  /** Of the wheel's own wander after 1 s: a wrench does not turn evenly. */
  wanderRad: number;
  /** Of what the bias and heading jump by as the mode begins. */
  jumpRadPerS: number;
}

/** What may be going on during a hold. `upset` is a step in the bias, or a heading lost on the way. */
export const MODES: Record<Mode, ModeTuning> = {
  still: { rateRadPerS: 0, wanderRad: 0, jumpRadPerS: 0 },
  creeping: { rateRadPerS: 0.0065 * DEG, wanderRad: 0.003 * DEG, jumpRadPerS: 0 },
  turning: { rateRadPerS: 0.02 * DEG, wanderRad: 0.01 * DEG, jumpRadPerS: 0 },
  spinning: { rateRadPerS: 0.15 * DEG, wanderRad: 0.04 * DEG, jumpRadPerS: 0 },
  upset: { rateRadPerS: 0, wanderRad: 0, jumpRadPerS: 0.2 * DEG },
};

/** Chance per second of going from one mode to another. */
export type Hazards = Partial<Record<Mode, Partial<Record<Mode, number>>>>;

export const HAZARDS = {
  rear: { still: { upset: 0.002 } },
  /** Until the second tone, the user has been told to keep still. */
  landing: {
    still: { turning: 0.002, spinning: 0.002 },
    turning: { still: 0.2 },
    spinning: { still: 0.2 },
  },
  front: {
    still: { creeping: 0.04, turning: 0.1, spinning: 0.04 },
    creeping: { still: 0.06, turning: 0.04, spinning: 0.04 },
    turning: { still: 0.3, creeping: 0.02, spinning: 0.05 },
    spinning: { still: 0.6, turning: 0.1 },
  },
} as const satisfies Record<string, Hazards>;

/** While the bracket was off it, the front wheel may have been turned by about so much. */
export const TURNED_MEANWHILE = [
  { chance: 0.85, sigmaRad: 0 },
  { chance: 0.1, sigmaRad: 0.1 * DEG },
  { chance: 0.05, sigmaRad: 1 * DEG },
] as const;

/** That the heading is upset on the way to the rear wheel. */
export const UPSET_CHANCE = 0.02;
