import { confidenceFrom, type ConfidenceLevel } from './confidence';
import { directionOf, formatSize, formatSteeringWheel, showsAsZero, type ToeDisplay } from './format';
import type { AlignmentResults, RatedAngle } from './results';
import { worstState, type SpecState } from './spec';
import { allValues, capitalized, toeValues, WHEELS_AS_READ } from './values';
import { WHEEL_NAMES, wheelList, type Axle } from './wheels';

export const SHOP_CHECK_ADVICE =
  'Have a qualified shop check the alignment after suspension or steering work, and before highway driving or heavy loads.';

export const GENERIC_TARGETS_NOTE =
  'These are generic targets, not this car’s factory specs. Some healthy cars are built outside them.';

export const DIAGRAM_NOTE =
  'Seen from above, nose up, with the angles exaggerated. The middle arrow is where the rear axle points.';

export const MEANINGS = {
  toe: 'Toe is how far the fronts of the tires point toward each other (toe-in, +) or apart (toe-out, −).',
  camber: 'Camber is how far the top of a wheel leans in (−) or out (+), with the floor’s slope taken out.',
  thrust: 'Thrust is where the rear axle points: left (−) or right (+).',
  steerAhead: 'Steer-ahead is where the front wheels point against that line.',
} as const;

/** One subject's verdict, in words that need no knowledge of alignment. */
interface Finding {
  title: string;
  state: SpecState;
  confidence: ConfidenceLevel;
  text: string;
}

const finding = (title: string, angles: RatedAngle[], text: string): Finding => ({
  title,
  state: worstState(angles.map((angle) => angle.state)),
  confidence: confidenceFrom(angles.flatMap((angle) => angle.confidence.doubts)).level,
  text,
});

export function headline(results: AlignmentResults): { title: string; detail: string } {
  const values = allValues(results);
  const inRange = values.filter((value) => value.state === 'in').length;
  const against = results.spec.mode === 'generic' ? 'the generic targets' : 'this vehicle’s specs';
  return {
    title: { in: 'All in range', near: 'Nearly in range', out: 'Needs attention' }[results.state],
    detail: `${inRange} of ${values.length} values are within ${against}.`,
  };
}

function totalToeVerdict({ deg, range, state }: RatedAngle): string {
  if (state === 'in') return 'That is within the target.';
  if (deg > range.maxDeg) {
    return deg > 0
      ? 'That is more toe-in than the target, which wears the outer edges of the tread.'
      : 'That is less toe-out than the target.';
  }
  return deg < 0
    ? 'That is more toe-out than the target, which wears the inner edges of the tread.'
    : 'That is less toe-in than the target.';
}

export function toeFinding(results: AlignmentResults, axle: Axle, display: ToeDisplay): Finding {
  const [total, ...wheels] = toeValues(results, axle);
  const stance =
    directionOf('toe', total.deg, display) === 'straight'
      ? 'are parallel'
      : `point ${total.deg > 0 ? 'toward' : 'away from'} each other by ${formatSize(total.deg, display)}`;
  const uneven = worstState([total, ...wheels].map((value) => value.state)) !== total.state;
  const verdict = totalToeVerdict(total) + (uneven ? ' The two wheels do not share it evenly.' : '');
  return finding(`${capitalized(axle)} toe`, [total, ...wheels], `The ${axle} tires ${stance}. ${verdict}`);
}

function camberFinding({ wheels }: AlignmentResults): Finding {
  const outside = WHEELS_AS_READ.filter((wheel) => wheels[wheel].camber.state !== 'in');
  const text =
    outside.length === 0
      ? 'Seen from the front, all four wheels lean within the target.'
      : `The lean is outside the target at ${wheelList(outside)}. Too much lean wears one edge of the tread and can make the car pull.`;
  return finding(
    'Camber',
    WHEELS_AS_READ.map((wheel) => wheels[wheel].camber),
    text,
  );
}

export function thrustText({ thrust, offendingWheel }: AlignmentResults): string {
  if (!offendingWheel) return 'The rear axle points straight ahead.';
  const points = `The rear axle ${directionOf('heading', thrust.deg)} by ${formatSize(thrust.deg)}`;
  const wheel = `${WHEEL_NAMES[offendingWheel]} wheel (${offendingWheel})`;
  return thrust.state === 'in'
    ? `${points}, mostly from the ${wheel}. That is within the target.`
    : `${points}, so it steers the car and the car runs slightly sideways. The ${wheel} is the one most responsible.`;
}

/** "centered" or "1.5° left". */
export const steeringWheelPosition = ({ steerAhead, steeringWheelDeg }: AlignmentResults): string =>
  formatSteeringWheel(showsAsZero(steerAhead.deg) ? 0 : steeringWheelDeg);

export function steeringText(results: AlignmentResults): string {
  const position = steeringWheelPosition(results);
  return `When the car drives straight, the steering wheel sits ${position === 'centered' ? position : `about ${position} of center`}.`;
}

export const findingsOf = (results: AlignmentResults, display: ToeDisplay): Finding[] => [
  toeFinding(results, 'front', display),
  toeFinding(results, 'rear', display),
  camberFinding(results),
  finding('Thrust angle', [results.thrust], thrustText(results)),
  finding('Steering wheel', [results.steerAhead], steeringText(results)),
];
