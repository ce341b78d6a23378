import { BIAS_STEPS, RESTS } from '../tuning';
import type { SensorLevels } from './noise-model';
import { Problem } from './problem';
import { rateFactors, type LabelledLeg, type RestLabel } from './sensor-graph';
import type { SensorState } from './sensor-state';

interface Account {
  legs: LabelledLeg[];
  /** Its log posterior, less a constant. */
  score: number;
  /** Each rest's χ² against those before it. */
  surprises: number[];
}

function oddsAgainst({ label, rest }: LabelledLeg): number {
  const { odds } = BIAS_STEPS;
  if (label === 'turning') return rest.durationS < RESTS.scrapS ? odds.turningScrap : odds.turning;
  return label === 'step' ? odds.step : 0;
}

/**
 * Finds where the system re-estimated the gyroscope's bias, as Android does, and which rests were a slow turn. The
 * one shows as a rate that changes and stays, the other as one that comes back.
 */
export class BiasSteps {
  /** Of the first legs, which later rests can no longer change. */
  private readonly settled: RestLabel[] = [];

  constructor(private readonly state: SensorState) {}

  /** A leg that is already labelled `turning` stays so. */
  label(legs: readonly LabelledLeg[], levels: SensorLevels): LabelledLeg[] {
    const { settled } = this;
    const { unsettled, context, leastWalkRadPerS, flatCreepRadPerS } = BIAS_STEPS;
    const [x, y, z] = levels.walk.map((sigma) => Math.max(sigma, leastWalkRadPerS));
    const lenient: SensorLevels = { ...levels, walk: [x, y, z], flatCreep: flatCreepRadPerS };
    const known = (leg: LabelledLeg, i: number): LabelledLeg =>
      leg.label === 'steady' && settled[i] ? { ...leg, label: settled[i] } : leg;
    const labelled = legs.map(known);
    for (let to = 0; to < legs.length;) {
      const from = Math.max(0, settled.length - context);
      to = Math.min(legs.length, settled.length + unsettled + context);
      const window = legs.slice(from, to).map((leg, i) => known(leg, from + i));
      labelled.splice(from, to - from, ...this.explain(window, settled.length - from, lenient));
      while (settled.length < to - unsettled) settled.push(labelled[settled.length].label);
    }
    return labelled;
  }

  /** Takes each surprising rest from `first` on in turn, and keeps the label near it that explains the most. */
  private explain(legs: LabelledLeg[], first: number, levels: SensorLevels): LabelledLeg[] {
    let best = this.account(legs, levels);
    for (let i = Math.max(1, first); i < legs.length; i++) {
      if (best.surprises[i] < BIAS_STEPS.chiSquared) continue;
      const trials = [i, i - 1]
        .filter((at) => at >= first && best.legs[at].label === 'steady')
        .flatMap((at) =>
          (['step', 'turning'] as const).map((label) =>
            this.account(
              best.legs.map((leg, k) => (k === at ? { ...leg, label } : leg)),
              levels,
            ),
          ),
        );
      const before = best;
      for (const trial of trials) if (trial.score > best.score) best = trial;
      // Where the label went to the rest before, this one may need its own.
      if (best !== before) i--;
    }
    return best.legs;
  }

  private account(legs: LabelledLeg[], levels: SensorLevels): Account {
    const { posterior, surprises } = new Problem(rateFactors(legs, this.state), [], this.state.prior).solve(
      levels,
    );
    return {
      legs,
      score: legs.reduce((score, leg) => score - oddsAgainst(leg), posterior.logLikelihood),
      surprises: surprises.slice(-2 * legs.length).filter((_, k) => k % 2 === 1),
    };
  }
}
