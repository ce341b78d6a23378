import type { Leg } from '../front-end/trajectory';
import { column, multiply, Z, type Mat3 } from '../inertial/rotation';
import { norm, RAD_PER_DEG, scale, subtract, type Vec3 } from '../inertial/vector';
import type { Factor } from './factor';
import { mountFactor, poseFactor } from './factors/bracket';
import { priorFactor, startFactor } from './factors/linear';
import { biasWalkFactor, gravityFactor, seatedFactor, zeroRateFactor } from './factors/rest';
import { rotationFactor, type Ends } from './factors/rotation';
import type { SensorLevels } from './noise-model';
import type { SensorState } from './sensor-state';
import {
  attitudeVariable,
  frameVariable,
  vectorVariable,
  type Variable,
  type VectorVariable,
} from './variables';

/** `step`: the bias stepped since the rest before. `turning`: the bracket was not at rest after all. */
export type RestLabel = 'steady' | 'step' | 'turning';

export interface LabelledLeg extends Leg {
  label: RestLabel;
}

const UNKNOWN_BIAS_RAD_PER_S = 1 * RAD_PER_DEG;
const UNKNOWN_TILT_RAD = 10 * RAD_PER_DEG;

/** One bias for each rest, with the factor that introduces it. */
function biasChain(
  legs: readonly LabelledLeg[],
  state: SensorState,
): { bias: VectorVariable; factor: Factor<SensorLevels> }[] {
  const biases = legs.map(({ bias }) => vectorVariable(bias));
  return legs.map(({ rest, label }, i) => ({
    bias: biases[i],
    factor:
      i === 0
        ? priorFactor(biases[0], UNKNOWN_BIAS_RAD_PER_S)
        : biasWalkFactor(
            [biases[i - 1], biases[i]],
            [legs[i - 1].rest.middleS, rest.middleS],
            label === 'step',
            state,
          ),
  }));
}

/** The rates at rest alone. The last `2 × legs.length` factors are each rest's bias, then its rate. */
export const rateFactors = (legs: readonly LabelledLeg[], state: SensorState): Factor<SensorLevels>[] => [
  ...state.priorFactors(),
  ...biasChain(legs, state).flatMap(({ bias, factor }, i) => [
    factor,
    zeroRateFactor(legs[i], legs[i].label === 'turning', bias, state),
  ]),
];

/** The part of a step that the rests show, and as much again about the normal, where a hand's creep hides it. */
function stepParts(last: Leg, next: Leg, { mount }: SensorState): Vec3[] {
  const step = subtract(next.bias, last.bias);
  return [step, scale(column(mount.initial, Z), norm(step) / 2)];
}

export interface SensorGraph {
  factors: Factor<SensorLevels>[];
  /** Where the gravity factors stand among them. */
  gravity: number[];
  /** `worldFromBracket` in each of the legs asked for. */
  poses: Variable<Mat3>[];
  /** At the end of the last rest. */
  last: { attitude: Variable<Mat3>; bias: VectorVariable };
}

/** All that the sensors say of a run: each rotation as the gyroscope read it, each rest seated, and gravity up. */
export function sensorGraph(
  legs: readonly LabelledLeg[],
  state: SensorState,
  posed: readonly LabelledLeg[] = [],
  poseSize: 2 | 3 = 2,
): SensorGraph {
  const biases = biasChain(legs, state);
  const poses = posed.map((leg) => frameVariable(multiply(leg.worldFromEnd, state.mount.initial), poseSize));
  let attitude = attitudeVariable(legs[0].worldFromStart);
  // The first heading defines the world's axes.
  const factors: Factor<SensorLevels>[] = [
    ...state.priorFactors(),
    mountFactor(state),
    startFactor(attitude, [UNKNOWN_TILT_RAD, UNKNOWN_TILT_RAD, 0]),
  ];
  const gravity = legs.map((leg, i) => {
    const { bias, factor } = biases[i];
    factors.push(factor);
    if (leg.move && i > 0) {
      const move: Ends = {
        start: attitude,
        end: attitudeVariable(leg.worldFromStart),
        biases: [biases[i - 1].bias, bias],
      };
      factors.push(
        rotationFactor(leg.move, move, state, leg.label === 'step' ? stepParts(legs[i - 1], leg, state) : []),
      );
      attitude = move.end;
    }
    const rest: Ends = { start: attitude, end: attitudeVariable(leg.worldFromEnd), biases: [bias] };
    attitude = rest.end;
    const count = factors.push(
      rotationFactor(leg.within, rest, state),
      seatedFactor(leg.rest, leg.label === 'turning', rest, state),
      gravityFactor(leg, rest, state),
    );
    posed.forEach((each, k) => each === leg && factors.push(poseFactor(poses[k], attitude, state)));
    return count - 1;
  });
  return { factors, gravity, poses, last: { attitude, bias: biases[legs.length - 1].bias } };
}
