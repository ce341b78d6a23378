import { DEFAULT_TOE_DISPLAY, type AngleKind, type ToeDisplay } from './format';
import type { AlignmentResults, RatedAngle } from './results';
import { eitherSide, GENERIC_SPEC, perWheelRange, type Range } from './spec';
import { AXLE_WHEELS, axleOf, AXLES, WHEEL_NAMES, type Axle, type Wheel } from './wheels';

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
  angle: RatedAngle,
  genericRange: Range,
  kind: AngleKind,
  label: string,
  shortLabel: string,
): NamedValue => ({
  ...angle,
  label,
  shortLabel,
  kind,
  // A custom spec takes the generic range for a line that the manual lacks.
  generic: angle.range.minDeg === genericRange.minDeg && angle.range.maxDeg === genericRange.maxDeg,
});

/** The axle's total, then its left and right wheel. */
export function toeValues({ totalToe, wheels }: AlignmentResults, axle: Axle): NamedValue[] {
  const total = GENERIC_SPEC[axle].totalToe;
  return [
    named(totalToe[axle], total, 'toe', `${capitalized(axle)} total toe`, capitalized(axle)),
    ...wheelsOf(axle).map((wheel) =>
      named(wheels[wheel].toe, perWheelRange(total), 'toe', `${wheelTitle(wheel)} toe`, wheel),
    ),
  ];
}

export const camberValue = ({ wheels }: AlignmentResults, wheel: Wheel): NamedValue =>
  named(
    wheels[wheel].camber,
    GENERIC_SPEC[axleOf(wheel)].camber,
    'camber',
    `${wheelTitle(wheel)} camber`,
    wheel,
  );

export const thrustValue = ({ thrust }: AlignmentResults): NamedValue =>
  named(thrust, eitherSide(GENERIC_SPEC.thrustMaxDeg), 'heading', 'Thrust angle', 'Thrust');

export const steerAheadValue = ({ steerAhead }: AlignmentResults): NamedValue =>
  named(steerAhead, steerAhead.range, 'heading', 'Steer-ahead', 'Steer');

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
