import { DEFAULT_TOE_DISPLAY, type AngleKind, type ToeDisplay } from './format';
import type { AlignmentResults, RatedAngle } from './results';
import { AXLE_WHEELS, AXLES, WHEEL_NAMES, type Axle, type Wheel } from './wheels';

/** A rated angle with what it takes to show it. */
export interface NamedValue extends RatedAngle {
  label: string;
  /** For a chart's axis. */
  shortLabel: string;
  kind: AngleKind;
  /** Its range is a generic target, not the maker's. */
  generic: boolean;
}

export const capitalized = (text: string): string => text[0].toUpperCase() + text.slice(1);

export const wheelTitle = (wheel: Wheel): string => capitalized(WHEEL_NAMES[wheel]);

export const wheelsOf = (axle: Axle): Wheel[] => [AXLE_WHEELS[axle].left, AXLE_WHEELS[axle].right];

/** Front before rear and left before right, as printouts list them. */
export const WHEELS_AS_READ = AXLES.flatMap(wheelsOf);

const named = (
  results: AlignmentResults,
  angle: RatedAngle,
  kind: AngleKind,
  label: string,
  shortLabel: string,
): NamedValue => ({
  ...angle,
  label,
  shortLabel,
  kind,
  generic: results.spec.mode === 'generic',
});

/** The axle's total, then its left and right wheel. */
export const toeValues = (results: AlignmentResults, axle: Axle): NamedValue[] => [
  named(results, results.totalToe[axle], 'toe', `${capitalized(axle)} total toe`, capitalized(axle)),
  ...wheelsOf(axle).map((wheel) =>
    named(results, results.wheels[wheel].toe, 'toe', `${wheelTitle(wheel)} toe`, wheel),
  ),
];

export const camberValue = (results: AlignmentResults, wheel: Wheel): NamedValue =>
  named(results, results.wheels[wheel].camber, 'camber', `${wheelTitle(wheel)} camber`, wheel);

export const thrustValue = (results: AlignmentResults): NamedValue =>
  named(results, results.thrust, 'heading', 'Thrust angle', 'Thrust');

export const steerAheadValue = (results: AlignmentResults): NamedValue => ({
  ...named(results, results.steerAhead, 'heading', 'Steer-ahead', 'Steer'),
  generic: true,
});

/** All twelve, in the order in which they are shown. */
export const allValues = (results: AlignmentResults): NamedValue[] => [
  ...AXLES.flatMap((axle) => toeValues(results, axle)),
  ...WHEELS_AS_READ.map((wheel) => camberValue(results, wheel)),
  thrustValue(results),
  steerAheadValue(results),
];

export const targetName = ({ generic }: NamedValue): string =>
  generic ? 'generic target' : 'vehicle’s spec';

/** Only toe follows the user's choice of unit. */
export const displayFor = (kind: AngleKind, toeDisplay: ToeDisplay): ToeDisplay =>
  kind === 'toe' ? toeDisplay : DEFAULT_TOE_DISPLAY;
