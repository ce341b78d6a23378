import { axleOf, WHEEL_NAMES, WHEELS, type Wheel } from '../alignment/wheels';
import { mean } from '../statistics';
import type { Reading } from './measurement';
import { stanceOf } from './order';

/** How far a second visit may differ from the first. */
const CAMBER_REPEAT_DEG = 0.2;
const SILL_REPEAT_DEG = 0.25;

/** Two wheels on one side can share a heading, so a visit to the wrong one may show only in its lean. */
function camberReasons(readings: readonly Reading[], wheels: Wheel[]): string[] {
  return wheels.flatMap((wheel) => {
    const onRim = readings.filter((it) => it.wheel === wheel && stanceOf(it.kind) === 'wheel');
    const lean = (visit: number): number =>
      mean(onRim.filter((it) => it.visit === visit).map((it) => it.rollDeg));
    return Math.abs(lean(2) - lean(1)) <= CAMBER_REPEAT_DEG
      ? []
      : [
          `The ${WHEEL_NAMES[wheel]} wheel leaned differently in the two rounds: another wheel was read in its place, a prong was off the lip, or the car's load changed.`,
        ];
  });
}

/** Each sill is compared with its own wheel, so that drift plays no part. */
function sillReasons(readings: readonly Reading[], wheels: Wheel[]): string[] {
  return wheels.flatMap((wheel) => {
    const of = (kind: string): number[] =>
      readings.filter((it) => it.wheel === wheel && it.kind === kind).map(({ headingDeg }) => headingDeg);
    const [sill, rim] = [of('sill'), of('B')];
    const change = sill[1] - sill[0];
    return Math.min(Math.abs(change), Math.abs(change - (rim[1] - rim[0]))) <= SILL_REPEAT_DEG
      ? []
      : [
          `The two sill readings by the ${WHEEL_NAMES[wheel]} wheel disagree. Use the same upright, flat spot each time.`,
        ];
  });
}

/** Of the wheels that have been visited twice. */
export function revisitReasons(readings: readonly Reading[]): string[] {
  const wheels = WHEELS.filter((wheel) => readings.some((it) => it.wheel === wheel && it.visit === 2));
  return [
    ...sillReasons(
      readings,
      wheels.filter((wheel) => axleOf(wheel) === 'rear'),
    ),
    ...camberReasons(readings, wheels),
  ];
}
