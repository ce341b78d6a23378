import { beforeAll, describe, expect, it } from 'vitest';
import { mountOf } from '../../calibration/mount';
import { priorFrom } from '../../calibration/priors';
import { FrontEnd } from '../../front-end/front-end';
import { preintegrate } from '../../front-end/preintegration';
import { RestLog } from '../../front-end/rests';
import { Trajectory } from '../../front-end/trajectory';
import {
  column,
  fromRotationVector,
  multiply,
  toRotationVector,
  transpose,
  X,
  Y,
  Z,
} from '../../inertial/rotation';
import { SensorModel } from '../../inertial/sensor-model';
import { add, norm, subtract } from '../../inertial/vector';
import { driveCalibration } from '../../simulation/drive';
import { Random } from '../../simulation/random';
import { createWorld } from '../../simulation/world';
import { Recording } from '../../recording/recording';
import { mountFactor, planeFactor, poseFactor } from '../factors/bracket';
import { priorFactor, sumFactor } from '../factors/linear';
import { biasWalkFactor, gravityFactor, seatedFactor, zeroRateFactor } from '../factors/rest';
import { rotationFactor } from '../factors/rotation';
import { SensorState } from '../sensor-state';
import { attitudeVariable, frameVariable, Values, vectorVariable } from '../variables';
import { expectJacobians } from './support';

let state;
let legs;
let ticks;
let model;

// A calibration turns the phone about every axis, and its wall holds slide.
beforeAll(() => {
  const recording = new Recording();
  const world = createWorld({ seed: 3, mount: 'any' });
  const { calibration } = driveCalibration(world, { tap: (push) => recording.recordInto(push) }).outcome;
  const prior = priorFrom(calibration, 0.005);
  const frontEnd = new FrontEnd(prior.model, () => {});
  recording.play(frontEnd.push);
  const rests = new RestLog(frontEnd, column(mountOf(calibration), Z), null);
  [state, ticks, model] = [new SensorState(prior), frontEnd.ticks, prior.model];
  legs = new Trajectory(ticks, rests, model).all();
  expect(legs.filter(({ rest }) => rest.slideRad > 0.005).length).toBeGreaterThan(2);
});

const restEnds = (leg) => ({
  start: attitudeVariable(leg.worldFromStart),
  end: attitudeVariable(leg.worldFromEnd),
  biases: [vectorVariable(leg.bias)],
});

function moveEnds(last, { move }) {
  const [start, end] = [last.worldFromEnd, multiply(last.worldFromEnd, move.startFromEnd)].map(
    attitudeVariable,
  );
  return { start, end, biases: [vectorVariable(move.bias), vectorVariable(move.bias)] };
}

const moves = () => legs.flatMap((leg, i) => (leg.move ? [[legs[i - 1], leg]] : []));

describe('Jacobians match finite differences', () => {
  it('of a rotation, at rest and in a move', () => {
    for (const leg of legs) expectJacobians(rotationFactor(leg.within, restEnds(leg), state), 1e-4);
    for (const [last, leg] of moves())
      expectJacobians(rotationFactor(leg.move, moveEnds(last, leg), state), 1e-4);
  });

  it('of a seated bracket', () => {
    for (const leg of legs) expectJacobians(seatedFactor(leg.rest, false, restEnds(leg), state), 2e-3);
  });

  // The turn between the rest's two ends is taken as small.
  it('of gravity', () => {
    for (const leg of legs) expectJacobians(gravityFactor(leg, restEnds(leg), state), 0.03);
  });

  it('of the rate at rest, and of the bias between rests', () => {
    for (const leg of legs)
      expectJacobians(zeroRateFactor(leg, false, vectorVariable(leg.bias), state), 1e-6);
    const biases = [vectorVariable(legs[0].bias), vectorVariable(legs[1].bias)];
    expectJacobians(biasWalkFactor(biases, [20, 300], false, state), 1e-6);
  });

  it('of the mount, a pose and a plane', () => {
    expectJacobians(mountFactor(state), 1e-6);
    const random = new Random(1, 'planes');
    for (const size of [2, 3]) {
      const attitude = attitudeVariable(fromRotationVector(random.vector(1)));
      const pose = frameVariable(multiply(attitude.initial, state.mount.initial), size);
      expectJacobians(poseFactor(pose, attitude, state), 1e-6);
      const surface = frameVariable(multiply(pose.initial, fromRotationVector(random.vector(0.2))), 2);
      expectJacobians(
        planeFactor(pose, surface, [X, Y], () => 0.1),
        1e-6,
      );
    }
  });

  it('of priors and sums', () => {
    const [a, b] = [vectorVariable([1, 2]), vectorVariable([3, 5])];
    expectJacobians(priorFactor(a, 1), 1e-6);
    expectJacobians(
      sumFactor(
        [
          [a, 1],
          [b, -2.5],
        ],
        () => [1, 1],
      ),
      1e-6,
    );
  });
});

describe('a preintegrated move predicts its own integration anew', () => {
  const changed = (from, random, sigma) =>
    model.values.map((value, k) => (k >= from && k < from + 9 ? value + random.normal(sigma) : value));

  it.each([
    ['another bias', (random) => ({ values: model.values, biasBy: random.vector(1e-4) })],
    ['another matrix', (random) => ({ values: changed(0, random, 3e-4), biasBy: [0, 0, 0] })],
    ['another g-sensitivity', (random) => ({ values: changed(9, random, 1e-4), biasBy: [0, 0, 0] })],
  ])('with %s', (name, draw) => {
    const random = new Random(2, name);
    for (const [last, leg] of moves()) {
      const { values, biasBy } = draw(random);
      const bias = add(leg.move.bias, biasBy);
      const anew = preintegrate(
        ticks,
        { start: last.rest.end, end: leg.rest.start },
        new SensorModel(values),
        bias,
      );
      const ends = moveEnds(last, leg);
      const end = multiply(ends.start.initial, anew.startFromEnd);
      const at = new Map([
        [ends.end, end],
        ...ends.biases.map((each) => [each, bias]),
        [state.gyroMatrix, values.slice(0, 9)],
        [state.gSensitivity, values.slice(9, 18)],
      ]);
      const { residual } = rotationFactor(leg.move, ends, state).linearize(new Values(at));
      const change = toRotationVector(multiply(end, transpose(ends.end.initial)));
      expect(norm(residual)).toBeLessThan(0.02 * norm(subtract(change, residual)));
    }
  });
});
