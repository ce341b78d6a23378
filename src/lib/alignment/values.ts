import { DEFAULT_TOE_DISPLAY, type AngleKind, type ToeDisplay } from './format';
import type { AlignmentResults, RatedAngle } from './results';
import { isGeneric } from './spec';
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
  generic: boolean,
  kind: AngleKind,
  label: string,
  shortLabel: string,
): NamedValue => ({ ...angle, label, shortLabel, kind, generic });

export const totalToeValue = ({ totalToe, spec }: AlignmentResults, axle: Axle): NamedValue =>
  named(
    totalToe[axle],
    isGeneric(spec, `${axle}Toe`),
    'toe',
    `${capitalized(axle)} total toe`,
    capitalized(axle),
  );

export const wheelToeValue = ({ wheels, spec }: AlignmentResults, wheel: Wheel): NamedValue =>
  named(wheels[wheel].toe, isGeneric(spec, `${axleOf(wheel)}Toe`), 'toe', `${wheelTitle(wheel)} toe`, wheel);

/** Without sills the rear wheels are equal by construction, so only their total is judged. */
export const hasOwnToe = ({ withoutSills }: AlignmentResults, wheel: Wheel): boolean =>
  !withoutSills || axleOf(wheel) === 'front';

/** The axle's total, then its left and right wheel. */
export const toeValues = (results: AlignmentResults, axle: Axle): NamedValue[] => [
  totalToeValue(results, axle),
  ...wheelsOf(axle)
    .filter((wheel) => hasOwnToe(results, wheel))
    .map((wheel) => wheelToeValue(results, wheel)),
];

export const camberValue = ({ wheels, spec }: AlignmentResults, wheel: Wheel): NamedValue =>
  named(
    wheels[wheel].camber,
    isGeneric(spec, `${axleOf(wheel)}Camber`),
    'camber',
    `${wheelTitle(wheel)} camber`,
    wheel,
  );

export const crossCamberValue = ({ crossCamber, spec }: AlignmentResults, axle: Axle): NamedValue =>
  named(
    crossCamber[axle],
    isGeneric(spec, `${axle}CrossCamber`),
    'cross',
    `${capitalized(axle)} cross camber`,
    capitalized(axle),
  );

/** The axle's left and right wheel, then their difference. */
export const camberValues = (results: AlignmentResults, axle: Axle): NamedValue[] => [
  ...wheelsOf(axle).map((wheel) => camberValue(results, wheel)),
  crossCamberValue(results, axle),
];

export const thrustValue = ({ thrust, spec }: AlignmentResults): NamedValue =>
  named(thrust, isGeneric(spec, 'thrust'), 'heading', 'Thrust angle', 'Thrust');

export const steerAheadValue = ({ steerAhead }: AlignmentResults): NamedValue =>
  named(steerAhead, true, 'heading', 'Steer-ahead', 'Steer');

/** All that the lap can judge, in the order in which they are shown: fourteen, or eleven without sills. */
export const allValues = (results: AlignmentResults): NamedValue[] => [
  ...AXLES.flatMap((axle) => toeValues(results, axle)),
  ...AXLES.flatMap((axle) => camberValues(results, axle)),
  ...(results.withoutSills ? [] : [thrustValue(results)]),
  steerAheadValue(results),
];

export const targetName = ({ generic }: NamedValue): string =>
  generic ? 'generic target' : 'vehicle’s spec';

/** Only toe follows the user's choice of unit. */
export const displayFor = (kind: AngleKind, toeDisplay: ToeDisplay): ToeDisplay =>
  kind === 'toe' ? toeDisplay : DEFAULT_TOE_DISPLAY;
