import { rateVariance, type Plateau } from './plateaus';
import { GRAVITY_M_S2 } from './sample';
import type { SensorModel } from './sensor-model';
import { TUNING } from './tuning';
import { add, dot, scale, subtract, type Vec3 } from './vector';

export interface BiasTrack {
  /** For each plateau, the step that the bias took since the one before, or null. */
  steps: (Vec3 | null)[];
  /** Plateaus whose rate is slow turning and not bias: the bias is the same before and after them. */
  turning: Set<Plateau>;
}

interface Level {
  rate: Vec3;
  variance: number;
}

/** χ² under which the bias on both sides of an odd stretch is the same. */
const SAME_CHI_SQUARED = 12;
/** An odd stretch of more plateaus than this is a bias of its own. */
const LONGEST_TURNING = 2;

/** A rest with no plateau long enough to trust is a hand that nearly stopped. */
function isAllScraps(plateaus: readonly Plateau[], at: number): boolean {
  const { from, to } = plateaus[at];
  return plateaus
    .slice(Math.max(0, at - 1), at + 2)
    .every((other) => other.to < from || other.from > to || other.weightS < TUNING.scrapS);
}

/**
 * Finds where the system re-estimated the gyroscope's bias, as Android does.
 * `poseDoubt` is the 1σ of the g-sensitivity that `model` has not removed, rad/s per g.
 */
export function trackBias(
  plateaus: readonly Plateau[],
  model: SensorModel,
  noise: number,
  poseDoubt: number,
): BiasTrack {
  const levels = new Map(
    plateaus.map((plateau): [Plateau, Level] => [
      plateau,
      {
        rate: model.withoutG(plateau.rate, plateau.accel),
        variance: rateVariance(plateau, noise),
      },
    ]),
  );
  const drift = (a: Plateau, b: Plateau): number => {
    const tilt = scale(subtract(a.accel, b.accel), poseDoubt / GRAVITY_M_S2);
    const earth = a.to === b.from || b.to === a.from ? 0 : TUNING.earthRadPerS ** 2 / 4;
    return TUNING.stepWalkRadPerS ** 2 * Math.abs(a.middleS - b.middleS) + dot(tilt, tilt) + earth;
  };
  /** The bias at each plateau of a run, from that plateau and those before it. */
  const follow = (run: readonly Plateau[]): Level[] => {
    const followed: Level[] = [];
    run.forEach((plateau, i) => {
      const level = levels.get(plateau)!;
      if (i === 0) return followed.push(level);
      const variance = followed[i - 1].variance + drift(run[i - 1], plateau);
      const gain = variance / (variance + level.variance);
      const { rate } = followed[i - 1];
      followed.push({
        rate: add(rate, scale(subtract(level.rate, rate), gain)),
        variance: variance * (1 - gain),
      });
    });
    return followed;
  };
  const followBack = (run: readonly Plateau[]): Level[] => follow([...run].reverse()).reverse();
  const jump = (a: Plateau, before: Level, b: Plateau, after: Level): { step: Vec3; chiSquared: number } => {
    const step = subtract(after.rate, before.rate);
    return { step, chiSquared: dot(step, step) / (before.variance + after.variance + drift(a, b)) };
  };
  const between = (before: readonly Plateau[], after: readonly Plateau[]): ReturnType<typeof jump> =>
    jump(before[before.length - 1], follow(before)[before.length - 1], after[0], followBack(after)[0]);
  const split = (run: readonly Plateau[]): (readonly Plateau[])[] => {
    const forward = follow(run);
    const backward = followBack(run);
    let best = { at: 0, chiSquared: TUNING.stepChiSquared as number };
    for (let at = 1; at < run.length; at++) {
      const { chiSquared } = jump(run[at - 1], forward[at - 1], run[at], backward[at]);
      if (chiSquared > best.chiSquared) best = { at, chiSquared };
    }
    return best.at ? [...split(run.slice(0, best.at)), ...split(run.slice(best.at))] : [run];
  };

  /** A hand's creep at one end of a rest looks like a step, but the rests around it agree better without it. */
  const creeps = (before: Plateau, plateau: Plateau, after: Plateau): boolean => {
    const sides = [between([before], [plateau]).chiSquared, between([plateau], [after]).chiSquared];
    const across = between([before], [after]).chiSquared;
    return Math.max(...sides) > TUNING.stepChiSquared && across < Math.min(...sides, SAME_CHI_SQUARED);
  };

  const steady: Plateau[] = [];
  const turning = new Set<Plateau>();
  plateaus.forEach((plateau, i) => {
    const [before, after] = [steady.at(-1), plateaus[i + 1]];
    if (plateau.tilting || isAllScraps(plateaus, i) || (before && after && creeps(before, plateau, after)))
      turning.add(plateau);
    else steady.push(plateau);
  });
  const runs = split(steady);
  const stepAt = new Map<Plateau, Vec3>();
  let current = runs[0];
  for (let i = 1; i < runs.length; i++) {
    const back = runs.slice(i, i + LONGEST_TURNING + 1).findIndex((run) => {
      return between(current, run).chiSquared < SAME_CHI_SQUARED;
    });
    const odd = runs.slice(i, i + Math.max(back, 0)).flat();
    if (back >= 0 && odd.length <= LONGEST_TURNING) {
      odd.forEach((plateau) => turning.add(plateau));
      current = [...current, ...runs[(i += back)]];
    } else {
      stepAt.set(runs[i][0], between(current, runs[i]).step);
      current = runs[i];
    }
  }
  return { steps: plateaus.map((plateau) => stepAt.get(plateau) ?? null), turning };
}
