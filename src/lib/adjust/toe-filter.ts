import type { Axle } from '../alignment/wheels';
import { Gaussian, type Linear } from '../inertial/gaussian';
import { TUNING } from '../inertial/tuning';
import { norm, RAD_PER_DEG, subtract } from '../inertial/vector';
import type { Block } from './heading-log';
import { merged, renew, reweighed, type Weighted } from './mixture';
import { ADJUST, MODES, TURNED_MEANWHILE, UPSET_CHANCE, type Hazards, type Mode } from './tuning';

/** The logged heading is `DRIFT + SEAT` on the rear wheel, and `DRIFT + SEAT + FRONT` on the front one. */
const [DRIFT, BIAS, RAMP, SEAT, FRONT, RATE] = [0, 1, 2, 3, 4, 5];
const STATES = 6;
const UNKNOWN = (5 * RAD_PER_DEG) ** 2;
const UPSET_RAD2 = (0.5 * RAD_PER_DEG) ** 2;

const times = (weight: number, state: number): Linear => ({ value: 0, index: [state], weight: [weight] });

export interface Noise {
  /** Allan deviation at 1 s. */
  gyroRadPerS: number;
  /** Of the heading at each placing. */
  seatRad2: number;
}

interface Hypothesis extends Weighted {
  mode: Mode;
}

/**
 * Tells the front wheel's heading from the gyroscope's drift: a Kalman filter for each thing that the tie rod
 * may be doing, mixed by how well each explains the heading. While `still` explains it, no drift enters; a turn
 * that it cannot rule out widens the variance. Each step gives a new filter, so a step can be taken back.
 */
export class ToeFilter {
  private constructor(
    private readonly noise: Noise,
    private readonly hypotheses: readonly Hypothesis[],
    /** The last one seen. */
    readonly block: Block,
  ) {}

  static before(block: Block, noise: Noise): ToeFilter {
    const belief = new Gaussian(STATES);
    const rampRad2 = (ADJUST.rampSharePerS * noise.gyroRadPerS) ** 2;
    const biasRad2 = MODES.upset.jumpRadPerS ** 2;
    for (const variance of [UNKNOWN, biasRad2, rampRad2, 0, UNKNOWN, 0]) belief.append(0, variance);
    return new ToeFilter(noise, [{ mode: 'still', weight: 1, belief }], block);
  }

  /** Of the front wheel, counter-clockwise from the rear one. */
  get estimate(): { headingRad: number; varianceRad2: number; rateRadPerS: number } {
    const { belief } = merged(this.hypotheses);
    return {
      headingRad: belief.mean[FRONT],
      varianceRad2: belief.varianceOf(times(1, FRONT)),
      rateRadPerS: belief.mean[RATE],
    };
  }

  /** The bracket was carried, and `block` is its first on this axle's wheel. */
  landed(block: Block, axle: Axle): ToeFilter {
    const { belief } = merged(this.hypotheses);
    renew(belief, RATE, 0);
    renew(belief, SEAT, this.noise.seatRad2);
    this.drift(belief, block);
    belief.widen(DRIFT, DRIFT, this.carryRad2(block));

    const landings: Hypothesis[] =
      axle === 'rear'
        ? [
            { mode: 'still', weight: 1 - UPSET_CHANCE, belief },
            { mode: 'upset', weight: UPSET_CHANCE, belief: entered(belief, 'upset') },
          ]
        : TURNED_MEANWHILE.map(({ chance, sigmaRad }) => {
            const turned = belief.copy();
            turned.widen(FRONT, FRONT, sigmaRad ** 2);
            return { mode: 'still', weight: chance, belief: turned };
          });
    return this.observed(landings, block, axle);
  }

  /** The bracket stayed on the wheel through `block`. */
  held(block: Block, axle: Axle, hazards: Hazards): ToeFilter {
    const stepS = block.middleS - this.block.middleS;
    const arrivals = new Map<Mode, Weighted[]>();
    const arrive = (mode: Mode, part: Weighted): unknown =>
      arrivals.set(mode, [...(arrivals.get(mode) ?? []), part]);
    for (const { mode, weight, belief } of this.hypotheses) {
      let staying = weight;
      for (const [next, perS] of Object.entries(hazards[mode] ?? {}) as [Mode, number][]) {
        arrive(next, { weight: weight * perS * stepS, belief: entered(belief, next) });
        staying -= weight * perS * stepS;
      }
      arrive(mode, { weight: staying, belief });
    }
    const hypotheses = [...arrivals].map(([mode, parts]) => ({ mode, ...merged(parts) }));
    for (const { mode, belief } of hypotheses) {
      this.drift(belief, block);
      belief.shift(FRONT, times(stepS, RATE));
      belief.widen(FRONT, FRONT, MODES[mode].wanderRad ** 2 * stepS);
    }
    return this.observed(hypotheses, block, axle);
  }

  private drift(belief: Gaussian, to: Block): void {
    const { gyroRadPerS } = this.noise;
    const stepS = to.middleS - this.block.middleS;
    const walkRad2 = (ADJUST.biasWalkShare * gyroRadPerS) ** 2 * stepS;
    belief.shift(DRIFT, { value: 0, index: [BIAS, RAMP], weight: [stepS, stepS ** 2 / 2] });
    belief.shift(BIAS, times(stepS, RAMP));
    const doubtRad2 = to.doubtRad2 - this.block.doubtRad2;
    belief.widen(DRIFT, DRIFT, gyroRadPerS ** 2 * stepS + (walkRad2 * stepS ** 2) / 3 + doubtRad2);
    belief.widen(BIAS, DRIFT, (walkRad2 * stepS) / 2);
    belief.widen(BIAS, BIAS, walkRad2);
    belief.widen(RAMP, RAMP, ((ADJUST.rampSharePerS * gyroRadPerS) ** 2 * stepS) / TUNING.warmingS);
  }

  private carryRad2(to: Block): number {
    const from = this.block;
    return (
      (ADJUST.scaleError * (to.woundRad - from.woundRad)) ** 2 +
      (ADJUST.swingError * (to.swungRad - from.swungRad)) ** 2 +
      (ADJUST.levelBiasRadPerS * norm(subtract(to.tippedS, from.tippedS))) ** 2
    );
  }

  private observed(hypotheses: Hypothesis[], block: Block, axle: Axle): ToeFilter {
    const index = axle === 'front' ? [DRIFT, SEAT, FRONT] : [DRIFT, SEAT];
    const miss = { value: -block.headingRad, index, weight: index.map(() => 1) };
    for (const { belief } of hypotheses) belief.observeZero(miss, ADJUST.blockRad ** 2);
    return new ToeFilter(this.noise, reweighed(hypotheses), block);
  }
}

function entered(before: Gaussian, mode: Mode): Gaussian {
  const belief = before.copy();
  const { rateRadPerS, jumpRadPerS } = MODES[mode];
  renew(belief, RATE, rateRadPerS ** 2);
  if (jumpRadPerS > 0) {
    belief.widen(BIAS, BIAS, jumpRadPerS ** 2);
    belief.widen(DRIFT, DRIFT, UPSET_RAD2);
    belief.widen(FRONT, FRONT, UPSET_RAD2);
  }
  return belief;
}
