import type { Gaussian } from '../inertial/gaussian';
import { LeastSquares } from '../inertial/least-squares';
import { likeliestLevels, lowestLevels, type Ladders } from '../inertial/roughness';
import { FLOOR_SEAT_MM, RIM_SEAT_MM, seatVariance } from '../inertial/seating';
import { RAD_PER_DEG } from '../inertial/vector';
import { UNKNOWN, type HoldEquation } from './equations';
import { HOLDS_PER_ROUND } from './order';

/** 1σ of the scatter in each kind of hold, in mm at a prong, and of two things that are usually nil, in degrees. */
interface Scatter extends Record<HoldEquation['subject'], number> {
  unevenDeg: number;
  reseatDeg: number;
}

const LADDERS: Ladders<Scatter> = {
  toe: RIM_SEAT_MM,
  camber: RIM_SEAT_MM,
  sill: [0.05, 0.12, 0.3, 0.9],
  floor: FLOOR_SEAT_MM,
  unevenDeg: [0.01, 0.08, 0.25, 0.8],
  reseatDeg: [0.01, 0.3, 1.5],
};

const UNKNOWN_DEG = 5;
const CROWN_DEG = 2;
const TWIST_DEG = 0.02;
const SLIP_DEG = 0.25;
/** As a logarithm. */
const SLIP_RULED_OUT_ODDS = -2;

interface Slip {
  /** The first hold after it. */
  hold: number;
  /** How much likelier than no slip, as a logarithm. */
  odds: number;
}

/** Fits a car on a floor to the holds: A and B share a wheel plane, and so do both visits. */
export class CarFit {
  private readonly shared: number[][];

  constructor(
    private readonly equations: readonly HoldEquation[],
    belief: Gaussian,
  ) {
    this.shared = belief.covarianceOf(equations.map(({ measured }) => measured));
  }

  /** With the scatter that the lap itself shows, and a slip before the hold `slipAt` allowed for. */
  solve(slipAt = Infinity): LeastSquares {
    const scatter = likeliestLevels(LADDERS, (levels) => this.solveWith(levels, slipAt).logLikelihood);
    return this.solveWith(scatter, slipAt);
  }

  /**
   * A slip between the rounds turns every heading alike, so the spread cannot show it and the full turn would
   * take it for scale. It is allowed for unless the lap speaks clearly against it.
   */
  solveLap(): LeastSquares {
    const [plain, slipped] = [this.solve(), this.solve(HOLDS_PER_ROUND)];
    return slipped.logLikelihood - plain.logLikelihood > SLIP_RULED_OUT_ODDS ? slipped : plain;
  }

  /** The likeliest moment for the phone to have moved in its cradle, against `plain`, the fit without a slip. */
  likeliestSlip(plain: LeastSquares): Slip {
    let best: Slip = { hold: 0, odds: -Infinity };
    // A slip raises the scatter, so it is also tried against the usual one.
    for (const fit of [plain, this.solveWith(lowestLevels(LADDERS), Infinity)]) {
      for (let hold = 1; hold <= this.equations[this.equations.length - 1].hold; hold++) {
        const [aboutX, aboutY] = [0, 1].map((k) =>
          this.equations.map((it) => (it.hold >= hold ? it.cradle[k] : 0)),
        );
        const gain = fit.gainFrom(aboutX, aboutY, (SLIP_DEG * RAD_PER_DEG) ** 2);
        const odds = fit.logLikelihood + gain - plain.logLikelihood;
        if (odds > best.odds) best = { hold, odds };
      }
    }
    // Only a slip in doubt is worth a fit with a scatter of its own.
    if (best.odds < 0) return best;
    return { ...best, odds: Math.max(best.odds, this.solve(best.hold).logLikelihood - plain.logLikelihood) };
  }

  private solveWith(scatter: Scatter, slipAt: number): LeastSquares {
    const sigmasDeg = new Array<number>(UNKNOWN.slip + 2)
      .fill(UNKNOWN_DEG)
      .fill(scatter.unevenDeg, UNKNOWN.unevenAlong, UNKNOWN.car)
      .fill(scatter.reseatDeg, UNKNOWN.reseat, UNKNOWN.slip)
      .fill(SLIP_DEG, UNKNOWN.slip);
    sigmasDeg[UNKNOWN.crown] = CROWN_DEG;
    sigmasDeg[UNKNOWN.twist] = TWIST_DEG;
    const equations = this.equations.map(({ hold, subject, axis, residual, unknowns, cradle }) => ({
      residual,
      variance: seatVariance(axis, scatter[subject]),
      unknowns:
        hold < slipAt
          ? unknowns
          : {
              index: [...unknowns.index, UNKNOWN.slip, UNKNOWN.slip + 1],
              weight: [...unknowns.weight, ...cradle],
            },
    }));
    return new LeastSquares(
      equations,
      this.shared,
      sigmasDeg.map((sigma) => (sigma * RAD_PER_DEG) ** 2),
    );
  }
}
