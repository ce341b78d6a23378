import type { Segments } from './evidence';
import { fitSegments, type Prior, type Roughness } from './fit';

/** For each noise level: its usual value first, then the values that evidence can raise it to. */
export type Ladders<Levels> = { [Name in keyof Levels]: readonly number[] };

/** A level is raised only for this much more log-likelihood. */
const WORTH_RAISING = 1.5;

export function lowestLevels<Levels>(ladders: Ladders<Levels>): Levels {
  const entries = Object.entries<readonly number[]>(ladders);
  return Object.fromEntries(entries.map(([name, ladder]) => [name, ladder[0]])) as Levels;
}

/** Raises one noise level at a time, the most telling first, while that makes the evidence likelier. */
export function likeliestLevels<Levels extends { [Name in keyof Levels]: number }>(
  ladders: Ladders<Levels>,
  logLikelihood: (levels: Levels) => number,
  start: Levels = lowestLevels(ladders),
): Levels {
  let best = { levels: start, score: logLikelihood(start) };
  let names = Object.keys(ladders) as (keyof Levels)[];
  while (names.length) {
    const { levels, score } = best;
    const gains = names.flatMap((name) => {
      const next = ladders[name].find((value) => value > levels[name]);
      if (next === undefined) return [];
      const raised = { ...levels, [name]: next };
      const trial = { name, levels: raised, score: logLikelihood(raised) };
      return trial.score > score + WORTH_RAISING ? [trial] : [];
    });
    for (const trial of gains) if (trial.score > best.score) best = trial;
    names = gains.map(({ name }) => name);
  }
  return best.levels;
}

const LADDERS: Ladders<Roughness> = {
  biasWalk: [0.07, 0.15, 0.35, 0.8, 2, 5],
  ramp: [0.013, 0.05, 0.2],
  accel: [0.001, 0.003, 0.008, 0.02],
  turn: [1e-5, 8e-5, 2.5e-4, 8e-4, 2.5e-3],
};

export const USUAL_ROUGHNESS = lowestLevels(LADDERS);

/** How rough this phone was in this run, by its own residuals. */
export function measureRoughness(run: Segments, prior: Prior): Roughness {
  return likeliestLevels(LADDERS, (levels) => fitSegments(run, prior, levels, false).belief.logLikelihood);
}
