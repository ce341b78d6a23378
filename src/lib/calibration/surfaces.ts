import { BracketAttitude, X, Y, Z } from '../inertial/bracket-attitude';
import type { Fit } from '../inertial/fit';
import type { Gaussian } from '../inertial/gaussian';
import { perpendicularTo, type Mat3 } from '../inertial/rotation';
import { likeliestLevels } from '../inertial/roughness';
import { FLOOR_SEAT_MM, seatVariance } from '../inertial/seating';
import { add, cross, dot, RAD_PER_DEG, unit } from '../inertial/vector';
import { CALIBRATION_HOLDS, type CalibrationHold } from './view';

const FLOOR: CalibrationHold[] = ['floor', 'floor-half-turn'];
const WALL: CalibrationHold[] = [
  'wall',
  'wall-after-circle',
  'wall-quarter-left',
  'wall-quarter-right',
  'wall-upside-down',
];
const WEDGE: CalibrationHold = 'wall-upside-down-wedge';

const UNKNOWN_NORMAL = (10 * RAD_PER_DEG) ** 2;
/** 1σ of a prong that missed its surface. */
const MISSED_MM = 3;
/** A miss must be this much likelier, as a logarithm, than a rough surface. */
const MISS_ODDS = 2;

export interface Surfaces {
  /** The fit, told that the floor holds share one plane and the wall holds another. */
  belief: Gaussian;
  /** Holds that did not touch their surface with all three prongs. Either floor hold needs the other. */
  missed: CalibrationHold[];
  rough: boolean;
}

export function tieToSurfaces(fit: Fit, phoneFromBracket: Mat3): Surfaces {
  const attitude = (hold: CalibrationHold): BracketAttitude =>
    new BracketAttitude(fit, CALIBRATION_HOLDS.indexOf(hold), phoneFromBracket);
  const tie = (seatMm: number, missed: CalibrationHold[] = []): Gaussian => {
    const belief = fit.belief.copy();
    for (const surface of [FLOOR, WALL]) {
      const normal = unit(surface.map((hold) => attitude(hold).axis(Z)).reduce(add));
      const tangent = perpendicularTo(normal);
      const tangents = [tangent, cross(normal, tangent)];
      const tilts = tangents.map(() => belief.append(0, UNKNOWN_NORMAL));
      for (const hold of surface === WALL ? [...WALL, WEDGE] : FLOOR) {
        // On the wedge only the outer prongs touch.
        for (const axis of hold === WEDGE ? [X] : [X, Y]) {
          const height = attitude(hold).along(axis, normal);
          height.index.push(...tilts);
          height.weight.push(...tangents.map((direction) => dot(attitude(hold).axis(axis), direction)));
          belief.observeZero(height, seatVariance(axis, missed.includes(hold) ? MISSED_MM : seatMm));
        }
      }
    }
    return belief;
  };

  const { seatMm } = likeliestLevels({ seatMm: FLOOR_SEAT_MM }, (levels: { seatMm: number }) => {
    return tie(levels.seatMm).logLikelihood;
  });
  const belief = tie(seatMm);
  let likeliest = { missed: [] as CalibrationHold[], score: belief.logLikelihood + MISS_ODDS };
  for (const missed of [FLOOR, ...WALL.map((hold) => [hold])]) {
    const score = tie(FLOOR_SEAT_MM[0], missed).logLikelihood;
    if (score > likeliest.score) likeliest = { missed, score };
  }
  return { belief, missed: likeliest.missed, rough: seatMm > FLOOR_SEAT_MM[1] };
}
