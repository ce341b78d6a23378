import { RAD_PER_DEG as DEG } from './inertial/vector';

// Every tuning value of the measuring code, in SI units unless its name says otherwise. None depends on the
// sample rate. The product's own limits are in limits.ts.

/** A noise level that a run's residuals may move: a log-normal prior, and the range that it stays in. */
export interface LevelPrior {
  usual: number;
  /** 1σ of its natural logarithm. */
  spread: number;
  least: number;
  most: number;
}

export const INTAKE = {
  /** Samples are summed into ticks at least this long. */
  tickS: 0.024,
  /** A longer wait between samples loses the heading even at rest. */
  longestGapS: 0.5,
  /** Lost or mistimed samples that could hide more turn than this lose the heading. */
  mostDoubtRad: 0.06 * DEG,
  /** A hand's tremor and sway reach about this frequency, which bounds what a gap can hide. */
  swayRadPerS: 2 * Math.PI * 6,
  /** Any wait this long is a gap, however slow the sensor has become. */
  slowestStepS: 0.022,
  /** Each gap raises the usual step. Past this, nearly all samples are gaps, and a slow turn would be bridged away. */
  hopelessStepS: 0.03,
  /** Samples out of order are squared against the gaps around them after this long. */
  reorderS: 0.25,
  /** This many samples in a row from the past mean that the clock was set back. */
  mostStale: 25,
  /** Rates and forces this close on both sides of a gap mean that the phone lay still through it. */
  quietRadPerS: 1 * DEG,
  quietMS2: 0.3,
} as const;

export const STILLNESS = {
  /** Rates are smoothed over this long to judge stillness and to find a rest's edges. */
  smoothingS: 0.25,
  /** A smoothed rate that stays this close to its own mean for this long is the bias. */
  steadyRadPerS: 0.15 * DEG,
  steadyS: 0.9,
  largestBiasRadPerS: 10 * DEG,
  /** A knock or a rattle averages to nothing, so it is caught unsmoothed. */
  joltRadPerS: 3 * DEG,
  joltMS2: 0.8,
} as const;

export const CAPTURE = {
  /** A lift turns the bracket at least this far and lasts this long; a tap on the screen does neither. */
  liftRad: 1.5 * DEG,
  liftS: 0.5,
  /** A pose is nudged once it has been held this long, and a missing lift after this long. */
  nudgeS: 0.7,
  liftNudgeS: 2,
  /** A pose is judged once in this many ticks, which is still quicker than its smoothing. */
  judgeTicks: 3,
} as const;

export const RESTS = {
  /** A rest that was not asked for counts as evidence from this length. */
  shortestS: 1.2,
  /** A long rest is cut into pieces between these lengths, so that the bias can wander through it. */
  pieceS: { least: 4, most: 60 },
  /** Left out at each end of a rest until its edges are known. */
  marginS: 0.3,
  /** The attitude at each end of a rest is a mean over this long, so that tremor averages away. */
  fadeS: 0.3,
  /** Angle of a hand's tremor while it presses the bracket on a wheel. */
  tremorRad: 0.004 * DEG,
  /** χ² above which a smoothed rate at a rest's edge still belongs to the move, and to a slide before it. */
  edgeChiSquared: { still: 7, slide: 12 },
  /** The slow first or last part of a move hides in the noise for about this long. */
  edgeGuardS: { still: 0.05, slide: 0.1 },
  longestSlideS: 3,
  /** The share of a slide that may show about the other two axes while the mount is known only roughly. */
  slideLeak: 0.015,
  /** χ² from which a rest is cut where its rate changes. */
  cutChiSquared: 22,
  /** What tremor and a step's timing leave in the attitude at a cut, where there is no mean to take. */
  cutRad: 0.007 * DEG,
  /** A piece shorter than this is a scrap. */
  scrapS: 1,
  /** The bracket lies flat when its normal is within this of the vertical. */
  flatRad: 40 * DEG,
} as const;

export const SEATING = {
  /** 1σ of the rate at which a hand creeps about the normal of a wheel, sill or wall. */
  uprightCreepRadPerS: 0.15 * DEG,
  /** The same on the floor, where a bracket that is let go does not creep at all. */
  flatCreepRadPerS: { usual: 0.004 * DEG, spread: 2, least: 0.001 * DEG, most: 0.2 * DEG },
  /** How far the prongs' plane rocks about the bracket's X and Y, for each angle slid along a real lip. */
  slideRock: [0.008, 0.003],
  /**
   * 1σ of how far the axis that slides seem to turn about lies from the normal. A system that follows the bias takes
   * part of each slide for bias, axis by axis, and then slides say nothing of the mount.
   */
  slideAxisRad: { raw: 0.04 * DEG, followed: 2 * DEG },
  /** A gyroscope that reads less than this at rest may have such a system behind it. */
  followedRadPerS: 0.06 * DEG,
} as const;

export const BIAS_STEPS = {
  /** χ² of a rest's rate, against the rests before it, from which it needs explaining. */
  chiSquared: 18,
  /** The log odds against each explanation. A scrap of a rest is more often the start of a move than a step. */
  odds: { step: 5, turning: 10, turningScrap: 3 },
  /** 1σ of a step, and of the rate of a bracket that was not at rest after all. */
  sizeRadPerS: 0.2 * DEG,
  /** Steps are sought as if the bias wandered at least this fast, per √s, and the floor holds crept this fast. */
  leastWalkRadPerS: 0.0007 * DEG,
  flatCreepRadPerS: 0.04 * DEG,
  /** The newest rests may be explained anew, against this many before them. */
  unsettled: 4,
  context: 8,
  /** Systems step the bias at a move's ends more often than in its middle, which widens the variance. */
  timingDoubt: 1.5,
} as const;

export const SENSOR_NOISE = {
  /** No gyroscope is quieter than this (Allan deviation at 1 s), whatever its driver makes of a rest. */
  leastWhiteRadPerS: 0.001 * DEG,
  /** In seconds of rest: what the axes' mean counts for on each axis, and the most that earlier runs count for. */
  sharedWeightS: 10,
  mostWeightS: 60,
  /** The bias's wander in 1 s, as a share of the Allan deviation at 1 s. */
  walkShare: { usual: 0.1, spread: 1, least: 0.03, most: 5 },
  /** One axis's wander against that of all three. */
  walkAxis: { usual: 1, spread: 0.5, least: 0.2, most: 8 },
  /** More wander about the bracket's normal, from a system that takes a hand's creep for bias. Rests cannot show it. */
  creepWalkRadPerS: { usual: 0.0002 * DEG, spread: 2.5, least: 0.0002 * DEG, most: 0.1 * DEG },
  /** Error in a rest's mean force, m/s². */
  accelMS2: { usual: 0.001, spread: 1, least: 0.0005, most: 0.025 },
  /** Error for each angle turned, as from a gyroscope that is not linear. */
  turnShare: { usual: 1e-5, spread: 1.3, least: 5e-6, most: 3e-3 },
  /** What is left of each spread once an earlier run has measured the level. */
  learntSpread: 0.7,
  /** χ² of gravity against the gyroscope, over one move, that is no noise. */
  disagreeingChiSquared: 40,
} as const;

/** 1σ for each part of the sensor model. */
export interface ModelSpread {
  gyroScale: number;
  gyroCross: number;
  gSensitivityRadPerS: number;
  accelBiasMS2: number;
  accelScale: number;
  accelCross: number;
  mountRad: number;
}

export const SENSOR_PRIORS = {
  betweenPhones: {
    gyroScale: 0.02,
    gyroCross: 0.007,
    gSensitivityRadPerS: 0.03 * DEG,
    accelBiasMS2: 0.4,
    accelScale: 0.02,
    accelCross: 0.01,
    mountRad: 10 * DEG,
  },
  /** Mostly temperature: a lap may be in a cold driveway, and its calibration indoors. */
  betweenDays: {
    gyroScale: 0.0015,
    gyroCross: 0.0002,
    gSensitivityRadPerS: 0.001 * DEG,
    accelBiasMS2: 0.03,
    accelScale: 0.0005,
    accelCross: 0.0001,
    mountRad: 0.01 * DEG,
  },
  /** 1σ of each change in the first second of a run, as the phone warms or cools, and how soon that dies away. */
  warming: { biasRadPerS: 1e-4 * DEG, gyroScale: 1.1e-6, accelBiasMS2: 2e-5, timeConstantS: 600 },
  /** 1σ of each part of the Earth's rotation, whose direction is not known. */
  earthRadPerS: 0.0025 * DEG,
} as const;

/** How the phone may sit against its calibration: 1σ of its turn about the bracket's X and Y, and the odds. */
export const SEATS = {
  untouched: { rad: 0.01 * DEG, chance: 0.45 },
  putBack: { rad: 0.3 * DEG, chance: 0.5 },
  askew: { rad: 1.5 * DEG, chance: 0.05 },
  /** Below this chance that it is untouched, later laps no longer allow for that. */
  leastUntouched: 0.03,
  /** Farther than this it is another mount, and needs its own calibration. */
  farthestRad: 2.5 * DEG,
} as const;

/** 1σ of how a prong seats on each surface, in mm, and of the floor's lean beside one tire. */
export const SURFACES = {
  toeMm: { usual: 0.02, spread: 0.6, least: 0.01, most: 0.4 },
  camberMm: { usual: 0.02, spread: 0.6, least: 0.01, most: 0.4 },
  sillMm: { usual: 0.045, spread: 0.9, least: 0.02, most: 1.5 },
  floorMm: { usual: 0.1, spread: 1, least: 0.03, most: 1 },
  smoothMm: { usual: 0.05, spread: 0.6, least: 0.025, most: 1 },
  unevenRad: { usual: 0.04 * DEG, spread: 1.2, least: 0.01 * DEG, most: 1 * DEG },
} as const satisfies Record<string, LevelPrior>;

export const CAR = {
  /** 1σ of an angle of which nothing is known. */
  unknownRad: 10 * DEG,
  /** A floor that falls away on both sides, or along one side and not the other. Neither tilts the car. */
  crownRad: 2 * DEG,
  twistRad: 0.02 * DEG,
} as const;

/** What may happen part way round: 1σ of its size, and its chance at any one moment of a lap. */
export const MISHAPS = {
  wheel: { rad: 0.2 * DEG, chance: 0.003 },
  sill: { rad: 0.4 * DEG, chance: 0.01 },
  floor: { rad: 0.7 * DEG, chance: 0.005 },
  steering: { rad: 0.3 * DEG, chance: 0.005 },
  car: { rad: 0.3 * DEG, chance: 0.001 },
  slip: { rad: 0.25 * DEG, chance: 0.001 },
  /** The seat check's second hold was not on the spot of its first. */
  spot: { rad: 1 * DEG, chance: 0.02 },
  /** A slip between two rounds passes for scale error and breaks no gate, so it is allowed for far more. */
  unseenSlipChance: 0.5,
  /** One less likely than this, after the evidence, is left out of the result. */
  negligible: 0.002,
  /** Log odds against noise from which a mishap is named, is too large for noise, and stops the lap at once. */
  odds: { named: 2.5, sure: 6, stopping: 9 },
} as const;

export const LAP_GATES = {
  /** How far a wheel's lean, and a sill's heading, may differ between two visits. */
  camberRepeatDeg: 0.2,
  sillRepeatDeg: 0.25,
  /** A closure residual past this is never put down to noise. */
  noisiestClosureDeg: 0.16,
  /** A gyroscope whose scale has changed by more than this no longer matches its calibration. */
  scaleChange: 0.008,
  /** A total toe less certain than this is no use for setting it. */
  widestIntervalDeg: 0.2,
  /** Lost samples are named as a cause when they may hide this much turn. */
  lostRad: 0.03 * DEG,
  /** The bias's wander is named as a cause from this share of the Allan deviation. */
  wanderShare: 0.3,
  /** The rests before a hold that its bias is taken from; more would add time and no accuracy. */
  recentRests: 5,
} as const;

export const LAP_POSES = {
  /** No wheel or sill is this far from parallel with the last one. */
  askewRad: 25 * DEG,
  /** The seat check's second hold must be this near half a turn from its first, and follow within this long. */
  halfTurnRad: 25 * DEG,
  halfTurnS: 20,
  /** One clockwise crossing may be a user who spun round; a second is a lap walked the wrong way. */
  mostClockwise: 1,
  /** Whole holds in the wrong place or off level, one after another, from which something is amiss. */
  mostRefused: 4,
} as const;

export const CALIBRATION = {
  /** The model starts percent away from the truth; each pass integrates the moves again with the last one's. */
  passes: 3,
  /** 1σ of how a prong seats on the floor or wall, and of one that missed it. */
  seatMm: { usual: 0.07, spread: 0.7, least: 0.04, most: 0.6 },
  roughMm: 0.2,
  missedMm: 3,
  /** A miss must be this much likelier, as a logarithm, than a rough surface. */
  missOdds: 2,
  /** 95% half-widths of the camber zero. */
  goodZeroDeg: 0.15,
  usableZeroDeg: 0.4,
  /** The wedge finds X; nobody holds "upright" farther from it than this. */
  uprightRad: 15 * DEG,
  /** No working gyroscope is off by more. */
  largestGyroError: 0.08,
} as const;
