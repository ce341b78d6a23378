import { mean } from '../statistics';
import type { Segments } from './evidence';
import { Gaussian, type Linear } from './gaussian';
import type { Move } from './move';
import { rateVariance, type Plateau } from './plateaus';
import { apply, fromRotationVector, IDENTITY, multiply, row, shortestTurn, type Mat3 } from './rotation';
import { GRAVITY_M_S2 } from './sample';
import { matrixAt, MODEL_SIZE, STATE, STATE_SIZE, SYMMETRIC_ENTRY, type SensorModel } from './sensor-model';
import { TUNING } from './tuning';
import { add, dot, RAD_PER_DEG, scale, subtract, UNIT_Z, type Vec3 } from './vector';

/** What is known of the sensor model before the run. */
export interface Prior {
  mean: readonly number[];
  /** Lower triangle, by rows. */
  covariance: readonly number[];
}

/** The noise that only the fit's own residuals can show. */
export interface Roughness {
  /** The bias's wander in 1 s, as a share of the gyroscope's Allan deviation at 1 s. */
  biasWalk: number;
  /** 1σ of the bias's ramp in 1 s as the phone warms, as a share of the same. */
  ramp: number;
  /** m/s² in a hold's mean. */
  accel: number;
  /** Error per angle turned, as from a gyroscope that is not linear. */
  turn: number;
}

export interface HoldAttitude {
  /** As integrated; the fit's correction to it starts at the state `index`. */
  worldFromPhone: Mat3;
  index: number;
  plateau: Plateau;
}

/** The sensor model and every hold's attitude, from two facts alone: nothing turns at rest, and gravity is up. */
export interface Fit {
  belief: Gaussian;
  holds: HoldAttitude[];
  /** The worst χ² of gravity against the gyroscope over one move. */
  worstTilt: number;
}

/** A `worstTilt` above this is no noise: the phone turned and the gyroscope did not see it. */
const DISAGREEING_CHI_SQUARED = 40;

export const sensorsAgree = ({ worstTilt }: Fit): boolean => worstTilt < DISAGREEING_CHI_SQUARED;

const AXES = [0, 1, 2] as const;
const UNKNOWN_BIAS = (10 * RAD_PER_DEG) ** 2;
const UNKNOWN_TILT = (10 * RAD_PER_DEG) ** 2;
/** Systems step the bias at a move's ends more often than in its middle, which widens the variance. */
const STEP_DOUBT = 1.5;
/** Room for unknowns that a caller adds. */
const SPARE_STATES = 4;

/**
 * A linear least-squares fit, solved one segment at a time. Each hold's attitude joins the state and is
 * corrected by all that follows. `keepHolds` false gives only the likelihood, several times faster.
 */
export function fitSegments(run: Segments, prior: Prior, roughness: Roughness, keepHolds = true): Fit {
  const { segments, model, noise } = run;
  const kept = keepHolds ? segments.filter(({ hold }) => hold >= 0).length : 0;
  const belief = startBelief(
    prior,
    segments[0].plateau.rate,
    roughness.ramp * noise,
    STATE_SIZE + 3 * kept + SPARE_STATES,
  );
  const fit: Fit = { belief, holds: [], worstTilt: 0 };
  let worldFromPhone = IDENTITY;
  let nowS = segments[0].plateau.middleS;
  const wait = (untilS: number): void => {
    passTime(belief, untilS - nowS, noise, roughness);
    nowS = untilS;
  };

  segments.forEach((segment, i) => {
    const { move, plateau, step } = segment;
    if (move) {
      wait((nowS + plateau.middleS) / 2);
      applyMove(belief, worldFromPhone, move, run, roughness);
      if (step) allowForStep(belief, worldFromPhone, move, step);
      worldFromPhone = multiply(worldFromPhone, move.startFromEnd);
    }
    wait(plateau.middleS);
    if (step) for (const k of AXES) belief.widen(STATE.bias + k, STATE.bias + k, dot(step, step));

    // Keep the integrated attitude level, so that the correction to it stays small.
    const levelling = shortestTurn(apply(worldFromPhone, model.force(plateau.accel)), UNIT_Z);
    worldFromPhone = multiply(fromRotationVector(levelling), worldFromPhone);
    if (i > 0) for (const k of AXES) belief.mean[STATE.attitude + k] -= levelling[k];

    if (segment.atRest) observeRest(belief, worldFromPhone, plateau, noise);
    if (plateau.weightS >= TUNING.scrapS) {
      fit.worstTilt = Math.max(
        fit.worstTilt,
        observeGravity(belief, worldFromPhone, plateau, model, roughness),
      );
    }
    if (keepHolds && segment.hold >= 0) {
      fit.holds[segment.hold] = { worldFromPhone, index: belief.size, plateau };
      for (const k of AXES)
        belief.shift(belief.append(0, 0), { value: 0, index: [STATE.attitude + k], weight: [1] });
    }
  });
  return fit;
}

function startBelief(prior: Prior, rate: Vec3, rampSigma: number, capacity: number): Gaussian {
  const belief = new Gaussian(capacity);
  belief.size = MODEL_SIZE;
  belief.mean.set(prior.mean);
  belief.covariance.set(prior.covariance);
  for (const k of AXES) belief.append(rate[k], UNKNOWN_BIAS);
  AXES.forEach(() => belief.append(0, rampSigma ** 2));
  AXES.forEach(() => belief.append(0, TUNING.earthRadPerS ** 2));
  // The first heading defines the world's axes.
  for (const k of AXES) belief.append(0, k === 2 ? 0 : UNKNOWN_TILT);
  return belief;
}

function passTime(belief: Gaussian, seconds: number, noise: number, roughness: Roughness): void {
  for (const k of AXES) {
    belief.shift(STATE.bias + k, { value: 0, index: [STATE.ramp + k], weight: [seconds] });
    belief.widen(STATE.bias + k, STATE.bias + k, (roughness.biasWalk * noise) ** 2 * seconds);
    belief.widen(STATE.ramp + k, STATE.ramp + k, ((roughness.ramp * noise) ** 2 * seconds) / TUNING.warmingS);
  }
}

function applyMove(
  belief: Gaussian,
  worldFromStart: Mat3,
  move: Move,
  { model, noise }: Segments,
  roughness: Roughness,
): void {
  const { sums, durationS } = move;
  const variance =
    noise ** 2 * durationS +
    ((roughness.biasWalk * noise) ** 2 * durationS ** 3) / 12 +
    (roughness.turn * move.travelRad) ** 2 +
    move.doubt;
  for (const k of AXES) {
    const [x, y, z] = row(worldFromStart, k);
    const sum = (which: number, axis: number): number =>
      x * sums[9 * which + axis] + y * sums[9 * which + 3 + axis] + z * sums[9 * which + 6 + axis];
    const change: Linear = { value: 0, index: [STATE.earth + k], weight: [-durationS] };
    for (const i of AXES) {
      addTerm(change, STATE.bias + i, -sum(0, i), move.bias[i]);
      for (const j of AXES) {
        const entry = 3 * i + j;
        addTerm(change, STATE.gyroMatrix + entry, sum(1 + j, i), model.values[STATE.gyroMatrix + entry]);
        addTerm(change, STATE.gSensitivity + entry, -sum(4 + j, i), model.values[STATE.gSensitivity + entry]);
      }
    }
    belief.shift(STATE.attitude + k, change);
    belief.widen(STATE.attitude + k, STATE.attitude + k, variance);
  }
}

/** The bias stepped at an unknown moment of the move, so any one of the turns that this would add may be true. */
function allowForStep(belief: Gaussian, worldFromStart: Mat3, move: Move, step: Vec3): void {
  const whole = apply(matrixAt(move.sums, 0), step);
  const added = move.sumsUntil.map((until) => apply(worldFromStart, subtract(whole, apply(until, step))));
  const usual = scale(added.reduce(add), 1 / added.length);
  for (const i of AXES) {
    belief.mean[STATE.attitude + i] -= usual[i];
    for (let j = 0; j <= i; j++) {
      const together = mean(added.map((turn) => (turn[i] - usual[i]) * (turn[j] - usual[j])));
      belief.widen(STATE.attitude + i, STATE.attitude + j, STEP_DOUBT * together);
    }
  }
}

/** Adds weight × (state − the value that was assumed for it). */
function addTerm(sum: Linear, index: number, weight: number, assumed: number): void {
  sum.index.push(index);
  sum.weight.push(weight);
  sum.value -= weight * assumed;
}

function observeRest(belief: Gaussian, worldFromPhone: Mat3, plateau: Plateau, noise: number): void {
  const g = scale(plateau.accel, 1 / GRAVITY_M_S2);
  for (const i of AXES) {
    const miss: Linear = { value: -plateau.rate[i], index: [STATE.bias + i], weight: [1] };
    for (const j of AXES) {
      addTerm(miss, STATE.gSensitivity + 3 * i + j, g[j], 0);
      addTerm(miss, STATE.earth + j, worldFromPhone[3 * j + i], 0);
    }
    belief.observeZero(miss, rateVariance(plateau, noise));
    belief.widen(STATE.attitude + i, STATE.attitude + i, plateau.turnVariance);
  }
}

function observeGravity(
  belief: Gaussian,
  worldFromPhone: Mat3,
  plateau: Plateau,
  model: SensorModel,
  roughness: Roughness,
): number {
  const excess = subtract(model.force(plateau.accel), scale(row(worldFromPhone, 2), GRAVITY_M_S2));
  const centred = subtract(plateau.accel, model.accelBias);
  let surprise = 0;
  for (const i of AXES) {
    const miss: Linear = {
      value: excess[i],
      index: [STATE.attitude, STATE.attitude + 1],
      weight: [-GRAVITY_M_S2 * worldFromPhone[3 + i], GRAVITY_M_S2 * worldFromPhone[i]],
    };
    addTerm(miss, STATE.accelBias + i, -1, model.accelBias[i]);
    for (const j of AXES) {
      const entry = STATE.accelMatrix + SYMMETRIC_ENTRY[3 * i + j];
      addTerm(miss, entry, centred[j], model.values[entry]);
    }
    surprise += belief.observeZero(miss, plateau.accelVariance + roughness.accel ** 2);
  }
  return surprise;
}
