import { perWheel, WHEEL_NAMES, WHEELS, type Wheel } from '../alignment/wheels';
import type { Reading } from '../lap/measurement';
import { stanceOf } from '../lap/order';
import { mean } from '../statistics';
import { ADJUST } from './tuning';

/** How far the bracket leans away from the user on each wheel: its camber and the floor's slope together. */
export type Leans = Record<Wheel, number>;

export function leansIn(readings: readonly Reading[]): Leans {
  const onWheels = readings.filter(({ kind }) => stanceOf(kind) === 'wheel');
  return perWheel(
    (wheel) => -mean(onWheels.filter((each) => each.wheel === wheel).map((each) => each.rollDeg)),
  );
}

/** Headings cannot tell the two wheels of a side apart, nor which side comes first. Their leans often can. */
export function wrongWheelNudge(leans: Leans, wanted: Wheel, leanDeg: number): string | null {
  const offDeg = (wheel: Wheel): number => Math.abs(leanDeg - leans[wheel]);
  const [nearest] = [...WHEELS].sort((a, b) => offDeg(a) - offDeg(b));
  if (!(offDeg(wanted) > ADJUST.wrongLeanDeg && offDeg(nearest) < ADJUST.sameLeanDeg)) return null;
  return `This seems to be the ${WHEEL_NAMES[nearest]} wheel. Go to the ${WHEEL_NAMES[wanted]} wheel, or measure again if the car was moved.`;
}
