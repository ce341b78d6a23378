import { riseAtMarkMm, USUAL_MARK, type ProngMark } from '../bracket/dimensions';
import { fromRotationVector, multiply, type Mat3 } from '../inertial/rotation';
import { GRAVITY_M_S2 } from '../inertial/sample';
import { RAD_PER_DEG, scale, ZERO, type Vec3 } from '../inertial/vector';
import { drawCar, type Car } from './car';
import { EFFECTS, SETTINGS, withEffect, type Effect, type Setting } from './effects';
import { PHONES, withWander, type PhoneKind, type PhoneSpec } from './phones';
import { turnDeg } from './pose';
import { Random } from './random';

const EARTH_RAD_PER_S = 7.292115e-5;

export interface User {
  /** A lap without pauses or fumbles takes about this long. */
  lapS: number;
  /** For each walk to another wheel. */
  pauseChance: number;
  /** For each hold. */
  fumbleChance: number;
  /** 1 for a real hand on real surfaces; 0 for exact seating, no tremor and no rough floor. */
  imprecision: number;
}

/** Standard deviations, drawn anew at each placing, in a workshop. */
const PLACING = {
  /** At each prong. A smooth surface is a wall, or the spot chosen for a seat check. */
  rimMm: 0.02,
  smoothMm: 0.045,
  sillMm: 0.05,
  floorMm: 0.09,
  besideTireMm: 0.09,
  /** How well the hand follows the bubble. */
  levelDeg: 0.2,
  /** How far off level the bracket lands, before the hand slides it there. */
  landsOffDeg: 0,
  creepDegPerS: 0,
  /** Against a wheel: 0.12°/s RMS. */
  tremorDeg: 0.0035,
  sillLeanDeg: 0,
};

/** What has changed since the phone was calibrated. Every run but a calibration has it. */
interface SinceCalibration {
  /** The phone's turn in its cradle, about the bracket's axes. */
  reseatRad: Vec3;
  /** As a run begins. */
  kelvin: number;
  /** In the run's first five minutes. */
  furtherKelvin: number;
}

export const AS_CALIBRATED: SinceCalibration = { reseatRad: ZERO, kelvin: 0, furtherKelvin: 0 };

export type MountKind = 'square' | 'tilted' | 'any';

/** One phone in one bracket, one car and one user. Runs in the same world share the phone's errors. */
export interface World {
  readonly seed: number;
  readonly phone: PhoneSpec;
  /** When it was calibrated. */
  readonly bracketFromPhone: Mat3;
  readonly riseMm: number;
  readonly user: User;
  readonly placing: typeof PLACING;
  readonly earthRadPerS: Vec3;
  readonly gravityMS2: number;
  /** Replaced when a tie rod is turned or the car is rolled. */
  car: Car;
  sinceCalibration: SinceCalibration;
}

/** What is left out is drawn from the seed. */
export interface WorldOptions {
  seed: number;
  /** A driveway when left out. */
  setting?: Setting;
  /** Switched on or off, whatever the setting. */
  effects?: Partial<Record<Effect, boolean>>;
  phone?: PhoneKind | PhoneSpec;
  /** So many times the phone's usual bias walk, warm-up and flicker. */
  biasWander?: number;
  mount?: MountKind;
  prongMark?: ProngMark;
  car?: Partial<Car>;
  user?: Partial<User>;
}

function drawMount(random: Random, chosen?: MountKind): Mat3 {
  const drawn = random.pick(['square', 'tilted', 'any'] as const);
  const mounts = {
    square: turnDeg(0, 0, 0),
    tilted: turnDeg(-30, 0, 0),
    any: fromRotationVector(random.arrow(random.uniform(0, Math.PI))),
  };
  return multiply(mounts[chosen ?? drawn], turnDeg(...random.vector(2)));
}

function drawEarthRate(random: Random): Vec3 {
  const latitude = random.uniform(-60, 60) * RAD_PER_DEG;
  const north = random.uniform(0, 2 * Math.PI);
  const level = Math.cos(latitude);
  return scale([level * Math.cos(north), level * Math.sin(north), Math.sin(latitude)], EARTH_RAD_PER_S);
}

function drawWorkshop(options: WorldOptions): World {
  const { seed, phone = 'typical' } = options;
  const random = new Random(seed, 'world');
  const habits = phone === 'ideal' ? { pauseChance: 0, fumbleChance: 0, imprecision: 0 } : {};
  return {
    seed,
    phone: typeof phone === 'string' ? PHONES[phone] : phone,
    bracketFromPhone: drawMount(random, options.mount),
    riseMm: riseAtMarkMm(options.prongMark ?? USUAL_MARK),
    user: {
      lapS: random.logUniform(135, 360),
      pauseChance: 0.05,
      fumbleChance: 0.04,
      imprecision: 1,
      ...habits,
    },
    placing: PLACING,
    earthRadPerS: drawEarthRate(random),
    gravityMS2: GRAVITY_M_S2 + random.uniform(-0.02, 0.02),
    car: drawCar(new Random(seed, 'car')),
    sinceCalibration: AS_CALIBRATED,
  };
}

export function createWorld(options: WorldOptions): World {
  const usual: readonly Effect[] = SETTINGS[options.setting ?? 'driveway'];
  const effects = EFFECTS.filter((effect) => options.effects?.[effect] ?? usual.includes(effect));
  const world = effects.reduce(withEffect, drawWorkshop(options));
  return {
    ...world,
    phone: withWander(world.phone, options.biasWander ?? 1),
    user: { ...world.user, ...options.user },
    car: { ...world.car, ...options.car },
  };
}
