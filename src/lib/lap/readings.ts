import { WHEELS } from '../alignment/wheels';
import { levelOf } from '../capture/level';
import { X } from '../inertial/bracket-attitude';
import type { Fit } from '../inertial/fit';
import { combine } from '../inertial/gaussian';
import { RIM_SEAT_MM, seatVariance } from '../inertial/seating';
import { cross, DEG_PER_RAD, UNIT_Z } from '../inertial/vector';
import { headingOf, pointerOf, type FittedHold } from './bearings';
import type { Reading } from './measurement';
import { stanceOf } from './order';

export interface Readings {
  readings: Reading[];
  /** χ² of the lap's full turn against the calibrated scale. */
  turnSurprise: number;
  /** Of the sensors' error in each wheel's change between visits. */
  changeCovariance: number[][];
}

/**
 * The headings that the gates judge. They have not been told that A equals B, nor that a wheel's two visits
 * agree: the wheels share one closure term, which sets the gyroscope's scale, and no more.
 */
export function takeReadings(fit: Fit, holds: readonly FittedHold[]): Readings {
  const [first] = holds;
  const left = pointerOf(first);
  const headings = holds.map((hold) =>
    headingOf(hold, stanceOf(hold.kind) === 'wheel' ? left : cross(UNIT_Z, left)),
  );
  const revisited = WHEELS.filter((wheel) =>
    holds.some((hold) => hold.wheel === wheel && hold.round > first.round),
  );
  const belief = fit.belief.copy();
  const changes = revisited.map((revisit) =>
    combine(
      holds.flatMap(({ wheel, kind, round }, i) =>
        wheel === revisit && stanceOf(kind) === 'wheel'
          ? [[round > first.round ? 0.5 : -0.5, headings[i]] as const]
          : [],
      ),
    ),
  );
  const closure = combine(changes.map((change) => [1 / changes.length, change]));
  const turnSurprise = revisited.length
    ? belief.observeZero(closure, seatVariance(X, RIM_SEAT_MM[0]) / revisited.length)
    : 0;

  const readings = holds.map(({ wheel, kind, round, middleS, attitude }, i): Reading => {
    const heading = combine([
      [1, headings[i]],
      [-1, headings[0]],
    ]);
    const level = levelOf(attitude.inBracketAxes(UNIT_Z), stanceOf(kind));
    return {
      wheel,
      visit: round > first.round ? 2 : 1,
      kind,
      t: middleS,
      headingDeg: belief.meanOf(heading) * DEG_PER_RAD,
      pitchDeg: level.sideDeg,
      rollDeg: -level.leanDeg,
      stdDevDeg: Math.sqrt(Math.max(0, belief.varianceOf(heading))) * DEG_PER_RAD,
    };
  });
  return { readings, turnSurprise, changeCovariance: belief.covarianceOf(changes) };
}
